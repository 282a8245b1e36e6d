import Papa from 'papaparse';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROW_SEPARATOR = '\r\n';
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;

export type CsvCell = string | number | null;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
function formatRows(rows: CsvCell[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX, newline: ROW_SEPARATOR });
}

export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + formatRows(rows);
}

/** The text that appends `rows` to the result of `formatCsv`. */
export function formatCsvContinuation(rows: CsvCell[][]): string {
  return ROW_SEPARATOR + formatRows(rows);
}
