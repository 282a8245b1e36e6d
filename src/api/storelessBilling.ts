import type { Billing } from '../services/billing';
import type { Services } from '../services/services';
import { createApiClient } from './client';
import { sendRequest } from './request';

/** Reads plans and status from the server, and sells nothing. A store adapter replaces the other two methods. */
export function createStorelessBilling(server: Pick<Services, 'apiUrl' | 'fetch'>, token: string): Billing {
  // The workspace's own requests meet the same 401 and end the session.
  const api = createApiClient(server, { token, onUnauthorized: () => {} });
  return {
    getPlans: async () => (await sendRequest((signal) => api.GET('/billing/plans', { signal }))).offers,
    getStatus: () => sendRequest((signal) => api.GET('/billing/status', { signal })),
    purchasePlan: async () => 'store_unavailable',
    restorePurchases: async () => 'store_unavailable',
  };
}
