import { addDaysToDate, countDaysBetween } from './calendarDate';
import { getDeadlineDate, isTimedDeadline, moveDeadlineToDate } from './deadline';
import type { ZoneConverter } from './zoneConverter';

/**
 * Between two timed deadlines the reminder keeps its lead time. Otherwise it keeps its wall-clock time, but never
 * falls after a timed `nextDeadline`.
 */
export function moveReminderWithDeadline(
  reminderAt: string,
  previousDeadline: string,
  nextDeadline: string,
  zone: ZoneConverter,
): string {
  if (isTimedDeadline(previousDeadline) && isTimedDeadline(nextDeadline)) {
    return new Date(Date.parse(reminderAt) + Date.parse(nextDeadline) - Date.parse(previousDeadline)).toISOString();
  }
  const dayCount = countDaysBetween(getDeadlineDate(previousDeadline, zone), getDeadlineDate(nextDeadline, zone));
  const movedAt = moveDeadlineToDate(reminderAt, addDaysToDate(zone.toWallClock(reminderAt).date, dayCount), zone);
  return isTimedDeadline(nextDeadline) && movedAt > nextDeadline ? nextDeadline : movedAt;
}
