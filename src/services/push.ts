import type { PushMessage } from '@daymark/domain';

export interface Push {
  /** Resolves to this device's push token, or to `null` when the build has no push transport. */
  registerDevice(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}

/** For a build without a push transport: a device learns of reminders by sync and schedules them itself. */
export const PUSH_WITHOUT_TRANSPORT: Push = {
  registerDevice: async () => null,
  onReceive: () => () => {},
};
