import { isTimedDeadline, MILLISECONDS_PER_DAY, parseSchedulePhrase } from '@daymark/domain';

import type { CsvRow } from './csvTable';
import { type ImportedTask, type ImportEnvironment, keepInNote } from './importModel';
import { createDateNormalizer } from './numericDates';
import { visitInSlices } from './slices';

const MONTH_NAME = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const REPEAT_WORD = /\b(every|ev|after|daily|weekly|monthly|yearly)\b/i;
const OVERDUE_WINDOW_MS = 90 * MILLISECONDS_PER_DAY;

type Schedule = ReturnType<typeof parseSchedulePhrase>;
export type ScheduleParser = (phrase: string) => Schedule;

/** Memoises by phrase, because most tasks of a project share a few phrases. */
export async function createScheduleParser(
  rows: readonly CsvRow[],
  environment: ImportEnvironment,
): Promise<ScheduleParser> {
  const phrases = new Set<string>();
  await visitInSlices(rows, (row) => Object.values(getDatePhrases(row)).forEach((phrase) => phrases.add(phrase)));
  const normalizeDate = createDateNormalizer([...phrases]);
  // Todoist omits the year, so "4 Jan" exported a week later is overdue, not due in 51 weeks.
  const windowStart = new Date(Date.parse(environment.now) - OVERDUE_WINDOW_MS).toISOString();
  const schedulesByPhrase = new Map<string, Schedule>();
  return (phrase) => {
    if (!schedulesByPhrase.has(phrase)) {
      const isSingleDate = MONTH_NAME.test(phrase) && !REPEAT_WORD.test(phrase);
      const now = isSingleDate ? windowStart : environment.now;
      schedulesByPhrase.set(phrase, parseSchedulePhrase(normalizeDate(phrase), { ...environment, now }));
    }
    return schedulesByPhrase.get(phrase) ?? null;
  };
}

export function getDatePhrases(row: CsvRow): { datePhrase: string; deadlinePhrase: string } {
  return { datePhrase: row.getCell('DATE') || row.getCell('DUE_DATE'), deadlinePhrase: row.getCell('DEADLINE') };
}

/** A Todoist task can have a date and a deadline. The first that is understood becomes the deadline. */
export function readTodoistDates(task: ImportedTask, row: CsvRow, parseSchedule: ScheduleParser, timeZone: string) {
  const { datePhrase, deadlinePhrase } = getDatePhrases(row);
  const dateSchedule = datePhrase ? parseSchedule(datePhrase) : null;
  if (datePhrase && !dateSchedule) {
    if (REPEAT_WORD.test(datePhrase)) keepInNote(task, 'repeat', 'Repeats', datePhrase);
    else keepInNote(task, 'date', 'Date', datePhrase);
  }

  const schedule = dateSchedule ?? (deadlinePhrase ? parseSchedule(deadlinePhrase) : null);
  if (deadlinePhrase && dateSchedule) keepInNote(task, 'secondDate', 'Deadline', deadlinePhrase);
  if (deadlinePhrase && !schedule) keepInNote(task, 'date', 'Deadline', deadlinePhrase);
  if (!schedule) return;

  task.fields.deadline = schedule.deadline;
  if (schedule.repeat) task.fields.repeat = schedule.repeat;
  const sourceTimeZone = row.getCell('TIMEZONE');
  if (isTimedDeadline(schedule.deadline) && sourceTimeZone !== '' && sourceTimeZone !== timeZone) {
    keepInNote(task, 'timeZone', 'Time zone', sourceTimeZone);
  }
}
