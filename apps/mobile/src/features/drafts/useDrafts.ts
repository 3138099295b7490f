import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isApiError } from '../../api/errors';
import { getMemory } from '../../api/memories';
import { cancelMemory } from '../../api/memoryMutations';
import { filterMedia, isDraftEmpty, isEditDraft, sumVoiceDurationSec, type Draft } from './draft';
import type { DraftStore } from './draftStore';
import { useDraftStore, useLoadDrafts } from './useDraftStore';

export interface DraftSummary {
  id: string;
  /** Set when the draft holds unsaved changes to a scheduled or kept memory. */
  editedMemoryId: string | undefined;
  /** Empty until the sender writes one. */
  title: string;
  lovedOneId: string | undefined;
  photoCount: number;
  videoCount: number;
  voiceDurationSec: number;
  updatedAt: string;
}

export interface DraftList {
  isLoaded: boolean;
  /** The most recently changed first. */
  drafts: DraftSummary[];
  /** Drafts that could not be read. `deleteDraft` accepts these ids too. */
  unreadableIds: string[];
}

function summarizeDraft(draft: Draft): DraftSummary {
  return {
    id: draft.id,
    editedMemoryId: isEditDraft(draft) ? draft.memoryId : undefined,
    title: draft.title.trim(),
    lovedOneId: draft.lovedOneId,
    photoCount: filterMedia(draft.media, 'photo').length,
    videoCount: filterMedia(draft.media, 'video').length,
    voiceDurationSec: sumVoiceDurationSec(draft.media),
    updatedAt: draft.updatedAt,
  };
}

/** Lists the signed-in account's drafts. It follows saves, not keystrokes. */
export function useDrafts(): DraftList {
  const store = useDraftStore();
  const isLoaded = useLoadDrafts();
  const unreadableIds = useStore(store.state, (state) => state.unreadableIds);
  const settledDrafts = useStore(
    store.state,
    useShallow((state) => [...state.entries.values()].flatMap((entry) => entry.settledDraft ?? [])),
  );

  return useMemo(() => {
    const drafts = settledDrafts
      .filter((draft) => !isDraftEmpty(draft))
      .map(summarizeDraft)
      .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt));
    return { isLoaded, drafts, unreadableIds };
  }, [isLoaded, settledDrafts, unreadableIds]);
}

/** Frees the server's partial upload. A memory whose confirm did arrive must not be cancelled. */
async function discardUpload(memoryId: string): Promise<void> {
  const isUnconfirmed = await getMemory(memoryId).then(
    (memory) => memory.status === 'draft',
    (error: unknown) => isApiError(error, 'not_found'),
  );
  if (isUnconfirmed) {
    await cancelMemory({ memoryId });
  }
}

/** Deletes a draft and its files. It works offline: the server purges an idle upload by itself. */
export async function deleteDraft(store: DraftStore, draftId: string): Promise<void> {
  const draft = store.getDraft(draftId);
  await store.remove(draftId);
  if (draft?.serverState === 'unconfirmed') {
    discardUpload(draft.memoryId).catch(() => undefined);
  }
}

export interface DraftActions {
  deleteDraft(draftId: string): Promise<void>;
  /** Deletes every draft of the account. It still works after the session has ended. */
  deleteAllDrafts(): Promise<void>;
  setDraftRecipient(draftId: string, lovedOneId: string): void;
}

export function useDraftActions(): DraftActions {
  const store = useDraftStore();
  return useMemo(
    () => ({
      deleteDraft: (draftId) => deleteDraft(store, draftId),
      deleteAllDrafts: () => store.removeAll(),
      setDraftRecipient: (draftId, lovedOneId) => store.update(draftId, { lovedOneId }),
    }),
    [store],
  );
}
