import { addDaysToDate, addMonthsToDate, getDayOfMonth, getIsoWeekday } from '../dates/calendarDate';
import { getDeadlineDate, isTimedDeadline, moveDeadlineToDate } from '../dates/deadline';
import { moveReminderWithDeadline } from '../dates/reminder';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { RepeatRule, Task } from '../records/task';

/** The fields that differ between two occurrences of a repeating task. */
export interface Occurrence {
  deadline: string;
  hasTime: boolean;
  repeat: RepeatRule;
  reminderAt: string | null;
}

function getNextWeeklyDate(date: string, { interval, weekdays }: RepeatRule): string {
  if (weekdays === null) return addDaysToDate(date, 7 * interval);
  const weekday = getIsoWeekday(date);
  const laterWeekdays = weekdays.filter((candidate) => candidate > weekday);
  const nextWeekday = laterWeekdays.length > 0 ? Math.min(...laterWeekdays) : Math.min(...weekdays) + 7 * interval;
  return addDaysToDate(date, nextWeekday - weekday);
}

function getNextDate(date: string, rule: RepeatRule): { date: string; dayOfMonth?: number } {
  if (rule.freq === 'daily') return { date: addDaysToDate(date, rule.interval) };
  if (rule.freq === 'weekly') return { date: getNextWeeklyDate(date, rule) };

  const isLastDayOfMonth = getDayOfMonth(addDaysToDate(date, 1)) === 1;
  const dayOfMonth = Math.max(getDayOfMonth(date), isLastDayOfMonth ? (rule.dayOfMonth ?? 1) : 1);
  const nextDate = addMonthsToDate(date, rule.interval * (rule.freq === 'yearly' ? 12 : 1), dayOfMonth);
  return getDayOfMonth(nextDate) === dayOfMonth ? { date: nextDate } : { date: nextDate, dayOfMonth };
}

/** One step from the task's deadline, or `null` when the task does not repeat or the step passes `until`. */
export function createNextOccurrence(
  task: Pick<Task, 'deadline' | 'repeat' | 'reminderAt' | 'completedAt'>,
  zone: ZoneConverter,
): Occurrence | null {
  if (task.repeat === null || task.deadline === null) return null;
  const { originalDeadline, dayOfMonth: _dayOfMonth, ...rule } = task.repeat;
  const scheduledDeadline = originalDeadline ?? task.deadline;
  const stepOrigin = rule.recurrenceMode === 'completion' ? (task.completedAt ?? scheduledDeadline) : scheduledDeadline;

  const { date, dayOfMonth } = getNextDate(getDeadlineDate(stepOrigin, zone), task.repeat);
  if (rule.until !== null && date > rule.until) return null;

  const deadline = moveDeadlineToDate(scheduledDeadline, date, zone);
  return {
    deadline,
    hasTime: isTimedDeadline(deadline),
    repeat: dayOfMonth === undefined ? rule : { ...rule, dayOfMonth },
    reminderAt: task.reminderAt && moveReminderWithDeadline(task.reminderAt, task.deadline, deadline, zone),
  };
}
