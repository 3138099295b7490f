import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import type { ListQuery } from './hookTypes';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** An item that moved between two page requests appears twice; its first position is kept. */
function flattenPages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function useListQuery<Item extends { id: string }>(
  queryKey: readonly string[],
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
): ListQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
  });
}
