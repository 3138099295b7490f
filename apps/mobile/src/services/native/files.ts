import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { concatBytes } from '../../media/bytes';
import type { FileStore } from '../files';
import { detectFullStorage } from './freeSpace';

const FILE_SCHEME = 'file://';
const ROOT = `${DocumentDirectoryPath}/files`;

const resolvePath = (path: string): string => `${ROOT}/${path}`;

/** The library removes the scheme of a URI, but does not percent-decode it. */
function toAbsolutePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

/** A stored video still holds its location, so the files stay out of iCloud backups. */
async function createParentDirectory(path: string): Promise<void> {
  const absolutePath = resolvePath(path);
  await detectFullStorage(mkdir(ROOT, { NSURLIsExcludedFromBackupKey: true }));
  await detectFullStorage(mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/'))));
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Android may return fewer bytes than requested. A length of 0 would read all of it on iOS. */
async function readExactly(path: string, position: number, length: number): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let readCount = 0;
  while (readCount < length) {
    const offset = position + readCount;
    const part = toByteArray(await read(resolvePath(path), length - readCount, offset, 'base64'));
    if (part.length === length) {
      return part;
    }
    if (part.length === 0) {
      throw new Error(`file ${path} ends at offset ${offset}, before ${position + length}`);
    }
    parts.push(part);
    readCount += part.length;
  }
  return concatBytes(parts);
}

export const nativeFiles: FileStore = {
  async moveTemporary(uri, path) {
    await createParentDirectory(path);
    await detectFullStorage(moveFile(toAbsolutePath(uri), resolvePath(path)));
  },
  removeTemporary: (uri) => removeIfPresent(toAbsolutePath(uri)),
  async write(path, bytes) {
    await createParentDirectory(path);
    // Android 10 and later do not always truncate a file that is overwritten.
    await removeIfPresent(resolvePath(path));
    await detectFullStorage(writeFile(resolvePath(path), fromByteArray(bytes), 'base64'));
  },
  read: readExactly,
  async getSize(path) {
    return (await exists(resolvePath(path))) ? (await stat(resolvePath(path))).size : null;
  },
  getUri: async (path) => FILE_SCHEME + encodeURI(resolvePath(path)),
  async list(directory) {
    return (await exists(resolvePath(directory))) ? readdir(resolvePath(directory)) : [];
  },
  remove: (path) => removeIfPresent(resolvePath(path)),
};
