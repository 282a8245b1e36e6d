import type { EntityName, EntityRecord, ProjectRole, RecordsByEntity } from '@daymark/domain';
import { and, type Column, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { lockScopes } from './scopes';
import { records, scopeMembers, type ScopeKind, scopes } from './tables';

// These functions return soft-deleted records too. Only those that take a `userId` check access.

/** A transaction, or the dependencies for a read outside one. */
type DatabaseHolder = { readonly db: Database };

/** One array parameter, where `inArray` would bind a parameter for each id. */
export function isAnyOf(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = ANY(${sql.param(ids)})`;
}

/** Records of any entity that match `condition` on the `records` table. */
export async function findEntityRecords({ db }: DatabaseHolder, condition: SQL | undefined): Promise<EntityRecord[]> {
  const rows = await db.select({ entity: records.entity, record: records.data }).from(records).where(condition);
  return rows as EntityRecord[];
}

/** Records of `entity` that match `condition` on the `records` table. */
export async function findRecords<Entity extends EntityName>(
  { db }: DatabaseHolder,
  entity: Entity,
  condition: SQL | undefined,
): Promise<RecordsByEntity[Entity][]> {
  const rows = await db
    .select({ data: records.data })
    .from(records)
    .where(and(eq(records.entity, entity), condition));
  return rows.map((row) => row.data as RecordsByEntity[Entity]);
}

export function readRecords<Entity extends EntityName>(holder: DatabaseHolder, entity: Entity, ids: readonly string[]) {
  return findRecords(holder, entity, isAnyOf(records.id, ids));
}

export async function readRecord<Entity extends EntityName>(holder: DatabaseHolder, entity: Entity, id: string) {
  return (await findRecords(holder, entity, eq(records.id, id))).at(0);
}

export function listScopeRecords<Entity extends EntityName>(
  holder: DatabaseHolder,
  entity: Entity,
  scopeIds: readonly string[],
) {
  return findRecords(holder, entity, isAnyOf(records.scopeId, scopeIds));
}

/** A condition on the `records` table. */
export function isVisibleTo({ db }: DatabaseHolder, userId: string): SQL {
  const scopeIds = db.select({ id: scopeMembers.scopeId }).from(scopeMembers).where(eq(scopeMembers.userId, userId));
  return inArray(records.scopeId, scopeIds);
}

export function listVisibleRecords<Entity extends EntityName>(holder: DatabaseHolder, userId: string, entity: Entity) {
  return findRecords(holder, entity, isVisibleTo(holder, userId));
}

export async function readVisibleRecord<Entity extends EntityName>(
  holder: DatabaseHolder,
  userId: string,
  entity: Entity,
  id: string,
) {
  return (await findRecords(holder, entity, and(eq(records.id, id), isVisibleTo(holder, userId)))).at(0);
}

/** Locks the record's scope and returns the record, which then cannot change or move until the transaction ends. */
export async function lockRecord<Entity extends EntityName>(
  transaction: Transaction,
  entity: Entity,
  id: string,
): Promise<RecordsByEntity[Entity] | undefined> {
  let record = await readRecord(transaction, entity, id);
  let lockedScopeId: string | undefined;
  while (record && record.scopeId !== lockedScopeId) {
    lockedScopeId = record.scopeId;
    await lockScopes(transaction, [lockedScopeId]);
    record = await readRecord(transaction, entity, id);
  }
  return record;
}

export function listUserScopes(
  { db }: DatabaseHolder,
  userId: string,
): Promise<{ id: string; kind: ScopeKind; role: ProjectRole }[]> {
  return db
    .select({ id: scopes.id, kind: scopes.kind, role: scopeMembers.role })
    .from(scopeMembers)
    .innerJoin(scopes, eq(scopes.id, scopeMembers.scopeId))
    .where(eq(scopeMembers.userId, userId));
}
