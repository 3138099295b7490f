import { open, rm, writeFile } from 'node:fs/promises';

import type { ByteSource } from '../../src/media/bytes';
import { stripJpegMetadata } from '../../src/media/jpeg/stripJpegMetadata';
import { MediaError } from '../../src/media/mediaError';
import { inspectMp4 } from '../../src/media/mp4/inspectMp4';
import { applyRedactions, type Redaction } from '../../src/media/mp4/redactions';

const BLOCK_SIZE = 2 * 1024 * 1024;
const MOVIE_EXTENSION = /\.(mp4|m4v|m4a|mov)$/i;
const JPEG_EXTENSION = /\.jpe?g$/i;
const AUDIO_EXTENSION = /\.m4a$/i;

export interface FileReport {
  status: 'cleaned' | 'refused' | 'skipped';
  detail: string;
}

export function isSupportedName(name: string): boolean {
  return JPEG_EXTENSION.test(name) || MOVIE_EXTENSION.test(name);
}

/** Passes a file through the app's filters. Only a cleaned file has an output afterwards. */
export async function cleanFile(inputPath: string, outputPath: string): Promise<FileReport> {
  if (!isSupportedName(inputPath)) {
    return { status: 'skipped', detail: 'not named as a JPEG, MP4, M4A or MOV file' };
  }
  await rm(outputPath, { force: true });
  const file = await open(inputPath);
  try {
    const source: ByteSource = {
      size: (await file.stat()).size,
      async read(position, length) {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
        return buffer.subarray(0, bytesRead);
      },
    };
    const detail = JPEG_EXTENSION.test(inputPath)
      ? await cleanJpeg(source, outputPath)
      : await cleanMovie(source, outputPath);
    return { status: 'cleaned', detail };
  } catch (error) {
    if (error instanceof MediaError) {
      return { status: 'refused', detail: `${error.code}: ${error.message}` };
    }
    throw error;
  } finally {
    await file.close();
  }
}

async function cleanJpeg(source: ByteSource, outputPath: string): Promise<string> {
  const { bytes } = stripJpegMetadata(await source.read(0, source.size));
  await writeFile(outputPath, bytes);
  return `${source.size - bytes.length} bytes removed`;
}

async function cleanMovie(source: ByteSource, outputPath: string): Promise<string> {
  const requiredKind = AUDIO_EXTENSION.test(outputPath) ? 'audio' : 'video';
  const { redactions } = await inspectMp4(source, requiredKind);
  await writeFile(outputPath, readRedactedBlocks(source, redactions));
  const byteCount = redactions.reduce((total, { start, end }) => total + end - start, 0);
  return `${byteCount} bytes overwritten`;
}

async function* readRedactedBlocks(
  source: ByteSource,
  redactions: Redaction[],
): AsyncGenerator<Uint8Array> {
  for (let position = 0; position < source.size; position += BLOCK_SIZE) {
    const block = await source.read(position, BLOCK_SIZE);
    applyRedactions(block, position, redactions);
    yield block;
  }
}
