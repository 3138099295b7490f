import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { components } from '../../apps/mobile/src/api/schema';
import {
  createStreamSecret,
  encryptPackages,
  type StreamSecret,
} from '../../apps/mobile/src/media/dare';
import { encryptBody } from '../../apps/mobile/src/media/encryptBody';
import { nodeCipher } from '../../apps/mobile/test/services/nodeCipher';
import type { DevServer } from './devServer';
import { getDemoMediaPath } from './paths';

type Schemas = components['schemas'];

export const TIME_ZONE = 'Europe/Berlin';

/** A file of a memory. It must fit one chunk of 8 MiB. */
export type MediaFile = Omit<Schemas['MediaDeclaration'], 'bytes' | 'key'> & { data: Uint8Array };

export interface MemoryOptions {
  lovedOneId: string;
  /** In Europe/Berlin, such as `2027-07-10T09:00`. */
  localDateTime: string;
  title?: string;
  /** One paragraph, or a whole ProseMirror document. */
  body?: string | object;
  files?: MediaFile[];
}

/** A signed-in account that arranges test data through the API. */
export class Account {
  readonly password = 'a-test-password';
  private accessToken = '';

  private constructor(
    private readonly server: DevServer,
    readonly email: string,
  ) {}

  static async create(server: DevServer, email: string, displayName = 'Anna') {
    const account = new Account(server, email);
    await account.call('POST', '/auth/code/request', { email });
    const code = await server.waitForCode(email);
    await account.authenticate('POST', '/auth/code/verify', { email, code, timeZone: TIME_ZONE });
    await account.authenticate('PUT', '/me/password', { password: account.password });
    await account.call('PATCH', '/me', { displayName });
    return account;
  }

  async call<Result>(method: string, route: string, body?: unknown) {
    const response = await this.server.call(method, route, body, {
      Authorization: `Bearer ${this.accessToken}`,
      ...(body instanceof Uint8Array && { 'Content-Type': 'application/octet-stream' }),
    });
    return (response.status === 204 ? undefined : await response.json()) as Result;
  }

  getCredits() {
    return this.call<Schemas['Credits']>('GET', '/credits');
  }

  getMemory(id: string) {
    return this.call<Schemas['Memory']>('GET', `/memories/${id}`);
  }

  buy(product: 'yearly' | 'monthly' | 'single') {
    const receipt = `dev:app.yearpost.${product}:${randomUUID()}`;
    return this.call<Schemas['Credits']>('POST', '/entitlements/verify', { receipt });
  }

  /** Creates or replaces a loved one. By default it is Oma Lise at lise@example.com. */
  saveLovedOne(input: Partial<Schemas['LovedOneInput']> = {}, id: string = randomUUID()) {
    return this.call<Schemas['LovedOne']>('PUT', `/loved-ones/${id}`, {
      name: 'Oma Lise',
      noDirectContact: false,
      email: input.noDirectContact ? undefined : 'lise@example.com',
      ...input,
    });
  }

  async scheduleMemory(options: MemoryOptions) {
    const { lovedOneId, localDateTime, title = 'A year from now', files = [] } = options;
    const id = randomUUID();
    const uploads = files.map((file) => ({ file, secret: createStreamSecret(nodeCipher) }));
    await this.call('POST', '/memories', {
      id,
      lovedOneId,
      title,
      body: await encryptBody(nodeCipher, buildDocument(options.body ?? 'I am thinking of you.')),
      media: uploads.map(({ file: { data, ...declaration }, secret }) => ({
        ...declaration,
        bytes: data.length,
        key: nodeCipher.encodeBase64(secret.key),
      })),
    });
    for (const { file, secret } of uploads) {
      await this.uploadFile(id, file, secret);
    }
    return this.call<Schemas['Memory']>('POST', `/memories/${id}/confirm`, {
      localDateTime,
      timeZone: TIME_ZONE,
    });
  }

  private async uploadFile(memoryId: string, file: MediaFile, secret: StreamSecret) {
    const part = { plaintext: file.data, firstSequenceNumber: 0, isFinal: true };
    const ciphertext = await encryptPackages(nodeCipher, secret, part);
    await this.call('PUT', `/memories/${memoryId}/media/${file.id}?offset=0`, ciphertext);
  }

  private async authenticate(method: string, route: string, body: unknown) {
    this.accessToken = (await this.call<Schemas['Tokens']>(method, route, body)).accessToken;
  }
}

/** Returns demo photo 1 to 6 with its thumbnail. */
export async function readDemoPhoto(photoNumber: number): Promise<MediaFile[]> {
  const photo = await readDemoFile(`photo-${photoNumber}.jpg`, 'photo', 'image/jpeg');
  const thumbnailName = `photo-${photoNumber}-thumbnail.jpg`;
  const thumbnail = await readDemoFile(thumbnailName, 'thumbnail', 'image/jpeg');
  return [
    { ...photo, width: 1600, height: 1200 },
    { ...thumbnail, width: 640, height: 480, thumbnailOf: photo.id },
  ];
}

export async function readDemoVoice(): Promise<MediaFile> {
  return { ...(await readDemoFile('voice.m4a', 'voice', 'audio/mp4')), durationSec: 12 };
}

export async function readDemoVideo(): Promise<MediaFile> {
  const video = await readDemoFile('video.mp4', 'video', 'video/mp4');
  return { ...video, durationSec: 6, width: 640, height: 360 };
}

async function readDemoFile(
  name: string,
  type: MediaFile['type'],
  contentType: MediaFile['contentType'],
) {
  return { id: randomUUID(), type, contentType, data: await readFile(getDemoMediaPath(name)) };
}

function buildDocument(body: string | object) {
  if (typeof body !== 'string') return body;
  return { type: 'doc', content: [{ type: 'paragraph', content: [{ type: 'text', text: body }] }] };
}
