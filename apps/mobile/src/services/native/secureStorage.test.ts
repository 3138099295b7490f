import { setGenericPassword } from 'react-native-keychain';

import { createMemoryStorage } from '../../../test/services/devices';
import { createKeychainStorage } from './secureStorage';

const mockKeychain = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
  getGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.has(service) && { password: mockKeychain.get(service) },
  resetGenericPassword: async ({ service }: { service: string }) => mockKeychain.delete(service),
  setGenericPassword: jest.fn(async (_name, password, { service }) => {
    mockKeychain.set(service, password);
    return { service };
  }),
}));

beforeEach(() => mockKeychain.clear());

test('a secret survives a restart', async () => {
  const storage = createMemoryStorage();
  await createKeychainStorage(storage).setItem('tokens', 'secret');

  expect(await createKeychainStorage(storage).getItem('tokens')).toBe('secret');
});

test('a secret does not survive a reinstall', async () => {
  await createKeychainStorage(createMemoryStorage()).setItem('tokens', 'secret');

  expect(await createKeychainStorage(createMemoryStorage()).getItem('tokens')).toBeNull();
});

test('removing one secret keeps the others', async () => {
  const secureStorage = createKeychainStorage(createMemoryStorage());
  await Promise.all([
    secureStorage.setItem('tokens', 'a'),
    secureStorage.setItem('deviceKey', 'b'),
  ]);

  await secureStorage.removeItem('tokens');

  expect([...mockKeychain.values()]).toEqual(['b']);
});

test('a secret stays on this device and needs no biometrics', async () => {
  await createKeychainStorage(createMemoryStorage()).setItem('tokens', 'secret');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a write that the library answers with false is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  const write = createKeychainStorage(createMemoryStorage()).setItem('tokens', 'secret');

  await expect(write).rejects.toMatchObject({ code: 'unavailable' });
});
