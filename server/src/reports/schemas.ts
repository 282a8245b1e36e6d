import { calendarDateSchema, idSchema, instantSchema, timeZoneSchema } from '@daymark/domain';
import { z } from 'zod';

export const reportQuerySchema = z.object({
  timeZone: timeZoneSchema.optional().describe("Defaults to the user's time zone"),
  weekStart: calendarDateSchema.optional().describe('A date in the last week of the report; defaults to today'),
  weekCount: z.coerce.number().int().min(1).max(53).default(8),
  projectId: idSchema.optional(),
});

const figuresSchema = z
  .object({
    completed: z.int(),
    overdue: z.int(),
    estimatedMin: z.int().describe('The time needed of the tasks due in the week'),
    completedMin: z.int().describe('The time needed of the tasks completed in the week'),
  })
  .meta({ id: 'ReportFigures' });
export type ReportFigures = z.infer<typeof figuresSchema>;

export const reportSchema = z
  .object({
    generatedAt: instantSchema,
    timeZone: z.string(),
    members: z.array(z.object({ id: idSchema, displayName: z.string() })),
    projectIds: z.array(idSchema).describe('The covered projects that the caller is a member of and may filter by'),
    weeks: z.array(
      z.object({
        weekStart: calendarDateSchema,
        totals: figuresSchema,
        rows: z.array(z.object({ memberId: idSchema, ...figuresSchema.shape })),
      }),
    ),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;
