import { and, eq } from 'drizzle-orm';

import { refreshUsageJob } from '../account/storageUsage';
import { accounts } from '../auth/tables';
import type { Transaction } from '../database/transaction';
import { enqueueJob } from '../jobs/defineJob';
import { isAnyOf } from '../sync/readRecords';
import type { RecordHook } from '../sync/recordWrite';
import { scopeMembers } from '../sync/tables';
import { deleteFilesJob } from './jobs';
import { storedFiles } from './tables';

async function deleteContents(transaction: Transaction, attachmentIds: string[]): Promise<void> {
  if (attachmentIds.length === 0) return;
  const rows = await transaction.db
    .delete(storedFiles)
    .where(isAnyOf(storedFiles.attachmentId, attachmentIds))
    .returning();
  if (rows.length > 0)
    await enqueueJob(transaction, deleteFilesJob, { storageKeys: rows.map((row) => row.storageKey) });
}

async function refreshOwnersUsage(transaction: Transaction, scopeIds: string[]): Promise<void> {
  const owners = await transaction.db
    .selectDistinct({ accountId: accounts.id })
    .from(scopeMembers)
    .innerJoin(accounts, eq(accounts.ownerId, scopeMembers.userId))
    .where(and(isAnyOf(scopeMembers.scopeId, scopeIds), eq(scopeMembers.role, 'owner')));
  for (const { accountId } of owners) {
    await enqueueJob(transaction, refreshUsageJob, { accountId }, { key: `refresh_usage:${accountId}` });
  }
}

/** Deletes the content of deleted and purged attachments, and updates the storage use that their owners see. */
export const runFileRecordHook: RecordHook = async (transaction, writes) => {
  const attachmentWrites = writes.filter((write) => write.entity === 'attachment');
  if (attachmentWrites.length === 0) return;

  const deletedIds = attachmentWrites.filter(({ next }) => !next || next.deleted).map(({ id }) => id);
  await deleteContents(transaction, deletedIds);
  const scopeIds = attachmentWrites.flatMap(({ previous, next }) =>
    [previous?.scopeId ?? [], next?.scopeId ?? []].flat(),
  );
  await refreshOwnersUsage(transaction, scopeIds);
};
