import notifee, { AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { createMemoryStore } from '../../../dev/standIns/storage';
import type { ScheduledNotification } from '../notifications';
import { createNotifeeNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const library = jest.mocked(notifee);
const REMINDER: ScheduledNotification = {
  id: 'reminder:task-1',
  kind: 'reminder',
  taskId: 'task-1',
  title: 'Fix the <b> tag',
  body: 'Inbox',
  triggerAt: '2099-01-11T09:30:00.000Z',
};

function setSystemSettings(authorizationStatus: AuthorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  const settings = { authorizationStatus, android: { alarm } } as Awaited<ReturnType<typeof notifee.requestPermission>>;
  library.getNotificationSettings.mockResolvedValue(settings);
  library.requestPermission.mockResolvedValue(settings);
}

/** Returns the arguments as Notifee's own validators pass them to its native code. */
async function scheduleReminder(reminder = REMINDER) {
  await createNotifeeNotifications(createMemoryStore()).scheduleNotification(reminder);
  const [notification, trigger] = library.createTriggerNotification.mock.calls[0];
  return { notification: validateNotification(notification), trigger: validateTrigger(trigger) };
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemSettings(AuthorizationStatus.AUTHORIZED);
});

it('schedules an exact alarm at the reminder time', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({
    timestamp: 4_071_807_000_000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

it('schedules an inexact alarm when exact ones are not allowed', async () => {
  setSystemSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);

  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({ alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } });
});

it('accepts a time that has just passed', async () => {
  await expect(scheduleReminder({ ...REMINDER, triggerAt: new Date().toISOString() })).resolves.toBeDefined();
});

it('displays markup in a name as text', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.title).toBe(Platform.select({ ios: 'Fix the <b> tag', android: 'Fix the &lt;b&gt; tag' }));
});

it('lists a scheduled notification as it was given', async () => {
  library.getTriggerNotifications.mockResolvedValue([await scheduleReminder()]);

  expect(await createNotifeeNotifications(createMemoryStore()).listScheduledNotifications()).toEqual([REMINDER]);
});

it('reports a permission that was never requested as undetermined', async () => {
  setSystemSettings(Platform.OS === 'android' ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED);

  expect(await createNotifeeNotifications(createMemoryStore()).getPermission()).toBe('undetermined');
});

it('reports a refused request as denied', async () => {
  const notifications = createNotifeeNotifications(createMemoryStore());
  setSystemSettings(AuthorizationStatus.DENIED);

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

it.each([
  { type: EventType.PRESS, pressActionId: 'default', actions: ['open'] },
  { type: EventType.ACTION_PRESS, pressActionId: 'complete', actions: ['complete'] },
  { type: EventType.ACTION_PRESS, pressActionId: 'snooze', actions: ['snooze'] },
  { type: EventType.DISMISSED, pressActionId: 'none', actions: [] },
])('maps the background event $pressActionId to $actions', async ({ type, pressActionId, actions }) => {
  const { notification } = await scheduleReminder();
  const handler = jest.fn();
  createNotifeeNotifications(createMemoryStore()).setResponseHandler(handler);

  await library.onBackgroundEvent.mock.calls[0][0]({
    type,
    detail: { notification, pressAction: { id: pressActionId } },
  });

  expect(handler.mock.calls.map(([response]) => response.action)).toEqual(actions);
});
