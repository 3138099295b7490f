import { createView, readAscii, type ByteSource } from '../bytes';
import { MediaError, toMediaError } from '../mediaError';
import {
  BOX_HEADER_SIZE,
  getChild,
  readTopLevelHeaders,
  readUint64,
  readVersion,
  type Box,
  type BoxHeader,
} from './boxes';
import { redactBoxType, redactRange, type Redaction } from './redactions';
import { redactMediaData, sortRanges } from './redactMediaData';
import { redactMovie, removeBox } from './redactMovie';
import type { TrackKind } from './sampleEntries';
import { readDisplaySize, readTracks } from './tracks';

/** Several hours of video have a `moov` box of this size. */
const MAX_MOVIE_BOX_SIZE = 32 * 1024 * 1024;
/** The major brand, its version and 6 compatible brands. */
const MAX_FILE_TYPE_SIZE = 32;
/** The API's bound. A longer duration is the header's value for "unknown". */
const MAX_DURATION_SEC = 1_000_000;

export interface Mp4Inspection {
  /** What `applyRedactions` overwrites, so that only audio and video remain. */
  redactions: Redaction[];
  isQuickTime: boolean;
  durationSec: number | undefined;
  displaySize: { width: number; height: number } | undefined;
}

/**
 * Finds the bytes of an MP4, M4A or MOV file that playback does not need. It reads only the
 * top-level headers and `moov`. Throws a `MediaError` for a file that it cannot parse completely,
 * or that has no samples of `requiredKind`.
 */
export async function inspectMp4(
  source: ByteSource,
  requiredKind: TrackKind,
): Promise<Mp4Inspection> {
  const headers = await readTopLevelHeaders(source);
  const moov = await readMovieBox(source, headers);
  // Old QuickTime files have no ftyp box.
  const ftyp = headers.find(({ type }) => type === 'ftyp');
  const isQuickTime = !ftyp || readAscii(await source.read(ftyp.payloadStart, 4), 0, 4) === 'qt  ';

  try {
    const tracks = readTracks(moov);
    const mainTrack = tracks.find(
      ({ kind, sampleEntries, chunks }) =>
        kind === requiredKind && sampleEntries && chunks.length > 0,
    );
    if (!mainTrack) {
      throw new MediaError(`the file has no ${requiredKind} samples`);
    }
    const mdats = headers.filter(({ type }) => type === 'mdat');
    const otherBoxes = headers.filter(
      (header) => header !== ftyp && header.start !== moov.start && header.type !== 'mdat',
    );
    const redactions = [
      ftyp ? redactRange(ftyp.payloadStart + MAX_FILE_TYPE_SIZE, ftyp.end) : [],
      redactMovie(moov, tracks),
      redactMediaData(mdats, tracks),
      otherBoxes.flatMap(removeBox),
      redactTrailer(headers[headers.length - 1]?.end ?? 0, source.size),
    ].flat();
    return {
      redactions: sortRanges(redactions),
      isQuickTime,
      durationSec: readDurationSec(moov),
      displaySize: readDisplaySize(mainTrack),
    };
  } catch (error) {
    throw toMediaError(error);
  }
}

/** Reads the first `moov` box, which is the one that players use. */
async function readMovieBox(source: ByteSource, headers: BoxHeader[]): Promise<Box> {
  const header = headers.find(({ type }) => type === 'moov');
  if (!header) {
    throw new MediaError('the file has no moov box');
  }
  const size = header.end - header.payloadStart;
  if (size > MAX_MOVIE_BOX_SIZE) {
    throw new MediaError(`the moov box has ${size} bytes, more than ${MAX_MOVIE_BOX_SIZE}`);
  }
  return { ...header, payload: await source.read(header.payloadStart, size) };
}

/** Turns the bytes after the last box into a `free` box, whose size 0 means "to the end". */
function redactTrailer(start: number, end: number): Redaction[] {
  if (end - start < BOX_HEADER_SIZE) {
    return redactRange(start, end);
  }
  const type = redactBoxType(start);
  return [...redactRange(start, type.start), type, ...redactRange(type.end, end)];
}

function readDurationSec(moov: Box): number | undefined {
  const mvhd = getChild(moov, 'mvhd');
  const view = createView(mvhd.payload);
  const seconds =
    readVersion(mvhd) === 1
      ? readUint64(view, 24) / view.getUint32(20)
      : view.getUint32(16) / view.getUint32(12);
  return seconds <= MAX_DURATION_SEC ? Math.max(1, Math.round(seconds)) : undefined;
}
