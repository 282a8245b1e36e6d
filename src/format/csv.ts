import Papa from 'papaparse';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;

export type CsvCell = string | number | null;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}
