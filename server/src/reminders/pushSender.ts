export interface PushMessage {
  kind: 'reminder' | 'assignment' | 'comment';
  taskId: string;
  /** A device displays one notification per id, so a repeated job or a local reminder adds no second one. */
  notificationId: string;
  title: string;
  body: string;
}

export interface PushNotification extends PushMessage {
  pushTokens: string[];
}

export interface PushSender {
  /** Called only once the notification is due, so a sender never has to cancel one. */
  scheduleNotification(at: string, notification: PushNotification): Promise<void>;
}
