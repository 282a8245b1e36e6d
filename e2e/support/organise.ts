import type { Locator, Page } from '@playwright/test';

import { openTab } from './gestures';

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getNameField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Name', exact: true });
}

export function getProjectRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, .*\\d+ open`) });
}

export async function openProject(page: Page, name: string) {
  await openTab(page, 'Projects');
  await getProjectRow(page, name).click();
}

export async function chooseProjectAction(page: Page, name: string | RegExp) {
  await getButton(page, 'Project actions').click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
