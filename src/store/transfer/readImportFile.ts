import { findCsvLayout, readCsvRows } from './csvTable';
import { readDaymarkJson } from './daymarkJson';
import { IMPORT_LIMITS, type ImportedFile, type ImportEnvironment, ImportError, TaskLimitError } from './importModel';
import { normalizeInChunks } from './textChunks';
import { isTopLevelTickTickRow, readTickTickRows, TICKTICK_COLUMNS } from './tickTick';
import { isTopLevelTodoistRow, readTodoistRows, TODOIST_COLUMNS } from './todoist';

export interface ImportInput {
  fileName: string;
  sizeBytes: number;
  readText: () => Promise<string>;
}

const ZIP_SIGNATURE = 'PK\u0003\u0004';
const REPLACEMENT_CHARACTER = '\uFFFD';
const ENCODING_MESSAGE = 'This file isn’t UTF-8 text. Save it as “CSV UTF-8” and try again.';

async function readCsv(
  text: string,
  fileName: string,
  environment: ImportEnvironment,
  maxTaskCount: number,
): Promise<ImportedFile> {
  const tickTickLayout = findCsvLayout(text, TICKTICK_COLUMNS);
  if (tickTickLayout) {
    const rows = await readCsvRows(text, tickTickLayout, isTopLevelTickTickRow, maxTaskCount);
    return readTickTickRows(rows, environment);
  }
  const todoistLayout = findCsvLayout(text, TODOIST_COLUMNS);
  if (todoistLayout) {
    const rows = await readCsvRows(text, todoistLayout, isTopLevelTodoistRow, maxTaskCount);
    return readTodoistRows(rows, fileName, environment);
  }
  throw new ImportError(
    'This isn’t a Todoist CSV, a TickTick backup or a Daymark JSON export. A Todoist file has TYPE and CONTENT ' +
      'columns, and a TickTick file has List Name and Title.',
  );
}

async function readImportFile(
  input: ImportInput,
  environment: ImportEnvironment,
  maxTaskCount: number,
): Promise<ImportedFile> {
  const rawText = await input.readText().catch(() => {
    throw new ImportError(
      `This file couldn’t be opened as text. If it is a CSV, save it as “CSV UTF-8” and try again.`,
    );
  });
  if (rawText.startsWith(ZIP_SIGNATURE)) {
    throw new ImportError(
      'This is a ZIP archive or a spreadsheet. Unzip it or save it as CSV, then choose the CSV files.',
    );
  }
  // UTF-16 that is decoded as UTF-8 has a NUL beside each ASCII character.
  if (/\0.\0.\0/s.test(rawText.slice(0, 20))) throw new ImportError(ENCODING_MESSAGE);

  const chunks = await normalizeInChunks(rawText);
  const leadingChunks = chunks.filter((chunk) => chunk.trim() !== '').slice(0, 2);
  if (leadingChunks.length === 0) throw new ImportError('This file is empty.');
  if (/^\s*[{[]\s*["{]/.test(leadingChunks.join(''))) return readDaymarkJson(chunks, maxTaskCount);

  const text = chunks.join('');
  const file = await readCsv(text, input.fileName, environment, maxTaskCount);
  if (text.includes(REPLACEMENT_CHARACTER)) file.omissions.push({ kind: 'encoding', value: input.fileName });
  return file;
}

/**
 * Reads every file, or none: the user never has to work out which part of a selection arrived.
 *
 * @throws ImportError with a message that names the file and the cause.
 */
export async function readImportFiles(
  inputs: readonly ImportInput[],
  environment: ImportEnvironment,
): Promise<ImportedFile[]> {
  if (inputs.reduce((sum, input) => sum + input.sizeBytes, 0) > IMPORT_LIMITS.fileBytes) {
    throw new ImportError(`An import can be up to ${IMPORT_LIMITS.fileBytes / 1e6} MB. Choose fewer or smaller files.`);
  }
  const files: ImportedFile[] = [];
  let remainingTaskCount: number = IMPORT_LIMITS.taskCount;
  for (const input of inputs) {
    const file = await readImportFile(input, environment, remainingTaskCount).catch((error: unknown) => {
      const isFileError = error instanceof ImportError && !(error instanceof TaskLimitError);
      throw isFileError ? new ImportError(`${input.fileName}: ${error.message}`) : error;
    });
    remainingTaskCount -= file.tasks.length;
    if (remainingTaskCount < 0) throw new TaskLimitError();
    files.push(file);
  }
  return files;
}
