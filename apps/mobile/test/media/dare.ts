import { Buffer } from 'node:buffer';
import { createDecipheriv, createHash } from 'node:crypto';

/** Reads DARE 2.0 with none of the app's code. Throws unless the stream is complete and authentic. */
export function decryptDare(ciphertext: Uint8Array, base64Key: string): Uint8Array {
  const stream = Buffer.from(ciphertext);
  const payloads: Buffer[] = [];
  let offset = 0;
  let isFinal = false;
  while (!isFinal) {
    const header = stream.subarray(offset, offset + 16);
    const payloadEnd = offset + 16 + header.readUInt16LE(2) + 1;
    const iv = Buffer.from(header.subarray(4));
    iv.writeInt32LE(iv.readInt32LE(8) ^ payloads.length, 8);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(base64Key, 'base64'), iv)
      .setAAD(header.subarray(0, 4))
      .setAuthTag(stream.subarray(payloadEnd, payloadEnd + 16));
    payloads.push(decipher.update(stream.subarray(offset + 16, payloadEnd)));
    decipher.final();
    isFinal = header.readUInt8(4) >= 0x80;
    offset = payloadEnd + 16;
  }
  if (offset !== stream.length) {
    throw new Error(`${stream.length - offset} bytes follow the final package`);
  }
  return new Uint8Array(Buffer.concat(payloads));
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
