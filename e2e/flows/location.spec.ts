import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { containsBytes, LOCATION } from '../../apps/mobile/test/media/bytes';
import { hashBytes } from '../../apps/mobile/test/media/dare';
import { buildExif, buildSegment } from '../../apps/mobile/test/media/jpeg';
import { buildBox, buildMp4 } from '../../apps/mobile/test/media/mp4';
import {
  confirmSchedule,
  getButton,
  listScheduledMemories,
  pickPhotos,
  waitUntilScheduled,
  writeMemory,
} from '../support/composer';
import type { DevServer } from '../support/devServer';
import { getDemoMediaPath } from '../support/paths';
import { expect, signIn, test } from '../support/test';

const ROTATE_CLOCKWISE = 6;

test.beforeEach(async ({ page, account }) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await writeMemory(page);
});

/** A 1600x1200 photo with a location in its GPS tags, its XMP data and a trailer. */
async function buildPhotoWithLocation() {
  const photo = await readFile(getDemoMediaPath('photo-1.jpg'));
  const buffer = Buffer.concat([
    photo.subarray(0, 2),
    buildExif(ROTATE_CLOCKWISE),
    buildSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', LOCATION),
    photo.subarray(2),
    Buffer.from(LOCATION),
  ]);
  return { name: 'Our house.jpg', mimeType: 'image/jpeg', buffer };
}

async function addPhotoWithLocation(page: Page) {
  await pickPhotos(page, [await buildPhotoWithLocation()]);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
}

async function deliverAndOpen(page: Page, server: DevServer) {
  await confirmSchedule(page);
  await waitUntilScheduled(page);
  await server.setClock('2028-01-11T00:00:00Z');
  await page.goto(await server.waitForLink('lise@example.com'));
}

async function fetchAttribute(page: Page, element: Locator, attribute: string) {
  const url = new URL((await element.getAttribute(attribute)) ?? '', page.url());
  const response = await page.request.get(url.href, { failOnStatusCode: true });
  return response.body();
}

function expectCleanJpeg(bytes: Uint8Array) {
  expect(containsBytes(bytes, [0xff, 0xd8, 0xff])).toBe(true);
  const traces = [LOCATION, 'Exif\0\0', 'ns.adobe.com', 'Our house'];
  expect(traces.filter((trace) => containsBytes(bytes, trace))).toEqual([]);
}

test(
  'a photo with GPS data has none when it is downloaded from the open page',
  { tag: '@acceptance' },
  async ({ page, server }) => {
    await addPhotoWithLocation(page);

    await deliverAndOpen(page, server);

    const downloads = [
      await fetchAttribute(page, page.locator('a[data-download-url]'), 'data-download-url'),
      // The archive stores media uncompressed, so a scan of its bytes covers the photo.
      await fetchAttribute(page, page.getByRole('link', { name: /^Download all/ }), 'href'),
    ];
    downloads.forEach(expectCleanJpeg);
  },
);

test('the thumbnail of a photo with GPS data has none', async ({ page, account }) => {
  await addPhotoWithLocation(page);

  await confirmSchedule(page);
  await waitUntilScheduled(page);

  const [memory] = await listScheduledMemories(account);
  const response = await page.request.get(memory?.media[0]?.thumbnailUrl ?? '');
  expectCleanJpeg(await response.body());
});

test('a photo that was taken sideways arrives upright', async ({ page, server }) => {
  await addPhotoWithLocation(page);

  await deliverAndOpen(page, server);

  const photo = page.locator('a[data-download-url] img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  await expect(photo).toHaveJSProperty('naturalHeight', 1600);
});

test('a video of several chunks arrives with only its location overwritten', async ({
  page,
  server,
}) => {
  const videoSamples = [randomBytes(3_000_000), randomBytes(2_000_000)];
  const zeros = new Uint8Array(LOCATION.length);
  const original = buildMp4({
    videoSamples,
    insert: { betweenChunks: LOCATION, moov: buildBox('udta', LOCATION) },
  });
  const expected = buildMp4({
    videoSamples,
    insert: { betweenChunks: zeros, moov: buildBox('free', zeros) },
  });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a video').click();
  await getButton(page, /^Choose from your library/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'video.mp4', mimeType: 'video/mp4', buffer: Buffer.from(original) });
  await expect(getButton(page, 'Play video 1')).toBeVisible();

  await deliverAndOpen(page, server);

  const actual = await fetchAttribute(page, page.locator('video'), 'src');
  expect(hashBytes(actual)).toBe(hashBytes(expected));
});
