// The fixture is a device's state as the first release wrote it, under a key made for this test.
// Never regenerate it: every later release must open it as it is.
import { createMemoryServices } from '../../../test/services';
import { findMissingMedia } from '../../media';
import { getBodyText } from './body';
import { isLocalMedia } from './draft';
import fixture from './fixtures/firstFormat.json';
import { getDraftStore } from './useDraftStore';

async function openFixture() {
  const services = createMemoryServices();
  await services.secureStorage.setItem('deviceKey', fixture.secureStorage.deviceKey);
  for (const [key, value] of Object.entries(fixture.storage)) {
    await services.storage.setItem(key, value);
  }
  for (const [path, base64] of Object.entries(fixture.files)) {
    await services.files.write(path, Buffer.from(base64, 'base64'));
  }
  const store = getDraftStore(services, fixture.userId);
  await store.load();
  return { services, draft: store.getDraft(fixture.draftId)! };
}

test('a draft of the first format opens with its words, date and media', async () => {
  const { draft } = await openFixture();

  expect(getBodyText(draft.body)).toBe('Dear Zoë 😀, you insisted');
  expect(draft).toMatchObject({
    title: 'The day you turn eighteen',
    body: { content: [{ content: [{}, { marks: [{ type: 'italic' }] }] }] },
    schedule: { localDateTime: '2041-05-03T09:00', timeZone: 'Europe/Berlin' },
    media: [{ type: 'photo' }, { type: 'voice', durationSec: 161 }],
  });
});

test('its files are found after an update has moved the app container', async () => {
  const { services, draft } = await openFixture();
  const localMedia = draft.media.filter(isLocalMedia);

  services.files.rootUri = 'file:///another-container/';

  expect(localMedia).toHaveLength(1);
  expect(await findMissingMedia(services.files, localMedia)).toEqual([]);
});
