import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { getDeviceRuntime } from '../src/store/device/DeviceRuntime';
import { createDevControls } from './browser/controls';
import { PreviewApp } from './browser/PreviewApp';
import { createBrowserServices } from './browser/services';
import { loadBrowserSettings } from './browser/settings';

const settings = loadBrowserSettings();
const services = createBrowserServices(settings);
getDeviceRuntime(services);
window.daymarkDev = createDevControls(settings, services);

registerRootComponent(() => createElement(PreviewApp, { services, settings }));
