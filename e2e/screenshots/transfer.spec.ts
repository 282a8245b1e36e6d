import { captureScreen, expect, getButton, getVisibleText, SMALL_PHONE_WITH_LARGE_TEXT, test } from '../support';
import { chooseImportFiles, openImportExport, TICKTICK_CSV, TODOIST_CSV } from '../support/transfer';

const FILES = { 'Garden.csv': TODOIST_CSV, 'TickTick.csv': TICKTICK_CSV };

test('Import and export', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('finn') });
  await openImportExport(page);
  await captureScreen(page, 'transfer/start');

  await chooseImportFiles(page, { 'Contacts.csv': 'Name,Phone' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'transfer/unknown-format');

  await chooseImportFiles(page, FILES);
  await expect(getButton(page, 'Import 4 tasks')).toBeVisible();
  await captureScreen(page, 'transfer/preview-free-plan');

  await getButton(page, 'Import 4 tasks').click();
  await expect(getButton(page, 'Go to Projects')).toBeVisible();
  await captureScreen(page, 'transfer/summary');

  await getButton(page, 'Back').click();
  await chooseImportFiles(page, FILES);
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
  await captureScreen(page, 'transfer/nothing-new');

  await getButton(page, 'Choose other files').click();
  await chooseImportFiles(page, { 'Archive.csv': `TYPE,CONTENT\n${'task,Scan a page\n'.repeat(2000)}` });
  await expect(getButton(page, 'Import 2,000 tasks')).toBeVisible();
  // With the clock paused, the import advances only by the slices that `runFor` releases.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await getButton(page, 'Import 2,000 tasks').click();
  await page.clock.runFor(4);
  await captureScreen(page, 'transfer/progress');
});

test('Import on a small phone', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser(), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openImportExport(page);
  await captureScreen(page, 'transfer/start-small-large-text');

  await chooseImportFiles(page, FILES);
  await expect(getButton(page, 'Import 4 tasks')).toBeVisible();
  await captureScreen(page, 'transfer/preview-small-large-text');
});
