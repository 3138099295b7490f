import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { Memory } from '../../api/types';
import { localMediaSchema, type LocalMedia } from '../../media';
import type { BodyNode } from '../../services/editor';
import { createBody, hasBodyText } from './body';

const bodySchema: z.ZodType<BodyNode> = z.lazy(() =>
  z.looseObject({
    type: z.string(),
    text: z.string().optional(),
    content: z.array(bodySchema).optional(),
  }),
);

/** A file that only the server holds. Its URL expires, so it is read from the memory. */
const remoteMediaSchema = z.strictObject({
  id: z.string(),
  type: z.enum(['photo', 'voice', 'video']),
  durationSec: z.number().optional(),
  waveform: z.array(z.number()).optional(),
});

const scheduleSchema = z.object({ localDateTime: z.string(), timeZone: z.string() });

/** The stored format. A change needs a new `version` and a migration from this one. */
export const draftSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  /** The memory that this draft becomes or edits. */
  memoryId: z.string(),
  /** The last known state of that memory on the server. */
  serverState: z.enum(['none', 'unconfirmed', 'scheduled', 'kept']),
  lovedOneId: z.string().optional(),
  title: z.string(),
  body: bodySchema,
  media: z.array(z.union([localMediaSchema, remoteMediaSchema])),
  /** The date that the sender last chose. */
  schedule: scheduleSchema.optional(),
  updatedAt: z.string(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftMedia = Draft['media'][number];
export type MediaKind = DraftMedia['type'];
export type Schedule = z.infer<typeof scheduleSchema>;

export function isLocalMedia(media: DraftMedia): media is LocalMedia {
  return 'file' in media;
}

export function isDraftEmpty(draft: Draft): boolean {
  return !draft.title.trim() && draft.media.length === 0 && !hasBodyText(draft.body);
}

/** Reports whether `draft` holds changes to a memory that the server has confirmed. */
export function isEditDraft(draft: Draft): boolean {
  return draft.serverState === 'scheduled' || draft.serverState === 'kept';
}

export function filterMedia(media: DraftMedia[], kind: MediaKind): DraftMedia[] {
  return media.filter((item) => item.type === kind);
}

/** Returns the change that removes the items with `mediaIds` from `draft`. */
export function omitMedia(draft: Draft, mediaIds: string[]): Pick<Draft, 'media'> {
  return { media: draft.media.filter(({ id }) => !mediaIds.includes(id)) };
}

export function sumVoiceDurationSec(media: DraftMedia[]): number {
  return filterMedia(media, 'voice').reduce((total, item) => total + (item.durationSec ?? 0), 0);
}

export function createDraft(lovedOneId?: string): Draft {
  return {
    version: 1,
    id: createUuid(),
    memoryId: createUuid(),
    serverState: 'none',
    lovedOneId,
    title: '',
    body: createBody(),
    media: [],
    updatedAt: new Date().toISOString(),
  };
}

export function getServerState(memory: Memory): Draft['serverState'] {
  return memory.status === 'cancelled' ? 'kept' : 'scheduled';
}

/** Returns a draft that edits `memory` and refers to its files without downloading them. */
export function createEditDraft(memory: Memory): Draft {
  return {
    ...createDraft(memory.lovedOneId),
    memoryId: memory.id,
    serverState: getServerState(memory),
    title: memory.title,
    body: bodySchema.parse(memory.body),
    media: memory.media.flatMap(({ id, type, durationSec, waveform }) =>
      type === 'thumbnail' ? [] : [{ id, type, durationSec, waveform }],
    ),
  };
}

/**
 * Returns the change that turns `draft` into a new memory, for when its memory no longer accepts
 * edits. The local files get new ids, because the server may hold the old ones.
 */
export function detachDraft(draft: Draft): Partial<Draft> {
  return {
    memoryId: createUuid(),
    serverState: 'none',
    schedule: undefined,
    media: draft.media.filter(isLocalMedia).map((media) => ({
      ...media,
      id: createUuid(),
      thumbnail: media.thumbnail && { ...media.thumbnail, id: createUuid() },
    })),
  };
}
