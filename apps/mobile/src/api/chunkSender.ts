import type { ChunkRequest, ChunkSender } from '../media';
import { sendAuthenticatedRequest } from './client';
import { isApiError, isTransientError } from './errors';
import type { components } from './schema';

type Upload = components['schemas']['Upload'];

/** Long enough to outlast a server restart or a change of network. */
const RETRY_DELAYS_MS = [500, 2_000, 5_000];
/** A 2 MiB chunk at 100 kbit/s. */
const CHUNK_TIMEOUT_MS = 180_000;

/** Repeating a chunk is safe: if the server has it already, it answers with its stored offset. */
export function createChunkSender(memoryId: string): ChunkSender {
  return async (request) => {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await putChunk(memoryId, request);
      } catch (error) {
        if (!isTransientError(error)) {
          throw error;
        }
        await waitUnlessAborted(delayMs, request.signal);
      }
    }
    return putChunk(memoryId, request);
  };
}

async function putChunk(
  memoryId: string,
  { mediaId, offset, body, signal, onProgress }: ChunkRequest,
): Promise<number> {
  try {
    const upload = await sendAuthenticatedRequest<Upload>({
      method: 'put',
      url: `/memories/${memoryId}/media/${mediaId}`,
      params: { offset },
      headers: { 'Content-Type': 'application/octet-stream' },
      data: body,
      transformRequest: (data: unknown) => data,
      timeout: CHUNK_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return upload.offset;
  } catch (error) {
    if (isApiError(error, 'offset_mismatch') && error.problem?.offset !== undefined) {
      return error.problem.offset;
    }
    throw error;
  }
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, delayMs);
    signal.addEventListener('abort', finish);
    function finish(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}
