import { v5 as createUuidV5 } from 'uuid';

import type { EntityRecord } from '../records/entities';
import { type ChecklistItem, type Task, taskFieldsSchema } from '../records/task';
import { createNextOccurrence } from '../repeats/nextOccurrence';
import type { ChangeContext, RecordReader } from './change';
import { createSyncMetadata } from './mergePatch';
import { requireZoneConverter } from './preconditions';

/** A successor's field times are zero, so that every edit to it wins. */
export const SUCCESSOR_CREATED_AT = '1970-01-01T00:00:00.000Z';

const SUCCESSOR_NAMESPACE = '6f0f4d1e-5c0b-4c55-9a57-0d6a7e3b8c21';

const storableOccurrenceSchema = taskFieldsSchema.pick({ deadline: true, reminderAt: true });

/** Deterministic, so that two devices that complete one task create the same successor. */
export function getSuccessorId(id: string): string {
  return createUuidV5(id, SUCCESSOR_NAMESPACE);
}

function isUnedited(successor: Task, reader: RecordReader): boolean {
  const children = [
    ...reader.listTaskChildren('checklistItem', successor.id),
    ...reader.listTaskChildren('comment', successor.id),
  ];
  return [successor, ...children].every((record) => record.updatedAt === SUCCESSOR_CREATED_AT);
}

/** The task's checklist, unticked. A copy from an earlier completion whose source is gone is deleted. */
function copyChecklist(task: Task, successorId: string, reader: RecordReader): ChecklistItem[] {
  const itemsById = new Map<string, ChecklistItem>();
  for (const item of reader.listTaskChildren('checklistItem', successorId)) {
    itemsById.set(item.id, { ...item, scopeId: task.scopeId, deleted: true });
  }
  for (const item of reader.listTaskChildren('checklistItem', task.id)) {
    if (item.deleted) continue;
    const metadata = createSyncMetadata(getSuccessorId(item.id), task.scopeId, SUCCESSOR_CREATED_AT);
    itemsById.set(metadata.id, { ...item, ...metadata, taskId: successorId, isChecked: false });
  }
  return [...itemsById.values()];
}

/** The writes that follow the completion of `task`. */
export function createSuccessor(task: Task, context: ChangeContext): EntityRecord[] {
  if (task.repeat === null || task.deleted) return [];
  const successorId = getSuccessorId(task.id);
  const existing = context.getRecord('task', successorId);
  if (existing && !isUnedited(existing, context)) {
    const wasDeletedByReopening = existing.deleted && existing.fieldUpdatedAt.deleted === undefined;
    return wasDeletedByReopening ? [{ entity: 'task', record: { ...existing, deleted: false } }] : [];
  }

  const occurrence = createNextOccurrence(task, requireZoneConverter(context, task.repeat.timeZone));
  // A series ends at the last supported year.
  if (occurrence === null || !storableOccurrenceSchema.safeParse(occurrence).success) return [];
  const metadata = createSyncMetadata(successorId, task.scopeId, SUCCESSOR_CREATED_AT);
  const successor = { ...task, ...occurrence, ...metadata, completedAt: null, completedById: null };
  return [
    { entity: 'task', record: successor },
    ...copyChecklist(task, successorId, context).map((record) => ({ entity: 'checklistItem' as const, record })),
  ];
}

/** The writes that follow the reopening of `task`. */
export function deleteUneditedSuccessor(task: Task, reader: RecordReader): EntityRecord[] {
  const successor = reader.getRecord('task', getSuccessorId(task.id));
  if (!successor || !isUnedited(successor, reader)) return [];
  return [{ entity: 'task', record: { ...successor, deleted: true } }];
}
