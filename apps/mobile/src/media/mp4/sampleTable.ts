import { createView, type ByteRange } from '../bytes';
import { MediaError } from '../mediaError';
import { getChild, readUint64, type Box } from './boxes';
import { readAudioSampleSize } from './sampleEntries';

const STSC_ENTRY_SIZE = 12;

/** Returns the byte range of each chunk of samples that `stbl` refers to. */
export function readChunkRanges(stbl: Box, audioEntry?: Box): ByteRange[] {
  const offsets = readChunkOffsets(getChild(stbl, 'stco', 'co64'));
  const stsc = createView(getChild(stbl, 'stsc').payload);
  const stsz = createView(getChild(stbl, 'stsz').payload);
  const runCount = stsc.getUint32(4);
  const totalSampleCount = stsz.getUint32(8);
  const declaredSize = stsz.getUint32(4);
  const constantSize =
    audioEntry && declaredSize === 1 ? readAudioSampleSize(audioEntry) : declaredSize;

  let runIndex = 0;
  let samplesPerChunk = 0;
  let sampleIndex = 0;
  const ranges = offsets.map((start, chunkIndex): ByteRange => {
    const runOffset = 8 + runIndex * STSC_ENTRY_SIZE;
    if (runIndex < runCount && stsc.getUint32(runOffset) === chunkIndex + 1) {
      samplesPerChunk = stsc.getUint32(runOffset + 4);
      runIndex += 1;
    }
    const sampleCount = Math.min(samplesPerChunk, totalSampleCount - sampleIndex);
    const size =
      declaredSize === 0
        ? sumSampleSizes(stsz, sampleIndex, sampleCount)
        : Math.ceil(sampleCount * constantSize);
    sampleIndex += sampleCount;
    return { start, end: start + size };
  });

  // A sample that these tables miss would be zeroed, so any doubt refuses the file.
  const hasValidSize = declaredSize === 0 || (constantSize > 0 && Number.isFinite(constantSize));
  const hasUnusedRun =
    runIndex < runCount && stsc.getUint32(8 + runIndex * STSC_ENTRY_SIZE) <= offsets.length;
  if (sampleIndex !== totalSampleCount || hasUnusedRun || !hasValidSize) {
    throw new MediaError(`the sample tables at offset ${stbl.start} are inconsistent`);
  }
  return ranges.filter(({ start, end }) => start < end);
}

function readChunkOffsets(box: Box): number[] {
  const view = createView(box.payload);
  const chunkCount = view.getUint32(4);
  const offsets: number[] = [];
  for (let index = 0; index < chunkCount; index += 1) {
    offsets.push(
      box.type === 'co64' ? readUint64(view, 8 + index * 8) : view.getUint32(8 + index * 4),
    );
  }
  return offsets;
}

function sumSampleSizes(stsz: DataView, firstIndex: number, sampleCount: number): number {
  let total = 0;
  for (let index = firstIndex; index < firstIndex + sampleCount; index += 1) {
    total += stsz.getUint32(12 + index * 4);
  }
  return total;
}
