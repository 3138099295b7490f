import type { Page } from '@playwright/test';

import { capture } from '../support/capture';
import {
  addPhotos,
  addVideo,
  confirmSchedule,
  fillMemory,
  getButton,
  listDemoPhotos,
  openDraft,
  writeMemory,
} from '../support/composer';
import { stallServer } from '../support/home';
import { expect, signIn, test } from '../support/test';

/** Deletes the preview's stored videos, as a device cleaner would. */
function deleteStoredVideos(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('yearpost');
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          const store = transaction.objectStore('files');
          const keys = store.getAllKeys();
          keys.onsuccess = () =>
            keys.result
              .filter((key) => !String(key).endsWith('.jpg'))
              .forEach((key) => store.delete(key));
          transaction.oncomplete = resolve;
        };
      }),
  );
}

test('an import in progress', async ({ page, account }) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await writeMemory(page);
  const fileChooser = page.waitForEvent('filechooser');

  await getButton(page, 'Add photos').click();
  await expect(page.getByText('Getting your files ready…')).toBeVisible();
  await capture(page, 'composer-picking');

  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => undefined;
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => undefined);
  });
  await (await fileChooser).setFiles(listDemoPhotos(3));
  await expect(page.getByText('Removing location: 1 of 3')).toBeVisible();
  await capture(page, 'composer-importing');
});

test('a file that is gone from the device', async ({ page, account }) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await writeMemory(page);
  await addPhotos(page, 1);
  await addVideo(page);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await deleteStoredVideos(page);
  await page.reload();

  await openDraft(page);
  await expect(page.getByRole('img', { name: 'Missing file' })).toBeVisible();
  await capture(page, 'composer-missing-file');

  await confirmSchedule(page);
  await expect(page.getByRole('heading', { name: 'A file is missing' })).toBeVisible();
  await capture(page, 'sending-missing-file');
});

test('a kept memory that loads slowly or not at all', async ({ page, account, server }) => {
  const { id: lovedOneId } = await account.saveLovedOne();
  const { id } = await account.scheduleMemory({ lovedOneId, localDateTime: '2027-06-21T09:00' });
  await account.call('DELETE', `/memories/${id}?keepContent=true`);
  await signIn(page, account);

  await stallServer(page, server, `/memories/${id}`);
  await openDraft(page);
  await expect(page.getByText('Edit memory')).toBeVisible();
  await capture(page, 'composer-loading');

  await getButton(page, 'Close').click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(`**/memories/${id}`, (route) => route.abort());
  await openDraft(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'composer-load-error');
});

test('a birthday memory for someone without a birthday', async ({ page, account }) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await getButton(page, 'For a birthday').click();
  await fillMemory(page);

  await getButton(page, 'Schedule').click();

  await expect(getButton(page, 'Add the birthday')).toBeVisible();
  await capture(page, 'schedule-no-birthday');
});
