import {
  type ChangeDraft,
  compareBySortKey,
  createTemplateTasks,
  deviceZoneConverter,
  draftCreation,
  expandTemplateTasks,
  type Project,
  sortTemplateTasks,
  type TemplateTask,
} from '@daymark/domain';
import { generateNKeysBetween } from 'fractional-indexing';

import type { WorkspaceReader } from '../../sync/recordView';

interface ExpansionOptions {
  projectId: string;
  startDate: string;
  /** The categories that the user can see. A team template can name others, which are left out. */
  knownCategoryIds: ReadonlySet<string>;
  createUuid: () => string;
}

/** The tasks and checklist items that a template gives a new project. */
export function draftTemplateExpansion(
  templateTasks: readonly TemplateTask[],
  options: ExpansionOptions,
): ChangeDraft[] {
  const { projectId, startDate, knownCategoryIds, createUuid } = options;
  const taskSortKeys = generateNKeysBetween(null, null, templateTasks.length);

  return expandTemplateTasks(templateTasks, startDate).flatMap((task, taskIndex) => {
    const { name, note, deadline, timeNeededMin, checklistItemNames } = task;
    const taskId = createUuid();
    const categoryIds = task.categoryIds.filter((id) => knownCategoryIds.has(id));
    const itemSortKeys = generateNKeysBetween(null, null, checklistItemNames.length);
    return [
      draftCreation('task', taskId, {
        projectId,
        name,
        note,
        deadline,
        timeNeededMin,
        categoryIds,
        sortKey: taskSortKeys[taskIndex],
      }),
      ...checklistItemNames.map((itemName, itemIndex) =>
        draftCreation('checklistItem', createUuid(), { taskId, name: itemName, sortKey: itemSortKeys[itemIndex] }),
      ),
    ];
  });
}

/** The tasks of a template made from `project`. Tasks with equal offsets keep their manual order. */
export function readTemplateTasks(project: Project, reader: WorkspaceReader): TemplateTask[] {
  const listChecklistItemNames = (taskId: string) =>
    reader
      .listTaskChildren('checklistItem', taskId)
      .filter((item) => !item.deleted)
      .sort(compareBySortKey)
      .map((item) => item.name);
  const tasks = [...reader.listProjectTasks(project.id)].sort(compareBySortKey);
  return createTemplateTasks(tasks, listChecklistItemNames, deviceZoneConverter);
}

function serializeTask({
  name,
  note,
  offsetDays,
  timeNeededMin,
  categoryIds,
  checklistItemNames,
}: TemplateTask): string {
  return JSON.stringify([name, note, offsetDays, timeNeededMin, categoryIds, checklistItemNames]);
}

/**
 * Adds, replaces or removes one task. Template tasks have no ids, so `previous` is found by value: a pull may have
 * changed its index while the form was open. If it is gone, `next` is added.
 */
export function replaceTemplateTask(
  tasks: readonly TemplateTask[],
  previous: TemplateTask | undefined,
  next: TemplateTask | undefined,
): TemplateTask[] {
  const index = previous ? tasks.map(serializeTask).indexOf(serializeTask(previous)) : -1;
  const updatedTasks = [...tasks];
  updatedTasks.splice(index === -1 ? tasks.length : index, 1, ...(next ? [next] : []));
  return sortTemplateTasks(updatedTasks);
}
