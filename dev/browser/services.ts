import { v4 as createUuid } from 'uuid';

import type { DeviceLocale } from '../../src/services/locale';
import type { Services } from '../../src/services/services';
import { type DevSettingsStore, getDevApiUrl } from '../settings';
import { ACCESSIBILITY_WITHOUT_SCREEN_READER } from '../standIns/accessibility';
import { createManualBackgroundTask } from '../standIns/backgroundTask';
import { createMemoryCalendar } from '../standIns/calendar';
import { createMemoryCaptureSources } from '../standIns/captureSources';
import { createFakeBilling, createFakeGoogleSignIn, createFakePush } from '../standIns/devServer';
import { createScriptedDictation } from '../standIns/dictation';
import { createSwitchedConnectivity, createSwitchedFetch } from '../standIns/network';
import { createMemoryNotifications } from '../standIns/notifications';
import { createSecureStorage } from '../standIns/storage';
import { createBrowserFiles } from './files';
import { InputTimePicker } from './InputTimePicker';
import { openLocalStorageStore } from './storage';

const DICTATION_WORD_INTERVAL_MS = 250;
const ALARM_INTERVAL_MS = 500;

export type BrowserServices = ReturnType<typeof createBrowserServices>;

function getBrowserLocale(): DeviceLocale {
  const { locale, hour12, timeZone } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const intlLocale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(locale);
  return {
    languageTag: locale,
    firstWeekday: intlLocale.getWeekInfo?.().firstDay ?? 1,
    uses24HourClock: !hour12,
    timeZone,
  };
}

export function createBrowserServices(settings: DevSettingsStore) {
  const server = { apiUrl: getDevApiUrl(settings), fetch: createSwitchedFetch(settings, (request) => fetch(request)) };

  const notifications = createMemoryNotifications(settings);
  setInterval(() => notifications.deliverDueNotifications(), ALARM_INTERVAL_MS);

  const captureSources = createMemoryCaptureSources();
  const launchUrl = new URLSearchParams(location.search).get('link');
  if (launchUrl) captureSources.openLink(launchUrl);

  return {
    ...server,
    createUuid: () => createUuid(),
    storage: { openStore: openLocalStorageStore },
    secureStorage: createSecureStorage(openLocalStorageStore('secure')),
    connectivity: createSwitchedConnectivity(settings),
    haptics: { playFeedback: () => {} },
    accessibility: ACCESSIBILITY_WITHOUT_SCREEN_READER,
    TimePicker: InputTimePicker,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    files: createBrowserFiles(settings, server.fetch),
    dictation: createScriptedDictation(settings, DICTATION_WORD_INTERVAL_MS),
    googleSignIn: createFakeGoogleSignIn(server, settings),
    notifications,
    push: createFakePush(server, createUuid()),
    calendar: createMemoryCalendar(settings),
    captureSources,
    backgroundTask: createManualBackgroundTask(),
    getLocale: getBrowserLocale,
    openSystemSettings: async () => settings.setState({ isDevMenuOpen: true }),
    textScale: settings.getState().textScale,
    createBilling: ({ token }) => createFakeBilling(server, settings, token),
  } satisfies Services;
}
