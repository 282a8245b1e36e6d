import type { ZoneConverter } from '@daymark/domain';
import { DateTime, IANAZone } from 'luxon';

/** Keyed by lower-case name and holding only known zones, so that its size has a bound. */
const convertersByName = new Map<string, ZoneConverter>();

function createZoneConverter(zone: IANAZone): ZoneConverter {
  return {
    toWallClock(instant) {
      const dateTime = DateTime.fromISO(instant, { zone });
      return { date: dateTime.toFormat('yyyy-MM-dd'), time: dateTime.toFormat('HH:mm') };
    },
    toInstant({ date, time }) {
      // Luxon resolves an ambiguous wall clock by today's offset, so the earliest candidate is chosen explicitly.
      const candidates = DateTime.fromISO(`${date}T${time}`, { zone }).getPossibleOffsets();
      return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis()))).toISOString();
    },
  };
}

/** `undefined` when `timeZone` is not an IANA name. */
export function getZoneConverter(timeZone: string): ZoneConverter | undefined {
  const name = timeZone.toLowerCase();
  if (!convertersByName.has(name) && IANAZone.isValidZone(name)) {
    convertersByName.set(name, createZoneConverter(IANAZone.create(name)));
  }
  return convertersByName.get(name);
}
