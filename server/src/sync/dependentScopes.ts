import type { ChangeDraft } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import type { Actor } from './changeBatch';
import { SCOPE_LOCK_CLAUSE } from './scopes';

const LOCK_DEPENDENT_SCOPES_SQL = `
  SELECT FROM scopes WHERE id = ANY(ARRAY(
    SELECT scope_id FROM scope_members WHERE user_id = $1
    UNION ALL
    SELECT owner_id FROM accounts WHERE team_id = $2
  )) ${SCOPE_LOCK_CLAUSE}`;

/** Projects embed their members' names and tags, and seat holders' accounts embed the team owner's name. */
function isEmbeddedFieldChange({ entity, op, isEdit, payload }: ChangeDraft): boolean {
  if (entity === 'user') return 'displayName' in payload;
  return (entity === 'category' || entity === 'label') && (isEdit === true || op === 'delete');
}

/**
 * Locks every scope whose records `changes` may rewrite without naming them. Locking those only once the changes are
 * stored would be out of order, and would deadlock with the scopes' other writers.
 */
export async function lockDependentScopes(
  { client }: Transaction,
  { userId, accountId }: Actor,
  changes: readonly ChangeDraft[],
): Promise<void> {
  if (changes.some(isEmbeddedFieldChange)) await client.query(LOCK_DEPENDENT_SCOPES_SQL, [userId, accountId]);
}
