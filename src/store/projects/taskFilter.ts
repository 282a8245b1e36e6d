import type { Project, Task } from '@daymark/domain';

export const UNASSIGNED = 'unassigned';

export interface TaskFilter {
  /** Labels tag projects, so this one widens the list instead of narrowing it. */
  labelId: string | null;
  categoryId: string | null;
  /** A user's id, or `UNASSIGNED`. */
  assigneeId: string | null;
  includesCompleted: boolean;
}

export const EMPTY_TASK_FILTER: TaskFilter = {
  labelId: null,
  categoryId: null,
  assigneeId: null,
  includesCompleted: false,
};

/** `projectId` and, with a label filter, every active project that has the label. */
export function selectFilteredProjectIds(
  projectId: string,
  projects: readonly Project[],
  { labelId }: TaskFilter,
): string[] {
  const labelledProjects = projects.filter(
    (project) =>
      project.id !== projectId && project.status === 'active' && project.labelIds.some((id) => id === labelId),
  );
  return [projectId, ...labelledProjects.map((project) => project.id)];
}

export function matchesTaskFilter(task: Task, { categoryId, assigneeId, includesCompleted }: TaskFilter): boolean {
  return (
    (includesCompleted || task.completedAt === null) &&
    (categoryId === null || task.categoryIds.includes(categoryId)) &&
    (assigneeId === null || (task.assigneeId ?? UNASSIGNED) === assigneeId)
  );
}
