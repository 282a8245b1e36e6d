import { addDaysToDate, isTimedDeadline, type ZoneConverter } from '@daymark/domain';

const MINUTE_MS = 60_000;
const TIMESTAMP =
  /^((?:19|[2-8]\d)\d\d)[-/](\d\d)[-/](\d\d)(?:[T ](\d\d?):(\d\d)(:\d\d)?(?:\.\d+)? ?(?:Z|([+-]\d\d):?(\d\d)?)?)?$/;
const ISO_DURATION = /^(?:TRIGGER:)?(-)?P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:\d+S)?)?$/;

/** A timestamp without an offset is in UTC, as all of TickTick's are. `undefined` for any other text. */
export function parseTimestamp(text: string): string | undefined {
  const match = TIMESTAMP.exec(text);
  if (!match) return undefined;
  const [, year, month, day, hour = '0', minute = '00', second = ':00', offsetHour = '+00', offsetMinute = '00'] =
    match;
  const date = `${year}-${month}-${day}`;
  const timeMs = Date.parse(`${date}T${hour.padStart(2, '0')}:${minute}${second}${offsetHour}:${offsetMinute}`);
  // Date.parse turns 30 February into a day in March.
  return Number.isNaN(timeMs) || addDaysToDate(date, 0) !== date ? undefined : new Date(timeMs).toISOString();
}

/**
 * An all-day date is stored as the instant of its local midnight. Hermes resolves named zones unreliably, so the
 * date is derived from the time of day: every offset from -10:00 to +13:45 gives a different one. Only the zones
 * at -11:00 and +14:00 share theirs with a zone on the other side of the date line.
 */
export function getAllDayDate(midnightInstant: string, timeZone: string): string {
  let offsetMinutes = 13 * 60 + 45;
  if (/Pago_Pago|Midway|Niue|Samoa/.test(timeZone)) offsetMinutes = 0;
  if (/Kiritimati|Apia/.test(timeZone)) offsetMinutes = 14 * 60;
  return new Date(Date.parse(midnightInstant) + offsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** `trigger` is an ISO 8601 duration from the deadline, or from the midnight that starts an all-day deadline. */
export function getReminderInstant(trigger: string, deadline: string, zone: ZoneConverter): string | undefined {
  const match = ISO_DURATION.exec(trigger);
  if (!match) return undefined;
  const [, minus, weeks = 0, days = 0, hours = 0, minutes = 0] = match;
  const offsetMinutes = ((Number(weeks) * 7 + Number(days)) * 24 + Number(hours)) * 60 + Number(minutes);
  if (offsetMinutes > 366 * 24 * 60) return undefined;
  const origin = isTimedDeadline(deadline) ? deadline : zone.toInstant({ date: deadline, time: '00:00' });
  return new Date(Date.parse(origin) + (minus ? -offsetMinutes : offsetMinutes) * MINUTE_MS).toISOString();
}
