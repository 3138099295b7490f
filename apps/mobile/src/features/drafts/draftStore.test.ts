import { buildDraft, importPhotos } from '../../../test/drafts';
import { createMemoryServices, type MemoryServices } from '../../../test/services';
import { DeviceError } from '../../services';
import { createBody } from './body';
import { createDraft } from './draft';
import { createDraftRepository } from './draftRepository';
import { AUTOSAVE_DELAY_MS, DraftStore } from './draftStore';

let services: MemoryServices;

/** Returns a store as a newly started app has it. */
async function launchStore(userId = 'anna'): Promise<DraftStore> {
  const store = new DraftStore(createDraftRepository(services, userId));
  await store.load();
  return store;
}

async function saveDraft(store: DraftStore, title = 'Boots in bed'): Promise<string> {
  const draftId = store.open(buildDraft());
  store.update(draftId, {
    title,
    media: await importPhotos(services, store.getDirectory(draftId)),
  });
  await store.flush();
  return draftId;
}

function getSaveStatus(store: DraftStore, draftId: string) {
  return store.state.getState().entries.get(draftId)?.saveStatus;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createMemoryServices();
});
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  test('a saved draft is the same after a restart', async () => {
    const store = await launchStore();
    const draftId = await saveDraft(store);

    const actual = (await launchStore()).getDraft(draftId);

    expect(actual).toEqual(store.getDraft(draftId));
  });

  test('continuous typing does not postpone the autosave', async () => {
    const store = await launchStore();
    const draftId = store.open(createDraft());

    store.update(draftId, { title: 'B' });
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    store.update(draftId, { title: 'Bo' });
    await jest.advanceTimersByTimeAsync(1);

    expect((await launchStore()).getDraft(draftId)?.title).toBe('Bo');
  });

  test('the stored value holds no readable text', async () => {
    const draftId = await saveDraft(await launchStore(), 'A secret title');

    const stored = (await services.storage.getItem(`draft:anna:${draftId}`)) ?? '';

    expect(stored).not.toBe('');
    expect(stored + Buffer.from(stored, 'base64').toString()).not.toMatch(/secret|Dear Mia/);
  });

  test('a change during a write is not reported as saved', async () => {
    const store = await launchStore();
    const draftId = store.open(buildDraft());
    store.update(draftId, { title: 'First' });
    jest
      .spyOn(services.storage, 'setItem')
      .mockImplementationOnce(async () => store.update(draftId, { title: 'Second' }));

    await store.flush();

    expect(getSaveStatus(store, draftId)).toBe('saving');
  });

  test('a save that failed on a full device succeeds on the next flush', async () => {
    const store = await launchStore();
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValueOnce(new DeviceError('storage_full', ''));
    const draftId = await saveDraft(store);
    expect(getSaveStatus(store, draftId)).toBe('storage_full');

    await store.flush();

    expect((await launchStore()).getDraft(draftId)?.title).toBe('Boots in bed');
  });

  test('a text too large to read back leaves the previous version stored', async () => {
    const store = await launchStore();
    const draftId = await saveDraft(store);

    store.update(draftId, { body: createBody('a'.repeat(1_500_000)) });
    await store.flush();

    expect(getSaveStatus(store, draftId)).toBe('too_large');
    expect((await launchStore()).getDraft(draftId)?.body).toEqual(createBody('Dear Mia'));
  });
});

describe('loading', () => {
  test('an account does not see the drafts of another', async () => {
    await saveDraft(await launchStore('anna'));

    const actual = (await launchStore('jonas')).state.getState();

    expect(actual).toEqual({ isLoaded: true, entries: new Map(), unreadableIds: [] });
  });

  test('an unreadable draft hides no other draft', async () => {
    await services.storage.setItem('draft:anna:damaged', 'AAAA');
    const draftId = await saveDraft(await launchStore());

    const store = await launchStore();

    expect(store.getDraft(draftId)).toBeDefined();
    expect(store.state.getState().unreadableIds).toEqual(['damaged']);
  });

  test('a draft that failed to read keeps its files and opens on the next load', async () => {
    const draftId = await saveDraft(await launchStore());
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
    const store = await launchStore();
    expect(store.getDraft(draftId)).toBeUndefined();

    await store.load();

    expect(store.getDraft(draftId)).toBeDefined();
    expect(services.files.stored.size).toBe(2);
  });

  test('a failure to list the drafts deletes no file', async () => {
    await saveDraft(await launchStore());
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('list failed'));

    await launchStore();

    expect(services.files.stored.size).toBe(2);
  });

  test('files that belong to no draft are deleted', async () => {
    await importPhotos(services, 'drafts/anna/orphan');

    await launchStore();

    expect(services.files.stored.size).toBe(0);
  });
});

describe('deleting', () => {
  test('removing a draft deletes its value and its files', async () => {
    const store = await launchStore();
    const draftId = await saveDraft(store);

    await store.remove(draftId);

    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(services.files.stored.size).toBe(0);
  });

  test('a pending autosave does not bring back a removed draft', async () => {
    const store = await launchStore();
    const draftId = await saveDraft(store);
    store.update(draftId, { title: 'Changed' });

    await store.remove(draftId);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('removing all drafts of an account leaves those of another', async () => {
    const store = await launchStore('anna');
    await saveDraft(store);
    await services.storage.setItem('draft:anna:damaged', 'AAAA');
    const otherId = await saveDraft(await launchStore('jonas'));

    await store.removeAll();

    expect(await services.storage.getAllKeys()).toEqual([`draft:jonas:${otherId}`]);
    expect(await services.files.list('drafts')).toEqual(['jonas']);
  });

  test('closing a draft that has only a recipient discards it', async () => {
    const store = await launchStore();
    const draftId = store.open(createDraft());
    store.update(draftId, { lovedOneId: 'mia' });

    await store.close(draftId);

    expect(store.getDraft(draftId)).toBeUndefined();
  });
});
