import { Buffer } from 'node:buffer';

import { concatBytes, encodeAscii, type ByteSource } from '../../src/media/bytes';

/** The ISO 6709 text that the fixtures hide wherever a real file can hold a location. */
export const LOCATION = '+48.8584+002.2945/';

export type Part = Uint8Array | string | number[];

export function joinParts(...parts: Part[]): Uint8Array {
  return concatBytes(
    parts.map((part) => (typeof part === 'string' ? encodeAscii(part) : new Uint8Array(part))),
  );
}

export function encodeUint16(...values: number[]): number[] {
  return values.flatMap((value) => [(value >> 8) & 0xff, value & 0xff]);
}

export function encodeUint32(...values: number[]): number[] {
  return values.flatMap((value) => encodeUint16(value >>> 16, value & 0xffff));
}

export function findBytes(bytes: Uint8Array, part: Part): number {
  return Buffer.from(bytes).indexOf(joinParts(part));
}

export function containsBytes(bytes: Uint8Array, part: Part): boolean {
  return findBytes(bytes, part) !== -1;
}

export function createSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (position, length) => bytes.slice(position, position + length),
  };
}
