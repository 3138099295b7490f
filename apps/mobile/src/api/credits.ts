import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import type { ListQuery } from './hookTypes';
import { useListQuery } from './pagination';
import { invalidateCredits, queryKeys } from './queryKeys';
import type { CreditEntry, Credits } from './types';

export function useCredits(): UseQueryResult<Credits> {
  return useQuery({
    queryKey: queryKeys.credits,
    queryFn: ({ signal }) => callApi('get', '/credits', { signal }),
  });
}

export function useCreditHistory(): ListQuery<CreditEntry> {
  return useListQuery(queryKeys.creditHistory, (cursor, signal) =>
    callApi('get', '/credits/history', { query: { cursor }, signal }),
  );
}

/** Grants a receipt's credits, once, and caches the new balances. */
export async function verifyReceipt(client: QueryClient, receipt: string): Promise<Credits> {
  const credits = await callApi('post', '/entitlements/verify', { body: { receipt } });
  client.setQueryData(queryKeys.credits, credits);
  invalidateCredits(client);
  return credits;
}
