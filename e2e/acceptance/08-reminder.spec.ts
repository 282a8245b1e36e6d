import type { Page } from '@playwright/test';

import { expect, getButton, test } from '../support';
import { getNotification, listDeliveredTitles, listScheduledTitles } from '../support/device';
import { addTask, openTask } from '../support/editor';

/** Leaves Task detail open, at 10:00 with a reminder at 10:01. */
async function addTaskWithReminder(page: Page) {
  await addTask(page, 'Call supplier');
  await openTask(page, 'Call supplier');
  await getButton(page, /^Reminder/).click();
  await getButton(page, 'Choose a time').click();
  await page.clock.setSystemTime('2027-01-11T10:00:00Z');
  await page.getByLabel('Reminder time').fill('10:01');
  await getButton(page, 'Set reminder').click();
  await expect.poll(() => listScheduledTitles(page)).toEqual(['Call supplier']);
}

test('8. a reminder set 1 minute ahead arrives', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser() });
  await addTaskWithReminder(page);
  await expect(getNotification(page)).toBeHidden();

  await page.clock.fastForward('01:00');

  await expect(getNotification(page)).toContainText('Call supplier');
});

test('8. no reminder arrives for a task that was completed beforehand', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser() });
  await addTaskWithReminder(page);

  await page.getByRole('checkbox', { name: 'Completed' }).click();
  await expect.poll(() => listScheduledTitles(page)).toEqual([]);
  await page.clock.fastForward('02:00');

  expect(await listDeliveredTitles(page)).toEqual([]);
});
