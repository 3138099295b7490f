import type { MemorySummary } from '../../../api/types';
import type { DraftSummary } from '../../drafts';

export type DraftRow =
  | { type: 'draft'; id: string; draft: DraftSummary }
  | { type: 'kept'; id: string; memory: MemorySummary };

/** Lists this device's drafts, then the kept memories that no draft is editing. */
export function buildDraftRows(drafts: DraftSummary[], kept: MemorySummary[]): DraftRow[] {
  const editedIds = new Set(drafts.map((draft) => draft.editedMemoryId));
  return [
    ...drafts.map((draft): DraftRow => ({ type: 'draft', id: `draft:${draft.id}`, draft })),
    ...kept
      .filter(({ id }) => !editedIds.has(id))
      .map((memory): DraftRow => ({ type: 'kept', id: `kept:${memory.id}`, memory })),
  ];
}
