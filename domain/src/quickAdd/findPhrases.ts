import type { Project } from '../records/project';
import { findOpeningDayPart } from './openingDayPart';
import { readDuration } from './readDuration';
import { type NamedRecord, readReference } from './readReference';
import { readSchedule, type Schedule, type SentenceContext } from './readSchedule';
import { DAY_PART_TIMES } from './readTime';
import { getWord, type Reading } from './tokens';
import { createWordSet } from './vocabulary';

export type QuickAddProject = Pick<Project, 'id' | 'name' | 'shared' | 'members'>;

export type PhraseMeaning =
  | { kind: 'schedule'; schedule: Schedule }
  | { kind: 'timeNeeded'; minutes: number }
  | { kind: 'project' | 'category' | 'assignee'; id: string }
  | { kind: 'star' };

/** The words from `startIndex` up to, but not including, `endIndex`. */
export interface Phrase extends Reading<PhraseMeaning> {
  startIndex: number;
}

export interface PhraseContext extends SentenceContext {
  projects: readonly NamedRecord[];
  categories: readonly NamedRecord[];
  members: readonly NamedRecord[];
}

const REFERENCE_SIGILS = new Map([
  ['+', { kind: 'project', collection: 'projects' } as const],
  ['#', { kind: 'category', collection: 'categories' } as const],
  ['@', { kind: 'assignee', collection: 'members' } as const],
]);

const ADJUSTMENT_VERBS = createWordSet('increase decrease reduce raise lower');

/** True where the schedule at `index` starts with an amount ("Raise the price by 5") or a verse ("Read Luke 2:14"). */
function startsWithQuantity(words: readonly string[], index: number, { timeOfDay }: Schedule): boolean {
  if (!timeOfDay?.requiresDate) return false;
  const verb = getWord(words, 0);
  const word = getWord(words, index);
  if (verb === 'read') return word.includes(':');
  return ADJUSTMENT_VERBS.has(verb) && word === 'by' && /^\d+$/.test(getWord(words, index + 1));
}

function readPhrase(words: readonly string[], index: number, context: PhraseContext): Reading<PhraseMeaning> | null {
  const word = getWord(words, index);
  if (word === '!') return { value: { kind: 'star' }, endIndex: index + 1 };

  const sigil = word.length > 1 ? REFERENCE_SIGILS.get(word.charAt(0)) : undefined;
  if (sigil) {
    const reference = readReference(words, index, context[sigil.collection]);
    return reference && { endIndex: reference.endIndex, value: { kind: sigil.kind, id: reference.value.id } };
  }
  const duration = readDuration(words, index);
  if (duration) return { endIndex: duration.endIndex, value: { kind: 'timeNeeded', minutes: duration.value } };
  // A day part follows its date. Before one, it ends a compound noun: "Movie night Friday".
  if (DAY_PART_TIMES.has(word)) return null;
  const schedule = readSchedule(words, index, context);
  if (schedule === null || startsWithQuantity(words, index, schedule.value)) return null;
  return { endIndex: schedule.endIndex, value: { kind: 'schedule', schedule: schedule.value } };
}

/** Every phrase that the grammar accepts, in text order and without overlaps, regardless of the words around it. */
export function findPhrases(words: readonly string[], context: PhraseContext): Phrase[] {
  const phrases: Phrase[] = [];
  const sentenceContext = { ...context, openingDayPart: findOpeningDayPart(words) };
  let index = 0;
  while (index < words.length) {
    const reading = readPhrase(words, index, sentenceContext);
    if (reading) phrases.push({ value: reading.value, startIndex: index, endIndex: reading.endIndex });
    index = reading?.endIndex ?? index + 1;
  }
  return phrases;
}
