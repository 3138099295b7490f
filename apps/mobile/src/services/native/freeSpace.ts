import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { DeviceError } from '../deviceError';

const MIN_FREE_BYTES = 20_000_000;

export async function requireFreeSpace(): Promise<void> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < MIN_FREE_BYTES) {
    throw new DeviceError('storage_full', `${freeSpace} bytes are free`);
  }
}

/** Each library and platform words a full disk differently, so a failure is checked by free space. */
export async function detectFullStorage<T>(write: Promise<T>): Promise<T> {
  try {
    return await write;
  } catch (error) {
    await requireFreeSpace();
    throw error;
  }
}
