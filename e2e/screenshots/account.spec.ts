import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';
import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openMoreEntry,
  openTab,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
  updateDevSettings,
} from '../support';
import { AFTER_TRIAL_TIME, FIVE_PROJECT_NAMES, registerUserWithProjects } from '../support/accounts';
import { dismissSheet } from '../support/editor';
import type { TestServer, TestUser } from '../support/testServer';

const FILE_SIZES = { 'Site visit.mp4': 31_000_000, 'Signed lease and appendices.pdf': 9_400_000, 'Budget.csv': 48_000 };

async function uploadFiles(server: TestServer, user: TestUser) {
  const [taskId, commentId] = [randomUUID(), randomUUID()];
  await user.pushChanges([
    draftCreation('task', taskId, { name: 'Review the new office' }),
    draftCreation('comment', commentId, { taskId, body: '' }),
  ]);
  for (const [fileName, sizeBytes] of Object.entries(FILE_SIZES)) {
    const body = new FormData();
    body.set('attachmentId', randomUUID());
    body.set('commentId', commentId);
    body.set(
      'file',
      new Blob([new Uint8Array(sizeBytes)], { type: fileName.endsWith('mp4') ? 'video/mp4' : '' }),
      fileName,
    );
    await fetch(`${server.url}/files`, { method: 'POST', headers: { Authorization: `Bearer ${user.token}` }, body });
  }
}

async function captureSubscreen(page: Page, buttonName: string, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await getButton(page, 'Back').click();
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await dismissSheet(page);
}

test('Settings and Upgrade on the free plan', async ({ server, openDevice }) => {
  const user = await server.getSeededUser('finn');
  await uploadFiles(server, user);
  const page = await openDevice({ user, settings: { billingOutcome: 'fail' } });
  await openMoreEntry(page, 'Settings');
  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
  await captureScreen(page, 'settings/free');
  await captureSheet(page, /^Hours in my day/, 'settings/working-time');
  await captureSheet(page, /^Appearance/, 'settings/appearance');
  await captureSubscreen(page, 'E-mail-in address', 'settings/email-in');
  await captureSubscreen(page, 'Storage and files', 'settings/storage');
  await captureSubscreen(page, 'Delete account', 'settings/delete-account');
  await getButton(page, 'Back').click();

  await openTab(page, 'Projects');
  await getButton(page, 'New project').click();
  await expect(getButton(page, /^Continue · /)).toBeVisible();
  await captureScreen(page, 'upgrade/project-limit');
  await page.getByRole('radio', { name: /^Team/ }).click();
  await getButton(page, /^Continue · /).click();
  await captureScreen(page, 'upgrade/team-declined');
  await updateDevSettings(page, { billingOutcome: 'slow' });
  await getButton(page, /^Continue · /).click();
  await captureScreen(page, 'upgrade/checkout');
});

test('Settings during the trial and with a subscription', async ({ server, openDevice }) => {
  const user = await registerUserWithProjects(server, FIVE_PROJECT_NAMES);
  await server.setTime('2027-02-05T12:00:00.000Z');
  const page = await openDevice({ user });
  await openMoreEntry(page, 'Settings');
  await captureScreen(page, 'settings/trial-ending');
  await captureSubscreen(page, 'Storage and files', 'settings/storage-empty');
  await getButton(page, 'Verify e-mail address').click();
  await getTextbox(page, 'Code').fill('AAAA2222');
  await getButton(page, 'Verify').click();
  await captureScreen(page, 'settings/verify-refused');
  await getButton(page, 'Back').click();

  await user.callApi('POST', '/dev/billing/purchase', { planId: 'premium', period: 'yearly' });
  await user.callApi('POST', '/dev/billing/status', { status: 'past_due' });
  await expect(getVisibleText(page, 'Payment overdue')).toBeVisible();
  await captureSubscreen(page, 'Manage subscription', 'settings/subscription-past-due');

  await page.context().setOffline(true);
  await getButton(page, /^Name/).click();
  await getTextbox(page, 'Name').fill('Ada Moreno-Fitzgerald de la Cruz y Villanueva');
  await getButton(page, 'Save').click();
  await captureSheet(page, 'Sign out', 'settings/sign-out-unsynced');
  await getButton(page, 'Manage subscription').click();
  await getButton(page, 'Change plan').click();
  await captureScreen(page, 'upgrade/offline');
});

for (const [suffix, device] of [['', {}] as const, ['-small-large-text', SMALL_PHONE_WITH_LARGE_TEXT] as const]) {
  test(`A downgrade${suffix}`, async ({ server, openDevice }) => {
    const user = await registerUserWithProjects(server, FIVE_PROJECT_NAMES);
    await server.setTime(AFTER_TRIAL_TIME);
    const page = await openDevice({ user, ...device });
    await page.getByRole('checkbox', { name: 'Keep Finance' }).click();
    await captureScreen(page, `upgrade/choose-projects${suffix}`);
    await getButton(page, 'Close').click();
    await openMoreEntry(page, 'Settings');
    await captureScreen(page, `settings/over-limit${suffix}`);
    await getButton(page, 'Upgrade').click();
    await captureScreen(page, `upgrade/free${suffix}`);
  });
}
