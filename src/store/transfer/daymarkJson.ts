import type { z } from 'zod';

import { parseJsonChunks } from './chunkedJson';
import {
  EXPORT_VERSION,
  type ExportedTask,
  exportedTaskSchema,
  exportEnvelopeSchema,
  exportHeaderSchema,
} from './exportFormat';
import {
  createImportedTask,
  type ImportedFile,
  type ImportedTask,
  ImportError,
  keepInNote,
  TaskLimitError,
} from './importModel';
import { visitInSlices } from './slices';
import { removeUnstorableCharacters } from './textLimits';

function parseSection<Value>(schema: z.ZodType<Value>, value: unknown, sectionName: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join(' › ');
  throw new ImportError(`${sectionName} is damaged${fieldPath ? ` at “${fieldPath}”` : ''}. Export it again.`);
}

function createTagNameResolver(tags: readonly { id: string; name: string }[]): (ids: string[]) => string[] {
  const namesById = new Map(tags.map((tag) => [tag.id, tag.name]));
  return (ids) => ids.flatMap((id) => namesById.get(id) ?? []);
}

function convertTask(source: ExportedTask, categoryNames: string[]): ImportedTask {
  const { deadline, timeNeededMin, starred, completedAt, repeat, reminderAt } = source;
  const task: ImportedTask = {
    ...createImportedTask(source.id, source.projectId, source.name),
    noteParagraphs: [source.note],
    fields: { deadline, timeNeededMin, starred, completedAt, repeat, reminderAt, source: source.source },
    categoryNames,
    checklistItems: source.checklistItems,
  };
  if (source.assigneeName) keepInNote(task, 'assignee', 'Assigned to', removeUnstorableCharacters(source.assigneeName));

  for (const { body, authorName, fileNames } of source.comments) {
    const lines = [authorName === null ? body : `${authorName}: ${body}`, ...fileNames.map((name) => `File: ${name}`)];
    task.commentBodies.push(removeUnstorableCharacters(lines.filter(Boolean).join('\n')));
    task.omissions.push(...fileNames.map((value) => ({ kind: 'file' as const, value })));
  }
  return task;
}

export async function readDaymarkJson(chunks: readonly string[], maxTaskCount: number): Promise<ImportedFile> {
  const json = await parseJsonChunks(chunks).catch(() => {
    throw new ImportError('This file is damaged or cut short. Export it again.');
  });
  const header = exportHeaderSchema.safeParse(json);
  if (!header.success) throw new ImportError('This JSON file isn’t a Daymark export.');
  if (header.data.version > EXPORT_VERSION) {
    throw new ImportError('A newer version of Daymark made this export. Update the app, then try again.');
  }

  const document = parseSection(exportEnvelopeSchema, json, 'This export');
  if (document.tasks.length > maxTaskCount) throw new TaskLimitError();
  const getCategoryNames = createTagNameResolver(document.categories);
  const getLabelNames = createTagNameResolver(document.labels);
  const tasks: ImportedTask[] = [];
  await visitInSlices(document.tasks, (value, index) => {
    const source = parseSection(exportedTaskSchema, value, `Task ${index + 1} of this export`);
    tasks.push(convertTask(source, getCategoryNames(source.categoryIds)));
  });

  return {
    format: 'daymark',
    sourceAccountId: document.accountId,
    categories: document.categories,
    labels: document.labels,
    projects: document.projects.map(({ id, name, color, status, labelIds }) => ({
      key: id,
      name,
      color,
      isArchived: status === 'archived',
      labelNames: getLabelNames(labelIds),
    })),
    templates: document.templates.map((template) => ({
      key: template.id,
      name: template.name,
      tasks: template.tasks.map(({ categoryIds, ...fields }) => ({
        ...fields,
        categoryNames: getCategoryNames(categoryIds),
      })),
    })),
    tasks,
    omissions: [],
  };
}
