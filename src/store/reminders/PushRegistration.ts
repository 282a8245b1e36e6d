import { sendRequest } from '../../api/request';
import type { Push } from '../../services/push';
import { createSerialTask } from '../device/serialTask';
import type { Workspace } from '../workspace';

/** Sign-out also works offline, so it does not wait long for the server. */
const REMOVAL_TIMEOUT_MS = 3000;

/** This device's push token on the server, for one session. */
export class PushRegistration {
  /** Does nothing once it has succeeded, so it can be called again to retry. */
  readonly registerToken = createSerialTask(() => this.sendToken());
  private registeredToken: string | undefined;

  constructor(
    private readonly push: Push,
    private readonly workspace: Workspace,
  ) {}

  async removeToken(): Promise<void> {
    const token = this.registeredToken;
    if (token === undefined) return;
    await sendRequest((signal) => this.workspace.api.DELETE('/push-tokens', { body: { token }, signal }), {
      timeoutMs: REMOVAL_TIMEOUT_MS,
    });
  }

  private async sendToken(): Promise<void> {
    if (this.registeredToken !== undefined || !this.workspace.store.getState().isOnline) return;
    const token = await this.push.registerDevice();
    if (token === null) return;
    await sendRequest((signal) => this.workspace.api.POST('/push-tokens', { body: { token }, signal }));
    this.registeredToken = token;
  }
}
