import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Dimensions, Platform } from 'react-native';

import { getApiUrl } from '../src/services/native/apiUrl';
import { createNetInfoConnectivity } from '../src/services/native/connectivity';
import { haptics } from '../src/services/native/haptics';
import { getDeviceLocale } from '../src/services/native/locale';
import { createMmkvStorage, secureStorage } from '../src/services/native/storage';
import { reloadOnTimeZoneChange } from '../src/services/native/timeZoneChange';
import { recognizeSpeech } from './src/native/speech';
import type { WatchServices } from './src/services';
import { WatchApp } from './src/WatchApp';

const apiUrl = getApiUrl();
const { width, height } = Dimensions.get('screen');

const services: WatchServices = {
  apiUrl,
  fetch: (request) => fetch(request),
  createUuid: randomUUID,
  storage: createMmkvStorage(),
  secureStorage,
  connectivity: createNetInfoConnectivity(apiUrl),
  haptics,
  getLocale: getDeviceLocale,
  deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'Watch',
  // React Native does not report the screen's shape, and the round layout also fits a square.
  isScreenRound: width === height,
  recognizeSpeech,
};

reloadOnTimeZoneChange();

registerRootComponent(() => createElement(WatchApp, { services }));
