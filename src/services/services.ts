import type { Accessibility } from './accessibility';
import type { BackgroundTask } from './backgroundTask';
import type { Billing } from './billing';
import type { DeviceCalendar } from './calendar';
import type { CaptureSources } from './captureSources';
import type { Clipboard } from './clipboard';
import type { Connectivity } from './connectivity';
import type { Dictation } from './dictation';
import type { Files } from './files';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { DeviceLocale } from './locale';
import type { Notifications } from './notifications';
import type { Push } from './push';
import type { SecureStorage, Storage } from './storage';
import type { TimePicker } from './timePicker';

/** Everything the app needs from the device. An entry point builds this and passes it to `App`. */
export interface Services {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  createUuid: () => string;
  storage: Storage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  haptics: Haptics;
  accessibility: Accessibility;
  TimePicker: TimePicker;
  clipboard: Clipboard;
  files: Files;
  dictation: Dictation;
  googleSignIn: GoogleSignIn;
  notifications: Notifications;
  push: Push;
  calendar: DeviceCalendar;
  captureSources: CaptureSources;
  backgroundTask: BackgroundTask;
  getLocale: () => DeviceLocale;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
  /** The factor that the app applies to font sizes itself. It is 1 where the system scales text. */
  textScale: number;
  /** Billing calls the server as the signed-in user, so it is created per session. */
  createBilling: (session: { token: string }) => Billing;
}
