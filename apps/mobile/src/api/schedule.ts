import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { queryKeys } from './queryKeys';
import type { Quote, RequestBody, ScheduleOptions } from './types';

/** Options and quotes depend on the current time and balances, so none is reused. */
const UNCACHED = { staleTime: 0, gcTime: 0 };

/** The query is disabled while `body` is null. */
export function useScheduleOptions(
  body: RequestBody<'listScheduleOptions'> | null,
): UseQueryResult<ScheduleOptions> {
  return useQuery({
    ...UNCACHED,
    queryKey: [...queryKeys.schedule, 'options', body],
    queryFn: body
      ? ({ signal }) => callApi('post', '/schedule/options', { body, signal })
      : skipToken,
  });
}

/** The query is disabled while `body` is null. A purchase refetches it. */
export function useQuote(body: RequestBody<'quoteSchedule'> | null): UseQueryResult<Quote> {
  return useQuery({
    ...UNCACHED,
    queryKey: [...queryKeys.schedule, 'quote', body],
    queryFn: body
      ? ({ signal }) => callApi('post', '/schedule/quote', { body, signal })
      : skipToken,
  });
}
