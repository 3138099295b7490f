import path from 'node:path';

import { expect, type Page, type ViewportSize } from '@playwright/test';

import { findAppViolations, findWebPageViolations } from './audit';
import { scaleText, setFontScale } from './fontScale';
import { SCREENSHOT_DIRECTORY } from './paths';

interface Variant {
  name: string;
  viewport: ViewportSize;
  colorScheme?: 'dark';
  fontScale?: number;
}

const PHONE = { width: 390, height: 844 };
// The last variant stays in effect for the rest of the test.
const COMMON_VARIANTS: Variant[] = [
  { name: 'dark', viewport: PHONE, colorScheme: 'dark' },
  { name: 'narrow', viewport: { width: 320, height: 640 } },
  { name: 'light', viewport: PHONE },
];
const LARGE_TEXT: Variant = {
  name: 'large-text',
  viewport: { width: 375, height: 812 },
  fontScale: 1.5,
};
const DESKTOP: Variant = { name: 'desktop', viewport: { width: 1280, height: 860 } };
const LAYOUT_DELAY_MS = 350;

/** A browser reports a new size or color scheme with its next frame, which is late under load. */
async function waitForLayout(page: Page): Promise<void> {
  await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Returns a function that undoes the variant's text scaling. */
async function applyVariant(page: Page, variant: Variant): Promise<() => Promise<void>> {
  const { viewport, colorScheme = 'light', fontScale } = variant;
  if (fontScale) await setFontScale(page, fontScale);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await waitForLayout(page);
  if (!fontScale) return async () => undefined;

  const restoreText = await scaleText(page, fontScale);
  await waitForLayout(page);
  return async () => {
    await restoreText();
    await setFontScale(page, 1);
    // A render during the next color scheme change would make the browser skip its change event.
    await waitForLayout(page);
  };
}

/**
 * Saves the page as screenshots/<variant>/<name>.png at 1.5 times the font size, in dark, at 320 pt
 * and in light, and fails the test if the audit of a variant finds a violation.
 * `isWebPage` replaces the large text with the desktop size and captures the whole length.
 */
export async function capture(page: Page, name: string, { isWebPage = false } = {}) {
  const findViolations = isWebPage ? findWebPageViolations : findAppViolations;
  for (const variant of [isWebPage ? DESKTOP : LARGE_TEXT, ...COMMON_VARIANTS]) {
    const restoreText = await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, variant.name, `${name}.png`),
      fullPage: isWebPage,
    });
    expect.soft(await findViolations(page), `audit of ${variant.name}/${name}`).toEqual([]);
    await restoreText();
  }
}
