import { SUCCESSOR_CREATED_AT } from '@daymark/domain';

import { enqueueJob } from '../jobs/defineJob';
import type { RecordHook } from '../sync/recordWrite';
import { assignmentMailJob } from './assignmentMail';

/** Enqueues one mail for each user who was given tasks by someone else. */
export const runSharingRecordHook: RecordHook = async (transaction, writes, actorId) => {
  if (actorId === null) return;
  const taskIdsByAssignee = new Map<string, string[]>();
  for (const { entity, id, previous, next } of writes) {
    if (entity !== 'task' || !next?.assigneeId) continue;
    const isNewSuccessor = !previous && next.createdAt === SUCCESSOR_CREATED_AT;
    if (isNewSuccessor || next.assigneeId === previous?.assigneeId || next.assigneeId === actorId) continue;
    const taskIds = taskIdsByAssignee.get(next.assigneeId) ?? [];
    taskIds.push(id);
    taskIdsByAssignee.set(next.assigneeId, taskIds);
  }
  for (const [assigneeId, taskIds] of taskIdsByAssignee) {
    await enqueueJob(transaction, assignmentMailJob, { assigneeId, assignerId: actorId, taskIds });
  }
};
