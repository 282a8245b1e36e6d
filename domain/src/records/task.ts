import { z } from 'zod';

import {
  calendarDateSchema,
  commentBodySchema,
  deadlineSchema,
  idSchema,
  instantSchema,
  noteSchema,
  sortKeySchema,
  syncMetadataSchema,
  tagIdsSchema,
  taskNameSchema,
  timeNeededSchema,
  timeZoneSchema,
  weekdaySchema,
} from './fields';
import { LIMITS } from './limits';

const INTERVAL_MESSAGE = `Choose a number from 1 to ${LIMITS.repeatInterval}.`;

export const repeatRuleSchema = z.strictObject({
  freq: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int(INTERVAL_MESSAGE).min(1, INTERVAL_MESSAGE).max(LIMITS.repeatInterval, INTERVAL_MESSAGE),
  weekdays: z.array(weekdaySchema).min(1, 'Choose at least one day.').max(7).nullable().default(null),
  until: calendarDateSchema.nullable().default(null),
  timeZone: timeZoneSchema,
  /** The intended day after a shorter month clamped it. Applies while the deadline is a month's last day. */
  dayOfMonth: z.int().min(1).max(31).nullish(),
  /** The intended `HH:mm` after a daylight-saving gap moved it. Applies while it resolves to the deadline. */
  timeOfDay: z.iso.time({ precision: -1 }).nullish(),
  /** The deadline to step from after only this occurrence was rescheduled. */
  originalDeadline: deadlineSchema.nullish(),
  /** Absent means `schedule`. */
  recurrenceMode: z.enum(['schedule', 'completion']).optional(),
});
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

export const taskFieldsSchema = z.object({
  /** `null` is the Inbox. */
  projectId: idSchema.nullable(),
  name: taskNameSchema,
  note: noteSchema,
  /** `YYYY-MM-DD` when `hasTime` is false, an instant when it is true. */
  deadline: deadlineSchema.nullable(),
  hasTime: z.boolean(),
  timeNeededMin: timeNeededSchema.nullable(),
  categoryIds: tagIdsSchema,
  starred: z.boolean(),
  assigneeId: idSchema.nullable(),
  completedAt: instantSchema.nullable(),
  repeat: repeatRuleSchema.nullable(),
  reminderAt: instantSchema.nullable(),
  source: z.enum(['app', 'voice', 'email', 'watch']),
  sortKey: sortKeySchema,
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskSchema = syncMetadataSchema.extend({
  ...taskFieldsSchema.shape,
  createdById: idSchema,
  completedById: idSchema.nullable(),
  reminderOwnerId: idSchema.nullable(),
  assignedById: idSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const checklistItemFieldsSchema = z.object({
  taskId: idSchema,
  name: taskNameSchema,
  isChecked: z.boolean(),
  sortKey: sortKeySchema,
});
export const checklistItemSchema = syncMetadataSchema.extend(checklistItemFieldsSchema.shape);
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const commentFieldsSchema = z.object({ taskId: idSchema, body: commentBodySchema });
export const commentSchema = syncMetadataSchema.extend({
  ...commentFieldsSchema.shape,
  /** `null` after the author deleted their account. */
  authorId: idSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

/** The server creates an attachment when its upload finishes; a pending or failed upload exists only on the phone. */
export const attachmentSchema = syncMetadataSchema.extend({
  commentId: idSchema,
  taskId: idSchema,
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});
export type Attachment = z.infer<typeof attachmentSchema>;
