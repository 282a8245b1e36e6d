import { addDaysToDate, getWeekStartDate, type ZoneConverter } from '@daymark/domain';

/** Consecutive weeks from Monday in one time zone. A week that contains a DST change is not 168 hours long. */
export interface ReportPeriod {
  weekStarts: string[];
  /** The first date of each week, and then the date after the last week. */
  boundaryDates: string[];
  boundaryInstants: string[];
  today: string;
  now: string;
}

/** The period ends with the week that contains `lastDate`, and never later than the current week. */
export function createReportPeriod(
  lastDate: string | undefined,
  weekCount: number,
  now: string,
  zone: ZoneConverter,
): ReportPeriod {
  const today = zone.toWallClock(now).date;
  const lastWeekStart = getWeekStartDate(lastDate !== undefined && lastDate < today ? lastDate : today);
  const boundaryDates = Array.from({ length: weekCount + 1 }, (_, index) =>
    addDaysToDate(lastWeekStart, 7 * (index + 1 - weekCount)),
  );
  const boundaryInstants = boundaryDates.map((date) => zone.toInstant({ date, time: '00:00' }));
  return {
    weekStarts: boundaryDates.slice(0, -1),
    boundaryDates,
    boundaryInstants,
    today,
    now,
  };
}
