import { type MemberRole, SHARING_LIMITS } from '@daymark/domain';
import { and, eq } from 'drizzle-orm';

import { createCode, hashSecret } from '../auth/secrets';
import { addMilliseconds, DAY_MS } from '../clock';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { consumeRateLimit } from '../http/rateLimit';
import { enqueueMail } from '../mail/jobs';
import { countUsedSeats, listSeatHolders, lockOwnedTeam, requireTeamId } from '../team/seats';
import { type Actor, assertPlanAllowsRole, type DatabaseHolder, lockOwnedProject } from './authorization';
import { createInvitationMail } from './invitationContent';
import { describeInvitation } from './receivedInvitations';
import type { SentInvitation } from './schemas';
import { type InvitationRow, invitations } from './tables';

const INVITATION_RATE_LIMIT = { name: 'invitations', maxCount: 200, windowSeconds: DAY_MS / 1000 };

type InvitationRequest = Pick<InvitationRow, 'kind' | 'scopeId' | 'email' | 'role'>;

function toSentInvitation({ id, email, role, expiresAt }: InvitationRow, now: string): SentInvitation {
  return { id, email, role, expiresAt, isExpired: expiresAt <= now };
}

export async function listSentInvitations({ db }: DatabaseHolder, scopeId: string, now: string) {
  const isPending = and(eq(invitations.scopeId, scopeId), eq(invitations.status, 'pending'));
  const rows = await db.select().from(invitations).where(isPending).orderBy(invitations.email);
  return rows.map((row) => toSentInvitation(row, now));
}

async function setStatus({ db }: Transaction, id: string, status: InvitationRow['status']): Promise<void> {
  await db.update(invitations).set({ status }).where(eq(invitations.id, id));
}

/** Throws unless `email` is new to the scope. An expired invitation to it is replaced. */
async function claimAddress(
  transaction: Transaction,
  { scopeId, email }: InvitationRequest,
  memberEmails: readonly string[],
): Promise<void> {
  if (memberEmails.includes(email)) throw new ApiError(409, 'already_member', 'email belongs to a current member');
  const sentInvitations = await listSentInvitations(transaction, scopeId, transaction.now);
  const previous = sentInvitations.find((invitation) => invitation.email === email);
  if (previous?.isExpired) await setStatus(transaction, previous.id, 'replaced');
  else if (previous) throw new ApiError(409, 'already_invited', 'email has a pending invitation');
}

async function issueInvitation(transaction: Transaction<Dependencies>, inviterId: string, request: InvitationRequest) {
  const code = createCode(SHARING_LIMITS.invitationCodeLength);
  const expiresAt = addMilliseconds(transaction.now, SHARING_LIMITS.invitationDays * DAY_MS);
  const [row] = await transaction.db
    .insert(invitations)
    .values({ ...request, inviterId, expiresAt, codeHash: hashSecret(code), status: 'pending' })
    .returning();
  const description = row && (await describeInvitation(transaction, row));
  if (!row || !description) throw new Error(`scope ${request.scopeId} does not accept invitations`);
  const { publicUrl } = transaction.dependencies.config;
  await enqueueMail(transaction, createInvitationMail(description, { to: row.email, code, publicUrl }));
  return toSentInvitation(row, transaction.now);
}

export async function inviteToProject(
  transaction: Transaction<Dependencies>,
  { userId }: Actor,
  { projectId, email, role }: { projectId: string; email: string; role: MemberRole },
): Promise<SentInvitation> {
  const project = await lockOwnedProject(transaction, userId, projectId);
  await assertPlanAllowsRole(transaction, userId, role);
  const request = { kind: 'project' as const, scopeId: projectId, email, role };
  await claimAddress(
    transaction,
    request,
    project.members.map((member) => member.email),
  );
  return issueInvitation(transaction, userId, request);
}

/** The team's lock keeps parallel invitations from taking the last seat twice. */
export async function inviteToTeam(
  transaction: Transaction<Dependencies>,
  actor: Actor,
  email: string,
): Promise<SentInvitation> {
  await requireTeamId(transaction, actor.userId, transaction.now);
  const team = await lockOwnedTeam(transaction, actor);
  const request = { kind: 'team' as const, scopeId: team.id, email, role: 'editor' as const };
  const seatHolders = await listSeatHolders(transaction, team.id);
  await claimAddress(
    transaction,
    request,
    seatHolders.map((user) => user.email),
  );
  if ((await countUsedSeats(transaction, team.id, transaction.now)) >= team.seats) {
    throw new ApiError(409, 'seats_full', `all ${team.seats} seats of team ${team.id} are in use`);
  }
  return issueInvitation(transaction, actor.userId, request);
}

/** Closes a pending invitation of a project or team that `actor` owns. */
export async function withdrawInvitation(
  transaction: Transaction,
  actor: Actor,
  id: string,
  status: 'revoked' | 'replaced',
): Promise<InvitationRow> {
  const isPending = and(eq(invitations.id, id), eq(invitations.status, 'pending'));
  const notFoundError = new ApiError(404, 'not_found', `invitation ${id} is not pending`);
  const [row] = await transaction.db.select().from(invitations).where(isPending);
  if (!row || (row.kind === 'team' && row.scopeId !== actor.accountId)) throw notFoundError;
  if (row.kind === 'team') await lockOwnedTeam(transaction, actor);
  else await lockOwnedProject(transaction, actor.userId, row.scopeId);

  const { rowCount } = await transaction.db.update(invitations).set({ status }).where(isPending);
  if (rowCount === 0) throw notFoundError;
  return row;
}

/** Only the code's hash is stored, so resending issues a new invitation. */
export async function resendInvitation(
  transaction: Transaction<Dependencies>,
  actor: Actor,
  id: string,
): Promise<SentInvitation> {
  const { kind, scopeId, email, role } = await withdrawInvitation(transaction, actor, id, 'replaced');
  if (kind === 'team') return inviteToTeam(transaction, actor, email);
  return inviteToProject(transaction, actor, { projectId: scopeId, email, role });
}

/** Runs `sendInvitation` in a transaction, within the user's daily limit. */
export async function sendWithinRateLimit(
  dependencies: Dependencies,
  userId: string,
  sendInvitation: (transaction: Transaction<Dependencies>) => Promise<SentInvitation>,
): Promise<SentInvitation> {
  await consumeRateLimit(dependencies, INVITATION_RATE_LIMIT, userId);
  return runInTransaction(dependencies, sendInvitation);
}
