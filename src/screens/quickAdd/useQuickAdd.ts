import {
  deviceZoneConverter,
  draftTaskCreation,
  type NewTaskFields,
  noteSchema,
  type QuickAddMatch,
  taskNameSchema,
} from '@daymark/domain';
import { useState } from 'react';

import { useTargetProjects } from '../../components/pickers/useTargetProjects';
import { formatCount, formatDeadline } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../services/ServicesContext';
import { useCategories, useNow, useToday, useWorkspace } from '../../store/hooks';
import { createBatchSortKey } from '../../store/tasks/manualOrder';
import { getReminderDefaults } from '../../store/tasks/reminderDefaults';
import {
  appendText,
  type ChipFields,
  cutMatches,
  MAX_LINE_COUNT,
  parseDraft,
  type QuickAddDraft,
} from './quickAddDraft';
import type { QuickAddParams } from './routes';
import { useQuickAddDraft } from './useQuickAddDraft';

export type QuickAddController = ReturnType<typeof useQuickAdd>;

function findError(tasks: readonly NewTaskFields[]): string | undefined {
  if (tasks.length === 0) return 'Enter a name.';
  if (tasks.length > MAX_LINE_COUNT) return `Add up to ${MAX_LINE_COUNT} tasks at a time.`;
  return tasks
    .map(
      ({ name, note = '' }) =>
        (taskNameSchema.safeParse(name).error ?? noteSchema.safeParse(note).error)?.issues[0]?.message,
    )
    .find((message) => message !== undefined);
}

export function useQuickAdd(params: QuickAddParams | undefined) {
  const workspace = useWorkspace();
  const { createUuid, getLocale, haptics } = useServices();
  const commit = useCommit();
  const projects = useTargetProjects();
  const categories = useCategories();
  const now = useNow();
  const today = useToday();
  const [timeZone] = useState(() => getLocale().timeZone);
  const { draft, setDraft, resetDraft, forgetDraft } = useQuickAddDraft(params, { projects, categories });
  const [outcome, setOutcome] = useState<{ error?: string; confirmation?: string }>({});

  const lines = parseDraft(draft, { now, zone: deviceZoneConverter, timeZone, projects, categories });
  const singleLine = lines.length === 1 ? lines[0] : undefined;

  function updateDraft(patch: Partial<QuickAddDraft>) {
    setDraft((current) => ({ ...current, ...patch }));
    setOutcome({});
  }

  function setText(text: string) {
    const rejectedPhrases = draft.rejectedPhrases.filter((phrase) => text.toLowerCase().includes(phrase));
    updateDraft({ text, rejectedPhrases, source: text === '' ? 'app' : draft.source });
  }

  const findMatches = (kind: QuickAddMatch['kind']) => singleLine?.matches.filter((match) => match.kind === kind) ?? [];

  /** A picked value replaces the phrases of `kind`, so their words leave the text. */
  function pickFields(kind: QuickAddMatch['kind'], fields: Partial<ChipFields>) {
    updateDraft({
      text: cutMatches(draft.text, findMatches(kind)),
      pickedFields: { ...draft.pickedFields, ...fields },
    });
  }

  /** The words of `matches` stay in the name. */
  function clearFields(matches: readonly QuickAddMatch[], fields: Partial<ChipFields> = {}) {
    const rejectedPhrases = [...draft.rejectedPhrases, ...matches.map((match) => match.phrase)];
    updateDraft({ rejectedPhrases, pickedFields: { ...draft.pickedFields, ...fields } });
  }

  /** "Added to Home · Friday": where to find the tasks, as far as they agree. */
  function describeAddition(tasks: readonly NewTaskFields[]): string {
    const [projectId, ...otherProjectIds] = new Set(tasks.map((task) => task.projectId));
    const [deadline, ...otherDeadlines] = new Set(tasks.map((task) => task.deadline));
    const projectName = projectId ? workspace.reader.getRecord('project', projectId)?.name : 'Inbox';
    const subject = tasks.length === 1 ? 'Added' : `${formatCount(tasks.length, 'task')} added`;
    const projectText = otherProjectIds.length > 0 ? '' : ` to ${projectName}`;
    const deadlineText = deadline && otherDeadlines.length === 0 ? ` · ${formatDeadline(deadline, today)}` : '';
    return subject + projectText + deadlineText;
  }

  function saveTasks(tasks: readonly NewTaskFields[]) {
    const error = findError(tasks);
    if (error !== undefined) return setOutcome({ error });
    const options = getReminderDefaults(workspace);
    const createdAt = workspace.getServerNow();
    const drafts = tasks.map((task, index) => {
      const taskId = createUuid();
      const sortKey = tasks.length > 1 ? createBatchSortKey(taskId, index, createdAt) : '';
      return draftTaskCreation(taskId, { ...task, sortKey, source: draft.source }, options);
    });
    if (!commit(drafts)) return;

    haptics.playFeedback('success');
    resetDraft();
    setOutcome({ confirmation: describeAddition(tasks) });
  }

  /** The first line is the name, and the rest is the note. */
  function saveAsOneTask() {
    const note = draft.text.trim().split('\n').slice(1).join('\n').trim();
    saveTasks(lines.slice(0, 1).map(({ name, fields }) => ({ ...fields, name, note })));
  }

  return {
    ...outcome,
    text: draft.text,
    pickedCategoryIds: draft.pickedFields.categoryIds,
    lineCount: lines.length,
    matches: lines.flatMap((line) => line.matches),
    /** With several lines, only what applies to all of them. */
    fields: singleLine?.fields ?? draft.pickedFields,
    projects,
    categories,
    setText,
    appendTranscript: (transcript: string) =>
      updateDraft({ text: appendText(draft.text, transcript, ' '), source: 'voice' }),
    forgetDraft,
    clearOutcome: () => setOutcome({}),
    findMatches,
    pickFields,
    clearFields,
    saveLines: () => saveTasks(lines.map(({ name, fields }) => ({ ...fields, name }))),
    saveAsOneTask,
  };
}
