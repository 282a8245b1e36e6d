import { isTimedDeadline } from '../dates/deadline';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { Task } from '../records/task';

/** Sorts after every digit, so that an absent value comes last. */
const LAST = '~';

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function getDeadlineKey({ deadline, timeNeededMin, createdAt, id }: Task, zone: ZoneConverter): string {
  const dateKey =
    deadline !== null && isTimedDeadline(deadline)
      ? zone.toWallClock(deadline).date + deadline
      : (deadline ?? '') + LAST;
  const durationKey = timeNeededMin === null ? LAST : String(timeNeededMin).padStart(4, '0');
  return dateKey + durationKey + createdAt + id;
}

/** By deadline (on one day, timed before all-day; none last), then by time needed, shortest first. */
export function compareByDeadline(first: Task, second: Task, zone: ZoneConverter): number {
  return compareText(getDeadlineKey(first, zone), getDeadlineKey(second, zone));
}

/** The order of `compareByDeadline`, converting each deadline once and sorting without a comparator callback. */
export function sortByDeadline(tasks: readonly Task[], zone: ZoneConverter): Task[] {
  const tasksByKey = new Map<string, Task>();
  for (const task of tasks) tasksByKey.set(getDeadlineKey(task, zone), task);
  return [...tasksByKey.keys()].sort().map((key) => tasksByKey.get(key) as Task);
}

export interface ManuallyOrdered {
  id: string;
  sortKey: string;
  createdAt: string;
}

/** Manual order. Records that were never moved have an empty `sortKey` and come first, newest on top. */
export function compareBySortKey(first: ManuallyOrdered, second: ManuallyOrdered): number {
  return (
    compareText(first.sortKey, second.sortKey) ||
    compareText(second.createdAt, first.createdAt) ||
    compareText(first.id, second.id)
  );
}
