import { getEffectivePlan, mergePatch, type Project, type ProjectMember, type Task } from '@daymark/domain';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';

import { publishAccount } from '../account/publishAccount';
import type { Transaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { grantScopeAccess, revokeScopeAccess } from '../sync/membership';
import { findRecords, isAnyOf } from '../sync/readRecords';
import { records } from '../sync/tables';
import { patchRecord, writeRecords } from '../sync/writeRecords';
import { requireAccountOfUser } from './authorization';
import { invitations } from './tables';

// Each function takes a project that the caller has read under its scope's lock.

export function requireNonOwnerMember(project: Project, userId: string): ProjectMember {
  const member = project.members.find((candidate) => candidate.userId === userId);
  if (!member) throw new ApiError(404, 'not_found', `user ${userId} is not a member of project ${project.id}`);
  if (member.role === 'owner') throw new ApiError(409, 'is_owner', `user ${userId} owns project ${project.id}`);
  return member;
}

interface Reassignment {
  /** `null` leaves the tasks unassigned. */
  assigneeId: string | null;
  actorId: string;
}

/** Completed tasks keep their assignee, which the reports use. `previousAssigneeId` `undefined` means any. */
export async function reassignOpenTasks(
  transaction: Transaction,
  projectId: string,
  previousAssigneeId: string | undefined,
  { assigneeId, actorId }: Reassignment,
): Promise<void> {
  const isAssigned = previousAssigneeId ? eq(records.assigneeId, previousAssigneeId) : isNotNull(records.assigneeId);
  const condition = and(eq(records.scopeId, projectId), isNull(records.completedAt), isAssigned);
  const writes = (await findRecords(transaction, 'task', condition)).map((task) => {
    const changedAt = task.updatedAt > transaction.now ? task.updatedAt : transaction.now;
    const record = { ...mergePatch<Task>(task, { assigneeId }, changedAt), assignedById: assigneeId && actorId };
    return { entity: 'task' as const, record };
  });
  await writeRecords(transaction, writes, actorId);
}

/** An unused invitation to the user, or one that they sent as an earlier owner, would let them back in. */
export async function revokeInvitationsOfUser(
  { db }: Transaction,
  scopeIds: readonly string[],
  { userId, email }: Pick<ProjectMember, 'userId' | 'email'>,
): Promise<void> {
  const involvesUser = or(eq(invitations.email, email), eq(invitations.inviterId, userId));
  await db
    .update(invitations)
    .set({ status: 'revoked' })
    .where(and(isAnyOf(invitations.scopeId, scopeIds), eq(invitations.status, 'pending'), involvesUser));
}

export async function removeProjectMember(
  transaction: Transaction,
  project: Project,
  userId: string,
  reassignment: Reassignment,
): Promise<void> {
  const { email } = requireNonOwnerMember(project, userId);
  const { assigneeId } = reassignment;
  if (assigneeId !== null && (assigneeId === userId || !project.memberIds.includes(assigneeId))) {
    throw new ApiError(400, 'invalid', `assigneeId must be a remaining member, received ${assigneeId}`);
  }
  await revokeScopeAccess(transaction, [project.id], [userId]);
  await revokeInvitationsOfUser(transaction, [project.id], { userId, email });

  // Only a shared project has assignees.
  const isStillShared = project.members.length > 2 || project.isSharedWithTeam;
  if (isStillShared) await reassignOpenTasks(transaction, project.id, userId, reassignment);
  else await reassignOpenTasks(transaction, project.id, undefined, { ...reassignment, assigneeId: null });
}

/** The previous owner stays as an editor. The project's storage moves to the new owner's account. */
export async function changeProjectOwner(transaction: Transaction, project: Project, ownerId: string): Promise<void> {
  await grantScopeAccess(transaction, [
    { scopeId: project.id, userId: project.ownerId, role: 'editor' },
    { scopeId: project.id, userId: ownerId, role: 'owner' },
  ]);
  const previousAccount = await requireAccountOfUser(transaction, project.ownerId);
  const nextAccount = await requireAccountOfUser(transaction, ownerId);
  if (project.isSharedWithTeam && previousAccount.team?.id !== nextAccount.team?.id) {
    await patchRecord(transaction, 'project', project.id, { isSharedWithTeam: false });
  }
  await publishAccount(transaction, previousAccount.id);
  await publishAccount(transaction, nextAccount.id);
}

/** Refuses a member on the free plan, because the project would become read-only for everyone else. */
export async function transferProject(transaction: Transaction, project: Project, userId: string): Promise<void> {
  requireNonOwnerMember(project, userId);
  if (getEffectivePlan(await requireAccountOfUser(transaction, userId), transaction.now) === 'free') {
    throw new ApiError(409, 'member_on_free_plan', `user ${userId} is on plan free and cannot own a shared project`);
  }
  await changeProjectOwner(transaction, project, userId);
}
