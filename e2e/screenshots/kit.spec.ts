import { findAppViolations } from '../support/audit';
import { capture } from '../support/capture';
import { getButton, getField } from '../support/lovedOnes';
import { expect, test } from '../support/test';

test('the launch view while the account loads', async ({ page, server, account }) => {
  await page.route(`${server.url}/**/me`, () => undefined);
  await page.goto('/');
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Use a password').click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Sign in').waitFor({ state: 'hidden' });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture(page, 'launch');
});

test.describe('the audit', () => {
  const SIZE = 'width: 44px; height: 44px';
  const CASES = [
    { html: `<div tabindex="0" style="${SIZE}">Save</div>`, expected: 'div "Save" has no role' },
    { html: `<button style="${SIZE}"></button>`, expected: 'button "" has no label' },
    {
      html: '<button style="width: 60px; height: 40px">Save</button>',
      expected: 'button "Save" is 60 by 40 pt',
    },
    {
      html: '<div dir="auto" style="width: 500px">Title</div>',
      expected: 'div "Title" overflows the screen',
    },
  ];

  for (const { html, expected } of CASES) {
    test(`reports that ${expected}`, async ({ page }) => {
      await page.setContent(html);

      expect(await findAppViolations(page)).toEqual([expected]);
    });
  }
});
