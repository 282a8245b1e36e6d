import { readFile } from 'node:fs/promises';

import {
  expect,
  getButton,
  getSheetButton,
  getTextbox,
  getVisibleText,
  openMoreEntry,
  openTab,
  test,
} from '../support';
import { openTask } from '../support/editor';
import { getProjectRow, openProject } from '../support/organise';
import { pushTasks } from '../support/tasks';
import { addByInvitation, openProjectTab, pushProject, verifyAddress } from '../support/teams';

const BEN = { email: 'ben@example.com', displayName: 'Ben Okoro' };

test('a removed member loses the project and keeps the text that they wrote offline', async ({
  server,
  openDevice,
}) => {
  const [owner, member] = [await server.registerUser(), await server.registerUser(BEN)];
  const projectId = await pushProject(owner, 'Launch');
  await addByInvitation(server, owner, `/projects/${projectId}`, member);
  await pushTasks(owner, [{ name: 'Review the copy', projectId, assigneeId: member.id }]);
  const memberPage = await openDevice({ user: member });
  await openMoreEntry(memberPage, 'Assigned to me');
  await openTask(memberPage, 'Review the copy');
  await memberPage.context().setOffline(true);
  await getTextbox(memberPage, 'Comment').fill('Written on the train');
  await getButton(memberPage, 'Send comment').click();

  const ownerPage = await openDevice({ user: owner });
  await openProject(ownerPage, 'Launch');
  await openProjectTab(ownerPage, 'Members');
  await getButton(ownerPage, /^Ben Okoro/).click();
  await getSheetButton(ownerPage, 'Remove from project').click();
  await getSheetButton(ownerPage, 'Remove').click();
  await expect(getVisibleText(ownerPage, 'Just you so far')).toBeVisible();
  await memberPage.context().setOffline(false);
  await memberPage.reload();

  await openMoreEntry(memberPage, 'Couldn’t sync');
  await expect(getVisibleText(memberPage, /Written on the train/)).toBeVisible();
  await getButton(memberPage, 'Back').click();
  await openTab(memberPage, 'Projects');
  await expect(getProjectRow(memberPage, 'Launch')).toBeHidden();
});

test('a verified user accepts an invitation in the app, and later leaves', async ({ server, openDevice }) => {
  const [owner, member] = [await server.registerUser(), await server.registerUser(BEN)];
  await verifyAddress(server, member);
  const projectId = await pushProject(owner, 'Launch');
  await pushTasks(owner, [{ name: 'Review the copy', projectId }]);
  await owner.callApi('POST', `/projects/${projectId}/invitations`, { email: member.email });
  const page = await openDevice({ user: member });

  await openTab(page, 'Projects');
  await getButton(page, 'View').click();
  await getButton(page, 'Accept invitation').click();
  await expect(getButton(page, 'Review the copy')).toBeVisible();

  await openProjectTab(page, 'Members');
  await getButton(page, 'Leave project').click();
  await getSheetButton(page, 'Leave').click();
  await expect(getButton(page, 'Join with a code')).toBeVisible();
  await expect(getProjectRow(page, 'Launch')).toBeHidden();
  await expect(getButton(page, 'View')).toBeHidden();
});

test('a report is read again offline and exported', async ({ server, openDevice }) => {
  const owner = await server.registerUser();
  await server.callApi('POST', '/dev/plan', { email: owner.email, plan: 'team' });
  const projectId = await pushProject(owner, 'Launch');
  await owner.callApi('PUT', `/projects/${projectId}/team-sharing`, { isSharedWithTeam: true });
  await pushTasks(owner, [{ name: 'Ship it', projectId, timeNeededMin: 90, completedAt: '2027-01-08T09:00:00Z' }]);
  const page = await openDevice({ user: owner });
  await openMoreEntry(page, 'Reports');
  await expect(page.getByLabel('0 Completed', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getButton(page, 'Reports').click();
  await getButton(page, 'Previous week').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export as CSV').click();

  await expect(page.getByLabel('1 Completed', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, /^Last updated: Today, 09:/)).toBeVisible();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('2027-01-04,Ada Moreno,1,0,0,90');
});
