import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '../../../src/services';
import { writeWithinQuota } from './storage';
import { createTemporaryFile, getTemporaryFile, removeTemporaryFile } from './temporaryFiles';

/** Keeps each file as a Blob in IndexedDB, so that a read loads only its own range. */
export function createIndexedDbFiles(): FileStore {
  const store = createStore('yearpost', 'files');
  const urisByPath = new Map<string, string>();

  async function getBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) {
      throw new Error(`file ${path} does not exist`);
    }
    return blob;
  }

  async function listDescendants(directory: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`));
  }

  function releaseUri(path: string): void {
    removeTemporaryFile(urisByPath.get(path) ?? '');
    urisByPath.delete(path);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await writeWithinQuota(() => set(path, blob, store));
    releaseUri(path);
  }

  return {
    async moveTemporary(uri, path) {
      // IndexedDB stores a picked File as a reference to the user's file, and a Blob as a copy.
      const source = getTemporaryFile(uri);
      await writeBlob(path, new Blob([source], { type: source.type }));
      removeTemporaryFile(uri);
    },
    removeTemporary: async (uri) => removeTemporaryFile(uri),
    write: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    async read(path, position, length) {
      const range = (await getBlob(path)).slice(position, position + length);
      if (range.size !== length) {
        throw new Error(`file ${path} ends before offset ${position + length}`);
      }
      return new Uint8Array(await range.arrayBuffer());
    },
    getSize: async (path) => (await get<Blob>(path, store))?.size ?? null,
    async getUri(path) {
      const blob = await getBlob(path);
      const uri = urisByPath.get(path) ?? createTemporaryFile(blob);
      urisByPath.set(path, uri);
      return uri;
    },
    async list(directory) {
      const paths = await listDescendants(directory);
      return [...new Set(paths.flatMap((path) => path.slice(directory.length + 1).split('/', 1)))];
    },
    async remove(path) {
      const paths = [path, ...(await listDescendants(path))];
      await delMany(paths, store);
      paths.forEach(releaseUri);
    },
  };
}
