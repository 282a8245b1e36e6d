import { noteSchema, taskNameSchema, type TemplateTask, templateTaskSchema } from '@daymark/domain';
import { z } from 'zod';

export interface TemplateTaskValues extends Pick<TemplateTask, 'name' | 'note' | 'timeNeededMin' | 'categoryIds'> {
  offsetDays: string;
  /** One item a line. */
  checklist: string;
}

const { shape } = templateTaskSchema;

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Parses the form's values into a `TemplateTask`. */
export const templateTaskFormSchema = z
  .object({
    name: taskNameSchema,
    note: noteSchema,
    timeNeededMin: shape.timeNeededMin,
    categoryIds: shape.categoryIds,
    offsetDays: z.preprocess((text: string) => (text.trim() === '' ? null : Number(text)), shape.offsetDays),
    checklist: z.string().superRefine((text, context) => {
      const [issue] = shape.checklistItemNames.safeParse(splitLines(text)).error?.issues ?? [];
      if (issue) context.addIssue(`Item ${Number(issue.path[0]) + 1}: ${issue.message}`);
    }),
  })
  .transform(({ checklist, ...task }): TemplateTask => ({ ...task, checklistItemNames: splitLines(checklist) }));

export function createTemplateTaskValues(task: TemplateTask | undefined): TemplateTaskValues {
  return {
    name: task?.name ?? '',
    note: task?.note ?? '',
    timeNeededMin: task?.timeNeededMin ?? null,
    categoryIds: task?.categoryIds ?? [],
    offsetDays: String(task?.offsetDays ?? ''),
    checklist: task?.checklistItemNames.join('\n') ?? '',
  };
}

/** A template task has no id and a pull can change its index, so its offset and name identify it. */
export function getTemplateTaskFormId(templateId: string, task: TemplateTask | undefined): string {
  return `templateTask:${templateId}:${task ? `${task.offsetDays}:${task.name}` : 'new'}`;
}
