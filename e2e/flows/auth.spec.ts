import type { Page } from '@playwright/test';

import { expect, getButton, getTextbox, getVisibleText, signIn, test } from '../support';
import { addTask } from '../support/editor';
import { addTasksToDeletedProject } from '../support/sync';

function expectInbox(page: Page) {
  return expect(getVisibleText(page, 'Trial · 30 days left')).toBeVisible();
}

test('a Google account signs in without a password', async ({ openDevice }) => {
  const page = await openDevice({ settings: { googleEmail: 'grace@example.com' } });

  await getButton(page, 'Continue with Google').click();

  await expectInbox(page);
});

test('a mailed code resets the password and signs the other device out', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const otherDevice = await openDevice({ user });
  const page = await openDevice();
  const findCode = async () => {
    const resetMail = (await server.listMails(user.email)).find((mail) => /password/i.test(mail.subject));
    return resetMail?.text.match(/\b[A-Z0-9]{8}\b/)?.[0] ?? '';
  };

  await getTextbox(page, 'E-mail').fill(user.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect.poll(findCode).not.toBe('');
  await getTextbox(page, 'Code').fill(await findCode());
  await getTextbox(page, 'New password').fill('a new passphrase');
  await getButton(page, 'Save and sign in').click();

  await expectInbox(page);
  await expect(getVisibleText(otherDevice, /You were signed out/)).toBeVisible({ timeout: 30_000 });
});

test('an edit made before the session ended uploads after the next sign-in', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await page.route('**/sync/push', (route) => route.fulfill({ status: 401, json: {} }));
  await getButton(page, 'Add task').click();
  await getTextbox(page, 'Task').fill('Book train');
  await getButton(page, 'Save task').click();
  await expect(getVisibleText(page, /You were signed out/)).toBeVisible();
  await page.unroute('**/sync/push');

  await signIn(page, user);

  await expect.poll(async () => (await user.pullRecords()).tasks).toMatchObject([{ name: 'Book train' }]);
});

test('the app opens on its stored tasks while the server is unreachable', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser() });
  await expectInbox(page);
  await page.route(`${server.url}/**`, (route) => route.abort());
  await addTask(page, 'Book train');

  await page.reload();

  await expect(getButton(page, 'Book train')).toBeVisible();
  await expect(getVisibleText(page, 'Reconnecting · 1 change waiting')).toBeVisible();
});

test('a task that could not sync moves to the Inbox', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await addTasksToDeletedProject(page, user, ['Book the venue']);

  await getButton(page, 'Move to Inbox').click();

  await expect
    .poll(async () => (await user.pullRecords()).tasks)
    .toContainEqual(expect.objectContaining({ name: 'Book the venue', projectId: null }));
});
