import type { components } from '../api/schema';
import type { ChunkBody } from '../services/chunkTransport';
import {
  CHUNK_SIZE,
  createChunkReader,
  type ChunkReader,
  type UploadServices,
} from './chunkReader';
import { getCiphertextSize } from './dare';
import { listFiles, type LocalMedia } from './localMedia';

/** The number of responses that may report no progress before the upload fails. */
const MAX_STALL_COUNT = 10;

export interface ChunkRequest {
  mediaId: string;
  offset: number;
  body: ChunkBody;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

/** Resolves with the offset that the server has stored, which may differ from the chunk's end. */
export type ChunkSender = (request: ChunkRequest) => Promise<number>;

export interface UploadProgress {
  sentBytes: number;
  totalBytes: number;
}

export interface UploadRequest {
  media: LocalMedia[];
  /** The stored offsets that the server reported for the declaration of `media`. */
  uploads: components['schemas']['Upload'][];
  sendChunk: ChunkSender;
  /** Aborting rejects the upload. The stored chunks remain for the next attempt. */
  signal: AbortSignal;
  onProgress(progress: UploadProgress): void;
}

/** Sizes and offsets count ciphertext bytes. */
interface Transfer {
  mediaId: string;
  size: number;
  storedOffset: number;
  readChunk: ChunkReader;
}

interface Chunk {
  transfer: Transfer;
  offset: number;
  end: number;
  body: Promise<ChunkBody>;
}

/** Uploads what the server lacks. One chunk is in flight while the next is read and encrypted. */
export async function uploadMedia(
  services: UploadServices,
  { media, uploads, sendChunk, signal, onProgress }: UploadRequest,
): Promise<void> {
  const transfers = media.flatMap(listFiles).map(({ id, file }): Transfer => ({
    mediaId: id,
    size: getCiphertextSize(file.bytes),
    storedOffset: uploads.find(({ mediaId }) => mediaId === id)?.offset ?? 0,
    readChunk: createChunkReader(services, file),
  }));
  const totalBytes = transfers.reduce((total, { size }) => total + size, 0);
  const reportProgress = (bytesInFlight: number): void => {
    const storedBytes = transfers.reduce((total, { storedOffset }) => total + storedOffset, 0);
    onProgress({ sentBytes: storedBytes + bytesInFlight, totalBytes });
  };

  reportProgress(0);
  let stallCount = 0;
  let chunk = prepareNextChunk(transfers);
  while (chunk) {
    const { transfer, offset, end } = chunk;
    const body = await chunk.body;
    if (signal.aborted) {
      throw new Error('the upload was aborted');
    }
    const response = sendChunk({
      mediaId: transfer.mediaId,
      offset,
      body,
      signal,
      onProgress: (sentBytes) => reportProgress(Math.min(sentBytes, end - offset)),
    });
    const readAhead = prepareNextChunk(transfers, chunk);
    transfer.storedOffset = await response;
    reportProgress(0);

    if (transfer.storedOffset <= offset && ++stallCount > MAX_STALL_COUNT) {
      throw new Error(`the stored offset of ${transfer.mediaId} does not advance past ${offset}`);
    }
    if (transfer.storedOffset === end) {
      chunk = readAhead;
    } else {
      // The unused read-ahead finishes first, so that discarded chunks do not accumulate.
      await Promise.allSettled([readAhead?.body]);
      chunk = prepareNextChunk(transfers);
    }
  }
}

/** Starts to read the first chunk that the server lacks, assuming that `inFlight` is stored. */
function prepareNextChunk(transfers: Transfer[], inFlight?: Chunk): Chunk | undefined {
  for (const transfer of transfers) {
    const offset = transfer === inFlight?.transfer ? inFlight.end : transfer.storedOffset;
    if (offset !== transfer.size) {
      const body = transfer.readChunk(offset);
      // The rejection surfaces where `body` is awaited; a discarded read-ahead never is.
      body.catch(() => undefined);
      return { transfer, offset, end: Math.min(offset + CHUNK_SIZE, transfer.size), body };
    }
  }
  return undefined;
}
