import { DeviceError } from '../services/deviceError';

type MediaErrorCode = 'unsupported' | 'fragmented' | 'too_large';

/** The reason that a file was not added. */
export type ImportFailure = MediaErrorCode | 'storage_full';

/** A file is refused because of its content. */
export class MediaError extends Error {
  override readonly name = 'MediaError';

  constructor(
    message: string,
    readonly code: MediaErrorCode = 'unsupported',
  ) {
    super(message);
  }
}

/** Reports a `DataView` read past the end of a structure as a refusal of the file. */
export function toMediaError(error: unknown): unknown {
  return error instanceof RangeError ? new MediaError('a structure is truncated') : error;
}

export function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof MediaError) {
    return error.code;
  }
  const isStorageFull = error instanceof DeviceError && error.code === 'storage_full';
  return isStorageFull ? 'storage_full' : 'unsupported';
}
