import { expect, getButton, getTextbox, getVisibleText, openMoreEntry, test } from '../support';
import {
  AFTER_TRIAL_TIME,
  FIVE_PROJECT_NAMES,
  listActiveProjectNames,
  registerUserWithProjects,
} from '../support/accounts';

test('an upgrade restores the projects that a downgrade archived', async ({ server, openDevice }) => {
  const user = await registerUserWithProjects(server, FIVE_PROJECT_NAMES);
  await server.setTime(AFTER_TRIAL_TIME);
  const page = await openDevice({ user });
  await page.getByRole('checkbox', { name: 'Keep Hiring' }).click();
  await getButton(page, 'Keep 1 and archive 4').click();
  await expect.poll(() => listActiveProjectNames(user)).toEqual(['Hiring']);

  await openMoreEntry(page, 'Settings');
  await getButton(page, 'Upgrade').click();
  await getButton(page, /^Continue · /).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();

  await expect(getVisibleText(page, 'Premium plan')).toBeVisible();
  await expect.poll(() => listActiveProjectNames(user)).toHaveLength(5);
});

test('the mailed code verifies the address', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await expect.poll(() => server.listMails(user.email)).toHaveLength(1);
  const [{ text }] = await server.listMails(user.email);
  await openMoreEntry(page, 'Settings');
  await getButton(page, 'Verify e-mail address').click();

  await getTextbox(page, 'Code').fill(text.match(/^[A-Z0-9]{8}$/m)[0]);
  await getButton(page, 'Verify').click();

  await expect(getVisibleText(page, 'Address verified')).toBeVisible();
  await expect(getButton(page, 'Verify e-mail address')).toBeHidden();
});

test('deleting the account removes it from the server and the phone', async ({ server, openDevice }) => {
  const user = await registerUserWithProjects(server, ['Confidential merger']);
  const page = await openDevice({ user });
  await openMoreEntry(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, '1 project that you own')).toBeVisible();

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(user.callApi('GET', '/account')).rejects.toThrow('401');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Confidential merger');
});
