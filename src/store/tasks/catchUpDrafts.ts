import {
  advanceToCurrentOccurrence,
  type ChangeDraft,
  createNextOccurrence,
  deviceZoneConverter,
  draftEdit,
  getSuccessorId,
  type RecordReader,
  type Task,
} from '@daymark/domain';

/**
 * For `tasks` that are about to be completed: moves each new successor that would be overdue already to its first
 * occurrence from today on. A successor from an earlier completion keeps its deadline.
 */
export function draftCatchUps(tasks: readonly Task[], completedAt: string, reader: RecordReader): ChangeDraft[] {
  const today = deviceZoneConverter.toWallClock(completedAt).date;
  return tasks.flatMap((task) => {
    const occurrence = createNextOccurrence({ ...task, completedAt }, deviceZoneConverter);
    const patch = occurrence && advanceToCurrentOccurrence({ ...task, ...occurrence }, today, deviceZoneConverter);
    if (!patch) return [];
    const successorId = getSuccessorId(task.id);
    return reader.getRecord('task', successorId)?.deleted === false ? [] : draftEdit('task', successorId, patch);
  });
}
