import { concatBytes, createView, encodeAscii, hasPrefix, readAscii } from '../bytes';
import { Marker, type Segment } from './segments';

const ICC_PREFIX = 'ICC_PROFILE\0';
/** The prefix is followed by a 1-based sequence number and the segment count. */
const SEGMENT_HEADER_SIZE = ICC_PREFIX.length + 2;
const MAX_SEGMENT_DATA_SIZE = 65_519;

const PROFILE_ID_OFFSET = 84;
const RESERVED_OFFSET = 100;
const TAG_COUNT_OFFSET = 128;
const TAG_TABLE_OFFSET = 132;
const TAG_ENTRY_SIZE = 12;
const MAX_TAG_COUNT = 100;

/** The tags of ICC.1 that define colours or name the profile. `meta` and private tags are absent. */
const ALLOWED_TAGS = new Set(
  [
    'rXYZ gXYZ bXYZ rTRC gTRC bTRC kTRC wtpt bkpt chad chrm cicp lumi meas view tech rig0 rig2',
    'A2B0 A2B1 A2B2 B2A0 B2A1 B2A2 D2B0 D2B1 D2B2 B2D0 B2D1 B2D2 gamt ciis',
    'desc cprt dmnd dmdd vued',
  ].flatMap((line) => line.split(' ')),
);

interface Tag {
  signature: string;
  entry: Uint8Array;
  offset: number;
  size: number;
}

/** Returns the colour profile with allowed tags only. A malformed one is dropped, as by decoders. */
export function createProfileSegments(segments: Segment[]): Segment[] {
  const profile = joinProfile(segments);
  const tags = readTags(profile);
  return tags ? splitProfile(filterProfile(profile, tags)) : [];
}

function joinProfile(segments: Segment[]): Uint8Array {
  const getSequenceNumber = ({ payload }: Segment): number => payload[ICC_PREFIX.length] ?? 0;
  return concatBytes(
    segments
      .filter(({ marker, payload }) => marker === Marker.APP2 && hasPrefix(payload, ICC_PREFIX))
      .sort((left, right) => getSequenceNumber(left) - getSequenceNumber(right))
      .map(({ payload }) => payload.subarray(SEGMENT_HEADER_SIZE)),
  );
}

function readTags(profile: Uint8Array): Tag[] | null {
  if (profile.length < TAG_TABLE_OFFSET || readAscii(profile, 36, 4) !== 'acsp') {
    return null;
  }
  const view = createView(profile);
  const profileSize = view.getUint32(0);
  const tagCount = view.getUint32(TAG_COUNT_OFFSET);
  const tableEnd = TAG_TABLE_OFFSET + tagCount * TAG_ENTRY_SIZE;
  if (tagCount > MAX_TAG_COUNT || tableEnd > profileSize || profileSize > profile.length) {
    return null;
  }
  const tags = Array.from({ length: tagCount }, (_, index): Tag => {
    const entryOffset = TAG_TABLE_OFFSET + index * TAG_ENTRY_SIZE;
    return {
      signature: readAscii(profile, entryOffset, 4),
      entry: profile.subarray(entryOffset, entryOffset + TAG_ENTRY_SIZE),
      offset: view.getUint32(entryOffset + 4),
      size: view.getUint32(entryOffset + 8),
    };
  });
  const isInBounds = ({ offset, size }: Tag): boolean =>
    offset >= tableEnd && offset + size <= profileSize;
  return tags.every(isInBounds) && !tags.some((tag) => coversRemovedTag(tag, tags)) ? tags : null;
}

function isAllowed({ signature }: Tag): boolean {
  return ALLOWED_TAGS.has(signature);
}

/** Two tags may share one value, but a kept tag must not extend into a removed one. */
function coversRemovedTag(tag: Tag, tags: Tag[]): boolean {
  const overlaps = ({ offset, size }: Tag): boolean =>
    offset < tag.offset + tag.size && tag.offset < offset + size;
  const isShared = ({ offset, size }: Tag): boolean => offset === tag.offset && size === tag.size;
  return (
    isAllowed(tag) && tags.some((other) => !isAllowed(other) && overlaps(other) && !isShared(other))
  );
}

/** Copies the header and the allowed tags to their original offsets. All other bytes are zero. */
function filterProfile(profile: Uint8Array, tags: Tag[]): Uint8Array {
  const allowedTags = tags.filter(isAllowed);
  const result = new Uint8Array(createView(profile).getUint32(0));
  // The profile ID is a digest of the content; zero means that it was not calculated.
  const headerEnd = allowedTags.length === tags.length ? RESERVED_OFFSET : PROFILE_ID_OFFSET;
  result.set(profile.subarray(0, headerEnd));
  createView(result).setUint32(TAG_COUNT_OFFSET, allowedTags.length);
  allowedTags.forEach(({ entry, offset, size }, index) => {
    result.set(entry, TAG_TABLE_OFFSET + index * TAG_ENTRY_SIZE);
    result.set(profile.subarray(offset, offset + size), offset);
  });
  return result;
}

function splitProfile(profile: Uint8Array): Segment[] {
  const segmentCount = Math.ceil(profile.length / MAX_SEGMENT_DATA_SIZE);
  return Array.from({ length: segmentCount }, (_, index) => ({
    marker: Marker.APP2,
    payload: concatBytes([
      encodeAscii(ICC_PREFIX),
      Uint8Array.of(index + 1, segmentCount),
      profile.subarray(index * MAX_SEGMENT_DATA_SIZE, (index + 1) * MAX_SEGMENT_DATA_SIZE),
    ]),
  }));
}
