import {
  type ChangeDraft,
  draftCreation,
  draftEdit,
  getEffectivePlan,
  getProjectAccess,
  isArchivedImportTarget,
  LIMITS,
  PLAN_LIMITS,
  selectOwnedActiveProjects,
} from '@daymark/domain';

import { getColorByIndex } from '../projects/colorByIndex';
import { deriveUndeletedId } from './importIds';
import type { ImportedProject } from './importModel';
import { truncateName } from './textLimits';
import type { TransferSnapshot } from './transferSnapshot';

/** Drafts the projects of an import within the plan's limit on active projects. */
export function createProjectPlanner(
  { reader, account, user, projects }: TransferSnapshot,
  resolveLabelNames: (names: string[]) => string[],
  now: string,
) {
  const isOnFreePlan = getEffectivePlan(account, now) === 'free';
  const drafts: ChangeDraft[] = [];
  /** Committed after the tasks. */
  const finalDrafts: ChangeDraft[] = [];
  const planLimitedNames: string[] = [];
  /** The projects from an earlier import that accept no new task. */
  const lockedIds = new Set<string>();
  let activeCount = selectOwnedActiveProjects(projects, user.id).length;

  function draftProject(id: string, project: ImportedProject): void {
    const name = truncateName(project.name, LIMITS.projectNameLength);
    const isActive = !project.isArchived && (!isOnFreePlan || activeCount < PLAN_LIMITS.freeActiveProjectCount);
    // On the free plan an archived project accepts tasks only while it has this flag.
    const isArchivedByPlanLimit = isOnFreePlan && !isActive;
    drafts.push(
      draftCreation('project', id, {
        name,
        color: project.color ?? getColorByIndex(projects.length + drafts.length),
        status: isActive ? 'active' : 'archived',
        isArchivedByPlanLimit,
        labelIds: resolveLabelNames(project.labelNames),
      }),
    );
    if (isActive) activeCount += 1;
    else if (!project.isArchived) planLimitedNames.push(name);
    else if (isArchivedByPlanLimit) finalDrafts.push(draftEdit('project', id, { isArchivedByPlanLimit: false }));
  }

  function planProject(project: ImportedProject, format: string): string {
    const id = deriveUndeletedId(reader, 'project', account.id, `${format}/${project.key}`);
    const existing = reader.getRecord('project', id);
    if (existing) {
      const { canAddTasks } = getProjectAccess(existing, account, user.id, now, projects);
      if (!canAddTasks && !isArchivedImportTarget(existing)) lockedIds.add(id);
    } else if (!drafts.some((draft) => draft.entityId === id)) {
      draftProject(id, project);
    }
    return id;
  }

  return { drafts, finalDrafts, planLimitedNames, lockedIds, planProject };
}
