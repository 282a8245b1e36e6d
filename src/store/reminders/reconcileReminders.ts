import type { Notifications, ScheduledNotification } from '../../services/notifications';
import { getReminderNotification, type Reminder } from './selectReminders';

interface ReconcileOptions {
  now: string;
  /** Also schedules the notifications that the system already lists unchanged. */
  shouldRescheduleAll?: boolean;
}

function isSameNotification(first: ScheduledNotification, second: ScheduledNotification | undefined): boolean {
  return first.triggerAt === second?.triggerAt && first.title === second.title && first.body === second.body;
}

function selectNearest(reminders: readonly Reminder[], now: string, maxCount: number): Reminder[] {
  const upcoming = reminders.filter(({ triggerAt }) => triggerAt > now);
  // The default sort runs no JavaScript comparator, which is slow without a JIT, so it narrows the list first.
  const cutoffTime = upcoming.map(({ triggerAt }) => triggerAt).sort()[maxCount];
  return upcoming
    .filter(({ triggerAt }) => cutoffTime === undefined || triggerAt <= cutoffTime)
    .sort((first, second) => Date.parse(first.triggerAt) - Date.parse(second.triggerAt))
    .slice(0, maxCount);
}

/**
 * Makes the system's notifications match `reminders`, and is the only code that schedules one. Resolves to the
 * notifications that are pending afterwards.
 */
export async function reconcileReminders(
  notifications: Notifications,
  reminders: readonly Reminder[],
  { now, shouldRescheduleAll }: ReconcileOptions,
): Promise<ScheduledNotification[]> {
  const [scheduled, displayed] = await Promise.all([
    notifications.listScheduledNotifications(),
    notifications.listDisplayedNotifications(),
  ]);
  const dueIds = new Set(reminders.filter(({ triggerAt }) => triggerAt <= now).map(({ id }) => id));
  // The system may deliver late, so a due notification that is still pending stays and counts towards the limit.
  const delayed = scheduled.filter(({ id }) => dueIds.has(id));
  const freeSlotCount = Math.max(0, notifications.maxScheduledCount - delayed.length);
  const upcoming = selectNearest(reminders, now, freeSlotCount).map(getReminderNotification);

  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  for (const { id, kind } of [...scheduled, ...displayed]) {
    if (kind === 'reminder' && !dueIds.has(id) && !upcomingIds.has(id)) await notifications.cancelNotification(id);
  }

  const scheduledById = new Map(scheduled.map((notification) => [notification.id, notification]));
  for (const notification of upcoming) {
    if (shouldRescheduleAll || !isSameNotification(notification, scheduledById.get(notification.id))) {
      await notifications.scheduleNotification(notification);
    }
  }
  return [...delayed, ...upcoming];
}
