import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { cacheChangedMemory } from '../../api/memoryMutations';
import { invalidateQueries, queryKeys } from '../../api/queryKeys';
import type { Memory } from '../../api/types';
import type { UploadProgress } from '../../media';
import { useServices, useWakeLock } from '../../services';
import { useDraftStore } from '../drafts/useDraftStore';
import { submitDraft } from './submitDraft';

export type SubmissionState =
  | { phase: 'uploading' }
  | { phase: 'committing' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'done'; memory: Memory };

export interface Submission {
  state: SubmissionState;
  /** A separate store, so that progress re-renders only the components that show it. */
  progress: StoreApi<UploadProgress>;
  retry(): void;
}

/** Submits the draft on mount and deletes it on success. Unmounting cancels the upload. */
export function useSubmission(draftId: string): Submission {
  const services = useServices();
  const store = useDraftStore();
  const queryClient = useQueryClient();
  const [state, setState] = useState<SubmissionState>({ phase: 'uploading' });
  const [attempt, setAttempt] = useState(0);
  const [progress] = useState(() =>
    createStore<UploadProgress>(() => ({ sentBytes: 0, totalBytes: 0 })),
  );

  useWakeLock(state.phase === 'uploading' || state.phase === 'committing');

  useEffect(() => {
    const controller = new AbortController();

    async function runSubmission(): Promise<Memory> {
      // Recorded first, so that a killed app knows that the server may hold this memory.
      store.update(draftId, ({ serverState }) => ({
        serverState: serverState === 'none' ? 'unconfirmed' : serverState,
      }));
      await store.flush();
      const draft = store.getDraft(draftId);
      if (!draft) {
        throw new Error(`draft ${draftId} does not exist`);
      }
      const memory = await submitDraft(
        {
          services,
          signal: controller.signal,
          onProgress: progress.setState,
          onCommit: () => setState({ phase: 'committing' }),
        },
        draft,
      );
      cacheChangedMemory(queryClient, memory);
      // The memory is safe on the server, so a draft that cannot be deleted is not a failure.
      await store.remove(draftId).catch(() => undefined);
      return memory;
    }

    runSubmission().then(
      (memory) => setState({ phase: 'done', memory }),
      (error: unknown) => {
        // The memory may have changed or locked, so the Composer must not trust a cached one.
        invalidateQueries(queryClient, queryKeys.memories);
        if (!controller.signal.aborted) {
          setState({ phase: 'failed', error });
        }
      },
    );
    return () => controller.abort();
  }, [attempt, draftId, progress, queryClient, services, store]);

  const retry = useCallback(() => {
    setState({ phase: 'uploading' });
    setAttempt((count) => count + 1);
  }, []);

  return { state, progress, retry };
}
