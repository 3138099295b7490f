/** A request body that the platform's XMLHttpRequest sends as raw bytes. */
export type ChunkBody = Uint8Array | { base64: string };

export interface ChunkTransport {
  /** The request must send the result unchanged, with an identity `transformRequest`. */
  createBody(bytes: Uint8Array): ChunkBody;
}
