import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import { getDatabaseUrl, runMaintenanceStatement } from '../../scripts/prerequisites';
import { DEV_SERVER_BINARY } from './paths';

/** The server's clock at the start of each test. It keeps running from there. */
export const START_TIME = '2027-01-10T12:00:00Z';

export interface Message {
  channel: 'email' | 'sms';
  to: string;
  subject: string;
  text: string;
}

/** One dev server process with a database of its own. */
export class DevServer {
  private constructor(
    readonly url: string,
    readonly blobDirectory: string,
    readonly stop: () => Promise<void>,
  ) {}

  static async start() {
    const databaseName = `yearpost_e2e_${randomBytes(6).toString('hex')}`;
    const blobDirectory = await mkdtemp(path.join(tmpdir(), 'yearpost-e2e-'));
    const child = spawn(DEV_SERVER_BINARY, {
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(databaseName),
        BLOB_DIRECTORY: blobDirectory,
        PORT: '0',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const stop = async () => {
      child.kill('SIGKILL');
      await exited;
      await runMaintenanceStatement(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
      await rm(blobDirectory, { recursive: true });
    };

    for await (const line of createInterface(child.stdout)) {
      const url = /http:\/\/[^\s/]+/.exec(line)?.[0];
      if (url) return new DevServer(url, blobDirectory, stop);
    }
    await stop();
    throw new Error('The dev server exited before it printed its address.');
  }

  /** Empties the database and the captured messages, and sets the clock to START_TIME. */
  async reset({ withDemoData }: { withDemoData: boolean }) {
    await this.call('POST', '/dev/reset', { withDemoData, now: START_TIME });
  }

  /** Moves the clock, runs a scheduler pass and waits for its messages. */
  async setClock(now: string) {
    await this.call('PUT', '/dev/clock', { now });
  }

  async listMessages(to?: string) {
    const messages = (await (await this.call('GET', '/dev/messages')).json()) as Message[];
    return messages.filter((message) => to === undefined || message.to === to);
  }

  /** Waits for a message to `to` whose text matches `pattern`, and returns the newest match. */
  async waitForText(to: string, pattern: RegExp) {
    const findText = async () =>
      (await this.listMessages(to)).flatMap(({ text }) => pattern.exec(text)?.[0] ?? []).at(-1);
    await expect.poll(findText, { message: `a message to ${to} with ${pattern}` }).toBeDefined();
    return (await findText()) as string;
  }

  waitForCode(to: string) {
    return this.waitForText(to, /\b\d{6}\b/);
  }

  waitForLink(to: string) {
    return this.waitForText(to, /http:\S+\/m\/[\w-]+/);
  }

  /** Sends JSON and throws unless the status is 2xx. */
  async call(method: string, route: string, body?: unknown, headers?: Record<string, string>) {
    const response = await fetch(this.url + route, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${route} answered ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
