import { createTestZone } from '../testing/zones';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  deviceZoneConverter,
  getDeadlineDate,
  getIsoWeekday,
  getWeekStartDate,
  moveDeadlineToDate,
  moveReminderWithDeadline,
} from '.';

const berlin = createTestZone('Europe/Berlin');

describe('calendar dates', () => {
  it('adds days across a year boundary', () => {
    expect(addDaysToDate('2026-12-30', 3)).toBe('2027-01-02');
  });

  it('counts whole days across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('numbers Sunday 7', () => {
    expect(getIsoWeekday('2027-01-17')).toBe(7);
  });

  it.each([
    [1, '2027-01-11'],
    [7, '2027-01-10'],
  ])('starts the week on weekday %i', (firstWeekday, expectedDate) => {
    expect(getWeekStartDate('2027-01-13', firstWeekday)).toBe(expectedDate);
  });

  it('clamps the day to a shorter month', () => {
    expect(addMonthsToDate('2027-03-31', -1)).toBe('2027-02-28');
  });
});

describe('deadlines', () => {
  it('keeps an all-day deadline on its date in another zone', () => {
    expect(getDeadlineDate('2027-06-08', createTestZone('America/Los_Angeles'))).toBe('2027-06-08');
  });

  it('gives a timed deadline the date of the zone', () => {
    expect(getDeadlineDate('2027-06-08T23:30:00.000Z', berlin)).toBe('2027-06-09');
  });

  it('keeps the wall-clock time when a deadline moves across a daylight-saving change', () => {
    expect(moveDeadlineToDate('2027-03-21T08:00:00.000Z', '2027-03-29', berlin)).toBe('2027-03-29T07:00:00.000Z');
  });
});

describe('deviceZoneConverter', () => {
  const processZone = createTestZone(Intl.DateTimeFormat().resolvedOptions().timeZone);

  it.each(['2027-01-11T23:30:00.000Z', '2027-07-01T00:15:00.000Z'])(
    'reads %s in the zone of the process',
    (instant) => {
      expect(deviceZoneConverter.toWallClock(instant)).toEqual(processZone.toWallClock(instant));
    },
  );

  it.each([
    ['an ordinary time', { date: '2027-01-11', time: '10:00' }],
    ['a time that North America skips', { date: '2027-03-14', time: '02:30' }],
    ['a time that North America repeats', { date: '2027-11-07', time: '01:30' }],
  ])('resolves %s like a named zone', (_description, wallClock) => {
    expect(deviceZoneConverter.toInstant(wallClock)).toBe(processZone.toInstant(wallClock));
  });
});

describe('moveReminderWithDeadline', () => {
  const reminderAt = '2027-01-11T08:00:00.000Z';

  it('keeps the lead time between two timed deadlines', () => {
    expect(moveReminderWithDeadline(reminderAt, '2027-01-11T08:30:00.000Z', '2027-01-12T14:00:00.000Z', berlin)).toBe(
      '2027-01-12T13:30:00.000Z',
    );
  });

  it('keeps the wall-clock time between two all-day deadlines', () => {
    expect(moveReminderWithDeadline(reminderAt, '2027-01-12', '2027-04-02', berlin)).toBe('2027-04-01T07:00:00.000Z');
  });

  it('never falls after a deadline that gains a time', () => {
    expect(moveReminderWithDeadline(reminderAt, '2027-01-11', '2027-01-11T06:00:00.000Z', berlin)).toBe(
      '2027-01-11T06:00:00.000Z',
    );
  });
});
