import type { ColorName, TaskFields, TemplateTask, ZoneConverter } from '@daymark/domain';

export const IMPORT_LIMITS = { fileBytes: 100_000_000, taskCount: 200_000 } as const;

export interface ImportEnvironment {
  now: string;
  zone: ZoneConverter;
  /** The IANA name of `zone`. */
  timeZone: string;
}

export interface ImportedTag {
  name: string;
  color?: ColorName;
}

export interface ImportedProject {
  /** Identifies the project across imports of the same source. */
  key: string;
  name: string;
  color?: ColorName;
  isArchived: boolean;
  labelNames: string[];
}

export type ImportedTaskFields = Partial<
  Pick<TaskFields, 'deadline' | 'timeNeededMin' | 'starred' | 'completedAt' | 'repeat' | 'reminderAt' | 'source'>
>;

export interface ImportedTask {
  /** Identifies the task within its project across imports of the same source. */
  key: string;
  /** `null` is the Inbox. */
  projectKey: string | null;
  name: string;
  noteParagraphs: string[];
  fields: ImportedTaskFields;
  categoryNames: string[];
  checklistItems: { name: string; isChecked: boolean }[];
  commentBodies: string[];
  omissions: Omission[];
}

export interface ImportedTemplate {
  key: string;
  name: string;
  tasks: (Omit<TemplateTask, 'categoryIds'> & { categoryNames: string[] })[];
}

export type OmissionKind =
  | 'date'
  | 'repeat'
  | 'secondDate'
  | 'timeZone'
  | 'duration'
  | 'reminder'
  | 'assignee'
  | 'abandoned'
  | 'subtaskFields'
  | 'file'
  | 'longName'
  | 'irregularRow'
  | 'unknownRow'
  | 'lockedProject'
  | 'encoding';

/** A value that has no equivalent in Daymark. `value` is its text in the source. */
export interface Omission {
  kind: OmissionKind;
  value: string;
}

/** The content of one file, independent of its format and of the account that receives it. */
export interface ImportedFile {
  format: 'todoist' | 'tickTick' | 'daymark';
  projects: ImportedProject[];
  tasks: ImportedTask[];
  /** Tags that the file defines. A name that only a task or a project uses is created too. */
  categories: ImportedTag[];
  labels: ImportedTag[];
  templates: ImportedTemplate[];
  /** The omissions that belong to no task. */
  omissions: Omission[];
  /** The account that wrote a Daymark export. */
  sourceAccountId?: string;
}

/** Stops an import before anything is written. The screen displays `message`. */
export class ImportError extends Error {
  override name = 'ImportError';
}

/** Concerns the whole selection, so its message names no file. */
export class TaskLimitError extends ImportError {
  constructor() {
    const limitText = IMPORT_LIMITS.taskCount.toLocaleString('en');
    super(`An import can have up to ${limitText} tasks. Choose fewer or smaller files.`);
  }
}

export function createImportedTask(key: string, projectKey: string | null, name: string): ImportedTask {
  return {
    key,
    projectKey,
    name,
    noteParagraphs: [],
    fields: {},
    categoryNames: [],
    checklistItems: [],
    commentBodies: [],
    omissions: [],
  };
}

/** Keeps a value that no field can hold in the task's note, and lists it in the summary. */
export function keepInNote(task: ImportedTask, kind: OmissionKind, caption: string, value: string): void {
  task.noteParagraphs.push(`${caption}: ${value}`);
  task.omissions.push({ kind, value });
}

/** Returns a function that numbers equal identities, so that two tasks with one name get different keys. */
export function createKeyGenerator(): (identity: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return (identity) => {
    const occurrenceIndex = occurrenceCounts.get(identity) ?? 0;
    occurrenceCounts.set(identity, occurrenceIndex + 1);
    return `${occurrenceIndex}:${identity}`;
  };
}
