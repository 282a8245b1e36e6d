import { randomUUID } from 'node:crypto';

import { draftCreation, draftDeletion } from '@daymark/domain';
import { expect, type Page } from '@playwright/test';

import { addTask } from './editor';
import { getButton } from './locators';
import type { TestUser } from './testServer';

/** Adds `texts` offline to a project that another device deletes meanwhile, and opens "Couldn't sync". */
export async function addTasksToDeletedProject(page: Page, user: TestUser, texts: string[]) {
  const projectId = randomUUID();
  await user.pushChanges([
    draftCreation('project', projectId, { name: 'Offsite', color: 'teal' }),
    draftCreation('task', randomUUID(), { name: 'Call supplier' }),
  ]);
  await expect(getButton(page, 'Call supplier')).toBeVisible();
  await page.context().setOffline(true);
  for (const text of texts) await addTask(page, `${text} +Offsite`);
  await user.pushChanges([draftDeletion('project', projectId)]);
  await page.context().setOffline(false);
  await getButton(page, /Couldn’t sync/).click();
}
