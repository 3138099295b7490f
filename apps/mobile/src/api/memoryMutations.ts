import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { callApi } from './client';
import { isApiError } from './errors';
import type { Mutation } from './hookTypes';
import { REQUEST_TIMEOUT_MS } from './http';
import { getMemory } from './memories';
import {
  invalidateCredits,
  invalidateMemoryLists,
  invalidateQueries,
  queryKeys,
} from './queryKeys';
import type { EncryptedBody, Memory, RequestBody, UploadState } from './types';

type MemoryPath = { memoryId: string };
export type StageMediaInput = MemoryPath & RequestBody<'stageMedia'>;
export type ConfirmMemoryInput = MemoryPath & RequestBody<'confirmMemory'>;
export type UpdateMemoryInput = MemoryPath & RequestBody<'updateMemory'>;
export type CancelMemoryInput = MemoryPath & { keepContent?: boolean };

/** The slowest uplink, about 128 kbit/s, on which a body of the maximum size still arrives. */
const MIN_UPLINK_BYTES_PER_MS = 16;

function getTimeoutMs(body: EncryptedBody | undefined): number {
  return REQUEST_TIMEOUT_MS + Math.ceil((body?.cipher.length ?? 0) / MIN_UPLINK_BYTES_PER_MS);
}

export function createMemory(
  body: RequestBody<'createMemory'>,
  signal?: AbortSignal,
): Promise<UploadState> {
  return callApi('post', '/memories', { body, signal, timeoutMs: getTimeoutMs(body.body) });
}

export function stageMedia(
  { memoryId, ...body }: StageMediaInput,
  signal?: AbortSignal,
): Promise<UploadState> {
  return callApi('put', '/memories/{memoryId}/staged-media', { path: { memoryId }, body, signal });
}

export function confirmMemory({ memoryId, ...body }: ConfirmMemoryInput): Promise<Memory> {
  return callApi('post', '/memories/{memoryId}/confirm', { path: { memoryId }, body });
}

export function updateMemory({ memoryId, ...body }: UpdateMemoryInput): Promise<Memory> {
  return callApi('patch', '/memories/{memoryId}', {
    path: { memoryId },
    body,
    timeoutMs: getTimeoutMs(body.content?.body),
  });
}

export function cancelMemory({ memoryId, keepContent }: CancelMemoryInput): Promise<void> {
  return callApi('delete', '/memories/{memoryId}', { path: { memoryId }, query: { keepContent } });
}

/** Caches a memory that a mutation returned, and refreshes the lists and balances. */
export function cacheChangedMemory(client: QueryClient, memory: Memory): void {
  client.cancelQueries({ queryKey: queryKeys.memory(memory.id) });
  client.setQueryData(queryKeys.memory(memory.id), memory);
  invalidateMemoryLists(client);
  invalidateCredits(client);
}

function useMemoryMutation<Variables extends MemoryPath>(
  mutationFn: (variables: Variables) => Promise<Memory>,
): Mutation<Memory, Variables> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (memory) => cacheChangedMemory(client, memory),
    // A refusal such as `memory_locked` means that the cached memory is out of date.
    onError: (_error, { memoryId }) => invalidateQueries(client, queryKeys.memory(memoryId)),
  });
}

export function useUpdateMemory(): Mutation<Memory, UpdateMemoryInput> {
  return useMemoryMutation(updateMemory);
}

export function useResendMemory(): Mutation<Memory, MemoryPath> {
  return useMemoryMutation((path) => callApi('post', '/memories/{memoryId}/resend', { path }));
}

export function useForwardMemory(): Mutation<Memory, MemoryPath & RequestBody<'forwardMemory'>> {
  return useMemoryMutation(({ memoryId, ...body }) =>
    callApi('post', '/memories/{memoryId}/forward', { path: { memoryId }, body }),
  );
}

function useCancellation(
  mutationFn: (input: CancelMemoryInput) => Promise<void>,
): Mutation<void, CancelMemoryInput> {
  const client = useQueryClient();
  return useMutation({
    // `not_found` means that an earlier attempt, whose response was lost, erased the memory.
    mutationFn: (input) =>
      mutationFn(input).catch((error) => {
        if (input.keepContent || !isApiError(error, 'not_found')) {
          throw error;
        }
      }),
    onSettled: (_result, error, { memoryId, keepContent }) => {
      const isErased = !error && !keepContent;
      client.invalidateQueries({
        queryKey: queryKeys.memory(memoryId),
        refetchType: isErased ? 'none' : 'active',
      });
      invalidateMemoryLists(client);
      invalidateCredits(client);
    },
  });
}

export function useCancelMemory(): Mutation<void, CancelMemoryInput> {
  return useCancellation(cancelMemory);
}

/** Leaves the memory alone if another device has scheduled it again since the list was fetched. */
export function useDeleteKeptMemory(): Mutation<void, MemoryPath> {
  return useCancellation(async ({ memoryId }) => {
    const { status } = await getMemory(memoryId);
    if (status === 'cancelled') {
      await cancelMemory({ memoryId });
    }
  });
}
