import { concatBytes } from '../../../src/media/bytes';
import type { Cipher, GcmParameters } from '../../../src/services';

const TAG_SIZE = 16;
/** Keeps the argument count of `String.fromCharCode` within the engine's limit. */
const BLOCK_SIZE = 8192;

async function runGcm(
  operation: 'encrypt' | 'decrypt',
  { key, iv, additionalData }: GcmParameters,
  input: Uint8Array,
): Promise<Uint8Array> {
  // Web Crypto's types accept only arrays that own a plain ArrayBuffer, which `slice` returns.
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [
    operation,
  ]);
  const algorithm = { name: 'AES-GCM', iv: iv.slice(), additionalData: additionalData.slice() };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, input.slice()));
}

export const webCryptoCipher: Cipher = {
  async encrypt(parameters, plaintext) {
    const output = await runGcm('encrypt', parameters, plaintext);
    return { ciphertext: output.subarray(0, -TAG_SIZE), tag: output.subarray(-TAG_SIZE) };
  },
  decrypt: (parameters, { ciphertext, tag }) =>
    runGcm('decrypt', parameters, concatBytes([ciphertext, tag])),
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  encodeBase64(bytes) {
    let binary = '';
    for (let offset = 0; offset < bytes.length; offset += BLOCK_SIZE) {
      binary += String.fromCharCode(...bytes.subarray(offset, offset + BLOCK_SIZE));
    }
    return btoa(binary);
  },
  decodeBase64: (text) => Uint8Array.from(atob(text), (character) => character.charCodeAt(0)),
  encodeUtf8: (text) => new TextEncoder().encode(text),
  decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
};
