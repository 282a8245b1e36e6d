import type { ProjectRole } from '@daymark/domain';
import { and, sql } from 'drizzle-orm';

import type { Transaction } from '../database/transaction';
import { refreshProjects } from './commitWrites';
import { isAnyOf } from './readRecords';
import { lockScopes, notifyUsersAfterCommit } from './scopes';
import { scopeMembers } from './tables';

export interface ScopeMembership {
  scopeId: string;
  userId: string;
  role: ProjectRole;
}

/**
 * Adds members or changes their roles. A project's `ownerId` follows the member whose role is `owner`, so a transfer
 * is one call that names both the previous and the new owner.
 */
export async function grantScopeAccess(transaction: Transaction, memberships: ScopeMembership[]): Promise<void> {
  if (memberships.length === 0) return;
  const scopeIds = memberships.map(({ scopeId }) => scopeId);
  const userIds = memberships.map(({ userId }) => userId);
  // The users' own scopes are locked too, so that a concurrent rename or plan change reaches the projects.
  await lockScopes(transaction, [...userIds, ...scopeIds]);
  await transaction.db
    .insert(scopeMembers)
    .values(memberships)
    .onConflictDoUpdate({ target: [scopeMembers.userId, scopeMembers.scopeId], set: { role: sql`excluded.role` } });
  await refreshProjects(transaction, scopeIds);
  notifyUsersAfterCommit(transaction, userIds);
}

/** Removes each of the users from each of the scopes. Their next pull reports the lost scopes. */
export async function revokeScopeAccess(
  transaction: Transaction,
  scopeIds: readonly string[],
  userIds: readonly string[],
): Promise<void> {
  await lockScopes(transaction, scopeIds);
  await transaction.db
    .delete(scopeMembers)
    .where(and(isAnyOf(scopeMembers.scopeId, scopeIds), isAnyOf(scopeMembers.userId, userIds)));
  await refreshProjects(transaction, scopeIds);
  notifyUsersAfterCommit(transaction, userIds);
}
