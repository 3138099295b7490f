import type { Page } from '@playwright/test';

import { getButton, getField, openLovedOnes } from '../support/lovedOnes';
import { expect, test } from '../support/test';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function getSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Add a loved one', includeHidden: true });
}

test.beforeEach(async ({ page, account }) => {
  await openLovedOnes(page, account);
  await getButton(page, 'Add a loved one').click();
});

test('a sheet is removed after its closing animation', async ({ page }) => {
  await getButton(page, 'Close').click();

  await expect(getSheet(page)).toHaveCount(0);
});

test('a dialog is removed after its closing animation', async ({ page }) => {
  await getButton(page, 'Add by hand').click();
  await getField(page, 'Name').fill('Mia');
  await getButton(page, 'Back').click();

  await getButton(page, 'Keep editing').click();

  await expect(page.getByText('Discard your changes?')).toHaveCount(0);
});

test('a swipe down closes a sheet', async ({ page }) => {
  const title = getSheet(page).getByRole('heading');
  await expect(getButton(page, /Add a young child/)).toBeInViewport({ ratio: 1 });
  await title.hover();
  const { x, y } = (await title.boundingBox())!;
  const handleY = y - 16;

  await page.mouse.move(x, handleY);
  await page.mouse.down();
  await page.mouse.move(x, page.viewportSize()!.height - 1, { steps: 10 });
  await page.mouse.up();

  await expect(getSheet(page)).toHaveCount(0);
});
