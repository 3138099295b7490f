/**
 * The app's private files. A `path` is relative, because the iOS container moves in an update.
 * A `uri` is absolute and must not be stored. Writes create the parent directories, and reject with
 * `DeviceError('storage_full')` when the device is full.
 */
export interface FileStore {
  /** Moves a temporary file of the picker, the encoder or the recorder to `path`. */
  moveTemporary(uri: string, path: string): Promise<void>;
  /** Deletes a temporary file. A missing file is not an error. */
  removeTemporary(uri: string): Promise<void>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns exactly `length` bytes in an array that the caller may modify, or rejects. */
  read(path: string, position: number, length: number): Promise<Uint8Array>;
  /** Returns the size in bytes, or null for a missing file. */
  getSize(path: string): Promise<number | null>;
  /** Returns a URI for `Image`, the audio player and the video player. */
  getUri(path: string): Promise<string>;
  /** Returns the names of the direct children of `directory`; none if it is missing. */
  list(directory: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
}
