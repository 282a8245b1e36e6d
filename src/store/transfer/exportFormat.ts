import {
  checklistItemFieldsSchema,
  commentBodySchema,
  idSchema,
  instantSchema,
  projectFieldsSchema,
  tagFieldsSchema,
  tagIdsSchema,
  taskFieldsSchema,
  templateFieldsSchema,
  userFieldsSchema,
} from '@daymark/domain';
import { z } from 'zod';

export const EXPORT_FORMAT = 'daymark-export';
export const EXPORT_VERSION = 1;

const exportedTagSchema = tagFieldsSchema.extend({ id: idSchema });

const exportedCommentSchema = z.object({
  body: commentBodySchema,
  /** `null` for the exporting user's own comment. */
  authorName: z.string().nullable(),
  createdAt: instantSchema,
  fileNames: z.array(z.string()),
});

export const exportedTaskSchema = taskFieldsSchema.omit({ hasTime: true, assigneeId: true, sortKey: true }).extend({
  id: idSchema,
  createdAt: instantSchema,
  assigneeName: z.string().nullable(),
  checklistItems: z.array(checklistItemFieldsSchema.pick({ name: true, isChecked: true })),
  comments: z.array(exportedCommentSchema),
});
export type ExportedTask = z.infer<typeof exportedTaskSchema>;

/** The fields that every version has. */
export const exportHeaderSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int() });

/** Leaves the tasks unchecked, so that the importer can validate them in time slices. */
export const exportEnvelopeSchema = exportHeaderSchema.extend({
  exportedAt: instantSchema,
  accountId: idSchema,
  user: userFieldsSchema.extend({ email: z.string() }),
  categories: z.array(exportedTagSchema),
  labels: z.array(exportedTagSchema),
  projects: z.array(
    projectFieldsSchema
      .pick({ name: true, color: true, status: true })
      .extend({ id: idSchema, labelIds: tagIdsSchema }),
  ),
  templates: z.array(templateFieldsSchema.pick({ name: true, tasks: true }).extend({ id: idSchema })),
  tasks: z.custom<unknown[]>(Array.isArray),
});

export type ExportDocument = Omit<z.infer<typeof exportEnvelopeSchema>, 'tasks'> & { tasks: ExportedTask[] };
