import { encodeUint16, encodeUint32, joinParts, type Part } from './bytes';

export const VIDEO_SAMPLES = ['<video sample one>', '<video sample two, longer>'];
export const AUDIO_SAMPLES = ['<audio sample one>', '<audio sample two>'];

const AVC_CONFIGURATION = joinParts(
  [1, 100, 0, 31, 0xff, 0xe1, 0, 3],
  'SPS',
  [1, 0, 3],
  'PPS',
  [0xfd, 0xf8, 0xf8, 0],
);
const STREAM_DESCRIPTOR = buildStreamDescriptor(0x40);

/** The payload of an `esds` box. Object type 0x40 is AAC, 0x20 MPEG-4 video and 0x6c JPEG. */
export function buildStreamDescriptor(objectType: number): Uint8Array {
  return joinParts(encodeUint32(0), [3, 0x80, 6, 0, 1, 0, 4, 1, objectType]);
}

/** The places where a test can insert bytes. All but the last three are the end of that box. */
export type Slot =
  | 'moov'
  | 'trak'
  | 'edts'
  | 'mdia'
  | 'minf'
  | 'dinf'
  | 'stbl'
  | 'sampleEntry'
  | 'mvhd'
  | 'hdlr'
  | 'stts'
  | 'avcC'
  | 'esds'
  | 'mdat'
  | 'betweenChunks'
  | 'beforeMovie'
  | 'afterMovie';

export interface TrackOptions {
  handler: string;
  sampleEntry: Uint8Array;
  /** Each sample is stored in a chunk of its own. */
  samples: Part[];
  /** Replaces the generated `stsc` and `stsz` boxes. */
  sizeTables?: Uint8Array;
  isExternal?: boolean;
}

export interface Mp4Options {
  brand?: string;
  hasVideo?: boolean;
  videoFormat?: string;
  videoSamples?: Part[];
  isRotated?: boolean;
  /** Uses `co64` and a 64-bit size for `mdat`. */
  isLarge?: boolean;
  extraTracks?: TrackOptions[];
  insert?: Partial<Record<Slot, Part>>;
}

export function buildBox(type: string, ...parts: Part[]): Uint8Array {
  const payload = joinParts(...parts);
  return joinParts(encodeUint32(payload.length + 8), type, payload);
}

/** Version 0 of a sound description: 2 channels of 16 bits. */
export function buildAudioEntry(format: string, ...children: Part[]): Uint8Array {
  const fields = joinParts(new Uint8Array(16), encodeUint16(2, 16, 0, 0, 44_100, 0));
  return buildBox(format, fields, ...children);
}

export function buildVideoEntry(format: string, ...children: Part[]): Uint8Array {
  return buildBox(format, new Uint8Array(78), ...children);
}

/** A 3-second file of 1920x1080 with real box structure, and placeholder text as its samples. */
export function buildMp4(options: Mp4Options = {}): Uint8Array {
  const { brand = 'isom', isLarge = false, insert = {} } = options;
  const tracks = listTracks(options);
  const ftyp = buildBox('ftyp', brand, encodeUint32(0), brand);

  const mediaData: Uint8Array[] = [];
  let offset = ftyp.length + (isLarge ? 16 : 8);
  const traks = tracks.map((track) => {
    const chunkOffsets = track.samples.map((sample) => {
      const chunk = joinParts(sample, insert.betweenChunks ?? '');
      mediaData.push(chunk);
      offset += chunk.length;
      return offset - chunk.length;
    });
    return buildTrack(track, chunkOffsets, options);
  });

  const payload = joinParts(...mediaData, insert.mdat ?? '');
  const mdat = isLarge
    ? joinParts(encodeUint32(1), 'mdat', encodeUint32(0, payload.length + 16), payload)
    : buildBox('mdat', payload);
  const mvhd = buildBox(
    'mvhd',
    encodeUint32(0, 0, 0, 600, 1800),
    new Uint8Array(80),
    insert.mvhd ?? '',
  );
  const moov = buildBox('moov', mvhd, ...traks, insert.moov ?? '');
  return joinParts(ftyp, mdat, insert.beforeMovie ?? '', moov, insert.afterMovie ?? '');
}

function listTracks(options: Mp4Options): TrackOptions[] {
  const { hasVideo = true, videoFormat = 'avc1', extraTracks = [], insert = {} } = options;
  const extension = insert.sampleEntry ?? '';
  const video: TrackOptions = {
    handler: 'vide',
    sampleEntry: buildVideoEntry(
      videoFormat,
      buildBox('avcC', AVC_CONFIGURATION, insert.avcC ?? ''),
      extension,
    ),
    samples: options.videoSamples ?? VIDEO_SAMPLES,
  };
  const audio: TrackOptions = {
    handler: 'soun',
    sampleEntry: buildAudioEntry(
      'mp4a',
      buildBox('esds', STREAM_DESCRIPTOR, insert.esds ?? ''),
      extension,
    ),
    samples: AUDIO_SAMPLES,
  };
  return [...(hasVideo ? [video] : []), audio, ...extraTracks];
}

function buildTrack(track: TrackOptions, chunkOffsets: number[], options: Mp4Options): Uint8Array {
  const { isRotated = false, insert = {} } = options;
  const buildSlot = (type: Slot, ...parts: Part[]): Uint8Array =>
    buildBox(type, ...parts, insert[type] ?? '');
  const one = 0x10000;
  const rotation = isRotated ? [0, one, 0, -one, 0] : [one, 0, 0, 0, one];
  const matrix = encodeUint32(...rotation, 0, 0, 0, 0x40000000);
  const reference = buildBox('url ', encodeUint32(track.isExternal ? 0 : 1));
  const sampleCount = track.samples.length;
  const sampleSizes = track.samples.map((sample) => sample.length);

  const stbl = buildSlot(
    'stbl',
    buildBox('stsd', encodeUint32(0, 1), track.sampleEntry),
    buildSlot('stts', encodeUint32(0, 1, sampleCount, 900)),
    track.sizeTables ??
      joinParts(
        buildBox('stsc', encodeUint32(0, 1, 1, 1, 1)),
        buildBox('stsz', encodeUint32(0, 0, sampleCount, ...sampleSizes)),
      ),
    options.isLarge
      ? buildBox('co64', encodeUint32(0, sampleCount, ...chunkOffsets.flatMap((each) => [0, each])))
      : buildBox('stco', encodeUint32(0, sampleCount, ...chunkOffsets)),
  );
  return buildSlot(
    'trak',
    buildBox('tkhd', new Uint8Array(40), matrix, encodeUint32(1920 * one, 1080 * one)),
    buildSlot('edts', buildBox('elst', encodeUint32(0, 1, 1800, 0, one))),
    buildSlot(
      'mdia',
      buildBox('mdhd', encodeUint32(0, 0, 0, 600, 1800, 0)),
      buildSlot('hdlr', encodeUint32(0, 0), track.handler, new Uint8Array(13)),
      buildSlot('minf', buildSlot('dinf', buildBox('dref', encodeUint32(0, 1), reference)), stbl),
    ),
  );
}
