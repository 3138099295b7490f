import type { Page } from '@playwright/test';

import { expect, test } from '../support/test';
import {
  deliverLetter,
  deliverLettersToTrustedContact,
  extractArchive,
  LETTER_TITLE,
  readDemoPhotos,
  readEveryKindOfFile,
  readQuickTimeVideo,
} from '../support/webPages';

function getPlaybackTime(page: Page, element: 'audio' | 'video') {
  return page.locator(element).evaluate((media: HTMLMediaElement) => media.currentTime);
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false, contextOptions: { reducedMotion: 'reduce' } });

  test('the page shows the words, the photos and native players', async ({
    page,
    server,
    account,
  }) => {
    await page.goto(await deliverLetter(server, account, { files: await readEveryKindOfFile() }));

    await expect(page.getByRole('heading', { name: LETTER_TITLE })).toBeVisible();
    await expect(page.getByText('Written 10 January 2027, 14 years ago')).toBeVisible();
    await expect(page.getByText('on wearing boots to bed')).toBeVisible();
    await expect(page.getByRole('list', { name: 'Photos' }).getByRole('link')).toHaveCount(3);
    await expect(page.locator('audio[controls]')).toBeVisible();
    await expect(page.locator('video[controls]')).toBeVisible();
  });

  test('a recipient replies with a reaction and a note', async ({ page, server, account }) => {
    await page.goto(await deliverLetter(server, account));

    await page.getByRole('radio', { name: 'Love' }).check();
    await page.getByLabel('Your note').fill('I still have the boots.');
    await page.getByRole('button', { name: 'Send reply' }).click();

    await expect(page.getByRole('heading', { name: 'Your reply to Anna' })).toBeInViewport();
    await expect(page.getByText('I still have the boots.')).toBeVisible();
  });

  test('a refused reply keeps the reaction and the note', async ({ page, server, account }) => {
    const note = `\n${'😀'.repeat(501)}`;
    await page.goto(await deliverLetter(server, account));

    await page.getByRole('radio', { name: 'A hug' }).check();
    await page.getByLabel('Your note').fill(note);
    await page.getByRole('button', { name: 'Send reply' }).click();

    await expect(page.getByRole('alert')).toContainText('longer than 500 characters');
    await expect(page.getByLabel('Your note')).toHaveValue(note);
    await expect(page.getByRole('radio', { name: 'A hug' })).toBeChecked();
  });

  test('a trusted contact forwards every held memory in one message', async ({
    page,
    server,
    account,
  }) => {
    await page.goto(await deliverLettersToTrustedContact(server, account));

    await page.getByLabel('Mia’s email or mobile').fill('+49 (0)151 2345 6789');
    await page.getByRole('button', { name: 'Forward all 3 in one message' }).click();
    await page.goto(await server.waitForText('+4915123456789', /http:\S+/));

    await expect(
      page.getByRole('region', { name: 'More memories for you' }).getByRole('link'),
    ).toHaveCount(2);
    expect(await server.listMessages('+4915123456789')).toHaveLength(1);
  });

  test('a sender deletes the account on the web', async ({ page, server, account }) => {
    await page.goto(`${server.url}/delete-account`);

    await page.getByLabel('Your account’s email').fill(account.email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
    await page.getByLabel('Code').fill(await server.waitForCode(account.email));
    await page.getByRole('button', { name: 'Delete my account' }).click();

    await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  });
});

test('the first view is under 150 KB without media', async ({ page, server, account }) => {
  const url = await deliverLetter(server, account, { files: await readEveryKindOfFile() });
  const sizes: Promise<number>[] = [];
  page.on('response', (response) => {
    if (!response.url().includes('/media/'))
      sizes.push(response.body().then((body) => body.length));
  });

  await page.goto(url);
  await page.evaluate(() => document.fonts.ready);

  const byteCount = (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0);
  expect(byteCount).toBeGreaterThan(50_000);
  expect(byteCount).toBeLessThan(150_000);
});

test('the page requests only its own origin and breaks no policy', async ({
  page,
  server,
  account,
}) => {
  const url = await deliverLetter(server, account, { files: await readEveryKindOfFile() });
  const origins = new Set<string>();
  const errors: string[] = [];
  page.on('request', (request) => {
    // The browser draws its native player controls from data: URLs.
    if (!request.url().startsWith('data:')) origins.add(new URL(request.url()).origin);
  });
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));

  await page.goto(url);
  await page.getByRole('link', { name: 'Photo 1' }).click();

  expect([...origins]).toEqual([server.url]);
  expect(errors).toEqual([]);
});

test('the lightbox works by keyboard and returns the focus', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account, { files: await readDemoPhotos(3) }));
  const lightbox = page.getByRole('dialog', { name: 'Photo viewer' });

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(lightbox).toContainText('1 of 3');
  await page.keyboard.press('ArrowLeft');
  await expect(lightbox.getByRole('img', { name: 'Photo 3' })).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await page.keyboard.press('Escape');

  await expect(lightbox).toBeHidden();
  await expect(page.getByRole('link', { name: 'Photo 3' })).toBeFocused();
});

test('the voice player plays', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account, { files: await readEveryKindOfFile() }));

  await page.getByRole('button', { name: 'Play Recording 1' }).click();

  await expect.poll(() => getPlaybackTime(page, 'audio')).toBeGreaterThan(0);
});

test('the voice player starts from the chosen position', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account, { files: await readEveryKindOfFile() }));
  await page.getByRole('slider', { name: 'Position in Recording 1' }).fill('8');
  const firstUpdate = await page.locator('audio').evaluateHandle((audio: HTMLAudioElement) => ({
    position: new Promise<number>((resolve) => {
      audio.addEventListener('timeupdate', () => resolve(audio.currentTime));
    }),
  }));

  await page.getByRole('button', { name: 'Play Recording 1' }).click();

  expect(await firstUpdate.evaluate(({ position }) => position)).toBeGreaterThanOrEqual(8);
});

test('an H.264 QuickTime video plays', async ({ page, server, account }) => {
  await page.goto(
    await deliverLetter(server, account, { files: [await readQuickTimeVideo('h264')] }),
  );

  await page.getByRole('button', { name: 'Play Video 1' }).click();

  await expect.poll(() => getPlaybackTime(page, 'video')).toBeGreaterThan(0);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 320);
});

test('a video that the browser cannot decode offers a download', async ({
  page,
  server,
  account,
}) => {
  await page.goto(
    await deliverLetter(server, account, { files: [await readQuickTimeVideo('hevc')] }),
  );

  await expect(page.getByText('This browser can’t play Video 1.')).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download Video 1' }).click();

  expect((await download).suggestedFilename()).toBe('Video 01.mov');
});

test('the note counter counts an emoji as one character', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account));

  await page.getByLabel('Your note').fill('😀'.repeat(500));

  await expect(page.getByText('500 of 500')).toBeVisible();
});

test('the downloaded ZIP shows the memory offline', async ({
  page,
  context,
  server,
  account,
}, testInfo) => {
  const title = 'サンプル / Żółć: 1?';
  const outputDirectory = testInfo.outputPath('memory');
  await page.goto(
    await deliverLetter(server, account, { title, files: await readEveryKindOfFile() }),
  );
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download all' }).click();
  const { output, indexUrl } = extractArchive(await (await download).path(), outputDirectory);

  await context.setOffline(true);
  await page.goto(indexUrl);

  expect(output).toContain('サンプル Żółć 1.txt');
  await expect(page.getByRole('heading', { name: title })).toHaveCSS('font-family', /Newsreader/);
  await expect(page.getByRole('img', { name: 'Photo 3' })).toHaveJSProperty('naturalWidth', 1600);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
});
