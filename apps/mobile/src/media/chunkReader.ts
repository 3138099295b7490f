import type { ChunkBody } from '../services/chunkTransport';
import type { Services } from '../services/services';
import { encryptPackages, PACKAGE_SIZE, PAYLOAD_SIZE } from './dare';
import type { LocalFile } from './localMedia';
import { applyRedactions, redactionsSchema, type Redaction } from './mp4/redactions';

/** 2 MiB: little is repeated on a weak connection, and few round trips on a fast one. */
const PACKAGES_PER_CHUNK = 32;
export const CHUNK_SIZE = PACKAGES_PER_CHUNK * PACKAGE_SIZE;

export type UploadServices = Pick<Services, 'chunkTransport' | 'cipher' | 'files'>;

/** Returns the request body for up to `CHUNK_SIZE` bytes of ciphertext from `offset`. */
export type ChunkReader = (offset: number) => Promise<ChunkBody>;

/** The only path from a stored file to the network: read, redact, encrypt, encode. */
export function createChunkReader(services: UploadServices, file: LocalFile): ChunkReader {
  const { chunkTransport, cipher, files } = services;
  const secret = { key: cipher.decodeBase64(file.key), nonce: cipher.decodeBase64(file.nonce) };
  let redactions: Redaction[] | undefined;

  return async (offset) => {
    const firstSequenceNumber = offset / PACKAGE_SIZE;
    const position = firstSequenceNumber * PAYLOAD_SIZE;
    if (!Number.isInteger(firstSequenceNumber) || position >= file.bytes) {
      throw new Error(`offset ${offset} is not a package boundary of ${file.path}`);
    }
    redactions ??= await readRedactions(services, file);
    const length = Math.min(PACKAGES_PER_CHUNK * PAYLOAD_SIZE, file.bytes - position);
    const plaintext = await files.read(file.path, position, length);
    applyRedactions(plaintext, position, redactions);
    const isFinal = position + length === file.bytes;
    return chunkTransport.createBody(
      await encryptPackages(cipher, secret, { plaintext, firstSequenceNumber, isFinal }),
    );
  };
}

async function readRedactions(
  { cipher, files }: UploadServices,
  { redactionsPath }: LocalFile,
): Promise<Redaction[]> {
  if (redactionsPath === undefined) {
    return [];
  }
  const size = await files.getSize(redactionsPath);
  if (size === null) {
    throw new Error(`the redactions file ${redactionsPath} is missing`);
  }
  const json = cipher.decodeUtf8(await files.read(redactionsPath, 0, size));
  return redactionsSchema.parse(JSON.parse(json));
}
