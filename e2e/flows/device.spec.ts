import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';

import { expect, getButton, getTextbox, getVisibleText, openMoreEntry, openTab, signIn, test } from '../support';
import { dictateAndUnpair, getNotification, listScheduledTitles, openSettingsRow, pairWatch } from '../support/device';
import { openTask } from '../support/editor';

const WEEKLY = { freq: 'weekly' as const, interval: 1, weekdays: null, until: null, timeZone: 'Europe/London' };

test('a paired watch ticks off a repeating task and dictates one, and the phone shows both', async ({
  server,
  openDevice,
}) => {
  const user = await server.registerUser();
  await user.pushChanges([
    draftCreation('task', randomUUID(), {
      name: 'Water plants',
      deadline: '2027-01-11',
      hasTime: false,
      repeat: WEEKLY,
    }),
  ]);
  const phone = await openDevice({ user });
  const watch = await openDevice({ settings: { dictationTranscript: 'Call the bank tomorrow' } });
  await watch.goto('/?watch=round');
  await openSettingsRow(phone, /^Watch/);
  await pairWatch(phone, watch);
  await phone.goto('/');

  await watch.getByRole('checkbox', { name: 'Water plants' }).click();
  await getButton(watch, 'Dictate a task').click();

  await expect(getButton(phone, 'Call the bank')).toBeVisible();
  await expect(getVisibleText(phone, 'Tomorrow')).toBeVisible();
  await openTask(phone, 'Water plants');
  await expect(getButton(phone, 'Deadline, 18 Jan')).toBeVisible();
});

test('an unpaired watch returns to its pairing code', async ({ server, openDevice }) => {
  const phone = await openDevice({ user: await server.registerUser() });
  const watch = await openDevice();
  await watch.goto('/?watch=square');
  await openSettingsRow(phone, /^Watch/);
  await pairWatch(phone, watch);

  await getButton(phone, 'Unpair').click();
  await getButton(phone, 'Unpair watch').click();
  await expect(getVisibleText(phone, 'Your watches')).toBeHidden();
  await watch.reload();

  await expect(watch.getByLabel(/^Pairing code/)).toBeVisible();
});

test('a dictation that was unsent at an unpairing arrives after the watch is paired again', async ({
  server,
  openDevice,
}) => {
  const phone = await openDevice({ user: await server.registerUser() });
  const watch = await openDevice({ settings: { dictationTranscript: 'Call the bank' } });
  await watch.goto('/?watch=round');
  await openSettingsRow(phone, /^Watch/);
  await pairWatch(phone, watch);
  await expect(watch.getByText('All clear')).toBeVisible();
  await dictateAndUnpair(phone, watch);
  await getButton(watch, 'OK').click();

  await pairWatch(phone, watch);

  await phone.goto('/');
  await expect(getButton(phone, 'Call the bank')).toBeVisible();
});

test('a tap on a reminder opens its task', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await user.pushChanges([
    draftCreation('task', randomUUID(), { name: 'Call supplier', reminderAt: '2027-01-11T09:30:00.000Z' }),
  ]);
  const page = await openDevice({ user });
  await expect.poll(() => listScheduledTitles(page)).toEqual(['Call supplier']);
  await page.clock.fastForward('30:00');

  await getNotification(page).getByText('Call supplier').click();

  await expect(getTextbox(page, 'Task name')).toHaveValue('Call supplier');
});

test('a reminder that is already due reaches a device by push', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user, settings: { notificationPermission: 'granted' } });
  // The phone's clock is past the reminder, so the phone does not schedule it.
  await page.clock.fastForward('10:00');

  const reminderAt = new Date(Date.parse(server.getNow()) + 1000).toISOString();
  await user.pushChanges([draftCreation('task', randomUUID(), { name: 'Call supplier', reminderAt })]);

  await expect(getNotification(page)).toContainText('Call supplier');
});

test('a link that launches the app fills in quick add after sign-in, and saves nothing', async ({
  server,
  openDevice,
}) => {
  const user = await server.registerUser();
  const page = await openDevice();
  await page.goto(`/?link=${encodeURIComponent('daymark://add?text=Read%20the%20brief')}`);

  await signIn(page, user);

  await expect(getTextbox(page, 'Task')).toHaveValue('Read the brief');
  expect((await user.pullRecords()).tasks).toEqual([]);
});

test('switching on calendar export writes the deadlines', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await user.pushChanges([
    draftCreation('task', randomUUID(), { name: 'Pay rent', deadline: '2027-01-15', hasTime: false }),
  ]);
  const page = await openDevice({ user });
  await openMoreEntry(page, 'Settings');

  await page.getByRole('switch', { name: 'Export to calendar' }).click();

  await expect
    .poll(() => page.evaluate(() => window.daymarkDev.listCalendarEvents()))
    .toMatchObject([{ title: 'Pay rent', date: '2027-01-15' }]);
});

test('Today shows a banner while notifications are denied', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser(), settings: { notificationPermission: 'denied' } });

  await openTab(page, 'Today');

  await expect(getVisibleText(page, 'Notifications are off')).toBeVisible();
});
