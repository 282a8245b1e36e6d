export interface DeviceLocale {
  /** BCP 47, for `Intl` formatters. */
  languageTag: string;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  /** IANA name. */
  timeZone: string;
}
