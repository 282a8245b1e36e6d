import { getDeadlineDate } from '@daymark/domain';

import { type CsvRow, parseNumberCell } from './csvTable';
import {
  createImportedTask,
  createKeyGenerator,
  type ImportedFile,
  type ImportedProject,
  type ImportedTask,
  type ImportEnvironment,
  keepInNote,
} from './importModel';
import { convertRecurrenceRule } from './recurrenceRule';
import { visitInSlices } from './slices';
import { flattenSubtasks, type TaskNode } from './subtasks';
import { collapseWhitespace } from './textLimits';
import { getAllDayDate, getReminderInstant, parseTimestamp } from './tickTickDates';

export const TICKTICK_COLUMNS = ['List Name', 'Title'];

const HIGH_PRIORITY = 5;
const ABANDONED_STATUS = -1;
const CLOSED_STATUSES = [1, 2, ABANDONED_STATUS];

function readContent(task: ImportedTask, content: string): void {
  const noteLines: string[] = [];
  for (const line of content.split('\n')) {
    const [, marker, itemText = ''] = /^\s*([▫▪])\uFE0F?(.*)$/.exec(line) ?? [];
    if (marker === undefined) noteLines.push(line);
    else if (itemText.trim()) task.checklistItems.push({ name: itemText.trim(), isChecked: marker === '▪' });
  }
  task.noteParagraphs.push(noteLines.join('\n').trim());
}

function parseDeadline(row: CsvRow, text: string): string | undefined {
  const instant = parseTimestamp(text);
  if (instant === undefined) return undefined;
  const isAllDay = /^(true|y|yes|1)$/i.test(row.getCell('Is All Day')) || !text.includes(':');
  return isAllDay ? getAllDayDate(instant, row.getCell('Timezone')) : instant;
}

function readDeadline(task: ImportedTask, row: CsvRow, { zone }: ImportEnvironment): void {
  const startText = row.getCell('Start Date');
  const dueText = row.getCell('Due Date') || startText;
  if (dueText === '') return;
  const deadline = parseDeadline(row, dueText);
  if (deadline === undefined) return keepInNote(task, 'date', 'Date', dueText);
  task.fields.deadline = deadline;

  const start = startText === dueText ? undefined : parseDeadline(row, startText);
  if (start === undefined || start === deadline) return;
  const durationMin = Math.round((Date.parse(deadline) - Date.parse(start)) / 60_000);
  if (durationMin >= 1 && durationMin < 24 * 60) {
    // A time range within a day is an appointment: it is due when it starts, and takes its length.
    task.fields.deadline = start;
    task.fields.timeNeededMin = durationMin;
  } else {
    keepInNote(task, 'secondDate', 'Starts', getDeadlineDate(start, zone));
  }
}

function readRepeat(task: ImportedTask, ruleText: string, { zone, timeZone }: ImportEnvironment): void {
  if (ruleText === '') return;
  const { deadline } = task.fields;
  const repeat = deadline ? convertRecurrenceRule(ruleText, getDeadlineDate(deadline, zone), timeZone) : null;
  if (repeat) task.fields.repeat = repeat;
  else keepInNote(task, 'repeat', 'Repeats', ruleText);
}

function readReminder(task: ImportedTask, reminderText: string, { zone }: ImportEnvironment): void {
  const { deadline } = task.fields;
  for (const trigger of reminderText.split(/[\s,;]+/).filter(Boolean)) {
    const reminderAt = deadline && !task.fields.reminderAt && getReminderInstant(trigger, deadline, zone);
    if (reminderAt) task.fields.reminderAt = reminderAt;
    else task.omissions.push({ kind: 'reminder', value: task.name });
  }
}

function readTaskFields(task: ImportedTask, row: CsvRow, environment: ImportEnvironment): void {
  readContent(task, row.getCell('Content'));
  readDeadline(task, row, environment);
  task.categoryNames = [row.getCell('Column Name'), ...row.getCell('Tags').split(',')]
    .map(collapseWhitespace)
    .filter((name) => name !== '' && name !== 'Not Sectioned');
  if (parseNumberCell(row.getCell('Priority')) === HIGH_PRIORITY) task.fields.starred = true;

  const status = parseNumberCell(row.getCell('Status'));
  if (CLOSED_STATUSES.includes(status)) {
    task.fields.completedAt =
      parseTimestamp(row.getCell('Completed Time')) ?? parseTimestamp(row.getCell('Created Time')) ?? environment.now;
    if (status === ABANDONED_STATUS) {
      task.noteParagraphs.push('Marked “Won’t do” in TickTick');
      task.omissions.push({ kind: 'abandoned', value: task.name });
    }
  } else {
    readRepeat(task, row.getCell('Repeat'), environment);
    readReminder(task, row.getCell('Reminder'), environment);
  }
}

/** `undefined` for TickTick's Inbox. */
function readProject(row: CsvRow): ImportedProject | undefined {
  const name = collapseWhitespace(row.getCell('List Name'));
  const folderName = collapseWhitespace(row.getCell('Folder Name'));
  if (name === '' || (name === 'Inbox' && folderName === '')) return undefined;
  return { key: `${folderName}/${name}`, name, isArchived: false, labelNames: folderName ? [folderName] : [] };
}

function isTaskRow(row: CsvRow): boolean {
  const title = row.getCell('Title');
  const isRepeatedHeader = title === 'Title' && row.getCell('List Name') === 'List Name';
  return !isRepeatedHeader && (title !== '' || row.getCell('Content') !== '');
}

/** True for a row that becomes a task, not a checklist item. */
export function isTopLevelTickTickRow(row: CsvRow): boolean {
  return isTaskRow(row) && row.getCell('parentId') === '';
}

export async function readTickTickRows(rows: readonly CsvRow[], environment: ImportEnvironment): Promise<ImportedFile> {
  const projectsByKey = new Map<string, ImportedProject>();
  const nodesBySourceId = new Map<string, TaskNode>();
  const parentIdsByNode = new Map<TaskNode, string>();
  const generateKey = createKeyGenerator();

  await visitInSlices(rows, (row) => {
    if (!isTaskRow(row)) return;
    const title = collapseWhitespace(row.getCell('Title'));
    const project = readProject(row);
    if (project) projectsByKey.set(project.key, project);

    // `taskId` is a row number that changes between backups, so the key uses the creation time.
    const key = generateKey(`${project?.key ?? ''}/${parseTimestamp(row.getCell('Created Time')) ?? ''}/${title}`);
    const task = createImportedTask(key, project?.key ?? null, title || 'Untitled');
    readTaskFields(task, row, environment);

    const node = { task, parent: undefined, hasDate: (row.getCell('Due Date') || row.getCell('Start Date')) !== '' };
    parentIdsByNode.set(node, row.getCell('parentId'));
    if (row.getCell('taskId') !== '') nodesBySourceId.set(row.getCell('taskId'), node);
  });

  // Parents are resolved last, because a child's row can precede its parent's.
  for (const [node, parentId] of parentIdsByNode) node.parent = nodesBySourceId.get(parentId);
  return {
    format: 'tickTick',
    projects: [...projectsByKey.values()],
    tasks: await flattenSubtasks([...parentIdsByNode.keys()]),
    categories: [],
    labels: [],
    templates: [],
    omissions: [],
  };
}
