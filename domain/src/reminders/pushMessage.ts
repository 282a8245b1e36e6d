export interface PushMessage {
  kind: 'reminder' | 'assignment' | 'comment';
  taskId: string;
  /** A device displays one notification per id, so a repeated job or a local reminder adds no second one. */
  notificationId: string;
  title: string;
  body: string;
}
