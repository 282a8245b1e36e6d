import { getWord, type Reading } from './tokens';

export interface NamedRecord {
  id: string;
  name: string;
}

/** Ignores case, accents and separators, so that `+cafe-launch` finds "Café launch". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_.,;:!?-]/g, '')
    .toLowerCase();
}

/** The parser runs on every keystroke, and unchanged records keep their identity. */
const normalizedNames = new WeakMap<NamedRecord, string>();

function getNormalizedName(record: NamedRecord): string {
  let name = normalizedNames.get(record);
  if (name === undefined) {
    name = normalizeName(record.name);
    normalizedNames.set(record, name);
  }
  return name;
}

function filterByNormalizedPrefix<Named extends NamedRecord>(records: readonly Named[], prefix: string): Named[] {
  return records.filter((record) => getNormalizedName(record).startsWith(prefix));
}

export function filterByNamePrefix<Named extends NamedRecord>(records: readonly Named[], prefix: string): Named[] {
  return filterByNormalizedPrefix(records, normalizeName(prefix));
}

/**
 * Reads the record that the word at `index` names after its one-character sigil: the longest whole name, which may
 * span words, or else the only name with that prefix.
 */
export function readReference<Named extends NamedRecord>(
  words: readonly string[],
  index: number,
  records: readonly Named[],
): Reading<Named> | null {
  const prefix = normalizeName(getWord(words, index).slice(1));
  const candidates = prefix === '' ? [] : filterByNormalizedPrefix(records, prefix);
  const [firstCandidate] = candidates;
  if (firstCandidate === undefined) return null;

  let wholeNameMatch: Reading<Named[]> | undefined;
  let name = prefix;
  let remaining = candidates;
  for (let endIndex = index + 1; remaining.length > 0; endIndex += 1) {
    const value = remaining.filter((record) => getNormalizedName(record) === name);
    if (value.length > 0) wholeNameMatch = { value, endIndex };
    const nextWord = value.length === remaining.length ? '' : normalizeName(getWord(words, endIndex));
    name += nextWord;
    remaining = nextWord === '' ? [] : filterByNormalizedPrefix(remaining, name);
  }
  if (wholeNameMatch) {
    const [value, homonym] = wholeNameMatch.value;
    return value && !homonym ? { value, endIndex: wholeNameMatch.endIndex } : null;
  }
  // `#42` and `+1` are numbers unless they are a whole name.
  return candidates.length === 1 && !/^\d+$/.test(prefix) ? { value: firstCandidate, endIndex: index + 1 } : null;
}
