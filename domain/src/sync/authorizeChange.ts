import { getEffectivePlan, PLAN_LIMITS } from '../plans/plan';
import type { Account } from '../records/account';
import type { EntityRecord } from '../records/entities';
import type { Project } from '../records/project';
import type { Attachment, Comment, Task } from '../records/task';
import type { Template } from '../records/template';
import { applyChange } from './applyChange';
import { type Change, type ChangeContext, ChangeRejection } from './change';
import { requireRecord } from './preconditions';
import {
  canActivateProject,
  getProjectAccess,
  isArchivedImportTarget,
  isProjectActive,
  type ProjectAccess,
} from './projectAccess';

export interface AuthorizationContext extends ChangeContext {
  now: string;
  /** The acting user's projects. Called only while that user is on the free plan. */
  listProjects(): readonly Project[];
}

const PROJECT_LIMIT_MESSAGE = `plan free allows ${PLAN_LIMITS.freeActiveProjectCount} active projects`;

function getAccount(context: AuthorizationContext): Account {
  return requireRecord(context, 'account', context.accountId);
}

function listProjectsUnderLimit(context: AuthorizationContext): readonly Project[] {
  return getEffectivePlan(getAccount(context), context.now) === 'free' ? context.listProjects() : [];
}

/** `undefined` for the Inbox, where its user may do everything. */
function requirePermission(
  permission: 'canEdit' | 'canComment',
  projectId: string | null,
  context: AuthorizationContext,
): ProjectAccess | undefined {
  if (projectId === null) return undefined;
  const project = requireRecord(context, 'project', projectId);
  const projects = listProjectsUnderLimit(context);
  const access = getProjectAccess(project, getAccount(context), context.userId, context.now, projects);
  if (access[permission]) return access;
  throw new ChangeRejection('read_only', `project ${projectId} is read-only: ${access.readOnlyReason}`);
}

function getTaskProjectId(taskId: string, context: AuthorizationContext): string | null {
  return requireRecord(context, 'task', taskId).projectId;
}

function authorizeProject(project: Project, context: AuthorizationContext): void {
  if (project.ownerId !== context.userId) {
    throw new ChangeRejection('read_only', `only the owner may change project ${project.id}`);
  }
  const previous = context.getRecord('project', project.id);
  const isActivated = isProjectActive(project) && !(previous && isProjectActive(previous));
  if (isActivated && !canActivateProject(listProjectsUnderLimit(context), getAccount(context), context.now)) {
    throw new ChangeRejection('project_limit', PROJECT_LIMIT_MESSAGE);
  }
}

function authorizeAssignee({ projectId, assigneeId }: Task, context: AuthorizationContext): void {
  if (assigneeId === null) return;
  const project = projectId === null ? undefined : context.getRecord('project', projectId);
  if (project?.shared && project.memberIds.includes(assigneeId)) return;
  throw new ChangeRejection('invalid', `assigneeId must be a member of a shared project, received ${assigneeId}`);
}

function authorizeTaskAddition(projectId: string, isNewTask: boolean, context: AuthorizationContext): void {
  if (requirePermission('canEdit', projectId, context)?.canAddTasks) return;
  if (isNewTask && isArchivedImportTarget(requireRecord(context, 'project', projectId))) return;
  throw new ChangeRejection('project_limit', PROJECT_LIMIT_MESSAGE);
}

function authorizeTask(task: Task, context: AuthorizationContext): void {
  const previous = context.getRecord('task', task.id);
  const sourceAccess = previous && requirePermission('canEdit', previous.projectId, context);
  if (task.projectId !== previous?.projectId) {
    if (sourceAccess && !sourceAccess.canManage && task.createdById !== context.userId) {
      throw new ChangeRejection('read_only', `only its creator or the project's owner may move task ${task.id}`);
    }
    if (task.projectId !== null) authorizeTaskAddition(task.projectId, previous === undefined, context);
  }
  if (task.assigneeId !== previous?.assigneeId) authorizeAssignee(task, context);
}

function authorizeComment(comment: Comment, context: AuthorizationContext): void {
  requirePermission('canComment', getTaskProjectId(comment.taskId, context), context);
  if (comment.authorId !== context.userId) {
    throw new ChangeRejection('read_only', `only the author may change comment ${comment.id}`);
  }
}

/** The project's owner may delete any file, because it counts against their storage. */
function authorizeAttachment(attachment: Attachment, context: AuthorizationContext): void {
  const access = requirePermission('canComment', getTaskProjectId(attachment.taskId, context), context);
  if (!access || access.canManage) return;
  if (context.getRecord('comment', attachment.commentId)?.authorId !== context.userId) {
    throw new ChangeRejection('read_only', `only its sender or the owner may delete attachment ${attachment.id}`);
  }
}

/** The team's owner may edit and delete another member's team template, but not make it their own. */
function authorizeTemplate(template: Template, context: AuthorizationContext): void {
  const account = getAccount(context);
  const isManagedByTeamOwner = template.teamId !== null && account.team?.ownerId === context.userId;
  if (template.accountId !== context.accountId && !isManagedByTeamOwner) {
    throw new ChangeRejection('read_only', `only its creator or the team's owner may change template ${template.id}`);
  }
  if (template.teamId === null) return;
  if (!template.deleted && getEffectivePlan(account, context.now) !== 'team') {
    throw new ChangeRejection('plan_required', 'a template with a teamId requires plan team');
  }
  if (template.teamId !== account.team?.id) {
    throw new ChangeRejection('not_found', `team ${template.teamId} does not exist`);
  }
}

/**
 * Checks roles and plan limits for the records that `applyChange` returned, against the stored records in `context`.
 * Judging the merged result means that a field which lost to a later write needs no permission.
 *
 * @throws ChangeRejection
 */
function authorizeChange([target, ...sideEffects]: readonly EntityRecord[], context: AuthorizationContext): void {
  switch (target?.entity) {
    case 'project':
      return authorizeProject(target.record, context);
    case 'template':
      return authorizeTemplate(target.record, context);
    case 'comment':
      return authorizeComment(target.record, context);
    case 'attachment':
      return authorizeAttachment(target.record, context);
    case 'checklistItem':
      requirePermission('canEdit', getTaskProjectId(target.record.taskId, context), context);
      return;
    case 'task':
      authorizeTask(target.record, context);
      // An existing successor stays in its project when the completed task moves to another.
      for (const { record } of sideEffects) {
        requirePermission('canEdit', context.getRecord('task', record.id)?.projectId ?? null, context);
      }
      return;
    default:
    // A user, a category and a label are visible only to their owner.
  }
}

/**
 * `applyChange` followed by `authorizeChange`: what the server runs for every change, and the phone for a new one.
 *
 * @throws ChangeRejection
 */
export function applyAuthorizedChange(change: Change, context: AuthorizationContext): EntityRecord[] {
  const writes = applyChange(change, context);
  authorizeChange(writes, context);
  return writes;
}
