import { capture } from '../support/capture';
import {
  blockServer,
  buyYearlyPlan,
  captureUnloadedStates,
  expectStoreBalances,
  openMemory,
  pressButton,
  scheduleSampleMemory,
  selectTab,
} from '../support/home';
import { expect, signIn, signInToDemo, test } from '../support/test';

const SANDBOX_CHOICES = {
  failed: 'Decline the payment',
  expired: 'Pay for a period that has ended',
  pending: 'Wait for approval',
  purchased: 'Pay',
};

test('the Store and each purchase outcome', async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Store');
  await expectStoreBalances(page, 3, 0);
  await capture(page, 'store');

  await pressButton(page, 'Restore purchases');
  await capture(page, 'store-nothing-to-restore');
  await pressButton(page, 'OK');
  for (const [outcome, choice] of Object.entries(SANDBOX_CHOICES)) {
    await buyYearlyPlan(page, choice);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, `store-${outcome}`);
    await pressButton(page, 'OK');
  }
});

test('an unsent receipt', async ({ page, server, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Store');
  await blockServer(page, server, '/entitlements');
  await buyYearlyPlan(page);
  await capture(page, 'store-unsent');
  await pressButton(page, 'OK');
  await page.getByLabel(/^Short-range credits/).scrollIntoViewIfNeeded();
  await capture(page, 'store-unsent-notice');
});

test('the Store of the release app', async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Store');
  await buyYearlyPlan(page, 'Close the store, as in the release app');
  await pressButton(page, 'OK');
  await expect(page.getByText('Purchases are not available yet')).toBeVisible();
  await capture(page, 'store-unavailable');
});

test('a plan and its credit history', async ({ page, server }) => {
  await signInToDemo(page, server);
  await selectTab(page, 'Store');
  await capture(page, 'store-with-plan');
  await pressButton(page, 'Credit history');
  await expect(page.getByText(/^Returned from/)).toBeVisible();
  await capture(page, 'store-history');
});

test('the Store for a missing credit', async ({ page, account }) => {
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await openMemory(page);
  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: /^In 5 years/ }).click();
  await pressButton(page, 'Continue to the Store');
  await expect(page.getByText('This date needs a long-range credit')).toBeVisible();
  await capture(page, 'store-missing-credit');
});

test('a credit history that is not loaded', async ({ page, server, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Store');
  await captureUnloadedStates(page, server, '/credits/history', 'store-history', () =>
    pressButton(page, 'Credit history'),
  );
});

test('restoring purchases', async ({ page, server, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Store');
  await buyYearlyPlan(page);
  await pressButton(page, 'OK');
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('Purchases restored')).toBeVisible();
  await capture(page, 'store-restored');

  await pressButton(page, 'OK');
  await blockServer(page, server, '/entitlements');
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('We couldn’t restore purchases')).toBeVisible();
  await capture(page, 'store-restore-failed');
});

test('receipts that the server refuses', async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Store');
  for (const code of ['receipt_invalid', 'receipt_used']) {
    await page.route('**/entitlements/verify', (route) =>
      route.fulfill({ status: 422, json: { status: 422, title: code, code } }),
    );
    await buyYearlyPlan(page);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, `store-${code.replace('_', '-')}`);
    await pressButton(page, 'OK');
  }
});
