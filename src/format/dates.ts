import { countDaysBetween, deviceZoneConverter, getDeadlineDate, isTimedDeadline } from '@daymark/domain';

const DATE_STYLES = {
  /** Friday */
  weekday: { weekday: 'long' },
  /** Fri */
  weekdayShort: { weekday: 'short' },
  /** F */
  weekdayNarrow: { weekday: 'narrow' },
  /** 29/1 */
  numeric: { day: 'numeric', month: 'numeric' },
  /** 29 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 29 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 29 January */
  long: { day: 'numeric', month: 'long' },
  /** Fri, 29 January */
  longWithWeekday: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Friday, 29 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

interface FormatLocale {
  languageTag: string;
  uses24HourClock: boolean;
}

// Constructing a formatter is slow on Hermes, so each is created once. They format wall-clock values as UTC,
// which keeps them correct after the device changes its time zone.
let dateFormatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
let timeFormatter: Intl.DateTimeFormat | undefined;
let locale: FormatLocale | undefined;

/** Until this is called, formats follow the JavaScript engine's default locale. */
export function setFormatLocale(nextLocale: FormatLocale): void {
  locale = nextLocale;
  dateFormatters = {};
  timeFormatter = undefined;
}

/** Formats a `YYYY-MM-DD` date in the device's locale. */
export function formatDate(date: string, style: DateStyle): string {
  dateFormatters[style] ??= new Intl.DateTimeFormat(locale?.languageTag, {
    ...DATE_STYLES[style],
    // The grids are Gregorian, whereas some locales default to another calendar.
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return dateFormatters[style].format(new Date(date));
}

/** The date of `instant` on the device's calendar. */
export function formatInstantDate(instant: string, style: DateStyle): string {
  return formatDate(deviceZoneConverter.toWallClock(instant).date, style);
}

/** Formats an `HH:mm` time in the device's locale. */
export function formatClockTime(time: string): string {
  timeFormatter ??= new Intl.DateTimeFormat(locale?.languageTag, {
    hour: locale?.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: locale && (locale.uses24HourClock ? 'h23' : 'h12'),
    timeZone: 'UTC',
  });
  return timeFormatter.format(new Date(`1970-01-01T${time}:00Z`));
}

/** The time of `instant` on the device's clock. */
export function formatTime(instant: string): string {
  return formatClockTime(deviceZoneConverter.toWallClock(instant).time);
}

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", a weekday within six days of `today`, or else the date. */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= 6) return ADJACENT_DAY_NAMES[dayCount] ?? formatDate(date, 'weekday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
}

/** "Tomorrow, 15:00" for an instant, "Tomorrow" for an all-day date. */
export function formatDeadline(deadline: string, today: string): string {
  const dateText = formatRelativeDate(getDeadlineDate(deadline, deviceZoneConverter), today);
  return isTimedDeadline(deadline) ? `${dateText}, ${formatTime(deadline)}` : dateText;
}
