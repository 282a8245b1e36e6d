import { type CalendarRange, selectCalendarDays } from '../calendar/calendarDays';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { Task } from '../records/task';

/** A task without an estimate counts as zero. */
export function sumTimeNeeded(tasks: readonly Pick<Task, 'timeNeededMin'>[]): number {
  let totalMinutes = 0;
  for (const task of tasks) totalMinutes += task.timeNeededMin ?? 0;
  return totalMinutes;
}

/** The calendar's load for each date of `range`: the minutes that `openTasks` and their future occurrences need. */
export function getDayLoads(
  openTasks: readonly Task[],
  range: CalendarRange,
  zone: ZoneConverter,
): Map<string, number> {
  const estimatedTasks = openTasks.filter((task) => task.timeNeededMin !== null);
  return new Map(selectCalendarDays(estimatedTasks, range, zone).map(({ date, plannedMin }) => [date, plannedMin]));
}
