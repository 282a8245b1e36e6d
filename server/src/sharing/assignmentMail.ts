import { idSchema, type Task } from '@daymark/domain';
import { and } from 'drizzle-orm';
import { z } from 'zod';

import { defineJob } from '../jobs/defineJob';
import { renderMail } from '../mail/layout';
import { findRecords, isAnyOf, isVisibleTo, readRecord, readRecords } from '../sync/readRecords';
import { records } from '../sync/tables';

const MAX_LISTED_TASK_COUNT = 20;

/** Reads the tasks again when it runs, so an assignment that was undone, or access that was lost, sends nothing. */
export const assignmentMailJob = defineJob({
  name: 'send_assignment_mail',
  payloadSchema: z.object({ assigneeId: idSchema, assignerId: idSchema, taskIds: z.array(idSchema) }),
  async run({ assigneeId, assignerId, taskIds }, dependencies) {
    const assignee = await readRecord(dependencies, 'user', assigneeId);
    const assigner = await readRecord(dependencies, 'user', assignerId);
    if (!assigner || !assignee?.isAssignmentMailEnabled) return;

    const condition = and(isAnyOf(records.id, taskIds), isVisibleTo(dependencies, assigneeId));
    const tasks = (await findRecords(dependencies, 'task', condition)).filter(
      (task) => task.assigneeId === assigneeId && task.completedAt === null && !task.deleted,
    );
    const [firstTask] = tasks;
    if (!firstTask) return;

    const listedTasks = tasks.slice(0, MAX_LISTED_TASK_COUNT);
    const projects = await readRecords(
      dependencies,
      'project',
      listedTasks.map((task) => task.scopeId),
    );
    const formatTask = (task: Task) => `${task.name} (${projects.find(({ id }) => id === task.projectId)?.name})`;
    const unlistedCount = tasks.length - listedTasks.length;
    const isSingleTask = tasks.length === 1;
    const heading = `${assigner.displayName} assigned you ${isSingleTask ? 'a task' : `${tasks.length} tasks`}`;
    await dependencies.mailer.sendMail(
      renderMail({
        to: assignee.email,
        subject: isSingleTask ? `${heading}: ${firstTask.name}` : heading,
        heading,
        paragraphs: [...listedTasks.map(formatTask), ...(unlistedCount > 0 ? [`And ${unlistedCount} more.`] : [])],
        action: isSingleTask ? { label: 'Open task', url: `daymark://task/${firstTask.id}` } : undefined,
        footnote: 'Your tasks are under More, Assigned to me. You can switch these e-mails off in Settings.',
      }),
    );
  },
});
