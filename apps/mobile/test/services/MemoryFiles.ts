import { DeviceError } from '../../src/services/deviceError';
import type { FileStore } from '../../src/services/files';

export class MemoryFiles implements FileStore {
  /** Stored files by path. */
  readonly stored = new Map<string, Uint8Array>();
  /** Temporary files by URI. */
  readonly temporary = new Map<string, Uint8Array>();
  isFull = false;
  /** The absolute location of the stored files, which changes when iOS updates the app. */
  rootUri = 'file:///container/';
  private temporaryCount = 0;

  /** Creates a file as the picker, the encoder or the recorder does, and returns its URI. */
  addTemporary(bytes: Uint8Array, name = 'file'): string {
    this.temporaryCount += 1;
    const uri = `file:///tmp/${this.temporaryCount}/${name}`;
    this.temporary.set(uri, bytes);
    return uri;
  }

  /** Returns the content of a temporary or stored file. */
  readUri(uri: string): Uint8Array {
    const bytes = uri.startsWith(this.rootUri)
      ? this.stored.get(uri.slice(this.rootUri.length))
      : this.temporary.get(uri);
    if (!bytes) {
      throw new Error(`file ${uri} does not exist`);
    }
    return bytes;
  }

  async moveTemporary(uri: string, path: string): Promise<void> {
    await this.write(path, this.readUri(uri));
    this.temporary.delete(uri);
  }

  async removeTemporary(uri: string): Promise<void> {
    this.temporary.delete(uri);
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    if (this.isFull) {
      throw new DeviceError('storage_full', 'MemoryFiles.isFull is set');
    }
    this.stored.set(path, bytes);
  }

  async read(path: string, position: number, length: number): Promise<Uint8Array> {
    const bytes = this.readUri(this.rootUri + path);
    if (position + length > bytes.length) {
      throw new Error(`file ${path} ends before offset ${position + length}`);
    }
    return new Uint8Array(bytes.subarray(position, position + length));
  }

  async getSize(path: string): Promise<number | null> {
    return this.stored.get(path)?.length ?? null;
  }

  async getUri(path: string): Promise<string> {
    return this.rootUri + path;
  }

  async list(directory: string): Promise<string[]> {
    const relativePaths = this.listDescendants(directory).map((path) =>
      path.slice(directory.length + 1),
    );
    return [...new Set(relativePaths.flatMap((path) => path.split('/', 1)))];
  }

  async remove(path: string): Promise<void> {
    [path, ...this.listDescendants(path)].forEach((each) => this.stored.delete(each));
  }

  private listDescendants(directory: string): string[] {
    return [...this.stored.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
