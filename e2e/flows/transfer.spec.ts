import { readFile } from 'node:fs/promises';

import { expect, getButton, getVisibleText, test } from '../support';
import { getProjectRow } from '../support/organise';
import { chooseImportFiles, openImportExport, TICKTICK_CSV, TODOIST_CSV } from '../support/transfer';

test('files import offline and only once, and their export imports into another account', async ({
  server,
  openDevice,
}) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await openImportExport(page);
  await expect(getButton(page, 'Choose files')).toBeEnabled();
  await page.context().setOffline(true);

  await chooseImportFiles(page, { 'Garden.csv': TODOIST_CSV, 'TickTick.csv': TICKTICK_CSV });
  await getButton(page, 'Import 4 tasks').click();
  await expect(getVisibleText(page, 'every 3rd friday')).toBeVisible();
  await expect(getButton(page, 'Go to Projects')).toBeVisible();

  await getButton(page, 'Back').click();
  await chooseImportFiles(page, { 'Garden.csv': TODOIST_CSV });
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await user.pullRecords()).tasks).toHaveLength(4);

  await getButton(page, 'Choose other files').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Everything, as JSON').click();
  const otherPage = await openDevice({ user: await server.registerUser({ email: 'ben@example.com' }) });
  await openImportExport(otherPage);
  await chooseImportFiles(otherPage, { 'export.json': await readFile(await (await download).path(), 'utf8') });
  await getButton(otherPage, 'Import 4 tasks').click();
  await getButton(otherPage, 'Go to Projects').click();
  await expect(getProjectRow(otherPage, 'Garden')).toBeVisible();
});
