import { randomUUID } from 'node:crypto';

import { draftCreation, draftDeletion } from '@daymark/domain';

import { captureScreen, expect, getButton, openTab, SMALL_PHONE_WITH_LARGE_TEXT, test } from '../support';
import { pushTasks, selectByLongPress } from '../support/tasks';

test('Today and More', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openTab(page, 'Today');
  await expect(getButton(page, 'Review homepage copy')).toBeVisible();
  await captureScreen(page, 'today/filled');

  await page.getByRole('button', { name: 'I have 15 minutes' }).click();
  await captureScreen(page, 'today/narrowed');

  await page.getByRole('button', { name: 'Today options' }).click();
  await captureScreen(page, 'today/menu');
  await page.getByRole('button', { name: 'Include everyone’s tasks' }).click();

  await openTab(page, 'More');
  await captureScreen(page, 'more/filled');
});

test('Today over capacity', async ({ server, openDevice }) => {
  const user = await server.getSeededUser('maya');
  await pushTasks(user, [
    { name: 'Write the quarterly summary', deadline: '2027-01-11', timeNeededMin: 120 },
    { name: 'Sort the receipts', deadline: '2027-01-11', timeNeededMin: 90 },
    { name: 'Answer the survey', deadline: '2027-01-11' },
  ]);
  const page = await openDevice({ user });
  await openTab(page, 'Today');
  await expect(page.getByRole('button', { name: 'Fit my day' })).toBeVisible();
  await captureScreen(page, 'today/over-capacity');

  await getButton(page, 'Review homepage copy').hover();
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'today/scrolled');

  await page.getByRole('button', { name: 'Fit my day' }).click();
  await captureScreen(page, 'today/fit-my-day');
});

test('Today on a small phone', async ({ server, openDevice }) => {
  const user = await server.getSeededUser('maya');
  await pushTasks(user, [{ name: 'Write the quarterly summary', deadline: '2027-01-11', timeNeededMin: 120 }]);
  const page = await openDevice({ user, ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openTab(page, 'Today');
  await captureScreen(page, 'today/small-large-text');

  await page.getByRole('button', { name: 'Fit my day' }).click();
  await captureScreen(page, 'today/fit-my-day-small-large-text');
});

test('Today with a read-only task and a refused change', async ({ server, openDevice }) => {
  const user = await server.getSeededUser('rosa');
  const projectId = randomUUID();
  await user.pushChanges([draftCreation('project', projectId, { name: 'Offsite', color: 'green' })]);
  await pushTasks(user, [{ name: 'Book the venue', deadline: '2027-01-11', timeNeededMin: 30 }]);
  const page = await openDevice({ user });
  await openTab(page, 'Today');
  await page.context().setOffline(true);
  await selectByLongPress(page, 'Book the venue');
  await page.getByRole('button', { name: 'Move', exact: true }).click();
  await page.getByRole('button', { name: 'Offsite' }).click();
  await user.pushChanges([draftDeletion('project', projectId)]);
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Couldn’t sync 1 change' })).toBeVisible();
  await captureScreen(page, 'today/refused');

  await page.getByRole('button', { name: 'Today options' }).click();
  await page.getByRole('button', { name: 'Include everyone’s tasks' }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await getButton(page, 'Review homepage copy').hover();
  await page.mouse.wheel(0, 450);
  await captureScreen(page, 'today/refused-and-read-only');
});
