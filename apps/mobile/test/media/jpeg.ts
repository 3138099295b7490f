import { encodeUint16, encodeUint32, joinParts, LOCATION, type Part } from './bytes';

export function buildSegment(marker: number, ...parts: Part[]): Uint8Array {
  const payload = joinParts(...parts);
  return joinParts([0xff, marker], encodeUint16(payload.length + 2), payload);
}

/** An EXIF segment with an orientation and a GPS directory whose area information is `LOCATION`. */
export function buildExif(orientation = 1, byteOrder: 'MM' | 'II' = 'MM'): Uint8Array {
  const order = (bytes: number[]): number[] => (byteOrder === 'II' ? bytes.reverse() : bytes);
  const short = (value: number): number[] => order(encodeUint16(value));
  const long = (value: number): number[] => order(encodeUint32(value));
  return buildSegment(
    0xe1,
    'Exif\0\0',
    joinParts(byteOrder, short(42), long(8), short(2)),
    joinParts(short(0x0112), short(3), long(1), short(orientation), short(0)),
    joinParts(short(0x8825), short(4), long(1), long(38), long(0)),
    joinParts(short(1), short(0x001c), short(7), long(LOCATION.length), long(56), long(0)),
    LOCATION,
  );
}

/** An ICC profile with the given tags, by signature. */
export function buildProfile(tags: Record<string, Part>): Uint8Array {
  const entries = Object.entries(tags).map(([name, data]) => [name, joinParts(data)] as const);
  let offset = 132 + 12 * entries.length;
  const table = entries.map(([name, data]) => {
    offset += data.length;
    return joinParts(name, encodeUint32(offset - data.length, data.length));
  });
  const header = joinParts(encodeUint32(offset), new Uint8Array(32), 'acsp', new Uint8Array(88));
  return joinParts(
    header,
    encodeUint32(entries.length),
    ...table,
    ...entries.map(([, data]) => data),
  );
}

export function buildProfileSegment(data: Uint8Array, number = 1, count = 1): Uint8Array {
  return buildSegment(0xe2, 'ICC_PROFILE\0', [number, count], data);
}

interface JpegOptions {
  /** Bytes after the start-of-image marker. */
  header?: Part[];
  betweenScans?: Part[];
  /** Bytes after the end-of-image marker. */
  trailer?: Part[];
  /** Extra entropy-coded bytes at the end of the last scan, to reach a realistic size. */
  scanData?: Part;
}

/** A grey progressive JPEG of 16x8 pixels in two scans, with a restart marker in each. */
export function buildJpeg({
  header = [],
  betweenScans = [],
  trailer = [],
  scanData = '',
}: JpegOptions = {}): Uint8Array {
  const buildHuffmanTable = (tableClass: number): Uint8Array =>
    buildSegment(0xc4, [tableClass << 4, 1], new Uint8Array(15), [0]);
  const buildScan = (firstCoefficient: number, lastCoefficient: number): Uint8Array =>
    joinParts(
      buildSegment(0xda, [1, 1, 0, firstCoefficient, lastCoefficient, 0]),
      [0x7f, 0xff, 0xd0, 0x7f],
    );
  return joinParts(
    [0xff, 0xd8],
    ...header,
    buildSegment(0xdb, [0], new Uint8Array(64).fill(1)),
    buildSegment(0xc2, [8], encodeUint16(8, 16), [1, 1, 0x11, 0]),
    buildSegment(0xdd, encodeUint16(1)),
    buildHuffmanTable(0),
    buildScan(0, 0),
    buildHuffmanTable(1),
    ...betweenScans,
    buildScan(1, 63),
    scanData,
    [0xff, 0xd9],
    ...trailer,
  );
}

export function buildJpegWithLocation(): Uint8Array {
  return buildJpeg({ header: [buildExif()] });
}
