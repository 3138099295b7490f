import { importPicked, uploadMedia, type ChunkSender, type LocalMedia } from '../../src/media';
import { concatBytes } from '../../src/media/bytes';
import type { IdentifiedFile } from '../../src/media/localMedia';
import type { UploadRequest } from '../../src/media/uploadMedia';
import type { MemoryServices } from '../services';
import { decryptDare } from './dare';

export const DRAFT_DIRECTORY = 'drafts/one';

/** Stores a chunk only at the stored offset, and always answers with that offset, as the API does. */
export class ChunkStore {
  private readonly chunks = new Map<string, Uint8Array[]>();

  readonly sendChunk: ChunkSender = async ({ mediaId, offset, body }) => {
    if (offset === this.getOffset(mediaId) && body instanceof Uint8Array) {
      this.chunks.set(mediaId, [...(this.chunks.get(mediaId) ?? []), body]);
    }
    return this.getOffset(mediaId);
  };

  getOffset(mediaId: string): number {
    return (this.chunks.get(mediaId) ?? []).reduce((total, chunk) => total + chunk.length, 0);
  }

  getUploads(): UploadRequest['uploads'] {
    return [...this.chunks.keys()].map((mediaId) => ({ mediaId, offset: this.getOffset(mediaId) }));
  }

  download({ id, file }: IdentifiedFile): Uint8Array {
    return decryptDare(concatBytes(this.chunks.get(id) ?? []), file.key);
  }

  purge(): void {
    this.chunks.clear();
  }
}

/** Imports one file that is expected to be accepted. */
export async function importBytes(
  services: MemoryServices,
  kind: 'photo' | 'video',
  bytes: Uint8Array,
): Promise<LocalMedia> {
  const imported: LocalMedia[] = [];
  const { failures } = await importPicked(services, {
    kind,
    files: [{ uri: services.files.addTemporary(bytes, 'Our house.jpg') }],
    directory: DRAFT_DIRECTORY,
    limit: 1,
    onImported: (media) => void imported.push(media),
  });
  if (!imported[0]) {
    throw new Error(`the import failed with ${failures.join()}`);
  }
  return imported[0];
}

/** Uploads `media` from the offsets that `store` holds. */
export function uploadTo(
  store: ChunkStore,
  services: MemoryServices,
  media: LocalMedia[],
  overrides: Partial<UploadRequest> = {},
): Promise<void> {
  return uploadMedia(services, {
    media,
    uploads: store.getUploads(),
    sendChunk: store.sendChunk,
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...overrides,
  });
}
