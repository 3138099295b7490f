import { concatBytes, createView, encodeAscii, hasPrefix } from '../bytes';
import { Marker, type Segment } from './segments';

export const UPRIGHT = 1;
const FIRST_TRANSPOSED_ORIENTATION = 5;
const LAST_ORIENTATION = 8;

const EXIF_PREFIX = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const SHORT_TYPE = 3;
const TIFF_HEADER_SIZE = 8;
const IFD_ENTRY_SIZE = 12;

/** Returns the EXIF orientation. Like a decoder, it treats a malformed value as upright. */
export function readOrientation(segments: Segment[]): number {
  const exif = segments.find(
    ({ marker, payload }) => marker === Marker.APP1 && hasPrefix(payload, EXIF_PREFIX),
  );
  const tiff = exif?.payload.subarray(EXIF_PREFIX.length);
  if (!tiff || tiff.length < TIFF_HEADER_SIZE) {
    return UPRIGHT;
  }
  const view = createView(tiff);
  const isLittleEndian = hasPrefix(tiff, 'II');
  const entriesStart = view.getUint32(4, isLittleEndian) + 2;
  if (entriesStart > tiff.length) {
    return UPRIGHT;
  }
  const entryCount = view.getUint16(entriesStart - 2, isLittleEndian);
  const entriesEnd = Math.min(entriesStart + entryCount * IFD_ENTRY_SIZE, tiff.length);
  for (let offset = entriesStart; offset + IFD_ENTRY_SIZE <= entriesEnd; offset += IFD_ENTRY_SIZE) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = view.getUint16(offset + 8, isLittleEndian);
      return orientation > UPRIGHT && orientation <= LAST_ORIENTATION ? orientation : UPRIGHT;
    }
  }
  return UPRIGHT;
}

/** Builds an EXIF segment with one tag, so that no byte of the original EXIF data is copied. */
export function createOrientationSegment(orientation: number): Segment {
  const nextIfdOffsetSize = 4;
  const tiff = new Uint8Array(TIFF_HEADER_SIZE + 2 + IFD_ENTRY_SIZE + nextIfdOffsetSize);
  const view = createView(tiff);
  tiff.set(encodeAscii('MM\0*'));
  view.setUint32(4, TIFF_HEADER_SIZE); // offset of the first IFD
  view.setUint16(8, 1); // entry count
  view.setUint16(10, ORIENTATION_TAG);
  view.setUint16(12, SHORT_TYPE);
  view.setUint32(14, 1); // value count
  view.setUint16(18, orientation);
  return { marker: Marker.APP1, payload: concatBytes([encodeAscii(EXIF_PREFIX), tiff]) };
}

export function isTransposed(orientation: number): boolean {
  return orientation >= FIRST_TRANSPOSED_ORIENTATION;
}
