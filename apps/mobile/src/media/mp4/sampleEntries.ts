import { createView } from '../bytes';
import { readChildren, readVersion, type Box } from './boxes';
import { readObjectType } from './decoderConfigurations';

/** `stsd` and `dref` have a version, flags and an entry count before their entries. */
export const ENTRY_LIST_FIELDS_SIZE = 8;
const VIDEO_FIELDS_SIZE = 78;
const AUDIO_FIELDS_SIZE_BY_VERSION = [28, 44, 64];

/** Still-image codecs such as Motion JPEG are absent, because each frame can hold EXIF data. */
const VIDEO_FORMATS = new Set([
  ...'avc1 avc3 hvc1 hev1 dvh1 dvhe dva1 dvav av01 vp08 vp09 mp4v s263 h263'.split(' '),
  ...'apch apcn apcs apco ap4h ap4x'.split(' '),
]);
const AUDIO_FORMATS = new Set([
  ...'mp4a .mp3 alac apac Opus fLaC ac-3 ec-3 samr sawb ima4'.split(' '),
  ...'lpcm ipcm fpcm sowt twos in24 in32 fl32 fl64 ulaw alaw'.split(' '),
  'raw ',
]);
const MPEG4_VISUAL_OBJECT_TYPE = 0x20;

export type TrackKind = 'video' | 'audio';

export interface SampleEntry extends Box {
  /** The size of the fixed fields before the child boxes. */
  fieldsSize: number;
}

/** Returns the entries of `stsd`, or null unless all of them have an allowed format. */
export function readSampleEntries(stsd: Box, kind: TrackKind): SampleEntry[] | null {
  const entries = readChildren(stsd, ENTRY_LIST_FIELDS_SIZE);
  if (entries.length === 0 || !entries.every(kind === 'video' ? isAllowedVideo : isAllowedAudio)) {
    return null;
  }
  return entries.map((entry) => {
    // Only QuickTime's versions add fields. ISO's version 1 is marked by the version of stsd.
    const hasQuickTimeVersion = kind === 'audio' && readVersion(stsd) === 0;
    const version = hasQuickTimeVersion ? readAudioVersion(entry) : 0;
    const audioFieldsSize = AUDIO_FIELDS_SIZE_BY_VERSION[version] ?? Infinity;
    return { ...entry, fieldsSize: kind === 'video' ? VIDEO_FIELDS_SIZE : audioFieldsSize };
  });
}

function isAllowedAudio({ type }: Box): boolean {
  return AUDIO_FORMATS.has(type);
}

function isAllowedVideo(entry: Box): boolean {
  if (entry.type !== 'mp4v') {
    return VIDEO_FORMATS.has(entry.type);
  }
  // mp4v also wraps JPEG and PNG frames.
  const esds = readChildren(entry, VIDEO_FIELDS_SIZE).find(({ type }) => type === 'esds');
  return esds !== undefined && readObjectType(esds) === MPEG4_VISUAL_OBJECT_TYPE;
}

function readAudioVersion(entry: Box): number {
  return createView(entry.payload).getUint16(8);
}

/**
 * Returns the bytes of one audio sample in a QuickTime track whose `stsz` holds the placeholder
 * size 1. The result is a fraction for codecs that pack several samples into a packet.
 */
export function readAudioSampleSize(entry: Box): number {
  const view = createView(entry.payload);
  switch (readAudioVersion(entry)) {
    case 1:
      return view.getUint32(36) / view.getUint32(28); // bytesPerFrame / samplesPerPacket
    case 2:
      return view.getUint32(56) / view.getUint32(60); // bytes / frames of one packet
    default: {
      const isCompanded = entry.type === 'ulaw' || entry.type === 'alaw';
      const channelCount = view.getUint16(16);
      return channelCount * (isCompanded ? 1 : view.getUint16(18) / 8);
    }
  }
}
