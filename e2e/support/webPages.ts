import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import {
  type Account,
  type MediaFile,
  type MemoryOptions,
  readDemoPhoto,
  readDemoVideo,
  readDemoVoice,
} from './account';
import type { DevServer } from './devServer';

export const DELIVERY = { localDateTime: '2041-05-03T09:00', instant: '2041-05-03T07:00:00Z' };
export const LETTER_TITLE = 'The day you turn eighteen';
export const MIA = { name: 'Mia', birthday: { day: 3, month: 5, year: 2023 } };

const LETTER_BODY = {
  type: 'doc',
  content: [
    buildParagraph(
      buildText('Dear Mia, today you are three and you '),
      buildText('insisted', 'italic'),
      buildText(' on wearing boots to bed. I want you to know what this winter sounded like.'),
    ),
    buildParagraph(buildText('When I asked what you would be at eighteen, you said:')),
    { type: 'blockquote', content: [buildParagraph(buildText('Taller than the fridge.'))] },
    buildParagraph(
      buildText('Whoever you have become, '),
      buildText('I am already proud of you.', 'bold'),
    ),
    buildParagraph(buildText('All my love,'), { type: 'hardBreak' }, buildText('Mama')),
  ],
};

function buildText(text: string, mark?: string) {
  return { type: 'text', text, marks: mark ? [{ type: mark }] : [] };
}

function buildParagraph(...content: object[]) {
  return { type: 'paragraph', content };
}

export async function readDemoPhotos(photoCount: number): Promise<MediaFile[]> {
  const photos = Array.from({ length: photoCount }, (_, index) => readDemoPhoto((index % 6) + 1));
  return (await Promise.all(photos)).flat();
}

/** Returns 3 photos, a recording and a video. */
export async function readEveryKindOfFile(): Promise<MediaFile[]> {
  const waveform = Array.from({ length: 64 }, (_, index) => 15 + ((index * index * 37) % 85));
  return [
    ...(await readDemoPhotos(3)),
    { ...(await readDemoVoice()), waveform },
    await readDemoVideo(),
  ];
}

/** Returns a 3-second QuickTime file with a generated gradient and a tone. */
export async function readQuickTimeVideo(codec: 'h264' | 'hevc'): Promise<MediaFile> {
  const data = await readFile(path.join(__dirname, `../testdata/${codec}.mov`));
  return { id: randomUUID(), type: 'video', contentType: 'video/quicktime', durationSec: 3, data };
}

export function buildTrustedContact(name: string, email: string) {
  return { id: randomUUID(), isSender: false, name, email };
}

/** Buys a credit and schedules a letter, by default to mia@example.com for her 18th birthday. */
export async function scheduleLetter(account: Account, options: Partial<MemoryOptions> = {}) {
  await account.buy('single');
  const lovedOneId =
    options.lovedOneId ?? (await account.saveLovedOne({ ...MIA, email: 'mia@example.com' })).id;
  return account.scheduleMemory({
    localDateTime: DELIVERY.localDateTime,
    title: LETTER_TITLE,
    body: LETTER_BODY,
    ...options,
    lovedOneId,
  });
}

/** Delivers a letter to mia@example.com, and returns the link in her email. */
export async function deliverLetter(
  server: DevServer,
  account: Account,
  options: Partial<MemoryOptions> = {},
) {
  await scheduleLetter(account, options);
  await server.setClock(DELIVERY.instant);
  return server.waitForLink('mia@example.com');
}

/** Delivers 3 letters for Mia to the trusted contact Jonas, and returns the newest one's link. */
export async function deliverLettersToTrustedContact(server: DevServer, account: Account) {
  const { id: lovedOneId } = await account.saveLovedOne({
    ...MIA,
    noDirectContact: true,
    trustedContacts: [buildTrustedContact('Jonas', 'jonas@example.com')],
  });
  await scheduleLetter(account, {
    lovedOneId,
    title: 'Your first day of school',
    localDateTime: '2029-08-20T09:00',
  });
  await scheduleLetter(account, {
    lovedOneId,
    title: 'Ten candles',
    localDateTime: '2033-05-03T09:00',
  });
  await scheduleLetter(account, { lovedOneId, files: await readDemoPhotos(2) });
  await server.setClock('2034-01-01T12:00:00Z');
  await server.setClock(DELIVERY.instant);
  return server.waitForLink('jonas@example.com');
}

/** Extracts a ZIP with `unzip`, and returns its output and the address of the extracted page. */
export function extractArchive(archivePath: string, outputDirectory: string) {
  const output = execFileSync('unzip', [archivePath, '-d', outputDirectory], {
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  return { output, indexUrl: pathToFileURL(path.join(outputDirectory, 'index.html')).href };
}

export async function getRecipientUrl(account: Account, memoryId: string) {
  return (await account.call<{ url: string }>('GET', `/memories/${memoryId}/link`)).url;
}
