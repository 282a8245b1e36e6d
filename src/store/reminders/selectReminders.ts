import {
  deviceZoneConverter,
  getReminderNotificationId,
  getReminderRecipientIds,
  type Project,
  type Task,
} from '@daymark/domain';

import { formatDeadline, formatDuration } from '../../format';
import type { ScheduledNotification } from '../../services/notifications';

export interface Reminder {
  /** The notification id. */
  id: string;
  triggerAt: string;
  recipientIds: string[];
  task: Task;
  project: Project | undefined;
}

export interface ReminderSource {
  userId: string;
  openTasks: readonly Task[];
  projects: readonly Project[];
  /** The end of each snooze, by notification id. */
  snoozes: Record<string, string>;
}

// A record keeps its identity until it changes, so a reconcile derives and formats only what changed since the last.
const remindersByTask = new WeakMap<Task, Reminder>();
const notificationsByReminder = new WeakMap<Reminder, { utcOffset: number; notification: ScheduledNotification }>();

function getReminder(task: Task, triggerAt: string, project: Project | undefined): Reminder {
  const cached = remindersByTask.get(task);
  if (cached && cached.project === project) return cached;
  const recipientIds = getReminderRecipientIds(task, project);
  const reminder = { id: getReminderNotificationId(task), triggerAt, recipientIds, task, project };
  remindersByTask.set(task, reminder);
  return reminder;
}

/** The user's reminders, past ones included, in no order. */
export function selectReminders({ userId, openTasks, projects, snoozes }: ReminderSource): Reminder[] {
  const projectsById = new Map<string | null, Project>(projects.map((project) => [project.id, project]));
  const reminders: Reminder[] = [];
  for (const task of openTasks) {
    if (task.reminderAt === null) continue;
    const reminder = getReminder(task, task.reminderAt, projectsById.get(task.projectId));
    if (!reminder.recipientIds.includes(userId)) continue;
    const snoozeEnd = snoozes[reminder.id];
    reminders.push(snoozeEnd === undefined ? reminder : { ...reminder, triggerAt: snoozeEnd });
  }
  return reminders;
}

/** The deadline is worded for the day on which the notification appears. */
function createReminderNotification({ id, triggerAt, task, project }: Reminder): ScheduledNotification {
  const details = [
    task.deadline && formatDeadline(task.deadline, deviceZoneConverter.toWallClock(triggerAt).date),
    task.timeNeededMin && formatDuration(task.timeNeededMin),
    project?.name ?? 'Inbox',
  ];
  return {
    id,
    kind: 'reminder',
    taskId: task.id,
    title: task.name,
    body: details.filter(Boolean).join(' · '),
    triggerAt,
  };
}

export function getReminderNotification(reminder: Reminder): ScheduledNotification {
  const utcOffset = new Date(reminder.triggerAt).getTimezoneOffset();
  const cached = notificationsByReminder.get(reminder);
  if (cached?.utcOffset === utcOffset) return cached.notification;
  const notification = createReminderNotification(reminder);
  notificationsByReminder.set(reminder, { utcOffset, notification });
  return notification;
}
