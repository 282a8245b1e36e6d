import { type ChangeDraft, compareBySortKey, draftCreation, type Task } from '@daymark/domain';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import { createSortKeyAfter } from '../tasks/manualOrder';
import { createIdDeriver, deriveUndeletedId } from './importIds';
import type { ImportedFile, ImportedTask, ImportedTemplate, Omission } from './importModel';
import { createProjectPlanner } from './projectPlanner';
import { visitInSlices } from './slices';
import { createTagResolver } from './tagResolver';
import { fitTaskText, truncateName } from './textLimits';
import type { TransferSnapshot } from './transferSnapshot';

export interface ImportPlan {
  /** In dependency order. A group is committed as a whole, so that no task arrives without its children. */
  draftGroups: ChangeDraft[][];
  counts: Record<'project' | 'task' | 'checklistItem' | 'comment' | 'category' | 'label' | 'template', number>;
  /** The tasks that an earlier import already added. */
  duplicateTaskCount: number;
  /** The projects that arrive archived because of the free plan's limit. */
  planLimitedProjectNames: string[];
  /** True for an export of this same account, whose records arrive as copies. */
  isOwnExport: boolean;
  omissions: Omission[];
}

/** Imported tasks follow the Inbox's manually ordered ones. */
async function createFirstSortKey({ tasks }: TransferSnapshot): Promise<string> {
  let lastTask: Task | undefined;
  await visitInSlices(tasks, (task) => {
    if (task.projectId !== null || task.sortKey === '') return;
    if (!lastTask || compareBySortKey(task, lastTask) > 0) lastTask = task;
  });
  return createSortKeyAfter(lastTask ? [lastTask] : []);
}

/** Decides what `files` add to the workspace. It writes nothing. */
export async function planImport(
  files: readonly ImportedFile[],
  snapshot: TransferSnapshot,
  now: string,
  onProgress?: (fraction: number) => void,
): Promise<ImportPlan> {
  const { reader, account } = snapshot;
  const categories = createTagResolver('category', snapshot);
  const labels = createTagResolver('label', snapshot);
  const projects = createProjectPlanner(snapshot, labels.resolveNames, now);
  const deriveId = createIdDeriver(account.id);
  const plannedIds = new Set<string>();
  const recordGroups: ChangeDraft[][] = [];
  const omissions = files.flatMap((file) => file.omissions);
  const counts = { task: 0, checklistItem: 0, comment: 0, template: 0 };
  let duplicateTaskCount = 0;
  let sortKey = await createFirstSortKey(snapshot);

  function claimId(entity: 'task' | 'template', id: string): boolean {
    if (plannedIds.has(id) || reader.getRecord(entity, id)) return false;
    plannedIds.add(id);
    counts[entity] += 1;
    return true;
  }

  function planTemplate(template: ImportedTemplate): void {
    const id = deriveUndeletedId(reader, 'template', account.id, template.key);
    if (!claimId('template', id)) return;
    const tasks = template.tasks.map(({ categoryNames, ...fields }) => ({
      ...fields,
      categoryIds: categories.resolveNames(categoryNames),
    }));
    recordGroups.push([draftCreation('template', id, { name: template.name, tasks })]);
  }

  function planTask(task: ImportedTask, sourceProjectId: string | null, format: string): void {
    const taskId = deriveId(`${sourceProjectId ?? format}/${task.key}`);
    if (!claimId('task', taskId)) {
      duplicateTaskCount += 1;
      return;
    }
    const isProjectLocked = sourceProjectId !== null && projects.lockedIds.has(sourceProjectId);
    const projectId = isProjectLocked ? null : sourceProjectId;
    const { name, note, checklistItems, commentBodies, hasLongName } = fitTaskText(task);
    const categoryIds = categories.resolveNames(task.categoryNames);
    const itemSortKeys = generateNKeysBetween(null, null, checklistItems.length);
    // Comments with the same time are displayed in id order.
    const commentIds = commentBodies.map((_body, index) => deriveId(`${taskId}/comment/${index}`)).sort();
    sortKey = generateKeyBetween(sortKey, null);
    recordGroups.push([
      draftCreation('task', taskId, { ...task.fields, projectId, name, note, categoryIds, sortKey }),
      ...checklistItems.map((item, index) =>
        draftCreation('checklistItem', deriveId(`${taskId}/item/${index}`), {
          ...item,
          taskId,
          sortKey: itemSortKeys[index],
        }),
      ),
      ...commentIds.map((id, index) => draftCreation('comment', id, { taskId, body: commentBodies[index] })),
    ]);
    counts.checklistItem += checklistItems.length;
    counts.comment += commentBodies.length;
    omissions.push(...task.omissions);
    if (isProjectLocked) omissions.push({ kind: 'lockedProject', value: name });
    if (hasLongName) omissions.push({ kind: 'longName', value: truncateName(name, 40) });
  }

  for (const [fileIndex, file] of files.entries()) {
    file.categories.forEach(categories.resolveTag);
    file.labels.forEach(labels.resolveTag);
    file.templates.forEach(planTemplate);
    const projectIdsByKey = new Map<string | null, string>(
      file.projects.map((project) => [project.key, projects.planProject(project, file.format)]),
    );
    await visitInSlices(
      file.tasks,
      (task) => planTask(task, projectIdsByKey.get(task.projectKey) ?? null, file.format),
      (fraction) => onProgress?.((fileIndex + fraction) / files.length),
    );
  }

  return {
    draftGroups: [
      ...[...categories.drafts, ...labels.drafts, ...projects.drafts].map((draft) => [draft]),
      ...recordGroups,
      ...projects.finalDrafts.map((draft) => [draft]),
    ],
    counts: {
      ...counts,
      project: projects.drafts.length,
      category: categories.drafts.length,
      label: labels.drafts.length,
    },
    duplicateTaskCount,
    planLimitedProjectNames: projects.planLimitedNames,
    isOwnExport: files.some((file) => file.sourceAccountId === account.id),
    omissions,
  };
}
