const YEAR_FIRST_DATE = /^(\d{4})[/.](\d\d?)[/.](\d\d?)\b/;
const YEAR_LAST_DATE = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})\b/;

function formatIsoDate(year: string, month: string, day: string): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/**
 * A spreadsheet rewrites dates in its locale's order. Returns a function that restores the ISO form where `cells`
 * prove that order by a day above 12. Otherwise `01/02/2027` stays as it is, and is reported instead of guessed.
 */
export function createDateNormalizer(cells: readonly string[]): (cell: string) => string {
  let isDayFirst = false;
  let isMonthFirst = false;
  for (const cell of cells) {
    const match = YEAR_LAST_DATE.exec(cell);
    isDayFirst ||= Number(match?.[1]) > 12;
    isMonthFirst ||= Number(match?.[2]) > 12;
  }
  return (cell) =>
    cell
      .replace(YEAR_FIRST_DATE, (_text, year: string, month: string, day: string) => formatIsoDate(year, month, day))
      .replace(YEAR_LAST_DATE, (text, first: string, second: string, year: string) => {
        if (isDayFirst === isMonthFirst) return text;
        return isDayFirst ? formatIsoDate(year, second, first) : formatIsoDate(year, first, second);
      });
}
