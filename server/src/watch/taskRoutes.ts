import {
  createNameSchema,
  draftEdit,
  draftTaskFromText,
  idSchema,
  instantSchema,
  LIMITS,
  selectToday,
  taskSchema,
  timeZoneSchema,
} from '@daymark/domain';
import { and, isNull } from 'drizzle-orm';
import { z } from 'zod';

import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { defineRoute } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { applyChangesAsUser } from '../sync/applyChanges';
import { findRecords, isVisibleTo, listVisibleRecords, readRecord, readVisibleRecord } from '../sync/readRecords';
import { records } from '../sync/tables';
import { getZoneConverter } from '../sync/zoneConverter';

const watchTaskSchema = taskSchema
  .pick({ id: true, name: true, deadline: true, hasTime: true, timeNeededMin: true })
  .extend({ isOverdue: z.boolean() });

/** Uses the watch's time zone when it sent one, and otherwise the user's. */
async function readUserWithZone(dependencies: Dependencies, userId: string, watchTimeZone: string | undefined) {
  const user = await readRecord(dependencies, 'user', userId);
  if (!user) throw new ApiError(401, 'unauthorized', `user ${userId} does not exist`);
  const timeZone = watchTimeZone ?? user.timeZone;
  const zone = getZoneConverter(timeZone);
  if (!zone) throw new ApiError(400, 'invalid', `timeZone must be an IANA time zone, received ${timeZone}`);
  return { user, timeZone, zone };
}

function capAtServerTime(watchTime: string | undefined, now: string): string {
  return watchTime !== undefined && watchTime < now ? watchTime : now;
}

const getTodayRoute = defineRoute({
  method: 'get',
  path: '/watch/today',
  summary: 'List the tasks of Today, in the phone’s order',
  auth: 'watch',
  query: z.object({ timeZone: timeZoneSchema.optional() }),
  response: z.object({ userId: z.string(), date: z.string(), totalMin: z.int(), tasks: z.array(watchTaskSchema) }),
  async handle({ query, session: { userId } }, dependencies) {
    const { user, zone } = await readUserWithZone(dependencies, userId, query.timeZone);
    const isOpen = and(isVisibleTo(dependencies, userId), isNull(records.completedAt), isNull(records.deletedAt));
    const openTasks = await findRecords(dependencies, 'task', isOpen);
    const projects = await listVisibleRecords(dependencies, userId, 'project');
    const today = zone.toWallClock(dependencies.clock.now()).date;
    const plan = selectToday(
      { today, userId, projects, openTasks, completedTasks: [], dailyCapacityMin: user.dailyCapacityMin },
      zone,
    );

    const overdueTasks = new Set(plan.overdue);
    const tasks = plan.tasks.map((task) => {
      const { id, name, deadline, hasTime, timeNeededMin } = task;
      return { id, name, deadline, hasTime, timeNeededMin, isOverdue: overdueTasks.has(task) };
    });
    return { userId, date: today, totalMin: plan.remainingMin, tasks };
  },
});

const completeTaskRoute = defineRoute({
  method: 'post',
  path: '/watch/tasks/:id/complete',
  summary: 'Complete a task. With completedAt, a late or repeated request does not undo a later reopening',
  auth: 'watch',
  params: z.object({ id: idSchema }),
  body: z.object({ completedAt: instantSchema.optional() }).default({}),
  status: 200,
  response: z.object({ id: z.string() }),
  errors: { 403: 'The task’s project is read-only', 404: 'The user has no such task' },
  handle: ({ params: { id }, body, session }, dependencies) =>
    runInTransaction(dependencies, async (transaction) => {
      const task = await readVisibleRecord(transaction, session.userId, 'task', id);
      if (!task) throw new ApiError(404, 'not_found', `task ${id} does not exist`);
      if (task.completedAt !== null) return { id };

      const completedAt = capAtServerTime(body.completedAt, transaction.now);
      // A watch whose clock is behind must still be able to complete a new task.
      const createdAt = completedAt > task.createdAt ? completedAt : task.createdAt;
      await applyChangesAsUser(transaction, session, [{ ...draftEdit('task', id, { completedAt }), createdAt }]);
      return { id };
    }),
});

const createTaskRoute = defineRoute({
  method: 'post',
  path: '/watch/tasks',
  summary: 'Add a dictated task to the Inbox, parsed as of createdAt. A repeated id changes nothing',
  auth: 'watch',
  body: z.object({
    id: idSchema,
    text: createNameSchema(LIMITS.noteLength),
    createdAt: instantSchema.optional(),
    timeZone: timeZoneSchema.optional(),
  }),
  status: 201,
  response: z.object({ id: z.string() }),
  async handle({ body: { id, text, ...body }, session }, dependencies) {
    const { user, timeZone, zone } = await readUserWithZone(dependencies, session.userId, body.timeZone);
    await runInTransaction(dependencies, async (transaction) => {
      if (await readVisibleRecord(transaction, user.id, 'task', id)) return;
      const createdAt = capAtServerTime(body.createdAt, transaction.now);
      const draft = draftTaskFromText(id, text, {
        now: createdAt,
        zone,
        timeZone,
        isDefaultReminderEnabled: user.isDefaultReminderEnabled,
        source: 'watch',
      });
      await applyChangesAsUser(transaction, session, [{ ...draft, createdAt }]);
    });
    return { id };
  },
});

export const taskRoutes = [getTodayRoute, completeTaskRoute, createTaskRoute];
