import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { Services } from '../services';
import { accessibility } from './accessibility';
import { backgroundTask } from './backgroundTask';
import { calendar } from './calendar';
import { listQueuedCaptures, removeQueuedCapture } from './captureQueue';
import { createNetInfoConnectivity } from './connectivity';
import { dictation } from './dictation';
import { files } from './files';
import { createGoogleSignIn } from './googleSignIn';
import { haptics } from './haptics';
import { createLinkSource } from './links';
import { getDeviceLocale } from './locale';
import { createNotifeeNotifications } from './notifications';
import { createMmkvStorage, secureStorage } from './storage';
import { SystemTimePicker } from './SystemTimePicker';

/** Every service that the phone provides. Billing and push have no vendor, so the entry point chooses them. */
export function createNativeServices(apiUrl: string): Omit<Services, 'createBilling' | 'push'> {
  const storage = createMmkvStorage();

  return {
    apiUrl,
    fetch: (request) => fetch(request),
    createUuid: randomUUID,
    storage,
    secureStorage,
    connectivity: createNetInfoConnectivity(apiUrl),
    haptics,
    accessibility,
    TimePicker: SystemTimePicker,
    clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
    files,
    dictation,
    googleSignIn: createGoogleSignIn(
      Platform.select({
        ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      }),
    ),
    notifications: createNotifeeNotifications(storage.openStore('notifications')),
    calendar,
    captureSources: { subscribeToLinks: createLinkSource(), listQueuedCaptures, removeQueuedCapture },
    backgroundTask,
    getLocale: getDeviceLocale,
    openSystemSettings: () => Linking.openSettings(),
    textScale: 1,
  };
}
