import { readDemoPhoto, readDemoVoice } from '../support/account';
import { capture } from '../support/capture';
import { writeMemory } from '../support/composer';
import {
  blockServer,
  getMemoryRow,
  IN_SIX_MONTHS,
  pressButton,
  scheduleSampleMemory,
  selectTab,
  stallServer,
} from '../support/home';
import { expect, signIn, signInToDemo, test } from '../support/test';

const LONG_NAME =
  'Maximiliane-Wilhelmine von Hohenzollern-Sigmaringen the Younger of Upper Bavaria';
const LONG_TITLE =
  'For the morning when you finally understand why I kept every single drawing that you ever made at the old kitchen table';

test('Home with the demo family', async ({ page, context, server }) => {
  await signInToDemo(page, server);
  await expect(getMemoryRow(page, 'Ten years of us')).toBeVisible();
  await capture(page, 'home-with-failure');

  await selectTab(page, 'Delivered');
  await capture(page, 'home-delivered');
  await context.setOffline(true);
  await capture(page, 'home-offline');
});

test('Home with scheduled memories', async ({ page, account }) => {
  await account.buy('monthly');
  const birthday = { year: 2023, month: 5, day: 3 };
  const memories = [
    { name: 'Jonas', title: 'Ten years of us', localDateTime: '2027-02-14T08:00' },
    { name: 'Oma Lise', title: 'For a day in the garden', localDateTime: '2027-06-21T09:00' },
    {
      name: 'Mia',
      birthday,
      title: 'The day you turn eighteen',
      localDateTime: '2041-05-03T09:00',
    },
  ];
  for (const [index, { title, localDateTime, ...lovedOne }] of memories.entries()) {
    const files = [...(await readDemoPhoto(index + 1)), await readDemoVoice()];
    await scheduleSampleMemory(account, lovedOne, { title, localDateTime, files });
  }
  await signIn(page, account);
  await expect(getMemoryRow(page, 'Ten years of us')).toBeVisible();
  await capture(page, 'home');
});

test('Home with a draft on this phone', async ({ page, server }) => {
  await signInToDemo(page, server);
  await writeMemory(page, { title: 'For your ninetieth' });
  await pressButton(page, 'Close');
  await selectTab(page, 'Drafts');
  await expect(getMemoryRow(page, 'For your ninetieth')).toBeVisible();
  await capture(page, 'home-drafts');
  await pressButton(page, 'Delete draft “For your ninetieth”');
  await capture(page, 'home-delete-draft');
});

test('the memories of one loved one', async ({ page, server }) => {
  await signInToDemo(page, server);
  await selectTab(page, 'Loved ones');
  await pressButton(page, /^Mia/);
  await pressButton(page, '2 scheduled memories');
  await expect(getMemoryRow(page, 'Your first snow')).toBeVisible();
  await capture(page, 'loved-one-memories');
});

test('empty Home', async ({ page, account }) => {
  await signIn(page, account);
  await expect(page.getByText(/^No memories yet/)).toBeVisible();
  await capture(page, 'home-empty');
  await selectTab(page, 'Drafts');
  await capture(page, 'home-drafts-empty');
  await selectTab(page, 'Delivered');
  await capture(page, 'home-delivered-empty');
});

test('Home while loading', async ({ page, server, account }) => {
  await stallServer(page, server, '/memories');
  await stallServer(page, server, '/credits');
  await signIn(page, account);
  await capture(page, 'home-loading');
});

test('Home without the server', async ({ page, server, account }) => {
  await blockServer(page, server, '/memories');
  await blockServer(page, server, '/credits');
  await signIn(page, account);
  await expect(page.getByText("You're offline — try again.")).toBeVisible();
  await capture(page, 'home-error');
});

test('the longest names and titles', async ({ page, server, account }) => {
  const content = { title: LONG_TITLE };
  await scheduleSampleMemory(account, { name: LONG_NAME, email: 'max@bounce.example' }, content);
  for (const localDateTime of ['2027-09-01T09:00', '2027-12-24T18:30']) {
    await scheduleSampleMemory(account, { name: LONG_NAME }, { ...content, localDateTime });
  }
  await signIn(page, account);
  await expect(getMemoryRow(page, LONG_TITLE)).toHaveCount(3);
  await capture(page, 'home-long-names');

  await getMemoryRow(page, LONG_TITLE).first().click();
  await capture(page, 'memory-long-names');
  await server.setClock(IN_SIX_MONTHS.instant);
  await expect(page.getByText('Email bounced')).toBeVisible();
  await capture(page, 'memory-failed-long-names');
});

test('a draft that cannot be opened', async ({ page, account }) => {
  const { id } = await account.call<{ id: string }>('GET', '/me');
  await page.addInitScript(
    (key) => localStorage.setItem(key, 'damaged'),
    `storage:draft:${id}:unreadable`,
  );
  await signIn(page, account);
  await selectTab(page, 'Drafts');
  await expect(page.getByText(/^One draft on this phone/)).toBeVisible();
  await expect(page.getByText('No drafts')).toBeHidden();
  await capture(page, 'home-draft-unreadable');
});
