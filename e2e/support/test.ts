import { test as base, expect, type Page } from '@playwright/test';

import { Account } from './account';
import { DevServer } from './devServer';

export const DEMO_LOGIN = { email: 'anna@example.com', password: 'demo-password' };

interface Fixtures {
  /** A server with an empty database, whose clock starts at START_TIME. */
  server: DevServer;
  /** A new account named Anna with 3 free credits, for arranging data through the API. */
  account: Account;
}

export const test = base.extend<Fixtures, { serverProcess: DevServer }>({
  serverProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const server = await DevServer.start();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  server: async ({ serverProcess }, use) => {
    await serverProcess.reset({ withDemoData: false });
    await use(serverProcess);
  },
  account: async ({ server }, use) => {
    await use(await Account.create(server, 'sender@example.com'));
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  baseURL: ({}, use) => use(process.env.PREVIEW_URL),
  context: async ({ context, server }, use) => {
    await context.addInitScript(`globalThis.YEARPOST_API_URL = ${JSON.stringify(server.url)}`);
    await use(context);
  },
});

/** Opens the preview and signs in with a password. */
export async function signIn(page: Page, login: { email: string; password: string }) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByRole('textbox', { name: 'Email' }).last().fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Memories', exact: true })).toBeVisible();
}

/** Replaces all data with the demo family, and signs in to its account. */
export async function signInToDemo(page: Page, server: DevServer) {
  await server.reset({ withDemoData: true });
  await signIn(page, DEMO_LOGIN);
}

export { expect };
