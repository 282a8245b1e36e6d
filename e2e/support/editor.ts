import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from './locators';

/** Opens quick add from the tab bar, and returns its input. */
export async function openQuickAdd(page: Page) {
  await getButton(page, 'Add task').click();
  return getTextbox(page, 'Task');
}

export function closeQuickAdd(page: Page) {
  return getButton(page, 'Close quick add').click({ position: { x: 20, y: 60 } });
}

export async function addTask(page: Page, text: string) {
  const input = await openQuickAdd(page);
  await input.fill(text);
  await getButton(page, 'Save task').click();
  await expect(input).toHaveValue('');
  await closeQuickAdd(page);
}

/** Opens Task detail from a row of the visible list. */
export async function openTask(page: Page, name: string) {
  await getButton(page, name).click();
  await expect(getTextbox(page, 'Task name')).toHaveValue(name);
}

export function dismissSheet(page: Page) {
  return getButton(page, 'Dismiss')
    .last()
    .click({ position: { x: 20, y: 20 } });
}

/** Puts a file, given by path or by content, into the comment composer of the open task. */
export async function attachFile(page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) {
  await getButton(page, 'Attach a file').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}
