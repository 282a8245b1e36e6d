import type { Request } from 'express';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../clock';
import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import type { Route } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { createToken, hashSecret } from './secrets';
import { sessions } from './tables';

export interface Session {
  id: string;
  kind: 'phone' | 'watch';
  userId: string;
  accountId: string;
}

/** Returns the bearer token, of which only a hash is stored. */
export async function createSession(
  { db, now }: Transaction,
  { kind, userId, accountId }: Omit<Session, 'id'>,
): Promise<string> {
  const token = createToken();
  await db.insert(sessions).values({ tokenHash: hashSecret(token), kind, userId, accountId, createdAt: now });
  return token;
}

export type SessionCache = LRUCache<string, Session>;

/** From a token's hash to its session, whose fields never change. An entry can outlive the session's revocation. */
export function createSessionCache(): SessionCache {
  return new LRUCache({ max: 20_000, ttl: 10 * MINUTE_MS });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The bearer token is missing or revoked', { 'WWW-Authenticate': 'Bearer' });
}

async function findSession({ pool }: Dependencies, tokenHash: string): Promise<Session | undefined> {
  const { rows } = await pool.query<Session>({
    name: 'find_session',
    text: 'SELECT id, kind, user_id AS "userId", account_id AS "accountId" FROM sessions WHERE token_hash = $1',
    values: [tokenHash],
  });
  return rows[0];
}

async function findCachedSession(dependencies: Dependencies, tokenHash: string): Promise<Session | undefined> {
  const cachedSession = dependencies.sessionCache.get(tokenHash);
  if (cachedSession) return cachedSession;
  const session = await findSession(dependencies, tokenHash);
  if (session) dependencies.sessionCache.set(tokenHash, session);
  return session;
}

/** A revocation applies at once: either this function or the route's handler reads the session's row. */
export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
  { auth, isSessionVerifiedByHandler }: Route,
): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const lookUpSession = isSessionVerifiedByHandler ? findCachedSession : findSession;
  const session = token && (await lookUpSession(dependencies, hashSecret(token)));
  if (!session) throw createUnauthorizedError();
  if (session.kind === 'watch' && auth === 'user') {
    throw new ApiError(403, 'forbidden', 'A watch session may call only the watch routes');
  }
  return session;
}
