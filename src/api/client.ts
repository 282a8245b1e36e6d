import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '../services/services';
import type { paths } from './generated/schema';

export type ApiClient = Client<paths>;

export interface ApiSession {
  token: string;
  /** Called when the server answers 401. */
  onUnauthorized: () => void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient(services: Pick<Services, 'apiUrl' | 'fetch'>, session?: ApiSession): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiUrl,
    headers: session && getAuthorizationHeaders(session.token),
    async fetch(request) {
      const response = await services.fetch(request);
      if (response.status === 401) session?.onUnauthorized();
      return response;
    },
  });
}
