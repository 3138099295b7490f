import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { DeviceContact } from '../../apps/mobile/src/services/contacts';
import type { Account } from './account';
import type { DevServer } from './devServer';
import { signIn } from './test';

export const CONTACT_WITH_CHOICES: DeviceContact = {
  id: 'clara',
  name: 'Clara Lindqvist',
  emails: ['clara@example.com', 'c.lindqvist@work.example'],
  phoneNumbers: [
    { number: '+46 8 465 004 12', isMobile: false },
    { number: '+46 70 174 06 05', isMobile: true },
    { number: '+46 70 174 06 06', isMobile: true },
  ],
  birthday: { month: 12, day: 24, year: 1604 },
};

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getDialogField(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('textbox', { name, exact: true });
}

export async function openLovedOnes(page: Page, account: Account) {
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Loved ones' }).click();
}

export async function startAdding(
  page: Page,
  method: 'Add by hand' | 'Add a young child' | 'Pick from contacts',
) {
  await getButton(page, 'Add a loved one').click();
  await getButton(page, method).click();
}

/** Creates Mia, aged 3, whose one trusted contact is Jonas at jonas@example.com. */
export function saveChild(account: Account) {
  return account.saveLovedOne({
    name: 'Mia',
    relationship: 'Daughter',
    birthday: { year: 2023, month: 5, day: 3 },
    noDirectContact: true,
    trustedContacts: [
      { id: randomUUID(), isSender: false, name: 'Jonas', email: 'jonas@example.com' },
    ],
  });
}

/** Creates Mia with one memory that Jonas holds and one that is still scheduled. */
export async function saveChildWithHeldMemory(account: Account, server: DevServer) {
  const { id: lovedOneId } = await saveChild(account);
  await account.scheduleMemory({ lovedOneId, localDateTime: '2027-02-01T09:00', title: 'Held' });
  await account.scheduleMemory({ lovedOneId, localDateTime: '2027-09-01T09:00', title: 'Later' });
  await server.setClock('2027-02-01T08:01:00Z');
  await server.waitForLink('jonas@example.com');
}

/** Creates Oma Lise, then moves the clock two years on, to three weeks before her memory. */
export async function saveStaleLovedOne(account: Account, server: DevServer) {
  const { id: lovedOneId } = await account.saveLovedOne({ mobileE164: '+4915123456780' });
  await account.buy('single');
  await account.scheduleMemory({ lovedOneId, localDateTime: '2029-02-01T09:00' });
  await server.setClock('2029-01-10T12:00:00Z');
}
