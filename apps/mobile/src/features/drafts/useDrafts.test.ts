import { buildDraft, buildScheduledMemory } from '../../../test/drafts';
import { installFakeApi, OFFLINE, type FakeApi } from '../../../test/fakeApi';
import { createMemoryServices } from '../../../test/services';
import { startSession } from '../../api/session';
import { deleteDraft } from './useDrafts';
import { getDraftStore } from './useDraftStore';

const DELETE_ROUTE = 'DELETE /memories/memory';
let api: FakeApi;

async function deleteUploadedDraft() {
  const store = getDraftStore(createMemoryServices(), 'anna');
  const draftId = store.open(buildDraft({ serverState: 'unconfirmed' }));
  await deleteDraft(store, draftId);
  // The server is told in the background, through requests that resolve without a timer.
  await new Promise((resolve) => setImmediate(resolve));
  return store.getDraft(draftId);
}

beforeEach(async () => {
  api = installFakeApi({ [DELETE_ROUTE]: null });
  await startSession({ accessToken: 'access', refreshToken: 'refresh', userId: 'anna' });
});

test('deleting a partly uploaded draft discards the upload', async () => {
  await deleteUploadedDraft();

  expect(api.getRequests(DELETE_ROUTE)).toHaveLength(1);
});

test('deleting a draft whose confirm did arrive leaves the memory scheduled', async () => {
  api.routes['GET /memories/memory'] = buildScheduledMemory();

  await deleteUploadedDraft();

  expect(api.getRequests(DELETE_ROUTE)).toEqual([]);
});

test('a draft can be deleted offline', async () => {
  api.routes['GET /memories/memory'] = OFFLINE;

  expect(await deleteUploadedDraft()).toBeUndefined();
});
