import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { DeviceError } from '../deviceError';
import type { KeyValueStorage, SecureStorage } from '../storage';

const SERVICE_PREFIX = 'app.yearpost.';
const INSTALL_MARKER_KEY = 'isKeychainPrepared';

export function createKeychainStorage(storage: KeyValueStorage): SecureStorage {
  let preparation: Promise<void> | undefined;

  async function getService(key: string): Promise<string> {
    preparation ??= clearEarlierInstall(storage).catch((error: unknown) => {
      preparation = undefined;
      throw error;
    });
    await preparation;
    return SERVICE_PREFIX + key;
  }

  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: await getService(key) });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: await getService(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new DeviceError('unavailable', `the keychain did not store ${key}`);
      }
    },
    async removeItem(key) {
      await resetGenericPassword({ service: await getService(key) });
    },
  };
}

/** iOS keeps keychain entries after an uninstall, but not the marker in `storage`. */
async function clearEarlierInstall(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem(INSTALL_MARKER_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map((service) => resetGenericPassword({ service })));
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}
