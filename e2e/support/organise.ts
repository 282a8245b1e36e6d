import type { Locator, Page } from '@playwright/test';

import { getButton } from './editor';
import { openTab } from './gestures';

export function getProjectRow(page: Page, name: string): Locator {
  return getButton(page, new RegExp(`^${name}, .*\\d+ open`));
}

export async function openProject(page: Page, name: string) {
  await openTab(page, 'Projects');
  await getProjectRow(page, name).click();
}

export async function chooseProjectAction(page: Page, name: string | RegExp) {
  await getButton(page, 'Project actions').click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
