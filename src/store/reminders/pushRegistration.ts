import { sendRequest } from '../../api/request';
import type { Push } from '../../services/push';
import { createSerialTask } from '../device/serialTask';
import type { Workspace } from '../workspace';

/**
 * Returns a function that sends this device's push token, and does nothing once that has succeeded. The server drops
 * the token with the session.
 */
export function createPushRegistration(push: Push, workspace: Workspace): () => Promise<void> {
  let isRegistered = false;

  return createSerialTask(async () => {
    if (isRegistered || !workspace.store.getState().isOnline) return;
    const token = await push.registerDevice();
    if (token !== null) await sendRequest((signal) => workspace.api.POST('/push-tokens', { body: { token }, signal }));
    isRegistered = true;
  });
}
