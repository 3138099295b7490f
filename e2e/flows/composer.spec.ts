import {
  addPhotos,
  addVideo,
  confirmSchedule,
  getBodyField,
  getButton,
  getTitleField,
  listDemoPhotos,
  listScheduledMemories,
  openDraft,
  pickPhotos,
  recordVoice,
  startRecording,
  waitUntilScheduled,
  writeMemory,
} from '../support/composer';
import { expect, signIn, test } from '../support/test';

test.beforeEach(async ({ page, account }) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await writeMemory(page);
});

test(
  'a draft with 20 photos refuses one more with a limit message',
  { tag: '@acceptance' },
  async ({ page }) => {
    await addPhotos(page, 20);

    await getButton(page, 'Add photos').click();

    await expect(page.getByText('A memory can hold up to 20 photos.')).toBeVisible();
    await expect(page.getByText('20 of 20')).toBeVisible();
  },
);

test('a pick that overshoots keeps the photos that fit and says so', async ({ page }) => {
  await pickPhotos(page, listDemoPhotos(22));

  await expect(page.getByText('so the last 2 weren’t added')).toBeVisible();
  await expect(page.getByText('20 of 20', { exact: true })).toBeVisible();
});

test(
  'with 14:50 of voice, a further recording stops at 15:00',
  { tag: '@acceptance' },
  async ({ page }) => {
    await recordVoice(page, 890);
    await expect(page.getByText('14:50 of 15:00', { exact: true })).toBeVisible();

    const setElapsedSec = await startRecording(page);
    await setElapsedSec(25);

    await expect(page.getByRole('timer')).toBeHidden();
    await expect(page.getByText('15:00 of 15:00', { exact: true })).toBeVisible();
  },
);

test('voice and video are delivered and play', async ({ page, server }) => {
  await addVideo(page);
  await recordVoice(page, 3);
  await confirmSchedule(page);
  await waitUntilScheduled(page);

  await server.setClock('2028-01-10T08:00:00Z');
  await page.goto(await server.waitForLink('lise@example.com'));

  for (const tagName of ['audio', 'video']) {
    const isPlaying = await page.locator(tagName).evaluate(async (element: HTMLMediaElement) => {
      element.muted = true;
      await element.play();
      return !element.paused;
    });
    expect(isPlaying, tagName).toBe(true);
  }
});

test('formatting from the toolbar reaches the scheduled memory', async ({ page, account }) => {
  await getBodyField(page).press('ControlOrMeta+a');
  await page.getByRole('checkbox', { name: 'Bold' }).click();
  await confirmSchedule(page);
  await waitUntilScheduled(page);

  const [memory] = await listScheduledMemories(account);

  expect(memory?.body).toMatchObject({
    content: [{ content: [{ text: 'I am thinking of you.', marks: [{ type: 'bold' }] }] }],
  });
});

test('a text of 100,000 characters is scheduled whole', async ({ page, account }) => {
  const text = 'Żółć 😀 <b>'.repeat(10_000);
  await getBodyField(page).fill(text);
  await confirmSchedule(page);
  await waitUntilScheduled(page);

  const [memory] = await listScheduledMemories(account);

  expect(memory?.body).toMatchObject({ content: [{ content: [{ text }] }] });
});

test('a photo that is added below a long text scrolls into view', async ({ page }) => {
  await getBodyField(page).fill('A long letter. '.repeat(300));
  await getButton(page, 'Finish writing').click();
  await getTitleField(page).scrollIntoViewIfNeeded();

  await addPhotos(page, 1);

  await expect(getButton(page, 'Photo 1 of 1')).toBeInViewport();
});

test('a dragged photo moves to where it is dropped', async ({ page }) => {
  await addPhotos(page, 3);
  const getSource = (name: string) => getButton(page, name).locator('img').getAttribute('src');
  const expected = await getSource('Photo 1 of 3');

  await getButton(page, 'Photo 1 of 3').hover();
  const target = (await getButton(page, 'Photo 3 of 3').boundingBox())!;
  const restingBox = await getButton(page, 'Photo 1 of 3').boundingBox();
  await page.mouse.down();
  await expect.poll(() => getButton(page, 'Photo 1 of 3').boundingBox()).not.toEqual(restingBox);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();

  await expect.poll(() => getSource('Photo 3 of 3')).toBe(expected);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a draft written offline survives a restart with its photo', async ({ page, context }) => {
  await context.setOffline(true);
  await getBodyField(page).fill('Written on the train.');
  await addPhotos(page, 1);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await context.setOffline(false);

  await page.reload();
  await openDraft(page);

  await expect(getTitleField(page)).toHaveValue('A year from now');
  await expect(getBodyField(page)).toHaveText('Written on the train.');
  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toBeAttached();
});

test('a draft survives an expired sign-in', async ({ page, account }) => {
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.route(/\/(schedule\/options|auth\/refresh)$/, (route) =>
    route.fulfill({
      status: 401,
      json: { title: 'Expired', status: 401, code: 'unauthenticated' },
    }),
  );
  await getButton(page, 'Schedule').click();
  await expect(getButton(page, 'Use a password')).toBeVisible();

  await signIn(page, account);
  await openDraft(page);

  await expect(getBodyField(page)).toHaveText('I am thinking of you.');
});

test('a loved one added from the Composer becomes the recipient', async ({ page }) => {
  await getButton(page, /Change recipient/).click();
  await getButton(page, 'Add a loved one').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Jonas');
  await page.getByRole('textbox', { name: 'Email' }).fill('jonas@example.com');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^To Jonas/)).toBeVisible();
  await expect(getBodyField(page)).toHaveText('I am thinking of you.');
});
