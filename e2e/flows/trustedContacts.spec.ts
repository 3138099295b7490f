import type { Page } from '@playwright/test';

import { expect, test } from '../support/test';
import { buildTrustedContact, LETTER_TITLE, MIA, scheduleLetter } from '../support/webPages';

async function sendReply(page: Page, reaction: string, note: string) {
  await page.getByRole('radio', { name: reaction }).check();
  await page.getByLabel('Your note').fill(note);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('heading', { name: 'Your reply to Anna' })).toBeVisible();
}

test('a memory finds a child 15 years later, through a contact whose address changed', async ({
  page,
  server,
  account,
}) => {
  const jonas = buildTrustedContact('Jonas', 'jonas@old.example.com');
  const lise = buildTrustedContact('Lise', 'lise@example.com');
  const details = { ...MIA, noDirectContact: true };
  const child = await account.saveLovedOne({ ...details, trustedContacts: [jonas, lise] });
  const memory = await scheduleLetter(account, {
    lovedOneId: child.id,
    localDateTime: '2042-01-10T09:00',
  });

  await test.step('Jonas changes his address after 7 years', async () => {
    await server.setClock('2034-01-10T12:00:00Z');
    const trustedContacts = [{ ...jonas, email: 'jonas@new.example.com' }, lise];
    await account.saveLovedOne({ ...details, trustedContacts }, child.id);
  });

  await test.step('each contact gets a link of their own', async () => {
    await server.setClock('2042-01-10T08:00:00Z');
    const jonasUrl = await server.waitForLink('jonas@new.example.com');
    expect(await server.waitForLink(lise.email)).not.toBe(jonasUrl);
    expect(await server.listMessages(jonas.email)).toEqual([]);
    await page.goto(jonasUrl);
    await expect(page.getByText('Anna has trusted you with this memory for Mia')).toBeVisible();
  });

  await test.step('Jonas replies and forwards it', async () => {
    await sendReply(page, 'A hug', 'I will give it to her tonight.');
    await page.getByLabel('Mia’s email or mobile').fill(' Mia@Example.com ');
    await page.getByRole('button', { name: 'Forward this memory' }).click();
    await expect(page.getByText('mia@example.com')).toBeInViewport();
  });

  await test.step('Lise sees that it was passed on', async () => {
    await page.goto(await server.waitForLink(lise.email));
    await expect(page.getByRole('link', { name: 'Passed on 10 January 2042' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Jonas has replied' })).toBeVisible();
  });

  await test.step('Mia opens her own link and replies', async () => {
    await page.goto(await server.waitForLink('mia@example.com'));
    await expect(page.getByRole('heading', { name: LETTER_TITLE })).toBeVisible();
    await expect(page.getByText('15 years ago, when Mia was 3')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Forward to Mia' })).toHaveCount(0);
    await sendReply(page, 'Love', 'I still have the boots.');
  });

  const { replies, deliveries } = await account.getMemory(memory.id);
  expect(replies).toMatchObject([
    { fromRole: 'trusted', fromName: 'Jonas', reaction: '🤗' },
    { fromRole: 'recipient', fromName: 'Mia', note: 'I still have the boots.' },
  ]);
  expect(deliveries.filter(({ isForward }) => isForward)).toMatchObject([
    { to: 'mia@example.com' },
  ]);
});
