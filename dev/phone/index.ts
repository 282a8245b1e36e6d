import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/native/nativeServices';
import type { Services } from '../../src/services/services';
import { getDeviceRuntime } from '../../src/store/device/DeviceRuntime';
import { DevMenu } from '../menu/DevMenu';
import { createDevSettingsStore, getDevApiUrl } from '../settings';
import { createFakeBilling, createFakePush } from '../standIns/devServer';

const settings = createDevSettingsStore();
const nativeServices = createNativeServices(getDevApiUrl(settings));
const services: Services = {
  ...nativeServices,
  push: createFakePush(nativeServices, nativeServices.createUuid()),
  createBilling: ({ token }) => createFakeBilling(nativeServices, settings, token),
};
getDeviceRuntime(services);

registerRootComponent(() => createElement(App, { services }, createElement(DevMenu, { services, settings })));
