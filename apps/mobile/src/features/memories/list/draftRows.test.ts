import { buildMemorySummary } from '../../../../test/memoryFixtures';
import type { DraftSummary } from '../../drafts';
import { buildDraftRows } from './draftRows';

test('a kept memory that a draft is editing is listed once, as the draft', () => {
  const draft: DraftSummary = {
    id: 'draft-1',
    editedMemoryId: 'edited',
    title: 'New title',
    lovedOneId: undefined,
    photoCount: 0,
    videoCount: 0,
    voiceDurationSec: 0,
    updatedAt: '2027-01-10T12:00:00Z',
  };
  const kept = [buildMemorySummary({ id: 'edited' }), buildMemorySummary({ id: 'other' })];

  const actual = buildDraftRows([draft], kept).map(({ id }) => id);

  expect(actual).toEqual(['draft:draft-1', 'kept:other']);
});
