import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { buildJpegWithLocation } from '../../apps/mobile/test/media/jpeg';
import {
  confirmSchedule,
  getButton,
  pickPhotos,
  waitUntilScheduled,
  writeMemory,
} from '../support/composer';
import { startAdding } from '../support/lovedOnes';
import { expect, test } from '../support/test';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function readBlobs(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Promise.all(files.map((file) => readFile(path.join(file.parentPath, file.name))));
}

test('a new sender writes a memory, and the recipient opens it a year later', async ({
  page,
  server,
}) => {
  await test.step('sign in by email code', async () => {
    await page.goto('/');
    await page.getByRole('textbox', { name: 'Email' }).fill('nora@example.com');
    await getButton(page, 'Email me a code').click();
    await page.getByLabel('Six-digit code').fill(await server.waitForCode('nora@example.com'));
    await page.getByRole('textbox', { name: 'Your name' }).fill('Nora');
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Credits: 3 up to 1 year, 0 up to 25 years')).toBeVisible();
  });

  await test.step('add a loved one', async () => {
    await page.getByRole('tab', { name: 'Loved ones' }).click();
    await startAdding(page, 'Add by hand');
    await page.getByRole('textbox', { name: 'Name' }).fill('Oma Lise');
    await page.getByRole('textbox', { name: 'Email' }).fill('lise@example.com');
    await getButton(page, 'Save').click();
    await page.getByRole('tab', { name: 'Memories' }).click();
  });

  await test.step('compose a title, a text and a photo', async () => {
    await writeMemory(page, { title: 'A year in your new home', body: 'We carried forty boxes.' });
    const buffer = Buffer.from(buildJpegWithLocation());
    await pickPhotos(page, [{ name: 'stairs.jpg', mimeType: 'image/jpeg', buffer }]);
    await expect(page.getByText('Location removed on this phone')).toBeVisible();
    await expect(page.getByText('Draft saved')).toBeVisible();
  });

  await test.step('schedule it for one credit, stored as ciphertext', async () => {
    await confirmSchedule(page, 'Next year');
    await waitUntilScheduled(page);
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Credits: 2 up to 1 year, 0 up to 25 years')).toBeVisible();

    const blobs = await readBlobs(server.blobDirectory);
    expect(blobs.length).toBeGreaterThan(0);
    expect(blobs.filter((blob) => blob.subarray(0, 3).equals(JPEG_SIGNATURE))).toEqual([]);
  });

  await test.step('deliver it on its date', async () => {
    expect(await server.listMessages('lise@example.com')).toEqual([]);
    await server.setClock('2028-01-10T08:00:00Z');
  });

  await test.step('open the link', async () => {
    await page.goto(await server.waitForLink('lise@example.com'));
    await expect(page.getByRole('heading', { name: 'A year in your new home' })).toBeVisible();
    await expect(page.getByText('We carried forty boxes.')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Photo 1/ })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  });
});
