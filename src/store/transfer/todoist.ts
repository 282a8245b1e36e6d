import { timeNeededSchema } from '@daymark/domain';

import { type CsvRow, parseNumberCell } from './csvTable';
import {
  createImportedTask,
  createKeyGenerator,
  type ImportedFile,
  type ImportedTask,
  type ImportEnvironment,
  keepInNote,
  type Omission,
} from './importModel';
import { visitInSlices } from './slices';
import { flattenSubtasks, type TaskNode } from './subtasks';
import { collapseWhitespace } from './textLimits';
import { createScheduleParser, getDatePhrases, readTodoistDates } from './todoistDates';

export const TODOIST_COLUMNS = ['TYPE', 'CONTENT'];

const HIGHEST_PRIORITY = 1;
const MINUTES_PER_UNIT = new Map([
  ['', 1],
  ['minute', 1],
  ['hour', 60],
  ['day', 24 * 60],
]);
/** A label starts a word, which excludes an e-mail address. */
const LABEL = /(?:^|\s)@([^\s@]+)/g;
/** Todoist embeds a comment's attachment as `[[file {JSON}]]`. */
const FILE_REFERENCE = /\[\[file\s.*?\]\]/gs;

/** Drops the extension, Todoist's `[id]` suffix and the `(1)` that a second download adds. */
function getProjectName(fileName: string): string {
  return collapseWhitespace(fileName.replace(/( ?\[\w+\])?( ?\(\d+\))?(\.(csv|tsv|txt))?$/i, '')) || 'Todoist';
}

function readDuration(task: ImportedTask, row: CsvRow): void {
  const amountText = row.getCell('DURATION');
  if (amountText === '' || amountText === 'None') return;
  const unit = row.getCell('DURATION_UNIT');
  const minutesPerUnit = MINUTES_PER_UNIT.get(unit.toLowerCase().replace(/s$/, '')) ?? NaN;
  const minutes = timeNeededSchema.safeParse(parseNumberCell(amountText) * minutesPerUnit);
  if (minutes.success) task.fields.timeNeededMin = minutes.data;
  else keepInNote(task, 'duration', 'Duration', `${amountText} ${unit}`.trim());
}

function parsePriority(row: CsvRow): number {
  return parseNumberCell(row.getCell('PRIORITY').replace(/^p/i, ''));
}

/** An unquoted comma in a hand-edited file shifts text into the numeric columns. */
function hasShiftedCells(row: CsvRow): boolean {
  const isPriorityValid = row.getCell('PRIORITY') === '' || Number.isInteger(parsePriority(row));
  const isIndentValid = row.getCell('INDENT') === '' || Number.isInteger(parseNumberCell(row.getCell('INDENT')));
  return !isPriorityValid || !isIndentValid;
}

function readTaskFields(task: ImportedTask, row: CsvRow): void {
  task.noteParagraphs.push(row.getCell('DESCRIPTION'));
  if (parsePriority(row) === HIGHEST_PRIORITY) task.fields.starred = true;
  readDuration(task, row);
  const assigneeName = row.getCell('RESPONSIBLE').replace(/\s*\(\d+\)$/, '');
  if (assigneeName !== '') keepInNote(task, 'assignee', 'Assigned to', assigneeName);
}

function addComment(task: ImportedTask, content: string): void {
  const body = content.replace(FILE_REFERENCE, (reference) => {
    const fileName = /"file_name":\s*"([^"]*)"/.exec(reference)?.[1] ?? 'Unnamed file';
    const fileUrl = /"file_url":\s*"([^"]*)"/.exec(reference)?.[1] ?? '';
    task.omissions.push({ kind: 'file', value: fileName });
    return `File: ${fileName} ${fileUrl}`.trim();
  });
  task.commentBodies.push(body);
}

function formatCells(row: CsvRow): string {
  return row.cells.filter((cell) => cell.trim() !== '').join(',');
}

function getRowType(row: CsvRow): string {
  return row.getCell('TYPE').normalize('NFKC').toLowerCase().replace(/\.$/, '');
}

function getIndent(row: CsvRow): number {
  return parseNumberCell(row.getCell('INDENT')) || 1;
}

/** True for a row that becomes a task, not a checklist item. */
export function isTopLevelTodoistRow(row: CsvRow): boolean {
  return getRowType(row) === 'task' && getIndent(row) === 1;
}

/** Reads the export of one project, which is named after `fileName`. */
export async function readTodoistRows(
  rows: readonly CsvRow[],
  fileName: string,
  environment: ImportEnvironment,
): Promise<ImportedFile> {
  const projectName = getProjectName(fileName);
  const projectKey = projectName === 'Inbox' ? null : projectName;
  const parseSchedule = await createScheduleParser(rows, environment);
  const generateKey = createKeyGenerator();
  const nodes: TaskNode[] = [];
  const omissions: Omission[] = [];
  let ancestors: { indent: number; node: TaskNode }[] = [];
  let sectionName = '';

  function addTask(content: string, indent: number, hasDate: boolean): ImportedTask {
    const name = collapseWhitespace(content.replace(LABEL, '')) || collapseWhitespace(content) || 'Untitled';
    const labelNames = content.includes('@') ? [...content.matchAll(LABEL)].map((match) => match[1] ?? '') : [];
    ancestors = ancestors.filter((ancestor) => ancestor.indent < indent);
    const parent = ancestors.at(-1)?.node;
    // Subtasks are counted apart, so that one with the same name does not change the key of a later task.
    const task = createImportedTask(generateKey(`${parent?.task.key ?? ''}/${name}`), projectKey, name);
    task.categoryNames = [sectionName, ...labelNames].filter(Boolean);
    const node = { task, parent, hasDate };
    nodes.push(node);
    ancestors.push({ indent, node });
    return task;
  }

  function readTaskRow(row: CsvRow): void {
    if (hasShiftedCells(row)) {
      const task = addTask(row.getCell('CONTENT'), 1, false);
      task.noteParagraphs.push(`Original row: ${formatCells(row)}`);
      task.omissions.push({ kind: 'irregularRow', value: `Row ${row.rowNumber}` });
      return;
    }
    const hasDate = Object.values(getDatePhrases(row)).some(Boolean);
    const task = addTask(row.getCell('CONTENT'), getIndent(row), hasDate);
    readTaskFields(task, row);
    readTodoistDates(task, row, parseSchedule, environment.timeZone);
  }

  await visitInSlices(rows, (row) => {
    const rowType = getRowType(row);
    const content = row.getCell('CONTENT');
    if (rowType === 'task') {
      readTaskRow(row);
    } else if (rowType === 'section') {
      sectionName = collapseWhitespace(content);
      ancestors = [];
    } else if (rowType === 'note' || rowType === 'project_note') {
      // Daymark has no comment without a task, so a comment on the project gets a task to hold it.
      const previousTask = rowType === 'note' ? nodes.at(-1)?.task : undefined;
      if (content !== '') addComment(previousTask ?? addTask('Project notes', 1, false), content);
    } else if (rowType !== 'meta' && rowType !== 'type') {
      omissions.push({ kind: 'unknownRow', value: `Row ${row.rowNumber}` });
    }
  });

  return {
    format: 'todoist',
    projects: projectKey === null ? [] : [{ key: projectKey, name: projectName, isArchived: false, labelNames: [] }],
    tasks: await flattenSubtasks(nodes),
    categories: [],
    labels: [],
    templates: [],
    omissions,
  };
}
