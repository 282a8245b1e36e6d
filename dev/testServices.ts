import { v4 as createUuid } from 'uuid';

import type { Services } from '../src/services/services';
import { createDevSettingsStore, type DevSettings } from './settings';
import { ACCESSIBILITY_WITHOUT_SCREEN_READER } from './standIns/accessibility';
import { createManualBackgroundTask } from './standIns/backgroundTask';
import { createMemoryBilling, createSwitchedBilling } from './standIns/billing';
import { createMemoryCalendar } from './standIns/calendar';
import { createMemoryCaptureSources } from './standIns/captureSources';
import { createScriptedDictation } from './standIns/dictation';
import { createMemoryFiles } from './standIns/files';
import { createSwitchedConnectivity, createSwitchedFetch } from './standIns/network';
import { createMemoryNotifications } from './standIns/notifications';
import { createMemoryPush } from './standIns/push';
import { createMemoryStorage, createMemoryStore, createSecureStorage } from './standIns/storage';

interface TestServicesOptions extends Partial<Pick<Services, 'apiUrl' | 'fetch' | 'TimePicker'>> {
  settings?: Partial<DevSettings>;
}

export type TestServices = ReturnType<typeof createTestServices>;

async function rejectRequest(request: Request): Promise<Response> {
  throw new TypeError(`createTestServices received no fetch option to answer ${request.url}`);
}

/** One device held in memory, with the controls that tests need. It imports neither React Native nor a browser API. */
export function createTestServices(options: TestServicesOptions = {}) {
  const settings = createDevSettingsStore(options.settings);
  const fetch = createSwitchedFetch(settings, options.fetch ?? rejectRequest);
  const billing = createSwitchedBilling(settings, createMemoryBilling());
  const copiedTexts: string[] = [];

  const services = {
    apiUrl: options.apiUrl ?? 'http://api.test',
    fetch,
    createUuid: () => createUuid(),
    storage: createMemoryStorage(),
    secureStorage: createSecureStorage(createMemoryStore()),
    connectivity: createSwitchedConnectivity(settings),
    haptics: { playFeedback: () => {} },
    accessibility: ACCESSIBILITY_WITHOUT_SCREEN_READER,
    TimePicker: options.TimePicker ?? (() => null),
    clipboard: { copyText: async (text: string) => void copiedTexts.push(text) },
    files: createMemoryFiles(settings, fetch),
    dictation: createScriptedDictation(settings, 0),
    googleSignIn: { isConfigured: true, requestIdToken: async () => settings.getState().googleEmail },
    notifications: createMemoryNotifications(settings),
    push: createMemoryPush(null),
    calendar: createMemoryCalendar(settings),
    captureSources: createMemoryCaptureSources(),
    backgroundTask: createManualBackgroundTask(),
    getLocale: () => ({
      languageTag: 'en-GB',
      firstWeekday: 1,
      uses24HourClock: true,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    openSystemSettings: async () => {},
    textScale: 1,
    createBilling: () => billing,
  } satisfies Services;

  return { ...services, settings, copiedTexts };
}
