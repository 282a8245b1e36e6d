import { isProjectActive, type Project, type ProjectMember, type Task } from '@daymark/domain';

function indexActiveProjects(projects: readonly Project[]): Map<string | null, Project> {
  return new Map(projects.filter(isProjectActive).map((project) => [project.id, project]));
}

export function selectAssignedTasks(openTasks: readonly Task[], projects: readonly Project[], userId: string): Task[] {
  const projectsById = indexActiveProjects(projects);
  return openTasks.filter((task) => task.assigneeId === userId && projectsById.has(task.projectId));
}

/** The open tasks that `userId` assigned to others, grouped by assignee in order of name. */
export function selectDelegatedTasks(
  openTasks: readonly Task[],
  projects: readonly Project[],
  userId: string,
): { assignee: ProjectMember; tasks: Task[] }[] {
  const projectsById = indexActiveProjects(projects);
  const groupsByAssigneeId = new Map<string, { assignee: ProjectMember; tasks: Task[] }>();
  for (const task of openTasks) {
    if (task.assignedById !== userId || task.assigneeId === userId) continue;
    const assignee = projectsById.get(task.projectId)?.members.find((member) => member.userId === task.assigneeId);
    if (!assignee) continue;
    const group = groupsByAssigneeId.get(assignee.userId) ?? { assignee, tasks: [] };
    group.tasks.push(task);
    groupsByAssigneeId.set(assignee.userId, group);
  }
  return [...groupsByAssigneeId.values()].sort((left, right) =>
    left.assignee.displayName.localeCompare(right.assignee.displayName),
  );
}
