import {
  addDaysToDate,
  deviceZoneConverter,
  getDeadlineDate,
  getIntendedDayOfMonth,
  getIsoWeekday,
  type RepeatRule,
} from '@daymark/domain';

import { type DateStyle, formatDate } from './dates';

export const REPEAT_UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;

const ANY_SUNDAY = '2024-01-07';

export function formatWeekday(isoWeekday: number, style: DateStyle): string {
  return formatDate(addDaysToDate(ANY_SUNDAY, isoWeekday), style);
}

function formatOrdinal(day: number): string {
  const isTeen = day >= 11 && day <= 13;
  return `${day}${(!isTeen && ['th', 'st', 'nd', 'rd'][day % 10]) || 'th'}`;
}

function formatWeekdays(weekdays: readonly number[]): string {
  const sortedWeekdays = [...weekdays].sort();
  if (sortedWeekdays.join('') === '12345') return 'weekdays';
  const names = sortedWeekdays.map((weekday) =>
    formatWeekday(weekday, weekdays.length > 1 ? 'weekdayShort' : 'weekday'),
  );
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

function formatAnchor(rule: RepeatRule, date: string): string {
  if (rule.freq === 'weekly' && rule.weekdays !== null) return ` on ${formatWeekdays(rule.weekdays)}`;
  if (rule.recurrenceMode === 'completion') return ' after completion';
  if (rule.freq === 'weekly') return ` on ${formatWeekdays([getIsoWeekday(date)])}`;
  if (rule.freq === 'monthly') return ` on the ${formatOrdinal(getIntendedDayOfMonth(date, rule))}`;
  return rule.freq === 'yearly' ? ` on ${formatDate(date, 'long')}` : '';
}

/** "Every 2 weeks on Thursday, until 1 Mar 2027" */
export function formatRepeatRule(rule: RepeatRule, deadline: string): string {
  const unit = REPEAT_UNITS[rule.freq];
  const period = rule.interval === 1 ? unit : `${rule.interval} ${unit}s`;
  const anchor = formatAnchor(rule, getDeadlineDate(rule.originalDeadline ?? deadline, deviceZoneConverter));
  const end = rule.until === null ? '' : `, until ${formatDate(rule.until, 'shortWithYear')}`;
  return `Every ${period}${anchor}${end}`;
}

/** `America/New_York` is "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
