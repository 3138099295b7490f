import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createVault } from '../../apps/mobile/src/media/vault';
import { nodeCipher } from '../../apps/mobile/test/services/nodeCipher';
import { readDemoPhoto } from '../support/account';
import {
  blockServer,
  chooseMemoryAction,
  getCreditsBanner,
  getMemoryRow,
  IN_SIX_MONTHS,
  MEMORY_TITLE,
  openMemory,
  pressButton,
  scheduleSampleMemory,
  selectTab,
} from '../support/home';
import { expect, signIn, test } from '../support/test';

/** Decrypts the query cache that the preview has stored. It is empty before the first write. */
async function readOfflineCache(page: Page) {
  const readItem = (key: string) => page.evaluate((name) => localStorage.getItem(name), key);
  const secureStorage = {
    getItem: (key: string) => readItem(`secure:${key}`),
    setItem: async () => undefined,
    removeItem: async () => undefined,
  };
  const sealed = await readItem('storage:queryCache');
  return sealed ? createVault({ cipher: nodeCipher, secureStorage }).open(sealed) : '';
}

test(
  'a memory is delivered by email after the plan has lapsed',
  { tag: '@acceptance' },
  async ({ page, server, account }) => {
    await account.buy('monthly');
    await scheduleSampleMemory(account);
    await server.setClock('2027-07-10T06:58:00Z');
    expect((await account.getCredits()).entitlement.plan).toBe('none');
    await signIn(page, account);
    await openMemory(page);

    await server.setClock(IN_SIX_MONTHS.instant);

    await expect(page.getByText('Email sent')).toBeVisible();
    expect(await server.listMessages('lise@example.com')).toHaveLength(1);
    await pressButton(page, 'Back');
    await selectTab(page, 'Delivered');
    await expect(getMemoryRow(page)).toHaveAccessibleName(/Delivered/);
  },
);

test(
  'the sender sees a reply arrive live, and a second reply is refused',
  { tag: '@acceptance' },
  async ({ page, context, server, account }) => {
    const memory = await scheduleSampleMemory(account);
    await server.setClock(IN_SIX_MONTHS.instant);
    await signIn(page, account);
    await selectTab(page, 'Delivered');
    await openMemory(page);
    const link = await server.waitForLink('lise@example.com');
    const [firstPage, secondPage] = [await context.newPage(), await context.newPage()];
    await Promise.all([firstPage.goto(link), secondPage.goto(link)]);

    await firstPage.getByRole('radio', { name: 'Love' }).check();
    await firstPage.getByLabel('Your note').fill('Come for soup on Sunday.');
    await firstPage.getByRole('button', { name: 'Send reply' }).click();

    await expect(page.getByText('Come for soup on Sunday.')).toBeVisible();
    await expect(page.getByText('❤️')).toBeVisible();

    await secondPage.getByLabel('Your note').fill('And bring bread.');
    await secondPage.getByRole('button', { name: 'Send reply' }).click();

    await expect(secondPage.getByRole('alert')).toContainText('only one reply');
    expect((await account.getMemory(memory.id)).replies).toHaveLength(1);
  },
);

test(
  'moving a memory 3 years ahead swaps its short credit for a long one',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    await account.buy('single');
    await scheduleSampleMemory(account);
    await signIn(page, account);
    await expect(getCreditsBanner(page, 2, 1)).toBeVisible();
    await openMemory(page);

    await pressButton(page, 'Reschedule');
    await page.getByRole('radio', { name: /^Pick a date/ }).click();
    await page.getByLabel('Date', { exact: true }).fill('2030-01-10');
    await expect(page.getByText(/short-range credit that it holds now comes back/)).toBeVisible();
    await pressButton(page, 'Move to this date');

    await expect(page.getByText('Holds a long-range credit')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(getCreditsBanner(page, 3, 0)).toBeVisible();
  },
);

test('cancelling returns the credit and keeps the words as a draft', async ({ page, account }) => {
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await openMemory(page);

  await chooseMemoryAction(page, 'Cancel this memory');
  await expect(page.getByText(/Your short-range credit comes back/)).toBeVisible();
  await pressButton(page, 'Cancel and keep as a draft');

  await expect(getCreditsBanner(page, 3, 0)).toBeVisible();
  await selectTab(page, 'Drafts');
  await getMemoryRow(page).click();
  await expect(page.getByText('I am thinking of you.')).toBeVisible();
});

test('a cancelled and deleted memory is never delivered', async ({ page, server, account }) => {
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await openMemory(page);

  await chooseMemoryAction(page, 'Cancel this memory');
  await pressButton(page, 'Cancel and delete it');

  await expect(page.getByText('No memories yet — create your first one.')).toBeVisible();
  await server.setClock(IN_SIX_MONTHS.instant);
  expect(await server.listMessages('lise@example.com')).toEqual([]);
});

test('a memory cannot be edited in its last 5 minutes', async ({ page, server, account }) => {
  await scheduleSampleMemory(account);
  await server.setClock('2027-07-10T06:55:00Z');
  await signIn(page, account);

  await openMemory(page);

  await expect(page.getByText('Sealed for delivery')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reschedule' })).toBeHidden();
});

test('the lists show their last content after an offline restart', async ({
  page,
  server,
  account,
}) => {
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await expect
    .poll(() => readOfflineCache(page))
    .toMatch(new RegExp(`(?=.*${MEMORY_TITLE})(?=.*expiries)`));

  await blockServer(page, server);
  await page.reload();

  await expect(page.getByText("You're offline — try again.")).toBeVisible();
  await expect(getMemoryRow(page)).toBeVisible();
  await expect(getCreditsBanner(page, 2, 0)).toBeVisible();
});

test('a failed memory goes to a corrected address at no credit', async ({
  page,
  server,
  account,
}) => {
  await scheduleSampleMemory(account, { email: 'lise@bounce.example' });
  await server.setClock(IN_SIX_MONTHS.instant);
  await signIn(page, account);

  await pressButton(page, /^A memory didn’t arrive/);
  await pressButton(page, 'Check their details');
  await page.getByRole('textbox', { name: 'Email' }).fill('lise@example.com');
  await pressButton(page, 'Save');
  await pressButton(page, 'Send again');

  await expect(page.getByText('Email sent')).toBeVisible();
  await server.waitForLink('lise@example.com');
  expect(await account.getCredits()).toMatchObject({ short: 2, long: 0 });
});

test('a sender who is a trusted contact passes a memory on', async ({ page, server, account }) => {
  const trustedContacts = [{ id: randomUUID(), isSender: true }];
  await scheduleSampleMemory(account, { name: 'Mia', noDirectContact: true, trustedContacts });
  await server.setClock(IN_SIX_MONTHS.instant);
  await signIn(page, account);
  await selectTab(page, 'Delivered');
  await openMemory(page);

  await pressButton(page, 'Pass it on');
  await page.getByRole('textbox', { name: 'Email or mobile number' }).fill(' Mia@Example.com ');
  await pressButton(page, 'Send to Mia');

  await expect(page.getByText(/Passed on by Anna/)).toBeVisible();
  await server.waitForLink('mia@example.com');
});

test('the preview opens the real page before delivery', async ({ page, context, account }) => {
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await openMemory(page);
  const previewPage = context.waitForEvent('page');

  await chooseMemoryAction(page, 'Preview as they will see it');

  await expect((await previewPage).getByText('I am thinking of you.')).toBeVisible();
});

test('the sender downloads the ZIP of a scheduled memory', async ({ page, context, account }) => {
  await scheduleSampleMemory(account, {}, { files: await readDemoPhoto(1) });
  await signIn(page, account);
  await openMemory(page);
  const response = context.waitForEvent('response', (item) => item.url().endsWith('/archive'));

  await chooseMemoryAction(page, 'Download a copy');

  expect((await response).headers()['content-type']).toBe('application/zip');
});

test('a link shared ahead of time reveals nothing yet', async ({ page, context, account }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await openMemory(page);

  await chooseMemoryAction(page, 'Share the link');
  await pressButton(page, 'Share link');

  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toContain('It opens on 10 July 2027');
  await page.goto((await readClipboard()).replace(/^.*(?=http:)/s, ''));
  await expect(page.locator('body')).toContainText(/not yet/i);
  await expect(page.locator('body')).not.toContainText(MEMORY_TITLE);
});

test('the photo viewer opens at the pressed photo and steps to the next', async ({
  page,
  account,
}) => {
  const files = (await Promise.all([1, 2, 3].map(readDemoPhoto))).flat();
  await scheduleSampleMemory(account, {}, { files });
  await signIn(page, account);
  await openMemory(page);
  await pressButton(page, 'Open photo 2 of 3');
  await expect(page.getByLabel('Photo 2 of 3', { exact: true })).toBeInViewport({ ratio: 0.9 });

  await pressButton(page, 'Next photo');

  await expect(page.getByLabel('Photo 3 of 3', { exact: true })).toBeInViewport({ ratio: 0.9 });
});
