import { LIMITS } from '@daymark/domain';
import { and, eq, lt } from 'drizzle-orm';

import { addMilliseconds, DAY_MS } from '../clock';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { findEntityRecords, isAnyOf } from './readRecords';
import { lockScopes } from './scopes';
import { records } from './tables';
import { deleteScopes, removeRecords } from './writeRecords';

const PURGE_BATCH_SIZE = 500;

/** The expired records are read under the lock, so that one restored in the meantime stays. */
async function purgeBatch(transaction: Transaction, scopeId: string, cutoff: string): Promise<void> {
  await lockScopes(transaction, [scopeId]);
  const expired = await transaction.db
    .select({ id: records.id, taskId: records.taskId })
    .from(records)
    .where(and(eq(records.scopeId, scopeId), lt(records.deletedAt, cutoff)))
    .limit(PURGE_BATCH_SIZE);
  const expiredIds = new Set(expired.map(({ id }) => id));
  if (expiredIds.has(scopeId)) return deleteScopes(transaction, [scopeId]);

  const taskIds = expired.map(({ id, taskId }) => taskId ?? id);
  const children = await findEntityRecords(transaction, isAnyOf(records.taskId, taskIds));
  const orphanIds = children
    .filter(
      ({ record }) =>
        ('taskId' in record && expiredIds.has(record.taskId)) ||
        ('commentId' in record && expiredIds.has(record.commentId)),
    )
    .map(({ record }) => record.id);
  await removeRecords(transaction, [...expiredIds, ...orphanIds]);
}

/** Permanently removes what has been deleted for the retention period, with the records that belong to it. */
export async function purgeDeletedRecords(dependencies: Dependencies): Promise<void> {
  const cutoff = addMilliseconds(dependencies.clock.now(), -LIMITS.deletedRetentionDays * DAY_MS);
  for (;;) {
    const [oldest] = await dependencies.db
      .select({ scopeId: records.scopeId })
      .from(records)
      .where(lt(records.deletedAt, cutoff))
      .orderBy(records.deletedAt)
      .limit(1);
    if (!oldest) return;
    await runInTransaction(dependencies, (transaction) => purgeBatch(transaction, oldest.scopeId, cutoff));
  }
}
