import { decryptDare } from '../../test/media/dare';
import { nodeCipher } from '../../test/services/nodeCipher';
import { encryptBody } from './encryptBody';

const DOCUMENT = { type: 'doc', content: [{ type: 'text', text: 'Zoë 😀 '.repeat(20_000) }] };

test('the body decrypts to the same document', async () => {
  const { cipher, key } = await encryptBody(nodeCipher, DOCUMENT);

  const json = nodeCipher.decodeUtf8(decryptDare(nodeCipher.decodeBase64(cipher), key));

  expect(JSON.parse(json)).toEqual(DOCUMENT);
});

test('each encryption has a new key', async () => {
  const first = await encryptBody(nodeCipher, DOCUMENT);
  const second = await encryptBody(nodeCipher, DOCUMENT);

  expect(second.key).not.toBe(first.key);
});
