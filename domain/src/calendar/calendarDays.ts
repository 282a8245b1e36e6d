import { addDaysToDate } from '../dates/calendarDate';
import { getDeadlineDate, isTimedDeadline } from '../dates/deadline';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { RepeatRule, Task } from '../records/task';
import { previewDeadlines } from '../repeats/previewDeadlines';

export interface CalendarRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
  today: string;
}

export interface CalendarEntry {
  task: Task;
  /** `HH:mm`, or `null` for an all-day entry. */
  time: string | null;
  /** A future occurrence of the repeating `task`. It has no record yet. */
  isPreview: boolean;
}

export interface CalendarDay {
  date: string;
  /** Timed entries by time, then all-day entries; equal ones by time needed, shortest first. */
  entries: CalendarEntry[];
  /** The time needed of all entries, previews included. */
  plannedMin: number;
}

const ALL_DAY_SORT_TIME = '24:00';

function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  if (first.time !== second.time)
    return (first.time ?? ALL_DAY_SORT_TIME) < (second.time ?? ALL_DAY_SORT_TIME) ? -1 : 1;
  return (first.task.timeNeededMin ?? Number.MAX_VALUE) - (second.task.timeNeededMin ?? Number.MAX_VALUE);
}

function getLocalDeadline(deadline: string, zone: ZoneConverter): { date: string; time: string | null } {
  return isTimedDeadline(deadline) ? zone.toWallClock(deadline) : { date: deadline, time: null };
}

/** The dates in `range`, from today on, of the occurrences that follow the one due at `deadline`. */
function listPreviewDates(deadline: string, repeat: RepeatRule, range: CalendarRange, zone: ZoneConverter): string[] {
  const { today, endDate } = range;
  const startDate = range.startDate > today ? range.startDate : today;
  const deadlineDate = getDeadlineDate(deadline, zone);
  // An overdue task that repeats from its completion is previewed as if it were completed today.
  const originDate = repeat.recurrenceMode === 'completion' && deadlineDate < today ? today : deadlineDate;
  return previewDeadlines({ deadline: originDate, repeat }, zone, { startDate, endDate }).map((previewDeadline) =>
    getDeadlineDate(previewDeadline, zone),
  );
}

/** One element for each date of `range`, with the open tasks due on it and the previews of their repeats. */
export function selectCalendarDays(
  openTasks: readonly Task[],
  range: CalendarRange,
  zone: ZoneConverter,
): CalendarDay[] {
  const daysByDate = new Map<string, CalendarDay>();
  for (let date = range.startDate; date <= range.endDate; date = addDaysToDate(date, 1)) {
    daysByDate.set(date, { date, entries: [], plannedMin: 0 });
  }

  function addEntry(date: string, entry: CalendarEntry): void {
    const day = daysByDate.get(date);
    if (!day) return;
    day.entries.push(entry);
    day.plannedMin += entry.task.timeNeededMin ?? 0;
  }

  // An instant's UTC date is within one day of its local date, so string bounds exclude most tasks unconverted.
  const lowerBound = addDaysToDate(range.startDate, -1);
  const upperBound = addDaysToDate(range.endDate, 2);
  for (const task of openTasks) {
    const { deadline, repeat } = task;
    if (deadline === null) continue;
    if (deadline >= lowerBound && deadline < upperBound) {
      const { date, time } = getLocalDeadline(deadline, zone);
      addEntry(date, { task, time, isPreview: false });
    }
    if (repeat === null) continue;
    const scheduledDeadline = repeat.originalDeadline ?? deadline;
    if (scheduledDeadline >= upperBound && deadline >= upperBound) continue;
    const previewDates = listPreviewDates(deadline, repeat, range, zone);
    if (previewDates.length === 0) continue;
    const { time } = getLocalDeadline(scheduledDeadline, zone);
    for (const date of previewDates) addEntry(date, { task, time, isPreview: true });
  }

  const days = [...daysByDate.values()];
  for (const day of days) day.entries.sort(compareEntries);
  return days;
}
