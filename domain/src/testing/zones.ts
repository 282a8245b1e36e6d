import { DateTime } from 'luxon';

import type { ZoneConverter } from '../dates/zoneConverter';

/** A named zone for tests, which cannot change the process's own. */
export function createTestZone(timeZone: string): ZoneConverter {
  return {
    toWallClock(instant) {
      const dateTime = DateTime.fromISO(instant, { zone: timeZone });
      return { date: dateTime.toFormat('yyyy-MM-dd'), time: dateTime.toFormat('HH:mm') };
    },
    toInstant({ date, time }) {
      const candidates = DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).getPossibleOffsets();
      return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis()))).toISOString();
    },
  };
}
