import type { EntityRecord } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import { IdConflictError, type RecordWrite } from './recordWrite';
import { notifyUsersAfterCommit } from './scopes';

/** Reserves `$3[i]` versions in scope `$2[i]`. A row's version is its scope's `base_version` plus its `ordinal`. */
const RESERVE_VERSIONS_SQL = `
  UPDATE scopes SET version = version + row_count
  FROM unnest($2::uuid[], $3::int[]) AS reservation (scope_id, row_count) WHERE id = ANY($2) AND id = scope_id
  RETURNING scope_id, version - row_count AS base_version`;

const RESULT_SQL = `
  SELECT (SELECT count(*)::int FROM stored) AS "storedCount",
    ARRAY(SELECT DISTINCT user_id FROM scope_members WHERE scope_id = ANY($2)) AS "memberIds"`;

// The condition on the conflict keeps a record that a concurrent transaction created in a scope that is not locked.
const STORE_RECORDS_SQL = `
  WITH reserved AS (${RESERVE_VERSIONS_SQL}), stored AS (
    INSERT INTO records (id, scope_id, version, entity, task_id, deleted_at, project_id, assignee_id, completed_at,
      completed_by_id, deadline_date, deadline_at, time_needed_min, data)
    SELECT id, scope_id, base_version + ordinal, entity, task_id, deleted_at, project_id, assignee_id, completed_at,
      completed_by_id, deadline_date, deadline_at, time_needed_min, data
    FROM json_to_recordset($1) AS entry (id uuid, scope_id uuid, ordinal int, entity text, task_id uuid,
      deleted_at timestamptz, project_id uuid, assignee_id uuid, completed_at timestamptz, completed_by_id uuid,
      deadline_date date, deadline_at timestamptz, time_needed_min int, data json)
    JOIN reserved USING (scope_id)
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

interface VersionedRow {
  scope_id: string;
}

function createRecordRow({ entity, record }: EntityRecord, now: string) {
  const task = entity === 'task' ? record : undefined;
  return {
    id: record.id,
    scope_id: record.scopeId,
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
    data: record,
  };
}

async function storeVersionedRows(transaction: Transaction, name: string, text: string, rows: VersionedRow[]) {
  const rowCountsByScope = new Map<string, number>();
  const numberedRows = rows.map((row) => {
    const ordinal = (rowCountsByScope.get(row.scope_id) ?? 0) + 1;
    rowCountsByScope.set(row.scope_id, ordinal);
    return { ordinal, ...row };
  });
  const {
    rows: [result],
  } = await transaction.client.query<{ storedCount: number; memberIds: string[] }>({
    name,
    text,
    values: [JSON.stringify(numberedRows), [...rowCountsByScope.keys()], [...rowCountsByScope.values()]],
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
    previous && previous.scopeId !== next?.scopeId ? { id, scope_id: previous.scopeId, entity } : [],
  );
  const recordRows = writes.flatMap(({ entity, next }) =>
    next ? createRecordRow({ entity, record: next } as EntityRecord, transaction.now) : [],
  );
  if (removalRows.length > 0)
    await storeVersionedRows(transaction, 'sync_store_removals', STORE_REMOVALS_SQL, removalRows);
  if (recordRows.length > 0) await storeVersionedRows(transaction, 'sync_store_records', STORE_RECORDS_SQL, recordRows);
}
