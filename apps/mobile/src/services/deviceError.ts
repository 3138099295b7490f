export type DeviceErrorCode = 'permission_denied' | 'storage_full' | 'unavailable';

/** A failure of a device feature that the user can act on. */
export class DeviceError extends Error {
  override readonly name = 'DeviceError';

  constructor(
    readonly code: DeviceErrorCode,
    cause?: unknown,
  ) {
    super(`device feature failed with code ${code}`, { cause });
  }
}
