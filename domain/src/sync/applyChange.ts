import { z } from 'zod';

import type { User } from '../records/account';
import { ENTITIES, type EntityName, type EntityRecord } from '../records/entities';
import type { Project, Tag } from '../records/project';
import type { Attachment, ChecklistItem, Comment } from '../records/task';
import type { Template } from '../records/template';
import { applyTaskChange } from './applyTaskChange';
import { type Change, type ChangeContext, ChangeRejection } from './change';
import { createSyncMetadata, mergePatch } from './mergePatch';
import {
  findTargetRecord,
  parsePatch,
  requireField,
  requireRecord,
  requireUndeletedRecord,
  requireZoneConverter,
} from './preconditions';

function reduceUser(change: Change, context: ChangeContext): User {
  const patch = parsePatch(ENTITIES.user.patchSchema, change, context);
  if (patch.timeZone !== undefined) requireZoneConverter(context, patch.timeZone);
  return mergePatch<User>(requireRecord(context, 'user', change.entityId), patch, change.createdAt);
}

function reduceProject(change: Change, context: ChangeContext): Project {
  const patch = parsePatch(ENTITIES.project.patchSchema, change, context);
  const existing = findTargetRecord(context, 'project', change);
  if (existing) return mergePatch<Project>(existing, patch, change.createdAt);
  return {
    ...createSyncMetadata(change.entityId, change.entityId, change.createdAt),
    status: 'active',
    labelIds: [],
    isArchivedByPlanLimit: false,
    ...patch,
    name: requireField(patch.name, 'name'),
    color: requireField(patch.color, 'color'),
    accountId: context.accountId,
    ownerId: context.userId,
    shared: false,
    isSharedWithTeam: false,
    memberIds: [context.userId],
    members: [],
    categories: [],
    labels: [],
    ownerPlanEndsAt: null,
  };
}

function reduceTag(entity: 'category' | 'label', change: Change, context: ChangeContext): Tag {
  const patch = parsePatch(ENTITIES[entity].patchSchema, change, context);
  const existing = findTargetRecord(context, entity, change);
  if (existing) return mergePatch<Tag>(existing, patch, change.createdAt);
  return {
    ...createSyncMetadata(change.entityId, context.userId, change.createdAt),
    color: 'slate',
    ...patch,
    name: requireField(patch.name, 'name'),
    accountId: context.accountId,
  };
}

function reduceTemplate(change: Change, context: ChangeContext): Template {
  // `validate` stops at the first problem, where parsing would collect one for each item of the nested lists.
  if (change.op === 'upsert' && !z.validate(ENTITIES.template.patchSchema, change.payload)) {
    throw new ChangeRejection('invalid', 'payload does not match the template schema');
  }
  const patch = parsePatch(ENTITIES.template.patchSchema, change, context);
  const existing = findTargetRecord(context, 'template', change);
  const template = existing
    ? mergePatch<Template>(existing, patch, change.createdAt)
    : {
        ...createSyncMetadata(change.entityId, context.userId, change.createdAt),
        tasks: [],
        teamId: null,
        ...patch,
        name: requireField(patch.name, 'name'),
        accountId: context.accountId,
      };
  return { ...template, scopeId: template.teamId ?? context.userId };
}

/** The scope of the task that a new child joins. */
function getParentTaskScopeId(taskId: string, context: ChangeContext): string {
  const task = requireUndeletedRecord(context, 'task', taskId);
  if (task.projectId !== null) requireUndeletedRecord(context, 'project', task.projectId);
  return task.scopeId;
}

function reduceChecklistItem(change: Change, context: ChangeContext): ChecklistItem {
  const { taskId: patchTaskId, ...patch } = parsePatch(ENTITIES.checklistItem.patchSchema, change, context);
  const existing = findTargetRecord(context, 'checklistItem', change);
  if (existing) return mergePatch<ChecklistItem>(existing, patch, change.createdAt);
  const taskId = requireField(patchTaskId, 'taskId');
  return {
    ...createSyncMetadata(change.entityId, getParentTaskScopeId(taskId, context), change.createdAt),
    isChecked: false,
    sortKey: '',
    ...patch,
    name: requireField(patch.name, 'name'),
    taskId,
  };
}

/** A comment is inserted once; after that only `deleted` changes. */
function reduceComment(change: Change, context: ChangeContext): Comment {
  const patch = parsePatch(ENTITIES.comment.patchSchema, change, context);
  const existing = findTargetRecord(context, 'comment', change);
  if (existing) return mergePatch<Comment>(existing, { deleted: patch.deleted }, change.createdAt);
  const taskId = requireField(patch.taskId, 'taskId');
  return {
    ...createSyncMetadata(change.entityId, getParentTaskScopeId(taskId, context), change.createdAt),
    taskId,
    body: requireField(patch.body, 'body'),
    authorId: context.userId,
  };
}

/** A deletion always wins: the upload's time is the server's, which a phone's clock may trail. */
function reduceAttachment(change: Change, context: ChangeContext): Attachment {
  const patch = parsePatch(ENTITIES.attachment.patchSchema, change, context);
  return {
    ...mergePatch<Attachment>(requireRecord(context, 'attachment', change.entityId), patch, change.createdAt),
    ...patch,
  };
}

const REDUCERS: Record<EntityName, (change: Change, context: ChangeContext) => EntityRecord[]> = {
  user: (change, context) => [{ entity: 'user', record: reduceUser(change, context) }],
  account: () => {
    throw new ChangeRejection('read_only', 'entity account is written only by the server');
  },
  project: (change, context) => [{ entity: 'project', record: reduceProject(change, context) }],
  category: (change, context) => [{ entity: 'category', record: reduceTag('category', change, context) }],
  label: (change, context) => [{ entity: 'label', record: reduceTag('label', change, context) }],
  template: (change, context) => [{ entity: 'template', record: reduceTemplate(change, context) }],
  task: applyTaskChange,
  checklistItem: (change, context) => [{ entity: 'checklistItem', record: reduceChecklistItem(change, context) }],
  comment: (change, context) => [{ entity: 'comment', record: reduceComment(change, context) }],
  attachment: (change, context) => [{ entity: 'attachment', record: reduceAttachment(change, context) }],
};

/**
 * The only code that merges a change, on the server and on the phone. It modifies nothing, and returns the
 * records to store, the change's own record first.
 *
 * @throws ChangeRejection
 */
export function applyChange(change: Change, context: ChangeContext): EntityRecord[] {
  return REDUCERS[change.entity](change, context);
}
