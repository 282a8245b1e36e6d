import type { PushNotification, PushSender } from '../../src/reminders/pushSender';

export interface PushRecorder extends PushSender {
  /** Oldest first. */
  notifications: (PushNotification & { at: string })[];
}

export function createPushRecorder(): PushRecorder {
  const notifications: PushRecorder['notifications'] = [];
  return {
    notifications,
    async scheduleNotification(at, notification) {
      notifications.push({ ...notification, at });
    },
  };
}
