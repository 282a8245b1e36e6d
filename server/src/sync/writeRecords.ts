import type { EntityName, EntityRecord, RecordsByEntity } from '@daymark/domain';
import { inArray } from 'drizzle-orm';

import type { Transaction } from '../database/transaction';
import { commitWrites, refreshProjects, runRecordHooks } from './commitWrites';
import { findEntityRecords, isAnyOf, lockRecord } from './readRecords';
import type { RecordWrite } from './recordWrite';
import { lockScopes, notifyUsersAfterCommit } from './scopes';
import { projectTags, records, removals, scopeMembers } from './tables';

// The server's own writes. They check no permission; a user's writes go through `applyChangesAsUser`.

const DELETE_BATCH_SIZE = 5000;

/** Locks `scopeIds` and the scopes that hold `ids`, and returns those records as they are under the locks. */
async function lockEntityRecords(transaction: Transaction, ids: readonly string[], scopeIds: readonly string[]) {
  const lockedScopeIds = new Set<string>();
  let unlockedScopeIds = scopeIds;
  for (;;) {
    if (unlockedScopeIds.length > 0) await lockScopes(transaction, [...new Set(unlockedScopeIds)]);
    for (const scopeId of unlockedScopeIds) lockedScopeIds.add(scopeId);
    const stored = await findEntityRecords(transaction, isAnyOf(records.id, ids));
    unlockedScopeIds = stored.map(({ record }) => record.scopeId).filter((scopeId) => !lockedScopeIds.has(scopeId));
    if (unlockedScopeIds.length === 0) return stored;
  }
}

function createRemovalWrite({ entity, record }: EntityRecord): RecordWrite {
  return { entity, id: record.id, previous: record, next: undefined } as RecordWrite;
}

/**
 * Inserts or replaces whole records. To change an existing record, read it under its scope's lock first.
 *
 * @param actorId The user whose categories and labels the written tasks and projects may embed.
 */
export async function writeRecords(
  transaction: Transaction,
  entityRecords: readonly EntityRecord[],
  actorId: string | null = null,
): Promise<void> {
  if (entityRecords.length === 0) return;
  const ids = entityRecords.map(({ record }) => record.id);
  const scopeIds = entityRecords.map(({ record }) => record.scopeId);
  const stored = await lockEntityRecords(transaction, ids, scopeIds);
  const storedById = new Map(stored.map(({ record }) => [record.id, record]));
  const writes = entityRecords.map(
    ({ entity, record }) =>
      ({ entity, id: record.id, previous: storedById.get(record.id), next: record }) as RecordWrite,
  );
  await commitWrites(transaction, writes, actorId);
}

/** Overwrites fields that only the server writes, so it sets no field times. Returns `undefined` for an unknown id. */
export async function patchRecord<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  id: string,
  patch: Partial<RecordsByEntity[Entity]>,
): Promise<RecordsByEntity[Entity] | undefined> {
  const previous = await lockRecord(transaction, entity, id);
  if (!previous) return undefined;
  const next = { ...previous, ...patch };
  await commitWrites(transaction, [{ entity, id, previous, next } as RecordWrite], null);
  return next;
}

/** Deletes the records permanently and leaves a removal for each. It does not remove a task's children. */
export async function removeRecords(transaction: Transaction, ids: readonly string[]): Promise<void> {
  const stored = await lockEntityRecords(transaction, ids, []);
  await commitWrites(transaction, stored.map(createRemovalWrite), null);
}

/** Deletes the scopes' records and memberships permanently. Each member's next pull reports the lost scope. */
export async function deleteScopes(transaction: Transaction, scopeIds: readonly string[]): Promise<void> {
  const { db } = transaction;
  await lockScopes(transaction, scopeIds);
  await db.delete(projectTags).where(isAnyOf(projectTags.projectId, scopeIds));
  await db.delete(removals).where(isAnyOf(removals.scopeId, scopeIds));
  const members = await db.delete(scopeMembers).where(isAnyOf(scopeMembers.scopeId, scopeIds)).returning();
  notifyUsersAfterCommit(
    transaction,
    members.map((member) => member.userId),
  );

  const batchIds = db
    .select({ id: records.id })
    .from(records)
    .where(isAnyOf(records.scopeId, scopeIds))
    .limit(DELETE_BATCH_SIZE);
  for (;;) {
    const batch = await db
      .delete(records)
      .where(inArray(records.id, batchIds))
      .returning({ entity: records.entity, record: records.data });
    if (batch.length === 0) return;
    const ids = batch.map(({ record }) => record.id);
    const links = await db.delete(projectTags).where(isAnyOf(projectTags.tagId, ids)).returning();
    await refreshProjects(
      transaction,
      links.map((link) => link.projectId),
    );
    await runRecordHooks(transaction, (batch as EntityRecord[]).map(createRemovalWrite), null);
  }
}
