import { useCredits } from '../../../api/credits';
import type { ListQuery } from '../../../api/hookTypes';
import { useMemories, useMemoryCounts } from '../../../api/memories';
import type { MemorySummary } from '../../../api/types';
import { useDrafts } from '../../drafts';
import { buildDraftRows, type DraftRow } from './draftRows';
import { buildMemoryRows, type MemoryRow, type MemorySection } from './memoryRows';

export const HOME_TABS = ['scheduled', 'drafts', 'delivered'] as const;
export type HomeTab = (typeof HOME_TABS)[number];

interface HomeList {
  queries: ListQuery<MemorySummary>[];
  rows: (MemoryRow | DraftRow)[];
  counts: Record<HomeTab | 'failed', number>;
  failedMemories: MemorySummary[];
  unreadableDraftIds: string[];
  refetchHeader(): Promise<unknown>;
}

/** Loads the first page of every tab, so that each one opens at once and offline. */
export function useHomeList(tab: HomeTab): HomeList {
  const scheduled = useMemories('scheduled');
  const delivered = useMemories('delivered');
  const failed = useMemories('failed');
  const kept = useMemories('kept');
  const memoryCounts = useMemoryCounts();
  const credits = useCredits();
  const { drafts, unreadableIds } = useDrafts();

  const draftRows = buildDraftRows(drafts, kept.data ?? []);
  const sections: MemorySection[] =
    tab === 'scheduled'
      ? [{ view: 'scheduled', query: scheduled }]
      : [
          { view: 'failed', query: failed },
          { view: 'delivered', query: delivered },
        ];

  return {
    queries: { scheduled: [scheduled], drafts: [kept], delivered: [failed, delivered] }[tab],
    rows: tab === 'drafts' ? draftRows : buildMemoryRows(sections),
    counts: {
      scheduled: 0,
      delivered: 0,
      failed: 0,
      ...memoryCounts.data,
      drafts: draftRows.length,
    },
    failedMemories: failed.data ?? [],
    unreadableDraftIds: unreadableIds,
    refetchHeader: () => Promise.all([credits.refetch(), memoryCounts.refetch(), failed.refetch()]),
  };
}
