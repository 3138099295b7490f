import type { Page } from '@playwright/test';

import type { DevServer } from '../support/devServer';
import {
  blockServer,
  IN_SIX_MONTHS,
  pressButton,
  scheduleSampleMemory,
  selectTab,
} from '../support/home';
import { expect, signIn, test } from '../support/test';

async function confirmDeletion(page: Page, server: DevServer, email: string) {
  const signInCode = await server.waitForCode(email);
  await pressButton(page, 'Email me a code to confirm');
  await expect.poll(() => server.waitForCode(email)).not.toBe(signInCode);
  await page.getByLabel('Six-digit code').fill(await server.waitForCode(email));
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('button', { name: 'Use a password' })).toBeVisible();
}

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Settings');
});

test('a new name is saved', async ({ page, account }) => {
  await pressButton(page, /^Name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('  Anna   Berg ');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Name Anna Berg' })).toBeVisible();
  expect(await account.call('GET', '/me')).toMatchObject({ displayName: 'Anna Berg' });
});

test('an email change is confirmed by a code sent to the new address', async ({ page, server }) => {
  await pressButton(page, /^Email sender/);
  await page.getByRole('textbox', { name: 'New email' }).fill(' Anna@New.example ');
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill(await server.waitForCode('anna@new.example'));
  await pressButton(page, 'Change email');

  await expect(page.getByRole('button', { name: 'Email anna@new.example' })).toBeVisible();
});

test('a new password works after signing out', async ({ page, account }) => {
  await pressButton(page, /^Password/);
  await page.getByLabel('New password').fill('a brand new password');
  await pressButton(page, 'Save');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Use a password' })).toBeVisible();

  await signIn(page, { email: account.email, password: 'a brand new password' });
});

test('a time zone is found by its country and saved', async ({ page, account }) => {
  await pressButton(page, /^Time zone/);
  await page.getByRole('textbox', { name: 'Search by city or country' }).fill('japan');
  await page.getByRole('radio', { name: /^Tokyo/ }).click();

  await expect(page.getByRole('button', { name: 'Time zone Tokyo' })).toBeVisible();
  expect(await account.call('GET', '/me')).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

test('opting in to updates is saved', async ({ page, account }) => {
  await page.getByRole('switch', { name: /^Email me updates/ }).click();

  await expect.poll(() => account.call('GET', '/me')).toMatchObject({ notificationsEnabled: true });
});

test('the update switch goes back when the change cannot be saved', async ({ page, server }) => {
  const updatesSwitch = page.getByRole('switch', { name: /^Email me updates/ });
  await blockServer(page, server);

  await updatesSwitch.click();

  await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(updatesSwitch).not.toBeChecked();
});

test('the export is a ZIP', async ({ page, context, account }) => {
  await scheduleSampleMemory(account);
  const response = context.waitForEvent('response', (item) => item.url().includes('/export/'));

  await pressButton(page, /^Export my memories/);

  expect((await response).headers()['content-type']).toBe('application/zip');
});

test('a deleted account’s memory is delivered by default', async ({ page, server, account }) => {
  await scheduleSampleMemory(account);
  await pressButton(page, 'Delete account');
  await expect(page.getByText('You have 1 scheduled memory')).toBeVisible();

  await confirmDeletion(page, server, account.email);

  await server.setClock(IN_SIX_MONTHS.instant);
  expect(await server.listMessages('lise@example.com')).toHaveLength(1);
});

test('erasing everything stops the scheduled memory', async ({ page, server, account }) => {
  await scheduleSampleMemory(account);
  await pressButton(page, 'Delete account');
  await page.getByRole('radio', { name: /^Erase everything/ }).click();

  await confirmDeletion(page, server, account.email);

  await server.setClock(IN_SIX_MONTHS.instant);
  expect(await server.listMessages('lise@example.com')).toEqual([]);
});
