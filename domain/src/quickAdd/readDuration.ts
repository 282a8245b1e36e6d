import { LIMITS } from '../records/limits';
import { getWord, type Reading } from './tokens';
import { createWordSet, parseCount } from './vocabulary';

const HOUR_UNITS = createWordSet('h hr hrs hour hours');
const MINUTE_UNITS = createWordSet('min mins minute minutes');

/** `45m`, `1.5h`, `1h30` or `1h30m`. */
const COMPACT_PATTERN = /^(?:(\d{1,2}(?:[.,]\d{1,2})?)h(?:rs?)?(?:(\d{1,2})(?:m|mins?)?)?|(\d{1,4})(?:m|mins?))$/;

function parseDecimal(word: string): number | undefined {
  return /^\d{1,4}(?:[.,]\d{1,2})?$/.test(word) ? Number(word.replace(',', '.')) : parseCount(word);
}

function readCompactAmount(words: readonly string[], index: number): Reading<number> | null {
  const match = COMPACT_PATTERN.exec(getWord(words, index));
  if (match === null) return null;
  const [, hourText = '0', extraMinuteText, minuteText] = match;
  return {
    value: (parseDecimal(hourText) ?? 0) * 60 + Number(extraMinuteText ?? minuteText ?? 0),
    endIndex: index + 1,
  };
}

function readAmount(words: readonly string[], index: number): Reading<number> | null {
  const unit = getWord(words, index + 1);
  if (getWord(words, index) === 'half' && unit === 'an' && getWord(words, index + 2) === 'hour') {
    return { value: 30, endIndex: index + 3 };
  }
  const isHourUnit = HOUR_UNITS.has(unit);
  if (!isHourUnit && !MINUTE_UNITS.has(unit)) return readCompactAmount(words, index);
  const amount = parseDecimal(getWord(words, index));
  return amount === undefined ? null : { value: amount * (isHourUnit ? 60 : 1), endIndex: index + 2 };
}

/** One amount, or hours followed by minutes. The value is in minutes, within the limits of `timeNeededMin`. */
export function readMinutes(words: readonly string[], index: number): Reading<number> | null {
  let total = readAmount(words, index);
  if (total === null) return null;
  const remainderIndex = getWord(words, total.endIndex) === 'and' ? total.endIndex + 1 : total.endIndex;
  const remainder = total.value % 60 === 0 ? readAmount(words, remainderIndex) : null;
  if (remainder !== null && remainder.value < 60) total = { ...remainder, value: total.value + remainder.value };
  const value = Math.round(total.value);
  return value >= 1 && value <= LIMITS.timeNeededMin ? { ...total, value } : null;
}

const MAX_DURATION_WORD_COUNT = 7;

/** `~45m` or `for 45 minutes`. */
export function readDuration(words: readonly string[], index: number): Reading<number> | null {
  const word = getWord(words, index);
  // After "for", `400m` is more likely a distance.
  if (word === 'for') return /^\d+m$/.test(getWord(words, index + 1)) ? null : readMinutes(words, index + 1);
  if (!word.startsWith('~')) return null;
  const reading = readMinutes([word.slice(1), ...words.slice(index + 1, index + MAX_DURATION_WORD_COUNT)], 0);
  return reading && { ...reading, endIndex: index + reading.endIndex };
}
