import type { WallClock } from '../dates/zoneConverter';
import type { TaskFields } from '../records/task';
import { findPhrases, type PhraseContext, type PhraseMeaning, type QuickAddProject } from './findPhrases';
import { isPlausiblePhrase } from './isPlausiblePhrase';
import type { NamedRecord } from './readReference';
import { mergeSchedules, type Schedule } from './readSchedule';
import { resolveSchedule, type ScheduleContext } from './resolveSchedule';
import { splitTokens } from './tokens';

export interface QuickAddContext extends ScheduleContext {
  /** The projects that `+name` may choose. */
  projects?: readonly QuickAddProject[];
  categories?: readonly NamedRecord[];
  /** The project of the task when the text names none. `@name` searches its members. */
  projectId?: string | null;
  /** The `phrase` of each match that the user rejected. Those words stay in the name. */
  rejectedPhrases?: readonly string[];
}

/** `start` and `end` are UTF-16 offsets into the text; `phrase` is that range in lower case. */
export type QuickAddMatch = PhraseMeaning & { start: number; end: number; phrase: string };

type QuickAddFields = Partial<Omit<TaskFields, 'name'>>;

interface QuickAddResult {
  /** Empty only when the text is blank. */
  name: string;
  /** Only the fields that the text set. */
  fields: QuickAddFields;
  /** In text order. */
  matches: QuickAddMatch[];
}

function findMatches(text: string, phraseContext: PhraseContext, rejectedPhrases: readonly string[]): QuickAddMatch[] {
  const tokens = splitTokens(text);
  const phrases = findPhrases(
    tokens.map((token) => token.word),
    phraseContext,
  );
  return phrases
    .filter((phrase, index) => isPlausiblePhrase(phrase, index, phrases, tokens))
    .map(({ value, startIndex, endIndex }) => {
      const start = tokens[startIndex]?.start ?? 0;
      const end = tokens[endIndex - 1]?.end ?? 0;
      // Without a JIT, a spread followed by new properties is the slowest step of a parse.
      return Object.assign({ start, end, phrase: text.slice(start, end).toLowerCase() }, value);
    })
    .filter((match) => !rejectedPhrases.includes(match.phrase));
}

/** In "Tomorrow morning leave at 5:30", the later clock time replaces the day part, and the date still applies. */
function omitReplacedDayPart(earlier: Schedule, later: Schedule): Schedule {
  if (!earlier.timeOfDay?.isApproximate || later.timeOfDay === undefined) return earlier;
  const { timeOfDay, ...otherParts } = earlier;
  return otherParts;
}

/** Where two matches set the same field, the later one wins and the earlier one stays in the name. */
function collectFields(candidates: readonly QuickAddMatch[], clock: WallClock, context: ScheduleContext) {
  const fields: QuickAddFields = {};
  const matches: QuickAddMatch[] = [];
  let schedule: Schedule = {};

  for (const match of [...candidates].reverse()) {
    if (match.kind === 'schedule') {
      // A past date is a reference, as in "Archive logs 2026-03-01".
      if (match.schedule.date !== undefined && match.schedule.date < clock.date) continue;
      const merged = mergeSchedules(schedule, omitReplacedDayPart(match.schedule, schedule));
      const scheduleFields = merged && resolveSchedule(merged, clock, context);
      if (merged === null || scheduleFields === null) continue;
      schedule = merged;
      Object.assign(fields, scheduleFields);
    } else if (match.kind === 'category') {
      fields.categoryIds = [...new Set([match.id, ...(fields.categoryIds ?? [])])];
    } else if (matches.some((accepted) => accepted.kind === match.kind)) continue;
    else if (match.kind === 'timeNeeded') fields.timeNeededMin = match.minutes;
    else if (match.kind === 'star') fields.starred = true;
    else fields[match.kind === 'project' ? 'projectId' : 'assigneeId'] = match.id;
    matches.push(match);
  }
  return { fields, matches: matches.reverse() };
}

function removeMatches(text: string, matches: readonly QuickAddMatch[]): string {
  const [firstMatch] = matches;
  if (firstMatch === undefined) return text.trim();

  let remainder = text.slice(0, firstMatch.start);
  matches.forEach((match, index) => {
    remainder = remainder.trimEnd() + text.slice(match.end, matches[index + 1]?.start);
  });
  const name = remainder
    .replace(/\s+/g, ' ')
    .replace(/^(?:[.,;:!?–-]* )+|^[.,;:!?]+$/, '')
    .replace(/[ .,;:–-]{1,9}$/, '');
  const opensWithCapitalizedMatch = firstMatch.start === 0 && /^[A-Z]/.test(text);
  return opensWithCapitalizedMatch ? name.charAt(0).toUpperCase() + name.slice(1) : name;
}

function listMembers(projects: readonly QuickAddProject[], projectId: string | null | undefined): NamedRecord[] {
  const project = projects.find((candidate) => candidate.id === projectId);
  return project?.shared ? project.members.map((member) => ({ id: member.userId, name: member.displayName })) : [];
}

/** Splits a typed or dictated sentence into a task's name and fields. Never throws. */
export function parseQuickAdd(text: string, context: QuickAddContext): QuickAddResult {
  const { projects = [], categories = [], rejectedPhrases = [] } = context;
  const clock = context.zone.toWallClock(context.now);
  const phraseContext = { today: clock.date, projects, categories, members: [] };
  let candidates = findMatches(text, phraseContext, rejectedPhrases);

  // The members that `@name` may choose depend on the project, which the text may name after it.
  if (text.includes('@')) {
    const members = listMembers(
      projects,
      collectFields(candidates, clock, context).fields.projectId ?? context.projectId,
    );
    candidates = findMatches(text, { ...phraseContext, members }, rejectedPhrases);
  }

  const { fields, matches } = collectFields(candidates, clock, context);
  const name = removeMatches(text, matches);
  return name === '' ? { name: text.trim(), fields: {}, matches: [] } : { name, fields, matches };
}
