/**
 * Writes the DARE 2.0 format (https://github.com/minio/sio/blob/master/DARE.md): a sequence of
 * packages, each a 16-byte header, up to 64 KiB of AES-256-GCM ciphertext and a 16-byte tag.
 */
import type { Cipher } from '../services/cipher';
import { createView } from './bytes';

export const PAYLOAD_SIZE = 65_536;
const HEADER_SIZE = 16;
const TAG_SIZE = 16;
export const PACKAGE_SIZE = HEADER_SIZE + PAYLOAD_SIZE + TAG_SIZE;

export const KEY_SIZE = 32;
export const NONCE_SIZE = 12;
const NONCE_OFFSET = 4;
const VERSION = 0x20;
const AES_256_GCM = 0x00;
const FINAL_FLAG = 0x80;

/** A key and nonce must never encrypt two different plaintexts. */
export interface StreamSecret {
  key: Uint8Array;
  nonce: Uint8Array;
}

/** Consecutive packages of one stream. */
export interface StreamPart {
  /** A multiple of `PAYLOAD_SIZE` bytes, unless `isFinal`. */
  plaintext: Uint8Array;
  firstSequenceNumber: number;
  isFinal: boolean;
}

export function createStreamSecret(cipher: Cipher): StreamSecret {
  return { key: cipher.getRandomBytes(KEY_SIZE), nonce: cipher.getRandomBytes(NONCE_SIZE) };
}

export function getCiphertextSize(plaintextSize: number): number {
  return plaintextSize + Math.ceil(plaintextSize / PAYLOAD_SIZE) * (HEADER_SIZE + TAG_SIZE);
}

/** The result depends only on the arguments, so a resumed upload sends identical bytes. */
export async function encryptPackages(
  cipher: Cipher,
  { key, nonce }: StreamSecret,
  { plaintext, firstSequenceNumber, isFinal }: StreamPart,
): Promise<Uint8Array> {
  if (plaintext.length === 0 || (!isFinal && plaintext.length % PAYLOAD_SIZE !== 0)) {
    throw new Error(`plaintext of ${plaintext.length} bytes is not a whole number of packages`);
  }
  const output = new Uint8Array(getCiphertextSize(plaintext.length));
  const packageCount = Math.ceil(plaintext.length / PAYLOAD_SIZE);
  for (let index = 0; index < packageCount; index += 1) {
    const payload = plaintext.subarray(index * PAYLOAD_SIZE, (index + 1) * PAYLOAD_SIZE);
    const header = createHeader(nonce, payload.length, isFinal && index === packageCount - 1);
    const iv = createIv(header, firstSequenceNumber + index);
    const additionalData = header.slice(0, NONCE_OFFSET);
    const { ciphertext, tag } = await cipher.encrypt({ key, iv, additionalData }, payload);

    const offset = index * PACKAGE_SIZE;
    output.set(header, offset);
    output.set(ciphertext, offset + HEADER_SIZE);
    output.set(tag, offset + HEADER_SIZE + payload.length);
  }
  return output;
}

function createHeader(nonce: Uint8Array, payloadSize: number, isFinal: boolean): Uint8Array {
  const header = new Uint8Array(HEADER_SIZE);
  const view = createView(header);
  header.set([VERSION, AES_256_GCM]);
  view.setUint16(2, payloadSize - 1, true);
  header.set(nonce, NONCE_OFFSET);
  const firstByte = view.getUint8(NONCE_OFFSET);
  view.setUint8(NONCE_OFFSET, isFinal ? firstByte | FINAL_FLAG : firstByte & ~FINAL_FLAG);
  return header;
}

function createIv(header: Uint8Array, sequenceNumber: number): Uint8Array {
  const iv = header.slice(NONCE_OFFSET);
  const view = createView(iv);
  view.setUint32(8, view.getUint32(8, true) ^ sequenceNumber, true);
  return iv;
}
