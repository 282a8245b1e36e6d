import { getCalendars } from 'expo-localization';

/** The first day of a displayed week on this device, as an ISO weekday. */
export function getFirstWeekday(): number {
  // expo-localization counts from Sunday as 1.
  const sundayBasedWeekday = getCalendars()[0].firstWeekday ?? 2;
  return sundayBasedWeekday - 1 || 7;
}
