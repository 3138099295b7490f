import { hashBytes } from '../../test/media/dare';
import { nodeCipher } from '../../test/services/nodeCipher';
import { concatBytes } from './bytes';
import { encryptPackages, getCiphertextSize, PAYLOAD_SIZE } from './dare';

const SECRET = { key: new Uint8Array(32).fill(1), nonce: new Uint8Array(12).fill(0xa2) };

function encrypt(size: number, firstSequenceNumber = 0, isFinal = true): Promise<Uint8Array> {
  const plaintext = new Uint8Array(size).fill(3);
  return encryptPackages(nodeCipher, SECRET, { plaintext, firstSequenceNumber, isFinal });
}

// The hashes are of the output of github.com/minio/sio for the same key, nonce and plaintext.
test.each([
  [1, 'c6a85136610d59b916d7739d0c592bf85bf122b65fff3455db0a5c805024dc95'],
  [65535, '4bbae0857db0c92efcbd4ea764fa4079740729948c99eab02bcfe1b7044e7be7'],
  [65536, 'ccd39b62455906a6ca693e11a204eccb3a3a8876f30b1759c2def53c66ffad5b'],
  [65537, '1adf92a663cc5fb059c08d73853bc720d2fbb497ec1b5b56b095276c0a022048'],
  [196608, '3003b725bf275c58f125e2326d0690be03c6ece7f64eb08d1f917b71c8421452'],
])('encrypts %i bytes as the reference implementation does', async (size, expectedHash) => {
  expect(hashBytes(await encrypt(size))).toBe(expectedHash);
});

test('a stream that is encrypted in parts equals one that is encrypted at once', async () => {
  const parts = [await encrypt(2 * PAYLOAD_SIZE, 0, false), await encrypt(5, 2, true)];

  expect(hashBytes(concatBytes(parts))).toBe(hashBytes(await encrypt(2 * PAYLOAD_SIZE + 5)));
});

test.each([
  [65_536, 65_568],
  [65_537, 65_601],
])('the ciphertext of %i bytes has %i bytes', (size, expected) => {
  expect(getCiphertextSize(size)).toBe(expected);
});

test('refuses an empty plaintext, which the server could not decrypt', async () => {
  await expect(encrypt(0)).rejects.toThrow('0 bytes');
});

test('refuses a partial package before the end of the stream', async () => {
  await expect(encrypt(PAYLOAD_SIZE + 1, 0, false)).rejects.toThrow('65537 bytes');
});
