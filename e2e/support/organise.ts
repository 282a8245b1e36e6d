import type { Locator, Page } from '@playwright/test';

import { openTab } from './gestures';
import { getButton, getSheetButton } from './locators';

export function getProjectRow(page: Page, name: string): Locator {
  return getButton(page, new RegExp(`^${name}, .*\\d+ open`));
}

export async function openProject(page: Page, name: string) {
  await openTab(page, 'Projects');
  await getProjectRow(page, name).click();
}

export async function chooseProjectAction(page: Page, name: string | RegExp) {
  await getButton(page, 'Project actions').click();
  await getSheetButton(page, name).click();
}
