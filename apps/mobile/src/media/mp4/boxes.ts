import { createView, readAscii, type ByteRange, type ByteSource } from '../bytes';
import { MediaError } from '../mediaError';

export const BOX_HEADER_SIZE = 8;
const LARGE_BOX_HEADER_SIZE = 16;
const MAX_SIBLING_COUNT = 1_000;

/** The position of an ISO/IEC 14496-12 box. All offsets are from the start of the file. */
export interface BoxHeader extends ByteRange {
  type: string;
  payloadStart: number;
}

export interface Box extends BoxHeader {
  payload: Uint8Array;
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Parses the header in `bytes`, which begin at `start`. Null if the box does not fit `limit`. */
function parseHeader(bytes: Uint8Array, start: number, limit: number): BoxHeader | null {
  if (bytes.length < BOX_HEADER_SIZE) {
    return null;
  }
  const view = createView(bytes);
  let size = view.getUint32(0);
  let headerSize = BOX_HEADER_SIZE;
  if (size === 0) {
    size = limit - start;
  } else if (size === 1 && bytes.length >= LARGE_BOX_HEADER_SIZE) {
    size = readUint64(view, BOX_HEADER_SIZE);
    headerSize = LARGE_BOX_HEADER_SIZE;
  }
  if (size < headerSize || start + size > limit) {
    return null;
  }
  const type = readAscii(bytes, 4, 4);
  return { type, start, payloadStart: start + headerSize, end: start + size };
}

function appendSibling<T extends BoxHeader>(siblings: T[], box: T): void {
  if (siblings.push(box) > MAX_SIBLING_COUNT) {
    throw new MediaError(`more than ${MAX_SIBLING_COUNT} sibling boxes at offset ${box.start}`);
  }
}

/** Reads the top-level box headers, up to the end of the file or the first bytes that are no box. */
export async function readTopLevelHeaders(source: ByteSource): Promise<BoxHeader[]> {
  const headers: BoxHeader[] = [];
  let offset = 0;
  while (offset < source.size) {
    const bytes = await source.read(offset, Math.min(LARGE_BOX_HEADER_SIZE, source.size - offset));
    const header = parseHeader(bytes, offset, source.size);
    if (!header) {
      break;
    }
    if (header.type === 'moof') {
      throw new MediaError(`the file has a movie fragment at offset ${offset}`, 'fragmented');
    }
    appendSibling(headers, header);
    offset = header.end;
  }
  return headers;
}

/** Returns the boxes after `fieldsSize` bytes of payload. Padding shorter than a header is skipped. */
export function readChildren(parent: Box, fieldsSize = 0): Box[] {
  if (fieldsSize > parent.payload.length) {
    throw new MediaError(`box ${parent.type} at offset ${parent.start} is truncated`);
  }
  const children: Box[] = [];
  let offset = parent.payloadStart + fieldsSize;
  while (parent.end - offset >= BOX_HEADER_SIZE) {
    const bytes = parent.payload.subarray(offset - parent.payloadStart);
    const header = parseHeader(bytes, offset, parent.end);
    if (!header) {
      throw new MediaError(`the box at offset ${offset} does not fit its parent ${parent.type}`);
    }
    const payload = bytes.subarray(header.payloadStart - offset, header.end - offset);
    appendSibling(children, { ...header, payload });
    offset = header.end;
  }
  return children;
}

/** Returns the only child of `parent` that has one of `types`. */
export function getChild(parent: Box, ...types: string[]): Box {
  const [child, duplicate] = readChildren(parent).filter(({ type }) => types.includes(type));
  if (!child || duplicate) {
    throw new MediaError(`box ${parent.type} needs exactly one ${types.join(' or ')} box`);
  }
  return child;
}

/** Returns the version field of a full box. */
export function readVersion({ payload }: Box): number {
  return createView(payload).getUint8(0);
}
