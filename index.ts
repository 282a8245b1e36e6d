import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createStorelessBilling } from './src/api/storelessBilling';
import { App } from './src/App';
import { getApiUrl } from './src/services/native/apiUrl';
import { createNativeServices } from './src/services/native/nativeServices';
import { reloadOnTimeZoneChange } from './src/services/native/timeZoneChange';
import { PUSH_WITHOUT_TRANSPORT } from './src/services/push';
import type { Services } from './src/services/services';
import { getDeviceRuntime } from './src/store/device/DeviceRuntime';

const nativeServices = createNativeServices(getApiUrl());
const services: Services = {
  ...nativeServices,
  push: PUSH_WITHOUT_TRANSPORT,
  createBilling: ({ token }) => createStorelessBilling(nativeServices, token),
};

// The system can run a background task or a notification action without mounting a screen.
getDeviceRuntime(services);
reloadOnTimeZoneChange();

registerRootComponent(() => createElement(App, { services }));
