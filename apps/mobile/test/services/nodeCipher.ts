import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '../../src/services/cipher';

const ALGORITHM = 'aes-256-gcm';

/** `Buffer.slice` shares memory, unlike `Uint8Array.slice`, so no Buffer leaves this module. */
export function toBytes(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

export function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export const nodeCipher: Cipher = {
  async encrypt({ key, iv, additionalData }, plaintext) {
    const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(additionalData);
    const ciphertext = toBytes(cipher.update(plaintext));
    cipher.final();
    return { ciphertext, tag: toBytes(cipher.getAuthTag()) };
  },
  async decrypt({ key, iv, additionalData }, { ciphertext, tag }) {
    const decipher = createDecipheriv(ALGORITHM, key, iv).setAAD(additionalData).setAuthTag(tag);
    const plaintext = toBytes(decipher.update(ciphertext));
    decipher.final();
    return plaintext;
  },
  getRandomBytes: (length) => toBytes(randomBytes(length)),
  encodeBase64: (bytes) => toBuffer(bytes).toString('base64'),
  decodeBase64: (text) => toBytes(Buffer.from(text, 'base64')),
  encodeUtf8: (text) => toBytes(Buffer.from(text, 'utf8')),
  decodeUtf8: (bytes) => toBuffer(bytes).toString('utf8'),
};
