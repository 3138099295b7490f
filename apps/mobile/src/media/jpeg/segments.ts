import { createView } from '../bytes';
import { MediaError } from '../mediaError';

/** Marker codes of ITU-T T.81, table B.1. */
export const Marker = {
  SOF0: 0xc0,
  SOF1: 0xc1,
  SOF2: 0xc2,
  DHT: 0xc4,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  DQT: 0xdb,
  DRI: 0xdd,
  APP0: 0xe0,
  APP1: 0xe1,
  APP2: 0xe2,
  APP14: 0xee,
  APP15: 0xef,
  COM: 0xfe,
} as const;

export const MARKER_PREFIX = 0xff;
const LENGTH_FIELD_SIZE = 2;
const MAX_SEGMENT_COUNT = 10_000;

export interface Segment {
  marker: number;
  payload: Uint8Array;
  /** The entropy-coded data that follows an SOS segment. */
  scanData?: Uint8Array;
}

/** Returns the segments between the first SOI and EOI markers. Later bytes are not read. */
export function readSegments(jpeg: Uint8Array): Segment[] {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== Marker.SOI) {
    throw new MediaError('the file does not start with a JPEG SOI marker');
  }
  const view = createView(jpeg);
  const segments: Segment[] = [];
  let offset = 2;
  while (segments.length < MAX_SEGMENT_COUNT) {
    if (view.getUint8(offset) !== MARKER_PREFIX) {
      throw new MediaError(`expected a JPEG marker at offset ${offset}`);
    }
    // Any number of 0xff fill bytes may precede a marker code.
    while (jpeg[offset] === MARKER_PREFIX) {
      offset += 1;
    }
    const marker = view.getUint8(offset);
    if (marker === Marker.EOI) {
      return segments;
    }
    const payloadStart = offset + 1 + LENGTH_FIELD_SIZE;
    const payloadEnd = offset + 1 + view.getUint16(offset + 1);
    if (payloadEnd < payloadStart || payloadEnd > jpeg.length) {
      throw new MediaError(`the JPEG segment at offset ${offset} has an invalid length`);
    }
    const payload = jpeg.subarray(payloadStart, payloadEnd);
    if (marker === Marker.SOS) {
      offset = findScanEnd(jpeg, payloadEnd);
      segments.push({ marker, payload, scanData: jpeg.subarray(payloadEnd, offset) });
    } else {
      offset = payloadEnd;
      segments.push({ marker, payload });
    }
  }
  throw new MediaError(`the JPEG has more than ${MAX_SEGMENT_COUNT} segments`);
}

/** Returns the offset of the first marker that is neither a stuffed byte nor a restart marker. */
function findScanEnd(jpeg: Uint8Array, start: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const code = jpeg[offset + 1] ?? 0;
    const isRestart = code >= Marker.RST0 && code <= Marker.RST7;
    if (code !== 0 && code !== MARKER_PREFIX && !isRestart) {
      return offset;
    }
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw new MediaError(`the JPEG scan at offset ${start} is truncated`);
}

export function encodeSegment({ marker, payload, scanData }: Segment): Uint8Array[] {
  const header = Uint8Array.of(MARKER_PREFIX, marker, 0, 0);
  createView(header).setUint16(2, payload.length + LENGTH_FIELD_SIZE);
  return scanData ? [header, payload, scanData] : [header, payload];
}
