import { expect, getVisibleText, test } from '../support';

test('1. a new account has an empty Inbox and a trial with 30 days left', async ({ openDevice }) => {
  const page = await openDevice();

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ada Lovelace');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('ada@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse battery');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(getVisibleText(page, 'Nothing here – add your first task.')).toBeVisible();
  await expect(getVisibleText(page, 'Trial · 30 days left')).toBeVisible();
});
