import { type ChangeDraft, draftEdit, type Project } from '@daymark/domain';

/** Archives the active projects that are not in `keptIds`, marked so that an upgrade can offer them back. */
export function draftProjectSelection(activeProjects: readonly Project[], keptIds: readonly string[]): ChangeDraft[] {
  return activeProjects
    .filter(({ id }) => !keptIds.includes(id))
    .map(({ id }) => draftEdit('project', id, { status: 'archived', isArchivedByPlanLimit: true }));
}

export function selectRestorableProjects(projects: readonly Project[], ownerId: string): Project[] {
  return projects.filter(
    (project) => project.ownerId === ownerId && project.status === 'archived' && project.isArchivedByPlanLimit,
  );
}

/** Ends the offer to restore `projects`, and leaves them with `status`. */
export function draftRestorationChoice(projects: readonly Project[], status: Project['status']): ChangeDraft[] {
  return projects.map(({ id }) => draftEdit('project', id, { status, isArchivedByPlanLimit: false }));
}
