import {
  formatBytes,
  formatClockTime,
  formatDate,
  formatDuration,
  formatInitials,
  formatLongDuration,
  formatRelativeDate,
  setFormatLocale,
} from '.';

beforeEach(() => setFormatLocale({ languageTag: 'en-GB', uses24HourClock: true }));

it.each([
  [0, '0\u00A0min'],
  [45, '45\u00A0min'],
  [60, '1\u00A0h'],
  [230, '3\u00A0h\u00A050\u00A0min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it('formats a Gregorian date in a locale whose default calendar is another', () => {
  setFormatLocale({ languageTag: 'th-TH', uses24HourClock: true });

  expect(formatDate('2027-01-29', 'monthWithYear')).toContain('2027');
});

it('spells out a duration for a sentence', () => {
  expect(formatLongDuration(121)).toBe('2 hours 1 minute');
});

it.each([
  [999, '999 B'],
  [999_999, '1 MB'],
  [100_000_000, '100 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

it.each([
  ['Rosa', 'RO'],
  ['Tariq bin Khalid', 'TK'],
  ['𠮷田', '𠮷田'],
])('abbreviates %s as %s', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});

it.each([
  ['2027-01-08', 'Friday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-18', '18 Jan'],
  ['2026-12-01', '1 Dec 2026'],
])('names %s as %s on 11 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});

it('follows a 12-hour clock setting over the language', () => {
  setFormatLocale({ languageTag: 'en-GB', uses24HourClock: false });

  expect(formatClockTime('15:00')).toMatch(/^3:00\spm$/);
});
