import type { Account } from '@daymark/domain';
import { eq } from 'drizzle-orm';

import { accounts } from '../auth/tables';
import type { Transaction } from '../database/transaction';
import { grantScopeAccess } from '../sync/membership';
import { createScope } from '../sync/scopes';
import { scopes } from '../sync/tables';
import { releaseSeat } from '../team/membership';

/** Makes the account's owner the owner and first seat holder of their own team, in place of any other seat. */
export async function openTeam(transaction: Transaction, { id, ownerId }: Account): Promise<void> {
  const { db } = transaction;
  await releaseSeat(transaction, { userId: ownerId, accountId: id });
  // A dissolved team leaves its scope's row behind.
  if ((await db.$count(scopes, eq(scopes.id, id))) === 0) await createScope(transaction, { id, kind: 'team', ownerId });
  else await grantScopeAccess(transaction, [{ scopeId: id, userId: ownerId, role: 'owner' }]);
  await db.update(accounts).set({ teamId: id }).where(eq(accounts.id, id));
}
