import { buildDraft, buildScheduledMemory, importPhotos, SCHEDULE } from '../../../test/drafts';
import { installFakeApi, type FakeApi } from '../../../test/fakeApi';
import { createMemoryServices, type MemoryServices } from '../../../test/services';
import { startSession } from '../../api/session';
import type { MediaItem } from '../../api/types';
import { getCiphertextSize } from '../../media/dare';
import { listFiles, type LocalMedia } from '../../media/localMedia';
import type { Draft } from '../drafts/draft';
import { MissingMediaError, submitDraft } from './submitDraft';

const CREATE = 'POST /memories';
const READ = 'GET /memories/memory';
const STAGE = 'PUT /memories/memory/staged-media';
const UPDATE = 'PATCH /memories/memory';
const CONFIRM = 'POST /memories/memory/confirm';

let api: FakeApi;
let services: MemoryServices;
let controller: AbortController;

function runSubmit(overrides: Partial<Draft> = {}) {
  const context = { services, signal: controller.signal, onProgress() {}, onCommit() {} };
  return submitDraft(context, buildDraft(overrides));
}

/** Imports a photo whose chunks the API accepts. */
async function createPhoto(): Promise<LocalMedia> {
  const photo = (await importPhotos(services, 'draft'))[0]!;
  for (const { id, file } of listFiles(photo)) {
    api.routes[`PUT /memories/memory/media/${id}`] = { offset: getCiphertextSize(file.bytes) };
  }
  return photo;
}

function buildStoredPhoto(id: string): MediaItem {
  return { id, type: 'photo', contentType: 'image/jpeg', bytes: 1, url: 'http://api.test/photo' };
}

function listBodies(route: string) {
  return api.getRequests(route).map(({ body }) => body);
}

beforeEach(async () => {
  services = createMemoryServices();
  controller = new AbortController();
  api = installFakeApi({
    [CREATE]: { status: 'draft', uploads: [] },
    [READ]: buildScheduledMemory(),
    [STAGE]: { status: 'scheduled', uploads: [] },
    [UPDATE]: buildScheduledMemory(),
    [CONFIRM]: buildScheduledMemory(),
  });
  await startSession({ accessToken: 'access', refreshToken: 'refresh', userId: 'anna' });
});

describe('a new memory', () => {
  test('is uploaded and confirmed for its date', async () => {
    const photo = await createPhoto();

    await runSubmit({ media: [photo] });

    expect(api.getRequests(`PUT /memories/memory/media/${photo.id}`)).toHaveLength(1);
    expect(listBodies(CONFIRM)).toEqual([SCHEDULE]);
  });

  test('is confirmed only at the revision that it created', async () => {
    api.routes[CREATE] = { status: 'draft', uploads: [], revision: 'created' };

    await runSubmit();

    expect(listBodies(CONFIRM)).toMatchObject([{ revision: 'created' }]);
  });

  test('is sent with a pasted title cleaned up', async () => {
    await runSubmit({ title: '\ufeff Boots\u00a0 in bed ' });

    expect(listBodies(CREATE)).toMatchObject([{ title: 'Boots in bed' }]);
  });

  test('is not confirmed after a cancel', async () => {
    api.routes[CREATE] = () => {
      controller.abort();
      return { status: 'draft', uploads: [] };
    };

    await expect(runSubmit()).rejects.toThrow();

    expect(listBodies(CONFIRM)).toEqual([]);
  });

  test('is refused before any request when one of its files is gone', async () => {
    const photo = await createPhoto();
    await services.files.remove(photo.file.path);

    await expect(runSubmit({ media: [photo] })).rejects.toEqual(new MissingMediaError([photo.id]));

    expect(listBodies(CREATE)).toEqual([]);
  });
});

describe('after a confirm whose response was lost', () => {
  beforeEach(() => {
    api.routes[CREATE] = { status: 'scheduled', uploads: [] };
  });

  test('an unchanged draft changes nothing', async () => {
    const actual = await runSubmit();

    expect(actual).toEqual(buildScheduledMemory());
    expect([...listBodies(UPDATE), ...listBodies(CONFIRM)]).toEqual([]);
  });

  test('newer words are saved as an edit', async () => {
    await runSubmit({ title: 'Newer' });

    expect(listBodies(UPDATE)).toMatchObject([{ content: { title: 'Newer' } }]);
  });

  test('a newer date reschedules the memory', async () => {
    const schedule = { ...SCHEDULE, localDateTime: '2027-12-24T18:00' };

    await runSubmit({ schedule });

    expect(listBodies(UPDATE)).toEqual([schedule]);
  });

  test('a memory that was cancelled meanwhile is not scheduled again', async () => {
    api.routes[READ] = buildScheduledMemory({ status: 'cancelled' });

    await expect(runSubmit()).rejects.toMatchObject({ code: 'memory_cancelled' });
  });
});

describe('an edit', () => {
  test('stages only the files that the server lacks', async () => {
    api.routes[READ] = buildScheduledMemory({ media: [buildStoredPhoto('stored')] });
    const photo = await createPhoto();

    await runSubmit({ serverState: 'scheduled', media: [photo, { id: 'stored', type: 'photo' }] });

    expect(listBodies(STAGE)).toMatchObject([{ media: [{ id: photo.id }, { type: 'thumbnail' }] }]);
    expect(listBodies(UPDATE)).toMatchObject([{ content: { mediaIds: [photo.id, 'stored'] } }]);
  });

  test('replaces only the revision that it read', async () => {
    api.routes[READ] = buildScheduledMemory({ revision: 'read' });

    await runSubmit({ serverState: 'scheduled', title: 'Newer' });

    expect(listBodies(UPDATE)).toMatchObject([{ revision: 'read' }]);
  });

  test('that only reorders photos is saved', async () => {
    api.routes[READ] = buildScheduledMemory({ media: ['a', 'b'].map(buildStoredPhoto) });

    await runSubmit({
      serverState: 'scheduled',
      media: ['b', 'a'].map((id) => ({ id, type: 'photo' })),
    });

    expect(listBodies(UPDATE)).toMatchObject([{ content: { mediaIds: ['b', 'a'] } }]);
  });

  test('of a kept memory schedules it again', async () => {
    api.routes[READ] = buildScheduledMemory({ status: 'cancelled' });

    await runSubmit({ serverState: 'kept' });

    expect(listBodies(CONFIRM)).toEqual([{ ...SCHEDULE, reopen: true }]);
  });
});
