import {
  createReschedulePatch,
  getDeadlineDate,
  parseQuickAdd,
  type QuickAddContext,
  type QuickAddMatch,
  type TaskFields,
} from '@daymark/domain';

import { splitTaskLines } from '../../store/tasks/taskLines';

export type ChipFields = Pick<
  TaskFields,
  'deadline' | 'repeat' | 'timeNeededMin' | 'projectId' | 'categoryIds' | 'assigneeId' | 'starred'
>;

export const EMPTY_CHIP_FIELDS: ChipFields = {
  deadline: null,
  repeat: null,
  timeNeededMin: null,
  projectId: null,
  categoryIds: [],
  assigneeId: null,
  starred: false,
};

/** The state of the quick-add card. */
export interface QuickAddDraft {
  text: string;
  /** From the opening screen and the pickers. A phrase in `text` overrides them. */
  pickedFields: ChipFields;
  rejectedPhrases: string[];
  source: TaskFields['source'];
}

interface ParsedLine {
  name: string;
  fields: ChipFields;
  /** The offsets refer to the draft's whole text. */
  matches: QuickAddMatch[];
}

/** One more than this is parsed, so that the card can refuse a longer paste without parsing all of it. */
export const MAX_LINE_COUNT = 100;

function mergeFields(picked: ChipFields, parsed: Partial<ChipFields>, context: QuickAddContext): ChipFields {
  const isRescheduled = parsed.deadline !== undefined && parsed.repeat === undefined;
  const fields = {
    ...picked,
    ...(isRescheduled && createReschedulePatch({ ...picked, reminderAt: null }, parsed.deadline ?? null, context.zone)),
    ...parsed,
    categoryIds: [...new Set([...picked.categoryIds, ...(parsed.categoryIds ?? [])])],
  };
  const project = context.projects?.find((candidate) => candidate.id === fields.projectId);
  const isAssigneeMember = project?.shared && project.members.some((member) => member.userId === fields.assigneeId);
  return isAssigneeMember ? fields : { ...fields, assigneeId: null };
}

/** One entry for each task that the draft's text describes. */
export function parseDraft(draft: QuickAddDraft, context: QuickAddContext): ParsedLine[] {
  const { text, pickedFields, rejectedPhrases } = draft;
  const lineContext = {
    ...context,
    rejectedPhrases,
    projectId: pickedFields.projectId,
    defaultDate: pickedFields.deadline === null ? undefined : getDeadlineDate(pickedFields.deadline, context.zone),
  };
  return splitTaskLines(text)
    .slice(0, MAX_LINE_COUNT + 1)
    .map((line) => {
      const { name, fields, matches } = parseQuickAdd(line.text, lineContext);
      return {
        name,
        fields: mergeFields(pickedFields, fields, context),
        matches: matches.map((match) => ({ ...match, start: match.start + line.start, end: match.end + line.start })),
      };
    });
}

/** Cuts ordered `matches` out of `text`, each with the space before it. */
export function cutMatches(text: string, matches: readonly QuickAddMatch[]): string {
  return matches.reduceRight((rest, { start, end }) => rest.slice(0, start).trimEnd() + rest.slice(end), text);
}

export function appendText(text: string, addition: string, separator: string): string {
  return [text.trimEnd(), addition].filter(Boolean).join(separator);
}
