import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useUserId } from '../../api/session';
import { useServices, type Services } from '../../services';
import type { Draft } from './draft';
import { createDraftRepository } from './draftRepository';
import { DraftStore, type DraftEntry } from './draftStore';

/** Stores live outside the React tree, so unsaved words outlive a sign-out or a render error. */
const storesByServices = new WeakMap<Services, Map<string, DraftStore>>();

export function getDraftStore(services: Services, userId: string): DraftStore {
  const storesByUserId = storesByServices.get(services) ?? new Map<string, DraftStore>();
  const store =
    storesByUserId.get(userId) ?? new DraftStore(createDraftRepository(services, userId));
  storesByServices.set(services, storesByUserId.set(userId, store));
  return store;
}

/** Returns the signed-in account's store. It does not subscribe to changes. */
export function useDraftStore(): DraftStore {
  return getDraftStore(useServices(), useUserId());
}

/** Reads the stored drafts on mount, and reports whether the first read has finished. */
export function useLoadDrafts(): boolean {
  const store = useDraftStore();
  useEffect(() => {
    store.load();
  }, [store]);
  return useStore(store.state, (state) => state.isLoaded);
}

/** Renders again only when the result of `select` changes. A deleted draft gives undefined. */
export function useDraftEntry<Result>(
  draftId: string,
  select: (entry: DraftEntry) => Result,
): Result | undefined {
  return useStore(useDraftStore().state, (state) => {
    const entry = state.entries.get(draftId);
    return entry && select(entry);
  });
}

export function useDraftField<Field extends keyof Draft>(
  draftId: string,
  field: Field,
): Draft[Field] | undefined {
  return useDraftEntry(draftId, ({ draft }) => draft[field]);
}
