import { createStore } from 'zustand/vanilla';

import type {
  NotificationResponse,
  Notifications,
  ScheduledNotification,
  TaskNotification,
} from '../../src/services/notifications';
import { createPermission, type DevSettingsStore } from '../settings';

interface NotificationCenterState {
  scheduled: ScheduledNotification[];
  displayed: TaskNotification[];
  /** Every alert so far, including one that replaced a notification with the same id. */
  delivered: TaskNotification[];
}

export type MemoryNotifications = ReturnType<typeof createMemoryNotifications>;

function omitId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function createMemoryNotifications(settings: DevSettingsStore) {
  const center = createStore<NotificationCenterState>(() => ({ scheduled: [], displayed: [], delivered: [] }));
  let handleResponse: ((response: NotificationResponse) => Promise<void>) | undefined;

  function deliverNotification(notification: TaskNotification) {
    if (settings.getState().notificationPermission !== 'granted') return;
    center.setState(({ displayed, delivered }) => ({
      displayed: [...omitId(displayed, notification.id), notification],
      delivered: [...delivered, notification],
    }));
  }

  function dismissNotification(id: string) {
    center.setState(({ displayed }) => ({ displayed: omitId(displayed, id) }));
  }

  const notifications: Notifications = {
    maxScheduledCount: 64,
    ...createPermission(settings, 'notificationPermission'),
    canScheduleExactly: async () => true,
    openExactAlarmSettings: async () => {},
    listScheduledNotifications: async () => center.getState().scheduled,
    listDisplayedNotifications: async () => center.getState().displayed,
    async scheduleNotification(notification) {
      center.setState(({ scheduled }) => ({ scheduled: [...omitId(scheduled, notification.id), notification] }));
    },
    displayNotification: async (notification) => deliverNotification(notification),
    async cancelNotification(id) {
      center.setState(({ scheduled }) => ({ scheduled: omitId(scheduled, id) }));
      dismissNotification(id);
    },
    setResponseHandler(handler) {
      handleResponse = handler;
    },
  };

  return {
    ...notifications,
    center,
    dismissNotification,
    /** Does the work of the system's alarm: displays each notification whose trigger is at or before `now`. */
    deliverDueNotifications(now = new Date().toISOString()) {
      for (const { triggerAt, ...notification } of center.getState().scheduled) {
        if (triggerAt > now) continue;
        center.setState(({ scheduled }) => ({ scheduled: omitId(scheduled, notification.id) }));
        deliverNotification(notification);
      }
    },
    async pressNotification({ id, taskId }: TaskNotification, action: NotificationResponse['action']) {
      dismissNotification(id);
      await handleResponse?.({ action, notificationId: id, taskId });
    },
  };
}
