import { z } from 'zod';

import {
  colorNameSchema,
  idSchema,
  instantSchema,
  projectNameSchema,
  syncMetadataSchema,
  tagIdsSchema,
  tagNameSchema,
} from './fields';

/** A category tags tasks and a label tags projects; both have this shape. */
export const tagFieldsSchema = z.object({ name: tagNameSchema, color: colorNameSchema });
export const tagSchema = syncMetadataSchema.extend({ ...tagFieldsSchema.shape, accountId: idSchema });
export type Tag = z.infer<typeof tagSchema>;

export const tagSummarySchema = tagFieldsSchema.extend({ id: idSchema });
export type TagSummary = z.infer<typeof tagSummarySchema>;

export const projectRoleSchema = z.enum(['owner', 'editor', 'commenter']);
export type ProjectRole = z.infer<typeof projectRoleSchema>;

export const projectMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: projectRoleSchema,
});
export type ProjectMember = z.infer<typeof projectMemberSchema>;

export const projectFieldsSchema = z.object({
  name: projectNameSchema,
  color: colorNameSchema,
  status: z.enum(['active', 'archived']),
  labelIds: tagIdsSchema,
  /** True when the free plan's project limit archived the project, so that an upgrade can offer to restore it. */
  isArchivedByPlanLimit: z.boolean(),
});

export const projectSchema = syncMetadataSchema.extend({
  ...projectFieldsSchema.shape,
  accountId: idSchema,
  ownerId: idSchema,
  shared: z.boolean(),
  isSharedWithTeam: z.boolean(),
  /** Includes the owner, as does `members`. */
  memberIds: z.array(idSchema),
  members: z.array(projectMemberSchema),
  /** The categories and labels in use, so that a member can display another member's. */
  categories: z.array(tagSummarySchema),
  labels: z.array(tagSummarySchema),
  /** When the owner is on the free plan from; `null` while no end is scheduled. */
  ownerPlanEndsAt: instantSchema.nullable(),
});
export type Project = z.infer<typeof projectSchema>;
