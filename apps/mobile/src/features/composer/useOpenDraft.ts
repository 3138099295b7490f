import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useMemory } from '../../api/memories';
import type { StackParamList } from '../../navigation/routes';
import { createDraft, createEditDraft } from '../drafts/draft';
import { useDraftStore, useLoadDrafts } from '../drafts/useDraftStore';

export type OpenDraftState =
  | { status: 'loading' | 'missing' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; draftId: string };

/** Finds or creates the draft that the route names. It is saved when the app or the screen closes. */
export function useOpenDraft(params: StackParamList['Composer'] = {}): OpenDraftState {
  const { draftId: requestedId, memoryId, lovedOneId } = params;
  const store = useDraftStore();
  const isLoaded = useLoadDrafts();
  const memoryQuery = useMemory(memoryId);
  const currentMemory = memoryQuery.isFetching ? undefined : memoryQuery.data;
  const [draftId, setDraftId] = useState<string>();

  useEffect(() => {
    if (!isLoaded || draftId !== undefined) {
      return;
    }
    if (requestedId !== undefined) {
      setDraftId(store.getDraft(requestedId)?.id);
    } else if (memoryId === undefined) {
      setDraftId(store.open(createDraft(lovedOneId)));
    } else {
      const existingId = store.findByMemoryId(memoryId)?.id;
      setDraftId(existingId ?? (currentMemory && store.open(createEditDraft(currentMemory))));
    }
  }, [currentMemory, draftId, isLoaded, lovedOneId, memoryId, requestedId, store]);

  useEffect(() => {
    if (draftId === undefined) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', () => store.flush());
    return () => {
      subscription.remove();
      store.close(draftId);
    };
  }, [draftId, store]);

  if (draftId !== undefined) {
    return { status: 'ready', draftId };
  }
  if (memoryQuery.isError && !memoryQuery.isFetching) {
    return { status: 'failed', error: memoryQuery.error, retry: memoryQuery.refetch };
  }
  const isMissing = isLoaded && requestedId !== undefined && !store.getDraft(requestedId);
  return { status: isMissing ? 'missing' : 'loading' };
}
