import { expect, getButton, getTextbox, getVisibleText, openTab, test } from '../support';
import { openTask } from '../support/editor';
import { openProject } from '../support/organise';
import { pushTasks } from '../support/tasks';
import { pushProject, submitInvitation, waitForInvitationCode } from '../support/teams';

test('10. A premium user shares a project, the second user comments, and the first sees the comment', async ({
  server,
  openDevice,
}) => {
  const owner = await server.registerUser();
  await server.callApi('POST', '/dev/plan', { email: owner.email, plan: 'premium' });
  await pushTasks(owner, [{ name: 'Review the copy', projectId: await pushProject(owner, 'Launch') }]);
  const trialUser = await server.registerUser({ email: 'ben@example.com', displayName: 'Ben Okoro' });

  const ownerPage = await openDevice({ user: owner });
  await openProject(ownerPage, 'Launch');
  await getButton(ownerPage, 'Share project').click();
  await submitInvitation(ownerPage, trialUser.email);

  const memberPage = await openDevice({ user: trialUser });
  await openTab(memberPage, 'Projects');
  await getButton(memberPage, 'Join with a code').click();
  await getTextbox(memberPage, 'Invitation code').fill(await waitForInvitationCode(server, trialUser.email));
  await getButton(memberPage, 'Continue').click();
  await getButton(memberPage, 'Accept invitation').click();
  await openTask(memberPage, 'Review the copy');
  await getTextbox(memberPage, 'Comment').fill('The headline is too long');
  await getButton(memberPage, 'Send comment').click();

  await openTask(ownerPage, 'Review the copy');
  await expect(getVisibleText(ownerPage, 'The headline is too long')).toBeVisible();
  await expect(getVisibleText(ownerPage, /^Ben Okoro/)).toBeVisible();
});
