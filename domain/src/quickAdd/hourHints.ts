import { RELATIVE_DAY_OFFSETS } from './readDate';
import { getWord } from './tokens';
import { createWordSet, WEEKDAYS } from './vocabulary';

/** Maps an hour written without am or pm to the hour of the day, or to `null` where it could be either. */
export type HourHints = Readonly<Record<number, number | null>>;

const MORNING_HINTS: HourHints = { 1: null, 2: null, 3: null, 4: 4, 5: 5 };
const EVENING_HINTS: HourHints = { 9: 21, 10: 22, 11: 23 };
const NIGHT_HINTS: HourHints = { ...EVENING_HINTS, 12: null, 1: null, 2: null, 3: null, 4: null };
const PARTY_HINTS: HourHints = { 9: null, 10: null, 11: null };
const TRAVEL_HINTS: HourHints = { 4: null, 5: null };

const HINTS_BY_KEYWORD = new Map(
  Object.entries({
    'morning sunrise wake alarm breakfast': MORNING_HINTS,
    'evening dinner supper drinks': EVENING_HINTS,
    'night tonight bed bedtime sleep': NIGHT_HINTS,
    'party concert': PARTY_HINTS,
    'flight fly airport train taxi': TRAVEL_HINTS,
  }).flatMap(([keywords, hints]) => keywords.split(' ').map((keyword) => [keyword, hints] as const)),
);

/** These tell the time of day whatever follows them: "Morning run", but not "Alarm engineer". */
const UNCONDITIONAL_KEYWORDS = createWordSet('morning sunrise wake evening night tonight');
const LEADING_WORDS = createWordSet('go to set have this tomorrow');
const CONNECTORS = createWordSet('at by on in with every daily next this');

/** True for "Dinner with Sam" and "Go to bed", and false for "Book dinner" and "Bed delivery". */
function isActivityOfTask(words: readonly string[], index: number): boolean {
  if (!words.slice(0, index).every((word) => LEADING_WORDS.has(word))) return false;
  const nextWord = getWord(words, index + 1);
  return (
    UNCONDITIONAL_KEYWORDS.has(getWord(words, index)) ||
    CONNECTORS.has(nextWord) ||
    WEEKDAYS.has(nextWord) ||
    RELATIVE_DAY_OFFSETS.has(nextWord)
  );
}

/** The hints of the first keyword in `words`. One that is not the task's activity only makes its hours ambiguous. */
export function findHourHints(words: readonly string[]): HourHints | undefined {
  if (words[0] === 'get' && words[1] === 'up') return MORNING_HINTS;
  const index = words.findIndex((word) => HINTS_BY_KEYWORD.has(word));
  const hints = HINTS_BY_KEYWORD.get(getWord(words, index));
  if (hints === undefined || isActivityOfTask(words, index)) return hints;
  return Object.fromEntries(Object.keys(hints).map((hour) => [hour, null]));
}
