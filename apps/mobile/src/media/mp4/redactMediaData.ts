import type { ByteRange } from '../bytes';
import { MediaError } from '../mediaError';
import type { BoxHeader } from './boxes';
import { redactRange, type Redaction } from './redactions';
import type { Track } from './tracks';

/** Returns a redaction for every byte of `mdat` that is not a sample of a kept track. */
export function redactMediaData(mdats: BoxHeader[], tracks: Track[]): Redaction[] {
  validateDisjoint(sortRanges(tracks.flatMap(({ chunks }) => chunks)));
  const keptChunks = sortRanges(
    tracks.flatMap((track) => (track.sampleEntries ? track.chunks : [])),
  );

  const redactions: Redaction[] = [];
  let chunkIndex = 0;
  for (const mdat of mdats) {
    let offset = mdat.payloadStart;
    let chunk = keptChunks[chunkIndex];
    while (chunk && chunk.start >= mdat.payloadStart && chunk.end <= mdat.end) {
      redactions.push(...redactRange(offset, chunk.start));
      offset = chunk.end;
      chunkIndex += 1;
      chunk = keptChunks[chunkIndex];
    }
    redactions.push(...redactRange(offset, mdat.end));
  }
  const strayChunk = keptChunks[chunkIndex];
  if (strayChunk) {
    throw new MediaError(`the samples at offset ${strayChunk.start} are outside of mdat`);
  }
  return redactions;
}

export function sortRanges<T extends ByteRange>(ranges: T[]): T[] {
  return ranges.sort((left, right) => left.start - right.start);
}

/** Overlapping chunks mean damaged tables, which could pass metadata off as audio or video. */
function validateDisjoint(sortedChunks: ByteRange[]): void {
  let previousEnd = 0;
  for (const { start, end } of sortedChunks) {
    if (start < previousEnd) {
      throw new MediaError(`the chunk at offset ${start} overlaps another chunk`);
    }
    previousEnd = end;
  }
}
