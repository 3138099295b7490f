import type { ByteRange } from '../bytes';
import { MediaError } from '../mediaError';
import type { BoxHeader } from './boxes';
import { redactRange, type Redaction } from './redactions';
import type { Track } from './tracks';

/** Returns a redaction for every byte of `mdat` that is not a sample of a kept track. */
export function redactMediaData(mdats: BoxHeader[], tracks: Track[]): Redaction[] {
  const keptChunks = sortRanges(
    tracks.flatMap((track) => (track.sampleEntries ? track.chunks : [])),
  );
  const removedChunks = sortRanges(
    tracks.flatMap((track) => (track.sampleEntries ? [] : track.chunks)),
  );
  validateDisjoint(keptChunks, removedChunks);

  const redactions: Redaction[] = [];
  let chunkIndex = 0;
  for (const mdat of mdats) {
    let offset = mdat.payloadStart;
    let chunk = keptChunks[chunkIndex];
    while (chunk && chunk.start >= mdat.payloadStart && chunk.end <= mdat.end) {
      redactions.push(...redactRange(offset, chunk.start));
      offset = Math.max(offset, chunk.end);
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

/** Refuses a file whose audio or video claims bytes of a removed track. Both lists are sorted. */
function validateDisjoint(keptChunks: ByteRange[], removedChunks: ByteRange[]): void {
  let removedIndex = 0;
  for (const kept of keptChunks) {
    let removed = removedChunks[removedIndex];
    while (removed && removed.end <= kept.start) {
      removedIndex += 1;
      removed = removedChunks[removedIndex];
    }
    if (removed && removed.start < kept.end) {
      throw new MediaError(`the samples at offset ${kept.start} overlap a metadata track`);
    }
  }
}
