export interface GcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  iv: Uint8Array;
  additionalData: Uint8Array;
}

export interface GcmOutput {
  ciphertext: Uint8Array;
  /** 16 bytes. */
  tag: Uint8Array;
}

/** AES-256-GCM, random bytes, and the byte conversions that are slow or missing in Hermes. */
export interface Cipher {
  encrypt(parameters: GcmParameters, plaintext: Uint8Array): Promise<GcmOutput>;
  /** Rejects when authentication fails. */
  decrypt(parameters: GcmParameters, input: GcmOutput): Promise<Uint8Array>;
  getRandomBytes(length: number): Uint8Array;
  encodeBase64(bytes: Uint8Array): string;
  decodeBase64(text: string): Uint8Array;
  encodeUtf8(text: string): Uint8Array;
  decodeUtf8(bytes: Uint8Array): string;
}
