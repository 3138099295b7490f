import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import type { ListQuery } from './hookTypes';
import { useListQuery } from './pagination';
import { queryKeys } from './queryKeys';
import type {
  Memory,
  MemoryCounts,
  MemoryPage,
  MemorySummary,
  MemoryView,
  RecipientLink,
} from './types';

/** Half the minimum lifetime of the signed addresses in a memory. */
const MEMORY_REFETCH_INTERVAL_MS = 30 * 60_000;

export function useMemories(view: MemoryView, lovedOneId?: string): ListQuery<MemorySummary> {
  return useListQuery(queryKeys.memoryList(view, lovedOneId), (cursor, signal) =>
    callApi('get', '/memories', { query: { view, lovedOneId, cursor }, signal }),
  );
}

export function useMemoryCounts(): UseQueryResult<MemoryCounts> {
  return useQuery({
    queryKey: queryKeys.memoryCounts,
    queryFn: ({ signal }) => callApi('get', '/memory-counts', { signal }),
  });
}

export function getMemory(memoryId: string, signal?: AbortSignal): Promise<Memory> {
  return callApi('get', '/memories/{memoryId}', { path: { memoryId }, signal });
}

/** A scheduled memory is also fetched again at the moment that it locks. */
function getRefetchIntervalMs(memory: Memory | undefined): number {
  const editableForMs = (memory?.editableForSec ?? 0) * 1000;
  return Math.min(editableForMs || Infinity, MEMORY_REFETCH_INTERVAL_MS);
}

/** The query is disabled while `memoryId` is undefined. */
export function useMemory(memoryId: string | undefined): UseQueryResult<Memory> {
  return useQuery({
    queryKey: queryKeys.memory(memoryId ?? ''),
    queryFn: memoryId ? ({ signal }) => getMemory(memoryId, signal) : skipToken,
    refetchInterval: ({ state }) => getRefetchIntervalMs(state.data),
  });
}

/** Returns what a cached list holds about a memory. */
export function useCachedMemorySummary(memoryId: string): MemorySummary | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<MemoryPage>>({ queryKey: queryKeys.memoryLists })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === memoryId);
}

export function useRecipientLink(memoryId: string): UseQueryResult<RecipientLink> {
  return useQuery({
    queryKey: queryKeys.recipientLink(memoryId),
    queryFn: ({ signal }) =>
      callApi('get', '/memories/{memoryId}/link', { path: { memoryId }, signal }),
    // A memory that is cancelled and scheduled again has a new link.
    gcTime: 0,
  });
}
