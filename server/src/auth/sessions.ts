import type { Request } from 'express';

import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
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

/** Every request runs this, so it is one prepared statement. It is not cached: a revocation applies at once. */
async function findSession({ pool }: Dependencies, token: string): Promise<Session | undefined> {
  const { rows } = await pool.query<Session>({
    name: 'find_session',
    text: 'SELECT id, kind, user_id AS "userId", account_id AS "accountId" FROM sessions WHERE token_hash = $1',
    values: [hashSecret(token)],
  });
  return rows[0];
}

export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
  authLevel: 'user' | 'watch',
): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(dependencies, token));
  if (!session) {
    throw new ApiError(401, 'unauthorized', 'The bearer token is missing or revoked', { 'WWW-Authenticate': 'Bearer' });
  }
  if (session.kind === 'watch' && authLevel === 'user') {
    throw new ApiError(403, 'forbidden', 'A watch session may call only the watch routes');
  }
  return session;
}
