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

/** Unpairs `watch` while a dictation waits in its queue, and leaves it on the message about that. */
export async function dictateAndUnpair(phone: Page, watch: Page) {
  await watch.context().setOffline(true);
  await getButton(watch, 'Dictate a task').click();
  await getButton(watch, 'OK').click();
  await getButton(phone, 'Unpair').click();
  await getButton(phone, 'Unpair watch').click();
  await expect(phone.getByText('Your watches')).toBeHidden();
  await watch.context().setOffline(false);
  await expect(watch.getByText('Pair again to add this')).toBeVisible();
}
