import { LIMITS } from '@daymark/domain';

import { defineRoute, type Route, SerializedJson } from '../http/defineRoute';
import { parsePush } from './parsePush';
import { pullChanges } from './pull';
import { pullQuerySchema, pullResponseSchema, pushRequestSchema, pushResponseSchema } from './schemas';
import { serializePage } from './serializePage';

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    summary: 'Apply a client’s pending changes, each exactly once',
    auth: 'user',
    isSessionVerifiedByHandler: true,
    body: pushRequestSchema,
    maxBodyBytes: LIMITS.pushBytes,
    response: pushResponseSchema,
    errors: { 413: `More than ${LIMITS.pushChangeCount} changes or ${LIMITS.pushBytes} bytes` },
    handle: ({ session, body }, { pushQueue }) => pushQueue.submit(parsePush(session, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    summary: 'Read the records and removals after a cursor, optionally waiting for some',
    auth: 'user',
    isSessionVerifiedByHandler: true,
    query: pullQuerySchema,
    response: pullResponseSchema,
    async handle({ session, query, response }, dependencies) {
      const onDisconnect = (listener: () => void) => response.once('close', listener);
      const page = await pullChanges(dependencies, session, query, onDisconnect);
      return new SerializedJson(serializePage(page, dependencies.clock.now()));
    },
  }),
];
