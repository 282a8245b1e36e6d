import { SUCCESSOR_CREATED_AT, type Task } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import { cancelJob, enqueueJob } from '../jobs/defineJob';
import type { RecordHook, RecordWrite } from '../sync/recordWrite';
import { assignmentPushJob, commentPushJob, reminderPushJob } from './jobs';

function getActiveReminderAt(task: Task | undefined): string | null {
  return task && !task.deleted && task.completedAt === null ? task.reminderAt : null;
}

async function updateReminderJob(transaction: Transaction, { id, previous, next }: RecordWrite<'task'>): Promise<void> {
  const reminderAt = getActiveReminderAt(next);
  const previousReminderAt = getActiveReminderAt(previous);
  if (reminderAt === previousReminderAt) return;
  const key = `reminder:${id}`;
  if (reminderAt !== null && reminderAt > transaction.now) {
    await enqueueJob(transaction, reminderPushJob, { taskId: id, reminderAt }, { runAt: reminderAt, key });
  } else if (previousReminderAt !== null) {
    await cancelJob(transaction, key);
  }
}

async function enqueueAssignmentPush(
  transaction: Transaction,
  { id, previous, next }: RecordWrite<'task'>,
): Promise<void> {
  if (!next?.assigneeId || next.assigneeId === previous?.assigneeId || next.assigneeId === next.assignedById) return;
  // A successor inherits its assignee, which is no new assignment.
  if (next.updatedAt === SUCCESSOR_CREATED_AT) return;
  await enqueueJob(transaction, assignmentPushJob, { taskId: id, assigneeId: next.assigneeId });
}

export const runReminderRecordHook: RecordHook = async (transaction, writes) => {
  if (!transaction.dependencies.pushSender) return;
  for (const write of writes) {
    if (write.entity === 'task') {
      await updateReminderJob(transaction, write);
      await enqueueAssignmentPush(transaction, write);
    } else if (write.entity === 'comment' && !write.previous && write.next?.scopeId !== write.next?.authorId) {
      await enqueueJob(transaction, commentPushJob, { commentId: write.id });
    }
  }
};
