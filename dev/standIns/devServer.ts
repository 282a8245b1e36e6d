import type { PushMessage } from '@daymark/domain';

import { getAuthorizationHeaders } from '../../src/api/client';
import { sendRequest } from '../../src/api/request';
import { createStorelessBilling } from '../../src/api/storelessBilling';
import type { Billing } from '../../src/services/billing';
import type { GoogleSignIn } from '../../src/services/googleSignIn';
import type { Push } from '../../src/services/push';
import type { Services } from '../../src/services/services';
import type { DevSettingsStore } from '../settings';
import { createSwitchedBilling } from './billing';

type Server = Pick<Services, 'apiUrl' | 'fetch'>;

const PUSH_POLL_INTERVAL_MS = 2000;

/** The `/dev` routes are not in the OpenAPI file, so the typed client cannot call them. */
function requestJson<Body>(server: Server, path: string, options: { token?: string; body?: object } = {}) {
  const { token, body } = options;
  return sendRequest<Body>(async (signal) => {
    const headers = { 'Content-Type': 'application/json', ...(token && getAuthorizationHeaders(token)) };
    const method = body ? 'POST' : 'GET';
    const response = await server.fetch(
      new Request(server.apiUrl + path, { method, headers, signal, body: JSON.stringify(body) }),
    );
    const data = JSON.parse((await response.text()) || '{}');
    return { data, error: data, response };
  });
}

/** A store whose purchases the development server accepts. */
export function createFakeBilling(server: Server, settings: DevSettingsStore, token: string): Billing {
  return createSwitchedBilling(settings, {
    ...createStorelessBilling(server, token),
    async purchasePlan(planId, period, seatCount) {
      await requestJson(server, '/dev/billing/purchase', { token, body: { planId, period, seatCount } });
      return 'purchased';
    },
    async restorePurchases() {
      const { isRestored } = await requestJson<{ isRestored: boolean }>(server, '/dev/billing/restore', {
        token,
        body: {},
      });
      return isRestored ? 'restored' : 'nothing_to_restore';
    },
  });
}

/** Signs in as `googleEmail` with an ID token from the development server's key set. */
export function createFakeGoogleSignIn(server: Server, settings: DevSettingsStore): GoogleSignIn {
  return {
    isConfigured: true,
    async requestIdToken() {
      const email = settings.getState().googleEmail;
      if (email === null) return null;
      return (await requestJson<{ idToken: string }>(server, '/dev/google/id-token', { body: { email } })).idToken;
    },
  };
}

/** Polls for the messages that the development server recorded for `pushToken`, which must be new at each launch. */
export function createFakePush(server: Server, pushToken: string): Push {
  let receivedCount = 0;

  async function receiveMessages(listener: (message: PushMessage) => void) {
    const { pushes } = await requestJson<{ pushes: PushMessage[] }>(server, `/dev/pushes?token=${pushToken}`);
    pushes.slice(receivedCount).forEach(listener);
    receivedCount = Math.max(receivedCount, pushes.length);
  }

  return {
    registerDevice: async () => pushToken,
    onReceive(listener) {
      // After a failed poll, the next one delivers the same messages.
      const timer = setInterval(() => receiveMessages(listener).catch(() => {}), PUSH_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
