import { expect, type Locator, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/settings';
import { getButton, getTextbox } from './locators';

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await getTextbox(page, 'E-mail').fill(email);
  await getTextbox(page, 'Password').fill(password);
  const signInButton = getButton(page, 'Sign in');
  await signInButton.click();
  await expect(signInButton).toBeHidden();
  await expect(getTextbox(page, 'Password')).toBeHidden();
}

export function openTab(page: Page, name: 'Inbox' | 'Today' | 'Calendar' | 'Projects' | 'More') {
  return page.getByRole('tab', { name }).click();
}

export async function openMoreEntry(page: Page, name: string) {
  await openTab(page, 'More');
  await page.getByRole('button', { name }).click();
}

export function updateDevSettings(page: Page, patch: Partial<DevSettings>) {
  return page.evaluate((settings) => window.daymarkDev.updateSettings(settings), patch);
}

/** Drags one finger from the centre of `target`. A `holdMs` before the move makes it a long press. */
export async function dragByTouch(target: Locator, { deltaX = 0, deltaY = 0, holdMs = 0, shouldRelease = true }) {
  const page = target.page();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + deltaX * progress, y: box.y + box.height / 2 + deltaY * progress },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMs);
  const stepCount = deltaX === 0 && deltaY === 0 ? 0 : 12;
  for (let step = 1; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / stepCount),
    });
  }
  if (shouldRelease) await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
