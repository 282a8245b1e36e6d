import type { Project } from '../records/project';
import type { Task } from '../records/task';

export interface AgendaScope {
  userId: string;
  projects: readonly Pick<Project, 'id' | 'status' | 'shared' | 'deleted'>[];
  /** Also takes the tasks of shared projects that belong to other members. */
  includesEveryone?: boolean;
}

/**
 * The tasks that count towards the user's own days: those outside archived projects and, in a shared project,
 * those assigned to the user or created by the user and unassigned.
 */
export function selectAgendaTasks(tasks: readonly Task[], { userId, projects, includesEveryone }: AgendaScope): Task[] {
  const activeProjects = new Map(
    projects
      .filter((project) => project.status === 'active' && !project.deleted)
      .map((project) => [project.id, project]),
  );
  return tasks.filter((task) => {
    if (task.projectId === null) return true;
    const project = activeProjects.get(task.projectId);
    if (!project) return false;
    return !project.shared || includesEveryone || (task.assigneeId ?? task.createdById) === userId;
  });
}
