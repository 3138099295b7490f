import { createView } from '../bytes';
import { MediaError } from '../mediaError';
import { Marker, type Segment } from './segments';

const HUFFMAN_CODE_LENGTH_COUNT = 16;
const QUANTIZATION_VALUE_COUNT = 64;

type MeasurePayload = (payload: DataView) => number;

const measureFrame: MeasurePayload = (payload) => 6 + 3 * payload.getUint8(5);

/** The segments that a decoder needs, each with the payload size that its own fields imply. */
const IMAGE_SEGMENTS = new Map<number, MeasurePayload>([
  [Marker.SOF0, measureFrame],
  [Marker.SOF1, measureFrame],
  [Marker.SOF2, measureFrame],
  [Marker.DHT, measureHuffmanTables],
  [Marker.DQT, measureQuantizationTables],
  [Marker.DRI, () => 2],
  [Marker.SOS, (payload) => 4 + 2 * payload.getUint8(0)],
]);

export function isFrame({ marker }: Segment): boolean {
  return marker >= Marker.SOF0 && marker <= Marker.SOF2;
}

/** Refuses an unknown marker, and a segment that holds more or fewer bytes than its fields. */
export function validateImageSegment({ marker, payload }: Segment): void {
  const measurePayload = IMAGE_SEGMENTS.get(marker);
  if (measurePayload?.(createView(payload)) !== payload.length) {
    throw new MediaError(`JPEG segment 0x${marker.toString(16)} is unsupported or malformed`);
  }
}

function measureHuffmanTables(payload: DataView): number {
  let offset = 0;
  while (offset < payload.byteLength) {
    validateTableHeader(payload.getUint8(offset));
    let symbolCount = 0;
    for (let codeLength = 1; codeLength <= HUFFMAN_CODE_LENGTH_COUNT; codeLength += 1) {
      symbolCount += payload.getUint8(offset + codeLength);
    }
    offset += 1 + HUFFMAN_CODE_LENGTH_COUNT + symbolCount;
  }
  return offset;
}

function measureQuantizationTables(payload: DataView): number {
  let offset = 0;
  while (offset < payload.byteLength) {
    const header = payload.getUint8(offset);
    validateTableHeader(header);
    const valueSize = 1 + (header >> 4);
    offset += 1 + QUANTIZATION_VALUE_COUNT * valueSize;
  }
  return offset;
}

/** The high nibble is a class or precision of 0 or 1, the low nibble a destination from 0 to 3. */
function validateTableHeader(header: number): void {
  if (header >> 4 > 1 || (header & 0x0f) > 3) {
    throw new MediaError(`JPEG table header 0x${header.toString(16)} is invalid`);
  }
}
