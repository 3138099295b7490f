import { createVault } from '../../media';
import type { Services } from '../../services';
import { draftSchema, type Draft } from './draft';

/** Android stores a longer value but cannot read it back, which would lose the whole draft. */
const MAX_STORED_LENGTH = 1_900_000;

export class DraftTooLargeError extends Error {
  override readonly name = 'DraftTooLargeError';

  constructor(length: number) {
    super(`sealed draft length ${length} exceeds ${MAX_STORED_LENGTH}`);
  }
}

/** One account's drafts on this device: one encrypted value and one directory for each. */
export interface DraftRepository {
  listIds(): Promise<string[]>;
  /** Rejects when the value is missing, fails authentication or has an unknown format. */
  read(draftId: string): Promise<Draft>;
  write(draft: Draft): Promise<void>;
  /** Deletes the stored value and leaves the files. */
  removeRecord(draftId: string): Promise<void>;
  getDirectory(draftId: string): string;
  removeDirectory(draftId: string): Promise<void>;
  /** Returns the ids that have a directory, with or without a stored value. */
  listDirectoryIds(): Promise<string[]>;
}

export function createDraftRepository(services: Services, userId: string): DraftRepository {
  const { files, storage } = services;
  const vault = createVault(services);
  const keyPrefix = `draft:${userId}:`;
  const accountDirectory = `drafts/${userId}`;
  const getDirectory = (draftId: string): string => `${accountDirectory}/${draftId}`;

  return {
    async listIds() {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },

    async read(draftId) {
      const sealed = await storage.getItem(keyPrefix + draftId);
      if (sealed === null) {
        throw new Error(`draft ${draftId} is not stored`);
      }
      return draftSchema.parse(JSON.parse(await vault.open(sealed)));
    },

    async write(draft) {
      const sealed = await vault.seal(JSON.stringify(draft));
      if (sealed.length > MAX_STORED_LENGTH) {
        throw new DraftTooLargeError(sealed.length);
      }
      await storage.setItem(keyPrefix + draft.id, sealed);
    },

    removeRecord: (draftId) => storage.removeItem(keyPrefix + draftId),
    getDirectory,
    removeDirectory: (draftId) => files.remove(getDirectory(draftId)),
    listDirectoryIds: () => files.list(accountDirectory),
  };
}
