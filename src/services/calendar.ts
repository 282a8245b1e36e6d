import type { PermissionStatus } from './permission';

export type CalendarEvent = { title: string; notes: string } & (
  { isAllDay: true; /** `YYYY-MM-DD` */ date: string } | { isAllDay: false; startAt: string; endAt: string }
);

/** The app's own calendar on the device. No other calendar is read or changed. */
export interface DeviceCalendar {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  hasCalendar(calendarId: string): Promise<boolean>;
  /** Resolves to the id of a new, empty calendar. */
  createCalendar(): Promise<string>;
  /** The calendars that the app created, in any installation and on any device of the same calendar account. */
  listAppCalendarIds(): Promise<string[]>;
  /** Deletes the calendar with its events. Does nothing when it no longer exists. */
  deleteCalendar(calendarId: string): Promise<void>;
  /** Updates the event `eventId`, or creates one if there is none. Resolves to the event's id. */
  saveEvent(calendarId: string, event: CalendarEvent, eventId?: string): Promise<string>;
  /** Does nothing when the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}
