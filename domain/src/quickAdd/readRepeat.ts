import { LIMITS } from '../records/limits';
import type { RepeatRule } from '../records/task';
import { type DateContext, readMonthDate } from './readDate';
import { DAY_PART_TIMES } from './readTime';
import { getWord, type Reading } from './tokens';
import { parseCount, parseOrdinalDay, PERIOD_UNITS, WEEKDAYS } from './vocabulary';

export type RepeatPattern = Pick<RepeatRule, 'freq' | 'interval' | 'weekdays' | 'recurrenceMode'> & {
  /** The day that a monthly pattern falls on. */
  monthDay?: number;
};

const FREQUENCY_ADVERBS = new Map<string, RepeatPattern>([
  ['daily', { freq: 'daily', interval: 1, weekdays: null }],
  ['weekly', { freq: 'weekly', interval: 1, weekdays: null }],
  ['fortnightly', { freq: 'weekly', interval: 2, weekdays: null }],
  ['monthly', { freq: 'monthly', interval: 1, weekdays: null }],
  ['quarterly', { freq: 'monthly', interval: 3, weekdays: null }],
  ['yearly', { freq: 'yearly', interval: 1, weekdays: null }],
  ['annually', { freq: 'yearly', interval: 1, weekdays: null }],
]);

const WEEKDAY_GROUPS = new Map([
  ['weekday', [1, 2, 3, 4, 5]],
  ['workday', [1, 2, 3, 4, 5]],
  ['weekend', [6, 7]],
]);

/** Also reads a plural, and `mon,wed` without spaces. */
function parseWeekdays(word: string): number[] | undefined {
  const weekdays = word.split(',').map((name) => WEEKDAYS.get(name) ?? WEEKDAYS.get(name.replace(/days$/, 'day')));
  return weekdays.every((weekday) => weekday !== undefined) ? weekdays : WEEKDAY_GROUPS.get(word.replace(/s$/, ''));
}

function readWeekdayList(words: readonly string[], index: number): Reading<number[]> | null {
  const weekdays = new Set<number>();
  let endIndex = index;
  for (;;) {
    const word = getWord(words, endIndex);
    const itemIndex = weekdays.size > 0 && (word === 'and' || word === '&') ? endIndex + 1 : endIndex;
    const item = parseWeekdays(getWord(words, itemIndex));
    if (item === undefined) break;
    for (const weekday of item) weekdays.add(weekday);
    endIndex = itemIndex + 1;
  }
  return weekdays.size === 0 ? null : { value: [...weekdays].sort(), endIndex };
}

function readWeeklyPattern(words: readonly string[], index: number, interval: number): Reading<RepeatPattern> | null {
  const list = readWeekdayList(words, index);
  return list && { value: { freq: 'weekly', interval, weekdays: list.value }, endIndex: list.endIndex };
}

/** Extends `reading` with `on Thursday` or `on the 1st`, where its frequency allows that. */
function readDayClause(words: readonly string[], reading: Reading<RepeatPattern>): Reading<RepeatPattern> {
  const { value, endIndex } = reading;
  if (getWord(words, endIndex) !== 'on') return reading;
  if (value.freq === 'weekly') return readWeeklyPattern(words, endIndex + 1, value.interval) ?? reading;
  const isMonthDayClause = value.freq === 'monthly' && getWord(words, endIndex + 1) === 'the';
  const monthDay = isMonthDayClause ? parseOrdinalDay(getWord(words, endIndex + 2)) : undefined;
  return monthDay === undefined ? reading : { value: { ...value, monthDay }, endIndex: endIndex + 3 };
}

/** Reads what follows `every`. For `every morning` and `every 4 Jan`, the time or date is left for its own reader. */
function readPeriod(words: readonly string[], index: number, context: DateContext): Reading<RepeatPattern> | null {
  const word = getWord(words, index);
  const base = { interval: 1, weekdays: null };
  if (DAY_PART_TIMES.has(word)) return { value: { ...base, freq: 'daily' }, endIndex: index };
  if (readMonthDate(words, index, context)) return { value: { ...base, freq: 'yearly' }, endIndex: index };
  if (word === 'quarter') return { value: { ...base, freq: 'monthly', interval: 3 }, endIndex: index + 1 };

  const monthDay = parseOrdinalDay(word);
  if (monthDay !== undefined) return { value: { ...base, freq: 'monthly', monthDay }, endIndex: index + 1 };

  const count = word === 'other' ? 2 : parseCount(word);
  const unitIndex = count === undefined ? index : index + 1;
  const interval = count ?? 1;
  if (interval > LIMITS.repeatInterval) return null;
  const freq = PERIOD_UNITS.get(getWord(words, unitIndex));
  if (freq) return readDayClause(words, { value: { ...base, freq, interval }, endIndex: unitIndex + 1 });
  // "Every 3 workdays" counts days, which a weekly interval cannot express.
  return count === undefined || word === 'other' ? readWeeklyPattern(words, unitIndex, interval) : null;
}

/** `daily`, `every 2 weeks on Thursday`, `on Mondays`, or `every! 3 days`, which counts from completion. */
export function readRepeat(
  words: readonly string[],
  index: number,
  context: DateContext,
): Reading<RepeatPattern> | null {
  const word = getWord(words, index);
  if (word === 'every' || word === 'each') return readPeriod(words, index + 1, context);
  if (word === 'every!') {
    const period = readPeriod(words, index + 1, context);
    return period && { ...period, value: { ...period.value, recurrenceMode: 'completion' } };
  }
  if (word === 'on') return getWord(words, index + 1).endsWith('days') ? readWeeklyPattern(words, index + 1, 1) : null;
  const value = FREQUENCY_ADVERBS.get(word);
  return value ? readDayClause(words, { value, endIndex: index + 1 }) : null;
}
