import type { User } from '@daymark/domain';
import { eq } from 'drizzle-orm';

import { createCode } from '../auth/secrets';
import { users, type UserRow } from '../auth/tables';
import type { Config } from '../config';
import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { lockScopes } from '../sync/scopes';
import { patchRecord } from '../sync/writeRecords';
import { requireExisting } from './readAccount';

const EMAIL_IN_TOKEN_LENGTH = 16;

export function createEmailInToken(): string {
  return createCode(EMAIL_IN_TOKEN_LENGTH).toLowerCase();
}

/** The fields of the synced user record that repeat its row in `users`. */
export function getIdentityFields(row: UserRow, { inboundMailDomain }: Config) {
  return {
    email: row.email,
    emailVerifiedAt: row.emailVerifiedAt,
    emailInAddress: `${row.emailInToken}@${inboundMailDomain}`,
    authProvider: row.passwordHash === null ? 'google' : 'password',
  } satisfies Partial<User>;
}

/** A user's scope is also the lock for their rows in `users` and `accounts`. */
export async function lockUserRow(transaction: Transaction, userId: string): Promise<UserRow> {
  await lockScopes(transaction, [userId]);
  const [row] = await transaction.db.select().from(users).where(eq(users.id, userId));
  return requireExisting(row);
}

/** Updates the row in `users` and the synced record together. */
export async function updateUser(
  transaction: Transaction<Dependencies>,
  userId: string,
  patch: Partial<UserRow>,
): Promise<User> {
  const row = { ...(await lockUserRow(transaction, userId)), ...patch };
  await transaction.db.update(users).set(patch).where(eq(users.id, userId));
  const identityFields = getIdentityFields(row, transaction.dependencies.config);
  return requireExisting(await patchRecord(transaction, 'user', userId, identityFields));
}
