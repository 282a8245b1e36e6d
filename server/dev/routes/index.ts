import { emailSchema, instantSchema } from '@daymark/domain';
import { z } from 'zod';

import { defineRoute, type Route } from '../../src/http/defineRoute';
import type { StandIns } from '../standInDependencies';
import { createBillingRoutes } from './billing';
import { createMailboxRoutes } from './mailbox';

/** The routes that control the stand-ins. */
export function createDevRoutes({ mailbox, store, google, pushRecorder, setTime }: StandIns): Route[] {
  return [
    ...createMailboxRoutes(mailbox),
    ...createBillingRoutes(store),
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      summary: 'Set the clock, which keeps running',
      auth: 'none',
      body: z.object({ now: instantSchema }),
      handle: ({ body }) => setTime(body.now),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/google/id-token',
      summary: 'Issue an ID token that this server accepts as Google’s',
      auth: 'none',
      body: z.object({ email: emailSchema, name: z.string().optional() }),
      response: z.object({ idToken: z.string() }),
      handle: async ({ body }) => ({ idToken: await google.createIdToken(body) }),
    }),
    defineRoute({
      method: 'get',
      path: '/dev/pushes',
      summary: 'List the pushes sent to a push token, oldest first',
      auth: 'none',
      query: z.object({ token: z.string() }),
      response: z.unknown(),
      handle: async ({ query }) => ({
        pushes: pushRecorder.notifications.filter(({ pushTokens }) => pushTokens.includes(query.token)),
      }),
    }),
  ];
}
