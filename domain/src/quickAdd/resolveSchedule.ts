import { addDaysToDate, getUpcomingWeekdayDate } from '../dates/calendarDate';
import type { WallClock, ZoneConverter } from '../dates/zoneConverter';
import type { RepeatRule } from '../records/task';
import { getUpcomingMonthDayDate } from './readDate';
import type { RepeatPattern } from './readRepeat';
import { readSchedule, type Schedule } from './readSchedule';
import { splitTokens } from './tokens';

export interface ScheduleContext {
  now: string;
  zone: ZoneConverter;
  /** The IANA name of `zone`, stored in a repeat rule. */
  timeZone: string;
  /** The date of a time or repeat that names none, where that is after today. */
  defaultDate?: string;
}

export interface ScheduleFields {
  deadline: string;
  hasTime: boolean;
  repeat?: RepeatRule;
}

const MILLISECONDS_PER_MINUTE = 60_000;

function getFirstOccurrenceDate(startDate: string, { weekdays, monthDay }: RepeatPattern): string {
  if (monthDay !== undefined) return getUpcomingMonthDayDate(startDate, monthDay);
  return weekdays?.map((weekday) => getUpcomingWeekdayDate(startDate, weekday)).sort()[0] ?? startDate;
}

/** `null` when the repeat ends before its first occurrence. */
export function resolveSchedule(schedule: Schedule, clock: WallClock, context: ScheduleContext): ScheduleFields | null {
  const { offsetMin, pattern, timeOfDay, until = null } = schedule;
  if (offsetMin !== undefined) {
    const minuteCount = Math.floor(Date.parse(context.now) / MILLISECONDS_PER_MINUTE) + offsetMin;
    return { deadline: new Date(minuteCount * MILLISECONDS_PER_MINUTE).toISOString(), hasTime: true };
  }

  const hasTimePassed = timeOfDay !== undefined && timeOfDay.time <= clock.time;
  const earliestDate = hasTimePassed ? addDaysToDate(clock.date, 1) : clock.date;
  const { defaultDate = earliestDate } = context;
  const startDate = schedule.date ?? (defaultDate > earliestDate ? defaultDate : earliestDate);
  const date = pattern ? getFirstOccurrenceDate(startDate, pattern) : startDate;
  const fields = timeOfDay
    ? { deadline: context.zone.toInstant({ date, time: timeOfDay.time }), hasTime: true }
    : { deadline: date, hasTime: false };
  if (!pattern) return fields;
  if (until !== null && until < date) return null;

  const { monthDay, ...rule } = pattern;
  return { ...fields, repeat: { ...rule, until, timeZone: context.timeZone } };
}

/** Parses text that is nothing but a date or repeat, such as `4 Jan`. `null` when any word is left over. */
export function parseSchedulePhrase(phrase: string, context: ScheduleContext): ScheduleFields | null {
  const words = splitTokens(phrase).map((token) => token.word);
  const clock = context.zone.toWallClock(context.now);
  const reading = readSchedule(words, 0, { today: clock.date });
  return reading?.endIndex === words.length ? resolveSchedule(reading.value, clock, context) : null;
}
