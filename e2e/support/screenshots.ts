import path from 'node:path';

import type { Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 400;

/** Device options for the two hardest layouts at once: a 320-point phone with text at 160%. */
export const SMALL_PHONE_WITH_LARGE_TEXT = { viewport: { width: 320, height: 640 }, settings: { textScale: 1.6 } };

/** Writes `screenshots/<name>.light.png` and `screenshots/<name>.dark.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${colorScheme}.png`) });
  }
}
