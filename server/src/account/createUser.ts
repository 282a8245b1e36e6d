import { randomUUID } from 'node:crypto';

import { createSyncMetadata, DEFAULT_USER_PREFERENCES, PLAN_LIMITS, type Account, type User } from '@daymark/domain';

import { createCode } from '../auth/secrets';
import { accounts, users } from '../auth/tables';
import { addMilliseconds, DAY_MS } from '../clock';
import type { Transaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { createScope } from '../sync/scopes';
import { writeRecords } from '../sync/writeRecords';

export interface NewUser {
  email: string;
  displayName: string;
  timeZone: string;
  passwordHash?: string;
}

/** Creates a user with an empty workspace and a trial. */
export async function createUser(transaction: Transaction, newUser: NewUser): Promise<User> {
  const { db, now, dependencies } = transaction;
  const { email, displayName, timeZone, passwordHash } = newUser;
  const [userId, accountId] = [randomUUID(), randomUUID()];
  const emailInToken = createCode(16).toLowerCase();
  const trialEndsAt = addMilliseconds(now, PLAN_LIMITS.trialDays * DAY_MS);

  const { rowCount } = await db
    .insert(users)
    .values({ id: userId, email, passwordHash, emailInToken, createdAt: now })
    .onConflictDoNothing({ target: users.email });
  if (rowCount === 0) throw new ApiError(409, 'email_taken', 'email already has an account');
  await db.insert(accounts).values({ id: accountId, ownerId: userId, trialEndsAt });

  const user: User = {
    ...createSyncMetadata(userId, userId, now),
    ...DEFAULT_USER_PREFERENCES,
    displayName,
    timeZone,
    accountId,
    email,
    emailVerifiedAt: null,
    emailInAddress: `${emailInToken}@${dependencies.config.inboundMailDomain}`,
    authProvider: 'password',
  };
  const account: Account = {
    ...createSyncMetadata(accountId, userId, now),
    ownerId: userId,
    plan: 'trial',
    trialEndsAt,
    subscriptionPlan: null,
    subscriptionStatus: 'none',
    billingPeriod: 'none',
    paidUntil: null,
    seats: 1,
    memberIds: [userId],
    team: null,
    storageBytes: 0,
    storageLimitBytes: null,
  };
  await createScope(transaction, { id: userId, kind: 'user', ownerId: userId });
  await writeRecords(transaction, [
    { entity: 'user', record: user },
    { entity: 'account', record: account },
  ]);
  return user;
}
