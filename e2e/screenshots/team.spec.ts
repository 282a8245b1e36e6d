import type { Route } from '@playwright/test';

import {
  captureScreen,
  expect,
  getButton,
  getSheetButton,
  getVisibleText,
  openMoreEntry,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
} from '../support';
import { dismissSheet } from '../support/editor';

test('Team and Reports, as the owner', async ({ server, openDevice }) => {
  const user = await server.getSeededUser('maya');
  await user.callApi('PUT', '/team/seats', { seats: 11 });
  await user.callApi('POST', '/team/invitations', { email: 'noor@example.com' });
  const page = await openDevice({ user });
  await openMoreEntry(page, 'Team');
  await expect(getVisibleText(page, '11 of 11 seats used')).toBeVisible();
  await captureScreen(page, 'team/filled');

  await getButton(page, 'Invite').click();
  await captureScreen(page, 'team/seats-full');
  await getSheetButton(page, 'Add seats').click();
  await getButton(page, 'Add a seat').click();
  await captureScreen(page, 'team/change-seats');
  await getSheetButton(page, 'Save').click();
  await expect(getVisibleText(page, '11 of 12 seats used')).toBeVisible();

  await getButton(page, /^Anders/).click();
  await getSheetButton(page, 'Remove from team').click();
  await captureScreen(page, 'team/remove-member');
  await dismissSheet(page);

  await getButton(page, 'Priority support').click();
  await getButton(page, 'Send message').click();
  await captureScreen(page, 'team/support-invalid');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openMoreEntry(page, 'Reports');
  await getButton(page, 'Previous week').click();
  await expect(getVisibleText(page, 'By member')).toBeVisible();
  await captureScreen(page, 'reports/filled');
  await getVisibleText(page, 'By member').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'reports/scrolled');
  await page.mouse.wheel(0, -2000);

  await getButton(page, 'Filter by project').click();
  await getSheetButton(page, 'Website launch').click();
  await expect(getVisibleText(page, 'By member')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'reports/filtered-offline');
  await getButton(page, 'Filter by project').click();
  await getSheetButton(page, 'Hiring').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'reports/offline-uncached');
});

test('Team and Reports, as a member on a small phone', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('rosa'), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openMoreEntry(page, 'Team');
  await expect(getVisibleText(page, 'Members')).toBeVisible();
  await captureScreen(page, 'team/member-small-large-text');
  await getButton(page, 'Back').click();

  await openMoreEntry(page, 'Reports');
  await expect(getVisibleText(page, 'Overdue')).toBeVisible();
  await captureScreen(page, 'reports/member-small-large-text');
  await getVisibleText(page, 'Overdue').hover();
  await page.mouse.wheel(0, 480);
  await captureScreen(page, 'reports/member-small-large-text-scrolled');
});

test('Team and Reports, before and just after the upgrade', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });
  await openMoreEntry(page, 'Team');
  await captureScreen(page, 'team/other-plan');
  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Reports');
  await captureScreen(page, 'reports/other-plan');

  const heldRequest = new Promise<Route>((resolve) => void page.route('**/reports?*', resolve));
  await server.callApi('POST', '/dev/plan', { email: user.email, plan: 'team' });
  await expect(getButton(page, 'Previous week')).toBeVisible();
  await captureScreen(page, 'reports/loading');
  await (await heldRequest).continue();
  await expect(getVisibleText(page, 'Nothing to report in these weeks')).toBeVisible();
  await captureScreen(page, 'reports/empty');
});
