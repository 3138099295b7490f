import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';

const PHONE = { width: 390, height: 844 };
const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', viewport: PHONE },
  { name: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { name: 'light', colorScheme: 'light', viewport: PHONE },
] as const;
const DESKTOP = {
  name: 'desktop',
  colorScheme: 'light',
  viewport: { width: 1280, height: 860 },
} as const;
const LAYOUT_DELAY_MS = 350;

/**
 * Saves the page as screenshots/<variant>/<name>.png in dark, at 320 pt and in light.
 * `isWebPage` adds the desktop size and captures the whole length of the page.
 */
export async function capture(page: Page, name: string, { isWebPage = false } = {}) {
  for (const variant of isWebPage ? [DESKTOP, ...VARIANTS] : VARIANTS) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize(variant.viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, variant.name, `${name}.png`),
      fullPage: isWebPage,
    });
  }
}
