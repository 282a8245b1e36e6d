import type { Phrase } from './findPhrases';
import { RELATIVE_DAY_OFFSETS } from './readDate';
import type { Token } from './tokens';
import { createWordSet, parseOrdinalDay, PERIOD_UNITS, WEEKDAYS } from './vocabulary';

/** After one of these, a date is the task's subject or part of a longer phrase: "Notes from Friday", "a week today". */
const SUBJECT_MARKERS = createWordSet(
  'the a an my our your their his her that of for about from since to until till before after between and or than ' +
    'with not except past last first second third fourth every each other week weeks ' +
    'black cyber good easter palm ash casual taco shrove maundy mothering remembrance freaky',
);

/** "Twice daily" is not a daily repeat. */
const MULTIPLIERS = createWordSet('once twice times');

/** A date directly after one of these opening verbs is its object: "Plan next week". */
const SCHEDULING_VERBS = createWordSet('plan reschedule postpone cancel move swap');

/** A date after one of these belongs to a question or a statement: "Ask if the shop opens on Sunday". */
const STATEMENT_MARKERS = createWordSet("if whether why what when how where is are was were i'm i’m we're we’re");
const MAX_STATEMENT_WORD_COUNT = 10;

/** After one of these opening verbs, a subject or a finite verb marks a statement too: "Tell Kim we leave on Sunday". */
const REPORTING_VERBS = createWordSet('tell let ask remind inform warn text email message note confirm check find');
const SUBJECT_PRONOUN = /^(?:i|we|he|she|they|who)(?:['’]\w+)?$/;
const FINITE_VERBS = createWordSet('opens closes starts begins arrives departs expires');

const IRREGULAR_PARTICIPLES = createWordSet('sent taken bought made written given held sold');
/** "Get the car fixed Friday" has a participle and a deadline. */
const CAUSATIVE_VERBS = createWordSet('get have');

/** Before "in 25 minutes", this makes it a target: "Run 5k in 25 minutes". */
const DISTANCE_PATTERN = /^(?:\d+km?|km|miles?|laps|marathon)$/;

function isInsideStatement(startIndex: number, tokens: readonly Token[]): boolean {
  const isReported = REPORTING_VERBS.has(tokens[0]?.word ?? '') && tokens[1]?.word !== 'me';
  // A pronoun after such an object opens a relative clause: "Email the slides I promised tomorrow".
  const hasDefiniteObject = tokens[1]?.word === 'the';
  for (let index = startIndex - 1; index >= startIndex - MAX_STATEMENT_WORD_COUNT; index -= 1) {
    const token = tokens[index];
    if (token === undefined || token.hasPunctuation) return false;
    if (STATEMENT_MARKERS.has(token.word) || (token.word === 'am' && tokens[index - 1]?.word === 'i')) return true;
    if (isReported && FINITE_VERBS.has(token.word)) return true;
    if (isReported && !hasDefiniteObject && SUBJECT_PRONOUN.test(token.word)) return true;
  }
  return false;
}

/** "The order placed on 4 January". A capital marks a name, such as Ahmed. */
function isPastParticiple({ word, isCapitalized }: Token): boolean {
  return !isCapitalized && (IRREGULAR_PARTICIPLES.has(word) || (word.length > 4 && word.endsWith('ed')));
}

/** "USA Today", "Tomorrow Never Dies", "Around the World in 80 Days". */
function isPartOfTitle({ startIndex, endIndex }: Phrase, tokens: readonly Token[]): boolean {
  if (endIndex > startIndex + 1) {
    return tokens
      .slice(startIndex, endIndex)
      .some(({ word, isCapitalized }) => isCapitalized && PERIOD_UNITS.has(word));
  }
  const token = tokens[startIndex];
  if (!token?.isCapitalized || WEEKDAYS.has(token.word)) return false;
  return (startIndex > 1 && tokens[startIndex - 1]?.isCapitalized === true) || tokens[endIndex]?.isCapitalized === true;
}

/** True when the schedule in `phrase` is what the task is about, not when it is due. */
export function isSubjectOfTask(phrase: Phrase, tokens: readonly Token[]): boolean {
  const { startIndex, endIndex, value } = phrase;
  const word = tokens[startIndex]?.word ?? '';
  // "Sat", "sun" and "wed" are also ordinary words.
  if (endIndex === startIndex + 1 && WEEKDAYS.has(word) && !word.endsWith('day')) return true;

  const previous = tokens[startIndex - 1];
  if (previous === undefined || previous.hasPunctuation) return false;
  const isRepeat = value.kind === 'schedule' && value.schedule.pattern !== undefined;
  const isOffset = value.kind === 'schedule' && value.schedule.offsetMin !== undefined;
  const isCausative = CAUSATIVE_VERBS.has(tokens[0]?.word ?? '');
  return (
    SUBJECT_MARKERS.has(previous.word) ||
    (isOffset && DISTANCE_PATTERN.test(previous.word)) ||
    (isRepeat && MULTIPLIERS.has(previous.word)) ||
    (startIndex === 1 && SCHEDULING_VERBS.has(previous.word)) ||
    (WEEKDAYS.has(word) && parseOrdinalDay(previous.word) !== undefined) ||
    (isPastParticiple(previous) && !isRepeat && !isCausative && !RELATIVE_DAY_OFFSETS.has(word)) ||
    isInsideStatement(startIndex, tokens) ||
    isPartOfTitle(phrase, tokens)
  );
}
