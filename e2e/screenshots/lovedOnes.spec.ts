import { capture } from '../support/capture';
import { setDevice } from '../support/device';
import {
  CONTACT_WITH_CHOICES,
  getButton,
  getDialogField,
  getField,
  openLovedOnes,
  saveChildWithHeldMemory,
  saveStaleLovedOne,
  startAdding,
} from '../support/lovedOnes';
import { signInToDemo, test } from '../support/test';

test('the demo family', async ({ page, server }) => {
  await signInToDemo(page, server);
  await page.getByRole('tab', { name: 'Loved ones' }).click();
  await getButton(page, /^Mia/).waitFor();
  await capture(page, 'loved-ones');

  await getButton(page, /^Mia/).click();
  await capture(page, 'loved-one-child');
  await getButton(page, /^Birthday/).click();
  await capture(page, 'loved-one-birthday');
  await getButton(page, 'Done').click();
  await getButton(page, 'Delete loved one').click();
  await capture(page, 'loved-one-delete-blocked');
  await getButton(page, 'Close').click();

  await getButton(page, 'Back').click();
  await getButton(page, /^Oma Lise/).click();
  await capture(page, 'loved-one-adult');
});

test('adding by hand', async ({ page, account }) => {
  await openLovedOnes(page, account);
  await getButton(page, 'Add a loved one').waitFor();
  await capture(page, 'loved-ones-empty');
  await getButton(page, 'Add a loved one').click();
  await capture(page, 'loved-ones-add');

  await getButton(page, 'Add by hand').click();
  await capture(page, 'loved-one-new');
  await getField(page, 'Name').fill('June');
  await getField(page, 'Mobile').fill('+1 213 373 4253');
  await getButton(page, 'Save').click();
  await capture(page, 'loved-one-number-outside-europe');
  await getButton(page, 'Back').click();
  await capture(page, 'loved-one-discard');
});

test('adding a child', async ({ page, account }) => {
  await openLovedOnes(page, account);
  await startAdding(page, 'Add a young child');
  await getField(page, 'Name').fill('Mia');
  await getButton(page, 'Save').click();
  await capture(page, 'loved-one-trusted-required');

  await getButton(page, 'Add myself').click();
  await page.getByText('Add a second person?').scrollIntoViewIfNeeded();
  await capture(page, 'loved-one-suggest-second');

  await getButton(page, 'Add someone else').click();
  await getDialogField(page, 'Name').fill('Jonas');
  await getDialogField(page, 'Email').fill('jonas@example.com');
  await getDialogField(page, 'Mobile').fill('+49 1512 3456789');
  await capture(page, 'loved-one-trusted-contact');

  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Send the message').waitFor();
  await capture(page, 'loved-one-let-them-know');
});

test('a child gets an address', async ({ page, account, server }) => {
  await saveChildWithHeldMemory(account, server);
  await openLovedOnes(page, account);
  await getButton(page, /^Mia/).click();
  await page.getByRole('switch').click();
  await getField(page, 'Email').fill('mia@example.com');
  await capture(page, 'loved-one-own-address');

  await getButton(page, 'Save').click();
  await getButton(page, 'Pass on now').waitFor();
  await capture(page, 'loved-one-pass-on');
});

test('old details and a long name', async ({ page, account, server }) => {
  await saveStaleLovedOne(account, server);
  await account.saveLovedOne({
    name: 'Maximiliane Friederike von Hohenzollern-Sigmaringen',
    relationship: 'Great-great-grandmother',
    email: 'maximiliane.friederike.von.hohenzollern@example.com',
  });
  await openLovedOnes(page, account);
  await getButton(page, /^Maximiliane/).waitFor();
  await capture(page, 'loved-ones-still-right');

  await getButton(page, /^Maximiliane/).click();
  await getButton(page, 'Delete loved one').click();
  await capture(page, 'loved-one-delete');
});

test('the contact picker', async ({ page, account }) => {
  await openLovedOnes(page, account);
  await setDevice(page, { promptOutcome: 'denied' });
  await startAdding(page, 'Pick from contacts');
  await getButton(page, 'Continue').waitFor();
  await capture(page, 'contacts-prompt');
  await getButton(page, 'Continue').click();
  await capture(page, 'contacts-denied');

  await getButton(page, 'Back').click();
  await startAdding(page, 'Pick from contacts');
  await capture(page, 'contacts-blocked');

  await getButton(page, 'Open Settings').click();
  await capture(page, 'contacts');
  await getField(page, 'Search contacts').fill('Xavier');
  await capture(page, 'contacts-no-match');

  await getButton(page, 'Back').click();
  await setDevice(page, { contacts: [CONTACT_WITH_CHOICES], permissions: { contacts: 'limited' } });
  await startAdding(page, 'Pick from contacts');
  await capture(page, 'contacts-limited');
  await getButton(page, 'Clara Lindqvist').click();
  await capture(page, 'contacts-choice');
});

test('the list while loading and after a failure', async ({ page, account }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/loved-ones', (route) => failure.then(() => route.abort()));
  await openLovedOnes(page, account);
  await capture(page, 'loved-ones-loading');

  failRequests();
  await getButton(page, 'Try again').waitFor();
  await capture(page, 'loved-ones-error');
});
