import { isTimedDeadline } from '../dates/deadline';
import type { Project } from '../records/project';
import type { Task } from '../records/task';

/**
 * The assignee and the user who set the reminder, while they have access. Empty when the task has no reminder, is
 * completed or deleted, or its project is missing, archived or deleted.
 */
export function getReminderRecipientIds(
  task: Task,
  project: Pick<Project, 'memberIds' | 'status' | 'deleted'> | null | undefined,
): string[] {
  if (task.reminderAt === null || task.completedAt !== null || task.deleted) return [];
  if (task.projectId === null) return [task.scopeId];
  if (!project || project.deleted || project.status === 'archived') return [];
  return project.memberIds.filter((userId) => userId === task.assigneeId || userId === task.reminderOwnerId);
}

/** The same on every device and on the server, so that a local reminder and its push are one notification. */
export function getReminderNotificationId({ id, reminderAt }: Pick<Task, 'id' | 'reminderAt'>): string {
  return `reminder:${id}:${reminderAt}`;
}

/**
 * The reminder to write with `deadline`, or `null` for none: the deadline itself, when it first gains a time that is
 * after `now`. `previousTask` is absent for a new task. A reminder that the user removed does not return.
 */
export function getDefaultReminderAt(
  deadline: string | null,
  options: { isDefaultReminderEnabled: boolean; now: string; previousTask?: Pick<Task, 'deadline' | 'reminderAt'> },
): string | null {
  const { isDefaultReminderEnabled, now, previousTask } = options;
  if (!isDefaultReminderEnabled || deadline === null || !isTimedDeadline(deadline) || deadline <= now) return null;
  if (previousTask && (previousTask.reminderAt !== null || isTimedDeadline(previousTask.deadline))) return null;
  return deadline;
}
