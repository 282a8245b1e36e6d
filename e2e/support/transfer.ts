import type { Page } from '@playwright/test';

import { openMoreEntry } from './gestures';
import { getButton } from './locators';

export async function openImportExport(page: Page) {
  await openMoreEntry(page, 'Settings');
  await getButton(page, 'Import and export').click();
}

export async function chooseImportFiles(page: Page, textsByFileName: Record<string, string>) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose files').click();
  const files = Object.entries(textsByFileName).map(([name, text]) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  }));
  await (await fileChooser).setFiles(files);
}

export const TODOIST_CSV = [
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,RESPONSIBLE,DATE,DURATION,DURATION_UNIT',
  'section,Spring,,,,,,,',
  'task,Build a raised bed @outside,Oak if possible,1,1,Rosa (5530),14 Jan,90,minute',
  'task,Buy screws,,4,2,,,,',
  'note,The yard closes at five,,,,,,,',
  'task,Turn the compost,,4,1,,every 3rd friday,,',
].join('\r\n');

export const TICKTICK_CSV = [
  '"Date: 2027-01-11+0000"',
  '"List Name","Title","Tags","Due Date","Is All Day","Timezone","Status"',
  '"Reading","Finish the atlas","evening","2027-01-19T23:00:00+0000","true","Europe/Berlin","0"',
  '"Inbox","Renew the passport","","","","","0"',
].join('\n');
