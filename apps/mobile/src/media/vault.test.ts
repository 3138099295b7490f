import { createMemoryServices } from '../../test/services';
import { createVault } from './vault';

const TEXT = 'Dear Zoë 😀';

test('sealed text opens after a restart', async () => {
  const services = createMemoryServices();
  const sealed = await createVault(services).seal(TEXT);

  const restarted = { ...services, secureStorage: { ...services.secureStorage } };

  expect(await createVault(restarted).open(sealed)).toBe(TEXT);
});

test('the same text is sealed differently each time', async () => {
  const vault = createVault(createMemoryServices());

  expect(await vault.seal(TEXT)).not.toBe(await vault.seal(TEXT));
});

test('another device cannot open the text', async () => {
  const sealed = await createVault(createMemoryServices()).seal(TEXT);

  await expect(createVault(createMemoryServices()).open(sealed)).rejects.toThrow('authenticate');
});

test('concurrent first uses create one device key', async () => {
  const services = createMemoryServices();
  const setItem = jest.spyOn(services.secureStorage, 'setItem');

  await Promise.all([createVault(services).seal('one'), createVault(services).seal('two')]);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('a failed keychain read does not replace the device key', async () => {
  const services = createMemoryServices();
  const sealed = await createVault(services).seal(TEXT);
  const secureStorage = { ...services.secureStorage };
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  const vault = createVault({ ...services, secureStorage });

  await expect(vault.open(sealed)).rejects.toThrow('locked');

  expect(await vault.open(sealed)).toBe(TEXT);
});
