import Papa from 'papaparse';

import { ImportError, TaskLimitError } from './importModel';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const CHUNK_LENGTH = 20_000;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,. '’]\d{3})+$/;

export interface CsvLayout {
  delimiter: string;
  headerRowIndex: number;
  columnIndexes: Map<string, number>;
}

export interface CsvRow {
  /** The row's number in a spreadsheet. */
  rowNumber: number;
  cells: string[];
  /** The trimmed cell, or an empty string when the file has no such column. */
  getCell(columnName: string): string;
}

function normalizeColumnName(columnName: string): string {
  return columnName.toLowerCase().replace(/[\s_-]/g, '');
}

/** Finds the first row that names all of `columnNames`. A preamble defeats papaparse's own delimiter detection. */
export function findCsvLayout(text: string, columnNames: readonly string[]): CsvLayout | undefined {
  const requiredNames = columnNames.map(normalizeColumnName);
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter, newline: '\n' });
    for (const [headerRowIndex, cells] of rows.slice(0, 50).entries()) {
      const columnIndexes = new Map(cells.map((cell, index) => [normalizeColumnName(cell), index]));
      if (requiredNames.every((name) => columnIndexes.has(name))) return { delimiter, headerRowIndex, columnIndexes };
    }
  }
  return undefined;
}

/** Rejects, and reads no further, when `visitRow` throws. */
function parseInChunks(
  text: string,
  delimiter: string,
  visitRow: (cells: string[], rowIndex: number) => void,
): Promise<void> {
  let rowCount = 0;
  function visitChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    const unclosedQuote = errors.find((error) => error.code === 'MissingQuotes');
    if (unclosedQuote) {
      const rowNumber = rowCount + (unclosedQuote.row ?? 0) + 1;
      throw new ImportError(`Row ${rowNumber} opens a quote that never closes. The file may be cut short.`);
    }
    for (const cells of data) visitRow(cells, rowCount++);
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        try {
          visitChunk(result);
        } catch (error) {
          reject(error);
          return parser.abort();
        }
        parser.pause();
        setTimeout(() => parser.resume(), 0);
      },
      complete: () => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}

/**
 * The rows after the header that have any content. `text` has `\n` line endings.
 *
 * @throws TaskLimitError as soon as `isTaskRow` has accepted more than `maxTaskCount` rows.
 */
export async function readCsvRows(
  text: string,
  layout: CsvLayout,
  isTaskRow: (row: CsvRow) => boolean,
  maxTaskCount: number,
): Promise<CsvRow[]> {
  const indexesByColumnName = new Map<string, number>();
  function getColumnIndex(columnName: string): number {
    const index =
      indexesByColumnName.get(columnName) ?? layout.columnIndexes.get(normalizeColumnName(columnName)) ?? -1;
    indexesByColumnName.set(columnName, index);
    return index;
  }

  const rows: CsvRow[] = [];
  let taskCount = 0;
  await parseInChunks(text, layout.delimiter, (cells, index) => {
    if (index <= layout.headerRowIndex || cells.every((cell) => cell.trim() === '')) return;
    const row: CsvRow = { rowNumber: index + 1, cells, getCell: (name) => cells[getColumnIndex(name)]?.trim() ?? '' };
    rows.push(row);
    if (isTaskRow(row)) taskCount += 1;
    if (taskCount > maxTaskCount) throw new TaskLimitError();
  });
  return rows;
}

/**
 * Accepts the forms that spreadsheets write: `2.0`, `2,0`, full-width digits, and `1,200` with any thousands
 * separator. `NaN` for an empty or other cell.
 */
export function parseNumberCell(cell: string): number {
  if (cell === '') return NaN;
  const text = cell.normalize('NFKC');
  return Number(GROUPED_INTEGER.test(text) ? text.replace(/\D/g, '') : text.replace(',', '.'));
}
