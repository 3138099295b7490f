import { capture } from '../support/capture';
import { getButton, getField } from '../support/lovedOnes';
import { expect, test } from '../support/test';

test('sign-in by code', async ({ page, server }) => {
  await page.goto('/');
  await getField(page, 'Email').waitFor();
  await capture(page, 'welcome');

  await getField(page, 'Email').fill('anna@example');
  await getButton(page, 'Email me a code').click();
  await capture(page, 'welcome-invalid-email');

  await getField(page, 'Email').fill('anna@example.com');
  await getButton(page, 'Email me a code').click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.fill('482');
  await capture(page, 'code');

  const code = await server.waitForCode('anna@example.com');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'code-wrong');

  await codeField.fill(code);
  await getField(page, 'Your name').fill('Anna');
  await capture(page, 'display-name');
});

test('an expired code, and too many wrong codes', async ({ page, server }) => {
  await page.goto('/');
  await getField(page, 'Email').fill('anna@example.com');
  await getButton(page, 'Email me a code').click();
  const code = await server.waitForCode('anna@example.com');
  const codeField = page.getByLabel('Six-digit code');
  await server.setClock('2027-01-10T13:00:00Z');
  await codeField.fill(code);
  await expect(page.getByText(/^That code has expired/)).toBeVisible();
  await capture(page, 'code-expired');

  await getButton(page, 'Use a different email').click();
  await getButton(page, 'Email me a code').click();
  await expect.poll(() => server.waitForCode('anna@example.com')).not.toBe(code);
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    await codeField.fill(code);
    await expect(codeField).toHaveValue('');
  }
  await expect(page.getByText(/^Too many wrong codes/)).toBeVisible();
  await capture(page, 'code-too-many-attempts');
});

test('sign-in by password', async ({ page }) => {
  await page.goto('/');
  await getField(page, 'Email').fill('anna@example.com');
  await getButton(page, 'Use a password').click();
  await page.getByLabel('Password', { exact: true }).fill('not-my-password');
  await capture(page, 'password');

  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'password-wrong');
});

test('welcome while offline', async ({ page, context }) => {
  await page.goto('/');
  await getField(page, 'Email').fill('anna@example.com');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await getButton(page, 'Email me a code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'welcome-offline');
});

test('a render error', async ({ page, account }) => {
  // A null item makes the first screen that reads the list throw while it renders.
  await page.route('**/loved-ones', (route) => route.fulfill({ json: { items: [null] } }));
  await page.goto('/');
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Use a password').click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getButton(page, 'Sign in').click();
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await capture(page, 'crash');
});
