import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../locale';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag }] = getLocales();
  const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
  return {
    languageTag,
    // expo-localization numbers the days from Sunday.
    firstWeekday: firstWeekday === Weekday.SUNDAY ? 7 : (firstWeekday ?? Weekday.MONDAY) - 1,
    uses24HourClock: uses24hourClock ?? false,
    timeZone: timeZone ?? 'UTC',
  };
}
