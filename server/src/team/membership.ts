import { getEffectivePlan, type Project } from '@daymark/domain';
import { and, eq } from 'drizzle-orm';

import { publishAccount } from '../account/publishAccount';
import { accounts } from '../auth/tables';
import type { Transaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { type Actor, requireAccountOfUser } from '../sharing/authorization';
import { changeProjectOwner, removeProjectMember, revokeInvitationsOfUser } from '../sharing/members';
import { invitations } from '../sharing/tables';
import { grantScopeAccess, revokeScopeAccess } from '../sync/membership';
import { listScopeRecords, readRecord } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import { patchRecord, writeRecords } from '../sync/writeRecords';
import { countSeatHolders, listSeatHolders, listTeamProjects, lockTeam, readAccountRow } from './seats';

async function isOnTeamPlan(transaction: Transaction, userId: string): Promise<boolean> {
  return getEffectivePlan(await requireAccountOfUser(transaction, userId), transaction.now) === 'team';
}

async function lockTeamProjects(transaction: Transaction, teamId: string): Promise<Project[]> {
  await lockScopes(
    transaction,
    (await listTeamProjects(transaction, teamId)).map((project) => project.id),
  );
  return listTeamProjects(transaction, teamId);
}

async function vacateSeat(transaction: Transaction, teamId: string, { userId, accountId }: Actor): Promise<void> {
  for (const { id, ownerId, isSharedWithTeam } of await listTeamProjects(transaction, teamId)) {
    if (ownerId === userId && isSharedWithTeam)
      await patchRecord(transaction, 'project', id, { isSharedWithTeam: false });
  }
  await transaction.db.update(accounts).set({ teamId: null }).where(eq(accounts.id, accountId));
  await revokeScopeAccess(transaction, [teamId], [userId]);
  await publishAccount(transaction, accountId);
}

/** Each team template returns to its creator. The scope's row stays, so that the owner can start a team again. */
async function dissolveTeam(transaction: Transaction, teamId: string): Promise<void> {
  const seatHolders = await listSeatHolders(transaction, teamId);
  const templates = await listScopeRecords(transaction, 'template', [teamId]);
  const { ownerId } = await readAccountRow(transaction, teamId);
  await writeRecords(
    transaction,
    templates.map((template) => {
      const creator = seatHolders.find((user) => user.accountId === template.accountId);
      const ownership = { scopeId: creator?.id ?? ownerId, accountId: creator?.accountId ?? teamId };
      return { entity: 'template', record: { ...template, ...ownership, teamId: null } };
    }),
  );
  await transaction.db
    .update(invitations)
    .set({ status: 'revoked' })
    .where(and(eq(invitations.scopeId, teamId), eq(invitations.status, 'pending')));

  const members = seatHolders.filter((user) => user.id !== ownerId);
  for (const { id, accountId } of members) await vacateSeat(transaction, teamId, { userId: id, accountId });
  await vacateSeat(transaction, teamId, { userId: ownerId, accountId: teamId });
}

/** Ends the user's seat, or the whole team if they own it. Project memberships and owners stay as they are. */
export async function releaseSeat(transaction: Transaction, actor: Actor): Promise<void> {
  const { teamId } = await readAccountRow(transaction, actor.accountId);
  if (teamId === null) return;
  await lockTeam(transaction, teamId);
  if (teamId === actor.accountId) return dissolveTeam(transaction, teamId);
  await vacateSeat(transaction, teamId, actor);
  await publishAccount(transaction, teamId);
}

/** Gives the user a seat and the projects that are shared with the whole team. */
export async function joinTeam(transaction: Transaction, teamId: string, actor: Actor): Promise<void> {
  const { userId, accountId } = actor;
  const team = await lockTeam(transaction, teamId);
  if (team.teamId !== teamId || !(await isOnTeamPlan(transaction, team.ownerId))) {
    throw new ApiError(409, 'team_inactive', `the plan of team ${teamId} has ended`);
  }
  if (await isOnTeamPlan(transaction, userId)) {
    throw new ApiError(409, 'already_in_team', `user ${userId} holds a seat of another team`);
  }
  if ((await countSeatHolders(transaction, teamId)) >= team.seats) {
    throw new ApiError(409, 'seats_full', `all ${team.seats} seats of team ${teamId} are in use`);
  }

  await releaseSeat(transaction, actor);
  await transaction.db.update(accounts).set({ teamId }).where(eq(accounts.id, accountId));
  const projectIds = (await lockTeamProjects(transaction, teamId))
    .filter((project) => project.isSharedWithTeam && !project.memberIds.includes(userId))
    .map((project) => project.id);
  await grantScopeAccess(
    transaction,
    [teamId, ...projectIds].map((scopeId) => ({ scopeId, userId, role: 'editor' })),
  );
  await publishAccount(transaction, teamId);
}

/** Takes the user out of the team's shared projects, after handing those that they own to the team's owner. */
export async function removeTeamMember(transaction: Transaction, teamId: string, userId: string): Promise<void> {
  const { ownerId } = await lockTeam(transaction, teamId);
  const member = (await listSeatHolders(transaction, teamId)).find((user) => user.id === userId);
  if (!member) throw new ApiError(404, 'not_found', `user ${userId} has no seat in team ${teamId}`);
  if (userId === ownerId) throw new ApiError(409, 'is_owner', `user ${userId} owns team ${teamId}`);

  // Once the plan has ended, the members' projects are no longer the team's.
  const projects = (await isOnTeamPlan(transaction, ownerId)) ? await lockTeamProjects(transaction, teamId) : [];
  for (const teamProject of projects) {
    if (!teamProject.memberIds.includes(userId)) continue;
    if (teamProject.ownerId === userId) await changeProjectOwner(transaction, teamProject, ownerId);
    const project = await readRecord(transaction, 'project', teamProject.id);
    if (project) await removeProjectMember(transaction, project, userId, { assigneeId: null, actorId: ownerId });
  }
  const scopeIds = [teamId, ...projects.map((project) => project.id)];
  await revokeInvitationsOfUser(transaction, scopeIds, { userId, email: member.email });
  await releaseSeat(transaction, { userId, accountId: member.accountId });
}
