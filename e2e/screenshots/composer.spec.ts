import type { Page } from '@playwright/test';

import { readDemoPhoto, readDemoVoice, type Account } from '../support/account';
import { capture } from '../support/capture';
import {
  addPhotos,
  addVideo,
  chooseDate,
  CHUNK_URL,
  CONFIRM_URL,
  getBodyField,
  getButton,
  getTitleField,
  listDemoPhotos,
  pickPhotos,
  recordVoice,
  startRecording,
  waitUntilScheduled,
  writeMemory,
} from '../support/composer';
import { setDevice } from '../support/device';
import { stallServer } from '../support/home';
import { expect, signIn, test } from '../support/test';

const LETTER = {
  recipient: 'Mia',
  title: 'The day you turn eighteen',
  body: 'Dear Mia, today you are three and you insisted on wearing boots to bed. I want you to know what this summer sounded like.',
};

function saveChild(account: Account, name = 'Mia') {
  return account.saveLovedOne({
    name,
    relationship: 'Daughter',
    birthday: { year: 2023, month: 5, day: 3 },
    noDirectContact: true,
    trustedContacts: [
      { id: crypto.randomUUID(), isSender: true },
      { id: crypto.randomUUID(), isSender: false, name: 'Jonas', email: 'jonas@example.com' },
    ],
  });
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await capture(page, name);
}

test('the blank Composer and its sheets', async ({ page, account }) => {
  await saveChild(account);
  await account.saveLovedOne({ relationship: 'Grandmother' });
  await signIn(page, account);
  await getButton(page, 'New memory').click();
  await captureWhenVisible(page, 'Not sure how to start?', 'composer-blank');

  await getButton(page, 'Schedule').click();
  await captureWhenVisible(page, 'Give your memory a title.', 'composer-incomplete');

  await getButton(page, 'Choose who it’s for').click();
  await captureWhenVisible(page, 'Grandmother', 'composer-recipients');
  await page.getByRole('radio', { name: 'Mia' }).click();

  await getTitleField(page).fill(LETTER.title);
  await getButton(page, 'A hope for you').click();
  await expect(getBodyField(page)).toBeFocused();
  await page.keyboard.type('you still ');
  await page.getByRole('checkbox', { name: 'Italic' }).click();
  await page.keyboard.type('sing in the bath.');
  await captureWhenVisible(page, 'Draft saved', 'composer-formatting');

  await getButton(page, 'Add a video').click();
  await captureWhenVisible(page, 'Choose from your library', 'composer-video-source');
});

test('the Composer without loved ones, permissions or storage', async ({ page, account }) => {
  await signIn(page, account);
  await getButton(page, 'New memory').click();
  await getButton(page, 'Choose who it’s for').click();
  await captureWhenVisible(page, 'Add the person you’re writing to', 'composer-no-recipients');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await setDevice(page, { permissions: { microphone: 'undetermined', camera: 'denied' } });
  await getButton(page, 'Record your voice').click();
  await captureWhenVisible(page, 'Use the microphone?', 'composer-microphone-prompt');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Take a photo').click();
  await captureWhenVisible(page, 'The camera is turned off', 'composer-camera-denied');
  await getButton(page, 'Not now').click();

  await pickPhotos(page, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }]);
  await captureWhenVisible(page, 'One photo wasn’t added', 'composer-photo-refused');
  await getButton(page, 'OK').click();

  await setDevice(page, { isStorageFull: true });
  await pickPhotos(page, listDemoPhotos(1));
  await captureWhenVisible(page, 'Your phone is full', 'composer-storage-full');
  await getButton(page, 'OK').click();
  await getTitleField(page).fill(LETTER.title);
  await captureWhenVisible(page, 'Your latest changes aren’t saved', 'composer-not-saved');
});

test('a full memory from the Composer to the stamp', async ({ page, account }) => {
  await saveChild(account);
  await account.buy('monthly');
  await signIn(page, account);
  await writeMemory(page, LETTER);
  await addPhotos(page, 3);
  await addVideo(page, 5_000_000);
  await recordVoice(page, 161);
  await expect(page.getByText('Recording added.')).toBeHidden();
  await captureWhenVisible(page, 'Draft saved', 'composer-full');

  const setElapsedSec = await startRecording(page);
  await setElapsedSec(42);
  await captureWhenVisible(page, '0:42', 'composer-recording');
  await getButton(page, 'Stop and keep').click();
  await getButton(page, 'Remove recording 2').click();
  await captureWhenVisible(page, 'Recording removed.', 'composer-undo');

  await chooseDate(page, '18th birthday');
  await captureWhenVisible(page, 'long-range credits', 'schedule-options');
  await getButton(page, 'Change the time').click();
  await captureWhenVisible(page, 'Back to quick dates', 'schedule-custom');

  await page.route(/offset=[1-9]/, () => undefined);
  await getButton(page, 'Confirm').click();
  await captureWhenVisible(page, /^2\.\d of 5\.\d MB/, 'sending-uploading');

  await getButton(page, 'Cancel upload').click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(CHUNK_URL, (route) => route.abort());
  await getButton(page, 'Schedule').click();
  await getButton(page, 'Confirm').click();
  await captureWhenVisible(page, 'It hasn’t been sent yet', 'sending-failed');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await waitUntilScheduled(page);
  await capture(page, 'sending-done');
});

test('the longest name and title, and 20 photos', async ({ page, account }) => {
  const recipient = 'Maximiliane Wilhelmina Charlotte von Hohenberg-Schwarzenfels zu Lichtenau II';
  await saveChild(account, recipient);
  await signIn(page, account);
  const title = 'Everything I never managed to tell you in the car on the way to school, and more';
  await writeMemory(page, { ...LETTER, recipient, title });
  await addPhotos(page, 20);
  await getButton(page, 'Add photos').click();
  await captureWhenVisible(page, 'up to 20 photos', 'composer-photo-limit');

  await chooseDate(page, 'In 5 years');
  await captureWhenVisible(page, 'Needs a long-range credit', 'schedule-no-credit');
  await page.getByRole('radio', { name: /^Next year/ }).click();
  await getButton(page, 'Confirm').click();
  await waitUntilScheduled(page);
  await capture(page, 'sending-done-long-name');
});

test('a slow server and a credit that runs out', async ({ page, account, server }) => {
  const { id: lovedOneId } = await account.saveLovedOne();
  await account.buy('single');
  await signIn(page, account);
  await writeMemory(page);
  await stallServer(page, server, '/schedule/options');
  await getButton(page, 'Schedule').click();
  await captureWhenVisible(page, 'When should Oma Lise', 'schedule-loading');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await chooseDate(page, 'In 5 years');
  await expect(page.getByText('Uses your last long-range credit')).toBeVisible();
  await page.route(/\/schedule\/quote/, () => undefined);
  await account.scheduleMemory({ lovedOneId, localDateTime: '2035-01-10T09:00' });
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('radio', { name: /^Single memory/ })).toBeVisible();
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureWhenVisible(page, 'One credit to go', 'sending-no-credit');
});

test('a date that is refused', async ({ page, account, server, context }) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await writeMemory(page);

  await context.setOffline(true);
  await getButton(page, 'Schedule').click();
  await captureWhenVisible(page, "You're offline — try again.", 'schedule-offline');
  await context.setOffline(false);

  await page.getByRole('radio', { name: /^Pick a date/ }).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-10');
  await captureWhenVisible(page, 'at least 10 minutes', 'schedule-too-soon');

  await page.getByLabel('Time', { exact: true }).fill('14:00');
  await page.route(CONFIRM_URL, async (route) => {
    await server.setClock('2027-01-10T12:55:00Z');
    await route.continue();
  });
  await getButton(page, 'Confirm').click();
  await captureWhenVisible(page, 'Pick a new time', 'sending-too-soon');
});

test('an edit of a scheduled memory', async ({ page, account, server }) => {
  const { id: lovedOneId } = await account.saveLovedOne();
  await account.scheduleMemory({
    lovedOneId,
    localDateTime: '2027-06-21T09:00',
    title: 'For your first day of summer',
    files: [...(await readDemoPhoto(1)), ...(await readDemoPhoto(2)), await readDemoVoice()],
  });
  await signIn(page, account);
  await getButton(page, /For your first day of summer/)
    .first()
    .click();
  await getButton(page, 'Edit').click();
  await captureWhenVisible(page, 'They get the earlier version', 'composer-edit');

  await getButton(page, 'Photo 1 of 2').click({ delay: 800 });
  await captureWhenVisible(page, 'Move photo 1', 'composer-move-photo');
  await getButton(page, 'Move later').click();
  await getButton(page, 'Close').click();
  await captureWhenVisible(page, 'Save your changes?', 'composer-leave-edit');

  await server.setClock('2027-06-21T06:57:00Z');
  await getButton(page, /^Save changes/).click();
  await captureWhenVisible(page, 'You can keep your words and new files', 'sending-locked');
  await getButton(page, 'Back to the draft').click();
  await captureWhenVisible(page, 'can’t be changed any more', 'composer-locked');
});
