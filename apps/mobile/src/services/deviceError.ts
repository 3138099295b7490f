export type DeviceErrorCode = 'permission_denied' | 'storage_full' | 'unavailable';

/** A failure of a device feature that the user can act on. */
export class DeviceError extends Error {
  override readonly name = 'DeviceError';

  constructor(
    readonly code: DeviceErrorCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
  }
}
