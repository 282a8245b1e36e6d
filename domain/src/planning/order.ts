import { isTimedDeadline } from '../dates/deadline';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { Task } from '../records/task';

/** Sorts after every digit, so that an absent value comes last. */
const LAST = '~';

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Several times faster than a comparator callback on an engine without a JIT compiler. */
function sortByUniqueKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) itemsByKey.set(getKey(item), item);
  return [...itemsByKey.keys()].sort().map((key) => itemsByKey.get(key) as Item);
}

function getDeadlineKey({ deadline, timeNeededMin, sortKey, createdAt, id }: Task, zone: ZoneConverter): string {
  const dateKey =
    deadline !== null && isTimedDeadline(deadline)
      ? zone.toWallClock(deadline).date + deadline
      : (deadline ?? '') + LAST;
  const durationKey = timeNeededMin === null ? LAST : String(timeNeededMin).padStart(4, '0');
  return `${dateKey}${durationKey}${sortKey} ${createdAt}${id}`;
}

/**
 * By deadline (on one day, timed before all-day; none last), then by time needed, shortest first. Equal tasks that were
 * created together, as from a template, keep the order of their `sortKey`.
 */
export function sortByDeadline(tasks: readonly Task[], zone: ZoneConverter): Task[] {
  return sortByUniqueKey(tasks, (task) => getDeadlineKey(task, zone));
}

/** The first task in the order of `sortByDeadline`, in linear time. */
export function findFirstByDeadline(tasks: readonly Task[], zone: ZoneConverter): Task | undefined {
  let first: { task: Task; key: string } | undefined;
  for (const task of tasks) {
    const key = getDeadlineKey(task, zone);
    if (!first || key < first.key) first = { task, key };
  }
  return first?.task;
}

export interface ManuallyOrdered {
  id: string;
  sortKey: string;
  createdAt: string;
}

const BASE_62_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const TIMESTAMP_DIGIT_COUNT = 8;
/** In a fractional index, this head introduces a negative integer of eight digits. */
const TIMESTAMP_HEAD = 'S';

/** A valid fractional index that falls as `createdAt` rises. The id breaks ties; a fraction must not end in 0. */
function createDefaultSortKey({ id, createdAt }: ManuallyOrdered): string {
  let remainder = Math.max(0, Date.parse(createdAt));
  let digits = '';
  while (digits.length < TIMESTAMP_DIGIT_COUNT) {
    digits = BASE_62_DIGITS.charAt(61 - (remainder % 62)) + digits;
    remainder = Math.floor(remainder / 62);
  }
  return `${TIMESTAMP_HEAD}${digits}${id.replaceAll('-', '')}1`;
}

const defaultSortKeys = new WeakMap<ManuallyOrdered, string>();

/** A record that was never moved gets its key from `createdAt`, so that moving another next to it is one change. */
export function getEffectiveSortKey(record: ManuallyOrdered): string {
  if (record.sortKey !== '') return record.sortKey;
  let sortKey = defaultSortKeys.get(record);
  if (sortKey === undefined) {
    sortKey = createDefaultSortKey(record);
    defaultSortKeys.set(record, sortKey);
  }
  return sortKey;
}

/** Manual order. Records that were never moved are ordered newest first. */
export function compareBySortKey(first: ManuallyOrdered, second: ManuallyOrdered): number {
  return compareText(getEffectiveSortKey(first), getEffectiveSortKey(second)) || compareText(first.id, second.id);
}

/** The order of `compareBySortKey`, for long lists. A space sorts before every character of a key. */
export function sortBySortKey<Item extends ManuallyOrdered>(records: readonly Item[]): Item[] {
  return sortByUniqueKey(records, (record) =>
    record.sortKey === '' ? getEffectiveSortKey(record) : `${record.sortKey} ${record.id}`,
  );
}
