import { nodeCipher } from '../../../test/services/nodeCipher';
import { nativeCipher } from './cipher';

jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/libraries').createBase64Mock(),
);
// The library implements node:crypto's API. Its two string helpers use whole ArrayBuffers.
jest.mock('react-native-quick-crypto', () => {
  const { Buffer } = jest.requireActual('node:buffer');
  return {
    ...jest.requireActual('node:crypto'),
    Buffer,
    stringToBuffer: (text: string) => Uint8Array.from(Buffer.from(text)).buffer,
    bufferToString: (buffer: ArrayBuffer) => Buffer.from(buffer).toString(),
  };
});

const PARAMETERS = {
  key: new Uint8Array(32).fill(1),
  iv: new Uint8Array(12).fill(2),
  additionalData: Uint8Array.of(9, 1, 2, 9).subarray(1, 3),
};
const PLAINTEXT = Uint8Array.of(9, 4, 5, 6, 9).subarray(1, 4);

test('encrypts views of a larger buffer as AES-256-GCM', async () => {
  const output = await nativeCipher.encrypt(PARAMETERS, PLAINTEXT);

  expect([...(await nodeCipher.decrypt(PARAMETERS, output))]).toEqual([4, 5, 6]);
});

test('decrypts AES-256-GCM', async () => {
  const output = await nodeCipher.encrypt(PARAMETERS, PLAINTEXT);

  expect([...(await nativeCipher.decrypt(PARAMETERS, output))]).toEqual([4, 5, 6]);
});

test('rejects a wrong tag', async () => {
  const { ciphertext } = await nodeCipher.encrypt(PARAMETERS, PLAINTEXT);

  await expect(
    nativeCipher.decrypt(PARAMETERS, { ciphertext, tag: new Uint8Array(16) }),
  ).rejects.toThrow('authenticate');
});

test('decodes only the viewed bytes as UTF-8', () => {
  expect(nativeCipher.decodeUtf8(nativeCipher.encodeUtf8('<Zoë 😀>').subarray(1, -1))).toBe(
    'Zoë 😀',
  );
});
