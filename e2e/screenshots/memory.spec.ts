import { capture } from '../support/capture';
import {
  blockServer,
  captureUnloadedStates,
  chooseMemoryAction,
  getMemoryRow,
  IN_SIX_MONTHS,
  openMemory,
  pressButton,
  scheduleSampleMemory,
  selectTab,
  stallServer,
} from '../support/home';
import { expect, signIn, signInToDemo, test } from '../support/test';

test('a scheduled memory', async ({ page, server }) => {
  await signInToDemo(page, server);
  await openMemory(page, 'The day you turn eighteen');
  await capture(page, 'memory-scheduled');
  await page.getByText('Holds a long-range credit').scrollIntoViewIfNeeded();
  await capture(page, 'memory-scheduled-end');

  await pressButton(page, 'More actions');
  await capture(page, 'memory-actions');
  await pressButton(page, 'Cancel this memory');
  await capture(page, 'memory-cancel');
  await pressButton(page, 'Leave it scheduled');

  await chooseMemoryAction(page, 'Share the link');
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await capture(page, 'memory-share');
});

test('a delivered memory', async ({ page, server }) => {
  await signInToDemo(page, server);
  await selectTab(page, 'Delivered');
  await openMemory(page);
  await capture(page, 'memory-delivered');

  await pressButton(page, 'Open photo 2 of 6');
  await capture(page, 'memory-photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Play video 1');
  await capture(page, 'memory-video-viewer');
  await pressButton(page, 'Close');

  await pressButton(page, 'Play recording 1');
  await page.getByText('Text message sent').scrollIntoViewIfNeeded();
  await capture(page, 'memory-delivered-end');
});

test('a memory that trusted contacts hold', async ({ page, server }) => {
  await signInToDemo(page, server);
  await selectTab(page, 'Delivered');
  await openMemory(page, 'Your first snow');
  await capture(page, 'memory-held');
  await pressButton(page, 'Pass it on');
  await capture(page, 'memory-forward');
  await pressButton(page, 'Send to Mia');
  await capture(page, 'memory-forward-error');
});

test('memories with delivery trouble', async ({ page, server }) => {
  await signInToDemo(page, server);
  await openMemory(page, 'On the morning of your marathon');
  await capture(page, 'memory-delivering');
  await pressButton(page, 'Back');
  await openMemory(page, 'A memory didn’t arrive');
  await capture(page, 'memory-failed');
});

test('a locked memory', async ({ page, server, account }) => {
  await scheduleSampleMemory(account);
  await server.setClock('2027-07-10T06:55:00Z');
  await signIn(page, account);
  await openMemory(page);
  await capture(page, 'memory-locked');
});

test('a memory that is not loaded', async ({ page, server, account }) => {
  const memory = await scheduleSampleMemory(account);
  await signIn(page, account);
  const unblock = await blockServer(page, server, '/memories/');
  await getMemoryRow(page).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(page, 'memory-offline');

  await unblock();
  await account.call('DELETE', `/memories/${memory.id}`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('This memory is gone')).toBeVisible();
  await capture(page, 'memory-gone');
});

test('a memory while loading', async ({ page, server, account }) => {
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await stallServer(page, server, '/memories/');
  await getMemoryRow(page).click();
  await capture(page, 'memory-loading');
});

test('a memory that missed one address', async ({ page, server, account }) => {
  await scheduleSampleMemory(account, {
    email: 'lise@bounce.example',
    mobileE164: '+4915123456780',
  });
  await server.setClock(IN_SIX_MONTHS.instant);
  await signIn(page, account);
  await selectTab(page, 'Delivered');
  await openMemory(page);
  await page.getByRole('button', { name: 'Send again' }).scrollIntoViewIfNeeded();
  await capture(page, 'memory-partly-delivered');
});

test('a link that is not loaded', async ({ page, server, account }) => {
  const { id } = await scheduleSampleMemory(account);
  await signIn(page, account);
  await openMemory(page);
  await captureUnloadedStates(page, server, `/memories/${id}/link`, 'memory-share', () =>
    chooseMemoryAction(page, 'Share the link'),
  );
});

test('rescheduling, with the credit kept and with a swap', async ({ page, account }) => {
  await account.buy('single');
  await scheduleSampleMemory(account);
  await signIn(page, account);
  await openMemory(page);

  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: /^Next year/ }).click();
  await expect(page.getByText('Monday, 10 January 2028')).toBeVisible();
  await capture(page, 'memory-reschedule');

  await page.getByRole('radio', { name: /^In 5 years/ }).click();
  await expect(page.getByText(/short-range credit that it holds now comes back/)).toBeVisible();
  await capture(page, 'memory-reschedule-swap');
});
