import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/test';
import {
  deliverLetter,
  deliverLettersToTrustedContact,
  getRecipientUrl,
  readEveryKindOfFile,
  scheduleLetter,
} from '../support/webPages';

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

/** Checks the page with axe in both themes, and that it does not scroll sideways at 320 px. */
async function expectAccessiblePage(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations, `axe violations in ${colorScheme}`).toEqual([]);
  }
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
}

test('the recipient’s page is accessible', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account, { files: await readEveryKindOfFile() }));

  await expectAccessiblePage(page);
});

test('the lightbox is accessible', async ({ page, server, account }) => {
  await page.goto(await deliverLetter(server, account, { files: await readEveryKindOfFile() }));

  await page.getByRole('link', { name: 'Photo 1' }).click();

  await expectAccessiblePage(page);
});

test('the trusted contact’s page with a refused form is accessible', async ({
  page,
  server,
  account,
}) => {
  await page.goto(await deliverLettersToTrustedContact(server, account));

  await page.getByLabel('Mia’s email or mobile').fill('mia');
  await page.getByRole('button', { name: 'Forward this memory' }).click();

  await expect(page.getByRole('alert')).toBeInViewport();
  await expectAccessiblePage(page);
});

test('the “not yet” page and its card are accessible', async ({ page, account }) => {
  const memory = await scheduleLetter(account);

  await page.goto(await getRecipientUrl(account, memory.id));
  await expectAccessiblePage(page);
  await page.getByRole('link', { name: 'Keep it as a card' }).click();
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await expectAccessiblePage(page);
});

for (const route of ['/', '/terms', '/privacy', '/delete-account', '/m/unknown']) {
  test(`${route} is accessible`, async ({ page, server }) => {
    await page.goto(server.url + route);

    await expectAccessiblePage(page);
  });
}
