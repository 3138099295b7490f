import type { Page } from '@playwright/test';

import { Account } from '../support/account';
import { writeMemory } from '../support/composer';
import { getMemoryRow, pressButton, scheduleSampleMemory, selectTab } from '../support/home';
import { expect, signIn, test } from '../support/test';

async function requestCode(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Signs in without reloading the page, so that the app's state in memory stays. */
async function submitPassword(page: Page, account: Account) {
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await pressButton(page, 'Use a password');
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await pressButton(page, 'Sign in');
}

test(
  'a new account has 3 short credits, 0 long credits and no memories',
  { tag: '@acceptance' },
  async ({ page, server }) => {
    await requestCode(page, 'new@example.com');

    await page.getByLabel('Six-digit code').fill(await server.waitForCode('new@example.com'));
    await page.getByRole('textbox', { name: 'Your name' }).fill('Anna');
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByText(/3 up to 1 year/)).toBeVisible();
    await expect(page.getByText(/0 up to 25 years/)).toBeVisible();
    await expect(page.getByText('No memories yet — create your first one.')).toBeVisible();
  },
);

test('a pasted address and a pasted code are accepted', async ({ page, server }) => {
  await requestCode(page, ' TesT+kids@Example.com ');
  const code = await server.waitForCode('test+kids@example.com');

  await page.getByLabel('Six-digit code').fill(`Your code: ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('the correct code works after a wrong one', async ({ page, server }) => {
  await requestCode(page, 'new@example.com');
  const code = await server.waitForCode('new@example.com');
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right.');

  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('the session survives a restart of the app', async ({ page, account }) => {
  await signIn(page, account);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Memories', exact: true })).toBeVisible();
});

test('a mistyped address is corrected after going back', async ({ page, server }) => {
  await requestCode(page, 'new@exmaple.example');
  await pressButton(page, 'Use a different email');
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await expect(emailField).toHaveValue('new@exmaple.example');

  await emailField.fill('new@example.com');
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').fill(await server.waitForCode('new@example.com'));

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('an empty Home says what a credit is', async ({ page, account }) => {
  await signIn(page, account);

  await expect(page.getByText(/You have 3 credits.*Each sends one memory/)).toBeVisible();
});

test('a second account on the phone sees nothing of the first', async ({
  page,
  server,
  account,
}) => {
  const secondAccount = await Account.create(server, 'jonas@example.com', 'Jonas');
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await expect(getMemoryRow(page)).toBeVisible();
  await writeMemory(page);
  await pressButton(page, 'Close');
  await selectTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await submitPassword(page, secondAccount);

  await expect(page.getByText(/^No memories yet/)).toBeVisible();
  await selectTab(page, 'Drafts');
  await expect(page.getByText('No drafts')).toBeVisible();
  await selectTab(page, 'Loved ones');
  await expect(page.getByText('Oma Lise')).toHaveCount(0);
});
