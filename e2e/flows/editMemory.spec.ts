import { readDemoPhoto, type Account } from '../support/account';
import {
  CHUNK_URL,
  confirmSchedule,
  getBodyField,
  getButton,
  getTitleField,
  listDemoPhotos,
  listScheduledMemories,
  openDraft,
  pickPhotos,
  waitUntilScheduled,
} from '../support/composer';
import { expect, signIn, test } from '../support/test';

async function scheduleWithPhotos(account: Account) {
  const { id: lovedOneId } = await account.saveLovedOne();
  const files = [...(await readDemoPhoto(1)), ...(await readDemoPhoto(2))];
  return account.scheduleMemory({ lovedOneId, localDateTime: '2027-06-21T09:00', files });
}

test.describe('a scheduled memory', () => {
  test.beforeEach(async ({ page, account }) => {
    await scheduleWithPhotos(account);
    await signIn(page, account);
    await getButton(page, /A year from now/)
      .first()
      .click();
    await getButton(page, 'Edit').click();
  });

  test('is edited without uploading its unchanged files again', async ({ page, account }) => {
    const [original] = await listScheduledMemories(account);
    const keptPhotoId = original?.media[1]?.id;
    const chunkUrls: string[] = [];
    await page.route(CHUNK_URL, (route) => {
      chunkUrls.push(route.request().url());
      return route.continue();
    });

    await getBodyField(page).fill('New words.');
    await getButton(page, 'Remove photo 1').click();
    await pickPhotos(page, listDemoPhotos(1));
    await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
    await expect(page.getByText('Location removed on this phone')).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(page.getByText('Your changes are saved.')).toBeVisible();
    const [edited] = await listScheduledMemories(account);
    expect(JSON.stringify(edited?.body)).toContain('New words.');
    expect(edited?.media).toMatchObject([{ id: keptPhotoId }, { type: 'photo' }]);
    expect(chunkUrls, 'the new photo and its thumbnail').toHaveLength(2);
  });

  test('stays as it was when the changes are discarded', async ({ page, account }) => {
    await getTitleField(page).fill('Second thoughts');

    await getButton(page, 'Close').click();
    await getButton(page, /^Discard changes/).click();

    await expect(getButton(page, 'Edit')).toBeVisible();
    expect(await listScheduledMemories(account)).toMatchObject([{ title: 'A year from now' }]);
  });

  test('that is delivered during the edit leaves the words as a new draft', async ({
    page,
    server,
    account,
  }) => {
    await getBodyField(page).fill('One more thing.');
    await server.setClock('2027-06-21T07:00:00Z');

    await getButton(page, 'Keep as a new draft').click();
    await confirmSchedule(page);

    await waitUntilScheduled(page);
    const [memory] = await listScheduledMemories(account);
    expect(JSON.stringify(memory?.body)).toContain('One more thing.');
  });
});

test('a cancelled memory that was kept is scheduled again with its photos', async ({
  page,
  account,
}) => {
  const { id } = await scheduleWithPhotos(account);
  await account.call('DELETE', `/memories/${id}?keepContent=true`);
  await signIn(page, account);

  await openDraft(page);
  await confirmSchedule(page);

  await waitUntilScheduled(page);
  expect(await listScheduledMemories(account)).toMatchObject([{ id, photoCount: 2 }]);
});
