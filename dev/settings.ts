import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../src/services/permission';

export interface DevSettings {
  /** Overrides `EXPO_PUBLIC_API_URL`. Read at start-up. */
  apiUrl: string | null;
  /** Shows the handle that opens the dev menu. */
  isDevMenuVisible: boolean;
  isDevMenuOpen: boolean;
  isOnline: boolean;
  /** Read at start-up. */
  textScale: number;
  /** A request changes an `undetermined` permission to `granted`. */
  notificationPermission: PermissionStatus;
  calendarPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  billingOutcome: 'succeed' | 'fail' | 'cancel' | 'slow';
  /** `listen` delivers the transcript and then waits for `stopListening`. */
  dictationOutcome: 'transcribe' | 'listen' | 'no_speech' | 'unavailable';
  dictationTranscript: string;
  /** The Google account that signs in; `null` cancels the sign-in. */
  googleEmail: string | null;
}

export type DevSettingsStore = StoreApi<DevSettings>;

const DEFAULT_DEV_SETTINGS: DevSettings = {
  apiUrl: null,
  isDevMenuVisible: true,
  isDevMenuOpen: false,
  isOnline: true,
  textScale: 1,
  notificationPermission: 'undetermined',
  calendarPermission: 'undetermined',
  microphonePermission: 'undetermined',
  cameraPermission: 'undetermined',
  billingOutcome: 'succeed',
  dictationOutcome: 'transcribe',
  dictationTranscript: 'Call the bank tomorrow at 3pm',
  googleEmail: 'google.user@example.com',
};

export function createDevSettingsStore(overrides: Partial<DevSettings> = {}): DevSettingsStore {
  return createStore(() => ({ ...DEFAULT_DEV_SETTINGS, ...overrides }));
}

export function getDevApiUrl(settings: DevSettingsStore): string {
  return settings.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
}

type PermissionSetting = Extract<keyof DevSettings, `${string}Permission`>;

export function createPermission(settings: DevSettingsStore, name: PermissionSetting) {
  return {
    getPermission: async () => settings.getState()[name],
    async requestPermission() {
      if (settings.getState()[name] === 'undetermined') settings.setState({ [name]: 'granted' });
      return settings.getState()[name];
    },
  };
}
