import { createDevSettingsStore, type DevSettingsStore } from '../settings';

const STORAGE_KEY = 'daymark-dev-settings';

/** Persists in `localStorage`, except `isDevMenuOpen`, and `isOnline`, which follows the browser. */
export function loadBrowserSettings(): DevSettingsStore {
  const storedSettings = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  const settings = createDevSettingsStore({ isOnline: navigator.onLine, ...storedSettings });

  settings.subscribe(({ isOnline, isDevMenuOpen, ...persistedSettings }) => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(persistedSettings));
  });
  settings.subscribe((current, previous) => {
    const hasPermissionChanged =
      current.notificationPermission !== previous.notificationPermission ||
      current.calendarPermission !== previous.calendarPermission;
    // On a phone, the app returns to the foreground after a permission changes.
    if (hasPermissionChanged) document.dispatchEvent(new Event('visibilitychange'));
  });
  window.addEventListener('online', () => settings.setState({ isOnline: true }));
  window.addEventListener('offline', () => settings.setState({ isOnline: false }));
  return settings;
}
