import type { EntityName, EntityRecord, Project } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import { awaitPipeline } from './pipeline';
import { listVisibleRecords } from './readRecords';
import type { RecordWrite } from './recordWrite';
import { SCOPE_LOCK_CLAUSE } from './scopes';

export interface RecordRequest {
  ids: Set<string>;
  /** Ids that are probably unused. They are read, but not looked up for the lock. */
  newIds?: Set<string>;
  /** The tasks whose children are needed. */
  parentTaskIds: Set<string>;
  needsProjectList: boolean;
}

interface RecordLoad {
  stored: LockedRecords;
  request: RecordRequest;
}

// The requests are JSON, whose size the planner cannot see, so it keeps one plan instead of making one for each call.

/** The user's own scope is always locked. That serialises their pushes, and so their count of active projects. */
const LOCK_SQL = `
  SELECT index, id FROM json_to_recordset($1) AS request (index int, "userId" uuid, ids uuid[])
  JOIN scopes ON id = ANY(ARRAY(
    SELECT scope_id FROM scope_members WHERE user_id = "userId"
      AND scope_id = ANY("userId" || ids || ARRAY(SELECT scope_id FROM records WHERE id = ANY(ids)))
  )) ${SCOPE_LOCK_CLAUSE}`;

/** Reads each record's project and parent task with it. */
const READ_SQL = `
  SELECT index, found.*
  FROM json_to_recordset($1) AS request (index int, "userId" uuid, ids uuid[], "newIds" uuid[], "parentTaskIds" uuid[])
  CROSS JOIN LATERAL (
    WITH named AS (SELECT id, entity, scope_id, task_id, data FROM records WHERE id = ANY(ids || "newIds"))
    SELECT id, entity, (SELECT data FROM scope_members WHERE user_id = "userId" AND scope_id = record.scope_id) AS data
    FROM (
      SELECT id, entity, scope_id, data FROM named
      UNION ALL
      SELECT id, entity, scope_id, data FROM records
      WHERE id = ANY(ARRAY(SELECT unnest(ARRAY[nullif(scope_id, "userId"), task_id]) FROM named))
      UNION ALL
      SELECT id, entity, scope_id, data FROM records WHERE task_id = ANY("parentTaskIds")
    ) AS record
    UNION ALL
    SELECT id, null, null FROM scopes WHERE id = ANY(ids || "newIds")
  ) AS found`;

interface LockRow {
  /** The load that asked for the row. */
  index: number;
  id: string;
}

interface ReadRow extends LockRow {
  /** `null` for a scope's own row. */
  entity: EntityName | null;
  /** `null` where the user is not a member of the record's scope. */
  data: EntityRecord['record'] | null;
}

function createRequestRow(
  { stored: { userId }, request: { ids, newIds = new Set(), parentTaskIds } }: RecordLoad,
  index: number,
) {
  return { index, userId, ids: [...ids], newIds: [...newIds], parentTaskIds: [...parentTaskIds] };
}

/** The stored records that one user's changes need, each read after its scope was locked. */
export class LockedRecords {
  readonly lockedScopeIds = new Set<string>();
  /** The records that the user may see. */
  readonly recordsById = new Map<string, EntityRecord>();
  readonly childIdsByTask = new Map<string, Set<string>>();
  /** Ids that belong to any record or scope, visible or not. */
  readonly takenIds = new Set<string>();
  readonly loadedIds = new Set<string>();
  projectList: Project[] | undefined;

  constructor(
    private readonly transaction: Transaction,
    readonly userId: string,
  ) {}

  /**
   * Serves all of `loads` with one lock and one read. It sends both statements before it yields, so a statement that
   * the caller sends next runs under the locks.
   */
  static async loadAll(transaction: Transaction, loads: readonly RecordLoad[]): Promise<void> {
    const values = [JSON.stringify(loads.map(createRequestRow))];
    const [lockResult, readResult] = await awaitPipeline([
      transaction.client.query<LockRow>({ name: 'sync_lock_user_scopes', text: LOCK_SQL, values }),
      transaction.client.query<ReadRow>({ name: 'sync_read_locked_records', text: READ_SQL, values }),
    ]);
    for (const [index, { stored, request }] of loads.entries()) {
      for (const row of lockResult.rows) if (row.index === index) stored.lockedScopeIds.add(row.id);
      for (const id of [...request.ids, ...(request.newIds ?? [])]) stored.loadedIds.add(id);
      for (const taskId of request.parentTaskIds) stored.childIdsByTask.set(taskId, new Set());
      for (const row of readResult.rows) if (row.index === index) stored.addRow(row, request.parentTaskIds);
      if (request.needsProjectList)
        stored.projectList = await listVisibleRecords(transaction, stored.userId, 'project');
    }
  }

  load(request: RecordRequest): Promise<void> {
    return LockedRecords.loadAll(this.transaction, [{ stored: this, request }]);
  }

  /** Whether storing `write` would change anything that was loaded. */
  isOutdatedBy({ entity, id, next }: RecordWrite): boolean {
    if (this.loadedIds.has(id)) return true;
    if (entity === 'project') return this.projectList !== undefined;
    return next !== undefined && 'taskId' in next && this.childIdsByTask.has(next.taskId);
  }

  private addRow({ id, entity, data }: ReadRow, parentTaskIds: Set<string>): void {
    if (data && !this.lockedScopeIds.has(data.scopeId)) {
      // It is among `newIds`, or it moved or became visible after the lock. The next load locks its scope.
      this.loadedIds.delete(id);
      return;
    }
    this.takenIds.add(id);
    if (!data) return;
    this.loadedIds.add(id);
    this.recordsById.set(id, { entity, record: data } as EntityRecord);
    if ('taskId' in data && parentTaskIds.has(data.taskId)) this.childIdsByTask.get(data.taskId)?.add(id);
  }
}
