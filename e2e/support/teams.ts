import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';
import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from './locators';
import type { TestServer, TestUser } from './testServer';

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
