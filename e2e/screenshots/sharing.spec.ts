import {
  captureScreen,
  expect,
  getButton,
  getSheetButton,
  getTextbox,
  getVisibleText,
  openMoreEntry,
  openTab,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
} from '../support';
import { dismissSheet } from '../support/editor';
import { openProject } from '../support/organise';
import { openProjectTab, pushProject, submitInvitation, verifyAddress, waitForInvitationCode } from '../support/teams';

test("A project's members, as its owner", async ({ server, openDevice }) => {
  const rosa = await server.getSeededUser('rosa');
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openProject(page, 'Website launch');
  await openProjectTab(page, 'Members');
  await getButton(page, 'Share project').click();
  await submitInvitation(page, rosa.email);
  await expect(getVisibleText(page, 'This person is already a member.')).toBeVisible();
  await captureScreen(page, 'sharing/invite-refused');

  await submitInvitation(page, 'wilhelmina.featherstonehaugh@design-partners.example.com');
  await expect(getVisibleText(page, 'Invited')).toBeVisible();
  await captureScreen(page, 'sharing/members');

  await getButton(page, /^Tariq/).click();
  await captureScreen(page, 'sharing/member-menu');
  await getSheetButton(page, 'Remove from project').click();
  await captureScreen(page, 'sharing/remove-member');

  await page.context().setOffline(true);
  await getSheetButton(page, 'Remove').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sharing/remove-member-offline');
  await dismissSheet(page);
  await page.context().setOffline(false);

  await openMoreEntry(page, 'Assigned to me');
  await captureScreen(page, 'assigned/filled');
  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Waiting for');
  await captureScreen(page, 'assigned/waiting-for');
  await getButton(page, 'Back').click();

  await openMoreEntry(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'sharing/transfer-before-deletion');
});

test('Invitations, as a new user', async ({ server, openDevice }) => {
  const owner = await server.registerUser({ email: 'maya@example.com', displayName: 'Maya Adler' });
  const user = await server.registerUser();
  await verifyAddress(server, user);
  await server.callApi('POST', '/dev/plan', { email: owner.email, plan: 'team' });
  await server.callApi('POST', '/dev/plan', { email: user.email, plan: 'free' });
  await pushProject(user, 'Home');
  const invitationsPath = `/projects/${await pushProject(owner, 'Website launch')}/invitations`;
  await owner.callApi('POST', invitationsPath, { email: user.email });
  const code = await waitForInvitationCode(server, user.email);
  await owner.callApi('POST', '/team/invitations', { email: user.email });
  const page = await openDevice({ user });

  await openTab(page, 'Projects');
  await expect(getButton(page, 'View')).toHaveCount(2);
  await captureScreen(page, 'sharing/invitation-banners');
  await getButton(page, 'View').last().click();
  await captureScreen(page, 'sharing/team-invitation');
  await getButton(page, 'Close').click();

  const linkPage = await page.context().newPage();
  await linkPage.goto(`${server.url}/join?code=${code}`);
  await captureScreen(linkPage, 'sharing/invitation-page');
  await linkPage.close();
  await page.evaluate((url) => window.daymarkDev.openLink(url), `daymark://invitation?code=${code}`);
  await expect(getButton(page, 'Decline')).toBeVisible();
  await captureScreen(page, 'sharing/project-invitation-free-plan');

  await getButton(page, 'Decline').click();
  await getButton(page, 'Join with a code').click();
  await getTextbox(page, 'Invitation code').fill(code);
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, /^This invitation was declined/)).toBeVisible();
  await captureScreen(page, 'sharing/code-refused');
  await getButton(page, 'Close').click();

  await openProject(page, 'Home');
  await openProjectTab(page, 'Members');
  await captureScreen(page, 'sharing/members-free-plan');
  await openMoreEntry(page, 'Assigned to me');
  await captureScreen(page, 'assigned/empty');
  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Waiting for');
  await captureScreen(page, 'assigned/waiting-for-empty');
});

test("A project's members, as a comment-only member on a small phone", async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('rosa'), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openProject(page, 'Hiring');
  await openProjectTab(page, 'Members');
  await captureScreen(page, 'sharing/members-small-large-text');
});
