import { randomUUID } from 'node:crypto';

import { draftCreation, draftDeletion } from '@daymark/domain';

import {
  captureScreen,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
} from '../support';
import { openTask } from '../support/editor';
import { addTasksToDeletedProject } from '../support/sync';

const LONG_NAME = 'Ask three venues for quotes that include lunch, parking and a projector for the afternoon';

test('Couldn’t sync', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await addTasksToDeletedProject(page, user, ['Book the coach', LONG_NAME]);
  await captureScreen(page, 'sync-status/rejected');

  await getButton(page, 'Discard').first().click();
  await captureScreen(page, 'sync-status/discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(getButton(page, 'Move to Inbox')).toHaveCount(1);
  await getButton(page, 'Move to Inbox').click();
  await expect(getVisibleText(page, 'Nothing left to sort out')).toBeVisible();
  await captureScreen(page, 'sync-status/empty');
});

test('Couldn’t sync on a small phone', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user, ...SMALL_PHONE_WITH_LARGE_TEXT });
  await addTasksToDeletedProject(page, user, ['Book the coach']);
  await captureScreen(page, 'sync-status/small-large-text');
});

test('Couldn’t sync with several edits of one task', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const taskId = randomUUID();
  await user.pushChanges([draftCreation('task', taskId, { name: 'Call supplier' })]);
  const page = await openDevice({ user });
  await openTask(page, 'Call supplier');
  await page.context().setOffline(true);
  for (const body of [
    'Ask about delivery dates.',
    'They close at five.',
    'Quote the January order.',
    'Left a message.',
  ]) {
    await getTextbox(page, 'Comment').fill(body);
    await getButton(page, 'Send comment').click();
    await expect(getTextbox(page, 'Comment')).toHaveValue('');
  }
  await getButton(page, 'Close').click();
  await user.pushChanges([draftDeletion('task', taskId)]);
  await page.context().setOffline(false);
  await getButton(page, /Couldn’t sync/).click();
  await captureScreen(page, 'sync-status/grouped');
});
