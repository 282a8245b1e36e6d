/** Whole hours from 10 up, so that the figure fits a tile; one decimal below that. */
export function formatHours(minutes: number): string {
  return (minutes / 60).toLocaleString(undefined, { maximumFractionDigits: minutes < 600 ? 1 : 0 });
}
