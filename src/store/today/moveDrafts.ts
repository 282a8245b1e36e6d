import {
  type ChangeDraft,
  createReschedulePatch,
  draftEdit,
  moveDeadlineToDate,
  type TaskMove,
  type ZoneConverter,
} from '@daymark/domain';

/** Takes a task out of Today. It keeps its time of day and its later occurrences, and loses its star. */
export function draftMoveFromToday({ task, date }: TaskMove, zone: ZoneConverter): ChangeDraft {
  const deadline = task.deadline === null ? date : moveDeadlineToDate(task.deadline, date, zone);
  return draftEdit('task', task.id, {
    ...(deadline !== task.deadline && createReschedulePatch(task, deadline, zone, { isOnlyThisOccurrence: true })),
    ...(task.starred && { starred: false }),
  });
}
