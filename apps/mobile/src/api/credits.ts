import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import type { ListQuery, Mutation } from './hookTypes';
import { useListQuery } from './pagination';
import { invalidateCredits, queryKeys } from './queryKeys';
import type { CreditEntry, Credits, RequestBody } from './types';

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

export function useVerifyReceipt(): Mutation<Credits, RequestBody<'verifyReceipt'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => callApi('post', '/entitlements/verify', { body }),
    onSuccess: (credits) => {
      client.setQueryData(queryKeys.credits, credits);
      invalidateCredits(client);
    },
  });
}
