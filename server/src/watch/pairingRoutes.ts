import { randomUUID } from 'node:crypto';

import { displayNameSchema, idSchema, PAIRING_CODE_LENGTH, pairingCodeSchema } from '@daymark/domain';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import { createCode, createToken, hashSecret } from '../auth/secrets';
import type { Session } from '../auth/sessions';
import { sessions } from '../auth/tables';
import { addMilliseconds } from '../clock';
import { runInTransaction, type Transaction } from '../database/transaction';
import { defineRoute } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { limitFailedAttempts } from '../http/rateLimit';
import { watchDevices, watchPairings } from './tables';

// The watch's pairing secret becomes its bearer token once a user enters the code. So the server stores only hashes,
// and a watch that loses a response can ask again.

const PAIRING_LIFETIME_MS = 10 * 60_000;

const deviceSchema = z.object({ id: z.string(), name: z.string(), createdAt: z.string() });

const startPairingRoute = defineRoute({
  method: 'post',
  path: '/watch/pairings',
  summary: 'Get a pairing code for a watch to display',
  auth: 'none',
  isRateLimited: true,
  body: z.object({ deviceName: displayNameSchema.default('Watch') }),
  status: 201,
  response: z.object({ code: z.string(), secret: z.string(), expiresAt: z.string() }),
  async handle({ body: { deviceName } }, { db, clock }) {
    const secret = createToken();
    const expiresAt = addMilliseconds(clock.now(), PAIRING_LIFETIME_MS);
    for (;;) {
      const code = createCode(PAIRING_CODE_LENGTH);
      const { rowCount } = await db
        .insert(watchPairings)
        .values({ codeHash: hashSecret(code), secretHash: hashSecret(secret), deviceName, expiresAt })
        .onConflictDoNothing();
      if (rowCount === 1) return { code, secret, expiresAt };
    }
  },
});

const pollPairingRoute = defineRoute({
  method: 'post',
  path: '/watch/pairings/token',
  summary: 'Get the watch’s token, which is null until a user has entered its code',
  auth: 'none',
  isRateLimited: true,
  body: z.object({ secret: z.string().max(100) }),
  response: z.object({ token: z.string().nullable() }),
  errors: { 404: 'The pairing has expired' },
  async handle({ body: { secret } }, { db, clock }) {
    const secretHash = hashSecret(secret);
    const isWaiting = and(eq(watchPairings.secretHash, secretHash), gt(watchPairings.expiresAt, clock.now()));
    if ((await db.$count(watchPairings, isWaiting)) > 0) return { token: null };
    if ((await db.$count(sessions, eq(sessions.tokenHash, secretHash))) > 0) return { token: secret };
    throw new ApiError(404, 'not_found', 'secret matches no current pairing');
  },
});

async function pairWatch({ db, now }: Transaction, { userId, accountId }: Session, code: string) {
  const [pairing] = await db
    .delete(watchPairings)
    .where(and(eq(watchPairings.codeHash, hashSecret(code)), gt(watchPairings.expiresAt, now)))
    .returning();
  if (!pairing) throw new ApiError(404, 'not_found', 'code matches no current pairing');
  const id = randomUUID();
  await db
    .insert(sessions)
    .values({ id, tokenHash: pairing.secretHash, kind: 'watch', userId, accountId, createdAt: now });
  await db.insert(watchDevices).values({ sessionId: id, name: pairing.deviceName });
  return { id, name: pairing.deviceName, createdAt: now };
}

const pairWatchRoute = defineRoute({
  method: 'post',
  path: '/watch/devices',
  summary: 'Pair the watch that displays this code',
  auth: 'user',
  isRateLimited: true,
  body: z.object({ code: pairingCodeSchema }),
  status: 201,
  response: deviceSchema,
  errors: { 404: 'The code is wrong or has expired' },
  handle: ({ body, session }, dependencies) =>
    limitFailedAttempts(dependencies, 'watch_pairing', session.userId, () =>
      runInTransaction(dependencies, (transaction) => pairWatch(transaction, session, body.code)),
    ),
});

const listWatchesRoute = defineRoute({
  method: 'get',
  path: '/watch/devices',
  summary: 'List the paired watches',
  auth: 'user',
  response: z.object({ devices: z.array(deviceSchema) }),
  handle: async ({ session }, { db }) => ({
    devices: await db
      .select({ id: sessions.id, name: watchDevices.name, createdAt: sessions.createdAt })
      .from(watchDevices)
      .innerJoin(sessions, eq(sessions.id, watchDevices.sessionId))
      .where(eq(sessions.userId, session.userId))
      .orderBy(sessions.createdAt),
  }),
});

const revokeWatchRoute = defineRoute({
  method: 'delete',
  path: '/watch/devices/:id',
  summary: 'Revoke a watch’s token',
  auth: 'user',
  params: z.object({ id: idSchema }),
  errors: { 404: 'The user has no such watch' },
  async handle({ params, session }, { db }) {
    const { rowCount } = await db
      .delete(sessions)
      .where(and(eq(sessions.id, params.id), eq(sessions.userId, session.userId), eq(sessions.kind, 'watch')));
    if (rowCount === 0) throw new ApiError(404, 'not_found', `watch ${params.id} does not exist`);
  },
});

export const pairingRoutes = [startPairingRoute, pollPairingRoute, pairWatchRoute, listWatchesRoute, revokeWatchRoute];
