import type { PushMessage } from '@daymark/domain';

export interface PushNotification extends PushMessage {
  pushTokens: string[];
}

export interface PushSender {
  /** Called only once the notification is due, so a sender never has to cancel one. */
  scheduleNotification(at: string, notification: PushNotification): Promise<void>;
}
