import { addDaysToDate } from '@daymark/domain';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent, DeviceCalendar } from '../calendar';
import { getDeviceLocale } from './locale';
import { toPermissionStatus } from './permission';

const CALENDAR_TITLE = 'Daymark';
const CALENDAR_COLOR = '#0C8A80';

function getCalendarSource() {
  if (Platform.OS === 'android') {
    return {
      name: CALENDAR_TITLE,
      ownerAccount: CALENDAR_TITLE,
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      source: { name: CALENDAR_TITLE, type: Calendar.SourceType.LOCAL, isLocalAccount: true },
    };
  }
  // iOS hides local calendars while iCloud is on, and a Google account refuses new calendars.
  const sources = Calendar.getSourcesSync();
  const source =
    sources.find(({ type, name }) => type === Calendar.SourceType.CALDAV && name === 'iCloud') ??
    sources.find(({ type }) => type === Calendar.SourceType.LOCAL);
  return { sourceId: source?.id };
}

function getEventTimes(event: CalendarEvent) {
  const { timeZone } = getDeviceLocale();
  if (!event.isAllDay) return { startDate: new Date(event.startAt), endDate: new Date(event.endAt), timeZone };
  // Android stores an all-day event from one UTC midnight to the next; iOS reads the local date of each end.
  if (Platform.OS === 'android') {
    return { startDate: new Date(event.date), endDate: new Date(addDaysToDate(event.date, 1)), timeZone: 'UTC' };
  }
  const localNoon = new Date(`${event.date}T12:00:00`);
  return { startDate: localNoon, endDate: localNoon };
}

/** The lookup of a missing event rejects on both platforms, with a different error on each. */
function findEvent(eventId: string): Promise<Calendar.ExpoCalendarEvent | undefined> {
  return Calendar.ExpoCalendarEvent.get(eventId).catch(() => undefined);
}

const listCalendars = () => Calendar.getCalendars(Calendar.EntityTypes.EVENT);

/** The colour and the Android account tell the app's calendar from one that the user gave the same title. */
function isAppCalendar({ title, color, ownerAccount }: Calendar.ExpoCalendar): boolean {
  if (Platform.OS === 'android') return ownerAccount === CALENDAR_TITLE;
  return title === CALENDAR_TITLE && color?.toUpperCase() === CALENDAR_COLOR;
}

export const calendar: DeviceCalendar = {
  getPermission: async () => toPermissionStatus(await Calendar.getCalendarPermissions()),
  requestPermission: async () => toPermissionStatus(await Calendar.requestCalendarPermissions()),
  hasCalendar: async (calendarId) => (await listCalendars()).some(({ id }) => id === calendarId),
  async createCalendar() {
    const { id } = await Calendar.createCalendar({
      title: CALENDAR_TITLE,
      color: CALENDAR_COLOR,
      entityType: Calendar.EntityTypes.EVENT,
      ...getCalendarSource(),
    });
    return id;
  },
  listAppCalendarIds: async () => (await listCalendars()).filter(isAppCalendar).map(({ id }) => id),
  deleteCalendar: async (calendarId) => (await listCalendars()).find(({ id }) => id === calendarId)?.delete(),
  async saveEvent(calendarId, event, eventId) {
    // An update clears the fields that it omits, so both paths write all of them.
    const details = { title: event.title, notes: event.notes, allDay: event.isAllDay, ...getEventTimes(event) };
    const existingEvent = eventId === undefined ? undefined : await findEvent(eventId);
    if (!existingEvent) return (await (await Calendar.ExpoCalendar.get(calendarId)).createEvent(details)).id;
    await existingEvent.update(details);
    return existingEvent.id;
  },
  deleteEvent: async (eventId) => (await findEvent(eventId))?.delete(),
};
