import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { getDeviceRuntime } from '../src/store/device/DeviceRuntime';
import { createStandInWatchServices } from '../watch/dev/services';
import { WatchPreview } from '../watch/dev/WatchPreview';
import { createDevControls } from './browser/controls';
import { PreviewApp } from './browser/PreviewApp';
import { createBrowserServices } from './browser/services';
import { loadBrowserSettings } from './browser/settings';

const settings = loadBrowserSettings();
const services = createBrowserServices(settings);
window.daymarkDev = createDevControls(settings, services);

const watchShape = new URLSearchParams(location.search).get('watch');
if (watchShape === null) {
  getDeviceRuntime(services);
  registerRootComponent(() => createElement(PreviewApp, { services, settings }));
} else {
  const watchServices = createStandInWatchServices(services, settings, watchShape !== 'square');
  registerRootComponent(() => createElement(WatchPreview, { services: watchServices }));
}
