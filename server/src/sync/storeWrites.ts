import type { EntityRecord } from '@daymark/domain';

import { getErrorCode, type Transaction } from '../database/transaction';
import { awaitPipeline } from './pipeline';
import { IdConflictError, type RecordWrite } from './recordWrite';
import { notifyUsersAfterCommit } from './scopes';

/** Reserves `$3[i]` versions in scope `$2[i]`. A row's version is its scope's `base_version` plus its `ordinal`. */
const RESERVE_VERSIONS_SQL = `
  UPDATE scopes SET version = version + row_count
  FROM unnest($2::uuid[], $3::int[]) AS reservation (scope_id, row_count) WHERE id = ANY($2) AND id = scope_id
  RETURNING scope_id, version - row_count AS base_version`;

// One subquery for each scope: with `scope_id = ANY($2)`, a plan made for a small table scans its whole primary key.
const RESULT_SQL = `
  SELECT (SELECT count(*)::int FROM stored) AS "storedCount", ARRAY(
    SELECT DISTINCT unnest(ARRAY(SELECT user_id FROM scope_members WHERE scope_id = reserved.scope_id)) FROM reserved
  ) AS "memberIds"`;

// `$4` has each record's JSON on its own line. Inside `$1`, PostgreSQL would parse it three times instead of once.
const INSERT_RECORDS_SQL = `
  INSERT INTO records (id, scope_id, version, entity, task_id, deleted_at, project_id, assignee_id, completed_at,
    completed_by_id, deadline_date, deadline_at, time_needed_min, data)
  SELECT id, scope_id, base_version + ordinal, entity, task_id, deleted_at, project_id, assignee_id, completed_at,
    completed_by_id, deadline_date, deadline_at, time_needed_min, entry.string_to_table::json
  FROM ROWS FROM (
    json_to_recordset($1) AS (id uuid, scope_id uuid, ordinal int, entity text, task_id uuid, deleted_at timestamptz,
      project_id uuid, assignee_id uuid, completed_at timestamptz, completed_by_id uuid, deadline_date date,
      deadline_at timestamptz, time_needed_min int),
    string_to_table($4, chr(10))
  ) AS entry
  JOIN reserved USING (scope_id)`;

// Without a conflict clause, PostgreSQL skips the second index probe of a speculative insertion.
const CREATE_RECORDS_SQL = `
  WITH reserved AS (${RESERVE_VERSIONS_SQL}), stored AS (${INSERT_RECORDS_SQL} RETURNING 1) ${RESULT_SQL}`;

// The condition on the conflict keeps a record that a concurrent transaction created in a scope that is not locked.
const STORE_RECORDS_SQL = `
  WITH reserved AS (${RESERVE_VERSIONS_SQL}), stored AS (
    ${INSERT_RECORDS_SQL}
    ON CONFLICT (id) DO UPDATE SET scope_id = excluded.scope_id, version = excluded.version, task_id = excluded.task_id,
      deleted_at = CASE WHEN excluded.deleted_at IS NOT NULL THEN coalesce(records.deleted_at, excluded.deleted_at) END,
      project_id = excluded.project_id, assignee_id = excluded.assignee_id, completed_at = excluded.completed_at,
      completed_by_id = excluded.completed_by_id, deadline_date = excluded.deadline_date,
      deadline_at = excluded.deadline_at, time_needed_min = excluded.time_needed_min, data = excluded.data
    WHERE records.scope_id = excluded.scope_id AND records.entity = excluded.entity
    RETURNING 1
  ) ${RESULT_SQL}`;

const STORE_REMOVALS_SQL = `
  WITH reserved AS (${RESERVE_VERSIONS_SQL}), stored AS (
    INSERT INTO removals (scope_id, entity_id, version, entity)
    SELECT scope_id, id, base_version + ordinal, entity
    FROM json_to_recordset($1) AS entry (id uuid, scope_id uuid, ordinal int, entity text)
    JOIN reserved USING (scope_id)
    ON CONFLICT (scope_id, entity_id) DO UPDATE SET version = excluded.version, entity = excluded.entity
    RETURNING entity_id
  ), deleted AS (
    DELETE FROM records WHERE id = ANY(ARRAY(SELECT entity_id FROM stored))
  ) ${RESULT_SQL}`;

const UNIQUE_VIOLATION = '23505';

/** PostgreSQL stores one statement's rows while this process serialises the next statement's. */
const ROWS_PER_STATEMENT = 100;

interface VersionedRow {
  scope_id: string;
  /** The row's position among its scope's rows in one statement, from 1. */
  ordinal: number;
}

function createRecordRow({ entity, record }: EntityRecord, now: string) {
  const task = entity === 'task' ? record : undefined;
  return {
    id: record.id,
    scope_id: record.scopeId,
    ordinal: 0,
    entity,
    task_id: 'taskId' in record ? record.taskId : undefined,
    deleted_at: record.deleted ? now : undefined,
    project_id: task?.projectId ?? undefined,
    assignee_id: task?.assigneeId ?? undefined,
    completed_at: task?.completedAt ?? undefined,
    completed_by_id: task?.completedById ?? undefined,
    deadline_date: task?.hasTime === false ? task.deadline : undefined,
    deadline_at: task?.hasTime ? task.deadline : undefined,
    time_needed_min: task?.timeNeededMin ?? undefined,
  };
}

async function storeVersionedRows(
  transaction: Transaction,
  statement: { name: string; text: string },
  rows: VersionedRow[],
  ...extraValues: string[]
) {
  const rowCountsByScope = new Map<string, number>();
  for (const row of rows) {
    row.ordinal = (rowCountsByScope.get(row.scope_id) ?? 0) + 1;
    rowCountsByScope.set(row.scope_id, row.ordinal);
  }
  const {
    rows: [result],
  } = await transaction.client.query<{ storedCount: number; memberIds: string[] }>({
    ...statement,
    values: [JSON.stringify(rows), [...rowCountsByScope.keys()], [...rowCountsByScope.values()], ...extraValues],
  });
  if (result?.storedCount !== rows.length) throw new IdConflictError();
  notifyUsersAfterCommit(transaction, result.memberIds);
}

/**
 * Gives each record and each removal the next version of its scope. A record that changes scope is removed from the
 * old one and inserted in the new one.
 *
 * The caller holds the lock of every scope involved, which makes version order equal commit order.
 */
export async function storeWrites(transaction: Transaction, writes: readonly RecordWrite[]): Promise<void> {
  const removalRows = writes.flatMap(({ entity, id, previous, next }) =>
    previous && previous.scopeId !== next?.scopeId ? { id, scope_id: previous.scopeId, ordinal: 0, entity } : [],
  );
  if (removalRows.length > 0) {
    await storeVersionedRows(transaction, { name: 'sync_store_removals', text: STORE_REMOVALS_SQL }, removalRows);
  }

  const statement = writes.some(({ previous }) => previous)
    ? { name: 'sync_store_records', text: STORE_RECORDS_SQL }
    : { name: 'sync_create_records', text: CREATE_RECORDS_SQL };
  const entityRecords = writes.flatMap(({ entity, next }) => (next ? ({ entity, record: next } as EntityRecord) : []));
  const results = [];
  while (entityRecords.length > 0) {
    const batch = entityRecords.splice(0, ROWS_PER_STATEMENT);
    const rows = batch.map((entityRecord) => createRecordRow(entityRecord, transaction.now));
    const jsonLines = batch.map(({ record }) => JSON.stringify(record)).join('\n');
    results.push(storeVersionedRows(transaction, statement, rows, jsonLines));
  }
  await awaitPipeline(results).catch((error: unknown) => {
    throw getErrorCode(error) === UNIQUE_VIOLATION ? new IdConflictError() : error;
  });
}
