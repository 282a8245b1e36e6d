// The only file that imports Notifee, which is no longer maintained.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationResponse, Notifications, TaskNotification } from '../notifications';
import type { PermissionStatus } from '../permission';
import type { KeyValueStore } from '../storage';

const HAS_REQUESTED_KEY = 'hasRequestedPermission';
const REMINDER_ACTIONS = [
  { id: 'complete', title: 'Done' },
  { id: 'snooze', title: 'Snooze' },
];

/** The notification travels in `data`, because the system does not return its text unchanged. */
const dataSchema = z.object({
  id: z.string(),
  kind: z.enum(['reminder', 'update']),
  taskId: z.string(),
  title: z.string(),
  body: z.string(),
});
const scheduledDataSchema = dataSchema.extend({ triggerAt: z.string() });

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;') : text;
}

function toNotifeeNotification(notification: TaskNotification): Notification {
  const { id, kind, title, body } = notification;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...notification },
    ios: { categoryId: kind, sound: 'default', interruptionLevel: kind === 'reminder' ? 'timeSensitive' : 'active' },
    android: {
      channelId: kind,
      smallIcon: 'notification_icon',
      color: '#0C8A80',
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      actions: kind === 'reminder' ? REMINDER_ACTIONS.map(({ id, title }) => ({ title, pressAction: { id } })) : [],
    },
  };
}

function toResponse({ type, detail }: Event): NotificationResponse | undefined {
  const { data } = dataSchema.safeParse(detail.notification?.data);
  if (!data || (type !== EventType.PRESS && type !== EventType.ACTION_PRESS)) return undefined;
  const actionId = detail.pressAction?.id;
  const action = actionId === 'complete' || actionId === 'snooze' ? actionId : 'open';
  return { action, notificationId: data.id, taskId: data.taskId };
}

/** Both calls are idempotent, and each does nothing on the other platform. */
async function registerKinds() {
  await notifee.createChannels([
    { id: 'reminder', name: 'Reminders', importance: AndroidImportance.HIGH, sound: 'default' },
    { id: 'update', name: 'Assignments and comments', importance: AndroidImportance.DEFAULT },
  ]);
  await notifee.setNotificationCategories([{ id: 'reminder', actions: REMINDER_ACTIONS }]);
}

async function canScheduleExactly(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createNotifeeNotifications(store: KeyValueStore): Notifications {
  function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android reports a permission that was never requested as denied.
    return Platform.OS === 'android' && !store.getString(HAS_REQUESTED_KEY) ? 'undetermined' : 'denied';
  }

  return {
    maxScheduledCount: Platform.OS === 'android' ? 50 : 64,
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    getPermission: async () => toPermissionStatus(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission();
      store.setString(HAS_REQUESTED_KEY, 'true');
      return toPermissionStatus(settings);
    },
    async listScheduledNotifications() {
      const entries = await notifee.getTriggerNotifications();
      return entries.flatMap(({ notification }) => scheduledDataSchema.safeParse(notification.data).data ?? []);
    },
    async listDisplayedNotifications() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.flatMap(({ notification }) => dataSchema.safeParse(notification.data).data ?? []);
    },
    async scheduleNotification(notification) {
      await registerKinds();
      // Android drops an exact alarm that the user has not allowed.
      const type = (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        // Notifee rejects a time that has passed since the caller chose it.
        timestamp: Math.max(Date.parse(notification.triggerAt), Date.now() + 1000),
        alarmManager: { type },
      });
    },
    async displayNotification(notification) {
      await registerKinds();
      await notifee.displayNotification(toNotifeeNotification(notification));
    },
    cancelNotification: (id) => notifee.cancelNotification(id),
    setResponseHandler(handler) {
      async function handleEvent(event: Event) {
        const response = toResponse(event);
        if (response) await handler(response);
      }

      notifee.onForegroundEvent((event) => void handleEvent(event));
      notifee.onBackgroundEvent(handleEvent);
      // iOS delivers the tap that launched the app as an event.
      if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then((detail) => detail && handleEvent({ type: EventType.PRESS, detail }));
      }
    },
  };
}
