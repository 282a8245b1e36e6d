export interface PushNotification {
  pushTokens: string[];
  taskId: string;
  title: string;
  body: string;
}

export interface PushSender {
  scheduleNotification(at: string, notification: PushNotification): Promise<void>;
}
