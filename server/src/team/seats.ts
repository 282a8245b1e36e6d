import { getEffectivePlan, type Project, type User } from '@daymark/domain';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import { type AccountRow, accounts } from '../auth/tables';
import type { Transaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { type Actor, type DatabaseHolder, requireAccountOfUser } from '../sharing/authorization';
import { invitations } from '../sharing/tables';
import { findRecords } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import { records, scopeMembers } from '../sync/tables';

function selectSeatHolderIds({ db }: DatabaseHolder, teamId: string) {
  return db.select({ id: accounts.ownerId }).from(accounts).where(eq(accounts.teamId, teamId));
}

/** Includes the owner. Ordered by name. */
export async function listSeatHolders(holder: DatabaseHolder, teamId: string): Promise<User[]> {
  const users = await findRecords(holder, 'user', inArray(records.id, selectSeatHolderIds(holder, teamId)));
  return users.sort((left, right) => left.displayName.localeCompare(right.displayName));
}

/** The shared projects that the team's seat holders own, soft-deleted ones included. */
export function listTeamProjects(holder: DatabaseHolder, teamId: string): Promise<Project[]> {
  const ownedScopeIds = holder.db
    .select({ id: scopeMembers.scopeId })
    .from(scopeMembers)
    .where(and(inArray(scopeMembers.userId, selectSeatHolderIds(holder, teamId)), eq(scopeMembers.role, 'owner')));
  const isShared = sql`(${records.data} ->> 'shared')::boolean`;
  return findRecords(holder, 'project', and(inArray(records.id, ownedScopeIds), isShared));
}

export function countSeatHolders({ db }: DatabaseHolder, teamId: string): Promise<number> {
  return db.$count(accounts, eq(accounts.teamId, teamId));
}

/** The owner, the members and the unexpired invitations. */
export async function countUsedSeats(holder: DatabaseHolder, teamId: string, now: string): Promise<number> {
  const isOpen = and(
    eq(invitations.scopeId, teamId),
    eq(invitations.status, 'pending'),
    gt(invitations.expiresAt, now),
  );
  return (await countSeatHolders(holder, teamId)) + (await holder.db.$count(invitations, isOpen));
}

/** The user's team. Throws 402 unless its plan is current. */
export async function requireTeamId(holder: DatabaseHolder, userId: string, now: string): Promise<string> {
  const account = await requireAccountOfUser(holder, userId);
  const plan = getEffectivePlan(account, now);
  if (plan === 'team' && account.team) return account.team.id;
  throw new ApiError(402, 'plan_required', `the request requires plan team, and the caller has plan ${plan}`);
}

export async function readAccountRow({ db }: DatabaseHolder, accountId: string): Promise<AccountRow> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account) throw new ApiError(404, 'not_found', `account ${accountId} does not exist`);
  return account;
}

/** Every change to a team's seats, members or invitations holds this lock. Returns the owner's account. */
export async function lockTeam(transaction: Transaction, teamId: string): Promise<AccountRow> {
  await lockScopes(transaction, [teamId]);
  return readAccountRow(transaction, teamId);
}

/** Accepts a team whose plan has ended, so that its owner can still remove members and revoke invitations. */
export function assertTeamOwner({ id, teamId }: AccountRow): void {
  if (teamId === null) throw new ApiError(402, 'plan_required', `account ${id} has no team`);
  if (teamId !== id) throw new ApiError(403, 'owner_required', `only the owner may manage team ${teamId}`);
}

export async function lockOwnedTeam(transaction: Transaction, { accountId }: Actor): Promise<AccountRow> {
  const account = await lockTeam(transaction, accountId);
  assertTeamOwner(account);
  return account;
}
