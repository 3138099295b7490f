import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';
import { detectFullStorage } from './freeSpace';

export function createNativeStorage(): KeyValueStorage {
  const storage = createAsyncStorage('yearpost');
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => detectFullStorage(storage.setItem(key, value)),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
