import {
  applyAuthorizedChange,
  applyChange,
  type ChangeDraft,
  draftDeletion,
  type EntityRecord,
  parseChangeDraft,
  type RecordReader,
} from '@daymark/domain';

import type { ChangeSubject, PendingChange } from '../../sync/changeQueue';
import { type AnyRecord, createLayeredReader, RecordTable } from '../../sync/recordTable';
import type { Replica } from '../../sync/replica';

export interface PreparedChanges {
  changes: Omit<PendingChange, 'id'>[];
  writes: EntityRecord[];
  undoDrafts: ChangeDraft[];
}

/** `applyChange` clears these task fields as a consequence of others, so an undo restores them too. */
const DEPENDENT_FIELDS = ['assigneeId', 'repeat'];

function describeSubject({ entity, record }: EntityRecord, reader: RecordReader): ChangeSubject {
  const task = entity === 'task' ? record : 'taskId' in record ? reader.getRecord('task', record.taskId) : undefined;
  if (task) return { name: task.name, taskId: task.id, projectId: task.projectId };
  return {
    name: 'name' in record ? record.name : '',
    taskId: null,
    projectId: entity === 'project' ? record.id : null,
  };
}

function draftUndo(draft: ChangeDraft, previous: AnyRecord | undefined, next: AnyRecord | undefined): ChangeDraft {
  if (!previous) return draftDeletion(draft.entity, draft.entityId);
  const previousValues: Record<string, unknown> = previous;
  const nextValues: Record<string, unknown> = next ?? {};
  const fields = [
    ...(draft.op === 'delete' ? ['deleted'] : Object.keys(draft.payload)),
    ...DEPENDENT_FIELDS.filter((field) => previousValues[field] !== nextValues[field]),
  ];
  const payload = Object.fromEntries(fields.map((field) => [field, previousValues[field]]));
  return { entity: draft.entity, entityId: draft.entityId, op: 'upsert', payload, isEdit: true };
}

/**
 * Stamps, checks and applies `drafts` in order, without modifying `replica`.
 *
 * @throws ChangeRejection
 */
export function prepareChanges(replica: Replica, drafts: readonly ChangeDraft[], now: string): PreparedChanges {
  const staged = new RecordTable();
  const reader = createLayeredReader(staged, replica.view);
  const listProjects = () => [
    ...replica.view.listRecords('project').filter((project) => !staged.getRecord('project', project.id)),
    ...staged.iterateRecords('project'),
  ];
  const context = { ...replica.createChangeContext(reader), now, listProjects };
  // Before the first download the plan is unknown, so only the server can check it.
  const applyDraft = reader.getRecord('account', context.accountId) ? applyAuthorizedChange : applyChange;

  const prepared: PreparedChanges = { changes: [], writes: [], undoDrafts: [] };
  for (const draft of drafts.map(parseChangeDraft)) {
    const previous = reader.getRecord(draft.entity, draft.entityId);
    // An edit must beat the value that the user saw, even if this phone's clock is behind.
    const change = { ...draft, createdAt: previous && previous.updatedAt > now ? previous.updatedAt : now };
    const writes = applyDraft(change, context);
    const [target] = writes;
    if (!target) continue;
    staged.setEntries(writes);
    prepared.changes.push({ ...change, subject: describeSubject(target, reader) });
    prepared.writes.push(...writes);
    // A deleted file is gone from the server's storage.
    if (draft.entity !== 'attachment') prepared.undoDrafts.push(draftUndo(draft, previous, target.record));
  }
  prepared.undoDrafts.reverse();
  return prepared;
}
