import { fillMemory, getButton } from '../support/composer';
import { expect, signIn, test } from '../support/test';

test('a birthday that is added from the schedule sheet becomes the date', async ({
  page,
  account,
}) => {
  await account.saveLovedOne();
  await signIn(page, account);
  await getButton(page, 'For a birthday').click();
  await fillMemory(page);
  await getButton(page, 'Schedule').click();

  await getButton(page, 'Add the birthday').click();
  await getButton(page, /^Birthday/).click();
  await page.getByRole('radio', { name: 'Dec' }).click();
  await page.getByRole('textbox', { name: 'Day', exact: true }).fill('24');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { name: /^Next birthday/ })).toBeChecked();
});
