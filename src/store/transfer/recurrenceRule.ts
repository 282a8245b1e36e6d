import { calendarDateSchema, getDayOfMonth, type RepeatRule, repeatRuleSchema } from '@daymark/domain';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const SUPPORTED_PARTS = ['FREQ', 'INTERVAL', 'BYDAY', 'BYMONTHDAY', 'BYMONTH', 'UNTIL', 'WKST'];

function parseUntil(text: string): string | undefined {
  return calendarDateSchema.safeParse(text.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3')).data;
}

/** Converts an RFC 5545 RRULE whose next occurrence is on `date`. `null` when no Daymark rule has the same dates. */
export function convertRecurrenceRule(text: string, date: string, timeZone: string): RepeatRule | null {
  const entries = text
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';')
    .filter(Boolean)
    .map((part) => part.trim().split('='));
  const parts = new Map(entries.map(([name = '', value = '']) => [name, value]));
  if ([...parts.keys()].some((name) => !SUPPORTED_PARTS.includes(name))) return null;

  const interval = Number(parts.get('INTERVAL') ?? 1);
  const weekdays = parts
    .get('BYDAY')
    ?.split(',')
    .map((code) => WEEKDAY_CODES.indexOf(code) + 1);
  const sourceFreq = parts.get('FREQ')?.toLowerCase();
  const freq = weekdays && sourceFreq === 'daily' && interval === 1 ? 'weekly' : sourceFreq;
  if (weekdays && freq !== 'weekly') return null;
  // Daymark's weeks start on Monday, which changes the dates only if a skipped week splits Sunday from other days.
  const isSundayFirst = (parts.get('WKST') ?? 'MO') !== 'MO';
  if (isSundayFirst && interval > 1 && weekdays && weekdays.length > 1 && weekdays.includes(7)) return null;

  const month = parts.get('BYMONTH');
  if (month !== undefined && (freq !== 'yearly' || Number(month) !== Number(date.slice(5, 7)))) return null;

  const monthDay = parts.get('BYMONTHDAY');
  const isLastDayOfMonth = monthDay === '-1';
  if (monthDay !== undefined) {
    const isOncePerPeriod = freq === 'monthly' || month !== undefined;
    if (!isOncePerPeriod || !(isLastDayOfMonth || Number(monthDay) === getDayOfMonth(date))) return null;
  }

  const untilText = parts.get('UNTIL');
  const until = untilText === undefined ? null : parseUntil(untilText);
  if (until === undefined || (until !== null && until < date)) return null;

  const rule = { freq, interval, weekdays, until, timeZone, ...(isLastDayOfMonth && { dayOfMonth: 31 }) };
  return repeatRuleSchema.safeParse(rule).data ?? null;
}
