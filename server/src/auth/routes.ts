import { displayNameSchema, emailSchema, newPasswordSchema, timeZoneSchema } from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { createUser } from '../account/createUser';
import { signInResponseSchema } from '../account/schemas';
import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { sessions } from './tables';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account with a password',
    auth: 'none',
    isRateLimited: true,
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      timeZone: timeZoneSchema,
    }),
    status: 201,
    response: signInResponseSchema,
    errors: { 409: '`email_taken`: the address already has an account' },
    async handle({ body: { password, ...profile } }, dependencies) {
      const passwordHash = await hashPassword(password);
      return runInTransaction(dependencies, async (transaction) => {
        const user = await createUser(transaction, { ...profile, passwordHash });
        const token = await createSession(transaction, { kind: 'phone', userId: user.id, accountId: user.accountId });
        return { token, user };
      });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    auth: 'watch',
    async handle({ session }, { db }) {
      await db.delete(sessions).where(eq(sessions.id, session.id));
    },
  }),
];
