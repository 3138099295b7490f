import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { buildBox } from '../../apps/mobile/test/media/mp4';
import type { components } from '../../apps/mobile/src/api/schema';
import type { Account } from './account';
import { setDevice } from './device';
import { getDemoMediaPath } from './paths';

export const CHUNK_URL = /\/memories\/[\w-]+\/media\//;
export const CONFIRM_URL = /\/memories\/[\w-]+\/confirm$/;

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTitleField(page: Page) {
  return page.getByRole('textbox', { name: 'Title' });
}

export function getBodyField(page: Page) {
  return page.getByRole('textbox', { name: 'Your words' });
}

/** Fills in the open Composer. */
export async function fillMemory(
  page: Page,
  { recipient = 'Oma Lise', title = 'A year from now', body = 'I am thinking of you.' } = {},
) {
  await getButton(page, 'Choose who it’s for').click();
  await page.getByRole('radio', { name: recipient }).click();
  await getTitleField(page).fill(title);
  await getBodyField(page).fill(body);
  await getButton(page, 'Finish writing').click();
}

/** Opens the Composer from Home and fills it in. */
export async function writeMemory(page: Page, content?: Parameters<typeof fillMemory>[1]) {
  await getButton(page, 'New memory').click();
  await fillMemory(page, content);
}

export async function openDraft(page: Page, title = 'A year from now') {
  await page.getByRole('tab', { name: /^Drafts/ }).click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

async function pickFiles(page: Page, buttonName: string | RegExp, files: string[] | PickedFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export function listDemoPhotos(count: number) {
  return Array.from({ length: count }, (_, index) =>
    getDemoMediaPath(`photo-${(index % 6) + 1}.jpg`),
  );
}

export function pickPhotos(page: Page, files: string[] | PickedFile[]) {
  return pickFiles(page, 'Add photos', files);
}

/** Adds `count` demo photos to a draft that has none, and waits for the import. */
export async function addPhotos(page: Page, count: number) {
  await pickPhotos(page, listDemoPhotos(count));
  await expect(getButton(page, `Photo ${count} of ${count}`)).toBeVisible();
  await expect(page.getByText('Removing location')).toBeHidden();
}

/** Adds the demo video. `paddingBytes` of free space make its upload span several chunks. */
export async function addVideo(page: Page, paddingBytes = 0) {
  const video = await readFile(getDemoMediaPath('video.mp4'));
  const buffer = Buffer.concat([video, buildBox('free', new Uint8Array(paddingBytes))]);
  await getButton(page, 'Add a video').click();
  await pickFiles(page, /^Choose from your library/, [
    { name: 'video.mp4', mimeType: 'video/mp4', buffer },
  ]);
  await expect(getButton(page, 'Play video 1')).toBeVisible();
  await expect(page.getByText('Removing location')).toBeHidden();
}

/** Starts a recording with the page's clock stopped. The result sets the elapsed seconds. */
export async function startRecording(page: Page) {
  const startTime = Date.now();
  await setDevice(page, { permissions: { microphone: 'granted' } });
  await page.clock.setFixedTime(startTime);
  await getButton(page, 'Record your voice').click();
  await expect(page.getByRole('timer')).toHaveText('0:00');
  // The browser's recorder yields no file until it has audio, which shows as bars of unequal height.
  const bars = page.getByRole('img', { name: 'Microphone level' }).locator('div');
  await expect
    .poll(() => bars.evaluateAll((all) => new Set(all.map((bar) => bar.clientHeight)).size))
    .toBeGreaterThan(3);
  return (elapsedSec: number) => page.clock.setFixedTime(startTime + elapsedSec * 1000);
}

export async function recordVoice(page: Page, durationSec: number) {
  const setElapsedSec = await startRecording(page);
  await setElapsedSec(durationSec);
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await getButton(page, 'Stop and keep').click();
  await expect(page.getByRole('timer')).toBeHidden();
}

/** Opens the schedule sheet and selects a quick option. */
export async function chooseDate(page: Page, option = 'Next year') {
  await getButton(page, 'Schedule').click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
}

export async function confirmSchedule(page: Page, option?: string) {
  await chooseDate(page, option);
  await getButton(page, 'Confirm').click();
}

export async function waitUntilScheduled(page: Page) {
  await expect(page.getByRole('heading', { name: 'Sealed and on its way' })).toBeVisible();
}

export async function listScheduledMemories(account: Account) {
  const page = await account.call<components['schemas']['MemoryPage']>(
    'GET',
    '/memories?view=scheduled',
  );
  return Promise.all(page.items.map(({ id }) => account.getMemory(id)));
}
