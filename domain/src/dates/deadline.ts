import type { ZoneConverter } from './zoneConverter';

export function isTimedDeadline(deadline: string | null): boolean {
  return deadline !== null && deadline.length > 'YYYY-MM-DD'.length;
}

/** The calendar date of `deadline` in `zone`. An all-day deadline has the same date in every zone. */
export function getDeadlineDate(deadline: string, zone: ZoneConverter): string {
  return isTimedDeadline(deadline) ? zone.toWallClock(deadline).date : deadline;
}

/** An open task is overdue from the midnight after its deadline, also when the deadline has a time. */
export function isTaskOverdue(
  { deadline, completedAt }: { deadline: string | null; completedAt: string | null },
  today: string,
  zone: ZoneConverter,
): boolean {
  return completedAt === null && deadline !== null && getDeadlineDate(deadline, zone) < today;
}

/** Moves `deadline` to `date` and keeps its wall-clock time, if it has one. */
export function moveDeadlineToDate(deadline: string, date: string, zone: ZoneConverter): string {
  return isTimedDeadline(deadline) ? zone.toInstant({ date, time: zone.toWallClock(deadline).time }) : date;
}
