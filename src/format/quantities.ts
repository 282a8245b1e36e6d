/** `formatCount(2, 'task')` is "2 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

function joinDurationParts(totalMinutes: number, formatHours: (hours: number) => string, minuteText: string): string {
  const hours = Math.floor(totalMinutes / 60);
  if (hours === 0) return minuteText;
  return totalMinutes % 60 === 0 ? formatHours(hours) : `${formatHours(hours)} ${minuteText}`;
}

const NO_BREAK_SPACE = '\u00A0';

/** "1 h 30 min", joined by no-break spaces so that it never wraps. */
export function formatDuration(minutes: number): string {
  return joinDurationParts(minutes, (hours) => `${hours} h`, `${minutes % 60} min`).replaceAll(' ', NO_BREAK_SPACE);
}

/** "1 hour 30 minutes", for sentences and screen readers. */
export function formatLongDuration(minutes: number): string {
  return joinDurationParts(minutes, (hours) => formatCount(hours, 'hour'), formatCount(minutes % 60, 'minute'));
}

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Decimal units, as the plan limits use: "1.2 MB". */
export function formatBytes(byteCount: number): string {
  if (byteCount < 1000) return `${byteCount} B`;
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${value.toLocaleString(undefined, { maximumFractionDigits: value < 100 ? 1 : 0 })} ${BYTE_UNITS[unitIndex]}`;
}

/** "Rosa Ortiz" is "RO", and so is "Rosa". */
export function formatInitials(name: string): string {
  const [firstWord = [], ...otherWords] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word]);
  const lastWord = otherWords.at(-1);
  return (lastWord ? [firstWord[0], lastWord[0]] : firstWord.slice(0, 2)).join('').toUpperCase();
}
