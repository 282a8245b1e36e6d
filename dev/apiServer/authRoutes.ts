import {
  type Account,
  createSyncMetadata,
  DEFAULT_USER_PREFERENCES,
  displayNameSchema,
  emailSchema,
  MILLISECONDS_PER_DAY,
  newPasswordSchema,
  PLAN_LIMITS,
  timeZoneSchema,
  type User,
} from '@daymark/domain';
import { buildAccount } from '@daymark/domain/testing';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { createJsonResponse, HttpError, type RouteHandlers, type ServerState } from './state';

const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
  timeZone: timeZoneSchema,
});

export type Profile = Pick<User, 'email' | 'displayName' | 'timeZone'> & Partial<User>;

export function createUser(state: ServerState, profile: Profile, accountFields: Partial<Account> = {}): User {
  const now = state.getNow();
  const { id = createUuid(), accountId = createUuid() } = profile;
  const user: User = {
    ...createSyncMetadata(id, id, now),
    ...DEFAULT_USER_PREFERENCES,
    accountId,
    emailVerifiedAt: null,
    emailInAddress: `${id.slice(-12)}@in.daymark.test`,
    authProvider: 'password',
    ...profile,
  };
  const account = buildAccount({
    ...createSyncMetadata(accountId, id, now),
    ownerId: id,
    memberIds: [id],
    trialEndsAt: new Date(Date.parse(now) + PLAN_LIMITS.trialDays * MILLISECONDS_PER_DAY).toISOString(),
    ...accountFields,
  });
  state.writeRecords([
    { entity: 'user', record: user },
    { entity: 'account', record: account },
  ]);
  return user;
}

function createSignInResponse(state: ServerState, user: User, status = 200): Response {
  return createJsonResponse({ token: state.createSession(user.id), user }, status);
}

function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

export const authRoutes: RouteHandlers = {
  async 'POST /auth/register'({ request, state }) {
    const { password, ...profile } = registrationSchema.parse(await request.json());
    if (state.findUser(profile.email)) throw new HttpError(409, 'email_taken');
    const user = createUser(state, profile);
    state.passwordsByUserId.set(user.id, password);
    return createSignInResponse(state, user, 201);
  },

  async 'POST /auth/login'({ request, state }) {
    const { email, password } = z.object({ email: emailSchema, password: z.string() }).parse(await request.json());
    const user = state.findUser(email);
    if (!user || state.passwordsByUserId.get(user.id) !== password) throw new HttpError(401, 'invalid_credentials');
    return createSignInResponse(state, user);
  },

  /** The stand-in's ID token is the Google account's address. */
  async 'POST /auth/google'({ request, state }) {
    const body = z.object({ idToken: z.string(), timeZone: timeZoneSchema }).parse(await request.json());
    const email = emailSchema.safeParse(body.idToken).data;
    if (!email) throw new HttpError(401, 'invalid_id_token');
    const profile = { email, displayName: email, timeZone: body.timeZone, emailVerifiedAt: state.getNow() };
    const user = state.findUser(email) ?? createUser(state, { ...profile, authProvider: 'google' });
    return createSignInResponse(state, user);
  },

  async 'POST /auth/reset'({ request, state }) {
    const { email } = z.object({ email: emailSchema }).parse(await request.json());
    if (state.findUser(email)) state.resetCodesByEmail.set(email, createUuid().slice(0, 8).toUpperCase());
    return createEmptyResponse();
  },

  async 'POST /auth/reset/confirm'({ request, state }) {
    const bodySchema = z.object({ email: emailSchema, code: z.string().toUpperCase(), password: newPasswordSchema });
    const { email, code, password } = bodySchema.parse(await request.json());
    const user = state.findUser(email);
    if (!user || state.resetCodesByEmail.get(email) !== code) throw new HttpError(400, 'invalid_code');
    state.resetCodesByEmail.delete(email);
    state.passwordsByUserId.set(user.id, password);
    state.endSessions(user.id);
    return createSignInResponse(state, user);
  },

  'POST /auth/logout'({ state, requireSession }) {
    state.sessions.delete(requireSession().token);
    return createEmptyResponse();
  },

  'GET /account'({ state, requireSession }) {
    const user = state.getUser(requireSession().userId);
    return createJsonResponse({ user, account: state.records.getRecord('account', user.accountId) });
  },

  'DELETE /account'({ state, requireSession }) {
    const { userId } = requireSession();
    const ownedProjects = Array.from(state.records.iterateRecords('project')).filter((p) => p.ownerId === userId);
    const scopeIds = new Set([userId, ...ownedProjects.map((project) => project.id)]);
    for (const { entity, record } of state.records.iterateEntries()) {
      if (scopeIds.has(record.scopeId)) state.records.setRecord(entity, record.id, undefined);
    }
    state.endSessions(userId);
    return createEmptyResponse();
  },
};
