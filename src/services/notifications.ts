import type { PermissionStatus } from './permission';

export interface TaskNotification {
  /** A notification replaces a displayed or scheduled one that has the same id. */
  id: string;
  /** A reminder has Done and Snooze actions; an update has none. */
  kind: 'reminder' | 'update';
  taskId: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends TaskNotification {
  triggerAt: string;
}

export interface NotificationResponse {
  action: 'open' | 'complete' | 'snooze';
  notificationId: string;
  taskId: string;
}

export interface Notifications {
  /** The system's limit on pending notifications. */
  maxScheduledCount: number;
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
  /** False when Android may delay a reminder because exact alarms are not allowed. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  listScheduledNotifications(): Promise<ScheduledNotification[]>;
  listDisplayedNotifications(): Promise<TaskNotification[]>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  displayNotification(notification: TaskNotification): Promise<void>;
  /** Removes the notification, whether it is scheduled or displayed. */
  cancelNotification(id: string): Promise<void>;
  /** Call once at start-up. The system keeps a background process alive until `handler` resolves. */
  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void;
}
