import { LIMITS } from '@daymark/domain';

import { defineRoute, type Route, SerializedJson } from '../http/defineRoute';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { pullQuerySchema, pullResponseSchema, pushRequestSchema, pushResponseSchema } from './schemas';

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    summary: 'Apply a client’s pending changes, each exactly once',
    auth: 'user',
    body: pushRequestSchema,
    maxBodyBytes: LIMITS.pushBytes,
    response: pushResponseSchema,
    errors: { 413: `More than ${LIMITS.pushChangeCount} changes or ${LIMITS.pushBytes} bytes` },
    handle: ({ session, body }, dependencies) => pushChanges(dependencies, session, body),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    summary: 'Read the records and removals after a cursor, optionally waiting for some',
    auth: 'user',
    query: pullQuerySchema,
    response: pullResponseSchema,
    async handle({ session, query, response }, dependencies) {
      const onDisconnect = (listener: () => void) => response.once('close', listener);
      return new SerializedJson(await pullChanges(dependencies, session, query, onDisconnect));
    },
  }),
];
