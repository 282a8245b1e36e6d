import { addDaysToDate, addMonthsToDate, countDaysBetween, getDayOfMonth, getIsoWeekday } from '../dates/calendarDate';
import { getDeadlineDate, isTimedDeadline } from '../dates/deadline';
import { moveReminderWithDeadline } from '../dates/reminder';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { RepeatRule, Task } from '../records/task';

/** The fields that differ between two occurrences of a repeating task. Also a valid task patch. */
export interface Occurrence {
  deadline: string;
  hasTime: boolean;
  repeat: RepeatRule;
  reminderAt: string | null;
}

type RepeatingTask = Pick<Task, 'deadline' | 'repeat' | 'reminderAt' | 'completedAt'>;

/** `rule` without the fields that describe only the current occurrence. */
export function omitOccurrenceState(rule: RepeatRule): RepeatRule {
  const { originalDeadline, dayOfMonth, timeOfDay, ...seriesRule } = rule;
  return seriesRule;
}

function getNextWeeklyDate(date: string, { interval, weekdays }: RepeatRule): string {
  if (weekdays === null) return addDaysToDate(date, 7 * interval);
  const weekday = getIsoWeekday(date);
  const laterWeekdays = weekdays.filter((candidate) => candidate > weekday);
  const nextWeekday = laterWeekdays.length > 0 ? Math.min(...laterWeekdays) : Math.min(...weekdays) + 7 * interval;
  return addDaysToDate(date, nextWeekday - weekday);
}

function getNextDate(date: string, rule: RepeatRule, dayOfMonth: number): string {
  if (rule.freq === 'daily') return addDaysToDate(date, rule.interval);
  if (rule.freq === 'weekly') return getNextWeeklyDate(date, rule);
  return addMonthsToDate(date, rule.interval * (rule.freq === 'yearly' ? 12 : 1), dayOfMonth);
}

/** Skips the whole periods before `earliestDate`, so that a distant date costs no more steps than a near one. */
function skipWholePeriods(date: string, rule: RepeatRule, earliestDate: string): string {
  if (earliestDate <= date || (rule.freq !== 'daily' && rule.freq !== 'weekly')) return date;
  const periodDayCount = rule.interval * (rule.freq === 'weekly' ? 7 : 1);
  const periodCount = Math.floor((countDaysBetween(date, earliestDate) - 1) / periodDayCount);
  return addDaysToDate(date, periodCount * periodDayCount);
}

export function getIntendedDayOfMonth(date: string, { dayOfMonth }: RepeatRule): number {
  const isClamped = dayOfMonth && dayOfMonth > getDayOfMonth(date) && getDayOfMonth(addDaysToDate(date, 1)) === 1;
  return isClamped ? dayOfMonth : getDayOfMonth(date);
}

function getIntendedTime(deadline: string, { timeOfDay }: RepeatRule, zone: ZoneConverter): string {
  const { date, time } = zone.toWallClock(deadline);
  return timeOfDay && zone.toInstant({ date, time: timeOfDay }) === deadline ? timeOfDay : time;
}

/**
 * The occurrence one step after the task's deadline or, given `earliestDate`, the first one on or after that date.
 * `null` when the task does not repeat or the step passes `until`.
 */
export function createNextOccurrence(task: RepeatingTask, zone: ZoneConverter, earliestDate = ''): Occurrence | null {
  const rule = task.repeat;
  if (rule === null || task.deadline === null) return null;
  const scheduledDeadline = rule.originalDeadline ?? task.deadline;
  const stepOrigin = rule.recurrenceMode === 'completion' ? (task.completedAt ?? scheduledDeadline) : scheduledDeadline;
  const originDate = getDeadlineDate(stepOrigin, zone);
  const dayOfMonth = getIntendedDayOfMonth(originDate, rule);

  let date = getNextDate(skipWholePeriods(originDate, rule, earliestDate), rule, dayOfMonth);
  while (date < earliestDate) date = getNextDate(date, rule, dayOfMonth);
  if (rule.until !== null && date > rule.until) return null;

  const repeat = omitOccurrenceState(rule);
  const stepsByMonth = rule.freq === 'monthly' || rule.freq === 'yearly';
  if (stepsByMonth && getDayOfMonth(date) !== dayOfMonth) repeat.dayOfMonth = dayOfMonth;

  const time = isTimedDeadline(scheduledDeadline) ? getIntendedTime(scheduledDeadline, rule, zone) : null;
  const deadline = time === null ? date : zone.toInstant({ date, time });
  if (time !== null && zone.toWallClock(deadline).time !== time) repeat.timeOfDay = time;

  const reminderAt = task.reminderAt && moveReminderWithDeadline(task.reminderAt, task.deadline, deadline, zone);
  return { deadline, hasTime: time !== null, repeat, reminderAt };
}

/** The patch for "Skip this one", or `null` when no occurrence follows. */
export function skipOccurrence(task: RepeatingTask, zone: ZoneConverter): Occurrence | null {
  return createNextOccurrence({ ...task, completedAt: null }, zone);
}

/** The patch for "Catch up", or `null` when the deadline is not before `today` or the rule ends before `today`. */
export function advanceToCurrentOccurrence(task: RepeatingTask, today: string, zone: ZoneConverter): Occurrence | null {
  if (task.deadline === null || getDeadlineDate(task.deadline, zone) >= today) return null;
  return createNextOccurrence({ ...task, completedAt: null }, zone, today);
}
