import type { Account } from '@daymark/domain';
import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { runInTransaction, type Transaction } from '../database/transaction';
import { defineJob } from '../jobs/defineJob';
import { lockRecord } from '../sync/readRecords';
import { records, scopeMembers } from '../sync/tables';
import { patchRecord } from '../sync/writeRecords';
import { getPlanFields } from './publishAccount';

/**
 * The files and text in the scopes that `ownerId` owns. It is summed on demand, so a push maintains no counter.
 * A file counts until it is deleted itself or purged with its task, because restoring the task brings it back.
 * A deleted project's text does not count, because the user has no other way to free it.
 */
export async function measureStorageBytes({ db }: { db: Database }, ownerId: string): Promise<number> {
  const projects = alias(records, 'projects');
  const [usage] = await db
    .select({
      storageBytes: sql`coalesce(sum(
        CASE WHEN ${records.entity} = 'attachment' THEN (${records.data} ->> 'sizeBytes')::integer
        WHEN ${projects.deletedAt} IS NULL THEN ${records.byteCount} END), 0)`.mapWith(Number),
    })
    .from(scopeMembers)
    .leftJoin(projects, eq(projects.id, scopeMembers.scopeId))
    .innerJoin(records, eq(records.scopeId, scopeMembers.scopeId))
    .where(
      and(
        eq(scopeMembers.userId, ownerId),
        eq(scopeMembers.role, 'owner'),
        isNull(records.deletedAt),
        notInArray(records.entity, ['user', 'account']),
      ),
    );
  return usage?.storageBytes ?? 0;
}

/** Updates the account record's storage and effective plan if they changed. `undefined` for a deleted account. */
export async function refreshAccountUsage(transaction: Transaction, accountId: string): Promise<Account | undefined> {
  const account = await lockRecord(transaction, 'account', accountId);
  if (!account) return undefined;
  const storageBytes = await measureStorageBytes(transaction, account.ownerId);
  const planFields = getPlanFields(account, transaction.now);
  if (storageBytes === account.storageBytes && planFields.plan === account.plan) return account;
  return patchRecord(transaction, 'account', accountId, { storageBytes, ...planFields });
}

export const refreshUsageJob = defineJob({
  name: 'refresh_account_usage',
  payloadSchema: z.object({ accountId: z.string() }),
  async run({ accountId }, dependencies) {
    await runInTransaction(dependencies, (transaction) => refreshAccountUsage(transaction, accountId));
  },
});
