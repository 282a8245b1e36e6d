import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';
import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from './editor';
import { openMoreEntry } from './gestures';
import type { TestServer, TestUser } from './testServer';

export function getSheetButton(page: Page, name: string | RegExp) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export function openProjectTab(page: Page, name: 'Tasks' | 'Comments' | 'Members') {
  return page.getByRole('tab', { name }).click();
}

export async function submitInvitation(page: Page, email: string) {
  await getTextbox(page, 'E-mail').fill(email);
  await getButton(page, 'Send invitation').click();
}

async function waitForMailMatch(server: TestServer, email: string, pattern: RegExp): Promise<string> {
  let match = '';
  await expect(async () => {
    const mails: { text: string }[] = await server.listMails(email);
    match = mails.map((mail) => pattern.exec(mail.text)?.[1]).find(Boolean) ?? '';
    expect(match).not.toBe('');
  }).toPass();
  return match;
}

export function waitForInvitationCode(server: TestServer, email: string): Promise<string> {
  return waitForMailMatch(server, email, /\/join\?code=(\w+)/);
}

export async function verifyAddress(server: TestServer, user: TestUser) {
  await user.callApi('POST', '/auth/verify', { code: await waitForMailMatch(server, user.email, /^([A-Z0-9]{8})$/m) });
}

export async function pushProject(owner: TestUser, name: string): Promise<string> {
  const projectId = randomUUID();
  await owner.pushChanges([draftCreation('project', projectId, { name, color: 'blue' })]);
  return projectId;
}

/** Invites and accepts through the API. `path` is the project's or the team's. */
export async function addByInvitation(server: TestServer, owner: TestUser, path: string, user: TestUser) {
  await owner.callApi('POST', `${path}/invitations`, { email: user.email });
  await user.callApi('POST', '/invitations/accept', { code: await waitForInvitationCode(server, user.email) });
}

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
