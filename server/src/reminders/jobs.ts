import {
  getReminderNotificationId,
  getReminderRecipientIds,
  type Project,
  type PushMessage,
  type Task,
  truncateText,
} from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { sessions } from '../auth/tables';
import type { Dependencies } from '../dependencies';
import { defineJob, type Job } from '../jobs/defineJob';
import { isAnyOf, readRecord } from '../sync/readRecords';
import { pushTokens } from './tables';

// Each job reads the task when it runs, so it notifies nobody who has lost access since it was queued.

/** Push services limit a whole message to 4 KB. */
const MAX_BODY_LENGTH = 200;

async function sendPush(
  { db, clock, pushSender }: Dependencies,
  userIds: string[],
  message: PushMessage,
): Promise<void> {
  const rows = await db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(isAnyOf(sessions.userId, userIds));
  if (rows.length === 0) return;
  const body = truncateText(message.body, MAX_BODY_LENGTH);
  await pushSender?.scheduleNotification(clock.now(), { ...message, body, pushTokens: rows.map((row) => row.token) });
}

async function readTaskWithProject(
  dependencies: Dependencies,
  taskId: string,
): Promise<{ task?: Task; project?: Project }> {
  const task = await readRecord(dependencies, 'task', taskId);
  const project = task?.projectId ? await readRecord(dependencies, 'project', task.projectId) : undefined;
  return task?.deleted || project?.deleted ? {} : { task, project };
}

function getMemberName(project: Project, userId: string | null): string {
  return project.members.find((member) => member.userId === userId)?.displayName ?? 'A former member';
}

export const reminderPushJob = defineJob({
  name: 'push_reminder',
  payloadSchema: z.object({ taskId: z.uuid(), reminderAt: z.string() }),
  async run({ taskId, reminderAt }, dependencies) {
    const { task, project } = await readTaskWithProject(dependencies, taskId);
    if (task?.reminderAt !== reminderAt) return;
    await sendPush(dependencies, getReminderRecipientIds(task, project), {
      kind: 'reminder',
      taskId,
      notificationId: getReminderNotificationId(task),
      title: task.name,
      body: project?.name ?? 'Inbox',
    });
  },
});

export const assignmentPushJob = defineJob({
  name: 'push_assignment',
  payloadSchema: z.object({ taskId: z.uuid(), assigneeId: z.uuid() }),
  async run({ taskId, assigneeId }, dependencies) {
    const { task, project } = await readTaskWithProject(dependencies, taskId);
    if (task?.assigneeId !== assigneeId || task.completedAt !== null || !project?.memberIds.includes(assigneeId))
      return;
    await sendPush(dependencies, [assigneeId], {
      kind: 'assignment',
      taskId,
      notificationId: `assignment:${taskId}:${task.fieldUpdatedAt.assigneeId ?? task.createdAt}`,
      title: task.name,
      body: `${getMemberName(project, task.assignedById)} assigned this to you in ${project.name}`,
    });
  },
});

export const commentPushJob = defineJob({
  name: 'push_comment',
  payloadSchema: z.object({ commentId: z.uuid() }),
  async run({ commentId }, dependencies) {
    const comment = await readRecord(dependencies, 'comment', commentId);
    if (!comment || comment.deleted) return;
    const { task, project } = await readTaskWithProject(dependencies, comment.taskId);
    if (!task || !project) return;
    const recipientIds = project.memberIds.filter((userId) => userId !== comment.authorId);
    await sendPush(dependencies, recipientIds, {
      kind: 'comment',
      taskId: task.id,
      notificationId: `comment:${commentId}`,
      title: task.name,
      body: `${getMemberName(project, comment.authorId)}: ${comment.body || 'Attached a file'}`,
    });
  },
});

export const reminderJobs: Job[] = [reminderPushJob, assignmentPushJob, commentPushJob];
