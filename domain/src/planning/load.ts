import { getDeadlineDate } from '../dates/deadline';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { Task } from '../records/task';

/** A task without an estimate counts as zero. */
export function sumTimeNeeded(tasks: readonly Pick<Task, 'timeNeededMin'>[]): number {
  let totalMinutes = 0;
  for (const task of tasks) totalMinutes += task.timeNeededMin ?? 0;
  return totalMinutes;
}

/** The minutes that `tasks` need on each date in `zone`. A date without estimated tasks is absent. */
export function getDayLoads(tasks: readonly Task[], zone: ZoneConverter): Map<string, number> {
  const dayLoads = new Map<string, number>();
  for (const { deadline, timeNeededMin } of tasks) {
    if (deadline === null || timeNeededMin === null) continue;
    const date = getDeadlineDate(deadline, zone);
    dayLoads.set(date, (dayLoads.get(date) ?? 0) + timeNeededMin);
  }
  return dayLoads;
}
