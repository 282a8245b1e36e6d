import { z } from 'zod';

import { isTimedDeadline } from '../dates/deadline';
import { accountSchema, userFieldsSchema, userSchema } from './account';
import { projectFieldsSchema, projectSchema, tagFieldsSchema, tagSchema } from './project';
import {
  attachmentSchema,
  checklistItemFieldsSchema,
  checklistItemSchema,
  commentFieldsSchema,
  commentSchema,
  taskFieldsSchema,
  taskSchema,
} from './task';
import { templateFieldsSchema, templateSchema } from './template';

function createPatchSchema<Shape extends z.ZodRawShape>(fieldsSchema: z.ZodObject<Shape>) {
  return z.strictObject({ ...fieldsSchema.shape, deleted: z.boolean() }).partial();
}

const taskPatchSchema = createPatchSchema(taskFieldsSchema).refine(
  ({ deadline, hasTime }) => hasTime === undefined || (deadline !== undefined && hasTime === isTimedDeadline(deadline)),
  { path: ['hasTime'], message: 'hasTime must accompany deadline, and be true only when deadline is an instant' },
);

/** Every synced entity: its key in a pull response, its stored shape, and what a change may write. */
export const ENTITIES = {
  user: {
    collection: 'users',
    recordSchema: userSchema,
    patchSchema: z.strictObject(userFieldsSchema.shape).partial(),
  },
  account: { collection: 'accounts', recordSchema: accountSchema, patchSchema: z.never() },
  project: { collection: 'projects', recordSchema: projectSchema, patchSchema: createPatchSchema(projectFieldsSchema) },
  category: { collection: 'categories', recordSchema: tagSchema, patchSchema: createPatchSchema(tagFieldsSchema) },
  label: { collection: 'labels', recordSchema: tagSchema, patchSchema: createPatchSchema(tagFieldsSchema) },
  template: {
    collection: 'templates',
    recordSchema: templateSchema,
    patchSchema: createPatchSchema(templateFieldsSchema),
  },
  task: { collection: 'tasks', recordSchema: taskSchema, patchSchema: taskPatchSchema },
  checklistItem: {
    collection: 'checklistItems',
    recordSchema: checklistItemSchema,
    patchSchema: createPatchSchema(checklistItemFieldsSchema),
  },
  comment: { collection: 'comments', recordSchema: commentSchema, patchSchema: createPatchSchema(commentFieldsSchema) },
  attachment: {
    collection: 'attachments',
    recordSchema: attachmentSchema,
    patchSchema: z.strictObject({ deleted: z.literal(true) }),
  },
} as const;

export type EntityName = keyof typeof ENTITIES;
export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export type RecordsByEntity = { [Entity in EntityName]: z.infer<(typeof ENTITIES)[Entity]['recordSchema']> };
export type PatchesByEntity = { [Entity in EntityName]: z.infer<(typeof ENTITIES)[Entity]['patchSchema']> };

/** A record together with its entity name, discriminated by `entity`. */
export type EntityRecord<Entities extends EntityName = EntityName> = {
  [Entity in Entities]: { entity: Entity; record: RecordsByEntity[Entity] };
}[Entities];

/** The entities that belong to a task through `taskId` and share its scope. */
export const TASK_CHILD_ENTITIES = ['checklistItem', 'comment', 'attachment'] as const;
export type TaskChildEntity = (typeof TASK_CHILD_ENTITIES)[number];
