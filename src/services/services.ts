import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Connectivity } from './connectivity';
import type { Dictation } from './dictation';
import type { Files } from './files';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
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
  TimePicker: TimePicker;
  clipboard: Clipboard;
  files: Files;
  dictation: Dictation;
  googleSignIn: GoogleSignIn;
  /** Billing calls the server as the signed-in user, so it is created per session. */
  createBilling: (session: { token: string }) => Billing;
}
