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
import { dictateAndUnpair, openSettingsRow, pairWatch } from '../support/device';

const WATCH_VIEWPORT = { width: 250, height: 260 };

test('notifications and calendar export', async ({ server, openDevice }) => {
  const page = await openDevice({
    user: await server.getSeededUser('maya'),
    settings: { notificationPermission: 'denied', calendarPermission: 'denied' },
  });
  await openTab(page, 'Today');
  await captureScreen(page, 'device/today-banner');
  await openMoreEntry(page, 'Settings');
  await page.getByRole('switch', { name: 'Export to calendar' }).click();
  await captureScreen(page, 'device/calendar-denied');
  await getButton(page, 'Not now').click();
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'device/notifications-denied');
  await updateDevSettings(page, { notificationPermission: 'granted' });
  await captureScreen(page, 'device/notifications');
});

test('large text on a small phone', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser(), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openSettingsRow(page, /^Notifications/);
  await captureScreen(page, 'device/notifications-large-text');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await getButton(page, /^Watch/).click();
  await captureScreen(page, 'device/watch-offline-large-text');
});

for (const shape of ['round', 'square']) {
  test(`${shape} watch`, async ({ server, openDevice }) => {
    const phone = await openDevice({ user: await server.getSeededUser('maya') });
    const watch = await openDevice({ viewport: WATCH_VIEWPORT });
    const captureWatch = (name: string) => watch.screenshot({ path: `screenshots/watch/${shape}-${name}.png` });
    await watch.goto(`/?watch=${shape}`);
    await expect(watch.getByLabel(/^Pairing code/)).toBeVisible();
    await captureWatch('pairing');

    await openSettingsRow(phone, /^Watch/);
    await getTextbox(phone, 'Code').fill('AAAAAA');
    await getButton(phone, 'Pair watch').click();
    await expect(getVisibleText(phone, /^That code is wrong/)).toBeVisible();
    await captureScreen(phone, 'device/watch-wrong-code');
    await pairWatch(phone, watch);
    await captureScreen(phone, 'device/watch-paired');
    await expect(watch.getByRole('checkbox').first()).toBeVisible();
    await captureWatch('today');

    await watch.context().setOffline(true);
    await getButton(watch, 'Dictate a task').click();
    await captureWatch('dictated');
    await getButton(watch, 'OK').click();
    await expect(watch.getByText('Offline · 1 to send')).toBeVisible();
    await captureWatch('offline');

    await dictateAndUnpair(phone, watch);
    await captureWatch('unsent');
  });
}

test('watch with nothing to do', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const watch = await openDevice({ viewport: WATCH_VIEWPORT });
  await watch.goto('/?watch=round');
  await user.callApi('POST', '/watch/devices', { code: await watch.getByLabel(/^Pairing code/).innerText() });
  await expect(watch.getByText('All clear')).toBeVisible();
  await watch.screenshot({ path: 'screenshots/watch/round-empty.png' });
});
