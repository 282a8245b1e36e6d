import type { RepeatRule } from '../records/task';

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}

/** Maps each space-separated spelling in an entry to the entry's 1-based position. */
function indexSpellings(entries: string[]): ReadonlyMap<string, number> {
  return new Map(entries.flatMap((entry, index) => entry.split(' ').map((word) => [word, index + 1] as const)));
}

export const WEEKDAYS = indexSpellings([
  'monday mon',
  'tuesday tue tues',
  'wednesday wed',
  'thursday thu thur thurs',
  'friday fri',
  'saturday sat',
  'sunday sun',
]);

export const MONTHS = indexSpellings([
  'january jan',
  'february feb',
  'march mar',
  'april apr',
  'may',
  'june jun',
  'july jul',
  'august aug',
  'september sep sept',
  'october oct',
  'november nov',
  'december dec',
]);

export const PERIOD_UNITS = new Map<string, RepeatRule['freq']>([
  ['day', 'daily'],
  ['days', 'daily'],
  ['week', 'weekly'],
  ['weeks', 'weekly'],
  ['month', 'monthly'],
  ['months', 'monthly'],
  ['year', 'yearly'],
  ['years', 'yearly'],
]);

/** Speech recognisers spell out small numbers. */
const NUMBER_WORDS = new Map([
  ...indexSpellings(['one a an', ...'two three four five six seven eight nine ten eleven twelve'.split(' ')]),
  ['fifteen', 15],
  ['twenty', 20],
  ['thirty', 30],
]);

export function parseCount(word: string): number | undefined {
  return /^[1-9]\d{0,3}$/.test(word) ? Number(word) : NUMBER_WORDS.get(word);
}

/** `4` or `4th`. */
export function parseDayOfMonth(word: string): number | undefined {
  return /^(?:0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th)?$/.test(word) ? parseInt(word, 10) : undefined;
}

/** `4th`, but not `4`. */
export function parseOrdinalDay(word: string): number | undefined {
  return /\D$/.test(word) ? parseDayOfMonth(word) : undefined;
}
