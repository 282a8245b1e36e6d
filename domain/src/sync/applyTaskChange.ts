import { getDeadlineDate, isTimedDeadline } from '../dates/deadline';
import { ENTITIES, type EntityRecord, TASK_CHILD_ENTITIES } from '../records/entities';
import type { Task } from '../records/task';
import { type Change, type ChangeContext, ChangeRejection } from './change';
import { createSyncMetadata, mergePatch } from './mergePatch';
import {
  findTargetRecord,
  parsePatch,
  requireField,
  requireUndeletedRecord,
  requireZoneConverter,
} from './preconditions';
import { createSuccessor, deleteUneditedSuccessor } from './successor';

export function createDefaultTask(id: string, name: string, userId: string, createdAt: string): Task {
  return {
    projectId: null,
    name,
    note: '',
    deadline: null,
    hasTime: false,
    timeNeededMin: null,
    categoryIds: [],
    starred: false,
    assigneeId: null,
    completedAt: null,
    repeat: null,
    reminderAt: null,
    source: 'app',
    sortKey: '',
    createdById: userId,
    completedById: null,
    reminderOwnerId: null,
    assignedById: null,
    // Last, because V8 builds an object 20 times slower when new fields follow a leading spread.
    ...createSyncMetadata(id, userId, createdAt),
  };
}

function assertRepeatIsValid({ repeat, deadline }: Task, context: ChangeContext): void {
  if (repeat === null) return;
  const zone = requireZoneConverter(context, repeat.timeZone);
  if (deadline === null) throw new ChangeRejection('invalid', 'repeat requires a deadline, received null');
  const deadlineDate = getDeadlineDate(repeat.originalDeadline ?? deadline, zone);
  if (repeat.until !== null && repeat.until < deadlineDate) {
    throw new ChangeRejection('invalid', `repeat.until must be ${deadlineDate} or later, received ${repeat.until}`);
  }
}

/** Recomputes the fields that no change writes directly. */
function deriveFields(previous: Task, merged: Task, isReschedule: boolean, context: ChangeContext): Task {
  const task = { ...merged, hasTime: isTimedDeadline(merged.deadline) };
  if (task.deadline === null) task.repeat = null;
  if (task.projectId !== previous.projectId) {
    const project = task.projectId === null ? null : requireUndeletedRecord(context, 'project', task.projectId);
    task.scopeId = project?.id ?? context.userId;
    const isAssigneeMember = project?.shared === true && project.memberIds.some((id) => id === task.assigneeId);
    if (task.assigneeId === previous.assigneeId && !isAssigneeMember) task.assigneeId = null;
  }
  if (task.completedAt !== previous.completedAt) task.completedById = task.completedAt && context.userId;
  if (task.assigneeId !== previous.assigneeId) task.assignedById = task.assigneeId && context.userId;
  if (task.reminderAt !== previous.reminderAt) {
    // A reminder that moves with its deadline still belongs to the user who set it.
    const keptOwnerId = isReschedule ? previous.reminderOwnerId : null;
    task.reminderOwnerId = task.reminderAt && (keptOwnerId ?? context.userId);
  }
  return task;
}

function moveChildrenToTaskScope(task: Task, context: ChangeContext): EntityRecord[] {
  return TASK_CHILD_ENTITIES.flatMap((entity) =>
    context
      .listTaskChildren(entity, task.id)
      .map((child) => ({ entity, record: { ...child, scopeId: task.scopeId } }) as EntityRecord),
  );
}

export function applyTaskChange(change: Change, context: ChangeContext): EntityRecord[] {
  const { hasTime: _hasTime, ...patch } = parsePatch(ENTITIES.task.patchSchema, change, context);
  const existing = findTargetRecord(context, 'task', change);
  const previous =
    existing ?? createDefaultTask(change.entityId, requireField(patch.name, 'name'), context.userId, change.createdAt);
  const merged = existing ? mergePatch<Task>(existing, patch, change.createdAt) : { ...previous, ...patch };
  if (merged.repeat !== previous.repeat) assertRepeatIsValid(merged, context);

  const task = deriveFields(previous, merged, patch.deadline !== undefined, context);
  const writes: EntityRecord[] = [{ entity: 'task', record: task }];
  if (!existing) return writes;

  if (task.scopeId !== existing.scopeId) writes.push(...moveChildrenToTaskScope(task, context));
  if (existing.completedAt === null && task.completedAt !== null) writes.push(...createSuccessor(task, context));
  if (existing.completedAt !== null && task.completedAt === null)
    writes.push(...deleteUneditedSuccessor(task, context));
  return writes;
}
