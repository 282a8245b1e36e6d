import {
  displayNameSchema,
  emailSchema,
  mailedCodeSchema,
  newPasswordSchema,
  timeZoneSchema,
  userSchema,
} from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import { readUser } from '../account/readAccount';
import { updateUser } from '../account/updateUser';
import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { limitFailedAttempts } from '../http/rateLimit';
import { signInWithGoogle } from './googleSignIn';
import { redeemCode, requestCodeMail } from './mailedCodes';
import { registerWithPassword, resetPassword, signInWithPassword } from './passwordSignIn';
import { signInResponseSchema } from './signIn';
import { sessions } from './tables';

const knownTimeZoneSchema = timeZoneSchema.refine(IANAZone.isValidZone, 'Choose a known time zone.');
const INVALID_CODE_ERROR = { 400: '`invalid_code`: the code is incorrect, expired or already used' };

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account with a password, and mail a verification code',
    auth: 'none',
    isRateLimited: true,
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      timeZone: knownTimeZoneSchema,
    }),
    status: 201,
    response: signInResponseSchema,
    errors: { 409: '`email_taken`: the address already has an account' },
    handle: ({ body }, dependencies) => registerWithPassword(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    auth: 'none',
    isRateLimited: true,
    body: z.object({ email: emailSchema, password: z.string() }),
    response: signInResponseSchema,
    errors: { 401: '`invalid_credentials`: the address or the password is incorrect' },
    handle: ({ body }, dependencies) => signInWithPassword(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/google',
    summary: 'Sign in with a Google ID token, and create the account if it is new',
    auth: 'none',
    isRateLimited: true,
    body: z.object({ idToken: z.string(), timeZone: knownTimeZoneSchema.default('UTC') }),
    response: signInResponseSchema,
    errors: { 401: '`invalid_id_token`', 403: '`google_not_configured`: the server has no Google client id' },
    handle: ({ body }, dependencies) => signInWithGoogle(dependencies, body),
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
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    summary: 'Mail a reset code. The response is the same whether or not the address has an account',
    auth: 'none',
    isRateLimited: true,
    body: z.object({ email: emailSchema }),
    handle: ({ body }, dependencies) => requestCodeMail(dependencies, 'reset', body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with a reset code, end the other sessions, and sign in',
    auth: 'none',
    isRateLimited: true,
    body: z.object({ email: emailSchema, code: mailedCodeSchema, password: newPasswordSchema }),
    response: signInResponseSchema,
    errors: INVALID_CODE_ERROR,
    handle: ({ body }, dependencies) => resetPassword(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Verify the user’s address with a mailed code',
    auth: 'user',
    body: z.object({ code: mailedCodeSchema }),
    response: z.object({ user: userSchema }),
    errors: INVALID_CODE_ERROR,
    handle: ({ body, session: { userId } }, dependencies) =>
      limitFailedAttempts(dependencies, 'verification_failures', userId, () =>
        runInTransaction(dependencies, async (transaction) => {
          await redeemCode(transaction, 'verification', userId, body.code);
          return { user: await updateUser(transaction, userId, { emailVerifiedAt: transaction.now }) };
        }),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify/resend',
    summary: 'Mail a new verification code',
    auth: 'user',
    async handle({ session }, dependencies) {
      const { email } = await readUser(dependencies, session.userId);
      await requestCodeMail(dependencies, 'verification', email);
    },
  }),
];
