import { getEffectivePlan, type MemberRole, type Project } from '@daymark/domain';

import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { listScopeRecords, readVisibleRecord } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';

export type Actor = Pick<Session, 'userId' | 'accountId'>;
export type DatabaseHolder = { readonly db: Database };

/** Answers 404 for a project that the user may not see, exactly as for one that does not exist. */
export async function requireProject(holder: DatabaseHolder, userId: string, projectId: string): Promise<Project> {
  const project = await readVisibleRecord(holder, userId, 'project', projectId);
  if (!project || project.deleted) throw new ApiError(404, 'not_found', `project ${projectId} does not exist`);
  return project;
}

export function assertProjectOwner(project: Project, userId: string): void {
  if (project.ownerId === userId) return;
  throw new ApiError(403, 'owner_required', `only the owner may manage the members of project ${project.id}`);
}

/** Checks access before the lock, so that a stranger cannot block the project, and again under it. */
export async function lockProject(transaction: Transaction, userId: string, projectId: string): Promise<Project> {
  await requireProject(transaction, userId, projectId);
  await lockScopes(transaction, [projectId]);
  return requireProject(transaction, userId, projectId);
}

export async function lockOwnedProject(transaction: Transaction, userId: string, projectId: string): Promise<Project> {
  const project = await lockProject(transaction, userId, projectId);
  assertProjectOwner(project, userId);
  return project;
}

export async function requireAccountOfUser(holder: DatabaseHolder, userId: string) {
  const [account] = await listScopeRecords(holder, 'account', [userId]);
  if (!account) throw new ApiError(404, 'not_found', `user ${userId} has no account`);
  return account;
}

/** Sharing needs any plan but free, and the role `commenter` needs the team plan. */
export async function assertPlanAllowsRole(transaction: Transaction, ownerId: string, role: MemberRole): Promise<void> {
  const plan = getEffectivePlan(await requireAccountOfUser(transaction, ownerId), transaction.now);
  if (plan === 'free' || (role === 'commenter' && plan !== 'team')) {
    throw new ApiError(402, 'plan_required', `plan ${plan} does not allow sharing with role ${role}`);
  }
}
