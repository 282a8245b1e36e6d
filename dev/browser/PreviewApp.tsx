import { App } from '../../src/App';
import { DevMenu } from '../menu/DevMenu';
import type { DevSettingsStore } from '../settings';
import { BrowserMenuSections } from './BrowserMenuSections';
import { NotificationBanner } from './NotificationBanner';
import type { BrowserServices } from './services';

export function PreviewApp({ services, settings }: { services: BrowserServices; settings: DevSettingsStore }) {
  return (
    <>
      <App services={services} />
      <DevMenu services={services} settings={settings}>
        <BrowserMenuSections settings={settings} />
      </DevMenu>
      <NotificationBanner notifications={services.notifications} />
    </>
  );
}
