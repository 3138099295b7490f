import type { Services } from '../services/services';
import type { SecureStorage } from '../services/storage';
import { concatBytes } from './bytes';
import { KEY_SIZE, NONCE_SIZE } from './dare';

const DEVICE_KEY_NAME = 'deviceKey';
const FORMAT_VERSION = Uint8Array.of(1);
const IV_END = FORMAT_VERSION.length + NONCE_SIZE;
const TAG_END = IV_END + 16;

type VaultServices = Pick<Services, 'cipher' | 'secureStorage'>;

/** Encrypts text under the device key, which is in the keychain. */
export interface Vault {
  seal(text: string): Promise<string>;
  /** Rejects when `sealed` was modified, or was sealed under another device key. */
  open(sealed: string): Promise<string>;
}

/** Vaults share one load, so that concurrent first uses cannot create two keys. */
const deviceKeys = new WeakMap<SecureStorage, Promise<Uint8Array>>();

export function createVault(services: VaultServices): Vault {
  const { cipher } = services;
  return {
    async seal(text) {
      const key = await getDeviceKey(services);
      const iv = cipher.getRandomBytes(NONCE_SIZE);
      const { ciphertext, tag } = await cipher.encrypt(
        { key, iv, additionalData: FORMAT_VERSION },
        cipher.encodeUtf8(text),
      );
      return cipher.encodeBase64(concatBytes([FORMAT_VERSION, iv, tag, ciphertext]));
    },
    async open(sealed) {
      const key = await getDeviceKey(services);
      const bytes = cipher.decodeBase64(sealed);
      const additionalData = bytes.slice(0, FORMAT_VERSION.length);
      const plaintext = await cipher.decrypt(
        { key, iv: bytes.slice(FORMAT_VERSION.length, IV_END), additionalData },
        { tag: bytes.slice(IV_END, TAG_END), ciphertext: bytes.subarray(TAG_END) },
      );
      return cipher.decodeUtf8(plaintext);
    },
  };
}

function getDeviceKey(services: VaultServices): Promise<Uint8Array> {
  const { secureStorage } = services;
  let deviceKey = deviceKeys.get(secureStorage);
  if (!deviceKey) {
    deviceKey = loadDeviceKey(services);
    deviceKeys.set(secureStorage, deviceKey);
    // A locked keychain fails temporarily, so the next call loads again.
    deviceKey.catch(() => deviceKeys.delete(secureStorage));
  }
  return deviceKey;
}

async function loadDeviceKey({ cipher, secureStorage }: VaultServices): Promise<Uint8Array> {
  const stored = await secureStorage.getItem(DEVICE_KEY_NAME);
  if (stored !== null) {
    return cipher.decodeBase64(stored);
  }
  const key = cipher.getRandomBytes(KEY_SIZE);
  await secureStorage.setItem(DEVICE_KEY_NAME, cipher.encodeBase64(key));
  return key;
}
