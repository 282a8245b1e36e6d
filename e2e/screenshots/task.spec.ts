import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { draftCreation } from '@daymark/domain';
import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
  type TestUser,
} from '../support';
import { attachFile, dismissSheet, openTask } from '../support/editor';

const PICKER_BUTTONS = {
  deadline: /^Deadline,/,
  'time-needed': /^Change time needed,/,
  project: /^Change project,/,
  reminder: /^Reminder,/,
  repeat: /^Repeat,/,
  categories: /^Categories,/,
  assignee: /^Assignee,/,
  actions: /^More actions/,
};

const PDF_FILE = { name: 'signed-lease.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(1_200_000) };

function openTaskLink(page: Page, taskId: string) {
  return page.evaluate((url) => window.daymarkDev.openLink(url), `daymark://task/${taskId}`);
}

async function createOverdueRepeat(user: TestUser) {
  const repeat = { freq: 'weekly', interval: 1, weekdays: null, until: null, timeZone: 'America/New_York' } as const;
  await user.pushChanges([
    draftCreation('task', randomUUID(), { name: 'Send the timesheet', deadline: '2026-12-25', repeat }),
  ]);
}

test('task detail and its pickers', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openTab(page, 'Today');
  await openTask(page, 'Review homepage copy');
  await captureScreen(page, 'task/filled');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'task/comments');

  for (const [name, buttonName] of Object.entries(PICKER_BUTTONS)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `pickers/${name}`);
    await dismissSheet(page);
  }
  await getButton(page, PICKER_BUTTONS.reminder).click();
  await getButton(page, /^Choose a time/).click();
  await captureScreen(page, 'pickers/reminder-custom');
});

test('task with a long checklist', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const taskId = randomUUID();
  await user.pushChanges([
    draftCreation('task', taskId, { name: 'Count the stock' }),
    ...Array.from({ length: 62 }, (_, index) =>
      draftCreation('checklistItem', randomUUID(), { taskId, name: `Shelf ${index + 1}`, sortKey: `b${index + 10}` }),
    ),
  ]);
  const page = await openDevice({ user });
  await openTask(page, 'Count the stock');
  await getTextbox(page, 'New checklist item').fill('Back room');
  await page.keyboard.press('Enter');
  await getButton(page, 'Show 12 more items').scrollIntoViewIfNeeded();
  await captureScreen(page, 'task/long-checklist');
});

test('task detail states', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await createOverdueRepeat(user);
  await user.pushChanges([draftCreation('task', randomUUID(), { name: 'Sign the lease' })]);
  const page = await openDevice({ user });

  await openTask(page, 'Send the timesheet');
  await captureScreen(page, 'task/repeat-behind');
  await getButton(page, PICKER_BUTTONS.repeat).click();
  await getTextbox(page, 'Interval').fill('100');
  await captureScreen(page, 'pickers/repeat-invalid');
  await dismissSheet(page);
  await getButton(page, PICKER_BUTTONS.deadline).click();
  await getButton(page, 'Tomorrow').click();
  await captureScreen(page, 'task/only-this-one');
  await dismissSheet(page);
  await page.getByRole('checkbox', { name: 'Completed' }).click();
  await captureScreen(page, 'task/completed');
  await getButton(page, 'Close').click();

  await openTask(page, 'Sign the lease');
  await captureScreen(page, 'task/empty');
  await page.context().setOffline(true);
  await attachFile(page, PDF_FILE);
  await attachFile(page, { name: 'floor-plan.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await getTextbox(page, 'Comment').fill('Both pages are signed. The agent wants the original by post as well.');
  await captureScreen(page, 'task/composer');
  await getButton(page, 'Send comment').click();
  await captureScreen(page, 'task/uploads-offline');
  await page.route('**/files', (route) => route.abort());
  await page.context().setOffline(false);
  await expect(getButton(page, 'Retry')).toHaveCount(2);
  await getButton(page, 'Retry').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'task/uploads-failed');

  await server.callApi('POST', '/dev/plan', { email: user.email, plan: 'free' });
  // Playwright transfers a buffer as base64, which is too slow at this size.
  const largeFilePath = test.info().outputPath('scan.pdf');
  await writeFile(largeFilePath, Buffer.alloc(34_000_000));
  for (let index = 0; index < 3; index += 1) await attachFile(page, largeFilePath);
  await expect(getVisibleText(page, 'Storage full – upgrade or remove files.')).toBeVisible();
  await captureScreen(page, 'task/storage-full');
  await getButton(page, 'Dismiss').click();

  await getTextbox(page, 'Task name').fill('Sign the lease and every one of its annexes. '.repeat(12));
  await captureScreen(page, 'task/name-too-long');
  await openTaskLink(page, randomUUID());
  await expect(getVisibleText(page, 'This task isn’t here')).toBeVisible();
  await captureScreen(page, 'task/missing');
});

test('the comments and files of a project', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openTab(page, 'Projects');
  await getButton(page, /^Website launch/).click();
  for (const tabName of ['Comments', 'Files']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `task/project-${tabName.toLowerCase()}`);
  }
  await getButton(page, /^Actions for/)
    .first()
    .click();
  await captureScreen(page, 'task/file-actions');
});

test('task detail for a comment-only member', async ({ server, openDevice }) => {
  const user = await server.getSeededUser('rosa');
  const { tasks } = await user.pullRecords();
  const page = await openDevice({ user });
  await openTaskLink(page, tasks.find((task) => task.name === 'Draft the hiring plan').id);
  await captureScreen(page, 'task/read-only');
});

test('task detail on a small phone with large text', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await createOverdueRepeat(user);
  const page = await openDevice({ user, ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openTask(page, 'Send the timesheet');
  await captureScreen(page, 'task/large-text');
  for (const name of ['deadline', 'repeat'] as const) {
    await getButton(page, PICKER_BUTTONS[name]).click();
    await captureScreen(page, `pickers/${name}-large-text`);
    await dismissSheet(page);
  }
  await captureScreen(page, 'task/large-text-fields');
});
