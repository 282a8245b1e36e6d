import type { OpeningDayPart } from './openingDayPart';
import { getWord, type Reading } from './tokens';
import { createWordSet } from './vocabulary';

export interface TimeOfDay {
  /** `HH:mm` */
  time: string;
  /** True for text that is a time only beside a date: `at 5`, `3:16`, `morning`. */
  requiresDate: boolean;
  /** True when `time` is only the default of a day part such as `morning`. */
  isApproximate?: boolean;
}

export const DAY_PART_TIMES = new Map([
  ['morning', '09:00'],
  ['afternoon', '14:00'],
  ['evening', '19:00'],
  ['night', '20:00'],
]);

const CLOCK_PATTERN = /^(\d{1,2})(?:([:.])([0-5]\d))?(?:([ap])\.?m\.?)?$/;
const MERIDIEM_PATTERN = /^([ap])\.?m\.?$/;

/** Without am or pm, the hours 1 to 5 mean the afternoon. */
const LAST_ASSUMED_AFTERNOON_HOUR = 5;
/** "At 7" is as likely to be dinner as breakfast. */
const AMBIGUOUS_HOUR_TEXTS = ['6', '7', '8'];
/** "Tonight at 12" falls on the next date. */
const AFTER_MIDNIGHT_HOUR_TEXTS = ['12', '1', '2', '3', '4'];

/** A time before one of these is not in the user's zone. */
const TIME_ZONE_NAMES = createWordSet(
  'utc gmt bst cet cest ist jst aest et est edt ct cst cdt mst mdt pt pst pdt eastern pacific',
);

function getDayPartMeridiem(word: string): string | undefined {
  if (word === 'morning') return 'a';
  return word === 'tonight' || DAY_PART_TIMES.has(word) ? 'p' : undefined;
}

/** `pm`, `p.m.`, `o'clock` or `in the evening` after the digits. The value is `a`, `p` or unknown. */
function readSuffix(words: readonly string[], index: number): Reading<string | undefined> {
  const word = getWord(words, index);
  const meridiem = MERIDIEM_PATTERN.exec(word)?.[1];
  if (meridiem !== undefined || /^o['’]clock$/.test(word)) return { value: meridiem, endIndex: index + 1 };
  const isDayPart = word === 'in' && getWord(words, index + 1) === 'the';
  const value = isDayPart ? getDayPartMeridiem(getWord(words, index + 2)) : undefined;
  return { value, endIndex: value === undefined ? index : index + 3 };
}

/** The hour of the day for an hour without am or pm, or `null` where it could be either. */
function inferHour(hourText: string, dayPart: OpeningDayPart | undefined): number | null {
  const hour = Number(hourText);
  if (hourText.startsWith('0')) return hour;
  if (AMBIGUOUS_HOUR_TEXTS.includes(hourText)) return null;
  if (dayPart === 'night' && AFTER_MIDNIGHT_HOUR_TEXTS.includes(hourText)) return null;
  const isAfterNoon = dayPart === undefined ? hour <= LAST_ASSUMED_AFTERNOON_HOUR : dayPart !== 'morning';
  return isAfterNoon && hour < 12 ? hour + 12 : hour;
}

function readClockTime(
  words: readonly string[],
  startIndex: number,
  dayPart?: OpeningDayPart,
): Reading<TimeOfDay> | null {
  const firstWord = getWord(words, startIndex);
  const hasPreposition = firstWord === 'at' || firstWord === 'by' || firstWord === '@';
  const index = hasPreposition ? startIndex + 1 : startIndex;
  const word = getWord(words, index);
  if (word === 'noon' || word === 'midday') {
    return { value: { time: '12:00', requiresDate: !hasPreposition }, endIndex: index + 1 };
  }

  const clockMatch = CLOCK_PATTERN.exec(word);
  if (clockMatch === null) return null;
  const [, hourText = '', separator, minuteText = '00', attachedMeridiem] = clockMatch;
  const { value: statedMeridiem, endIndex } = attachedMeridiem
    ? { value: attachedMeridiem, endIndex: index + 1 }
    : readSuffix(words, index + 1);
  const hasMarker = statedMeridiem !== undefined || endIndex > index + 1;
  const hasColon = separator === ':';
  if (!hasMarker && !hasColon && !hasPreposition) return null;
  if (TIME_ZONE_NAMES.has(getWord(words, endIndex))) return null;

  const writtenHour = Number(hourText);
  const isTwelveHourValue = writtenHour >= 1 && writtenHour <= 12;
  if (writtenHour > 23 || (statedMeridiem !== undefined && !isTwelveHourValue)) return null;
  const meridiem =
    statedMeridiem ??
    getDayPartMeridiem(getWord(words, startIndex - 1)) ??
    getDayPartMeridiem(getWord(words, endIndex));
  const isAtNight = [startIndex - 1, endIndex].some((neighborIndex) => getWord(words, neighborIndex).endsWith('night'));
  if (isAtNight && AFTER_MIDNIGHT_HOUR_TEXTS.includes(hourText)) return null;
  const hour =
    meridiem !== undefined && isTwelveHourValue
      ? (writtenHour % 12) + (meridiem === 'p' ? 12 : 0)
      : inferHour(hourText, dayPart);
  if (hour === null) return null;

  const time = `${String(hour).padStart(2, '0')}:${minuteText}`;
  return { value: { time, requiresDate: !hasMarker && !(hasColon && hasPreposition) }, endIndex };
}

/** `at 3pm`, `15:30`, `noon`, `evening` or `evening at 7`. */
export function readTime(words: readonly string[], index: number, dayPart?: OpeningDayPart): Reading<TimeOfDay> | null {
  const dayPartTime = DAY_PART_TIMES.get(getWord(words, index));
  if (dayPartTime === undefined) return readClockTime(words, index, dayPart);
  const clockTime = readClockTime(words, index + 1);
  const hasUnreadableHour = getWord(words, index + 1) === 'at' && CLOCK_PATTERN.test(getWord(words, index + 2));
  if (clockTime === null && hasUnreadableHour) return null;
  return {
    value: { time: clockTime?.value.time ?? dayPartTime, requiresDate: true, isApproximate: clockTime === null },
    endIndex: clockTime?.endIndex ?? index + 1,
  };
}
