import { getEffectivePlan, PLAN_LIMITS } from '../plans/plan';
import type { Account } from '../records/account';
import type { Project, ProjectRole } from '../records/project';

export type ReadOnlyReason = 'not_member' | 'member_on_free_plan' | 'owner_on_free_plan' | 'comment_only';

export interface ProjectAccess {
  /** `null` for a user who is not a member. */
  role: ProjectRole | null;
  /** Edit, complete and delete the project's tasks and their checklists. */
  canEdit: boolean;
  canComment: boolean;
  /** Rename, recolour, label, archive, share and delete the project. */
  canManage: boolean;
  /** False while `canEdit` is true only when the free plan's project limit is the cause. */
  canAddTasks: boolean;
  /** `null` exactly when `canEdit` is true. */
  readOnlyReason: ReadOnlyReason | null;
}

export function isProjectActive(project: Project): boolean {
  return project.status === 'active' && !project.deleted;
}

/** The projects that count against the limit of `ownerId`. */
export function selectOwnedActiveProjects(projects: readonly Project[], ownerId: string): Project[] {
  return projects.filter((project) => project.ownerId === ownerId && isProjectActive(project));
}

/** Whether the account's owner may create, unarchive or restore one more project. */
export function canActivateProject(projects: readonly Project[], account: Account, now: string): boolean {
  if (getEffectivePlan(account, now) !== 'free') return true;
  return selectOwnedActiveProjects(projects, account.ownerId).length < PLAN_LIMITS.freeActiveProjectCount;
}

/** True after a downgrade, until the account's owner has chosen which projects to keep active. */
export function isOverProjectLimit(projects: readonly Project[], account: Account, now: string): boolean {
  if (getEffectivePlan(account, now) !== 'free') return false;
  return selectOwnedActiveProjects(projects, account.ownerId).length > PLAN_LIMITS.freeActiveProjectCount;
}

/** True for a project that an import created archived because of the project limit. It accepts its imported tasks. */
export function isArchivedImportTarget(project: Project): boolean {
  return project.status === 'archived' && project.isArchivedByPlanLimit && project.fieldUpdatedAt.status === undefined;
}

function getProjectRole(project: Project, userId: string): ProjectRole | null {
  if (project.ownerId === userId) return 'owner';
  return project.members.find((member) => member.userId === userId)?.role ?? null;
}

function getReadOnlyReason(
  project: Project,
  role: ProjectRole | null,
  isOnFreePlan: boolean,
  now: string,
): ReadOnlyReason | null {
  if (role === null) return 'not_member';
  if (role === 'owner') return null;
  if (project.ownerPlanEndsAt !== null && now >= project.ownerPlanEndsAt) return 'owner_on_free_plan';
  if (isOnFreePlan) return 'member_on_free_plan';
  return role === 'commenter' ? 'comment_only' : null;
}

/**
 * What `userId`, who owns `account`, may do in `project`.
 *
 * @param projects The user's projects. Only `canAddTasks` depends on them.
 */
export function getProjectAccess(
  project: Project,
  account: Account,
  userId: string,
  now: string,
  projects: readonly Project[] = [],
): ProjectAccess {
  const role = getProjectRole(project, userId);
  const isOnFreePlan = getEffectivePlan(account, now) === 'free';
  const readOnlyReason = getReadOnlyReason(project, role, isOnFreePlan, now);
  const canEdit = readOnlyReason === null;
  const isBlockedByLimit =
    isOnFreePlan && (project.status === 'archived' || isOverProjectLimit(projects, account, now));
  return {
    role,
    canEdit,
    canComment: canEdit || readOnlyReason === 'comment_only',
    canManage: role === 'owner',
    canAddTasks: canEdit && !isBlockedByLimit,
    readOnlyReason,
  };
}
