import type { Page } from '@playwright/test';

import type { Account, MemoryOptions } from './account';
import { capture } from './capture';
import type { DevServer } from './devServer';
import { expect } from './test';

/** Six months after START_TIME, as a local time and as the same instant. */
export const IN_SIX_MONTHS = { local: '2027-07-10T09:00', instant: '2027-07-10T07:00:00Z' };

export const MEMORY_TITLE = 'A year in your new home';

/** Schedules MEMORY_TITLE for IN_SIX_MONTHS, to a new loved one. */
export async function scheduleSampleMemory(
  account: Account,
  lovedOneInput: Parameters<Account['saveLovedOne']>[0] = {},
  options: Partial<MemoryOptions> = {},
) {
  const lovedOne = await account.saveLovedOne(lovedOneInput);
  return account.scheduleMemory({
    lovedOneId: lovedOne.id,
    localDateTime: IN_SIX_MONTHS.local,
    title: MEMORY_TITLE,
    ...options,
  });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Selects a tab of the tab bar or of a segmented control, with or without a count. */
export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name: new RegExp(`^${name}( \\d+)?$`) }).click();
}

export function getMemoryRow(page: Page, title = MEMORY_TITLE) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function openMemory(page: Page, title = MEMORY_TITLE) {
  await getMemoryRow(page, title).click();
  await expect(page.getByRole('button', { name: 'More actions' })).toBeVisible();
}

export async function chooseMemoryAction(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export function getCreditsBanner(page: Page, short: number, long: number) {
  const name = `Credits: ${short} up to 1 year, ${long} up to 25 years`;
  return page.getByRole('button', { name });
}

export async function expectStoreBalances(page: Page, short: number, long: number) {
  await expect(page.getByLabel(`Short-range credits: ${short}.`)).toBeVisible();
  await expect(page.getByLabel(`Long-range credits: ${long}.`)).toBeVisible();
}

/** Buys the yearly plan, with the outcome that `sandboxChoice` names in the sandbox store. */
export async function buyYearlyPlan(page: Page, sandboxChoice = 'Pay') {
  await pressButton(page, 'Continue with Yearly');
  await pressButton(page, sandboxChoice);
}

/** Fails the page's requests under `pathPrefix`, until the returned function is called. */
export async function blockServer(page: Page, server: DevServer, pathPrefix = '/') {
  const matchUrl = (url: URL) => url.href.startsWith(server.url + pathPrefix);
  await page.route(matchUrl, (route) => route.abort());
  return () => page.unroute(matchUrl);
}

/** Leaves the page's requests under `pathPrefix` unanswered. */
export async function stallServer(page: Page, server: DevServer, pathPrefix: string) {
  const matchUrl = (url: URL) => url.href.startsWith(server.url + pathPrefix);
  await page.route(matchUrl, () => undefined);
}

/** Captures the screen that `openScreen` opens while its request is pending, then failing. */
export async function captureUnloadedStates(
  page: Page,
  server: DevServer,
  pathPrefix: string,
  name: string,
  openScreen: () => Promise<void>,
) {
  await stallServer(page, server, pathPrefix);
  await openScreen();
  await capture(page, `${name}-loading`);
  await pressButton(page, 'Back');

  await blockServer(page, server, pathPrefix);
  await openScreen();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(page, `${name}-error`);
}
