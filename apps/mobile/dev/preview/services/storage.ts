import { DeviceError, type KeyValueStorage } from '../../../src/services';
import { readDeviceSettings } from './deviceSettings';

/** Runs `write`, and reports a real or simulated quota error as a full device. */
export async function writeWithinQuota(write: () => void | Promise<void>): Promise<void> {
  if (readDeviceSettings().isStorageFull) {
    throw new DeviceError('storage_full', 'isStorageFull is set in the device settings');
  }
  try {
    await write();
  } catch (error) {
    const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isQuotaError ? new DeviceError('storage_full', error.message) : error;
  }
}

export function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => writeWithinQuota(() => localStorage.setItem(prefix + key, value)),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
