// A calendar date is `YYYY-MM-DD`. The arithmetic runs in UTC, so the process's time zone never affects it.

export const MILLISECONDS_PER_DAY = 86_400_000;

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** 1 is Monday, 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStartDate(date: string, firstWeekday = 1): string {
  return addDaysToDate(date, -((getIsoWeekday(date) - firstWeekday + 7) % 7));
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Clamps `dayOfMonth` to the length of the resulting month. */
export function addMonthsToDate(date: string, monthCount: number, dayOfMonth = getDayOfMonth(date)): string {
  const result = new Date(date);
  result.setUTCMonth(result.getUTCMonth() + monthCount + 1, 0);
  result.setUTCDate(Math.min(dayOfMonth, result.getUTCDate()));
  return result.toISOString().slice(0, 10);
}

/** The first date on or after `date` that falls on the ISO `weekday`. */
export function getUpcomingWeekdayDate(date: string, weekday: number): string {
  return addDaysToDate(date, (weekday - getIsoWeekday(date) + 7) % 7);
}

/** The Monday after `date`. */
export function getNextWeekStartDate(date: string): string {
  return addDaysToDate(getWeekStartDate(date), 7);
}
