import type { Page } from '@playwright/test';

import {
  blockServer,
  buyYearlyPlan,
  expectStoreBalances,
  getCreditsBanner,
  MEMORY_TITLE,
  pressButton,
  scheduleSampleMemory,
  selectTab,
} from '../support/home';
import { expect, signIn, test } from '../support/test';

async function dismissOutcome(page: Page, title: string) {
  await page.getByRole('dialog', { name: title }).getByRole('button', { name: 'OK' }).click();
}

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, 'Store');
  await expectStoreBalances(page, 3, 0);
});

test(
  'a yearly purchase shows 303 short and 60 long credits',
  { tag: '@acceptance' },
  async ({ page }) => {
    await buyYearlyPlan(page);

    await dismissOutcome(page, 'Thank you');
    await expectStoreBalances(page, 303, 60);
    await expect(page.getByText('Active until 10 Jan 2028')).toBeVisible();
    await expect(page.getByText('300 short-range credits and 60 long-range credits')).toBeVisible();
  },
);

test('a single memory adds one long credit', async ({ page }) => {
  await page.getByRole('radio', { name: /^Single memory/ }).click();
  await pressButton(page, 'Buy a single memory');
  await pressButton(page, 'Pay');

  await dismissOutcome(page, 'Thank you');
  await expectStoreBalances(page, 3, 1);
});

test('a cancelled purchase says that nothing was charged', async ({ page }) => {
  await buyYearlyPlan(page, 'Cancel the purchase');

  await expect(page.getByText('Cancelled. You haven’t been charged.')).toBeVisible();
  await expectStoreBalances(page, 3, 0);
});

test('a declined payment grants nothing', async ({ page }) => {
  await buyYearlyPlan(page, 'Decline the payment');

  await dismissOutcome(page, 'That didn’t go through');
  await expectStoreBalances(page, 3, 0);
});

test('a pending purchase is granted once the store reports it', async ({ page, context }) => {
  await buyYearlyPlan(page, 'Wait for approval');
  await dismissOutcome(page, 'Waiting for approval');
  await expectStoreBalances(page, 3, 0);

  await context.setOffline(true);
  await context.setOffline(false);

  await expectStoreBalances(page, 303, 60);
});

test('a renewal grants the next month’s credits', async ({ page, server }) => {
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await pressButton(page, 'Continue with Monthly');
  await pressButton(page, 'Pay, then renew');
  await dismissOutcome(page, 'Thank you');
  await server.setClock('2027-02-11T12:00:00Z');

  await pressButton(page, 'Restore purchases');

  await dismissOutcome(page, 'Purchases restored');
  await expectStoreBalances(page, 28, 5);
  await expect(page.getByText('Active until 11 Mar 2027')).toBeVisible();
});

test('an expired plan grants nothing and says when it ended', async ({ page }) => {
  await buyYearlyPlan(page, 'Pay for a period that has ended');

  await dismissOutcome(page, 'This plan has ended');
  await expect(page.getByText(/^Your last plan ended on/)).toBeVisible();
  await expectStoreBalances(page, 3, 0);
});

test('restoring a granted purchase grants nothing again', async ({ page }) => {
  await buyYearlyPlan(page);
  await dismissOutcome(page, 'Thank you');

  await pressButton(page, 'Restore purchases');

  await dismissOutcome(page, 'Purchases restored');
  await expectStoreBalances(page, 303, 60);
});

test('a receipt that missed the server is sent after a restart', async ({ page, server }) => {
  const unblock = await blockServer(page, server, '/entitlements');
  await buyYearlyPlan(page);
  await dismissOutcome(page, 'Your purchase is safe');
  await expect(page.getByText('Your credits are on their way')).toBeVisible();

  await unblock();
  await page.reload();

  await expect(getCreditsBanner(page, 303, 60)).toBeVisible();
});

test('the credit history names the gift and the memory', async ({ page, account }) => {
  await scheduleSampleMemory(account);

  await pressButton(page, 'Credit history');

  await expect(page.getByText(`Used for “${MEMORY_TITLE}”`)).toBeVisible();
  await expect(page.getByText('Welcome gift')).toBeVisible();
});
