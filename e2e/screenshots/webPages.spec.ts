import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { readDemoVoice } from '../support/account';
import { capture } from '../support/capture';
import { SCREENSHOT_DIRECTORY } from '../support/paths';
import { expect, test } from '../support/test';
import {
  deliverLetter,
  deliverLettersToTrustedContact,
  DELIVERY,
  extractArchive,
  getRecipientUrl,
  LETTER_TITLE,
  readDemoPhotos,
  readEveryKindOfFile,
  readQuickTimeVideo,
  scheduleLetter,
} from '../support/webPages';

const PRINTABLE_A4_AREA = { width: 658, height: 986 };

function captureWebPage(page: Page, name: string) {
  return capture(page, `web-${name}`, { isWebPage: true });
}

async function capturePrint(page: Page, name: string) {
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize(PRINTABLE_A4_AREA);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, 'print', `web-${name}.png`),
    fullPage: true,
  });
  await page.emulateMedia({ media: null });
}

test('the lightbox', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account, { files: await readEveryKindOfFile() }));
  await page.getByRole('link', { name: 'Photo 2' }).click();
  // Without the content behind the lightbox, the full-page capture has the viewport's size.
  await page
    .locator('body :not(dialog, dialog *, :has(dialog), svg, svg *)')
    .evaluateAll((elements) => elements.forEach(({ style }) => (style.display = 'none')));
  await captureWebPage(page, 'lightbox');
});

test('a memory and its reply', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account, { files: await readEveryKindOfFile() }));
  await page.getByRole('slider').fill('5');
  await page.getByRole('radio', { name: 'Love' }).check();
  await captureWebPage(page, 'memory');
  await capturePrint(page, 'memory');

  await page.getByLabel('Your note').fill('I still have the boots.\nThank you, Mama.');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('heading', { name: 'Your reply to Anna' })).toBeVisible();
  await captureWebPage(page, 'replied');
});

test('the longest names, no words, an undecodable video and a refused reply', async ({
  page,
  server,
  account,
}) => {
  await account.call('PATCH', '/me', {
    displayName: 'Großmutter Annemarie-Charlotte von Hohenstein',
  });
  const { id: lovedOneId } = await account.saveLovedOne({
    name: 'Maximiliane Alexandrina Wolfeschlegelsteinhausenbergerdorff the Third of Żółkiew',
    email: 'mia@example.com',
  });
  const title =
    'Everything I wanted to tell you on the morning you leave home, and could never say without crying into the coffee first';
  const files = [...(await readDemoPhotos(8)), await readQuickTimeVideo('hevc')];
  await page.goto(
    await deliverLetter(server, account, { lovedOneId, title, files, body: { type: 'doc' } }),
  );
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWebPage(page, 'memory-long');
});

test('a trusted contact’s page and card', async ({ page, server, account }) => {
  await page.goto(await deliverLettersToTrustedContact(server, account));
  await captureWebPage(page, 'trusted');

  await page.getByLabel('Mia’s email or mobile').fill('mia@example.com');
  await page.getByRole('button', { name: 'Forward all' }).click();
  await server.setClock('2041-05-03T08:00:00Z');
  await page.reload();
  await captureWebPage(page, 'passed-on');

  await page.getByRole('link', { name: 'Print a card' }).click();
  await captureWebPage(page, 'card');
  await capturePrint(page, 'card');

  await page.goto(await server.waitForText('mia@example.com', /http:\S+/));
  await captureWebPage(page, 'forwarded');
});

test('a memory before its day', async ({ page, account }) => {
  const memory = await scheduleLetter(account, { files: await readDemoPhotos(1) });
  await page.goto(await getRecipientUrl(account, memory.id));
  await captureWebPage(page, 'not-yet');
  await page.getByRole('link', { name: 'Keep it as a card' }).click();
  await captureWebPage(page, 'card-not-yet');
  await page.goto(memory.previewUrl);
  await captureWebPage(page, 'preview');
});

test('deleting an account, and its memory afterwards', async ({ page, server, account }) => {
  await scheduleLetter(account);
  await page.goto(`${server.url}/delete-account`);
  await captureWebPage(page, 'delete-account');
  await page.getByLabel('Your account’s email').fill(account.email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(await server.waitForCode(account.email));
  await captureWebPage(page, 'delete-account-code');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureWebPage(page, 'delete-account-done');

  await server.setClock(DELIVERY.instant);
  await page.goto(await server.waitForLink('mia@example.com'));
  await captureWebPage(page, 'memory-deleted-sender');
});

test('the offline pages of an export', async ({ page, account }, testInfo) => {
  await scheduleLetter(account, { files: await readEveryKindOfFile() });
  await scheduleLetter(account, { title: 'For the first snow', localDateTime: '2027-12-01T09:00' });
  const { url } = await account.call<{ url: string }>('POST', '/me/export');
  const archivePath = testInfo.outputPath('export.zip');
  await writeFile(archivePath, await (await page.request.get(url)).body());

  await page.goto(extractArchive(archivePath, testInfo.outputPath('export')).indexUrl);
  await captureWebPage(page, 'offline-export');
  await page.getByRole('link', { name: LETTER_TITLE }).click();
  await captureWebPage(page, 'offline-memory');
});

test('a server error', async ({ page, server, account }) => {
  const recording = await readDemoVoice();
  const url = await deliverLetter(server, account, { files: [recording] });
  for (const entry of await readdir(server.blobDirectory, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (entry.isFile()) await rm(path.join(entry.parentPath, entry.name));
  }
  const response = await page.goto(`${url}/media/${recording.id}`);
  expect(response?.status()).toBe(500);
  await captureWebPage(page, 'server-error');
});

const STATIC_ROUTES = {
  landing: '/',
  terms: '/terms',
  privacy: '/privacy',
  'unknown-link': '/m/unknown',
  'expired-link': '/preview/expired',
};

test('pages without a memory', async ({ page, server }) => {
  for (const [name, route] of Object.entries(STATIC_ROUTES)) {
    await page.goto(server.url + route);
    await captureWebPage(page, name);
  }
});
