import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  ExpoCalendar: { get: jest.fn() },
  ExpoCalendarEvent: { get: jest.fn() },
}));
jest.mock('./locale', () => ({ getDeviceLocale: () => ({ timeZone: 'Europe/London' }) }));

const EVENT = { title: 'Call supplier', notes: 'Link', isAllDay: true, date: '2027-01-11' } as const;
const createEvent = jest.fn(async () => ({ id: 'new-event' }));
const getEvent = Calendar.ExpoCalendarEvent.get as jest.Mock;

beforeEach(() => {
  jest.clearAllMocks();
  (Calendar.ExpoCalendar.get as jest.Mock).mockResolvedValue({ createEvent });
});

it('writes an all-day event in the platform’s convention', async () => {
  await calendar.saveEvent('calendar-1', EVENT);

  expect(createEvent).toHaveBeenCalledWith(
    expect.objectContaining(
      Platform.OS === 'android'
        ? {
            allDay: true,
            startDate: new Date('2027-01-11T00:00Z'),
            endDate: new Date('2027-01-12T00:00Z'),
            timeZone: 'UTC',
          }
        : { allDay: true, startDate: new Date(2027, 0, 11, 12), endDate: new Date(2027, 0, 11, 12) },
    ),
  );
});

it('writes every field on an update', async () => {
  const update = jest.fn();
  getEvent.mockResolvedValue({ id: 'event-1', update });

  await calendar.saveEvent('calendar-1', EVENT, 'event-1');

  expect(update).toHaveBeenCalledWith(expect.objectContaining({ title: 'Call supplier', notes: 'Link', allDay: true }));
});

it('creates an event again after the user deleted it', async () => {
  getEvent.mockRejectedValue(new Error('Event with id event-1 could not be found'));

  expect(await calendar.saveEvent('calendar-1', EVENT, 'event-1')).toBe('new-event');
});

it('lists the app’s calendar, and not the user’s calendar of the same name', async () => {
  (Calendar.getCalendars as jest.Mock).mockResolvedValue([
    { id: 'app', title: 'Daymark', color: '#0C8A80', ownerAccount: 'Daymark' },
    { id: 'personal', title: 'Daymark', color: '#FF0000', ownerAccount: 'ada@example.com' },
  ]);

  expect(await calendar.listAppCalendarIds()).toEqual(['app']);
});
