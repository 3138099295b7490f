import { z } from 'zod';

import { encodeAscii } from '../bytes';

const FREE_TYPE = encodeAscii('free');

/** A byte range that is overwritten with zeros. */
const redactionSchema = z.object({
  start: z.number(),
  end: z.number(),
  /** The range is a box's type field, and becomes `free` so that players skip the box. */
  isBoxType: z.boolean().optional(),
});

/** In file order, with no overlap. */
export const redactionsSchema = z.array(redactionSchema);

export type Redaction = z.infer<typeof redactionSchema>;

/** Redacts `chunk` in place. It holds the bytes of the file from `position`. */
export function applyRedactions(
  chunk: Uint8Array,
  position: number,
  redactions: Redaction[],
): void {
  const chunkEnd = position + chunk.length;
  for (const redaction of redactions) {
    if (redaction.start >= chunkEnd) {
      return;
    }
    if (redaction.end <= position) {
      continue;
    }
    const start = Math.max(redaction.start, position);
    const target = chunk.subarray(start - position, redaction.end - position);
    if (redaction.isBoxType) {
      const typeOffset = start - redaction.start;
      target.set(FREE_TYPE.subarray(typeOffset, typeOffset + target.length));
    } else {
      target.fill(0);
    }
  }
}

export function redactRange(start: number, end: number): Redaction[] {
  return start < end ? [{ start, end }] : [];
}

export function redactBoxType(boxStart: number): Redaction {
  return { start: boxStart + 4, end: boxStart + 8, isBoxType: true };
}
