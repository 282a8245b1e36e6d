import { randomUUID } from 'node:crypto';

import { createSyncMetadata, DEFAULT_USER_PREFERENCES, PLAN_LIMITS, type User } from '@daymark/domain';

import { accounts, users } from '../auth/tables';
import { addMilliseconds, DAY_MS } from '../clock';
import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { createScope } from '../sync/scopes';
import { writeRecords } from '../sync/writeRecords';
import { publishAccount } from './publishAccount';
import { scheduleTrialNotice } from './trialNotice';
import { createEmailInToken, getIdentityFields } from './updateUser';

export interface NewUser {
  email: string;
  displayName: string;
  timeZone: string;
  passwordHash?: string;
  googleSubject?: string;
  emailVerifiedAt?: string;
}

/** Creates a user with an empty workspace and a trial. */
export async function createUser(transaction: Transaction<Dependencies>, newUser: NewUser): Promise<User> {
  const { db, now, dependencies } = transaction;
  const { displayName, timeZone, ...identity } = newUser;
  const userId = randomUUID();
  const accountId = randomUUID();
  const trialEndsAt = addMilliseconds(now, PLAN_LIMITS.trialDays * DAY_MS);

  const [row] = await db
    .insert(users)
    .values({ ...identity, id: userId, emailInToken: createEmailInToken(), createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new ApiError(409, 'email_taken', 'email already has an account');
  await db.insert(accounts).values({ id: accountId, ownerId: userId, trialEndsAt });

  const user: User = {
    ...createSyncMetadata(userId, userId, now),
    ...DEFAULT_USER_PREFERENCES,
    ...getIdentityFields(row, dependencies.config),
    displayName,
    timeZone,
    accountId,
  };
  await createScope(transaction, { id: userId, kind: 'user', ownerId: userId });
  await writeRecords(transaction, [{ entity: 'user', record: user }]);
  await publishAccount(transaction, accountId);
  await scheduleTrialNotice(transaction, accountId, trialEndsAt);
  return user;
}
