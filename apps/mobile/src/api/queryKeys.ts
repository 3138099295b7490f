import type { QueryClient } from '@tanstack/react-query';

import type { MemoryView } from './types';

export const queryKeys = {
  user: ['user'],
  deletionSummary: ['deletionSummary'],
  credits: ['credits'],
  creditHistory: ['creditHistory'],
  lovedOnes: ['lovedOnes'],
  schedule: ['schedule'],
  memoryCounts: ['memoryCounts'],
  memoryLists: ['memoryList'],
  memoryList: (view: MemoryView, lovedOneId?: string): string[] =>
    lovedOneId ? ['memoryList', view, lovedOneId] : ['memoryList', view],
  memories: ['memory'],
  memory: (memoryId: string): string[] => ['memory', memoryId],
  recipientLink: (memoryId: string): string[] => ['recipientLink', memoryId],
} as const;

/** Marks the queries as stale and refetches the visible ones in the background. */
export function invalidateQueries(client: QueryClient, ...keys: (readonly string[])[]): void {
  keys.forEach((queryKey) => client.invalidateQueries({ queryKey }));
}

/** Invalidates everything that is derived from the balances. */
export function invalidateCredits(client: QueryClient): void {
  invalidateQueries(client, queryKeys.credits, queryKeys.creditHistory, queryKeys.schedule);
}

/** Invalidates everything that lists or counts memories. */
export function invalidateMemoryLists(client: QueryClient): void {
  invalidateQueries(client, queryKeys.memoryLists, queryKeys.memoryCounts, queryKeys.lovedOnes);
}
