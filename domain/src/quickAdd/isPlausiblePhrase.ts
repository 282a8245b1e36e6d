// A false match removes words from the name and sets a wrong field, while a miss costs one tap. So a phrase counts
// only where the words around it leave no other reading.
import type { Phrase } from './findPhrases';
import { RELATIVE_DAY_OFFSETS } from './readDate';
import type { Token } from './tokens';
import { createWordSet, parseOrdinalDay, WEEKDAYS } from './vocabulary';

/** After one of these, a date is the task's subject: "Notes from Friday", "Black Friday". */
const SUBJECT_MARKERS = createWordSet(
  'the a an my our your their his her that of for about from since to until till before after between and or than ' +
    'with not except last first second third fourth every each other black cyber good easter palm ash casual',
);

/** Before one of these, a phrase has ended: "Call Friday about the loan". */
const CLAUSE_OPENERS = createWordSet('about with re regarding if so because then and to for at in before after - –');

const RANGE_WORDS = createWordSet('to and - –');

/** These make a phrase that opens the text adverbial: "On Friday call the bank". */
const ADVERBIAL_OPENERS = createWordSet('on by due at in next this every every! each');

function isCapitalized(text: string, token: Token | undefined): boolean {
  return token !== undefined && text.charAt(token.start) !== text.charAt(token.start).toLowerCase();
}

function isSubjectOfTask({ startIndex, endIndex }: Phrase, tokens: readonly Token[], text: string): boolean {
  const word = tokens[startIndex]?.word ?? '';
  const isSingleWord = endIndex === startIndex + 1;
  // "Sat", "sun" and "wed" are also ordinary words.
  if (isSingleWord && WEEKDAYS.has(word) && !word.endsWith('day')) return true;

  const previous = tokens[startIndex - 1];
  if (previous === undefined || previous.hasPunctuation) return false;
  if (SUBJECT_MARKERS.has(previous.word)) return true;
  if (WEEKDAYS.has(word)) return parseOrdinalDay(previous.word) !== undefined;
  // "USA Today" and "Tomorrow Never Dies" are titles.
  const hasCapitalizedNeighbor =
    (startIndex > 1 && isCapitalized(text, previous)) || isCapitalized(text, tokens[endIndex]);
  return isSingleWord && isCapitalized(text, tokens[startIndex]) && hasCapitalizedNeighbor;
}

/** True for a phrase that cannot be describing the noun after it, as "Friday" does in "Book Friday flight". */
function isAdverbial({ startIndex, endIndex, value }: Phrase, tokens: readonly Token[]): boolean {
  const word = tokens[startIndex]?.word ?? '';
  if (value.kind !== 'schedule') return startIndex === 0 && word.startsWith('~');
  if (RELATIVE_DAY_OFFSETS.has(word) || RELATIVE_DAY_OFFSETS.has(tokens[endIndex - 1]?.word ?? '')) return true;
  const { date, timeOfDay } = value.schedule;
  const hasDateAndTime = date !== undefined && timeOfDay !== undefined && !timeOfDay.requiresDate;
  return startIndex === 0 && (ADVERBIAL_OPENERS.has(word) || hasDateAndTime);
}

function endsClause({ endIndex, value }: Phrase, tokens: readonly Token[], nextPhrase: Phrase | undefined): boolean {
  const next = tokens[endIndex];
  if (next === undefined || tokens[endIndex - 1]?.hasPunctuation) return true;
  // Two schedules in a row are a range or a rule that the grammar lacks: "Monday to Friday", "every 2nd Monday".
  const followingIndex = RANGE_WORDS.has(next.word) ? endIndex + 1 : endIndex;
  if (value.kind === 'schedule' && nextPhrase?.value.kind === 'schedule' && nextPhrase.startIndex === followingIndex) {
    return false;
  }
  // A sigil counts even while the word after it is still being typed.
  return nextPhrase?.startIndex === endIndex || CLAUSE_OPENERS.has(next.word) || /^[~+#@]/.test(next.word);
}

export function isPlausiblePhrase(
  phrase: Phrase,
  nextPhrase: Phrase | undefined,
  tokens: readonly Token[],
  text: string,
): boolean {
  const { kind } = phrase.value;
  if (kind !== 'schedule' && kind !== 'timeNeeded') return true;
  if (kind === 'schedule' && isSubjectOfTask(phrase, tokens, text)) return false;
  return isAdverbial(phrase, tokens) || endsClause(phrase, tokens, nextPhrase);
}
