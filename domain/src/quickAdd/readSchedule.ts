import type { OpeningDayPart } from './openingDayPart';
import { type DateContext, readDate } from './readDate';
import { readMinutes } from './readDuration';
import { readRepeat, type RepeatPattern } from './readRepeat';
import { DAY_PART_TIMES, readTime, type TimeOfDay } from './readTime';
import { getWord, type Reading } from './tokens';
import { createWordSet, WEEKDAYS } from './vocabulary';

/** The parts of a phrase such as `every Friday at 4pm until 1 March`. Each occurs at most once. */
export interface Schedule {
  date?: string;
  timeOfDay?: TimeOfDay;
  /** From `in 20 minutes`. */
  offsetMin?: number;
  pattern?: RepeatPattern;
  until?: string;
}

export interface SentenceContext extends DateContext {
  openingDayPart?: OpeningDayPart;
}

const DATE_PREPOSITIONS = createWordSet('on by due');
const START_WORDS = createWordSet('starting from beginning');
const END_WORDS = createWordSet('until till ending');

function wrapReading<Value>(reading: Reading<Value> | null, toPart: (value: Value) => Schedule) {
  return reading && { value: toPart(reading.value), endIndex: reading.endIndex };
}

function readDatePart(
  words: readonly string[],
  index: number,
  context: DateContext,
  schedule: Schedule,
): Reading<Schedule> | null {
  const word = getWord(words, index);
  if (word === 'this' && DAY_PART_TIMES.has(getWord(words, index + 1))) {
    return { value: { date: context.today }, endIndex: index + 1 };
  }
  const isEnd = schedule.pattern !== undefined && END_WORDS.has(word);
  const isStart = schedule.pattern !== undefined && START_WORDS.has(word);
  let dateIndex = isEnd || isStart || word === 'due' ? index + 1 : index;
  if (DATE_PREPOSITIONS.has(getWord(words, dateIndex))) dateIndex += 1;

  if (getWord(words, dateIndex) === 'the' && getWord(words, dateIndex + 1) === 'day') dateIndex += 1;
  // "The 5th" is a date only after a preposition.
  if (dateIndex === index && word === 'the') return null;
  // "Every 2nd Monday" names a week of the month, which a repeat rule cannot express.
  if (schedule.pattern !== undefined && !isEnd && !isStart && WEEKDAYS.has(getWord(words, dateIndex))) return null;
  return wrapReading(readDate(words, dateIndex, context), (date) => (isEnd ? { until: date } : { date }));
}

/** `null` when both have the same part, or when an offset meets any other part. */
export function mergeSchedules(first: Schedule, second: Schedule): Schedule | null {
  const merged: Schedule = Object.assign({}, first, second);
  const partCount = Object.keys(merged).length;
  const isDisjoint = partCount === Object.keys(first).length + Object.keys(second).length;
  return isDisjoint && (merged.offsetMin === undefined || partCount === 1) ? merged : null;
}

function readPart(words: readonly string[], index: number, context: SentenceContext, schedule: Schedule) {
  const offset = getWord(words, index) === 'in' ? readMinutes(words, index + 1) : null;
  return (
    wrapReading(offset, (offsetMin) => ({ offsetMin })) ??
    wrapReading(readRepeat(words, index, context), (pattern) => ({ pattern })) ??
    readDatePart(words, index, context, schedule) ??
    wrapReading(readTime(words, index, context.openingDayPart), (timeOfDay) => ({ timeOfDay }))
  );
}

/** Reads adjacent date, time and repeat parts in any order. */
export function readSchedule(
  words: readonly string[],
  index: number,
  context: SentenceContext,
): Reading<Schedule> | null {
  let schedule: Schedule = {};
  let endIndex = index;
  for (;;) {
    const part = readPart(words, endIndex, context, schedule);
    const merged: Schedule | null = part && mergeSchedules(schedule, part.value);
    if (part === null || merged === null) break;
    schedule = merged;
    endIndex = part.endIndex;
  }
  const lacksDate = schedule.timeOfDay?.requiresDate && schedule.date === undefined && schedule.pattern === undefined;
  return endIndex === index || lacksDate ? null : { value: schedule, endIndex };
}
