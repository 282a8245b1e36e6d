// A false match removes words from the name and sets a wrong field, while a miss costs one tap. So a phrase counts
// only where the words around it leave no other reading.
import type { Phrase } from './findPhrases';
import { isSubjectOfTask } from './isSubjectOfTask';
import { RELATIVE_DAY_OFFSETS } from './readDate';
import type { Token } from './tokens';
import { createWordSet, parseOrdinalDay } from './vocabulary';

/** Before one of these, a phrase has ended: "Call Friday about the loan". */
const CLAUSE_OPENERS = createWordSet('about re regarding if so because then - –');

/** These end a phrase too, unless it can be a noun or an adjective: "each month in the chart". */
const WEAK_CLAUSE_OPENERS = createWordSet('with and to for at in before after');
const NOUN_PHRASE_OPENERS = createWordSet('in each');

const RANGE_WORDS = createWordSet('to and or - –');
const QUANTITY_CONNECTORS = createWordSet('to and for - –');

/** These make a phrase that opens the text adverbial: "On Friday call the bank". */
const ADVERBIAL_OPENERS = createWordSet('on by due at in next this every every! each');

/** After one of these, "for 2 hours" is what is bought, not how long the task takes. */
const PURCHASE_VERBS = createWordSet('pay invoice bill charge book rent reserve hire');

/** Two schedules in a row are a range or a rule that the grammar lacks: "Monday to Friday", "every 2nd Monday". */
function areJoinedSchedules(first: Phrase | undefined, second: Phrase | undefined, tokens: readonly Token[]): boolean {
  if (first?.value.kind !== 'schedule' || second?.value.kind !== 'schedule') return false;
  const isRepeatList = first.value.schedule.pattern !== undefined && second.value.schedule.pattern !== undefined;
  if (tokens[first.endIndex - 1]?.hasPunctuation && !isRepeatList) return false;
  const hasRangeWord = RANGE_WORDS.has(tokens[first.endIndex]?.word ?? '');
  return second.startIndex === first.endIndex + (hasRangeWord ? 1 : 0);
}

/** True for a phrase that cannot be describing the noun after it, as "Friday" does in "Book Friday flight". */
function isAdverbial({ startIndex, endIndex, value }: Phrase, tokens: readonly Token[]): boolean {
  const word = tokens[startIndex]?.word ?? '';
  const lastWord = tokens[endIndex - 1]?.word ?? '';
  if (value.kind !== 'schedule') return startIndex === 0 && word.startsWith('~');
  const { date, timeOfDay } = value.schedule;
  // A bare hour can be a house number or a price: "tomorrow at 12 Oak Road".
  if (timeOfDay?.requiresDate && /^\d+$/.test(lastWord)) return false;
  if (RELATIVE_DAY_OFFSETS.has(word) || RELATIVE_DAY_OFFSETS.has(lastWord)) return true;
  const hasDateAndTime = date !== undefined && timeOfDay !== undefined && !timeOfDay.requiresDate;
  return startIndex === 0 && (ADVERBIAL_OPENERS.has(word) || hasDateAndTime);
}

/** "Quarterly", "each month", "in a week" and "on the 2nd" also occur inside noun phrases. */
function canBeNounPhrase({ startIndex, endIndex, value }: Phrase, tokens: readonly Token[]): boolean {
  if (value.kind !== 'schedule' || value.schedule.timeOfDay !== undefined) return false;
  if (NOUN_PHRASE_OPENERS.has(tokens[startIndex]?.word ?? '')) return true;
  if (value.schedule.pattern !== undefined) return endIndex === startIndex + 1;
  return tokens[endIndex - 2]?.word === 'the' && parseOrdinalDay(tokens[endIndex - 1]?.word ?? '') !== undefined;
}

/** A quantity that the grammar could not read extends the phrase: "August 3 to 10", "an hour and a half". */
function isFollowedByQuantity({ endIndex }: Phrase, tokens: readonly Token[]): boolean {
  if (!QUANTITY_CONNECTORS.has(tokens[endIndex]?.word ?? '')) return false;
  return /^\d/.test(tokens[endIndex + 1]?.word ?? '') || tokens[endIndex + 2]?.word === 'half';
}

function endsClause(phrase: Phrase, tokens: readonly Token[], nextPhrase: Phrase | undefined): boolean {
  const next = tokens[phrase.endIndex];
  if (next === undefined || tokens[phrase.endIndex - 1]?.hasPunctuation) return true;
  // A sigil counts even while the word after it is still being typed.
  if (nextPhrase?.startIndex === phrase.endIndex || /^[~+#@]/.test(next.word)) return true;
  if (isFollowedByQuantity(phrase, tokens)) return false;
  return CLAUSE_OPENERS.has(next.word) || (WEAK_CLAUSE_OPENERS.has(next.word) && !canBeNounPhrase(phrase, tokens));
}

/** `phrase` is the element of `phrases` at `phraseIndex`. */
export function isPlausiblePhrase(
  phrase: Phrase,
  phraseIndex: number,
  phrases: readonly Phrase[],
  tokens: readonly Token[],
): boolean {
  const nextPhrase = phrases[phraseIndex + 1];
  const isQuoted = tokens[phrase.startIndex]?.isQuoted;
  if (phrase.value.kind === 'timeNeeded') {
    if (isQuoted) return false;
    if (tokens[phrase.startIndex]?.word === 'for' && PURCHASE_VERBS.has(tokens[0]?.word ?? '')) return false;
  } else if (phrase.value.kind === 'schedule') {
    if (isQuoted || areJoinedSchedules(phrases[phraseIndex - 1], phrase, tokens)) return false;
    if (areJoinedSchedules(phrase, nextPhrase, tokens) || isSubjectOfTask(phrase, tokens)) return false;
  } else {
    return true;
  }
  return isAdverbial(phrase, tokens) || endsClause(phrase, tokens, nextPhrase);
}
