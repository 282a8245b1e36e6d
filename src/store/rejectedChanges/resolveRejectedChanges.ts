import type { ChangeDraft, Task } from '@daymark/domain';

import type { RejectedChange, Workspace } from '../workspace';
import type { RejectedGroup } from './groupRejectedChanges';

// Each resolution stores its new changes before it removes the rejected ones, so an interruption loses no text.

const TEXT_FIELDS = ['name', 'note', 'body'];

/** The task fields that mean the same outside the task's project. */
const COPIED_TASK_FIELDS = [
  'name',
  'note',
  'deadline',
  'timeNeededMin',
  'categoryIds',
  'starred',
  'completedAt',
  'repeat',
  'reminderAt',
] as const satisfies (keyof Task)[];

function hasTaskText({ subject, payload }: RejectedChange): boolean {
  return subject.taskId !== null && TEXT_FIELDS.some((field) => field in payload);
}

export function canMoveToInbox(group: RejectedGroup): boolean {
  return group.changes.some(hasTaskText);
}

export async function retryRejectedGroup(workspace: Workspace, group: RejectedGroup): Promise<void> {
  const drafts = group.changes.map(({ id, createdAt, subject, rejectionCode, ...draft }) => draft);
  await workspace.commitChangesInSlices(drafts);
  workspace.discardRejectedChanges(group.changes);
}

export async function discardRejectedGroup(workspace: Workspace, group: RejectedGroup): Promise<void> {
  const entityIds = new Set(group.changes.map((change) => change.entityId));
  for (const { attachmentId, commentId } of workspace.uploads.listUploads()) {
    const isOrphaned = entityIds.has(commentId) && !workspace.reader.getRecord('comment', commentId);
    if (isOrphaned) await workspace.uploads.cancelUpload(attachmentId);
  }
  workspace.discardRejectedChanges(group.changes);
}

function pickTaskFields(values: Record<string, unknown>): Record<string, unknown> {
  const fields = Object.fromEntries(COPIED_TASK_FIELDS.map((field) => [field, values[field]]));
  return fields.deadline ? fields : { ...fields, repeat: null };
}

/** The creations of the Inbox copies, by the id of the record that each one copies. */
function draftInboxCopies(workspace: Workspace, group: RejectedGroup, createUuid: () => string) {
  const taskIds = new Set(group.changes.filter(hasTaskText).map((change) => change.subject.taskId));
  const copies = new Map<string, ChangeDraft>();
  for (const { entity, entityId, payload, subject } of group.changes) {
    if (subject.taskId === null || !taskIds.has(subject.taskId)) continue;
    const taskCopy = copies.get(subject.taskId) ?? {
      entity: 'task',
      entityId: createUuid(),
      op: 'upsert',
      payload: pickTaskFields(workspace.reader.getRecord('task', subject.taskId) ?? { name: subject.name }),
    };
    copies.set(subject.taskId, taskCopy);

    const childCopy = copies.get(entityId);
    if (entity === 'task') taskCopy.payload = pickTaskFields({ ...taskCopy.payload, ...payload });
    else if (childCopy) childCopy.payload = { ...childCopy.payload, ...payload };
    else if ('name' in payload || 'body' in payload) {
      const childPayload = { ...payload, taskId: taskCopy.entityId };
      copies.set(entityId, { entity, entityId: createUuid(), op: 'upsert', payload: childPayload });
    }
  }
  return copies;
}

/** Saves the group's tasks, with their checklist items, comments and files, as new tasks in the Inbox. */
export async function moveRejectedGroupToInbox(
  workspace: Workspace,
  group: RejectedGroup,
  createUuid: () => string,
): Promise<void> {
  const copies = draftInboxCopies(workspace, group, createUuid);
  await workspace.commitChangesInSlices(Array.from(copies.values()));
  for (const [id, copy] of copies) if (copy.entity === 'comment') workspace.uploads.moveUploads(id, copy.entityId);
  workspace.discardRejectedChanges(group.changes);
}
