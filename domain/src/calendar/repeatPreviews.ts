import { addDaysToDate, countDaysBetween } from '../dates/calendarDate';
import { getDeadlineDate } from '../dates/deadline';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { RepeatRule, Task } from '../records/task';
import { createNextOccurrence } from '../repeats/nextOccurrence';

export interface PreviewRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
  today: string;
}

/**
 * A daily or weekly rule has a constant period, so an occurrence can advance by whole periods to the last one
 * before `targetDate`. A distant week then costs the same number of steps as the current one.
 */
function skipWholePeriods(date: string, targetDate: string, { freq, interval }: RepeatRule): string {
  if (freq !== 'daily' && freq !== 'weekly') return date;
  const periodDays = freq === 'daily' ? interval : 7 * interval;
  const periodCount = Math.floor((countDaysBetween(date, targetDate) - 1) / periodDays);
  return periodCount > 0 ? addDaysToDate(date, periodCount * periodDays) : date;
}

/** The dates in `range`, from today on, of the occurrences that follow the open `task`. */
export function listPreviewDates(task: Task, range: PreviewRange, zone: ZoneConverter): string[] {
  const { deadline, repeat } = task;
  if (deadline === null || repeat === null) return [];
  const startDate = range.startDate > range.today ? range.startDate : range.today;
  const deadlineDate = getDeadlineDate(deadline, zone);
  // A rule that counts from completion is previewed as if the task were completed when due, or today if overdue.
  const completedAt = deadlineDate > range.today ? deadlineDate : range.today;

  const dates: string[] = [];
  let occurrence = createNextOccurrence({ deadline: deadlineDate, repeat, reminderAt: null, completedAt }, zone);
  while (occurrence !== null) {
    let date = getDeadlineDate(occurrence.deadline, zone);
    if (date > range.endDate) break;
    if (date >= startDate) dates.push(date);
    else date = skipWholePeriods(date, startDate, repeat);
    occurrence = createNextOccurrence(
      { deadline: date, repeat: occurrence.repeat, reminderAt: null, completedAt: null },
      zone,
    );
  }
  return dates;
}
