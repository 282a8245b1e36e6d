import type { EntityName, EntityRecord, Project } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import { awaitPipeline } from './pipeline';
import { listVisibleRecords } from './readRecords';
import { SCOPE_LOCK_CLAUSE } from './scopes';

export interface RecordRequest {
  ids: Set<string>;
  /** The tasks whose children are needed. */
  parentTaskIds: Set<string>;
  needsProjectList: boolean;
}

/** The user's own scope is always locked. That serialises their pushes, and so their count of active projects. */
const LOCK_SQL = `
  SELECT id FROM scopes WHERE id = ANY(ARRAY(
    SELECT scope_id FROM scope_members WHERE user_id = $1
      AND scope_id = ANY($1 || $2::uuid[] || ARRAY(SELECT scope_id FROM records WHERE id = ANY($2)))
  )) ${SCOPE_LOCK_CLAUSE}`;

// Reads each record's project and parent task with it. `data` is null where the user is not a member of the scope.
// The planner cannot see the length of an array in a subquery, so it keeps one plan instead of making one per call.
const READ_SQL = `
  WITH named AS (SELECT id, entity, scope_id, task_id, data FROM records WHERE id = ANY((SELECT $2::uuid[])::uuid[]))
  SELECT id, entity, (SELECT data FROM scope_members WHERE user_id = $1 AND scope_id = found.scope_id) AS data
  FROM (
    SELECT id, entity, scope_id, data FROM named
    UNION ALL
    SELECT id, entity, scope_id, data FROM records
    WHERE id = ANY(ARRAY(SELECT unnest(ARRAY[nullif(scope_id, $1), task_id]) FROM named))
    UNION ALL
    SELECT id, entity, scope_id, data FROM records WHERE task_id = ANY((SELECT $3::uuid[])::uuid[])
  ) AS found
  UNION ALL
  SELECT id, null, null FROM scopes WHERE id = ANY((SELECT $2)::uuid[])`;

interface ReadRow {
  id: string;
  /** `null` for a scope's own row. */
  entity: EntityName | null;
  data: EntityRecord['record'] | null;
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
    private readonly userId: string,
  ) {}

  /** Sends its first two statements before it yields, so a statement that the caller sends next runs under the locks. */
  async load({ ids, parentTaskIds, needsProjectList }: RecordRequest): Promise<void> {
    const { transaction, userId } = this;
    const idList = [...ids];
    const [lockResult, readResult] = await awaitPipeline([
      transaction.client.query<{ id: string }>({
        name: 'sync_lock_user_scopes',
        text: LOCK_SQL,
        values: [userId, idList],
      }),
      transaction.client.query<ReadRow>({
        name: 'sync_read_locked_records',
        text: READ_SQL,
        values: [userId, idList, [...parentTaskIds]],
      }),
    ]);
    for (const { id } of lockResult.rows) this.lockedScopeIds.add(id);
    for (const id of ids) this.loadedIds.add(id);
    for (const taskId of parentTaskIds) this.childIdsByTask.set(taskId, new Set());
    for (const row of readResult.rows) this.addRow(row, parentTaskIds);
    if (needsProjectList) this.projectList = await listVisibleRecords(transaction, userId, 'project');
  }

  private addRow({ id, entity, data }: ReadRow, parentTaskIds: Set<string>): void {
    if (data && !this.lockedScopeIds.has(data.scopeId)) {
      // It moved, or became visible, between the lock and the read. The next load locks its scope.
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
