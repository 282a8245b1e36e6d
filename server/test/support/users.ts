import { randomUUID } from 'node:crypto';

import type { Account, User } from '@daymark/domain';
import supertest from 'supertest';

import type { Session } from '../../src/auth/sessions';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'correct horse battery';

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createAuthenticatedApi(url: string, token: string) {
  return supertest.agent(url).auth(token, { type: 'bearer' });
}

/** Registers through the API. `api` sends requests with the new session. */
export async function registerUser(
  { url }: { url: string },
  overrides: Partial<Pick<User, 'email' | 'displayName' | 'timeZone'>> = {},
) {
  const response = await supertest(url)
    .post('/auth/register')
    .send({ email: createTestEmail(), password: TEST_PASSWORD, displayName: 'Ada', timeZone: 'UTC', ...overrides })
    .expect(201);
  const { token, user } = response.body as { token: string; user: User };
  return { ...user, token, api: createAuthenticatedApi(url, token) };
}

export type TestUser = Awaited<ReturnType<typeof registerUser>>;

export function logIn({ url }: { url: string }, email: string, password = TEST_PASSWORD) {
  return supertest(url).post('/auth/login').send({ email, password });
}

export async function getAccount({ api }: Pick<TestUser, 'api'>): Promise<Account> {
  return (await api.get('/account').expect(200)).body.account;
}

/** The session that `registerUser` created. */
export async function readSession({ dependencies }: TestServer, { id, accountId }: TestUser): Promise<Session> {
  const { rows } = await dependencies.pool.query('SELECT id FROM sessions WHERE user_id = $1', [id]);
  return { id: rows[0].id, kind: 'phone', userId: id, accountId };
}
