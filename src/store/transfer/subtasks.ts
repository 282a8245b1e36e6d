import type { ImportedTask } from './importModel';
import { visitInSlices } from './slices';

export interface TaskNode {
  task: ImportedTask;
  parent: TaskNode | undefined;
  /** True when the source gives a date, also one that Daymark could not read. */
  hasDate: boolean;
}

function isTopLevel(node: TaskNode): boolean {
  return node.parent === undefined || node.hasDate;
}

/** The nearest ancestor that stays a task; `undefined` when the parent references form a cycle. */
function findHostTask(node: TaskNode): ImportedTask | undefined {
  const visitedNodes = new Set([node]);
  for (let ancestor = node.parent; ancestor && !visitedNodes.has(ancestor); ancestor = ancestor.parent) {
    if (isTopLevel(ancestor)) return ancestor.task;
    visitedNodes.add(ancestor);
  }
  return undefined;
}

function addAsChecklistItem(host: ImportedTask, subtask: ImportedTask): void {
  const { name, fields } = subtask;
  host.checklistItems.push({ name, isChecked: Boolean(fields.completedAt) }, ...subtask.checklistItems);
  host.commentBodies.push(...subtask.commentBodies.map((body) => `${name}: ${body}`));
  host.omissions.push(...subtask.omissions);

  const extraCategoryNames = subtask.categoryNames.filter((category) => !host.categoryNames.includes(category));
  const fieldTexts = [
    ...extraCategoryNames,
    fields.timeNeededMin ? `${fields.timeNeededMin} min` : '',
    fields.starred && !host.fields.starred ? 'high priority' : '',
  ].filter(Boolean);
  if (fieldTexts.length > 0) host.omissions.push({ kind: 'subtaskFields', value: name });

  const details = [fieldTexts.join(', '), ...subtask.noteParagraphs].filter(Boolean);
  if (details.length > 0) host.noteParagraphs.push(`${name}: ${details.join('\n')}`);
}

/** Turns each subtask into a checklist item of its nearest task. One with its own date stays a task. */
export async function flattenSubtasks(nodes: readonly TaskNode[]): Promise<ImportedTask[]> {
  const tasks: ImportedTask[] = [];
  await visitInSlices(nodes, (node) => {
    const host = isTopLevel(node) ? undefined : findHostTask(node);
    if (host) return addAsChecklistItem(host, node.task);
    if (node.parent) node.task.noteParagraphs.push(`Part of: ${node.parent.task.name}`);
    tasks.push(node.task);
  });
  return tasks;
}
