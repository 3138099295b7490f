import type { Page } from '@playwright/test';

import { expect, signIn, test } from '../support/test';

async function requestCode(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

test('a new account has 3 short credits, 0 long credits and no memories', async ({
  page,
  server,
}) => {
  await requestCode(page, 'new@example.com');

  await page.getByLabel('Six-digit code').fill(await server.waitForCode('new@example.com'));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Anna');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText(/3 up to 1 year/)).toBeVisible();
  await expect(page.getByText(/0 up to 25 years/)).toBeVisible();
  await expect(page.getByText('No memories yet — create your first one.')).toBeVisible();
});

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
