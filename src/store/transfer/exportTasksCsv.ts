import { isTimedDeadline, type RepeatRule, type ZoneConverter } from '@daymark/domain';

import { type CsvCell, formatCsv, formatCsvContinuation } from '../../format/csv';
import type { ExportDocument, ExportedTask } from './exportFormat';
import { iterateInSlices } from './slices';

const ROWS_PER_CHUNK = 100;
const COLUMN_NAMES = [
  'Task',
  'Project',
  'Deadline',
  'Time needed (min)',
  'Categories',
  'Starred',
  'Assignee',
  'Repeat',
  'Reminder',
  'Completed',
  'Checklist',
  'Note',
];

/** Spreadsheets have no time zones, so an instant is written as the wall clock of `zone`. */
function formatDateCell(value: string | null, zone: ZoneConverter): string | null {
  if (value === null || !isTimedDeadline(value)) return value;
  const { date, time } = zone.toWallClock(value);
  return `${date} ${time}`;
}

export function formatTasksCsv(
  document: ExportDocument,
  zone: ZoneConverter,
  formatRepeat: (repeat: RepeatRule, deadline: string) => string,
): AsyncIterable<string> {
  const namesById = new Map([...document.projects, ...document.categories].map(({ id, name }) => [id, name]));
  const listCells = (task: ExportedTask): CsvCell[] => [
    task.name,
    namesById.get(task.projectId ?? '') ?? 'Inbox',
    formatDateCell(task.deadline, zone),
    task.timeNeededMin,
    task.categoryIds.flatMap((id) => namesById.get(id) ?? []).join(', '),
    task.starred ? 'Yes' : null,
    task.assigneeName,
    task.repeat && task.deadline && formatRepeat(task.repeat, task.deadline),
    formatDateCell(task.reminderAt, zone),
    formatDateCell(task.completedAt, zone),
    task.checklistItems.map((item) => `${item.isChecked ? '[x]' : '[ ]'} ${item.name}`).join('\n'),
    task.note,
  ];

  function* generateChunks() {
    yield formatCsv([COLUMN_NAMES]);
    for (let start = 0; start < document.tasks.length; start += ROWS_PER_CHUNK) {
      yield formatCsvContinuation(document.tasks.slice(start, start + ROWS_PER_CHUNK).map(listCells));
    }
  }
  return iterateInSlices(generateChunks());
}
