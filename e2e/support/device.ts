import { expect, type Page } from '@playwright/test';

import { openMoreEntry } from './gestures';
import { getButton, getTextbox } from './locators';

export function listDeliveredTitles(page: Page) {
  return page.evaluate(() => window.daymarkDev.listDeliveredNotifications().map(({ title }) => title));
}

export function listScheduledTitles(page: Page) {
  return page.evaluate(() => window.daymarkDev.listScheduledNotifications().map(({ title }) => title));
}

export function getNotification(page: Page) {
  return page.getByRole('alertdialog', { name: 'Notification' });
}

export async function openSettingsRow(page: Page, name: RegExp) {
  await openMoreEntry(page, 'Settings');
  await getButton(page, name).click();
}

/** Enters the code that `watch` shows. `phone` is on the Watch screen. */
export async function pairWatch(phone: Page, watch: Page) {
  await getTextbox(phone, 'Code').fill(await watch.getByLabel(/^Pairing code/).innerText());
  await getButton(phone, 'Pair watch').click();
  await expect(watch.getByRole('heading', { name: 'Today' })).toBeVisible();
}
