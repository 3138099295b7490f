import { v4 as createUuid } from 'uuid';

import type { Services } from '../services/services';
import type { ByteSource } from './bytes';
import { createStreamSecret } from './dare';
import type { LocalFile, LocalMedia } from './localMedia';
import { MediaError } from './mediaError';

export type ImportServices = Pick<Services, 'cipher' | 'files' | 'imageEncoder'>;

/** The import of one item. It tracks the paths that it hands out, to delete them on failure. */
export class ImportSession {
  private readonly paths: string[] = [];

  private constructor(
    readonly services: ImportServices,
    private readonly directory: string,
  ) {}

  static async run(
    services: ImportServices,
    directory: string,
    importItem: (session: ImportSession) => Promise<LocalMedia>,
  ): Promise<LocalMedia> {
    const session = new ImportSession(services, directory);
    try {
      return await importItem(session);
    } catch (error) {
      await Promise.allSettled(session.paths.map((path) => services.files.remove(path)));
      throw error;
    }
  }

  createId(): string {
    return createUuid({ random: this.services.cipher.getRandomBytes(16) });
  }

  /** Returns an unused path, unrelated to the original file name. */
  createPath(extension: string): string {
    const path = `${this.directory}/${this.createId()}.${extension}`;
    this.paths.push(path);
    return path;
  }

  /** Moves a temporary file into the draft's directory, and opens it for reading. */
  async moveTemporary(uri: string, extension: string): Promise<ByteSource & { path: string }> {
    const { files } = this.services;
    const path = this.createPath(extension);
    await files.moveTemporary(uri, path);
    const size = await files.getSize(path);
    if (!size) {
      throw new MediaError('the file is empty');
    }
    return { path, size, read: (position, length) => files.read(path, position, length) };
  }

  /** Gives a finished file its own key and nonce. */
  createLocalFile(path: string, bytes: number): LocalFile {
    const { cipher } = this.services;
    const { key, nonce } = createStreamSecret(cipher);
    return { path, bytes, key: cipher.encodeBase64(key), nonce: cipher.encodeBase64(nonce) };
  }
}
