import type { components } from '../api/schema';
import type { Cipher } from '../services/cipher';
import { createStreamSecret, encryptPackages } from './dare';

type EncryptedBody = components['schemas']['EncryptedBody'];

/** Encrypts a ProseMirror document under a new key. */
export async function encryptBody(cipher: Cipher, document: object): Promise<EncryptedBody> {
  const secret = createStreamSecret(cipher);
  const ciphertext = await encryptPackages(cipher, secret, {
    plaintext: cipher.encodeUtf8(JSON.stringify(document)),
    firstSequenceNumber: 0,
    isFinal: true,
  });
  return { cipher: cipher.encodeBase64(ciphertext), key: cipher.encodeBase64(secret.key) };
}
