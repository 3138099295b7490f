import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import {
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  randomBytes,
  stringToBuffer,
} from 'react-native-quick-crypto';

import type { Cipher } from '../cipher';

const ALGORITHM = 'aes-256-gcm';

/** Both conversions share memory. `Buffer.from(bytes)` would copy in a JavaScript loop. */
function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.byteLength);
}

function toBytes(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

/** GCM is a stream mode: `update` returns all of the output, and `final` only handles the tag. */
export const nativeCipher: Cipher = {
  async encrypt({ key, iv, additionalData }, plaintext) {
    const cipher = createCipheriv(ALGORITHM, key, iv);
    cipher.setAAD(toBuffer(additionalData));
    const ciphertext = cipher.update(plaintext);
    cipher.final();
    return { ciphertext: toBytes(ciphertext), tag: toBytes(cipher.getAuthTag()) };
  },
  async decrypt({ key, iv, additionalData }, { ciphertext, tag }) {
    const decipher = createDecipheriv(ALGORITHM, key, iv);
    decipher.setAAD(toBuffer(additionalData));
    decipher.setAuthTag(toBuffer(tag));
    const plaintext = decipher.update(ciphertext);
    decipher.final();
    return toBytes(plaintext);
  },
  getRandomBytes: (length) => toBytes(randomBytes(length)),
  encodeBase64: (bytes) => fromByteArray(bytes),
  decodeBase64: (text) => toByteArray(text),
  encodeUtf8: (text) => new Uint8Array(stringToBuffer(text, 'utf8')),
  decodeUtf8: (bytes) => bufferToString(bytes.slice().buffer, 'utf8'),
};
