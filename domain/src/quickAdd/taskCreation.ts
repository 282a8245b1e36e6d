import { isTimedDeadline } from '../dates/deadline';
import type { PatchesByEntity } from '../records/entities';
import { LIMITS } from '../records/limits';
import type { Task } from '../records/task';
import { getDefaultReminderAt } from '../reminders/reminderRules';
import { type ChangeDraft, draftCreation } from '../sync/change';
import { parseQuickAdd, type QuickAddContext } from './parseQuickAdd';

export type NewTaskFields = PatchesByEntity['task'] & { name: string };

export interface TaskCreationOptions {
  now: string;
  isDefaultReminderEnabled: boolean;
}

/** Derives `hasTime`, and adds the default reminder to a timed deadline. */
export function draftTaskCreation(taskId: string, fields: NewTaskFields, options: TaskCreationOptions): ChangeDraft {
  const payload = { ...fields };
  if (fields.deadline) {
    payload.hasTime = isTimedDeadline(fields.deadline);
    const reminderAt = fields.reminderAt ?? getDefaultReminderAt(fields.deadline, options);
    if (reminderAt !== null) payload.reminderAt = reminderAt;
  }
  return draftCreation('task', taskId, payload);
}

/** `maxLength` counts code points, as the text limits do. */
export function truncateText(text: string, maxLength: number): string {
  return [...text.slice(0, maxLength * 2)].slice(0, maxLength).join('');
}

/** For text that no form can refuse: a name over the limit is cut, and the text is kept whole in the note. */
export function draftTaskFromText(
  taskId: string,
  text: string,
  options: QuickAddContext & TaskCreationOptions & { source: Task['source'] },
): ChangeDraft {
  const { name: fullName, fields } = parseQuickAdd(text, options);
  const name = truncateText(fullName, LIMITS.taskNameLength);
  const overflow = name === fullName ? {} : { note: truncateText(text, LIMITS.noteLength) };
  return draftTaskCreation(taskId, { ...fields, ...overflow, name, source: options.source }, options);
}
