import { createStore, type StoreApi } from 'zustand';

import { DeviceError } from '../../services';
import { isDraftEmpty, type Draft } from './draft';
import { DraftTooLargeError, type DraftRepository } from './draftRepository';

/** The longest time that a change stays unsaved. Further changes do not restart the delay. */
export const AUTOSAVE_DELAY_MS = 400;

export type SaveFailure = 'storage_full' | 'too_large' | 'failed';

/** `pristine`: opened and never changed, so neither stored nor listed. */
export type SaveStatus = 'pristine' | 'saving' | 'saved' | SaveFailure;

export interface DraftEntry {
  draft: Draft;
  saveStatus: SaveStatus;
  /** The draft at the end of the last read or save attempt. Lists show it, to ignore keystrokes. */
  settledDraft?: Draft;
}

export interface DraftsState {
  isLoaded: boolean;
  entries: ReadonlyMap<string, DraftEntry>;
  /** Stored drafts that could not be read. They are left untouched. */
  unreadableIds: string[];
}

export function isSaveFailure(status: SaveStatus): status is SaveFailure {
  return status === 'storage_full' || status === 'too_large' || status === 'failed';
}

function getSaveFailure(error: unknown): SaveFailure {
  if (error instanceof DraftTooLargeError) {
    return 'too_large';
  }
  return error instanceof DeviceError && error.code === 'storage_full' ? 'storage_full' : 'failed';
}

/** Holds one account's drafts in memory and saves each change. Storage operations run in order. */
export class DraftStore {
  readonly state: StoreApi<DraftsState> = createStore<DraftsState>(() => ({
    isLoaded: false,
    entries: new Map(),
    unreadableIds: [],
  }));

  private queue: Promise<unknown> = Promise.resolve();
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly repository: DraftRepository) {}

  getDraft(draftId: string): Draft | undefined {
    return this.getEntry(draftId)?.draft;
  }

  findByMemoryId(memoryId: string): Draft | undefined {
    const entries = [...this.state.getState().entries.values()];
    return entries.find(({ draft }) => draft.memoryId === memoryId)?.draft;
  }

  getDirectory(draftId: string): string {
    return this.repository.getDirectory(draftId);
  }

  /** Reads the stored drafts that are not in memory, so a repeated call retries unreadable ones. */
  async load(): Promise<void> {
    await this.enqueue(() => this.readStoredDrafts()).catch(() => undefined);
    this.state.setState({ isLoaded: true });
  }

  /** Adds `draft` in memory only, and returns its id. Its first change stores it. */
  open(draft: Draft): string {
    this.setEntry(draft.id, { draft, saveStatus: 'pristine' });
    return draft.id;
  }

  /** Applies `change` and schedules a save. It does nothing for a deleted draft. */
  update(draftId: string, change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)): void {
    const entry = this.getEntry(draftId);
    if (!entry) {
      return;
    }
    const fields = typeof change === 'function' ? change(entry.draft) : change;
    const draft = { ...entry.draft, ...fields, updatedAt: new Date().toISOString() };
    // A failure stays visible until a save succeeds.
    const saveStatus = isSaveFailure(entry.saveStatus) ? entry.saveStatus : 'saving';
    this.setEntry(draftId, { ...entry, draft, saveStatus });
    this.autosaveTimer ??= setTimeout(() => this.flush(), AUTOSAVE_DELAY_MS);
  }

  /** Saves every unsaved draft now. It never rejects: a failure becomes the draft's `saveStatus`. */
  flush(): Promise<void> {
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = undefined;
    return this.enqueue(async () => {
      for (const draftId of this.state.getState().entries.keys()) {
        await this.saveDraft(draftId);
      }
    });
  }

  /** Ends an editing session: saves the draft, or deletes it if it holds nothing to keep. */
  close(draftId: string): Promise<void> {
    const entry = this.getEntry(draftId);
    const isDisposable = entry && (entry.saveStatus === 'pristine' || isDraftEmpty(entry.draft));
    return isDisposable ? this.remove(draftId).catch(() => undefined) : this.flush();
  }

  /** Deletes a draft, readable or not, with its files. */
  remove(draftId: string): Promise<void> {
    return this.enqueue(() => this.deleteDraft(draftId));
  }

  removeAll(): Promise<void> {
    return this.enqueue(async () => {
      const draftIds = new Set([
        ...this.state.getState().entries.keys(),
        ...(await this.repository.listIds()),
        ...(await this.repository.listDirectoryIds()),
      ]);
      for (const draftId of draftIds) {
        await this.deleteDraft(draftId);
      }
    });
  }

  private getEntry(draftId: string): DraftEntry | undefined {
    return this.state.getState().entries.get(draftId);
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.queue.then(operation);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private setEntry(draftId: string, entry: DraftEntry | undefined): void {
    const entries = new Map(this.state.getState().entries);
    if (entry) {
      entries.set(draftId, entry);
    } else {
      entries.delete(draftId);
    }
    this.state.setState({ entries });
  }

  private async readStoredDrafts(): Promise<void> {
    const storedIds = await this.repository.listIds();
    const unreadableIds: string[] = [];
    for (const draftId of storedIds.filter((id) => !this.getDraft(id))) {
      try {
        const draft = await this.repository.read(draftId);
        this.setEntry(draftId, { draft, saveStatus: 'saved', settledDraft: draft });
      } catch {
        unreadableIds.push(draftId);
      }
    }
    this.state.setState({ unreadableIds });

    // A directory without a draft remains when the app is killed during a deletion or an import.
    for (const draftId of await this.repository.listDirectoryIds()) {
      if (!storedIds.includes(draftId) && !this.getDraft(draftId)) {
        await this.repository.removeDirectory(draftId);
      }
    }
  }

  private async saveDraft(draftId: string): Promise<void> {
    const entry = this.getEntry(draftId);
    if (!entry || entry.saveStatus === 'pristine' || entry.saveStatus === 'saved') {
      return;
    }
    const { draft } = entry;
    const operation = isDraftEmpty(draft)
      ? this.repository.removeRecord(draftId)
      : this.repository.write(draft);
    const saveStatus = await operation.then((): SaveStatus => 'saved', getSaveFailure);
    // A change during the write has scheduled its own save.
    if (this.getDraft(draftId) === draft) {
      this.setEntry(draftId, { draft, saveStatus, settledDraft: draft });
    }
  }

  private async deleteDraft(draftId: string): Promise<void> {
    await this.repository.removeRecord(draftId);
    this.setEntry(draftId, undefined);
    this.state.setState(({ unreadableIds }) => ({
      unreadableIds: unreadableIds.filter((id) => id !== draftId),
    }));
    await this.repository.removeDirectory(draftId);
  }
}
