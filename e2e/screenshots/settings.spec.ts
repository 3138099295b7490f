import { capture } from '../support/capture';
import { captureUnloadedStates, pressButton, selectTab } from '../support/home';
import { expect, signInToDemo, test } from '../support/test';

test.beforeEach(async ({ page, server }) => {
  await signInToDemo(page, server);
  await selectTab(page, 'Settings');
});

test('Settings', async ({ page }) => {
  await capture(page, 'settings');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');
  await pressButton(page, 'Sign out');
  await capture(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Privacy/);
  await capture(page, 'settings-privacy');
});

test('name and password', async ({ page }) => {
  await pressButton(page, /^Name/);
  await capture(page, 'settings-name');
  await pressButton(page, 'Back');
  await pressButton(page, /^Password/);
  await page.getByLabel('New password').fill('short');
  await pressButton(page, 'Save');
  await capture(page, 'settings-password');
});

test('email', async ({ page }) => {
  await pressButton(page, /^Email anna/);
  await page.getByRole('textbox', { name: 'New email' }).fill('anna.berg@example.org');
  await capture(page, 'settings-email');
  await pressButton(page, 'Email me a code');
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await capture(page, 'settings-email-code');
});

test('time zone', async ({ page }) => {
  await pressButton(page, /^Time zone/);
  await capture(page, 'settings-time-zone');
  await page.getByRole('textbox', { name: 'Search by city or country' }).fill('Atlantis');
  await capture(page, 'settings-time-zone-empty');
});

test('deletion', async ({ page }) => {
  await pressButton(page, 'Delete account');
  await expect(page.getByText('This can’t be undone')).toBeVisible();
  await capture(page, 'settings-delete');
  await pressButton(page, 'Email me a code to confirm');
  await page.getByLabel('Six-digit code').fill('000000');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText(/^That code isn’t right/)).toBeVisible();
  await capture(page, 'settings-delete-code');
});

test('deletion counts that are not loaded', async ({ page, server }) => {
  await captureUnloadedStates(page, server, '/me/deletion', 'settings-delete', () =>
    pressButton(page, 'Delete account'),
  );
});
