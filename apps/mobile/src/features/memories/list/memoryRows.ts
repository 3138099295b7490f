import i18next from 'i18next';

import type { ListQuery } from '../../../api/hookTypes';
import type { MemorySummary } from '../../../api/types';
import { getToday } from '../memoryText';

export type MemoryRow =
  | { type: 'heading'; id: string; title: string }
  | { type: 'hero'; id: string; memory: MemorySummary; today: string }
  | { type: 'memory'; id: string; memory: MemorySummary };

export type ConfirmedView = 'failed' | 'scheduled' | 'delivered';

export interface MemorySection {
  view: ConfirmedView;
  query: Pick<ListQuery<MemorySummary>, 'data' | 'dataUpdatedAt' | 'hasNextPage'>;
}

function getYear(local: string): number {
  return Number(local.slice(0, 4));
}

/**
 * Puts a heading before the first memory of each title. Around New Year, memories in different
 * zones can alternate between two years; a heading still appears once.
 */
function insertHeadings(
  view: ConfirmedView,
  memories: MemorySummary[],
  getTitle: (year: number) => string,
): MemoryRow[] {
  const rows = new Map<string, MemoryRow>();
  for (const memory of memories) {
    const title = getTitle(getYear(memory.localDateTime));
    const id = `${view}:${memory.id}`;
    rows.set(title, { type: 'heading', id: title, title });
    rows.set(id, { type: 'memory', id, memory });
  }
  return [...rows.values()];
}

function formatScheduledYear(year: number, currentYear: number): string {
  const count = year - currentYear;
  if (count <= 0) {
    return i18next.t('memories:sections.laterThisYear', { year });
  }
  return i18next.t(`memories:sections.${count === 1 ? 'nextYear' : 'futureYear'}`, { year, count });
}

function buildSectionRows({ view, query }: MemorySection): MemoryRow[] {
  const memories = query.data ?? [];
  if (view === 'failed') {
    return insertHeadings(view, memories, () => i18next.t('memories:sections.failed'));
  }
  if (view === 'delivered') {
    return insertHeadings(view, memories, (year) =>
      i18next.t('memories:sections.deliveredIn', { year }),
    );
  }
  const [next, ...later] = memories;
  if (!next) {
    return [];
  }
  const today = getToday(next, query.dataUpdatedAt);
  return [
    { type: 'hero', id: `${view}:${next.id}`, memory: next, today },
    ...insertHeadings(view, later, (year) => formatScheduledYear(year, getYear(today))),
  ];
}

/** Joins `sections` in order. A section is shown once all before it are loaded to their end. */
export function buildMemoryRows(sections: MemorySection[]): MemoryRow[] {
  const unfinishedIndex = sections.findIndex(({ query }) => query.hasNextPage);
  const shown = unfinishedIndex === -1 ? sections : sections.slice(0, unfinishedIndex + 1);
  return shown.flatMap(buildSectionRows);
}
