import type { Transaction } from '../database/transaction';
import { IdConflictError } from './recordWrite';
import type { ScopeKind } from './tables';

/** Every writer locks in this order: users, teams, then projects, each by id. */
export const SCOPE_LOCK_CLAUSE = 'ORDER BY kind DESC, id FOR NO KEY UPDATE';

/** Blocks the scopes' other writers until the transaction ends. Read what a write depends on after this call. */
export async function lockScopes({ client }: Transaction, scopeIds: readonly string[]): Promise<void> {
  await client.query({
    name: 'sync_lock_scopes',
    text: `SELECT FROM scopes WHERE id = ANY($1) ${SCOPE_LOCK_CLAUSE}`,
    values: [scopeIds],
  });
}

/** Creates an empty scope whose only member is its owner. */
export async function createScope(
  { client }: Transaction,
  { id, kind, ownerId }: { id: string; kind: ScopeKind; ownerId: string },
): Promise<void> {
  const { rowCount } = await client.query({
    name: 'sync_create_scope',
    text: `WITH created AS (INSERT INTO scopes (id, kind) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id)
      INSERT INTO scope_members (scope_id, user_id, role) SELECT id, $3, 'owner' FROM created`,
    values: [id, kind, ownerId],
  });
  if (rowCount === 0) throw new IdConflictError();
}

export function notifyUsersAfterCommit(transaction: Transaction, userIds: readonly string[]): void {
  transaction.afterCommit(() => transaction.dependencies.syncNotifier.notifyUsers(userIds));
}
