import { afterEach, expect, it, vi } from 'vitest';

import { getZoneConverter } from './zoneConverter';

afterEach(() => {
  vi.useRealTimers();
});

it('gives the wall clock of an instant', () => {
  const wallClock = getZoneConverter('America/St_Johns')?.toWallClock('2027-01-11T02:00:00.000Z');

  expect(wallClock).toEqual({ date: '2027-01-10', time: '22:30' });
});

it.each(['2027-01-11', '2027-07-11'])('gives the earlier instant of an ambiguous wall clock on %s', (today) => {
  vi.setSystemTime(today);

  const instant = getZoneConverter('Europe/Berlin')?.toInstant({ date: '2027-10-31', time: '02:30' });

  expect(instant).toBe('2027-10-31T00:30:00.000Z');
});

it('moves a skipped wall clock forward by the gap', () => {
  const instant = getZoneConverter('Europe/Berlin')?.toInstant({ date: '2027-03-28', time: '02:30' });

  expect(instant).toBe('2027-03-28T01:30:00.000Z');
});

it.each(['Mars/Base', 'local', ''])('does not know the zone "%s"', (timeZone) => {
  expect(getZoneConverter(timeZone)).toBeUndefined();
});
