import type { Page } from '@playwright/test';

import {
  addPhotos,
  addVideo,
  chooseDate,
  CHUNK_URL,
  CONFIRM_URL,
  confirmSchedule,
  getButton,
  getTitleField,
  listScheduledMemories,
  openDraft,
  waitUntilScheduled,
  writeMemory,
} from '../support/composer';
import { expect, signIn, test } from '../support/test';

/** Three chunks. */
const VIDEO_PADDING_BYTES = 5_000_000;
const LATER_CHUNK_URL = /offset=[1-9]/;

/** Returns a list that receives the URL of each chunk sent from now on. */
function recordChunkUrls(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT' && CHUNK_URL.test(request.url())) urls.push(request.url());
  });
  return urls;
}

test.beforeEach(async ({ page, account }) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await writeMemory(page);
});

test(
  'a date 5 years ahead without a long credit opens the Store and stays a draft',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    await addPhotos(page, 1);
    const chunkUrls = recordChunkUrls(page);

    await chooseDate(page, 'In 5 years');
    await getButton(page, 'Continue to the Store').click();

    await expect(page.getByRole('radio', { name: /^Single memory/ })).toBeVisible();
    expect(chunkUrls).toEqual([]);
    expect(await listScheduledMemories(account)).toEqual([]);
    await page.reload();
    await openDraft(page);
    await expect(getTitleField(page)).toHaveValue('A year from now');
  },
);

test('after a purchase the sender is back at the same draft and date', async ({
  page,
  account,
}) => {
  await chooseDate(page, 'In 5 years');
  await getButton(page, 'Continue to the Store').click();
  await page.getByRole('radio', { name: /^Single memory/ }).click();
  await getButton(page, 'Buy a single memory').click();
  await getButton(page, 'Pay').click();

  await expect(page.getByRole('radio', { name: /^In 5 years/ })).toBeChecked();
  await getButton(page, 'Confirm').click();
  await waitUntilScheduled(page);

  expect(await listScheduledMemories(account)).toMatchObject([
    { localDateTime: '2032-01-10T09:00', creditKind: 'long' },
  ]);
});

test('a credit that is spent during the upload opens the Store', async ({ page, account }) => {
  await account.buy('single');
  const { id: lovedOneId } = await account.saveLovedOne({ name: 'Jonas' });
  await page.route(CONFIRM_URL, async (route) => {
    await account.scheduleMemory({ lovedOneId, localDateTime: '2035-01-10T09:00' });
    await route.continue();
  });

  await confirmSchedule(page, 'In 5 years');

  await expect(page.getByRole('radio', { name: /^Single memory/ })).toBeVisible();
});

test('the stamp lands on the envelope with the date', async ({ page }) => {
  await confirmSchedule(page, 'Next year');

  const stamp = page.getByRole('img', { name: '10 January 2028' });

  await waitUntilScheduled(page);
  await expect(stamp.locator('..')).toHaveCSS('opacity', '1');
  await expect.poll(async () => (await stamp.boundingBox())?.width).toBeLessThan(70);
});

test('the scheduled memory opens from the stamp, and leads back to Home', async ({ page }) => {
  await confirmSchedule(page);

  await getButton(page, 'See the memory').click();

  await expect(getButton(page, 'Reschedule')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'New memory')).toBeVisible();
});

test('scheduling offline says to try again', async ({ page, context }) => {
  await context.setOffline(true);

  await getButton(page, 'Schedule').click();

  await expect(page.getByText("You're offline — try again.")).toBeVisible();
});

test('an upload resumes at a chunk that failed', async ({ page }) => {
  await addVideo(page, VIDEO_PADDING_BYTES);
  await page.route(LATER_CHUNK_URL, (route) => route.abort());
  await confirmSchedule(page);
  await expect(page.getByRole('heading', { name: 'It hasn’t been sent yet' })).toBeVisible();
  await page.unrouteAll();
  const chunkUrls = recordChunkUrls(page);

  await getButton(page, 'Try again').click();

  await waitUntilScheduled(page);
  expect(chunkUrls.filter((url) => LATER_CHUNK_URL.test(url))).toHaveLength(2);
  expect(chunkUrls[0]).toMatch(LATER_CHUNK_URL);
});

test('an upload resumes from the stored offset after the app restarts', async ({ page }) => {
  await addVideo(page, VIDEO_PADDING_BYTES);
  await page.route(LATER_CHUNK_URL, () => undefined);
  const stalledRequest = page.waitForRequest(LATER_CHUNK_URL);
  await confirmSchedule(page);
  const expected = (await stalledRequest).url();

  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const chunkUrls = recordChunkUrls(page);
  await openDraft(page);
  await confirmSchedule(page);

  await waitUntilScheduled(page);
  expect(chunkUrls[0]).toBe(expected);
});

test('a date that became too soon is changed without another upload', async ({ page, server }) => {
  await addPhotos(page, 1);
  await chooseDate(page, 'Pick a date');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-10');
  await page.getByLabel('Time', { exact: true }).fill('14:00');
  await page.route(CONFIRM_URL, async (route) => {
    await server.setClock('2027-01-10T12:55:00Z');
    await route.continue();
  });
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Choose the date').click();
  await page.unrouteAll();
  const chunkUrls = recordChunkUrls(page);

  await page.getByRole('radio', { name: /^Next year/ }).click();
  await getButton(page, 'Confirm').click();

  await waitUntilScheduled(page);
  expect(chunkUrls).toEqual([]);
});

test('edits made after a lost confirm are saved, for one credit', async ({ page, account }) => {
  await page.route(CONFIRM_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await confirmSchedule(page);
  await getButton(page, 'Back to the draft').click();

  await getTitleField(page).fill('A better title');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Your changes are saved.')).toBeVisible();
  expect(await listScheduledMemories(account)).toMatchObject([{ title: 'A better title' }]);
  expect(await account.getCredits()).toMatchObject({ short: 2 });
});
