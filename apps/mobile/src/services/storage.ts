/** Strings by key. A write rejects with `DeviceError('storage_full')` when the device is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Secrets in the keychain. They do not move to another device and do not outlive an uninstall. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
