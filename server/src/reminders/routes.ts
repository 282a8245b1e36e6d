import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { pushTokens } from './tables';

const registerPushTokenRoute = defineRoute({
  method: 'post',
  path: '/push-tokens',
  summary: 'Set the push token of this device',
  auth: 'user',
  body: z.object({ token: z.string().regex(/^[!-~]{1,1024}$/, 'token must be 1 to 1024 printable ASCII characters') }),
  handle: ({ body: { token }, session }, dependencies) =>
    runInTransaction(dependencies, async ({ db }) => {
      // A device that signed out offline still has its token under the previous user's session.
      await db.delete(pushTokens).where(eq(pushTokens.token, token));
      await db
        .insert(pushTokens)
        .values({ sessionId: session.id, token })
        .onConflictDoUpdate({ target: pushTokens.sessionId, set: { token } });
    }),
});

const deletePushTokenRoute = defineRoute({
  method: 'delete',
  path: '/push-tokens',
  summary: 'Stop pushes to this device',
  auth: 'user',
  async handle({ session }, { db }) {
    await db.delete(pushTokens).where(eq(pushTokens.sessionId, session.id));
  },
});

export const reminderRoutes: Route[] = [registerPushTokenRoute, deletePushTokenRoute];
