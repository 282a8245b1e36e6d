import { eq } from 'drizzle-orm';

import { users } from '../auth/tables';
import type { Transaction } from '../database/transaction';
import { releaseMemberships } from '../sharing/accountDeletion';
import { listUserScopes } from '../sync/readRecords';
import { deleteScopes } from '../sync/writeRecords';
import { lockUserRow } from './updateUser';

/** Deletes the user, their sessions, and every record and file in the scopes that they own. */
export async function deleteAccount(transaction: Transaction, userId: string): Promise<void> {
  await lockUserRow(transaction, userId);
  await releaseMemberships(transaction, userId);
  const scopes = await listUserScopes(transaction, userId);
  const ownedScopeIds = scopes.filter(({ role }) => role === 'owner').map(({ id }) => id);
  await deleteScopes(transaction, ownedScopeIds);
  await transaction.db.delete(users).where(eq(users.id, userId));
}
