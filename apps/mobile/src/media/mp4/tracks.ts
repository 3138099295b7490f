import { createView, readAscii, type ByteRange } from '../bytes';
import { MediaError } from '../mediaError';
import { getChild, readChildren, readVersion, type Box } from './boxes';
import {
  ENTRY_LIST_FIELDS_SIZE,
  readSampleEntries,
  type SampleEntry,
  type TrackKind,
} from './sampleEntries';
import { readChunkRanges } from './sampleTable';

const KINDS_BY_HANDLER = new Map<string, TrackKind>([
  ['vide', 'video'],
  ['soun', 'audio'],
]);
const SELF_CONTAINED_FLAG = 1;
const FIXED_POINT_ONE = 0x10000;

export interface Track {
  box: Box;
  kind: TrackKind | undefined;
  /** Null for a track that is removed: it is not audio or video in an allowed format. */
  sampleEntries: SampleEntry[] | null;
  chunks: ByteRange[];
}

export function readTracks(moov: Box): Track[] {
  const tracks = readChildren(moov)
    .filter(({ type }) => type === 'trak')
    .map(readTrack);
  // An auxiliary track can be removed, but never the only picture or the only sound.
  for (const { kind } of tracks) {
    if (kind && !tracks.some((track) => track.kind === kind && track.sampleEntries)) {
      throw new MediaError(`no ${kind} track has a supported format`);
    }
  }
  return tracks;
}

function readTrack(box: Box): Track {
  const mdia = getChild(box, 'mdia');
  const minf = getChild(mdia, 'minf');
  const stbl = getChild(minf, 'stbl');
  const kind = KINDS_BY_HANDLER.get(readAscii(getChild(mdia, 'hdlr').payload, 8, 4));
  const sampleEntries = kind ? readSampleEntries(getChild(stbl, 'stsd'), kind) : null;
  if (sampleEntries) {
    validateDataReferences(minf);
  }
  const audioEntry = kind === 'audio' ? sampleEntries?.[0] : undefined;
  return { box, kind, sampleEntries, chunks: readChunkRanges(stbl, audioEntry) };
}

function validateDataReferences(minf: Box): void {
  const dref = getChild(getChild(minf, 'dinf'), 'dref');
  for (const reference of readChildren(dref, ENTRY_LIST_FIELDS_SIZE)) {
    if (!(createView(reference.payload).getUint32(0) & SELF_CONTAINED_FLAG)) {
      throw new MediaError(`the data reference at offset ${reference.start} names another file`);
    }
  }
}

/** Returns the size of a video track as displayed, after a quarter turn by its matrix. */
export function readDisplaySize(track: Track): { width: number; height: number } | undefined {
  const tkhd = getChild(track.box, 'tkhd');
  const view = createView(tkhd.payload);
  const matrixOffset = readVersion(tkhd) === 1 ? 52 : 40;
  const width = Math.floor(view.getUint32(matrixOffset + 36) / FIXED_POINT_ONE);
  const height = Math.floor(view.getUint32(matrixOffset + 40) / FIXED_POINT_ONE);
  if (width === 0 || height === 0) {
    return undefined;
  }
  const isQuarterTurn = view.getInt32(matrixOffset) === 0;
  return isQuarterTurn ? { width: height, height: width } : { width, height };
}
