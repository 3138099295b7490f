import fc from 'fast-check';

import {
  containsBytes,
  createSource,
  encodeUint32,
  findBytes,
  joinParts,
  LOCATION,
  type Part,
} from '../../../test/media/bytes';
import { buildJpegWithLocation } from '../../../test/media/jpeg';
import {
  AUDIO_SAMPLES,
  buildAudioEntry,
  buildBox,
  buildMp4,
  buildStreamDescriptor,
  buildVideoEntry,
  VIDEO_SAMPLES,
  type Mp4Options,
  type Slot,
  type TrackOptions,
} from '../../../test/media/mp4';
import {
  cleanOrRefuse,
  mutateBytes,
  PROPERTY_OPTIONS,
  truncateBytes,
} from '../../../test/media/mutations';
import { inspectMp4 } from './inspectMp4';
import { applyRedactions } from './redactions';

const USER_DATA = buildBox('udta', buildBox('\xa9xyz', LOCATION));
const APPLE_KEYS = buildBox(
  'meta',
  buildBox('keys', 'com.apple.quicktime.location.ISO6709'),
  buildBox('ilst', LOCATION),
);
const TIMED_TRACK: TrackOptions = {
  handler: 'meta',
  sampleEntry: buildBox('mebx', new Uint8Array(8), APPLE_KEYS),
  samples: [LOCATION, LOCATION],
};
const CONTAINER_SLOTS: Slot[] = [
  'moov',
  'trak',
  'edts',
  'mdia',
  'minf',
  'dinf',
  'stbl',
  'sampleEntry',
];

const inspect = (file: Uint8Array) => inspectMp4(createSource(file), 'video');

async function clean(file: Uint8Array): Promise<Uint8Array> {
  const output = file.slice();
  applyRedactions(output, 0, (await inspect(file)).redactions);
  return output;
}

const buildZeros = (part: Part) => new Uint8Array(part.length);
const buildFreeBox = (box: Uint8Array) => buildBox('free', new Uint8Array(box.length - 8));

describe('a box with a location becomes an empty free box, and nothing else changes', () => {
  async function expectRemoved(slot: Slot, box: Uint8Array): Promise<void> {
    const actual = await clean(buildMp4({ insert: { [slot]: box } }));

    expect(actual).toEqual(buildMp4({ insert: { [slot]: buildFreeBox(box) } }));
  }

  test.each([
    ['©xyz', USER_DATA],
    ['loci', buildBox('udta', buildBox('loci', LOCATION))],
    ['Apple’s keys', APPLE_KEYS],
    ['XMP', buildBox('uuid', new Uint8Array(16), LOCATION)],
    ['padding', buildBox('free', LOCATION)],
    ['a vendor’s box', buildBox('gps ', LOCATION)],
  ])('%s', (_name, box) => expectRemoved('moov', box));

  test.each([...CONTAINER_SLOTS, 'beforeMovie', 'afterMovie'] as Slot[])('at %s', (slot) =>
    expectRemoved(slot, USER_DATA),
  );

  test('a second moov box', () => expectRemoved('afterMovie', buildBox('moov', USER_DATA)));

  test('an ICC profile in a sample entry', () =>
    expectRemoved('sampleEntry', buildBox('colr', 'prof', LOCATION)));

  test('a sample group of an unknown type', () =>
    expectRemoved('stbl', buildBox('sgpd', encodeUint32(0), 'geo ', LOCATION)));
});

describe('bytes that playback does not use become zeros, and nothing else changes', () => {
  test.each<[string, Slot, Part]>([
    ['a stale header inside mdat', 'mdat', buildBox('hoov', APPLE_KEYS)],
    ['the gaps between chunks', 'betweenChunks', LOCATION],
    ['the name of a handler', 'hdlr', LOCATION],
    ['the bytes after the fields of a header', 'mvhd', LOCATION],
    ['the bytes after the entries of a table', 'stts', LOCATION],
    ['the bytes after the H.264 parameter sets', 'avcC', LOCATION],
    ['the bytes after the AAC configuration', 'esds', LOCATION],
    ['the padding at the end of a container', 'sampleEntry', '+48+002'],
    ['a trailer shorter than a box header', 'afterMovie', '+48+002'],
  ])('%s', async (_name, slot, part) => {
    const actual = await clean(buildMp4({ insert: { [slot]: part } }));

    expect(actual).toEqual(buildMp4({ insert: { [slot]: buildZeros(part) } }));
  });

  test('with 64-bit sizes and offsets', async () => {
    const actual = await clean(buildMp4({ isLarge: true, insert: { betweenChunks: LOCATION } }));

    expect(actual).toEqual(
      buildMp4({ isLarge: true, insert: { betweenChunks: buildZeros(LOCATION) } }),
    );
  });
});

test('a trailer that is not a box becomes a free box', async () => {
  const expectedTrailer = joinParts(encodeUint32(0), 'free', new Uint8Array(LOCATION.length - 8));

  const actual = await clean(buildMp4({ insert: { afterMovie: LOCATION } }));

  expect(actual).toEqual(buildMp4({ insert: { afterMovie: expectedTrailer } }));
});

test.each<[string, TrackOptions]>([
  ['timed metadata', TIMED_TRACK],
  ['subtitles', { handler: 'sbtl', sampleEntry: buildBox('tx3g'), samples: [LOCATION] }],
  [
    'cover pictures',
    { handler: 'vide', sampleEntry: buildVideoEntry('jpeg'), samples: [buildJpegWithLocation()] },
  ],
])('a track of %s is removed with its samples', async (_name, track) => {
  const actual = await clean(buildMp4({ extraTracks: [track] }));

  expect(containsBytes(actual, LOCATION)).toBe(false);
  expect(
    [...VIDEO_SAMPLES, ...AUDIO_SAMPLES].filter((each) => !containsBytes(actual, each)),
  ).toEqual([]);
});

test('an HEVC configuration is kept up to its last parameter set', async () => {
  const buildWithTail = (tail: Part) => {
    const hvcC = buildBox('hvcC', new Uint8Array(22).fill(1), [1, 0xa0, 0, 1, 0, 3], 'VPS', tail);
    const sampleEntry = buildVideoEntry('hvc1', hvcC);
    return buildMp4({ extraTracks: [{ handler: 'vide', sampleEntry, samples: ['<frame>'] }] });
  };

  expect(await clean(buildWithTail(LOCATION))).toEqual(buildWithTail(buildZeros(LOCATION)));
});

test.each([
  ['MPEG-4 video is kept', 0x20, true],
  ['JPEG frames are removed', 0x6c, false],
])('in an mp4v track, %s', async (_name, objectType, expected) => {
  const sampleEntry = buildVideoEntry('mp4v', buildBox('esds', buildStreamDescriptor(objectType)));
  const file = buildMp4({ extraTracks: [{ handler: 'vide', sampleEntry, samples: ['<frame>'] }] });

  expect(containsBytes(await clean(file), '<frame>')).toBe(expected);
});

test('QuickTime PCM audio with the placeholder sample size 1 is kept whole', async () => {
  const sizeTables = joinParts(
    buildBox('stsc', encodeUint32(0, 1, 1, 4, 1)),
    buildBox('stsz', encodeUint32(0, 1, 4)),
  );
  const fourStereoFrames = 'LLRRllrrLLRRllrr';
  const file = buildMp4({
    extraTracks: [
      {
        handler: 'soun',
        sampleEntry: buildAudioEntry('sowt'),
        samples: [fourStereoFrames],
        sizeTables,
      },
    ],
  });

  expect(await clean(file)).toEqual(file);
});

test('redacting chunks of any size gives the same bytes as redacting the whole file', async () => {
  const file = buildMp4({ extraTracks: [TIMED_TRACK], insert: { trak: USER_DATA } });
  const { redactions } = await inspect(file);
  const expected = await clean(file);

  for (const chunkSize of [1, 3, 7, 64]) {
    const actual = file.slice();
    for (let position = 0; position < file.length; position += chunkSize) {
      applyRedactions(actual.subarray(position, position + chunkSize), position, redactions);
    }
    expect(actual).toEqual(expected);
  }
});

test('the samples are not read', async () => {
  const source = createSource(buildMp4({ videoSamples: [new Uint8Array(1_000_000)] }));
  const read = jest.spyOn(source, 'read');

  await inspectMp4(source, 'video');

  expect(read.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(2_000);
});

test.each<[string, Mp4Options, object]>([
  ['the duration', {}, { durationSec: 3 }],
  ['the size', {}, { displaySize: { width: 1920, height: 1080 } }],
  ['the rotated size', { isRotated: true }, { displaySize: { width: 1080, height: 1920 } }],
  ['the QuickTime brand', { brand: 'qt  ' }, { isQuickTime: true }],
])('reports %s', async (_name, options, expected) => {
  expect(await inspect(buildMp4(options))).toMatchObject(expected);
});

test('refuses a fragmented file with its own code', async () => {
  const file = buildMp4({ insert: { afterMovie: buildBox('moof') } });

  await expect(inspect(file)).rejects.toMatchObject({ code: 'fragmented' });
});

function buildWithFirstChunkAt(target: Part): Uint8Array {
  const file = buildMp4({ extraTracks: [TIMED_TRACK], insert: { moov: USER_DATA } });
  file.set(encodeUint32(findBytes(file, target)), findBytes(file, 'stco') + 12);
  return file;
}

test.each([
  ['a photo', buildJpegWithLocation()],
  ['a file with no video', buildMp4({ hasVideo: false })],
  ['Motion JPEG, whose frames can hold EXIF data', buildMp4({ videoFormat: 'jpeg' })],
  ['video samples that point at a metadata track', buildWithFirstChunkAt(LOCATION)],
  ['video samples that point outside of mdat', buildWithFirstChunkAt('\xa9xyz')],
  [
    'samples in another file',
    buildMp4({
      extraTracks: [
        { handler: 'soun', sampleEntry: buildAudioEntry('mp4a'), samples: [], isExternal: true },
      ],
    }),
  ],
  [
    'more than 1,000 top-level boxes',
    buildMp4({ insert: { afterMovie: joinParts(...Array(1_000).fill(buildBox('free'))) } }),
  ],
])('refuses %s', async (_name, file) => {
  await expect(inspect(file)).rejects.toMatchObject({ name: 'MediaError', code: 'unsupported' });
});

describe('damaged input', () => {
  const original = buildMp4({
    extraTracks: [TIMED_TRACK],
    insert: {
      ...Object.fromEntries(CONTAINER_SLOTS.map((slot) => [slot, USER_DATA])),
      hdlr: LOCATION,
      beforeMovie: APPLE_KEYS,
      afterMovie: LOCATION,
    },
  });

  test.each([
    ['truncated', truncateBytes(original)],
    ['mutated', mutateBytes(original)],
  ])('a %s file is refused or cleaned', async (_name, input) => {
    const property = fc.asyncProperty(input, async (file) => {
      const output = await cleanOrRefuse(() => clean(file));

      expect(findBytes(output, LOCATION)).toBe(-1);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
