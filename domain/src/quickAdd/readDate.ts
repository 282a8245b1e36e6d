import {
  addDaysToDate,
  addMonthsToDate,
  getDayOfMonth,
  getIsoWeekday,
  getNextWeekStartDate,
  getUpcomingWeekdayDate,
} from '../dates/calendarDate';
import { calendarDateSchema } from '../records/fields';
import { getWord, type Reading } from './tokens';
import { MONTHS, parseCount, parseDayOfMonth, parseOrdinalDay, PERIOD_UNITS, WEEKDAYS } from './vocabulary';

export interface DateContext {
  today: string;
}

export const RELATIVE_DAY_OFFSETS = new Map([
  ['today', 0],
  ['tonight', 0],
  ['tomorrow', 1],
  ['tmrw', 1],
]);

const SATURDAY = 6;
/** 29 February can be eight years away. */
const MAX_YEARS_TO_NEXT_DATE = 8;

function createDate(year: number, month: number, day: number): string | undefined {
  const date = addMonthsToDate(`${year}-01-01`, month - 1, day);
  return getDayOfMonth(date) === day ? date : undefined;
}

function findUpcomingDate(today: string, month: number, day: number): string | undefined {
  for (let yearOffset = 0; yearOffset <= MAX_YEARS_TO_NEXT_DATE; yearOffset += 1) {
    const date = createDate(Number(today.slice(0, 4)) + yearOffset, month, day);
    if (date !== undefined && date >= today) return date;
  }
  return undefined;
}

/** The first date on or after `startDate` whose day is `day`. */
export function getUpcomingMonthDayDate(startDate: string, day: number): string {
  for (let monthCount = 0; ; monthCount += 1) {
    const date = addMonthsToDate(startDate, monthCount, day);
    if (date >= startDate && getDayOfMonth(date) === day) return date;
  }
}

/** `4 Jan`, `4th of January` or `Jan 4`, with an optional year. */
export function readMonthDate(words: readonly string[], index: number, context: DateContext): Reading<string> | null {
  const isMonthFirst = MONTHS.has(getWord(words, index));
  const secondIndex = !isMonthFirst && getWord(words, index + 1) === 'of' ? index + 2 : index + 1;
  const month = MONTHS.get(getWord(words, isMonthFirst ? index : secondIndex));
  if (month === undefined) return null;
  const day = parseDayOfMonth(getWord(words, isMonthFirst ? secondIndex : index));
  if (day === undefined) return null;

  const hasYear = /^20\d\d$/.test(getWord(words, secondIndex + 1));
  const value = hasYear
    ? createDate(Number(getWord(words, secondIndex + 1)), month, day)
    : findUpcomingDate(context.today, month, day);
  return value === undefined ? null : { value, endIndex: secondIndex + (hasYear ? 2 : 1) };
}

function resolveThisPhrase(word: string, today: string): string | undefined {
  if (word === 'weekend') return getIsoWeekday(today) >= SATURDAY ? today : getUpcomingWeekdayDate(today, SATURDAY);
  const weekday = WEEKDAYS.get(word);
  return weekday === undefined ? undefined : getUpcomingWeekdayDate(today, weekday);
}

function resolveNextPhrase(word: string, today: string): string | undefined {
  if (word === 'month') return addMonthsToDate(today, 1, 1);
  const nextMonday = getNextWeekStartDate(today);
  return word === 'week' ? nextMonday : resolveThisPhrase(word, nextMonday);
}

function resolveOffsetPhrase(countWord: string, unitWord: string, today: string): string | undefined {
  const unit = PERIOD_UNITS.get(unitWord);
  const count = parseCount(countWord);
  if (unit === undefined || count === undefined || count > 999) return undefined;
  if (unit === 'daily' || unit === 'weekly') return addDaysToDate(today, count * (unit === 'weekly' ? 7 : 1));
  return addMonthsToDate(today, count * (unit === 'yearly' ? 12 : 1));
}

/** Reads one date at `index`. The caller consumes a preceding `on` or `by`. */
export function readDate(words: readonly string[], index: number, context: DateContext): Reading<string> | null {
  const { today } = context;
  const word = getWord(words, index);
  const nextWord = getWord(words, index + 1);
  const createReading = (value: string | undefined, wordCount: number) =>
    value === undefined ? null : { value, endIndex: index + wordCount };

  const dayOffset = RELATIVE_DAY_OFFSETS.get(word);
  if (dayOffset !== undefined) return createReading(addDaysToDate(today, dayOffset), 1);
  if (word === 'this') return createReading(resolveThisPhrase(nextWord, today), 2);
  if (word === 'next') return createReading(resolveNextPhrase(nextWord, today), 2);
  if (word === 'in') return createReading(resolveOffsetPhrase(nextWord, getWord(words, index + 2), today), 3);
  if (word === 'day' && nextWord === 'after' && getWord(words, index + 2) === 'tomorrow') {
    return createReading(addDaysToDate(today, 2), 3);
  }
  if (word.length === 'YYYY-MM-DD'.length && word.charAt(4) === '-') {
    return createReading(calendarDateSchema.safeParse(word).data, 1);
  }
  if (word === 'the') {
    const day = parseOrdinalDay(nextWord);
    if (day === undefined) return null;
    return readMonthDate(words, index + 1, context) ?? createReading(getUpcomingMonthDayDate(today, day), 2);
  }
  const weekday = WEEKDAYS.get(word);
  if (weekday === undefined) return readMonthDate(words, index, context);
  return (
    readMonthDate(words, index + 1, context) ??
    createReading(getUpcomingWeekdayDate(addDaysToDate(today, 1), weekday), 1)
  );
}
