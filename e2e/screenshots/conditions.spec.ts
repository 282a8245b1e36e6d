import { captureScreen, expect, getButton, getVisibleText, openMoreEntry, openTab, signIn, test } from '../support';
import { openQuickAdd } from '../support/editor';

/** The part of a 390 × 844 phone that an open keyboard leaves visible. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 540 };

const TAB_NAMES = ['Today', 'Calendar', 'Projects'] as const;

test('first load', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice();
  await page.route('**/sync/pull*', () => undefined);
  await signIn(page, user);
  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await captureScreen(page, `loading/${tabName.toLowerCase()}`);
  }

  await openMoreEntry(page, 'Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('home');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'loading/search');
});

test('offline', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await expect(getButton(page, 'Call supplier')).toBeVisible();
  await page.context().setOffline(true);
  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await captureScreen(page, `offline/${tabName.toLowerCase()}`);
  }

  await openMoreEntry(page, 'Search');
  await page.getByRole('textbox', { name: 'Search' }).fill('home');
  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await captureScreen(page, 'offline/search');
});

test('keyboard open', async ({ server, openDevice }) => {
  const user = await server.getSeededUser('maya');
  const page = await openDevice({ viewport: VIEWPORT_ABOVE_KEYBOARD });
  await page.getByRole('textbox', { name: 'Password' }).focus();
  await captureScreen(page, 'keyboard/sign-in');
  await signIn(page, user);

  await openTab(page, 'Projects');
  await getButton(page, 'New project').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
  await captureScreen(page, 'keyboard/new-project');
  await getButton(page, 'Create project').click();

  const input = await openQuickAdd(page);
  await input.fill('Order bulbs Friday ~15m');
  await captureScreen(page, 'keyboard/quick-add');
});

test('reduced motion', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // Reanimated reads the setting once, at launch.
  await page.reload();
  await openTab(page, 'Today');
  await page.getByRole('checkbox', { name: 'Complete Call the plumber' }).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'reduced-motion/completed');
});
