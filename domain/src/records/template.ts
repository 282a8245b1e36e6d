import { z } from 'zod';

import {
  idSchema,
  noteSchema,
  syncMetadataSchema,
  tagIdsSchema,
  taskNameSchema,
  templateNameSchema,
  timeNeededSchema,
} from './fields';
import { LIMITS } from './limits';

const OFFSET_MESSAGE = `Choose between 0 and ${LIMITS.templateOffsetDays} days.`;

export const templateTaskSchema = z.strictObject({
  name: taskNameSchema,
  note: noteSchema.default(''),
  offsetDays: z
    .int(OFFSET_MESSAGE)
    .min(0, OFFSET_MESSAGE)
    .max(LIMITS.templateOffsetDays, OFFSET_MESSAGE)
    .nullable()
    .default(null),
  timeNeededMin: timeNeededSchema.nullable().default(null),
  categoryIds: tagIdsSchema.default([]),
  checklistItemNames: z.array(taskNameSchema).default([]),
});
export type TemplateTask = z.infer<typeof templateTaskSchema>;

export const templateFieldsSchema = z.object({
  name: templateNameSchema,
  tasks: z
    .array(templateTaskSchema)
    .max(LIMITS.templateTaskCount, `A template holds up to ${LIMITS.templateTaskCount} tasks.`),
  /** The team that shares the template; `null` for a personal one. */
  teamId: idSchema.nullable(),
});

export const templateSchema = syncMetadataSchema.extend({ ...templateFieldsSchema.shape, accountId: idSchema });
export type Template = z.infer<typeof templateSchema>;
