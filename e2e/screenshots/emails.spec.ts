import type { Page } from '@playwright/test';

import { capture } from '../support/capture';
import type { DevServer } from '../support/devServer';
import { expect, test } from '../support/test';
import {
  buildTrustedContact,
  deliverLetter,
  deliverLettersToTrustedContact,
  DELIVERY,
  MIA,
  scheduleLetter,
} from '../support/webPages';

/** Captures the newest email whose subject matches. */
async function captureEmail(page: Page, server: DevServer, name: string, subject: RegExp) {
  const findIndex = async () =>
    (await server.listMessages()).map((message) => subject.test(message.subject)).lastIndexOf(true);
  await expect.poll(findIndex, { message: `an email about ${subject}` }).not.toBe(-1);
  await page.goto(`${server.url}/dev/messages/${await findIndex()}`);
  await capture(page, `email-${name}`, { isWebPage: true });
}

test('a delivery, its notice and a reply', async ({ page, server, account }) => {
  await account.call('PATCH', '/me', { notificationsEnabled: true });
  const url = await deliverLetter(server, account);
  await page.request.post(`${url}/reply`, {
    form: { reaction: '❤️', note: 'I still have the boots.\nThank you, Mama.' },
  });

  await captureEmail(page, server, 'delivery', /^A memory from/);
  await captureEmail(page, server, 'delivered', /was delivered/);
  await captureEmail(page, server, 'reply', /replied/);
});

test('a trusted contact’s delivery and forwards', async ({ page, server, account }) => {
  const url = await deliverLettersToTrustedContact(server, account);
  await page.request.post(`${url}/forward`, { form: { to: 'mia@example.com' } });
  await page.request.post(`${url}/forward`, { form: { to: 'mia@example.org', scope: 'all' } });

  await captureEmail(page, server, 'trusted-delivery', /^A memory for Mia/);
  await captureEmail(page, server, 'forward', /^A memory from/);
  await captureEmail(page, server, 'forward-all', /^3 memories/);
});

test('a trusted contact’s introduction', async ({ page, server, account }) => {
  const contact = buildTrustedContact('Jonas', 'jonas@example.com');
  const child = await account.saveLovedOne({
    ...MIA,
    noDirectContact: true,
    trustedContacts: [contact],
  });
  await account.call('POST', `/loved-ones/${child.id}/trusted-contacts/${contact.id}/introduce`);

  await captureEmail(page, server, 'introduction', /trusted contact/);
});

test('a reminder to check an address, and a failed delivery', async ({ page, server, account }) => {
  const { id: lovedOneId } = await account.saveLovedOne({ ...MIA, email: 'mia@bounce.example' });
  await scheduleLetter(account, { lovedOneId });

  await server.setClock('2041-04-20T12:00:00Z');
  await captureEmail(page, server, 'details-reminder', /still reach/);
  await server.setClock(DELIVERY.instant);
  await captureEmail(page, server, 'failed', /couldn’t deliver/);
});

test('codes and account notices', async ({ page, server, account }) => {
  const email = 'anna.new@example.com';
  await account.call('POST', '/me/email/request', { email });
  await account.call('POST', '/me/email/verify', { email, code: await server.waitForCode(email) });
  await account.call('POST', '/me/deletion/code');

  await captureEmail(page, server, 'sign-in-code', /sign-in code/);
  await captureEmail(page, server, 'password-set', /password was set/);
  await captureEmail(page, server, 'new-address-code', /Confirm your new/);
  await captureEmail(page, server, 'address-changed', /address was changed/);
  await captureEmail(page, server, 'deletion-code', /code to delete/);
});
