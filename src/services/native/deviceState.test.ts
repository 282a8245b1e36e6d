import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createNetInfoConnectivity } from './connectivity';
import { getDeviceLocale } from './locale';
import { reloadOnTimeZoneChange } from './timeZoneChange';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function enterForeground(): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
}

describe('connectivity', () => {
  it('checks the connection again on return to the foreground', () => {
    createNetInfoConnectivity('http://api.test');

    enterForeground();

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it('checks reachability against the app’s own server', () => {
    createNetInfoConnectivity('http://api.test');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'http://api.test/health' }),
    );
  });

  it.each([
    { isConnected: true, isInternetReachable: null, isOnline: true },
    { isConnected: true, isInternetReachable: false, isOnline: false },
    { isConnected: false, isInternetReachable: null, isOnline: false },
  ])('maps %j', ({ isOnline, ...state }) => {
    const listener = jest.fn();
    createNetInfoConnectivity('http://api.test').subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });
});

describe('locale', () => {
  it.each([
    [1, 7],
    [2, 1],
    [7, 6],
    [null, 1],
  ])('converts the first weekday %s to the ISO weekday %s', (firstWeekday, isoWeekday) => {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ calendar: null, firstWeekday, uses24hourClock: true, timeZone: 'UTC' }]);

    expect(getDeviceLocale().firstWeekday).toBe(isoWeekday);
  });
});

describe('return to the foreground after a launch in Europe/London', () => {
  function setTimeZone(timeZone: string): void {
    jest.mocked(getCalendars).mockReturnValue([{ calendar: null, firstWeekday: 2, uses24hourClock: true, timeZone }]);
  }

  it.each([
    ['Europe/London', 0],
    ['Asia/Tokyo', 1],
  ])('in %s reloads the runtime %i times', (timeZone, reloadCount) => {
    setTimeZone('Europe/London');
    reloadOnTimeZoneChange();
    setTimeZone(timeZone);

    enterForeground();

    expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
  });
});
