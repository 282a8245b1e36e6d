import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { getDeviceLocale } from './locale';

/**
 * Hermes caches the UTC offset for the lifetime of the runtime, and React Native does not reset that cache
 * (facebook/hermes#1751). Without a new runtime, `Date` stays in the previous time zone after a journey.
 */
export function reloadOnTimeZoneChange(): void {
  const initialTimeZone = getDeviceLocale().timeZone;
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getDeviceLocale().timeZone !== initialTimeZone) void reloadAppAsync('Time zone changed');
  });
}
