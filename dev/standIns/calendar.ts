import { v4 as createUuid } from 'uuid';

import type { CalendarEvent, DeviceCalendar } from '../../src/services/calendar';
import { createPermission, type DevSettingsStore } from '../settings';

export interface MemoryCalendar extends DeviceCalendar {
  listEvents(): CalendarEvent[];
}

export function createMemoryCalendar(settings: DevSettingsStore): MemoryCalendar {
  const events = new Map<string, CalendarEvent>();
  let currentCalendarId: string | undefined;

  function assertPermission() {
    const { calendarPermission } = settings.getState();
    if (calendarPermission !== 'granted') {
      throw new Error(`calendarPermission must be granted, received ${calendarPermission}`);
    }
  }

  return {
    ...createPermission(settings, 'calendarPermission'),
    hasCalendar: async (calendarId) => calendarId === currentCalendarId,
    async createCalendar() {
      assertPermission();
      currentCalendarId = createUuid();
      return currentCalendarId;
    },
    listAppCalendarIds: async () => (currentCalendarId === undefined ? [] : [currentCalendarId]),
    async deleteCalendar(calendarId) {
      assertPermission();
      if (calendarId !== currentCalendarId) return;
      currentCalendarId = undefined;
      events.clear();
    },
    async saveEvent(calendarId, event, eventId) {
      assertPermission();
      if (calendarId !== currentCalendarId) throw new Error(`calendarId ${calendarId} does not exist`);
      const savedEventId = eventId !== undefined && events.has(eventId) ? eventId : createUuid();
      events.set(savedEventId, event);
      return savedEventId;
    },
    async deleteEvent(eventId) {
      assertPermission();
      events.delete(eventId);
    },
    listEvents: () => [...events.values()],
  };
}
