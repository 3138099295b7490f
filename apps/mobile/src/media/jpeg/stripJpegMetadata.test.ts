import fc from 'fast-check';

import { containsBytes, findBytes, joinParts, LOCATION } from '../../../test/media/bytes';
import {
  buildExif,
  buildJpeg,
  buildProfile,
  buildProfileSegment,
  buildSegment,
} from '../../../test/media/jpeg';
import {
  cleanOrRefuse,
  mutateBytes,
  PROPERTY_OPTIONS,
  truncateBytes,
} from '../../../test/media/mutations';
import { MediaError } from '../mediaError';
import { readOrientation } from './orientation';
import { readSegments } from './segments';
import { stripJpegMetadata } from './stripJpegMetadata';

const BARE_JPEG = buildJpeg();
const JFIF_FIELDS = joinParts('JFIF\0', [1, 1, 0, 0, 1, 0, 1]);
const ADOBE_FIELDS = joinParts('Adobe', [0, 100, 0, 0, 0, 0, 2]);
const COLOR_TAGS = { desc: 'Display P3', rXYZ: '<red primary>' };

const METADATA_SEGMENTS = {
  EXIF: buildExif(),
  XMP: buildSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', LOCATION),
  'extended XMP': buildSegment(0xe1, 'http://ns.adobe.com/xmp/extension/\0', LOCATION),
  IPTC: buildSegment(0xed, 'Photoshop 3.0\0', LOCATION),
  MPF: buildSegment(0xe2, 'MPF\0', LOCATION),
  'a JFXX thumbnail': buildSegment(0xe0, 'JFXX\0', [0x10], buildJpeg({ header: [buildExif()] })),
  'a C2PA manifest': buildSegment(0xeb, 'JP', LOCATION),
  'a vendor segment': buildSegment(0xe5, LOCATION),
  'a comment': buildSegment(0xfe, LOCATION),
};

const strip = (jpeg: Uint8Array) => stripJpegMetadata(jpeg).bytes;

describe('location', () => {
  test.each(Object.entries(METADATA_SEGMENTS))('is removed from %s', (_name, segment) => {
    expect(strip(buildJpeg({ header: [segment] }))).toEqual(BARE_JPEG);
  });

  test('is removed between the scans of a progressive image', () => {
    expect(strip(buildJpeg({ betweenScans: [METADATA_SEGMENTS.XMP] }))).toEqual(BARE_JPEG);
  });

  test.each([
    ['a motion photo’s video', joinParts([0, 0, 0, 24], 'ftypmp42', LOCATION)],
    ['a second image', buildJpeg({ header: [buildExif()] })],
  ])('is removed with %s after the end-of-image marker', (_name, trailer) => {
    expect(strip(buildJpeg({ trailer: [trailer] }))).toEqual(BARE_JPEG);
  });

  test('is removed from the JFIF thumbnail', () => {
    const jpeg = buildJpeg({ header: [buildSegment(0xe0, JFIF_FIELDS, [6, 1], LOCATION)] });

    expect(strip(jpeg)).toEqual(buildJpeg({ header: [buildSegment(0xe0, JFIF_FIELDS, [0, 0])] }));
  });

  test('is removed after the Adobe colour transform', () => {
    const jpeg = buildJpeg({ header: [buildSegment(0xee, ADOBE_FIELDS, LOCATION)] });

    expect(strip(jpeg)).toEqual(buildJpeg({ header: [buildSegment(0xee, ADOBE_FIELDS)] }));
  });

  test.each([
    ['the meta tag', buildProfile({ ...COLOR_TAGS, meta: LOCATION })],
    ['a private tag', buildProfile({ ...COLOR_TAGS, GEO1: LOCATION })],
    ['the bytes after the end', joinParts(buildProfile(COLOR_TAGS), LOCATION)],
  ])('is removed from %s of a colour profile, whose colours stay', (_name, profile) => {
    const actual = strip(buildJpeg({ header: [buildProfileSegment(profile)] }));

    expect(containsBytes(actual, LOCATION)).toBe(false);
    expect(containsBytes(actual, COLOR_TAGS.rXYZ)).toBe(true);
  });

  test('is removed from EXIF data whose orientation is kept', () => {
    expect(containsBytes(strip(buildJpeg({ header: [buildExif(6)] })), LOCATION)).toBe(false);
  });
});

describe('appearance', () => {
  test.each([2, 3, 4, 5, 6, 7, 8])('keeps orientation %i', (expected) => {
    const cleaned = strip(buildJpeg({ header: [buildExif(expected)] }));

    expect(readOrientation(readSegments(cleaned))).toBe(expected);
  });

  test('reads the orientation from little-endian EXIF data', () => {
    const expected = strip(buildJpeg({ header: [buildExif(6, 'MM')] }));

    expect(strip(buildJpeg({ header: [buildExif(6, 'II')] }))).toEqual(expected);
  });

  test('treats an orientation that is out of range as upright', () => {
    expect(strip(buildJpeg({ header: [buildExif(9)] }))).toEqual(BARE_JPEG);
  });

  test.each([
    [4, { width: 16, height: 8 }],
    [5, { width: 8, height: 16 }],
  ])('reports the displayed size for orientation %i', (orientation, expected) => {
    expect(stripJpegMetadata(buildJpeg({ header: [buildExif(orientation)] }))).toMatchObject(
      expected,
    );
  });

  test('keeps a standard colour profile byte for byte', () => {
    const jpeg = buildJpeg({ header: [buildProfileSegment(buildProfile(COLOR_TAGS))] });

    expect(strip(jpeg)).toEqual(jpeg);
  });

  test('keeps a colour profile that spans segments in any order', () => {
    const profile = buildProfile({ A2B0: new Uint8Array(70_000).fill(7) });
    const first = buildProfileSegment(profile.subarray(0, 65_519), 1, 2);
    const second = buildProfileSegment(profile.subarray(65_519), 2, 2);

    expect(strip(buildJpeg({ header: [second, first] }))).toEqual(
      buildJpeg({ header: [first, second] }),
    );
  });

  test('accepts fill bytes before a marker', () => {
    expect(strip(buildJpeg({ header: [[0xff, 0xff]] }))).toEqual(BARE_JPEG);
  });
});

test.each([
  ['an empty file', new Uint8Array()],
  ['HEIC bytes', joinParts([0, 0, 0, 24], 'ftypheic', LOCATION)],
  ['a file with no end-of-image marker', BARE_JPEG.slice(0, -2)],
  ['a file with no image', joinParts([0xff, 0xd8], buildExif(), [0xff, 0xd9])],
  ['bytes between segments', buildJpeg({ header: [LOCATION] })],
  ['a reserved marker', buildJpeg({ header: [buildSegment(0xf0, LOCATION)] })],
  [
    'extra bytes in a table',
    buildJpeg({ header: [buildSegment(0xdb, new Uint8Array(65), LOCATION)] }),
  ],
  ['more than 10,000 segments', buildJpeg({ header: Array(10_000).fill(buildSegment(0xfe)) })],
])('refuses %s', (_name, jpeg) => {
  expect(() => stripJpegMetadata(jpeg)).toThrow(MediaError);
});

describe('damaged input', () => {
  const original = buildJpeg({
    header: [
      buildSegment(0xe0, JFIF_FIELDS, [6, 1], LOCATION),
      buildExif(6),
      buildProfileSegment(buildProfile({ desc: 'sRGB', meta: LOCATION, rXYZ: '<red primary>' })),
      ...Object.values(METADATA_SEGMENTS),
    ],
    betweenScans: [METADATA_SEGMENTS.XMP],
    trailer: [LOCATION, buildJpeg({ header: [buildExif()] })],
  });

  test.each([
    ['truncated', truncateBytes(original)],
    ['mutated', mutateBytes(original)],
  ])('a %s file is refused or cleaned', async (_name, input) => {
    const property = fc.asyncProperty(input, async (jpeg) => {
      const output = await cleanOrRefuse(async () => strip(jpeg));

      expect(findBytes(output, LOCATION)).toBe(-1);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('cleaning an accepted file again changes nothing', async () => {
    const property = fc.asyncProperty(mutateBytes(original), async (jpeg) => {
      const output = await cleanOrRefuse(async () => strip(jpeg));
      fc.pre(output.length > 0);

      expect(strip(output)).toEqual(output);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });
});
