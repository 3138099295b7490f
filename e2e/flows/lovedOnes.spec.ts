import { setDevice } from '../support/device';
import {
  CONTACT_WITH_CHOICES,
  getButton,
  getDialogField,
  getField,
  openLovedOnes,
  saveChild,
  saveChildWithHeldMemory,
  saveStaleLovedOne,
  startAdding,
} from '../support/lovedOnes';
import { expect, test } from '../support/test';

test(
  'a child needs a trusted contact before the save succeeds',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    await openLovedOnes(page, account);
    await startAdding(page, 'Add by hand');
    await getField(page, 'Name').fill('Mia');
    await page.getByRole('switch', { name: 'No email or phone yet' }).click();

    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Add at least one trusted contact.');
    expect(await account.call('GET', '/loved-ones')).toEqual({ items: [] });

    await getButton(page, 'Add myself').click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Mia, Via you/)).toBeVisible();
  },
);

test('pasted details are saved in normalized form', async ({ page, account }) => {
  await openLovedOnes(page, account);
  await startAdding(page, 'Add by hand');

  await getField(page, 'Name').fill('  Oma   Lise ');
  await getField(page, 'Email').fill('Lise <Lise+Kids@Example.com>');
  await getField(page, 'Mobile').fill('\u2068+49 (0)172\u00a01234567\u2069');
  await getButton(page, /^Birthday/).click();
  await page.getByRole('radio', { name: 'Dec' }).click();
  await getField(page, 'Day').fill('24');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Oma Lise, Birthday on 24 December, Email \+ text/)).toBeVisible();
  expect(await account.call('GET', '/loved-ones')).toMatchObject({
    items: [{ name: 'Oma Lise', email: 'lise+kids@example.com', mobileE164: '+491721234567' }],
  });
});

test('a misspelt email domain gets a suggestion', async ({ page, account }) => {
  await openLovedOnes(page, account);
  await startAdding(page, 'Add by hand');

  await getField(page, 'Email').fill('lise@gmial.com');

  await expect(page.getByText('Did you mean gmail.com?')).toBeVisible();
});

test('a new trusted contact is told about the role', async ({ page, account, server }) => {
  await openLovedOnes(page, account);
  await startAdding(page, 'Add a young child');
  await getField(page, 'Name').fill('Mia');
  await getButton(page, 'Add someone else').click();
  await getDialogField(page, 'Name').fill('Jonas');
  await getDialogField(page, 'Email').fill('jonas@example.com');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Send the message').click();

  await server.waitForText('jonas@example.com', /trusted contact for Mia/);
  await getButton(page, /^Mia/).click();
  await expect(page.getByText('Told on 10 Jan 2027')).toBeVisible();
});

test('a trusted contact can be picked from the contacts', async ({ page, account }) => {
  await saveChild(account);
  await openLovedOnes(page, account);
  await setDevice(page, { contacts: [CONTACT_WITH_CHOICES], permissions: { contacts: 'granted' } });
  await getButton(page, /^Mia/).click();

  await getButton(page, 'Pick from contacts').click();
  await getButton(page, 'Clara Lindqvist').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Not now').click();

  await expect(getButton(page, /Via Jonas and Clara Lindqvist/)).toBeVisible();
});

test('a child with a new address receives held and scheduled memories', async ({
  page,
  account,
  server,
}) => {
  await saveChildWithHeldMemory(account, server);
  await openLovedOnes(page, account);
  await getButton(page, /^Mia/).click();

  await page.getByRole('switch', { name: 'No email or phone yet' }).click();
  await getField(page, 'Email').fill('mia@example.com');
  await getButton(page, 'Save').click();
  await getButton(page, 'Pass on now').click();
  await server.waitForLink('mia@example.com');
  await server.setClock('2027-09-01T07:01:00Z');

  await expect.poll(() => server.listMessages('mia@example.com')).toHaveLength(2);
  expect(await server.listMessages('jonas@example.com')).toHaveLength(1);
});

test('only the picked contact leaves the phone', async ({ page, account }) => {
  const contacts = Array.from({ length: 5000 }, (_, index) => ({
    id: String(index),
    name: `Bystander ${index}`,
    emails: [`bystander${index}@example.com`],
    phoneNumbers: [],
  }));
  await openLovedOnes(page, account);
  await setDevice(page, { contacts: [...contacts, CONTACT_WITH_CHOICES] });
  const requestTexts: string[] = [];
  page.on('request', (request) => requestTexts.push(request.url() + request.postData()));

  await startAdding(page, 'Pick from contacts');
  await getButton(page, 'Continue').click();
  await getField(page, 'Search contacts').fill('lindq');
  await getButton(page, 'Clara Lindqvist').click();
  await page.getByRole('radio', { name: '+46 70 174 06 06' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Clara Lindqvist, Birthday on 24 December/)).toBeVisible();
  expect(requestTexts.join()).toContain('+46701740606');
  expect(requestTexts.join()).not.toMatch(/bystander|work\.example/i);
});

test('denying the contacts permission leads to entry by hand', async ({ page, account }) => {
  await openLovedOnes(page, account);
  await setDevice(page, { promptOutcome: 'denied' });
  await startAdding(page, 'Pick from contacts');

  await getButton(page, 'Continue').click();
  await expect(page.getByText('Yearpost won’t read your contacts.')).toBeVisible();
  await getButton(page, 'Enter details by hand').click();

  await expect(getField(page, 'Name')).toBeEditable();
});

test('a blocked deletion leads to the scheduled memories', async ({ page, account }) => {
  const { id: lovedOneId } = await account.saveLovedOne();
  await account.scheduleMemory({ lovedOneId, localDateTime: '2027-06-01T09:00', title: 'Summer' });
  await openLovedOnes(page, account);
  await getButton(page, /^Oma Lise/).click();

  await getButton(page, 'Delete loved one').click();
  await getButton(page, 'See the memories').click();

  await expect(getButton(page, /Summer/)).toBeVisible();
});

test('a loved one with no scheduled memory can be deleted', async ({ page, account }) => {
  await account.saveLovedOne();
  await openLovedOnes(page, account);
  await getButton(page, /^Oma Lise/).click();

  await getButton(page, 'Delete loved one').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(
    page.getByRole('heading', { name: 'Start with someone who matters to you' }),
  ).toBeVisible();
});

test('a save that fails offline succeeds after reconnecting', async ({
  page,
  account,
  context,
}) => {
  await openLovedOnes(page, account);
  await startAdding(page, 'Add by hand');
  await getField(page, 'Name').fill('Jonas');
  await getField(page, 'Email').fill('jonas@example.com');
  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("You're offline — try again.");

  await context.setOffline(false);
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Jonas, Email/)).toBeVisible();
});

test('confirming old details removes the "Still right?" prompt', async ({
  page,
  account,
  server,
}) => {
  await saveStaleLovedOne(account, server);
  await openLovedOnes(page, account);

  await getButton(page, 'Yes, still right').click();

  await expect(page.getByRole('heading', { name: 'Still right?' })).toBeHidden();
  expect(await account.call('GET', '/loved-ones')).toMatchObject({
    items: [{ needsDetailsCheck: false }],
  });
});
