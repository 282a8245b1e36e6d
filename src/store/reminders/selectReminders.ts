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

/** The user's reminders, past ones included, in no order. */
export function selectReminders({ userId, openTasks, projects, snoozes }: ReminderSource): Reminder[] {
  const projectsById = new Map<string | null, Project>(projects.map((project) => [project.id, project]));
  const reminders: Reminder[] = [];
  for (const task of openTasks) {
    if (task.reminderAt === null) continue;
    const project = projectsById.get(task.projectId);
    if (!getReminderRecipientIds(task, project).includes(userId)) continue;
    const id = getReminderNotificationId(task);
    reminders.push({ id, triggerAt: snoozes[id] ?? task.reminderAt, task, project });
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

const notificationCache = new WeakMap<Task, { inputs: string; notification: ScheduledNotification }>();

/** Cached per task record, because formatting dates is most of the cost of a reconcile. */
export function getReminderNotification(reminder: Reminder): ScheduledNotification {
  const { task, triggerAt, project } = reminder;
  const inputs = `${triggerAt} ${new Date(triggerAt).getTimezoneOffset()} ${project?.name}`;
  const cached = notificationCache.get(task);
  if (cached?.inputs === inputs) return cached.notification;
  const notification = createReminderNotification(reminder);
  notificationCache.set(task, { inputs, notification });
  return notification;
}
