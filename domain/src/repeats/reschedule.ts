import { getIsoWeekday } from '../dates/calendarDate';
import { getDeadlineDate, isTimedDeadline } from '../dates/deadline';
import { moveReminderWithDeadline } from '../dates/reminder';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { RepeatRule, Task } from '../records/task';
import { omitOccurrenceState } from './nextOccurrence';

type ReschedulePatch = Pick<Task, 'deadline' | 'hasTime'> & Partial<Pick<Task, 'repeat' | 'reminderAt'>>;

function rescheduleOccurrence(rule: RepeatRule, previousDeadline: string, deadline: string): RepeatRule {
  const { originalDeadline, ...otherFields } = rule;
  const scheduledDeadline = originalDeadline ?? previousDeadline;
  return scheduledDeadline === deadline ? otherFields : { ...otherFields, originalDeadline: scheduledDeadline };
}

/** A rule with one weekday follows `date` to its weekday. `until` never precedes `date`, which would be invalid. */
function rescheduleSeries(rule: RepeatRule, date: string): RepeatRule {
  return {
    ...omitOccurrenceState(rule),
    weekdays: rule.weekdays?.length === 1 ? [getIsoWeekday(date)] : rule.weekdays,
    until: rule.until !== null && rule.until < date ? date : rule.until,
  };
}

/** Sets `deadline` and moves the reminder and the repeat rule with it. Clearing a deadline clears both. */
export function createReschedulePatch(
  task: Pick<Task, 'deadline' | 'repeat' | 'reminderAt'>,
  deadline: string | null,
  zone: ZoneConverter,
  { isOnlyThisOccurrence = false } = {},
): ReschedulePatch {
  const patch: ReschedulePatch = { deadline, hasTime: isTimedDeadline(deadline) };
  if (task.deadline === null || task.deadline === deadline) return patch;

  if (task.reminderAt !== null) {
    patch.reminderAt = deadline && moveReminderWithDeadline(task.reminderAt, task.deadline, deadline, zone);
  }
  if (task.repeat === null) return patch;
  if (deadline === null) return { ...patch, repeat: null };
  const repeat = isOnlyThisOccurrence
    ? rescheduleOccurrence(task.repeat, task.deadline, deadline)
    : rescheduleSeries(task.repeat, getDeadlineDate(deadline, zone));
  return { ...patch, repeat };
}
