export type OpeningDayPart = 'morning' | 'evening' | 'night';

const LEADING_DATE = /^(?:on )?(?:this|tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day) /;
const MAX_OPENING_WORD_COUNT = 5;

const OPENINGS: [RegExp, OpeningDayPart][] = [
  [/^(?:morning|wake up|get up)\b/, 'morning'],
  // "Dinner with Sam" is the meal, and "Dinner shopping" is not.
  [/^(?:evening|dinner (?:at|on|with|tomorrow|\w+day))\b/, 'evening'],
  [/^(?:night|tonight|go to bed)\b/, 'night'],
];

/** The day part that the first of `words` state: "Morning run", "Tomorrow evening call Sam", but not "Book dinner". */
export function findOpeningDayPart(words: readonly string[]): OpeningDayPart | undefined {
  const opening = words.slice(0, MAX_OPENING_WORD_COUNT).join(' ').replace(LEADING_DATE, '');
  return OPENINGS.find(([pattern]) => pattern.test(opening))?.[1];
}
