import { and, eq, gt, isNotNull, notInArray, type SQL } from 'drizzle-orm';

import { hashSecret } from '../auth/secrets';
import { users } from '../auth/tables';
import type { Transaction } from '../database/transaction';
import { ApiError } from '../http/errors';
import { grantScopeAccess } from '../sync/membership';
import { readRecord } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import { scopeMembers } from '../sync/tables';
import { joinTeam } from '../team/membership';
import { type Actor, type DatabaseHolder } from './authorization';
import type { InvitationReference, ReceivedInvitation } from './schemas';
import { type InvitationRow, invitations } from './tables';

const ERROR_CODES_BY_STATUS = {
  accepted: 'invitation_used',
  declined: 'invitation_declined',
  revoked: 'invitation_revoked',
  replaced: 'invitation_replaced',
};

/** Anyone can register an address, so only a verified one receives invitations without their code. */
function isAddressedTo({ db }: DatabaseHolder, userId: string): SQL {
  const verifiedEmail = db
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.emailVerifiedAt)));
  return eq(invitations.email, verifiedEmail);
}

export function hasCode(code: string): SQL {
  return eq(invitations.codeHash, hashSecret(code));
}

function matchesReference(holder: DatabaseHolder, userId: string, reference: InvitationReference) {
  if ('code' in reference) return hasCode(reference.code);
  return and(eq(invitations.id, reference.invitationId), isAddressedTo(holder, userId));
}

/** `undefined` when the project or the sender's account has been deleted. */
export async function describeInvitation(
  holder: DatabaseHolder,
  { id, kind, scopeId, role, expiresAt, inviterId }: InvitationRow,
): Promise<ReceivedInvitation | undefined> {
  const inviterName = (await readRecord(holder, 'user', inviterId))?.displayName;
  if (inviterName === undefined) return undefined;
  if (kind === 'team') return { id, kind, scopeId, role, expiresAt, inviterName, name: inviterName };
  const project = await readRecord(holder, 'project', scopeId);
  if (!project || project.deleted) return undefined;
  return { id, kind, scopeId, role, expiresAt, inviterName, name: project.name };
}

/** Throws 404 for an unknown invitation, and 410 with the reason for one that can no longer be used. */
export async function requireOpenInvitation(
  holder: DatabaseHolder,
  condition: SQL | undefined,
  now: string,
): Promise<ReceivedInvitation> {
  const [row] = await holder.db.select().from(invitations).where(condition);
  if (!row) throw new ApiError(404, 'not_found', 'the invitation does not exist');
  if (row.status !== 'pending') {
    throw new ApiError(410, ERROR_CODES_BY_STATUS[row.status], `the invitation has status ${row.status}`);
  }
  if (row.expiresAt <= now) throw new ApiError(410, 'invitation_expired', `the invitation expired at ${row.expiresAt}`);
  const invitation = await describeInvitation(holder, row);
  if (!invitation) throw new ApiError(410, 'invitation_revoked', "the invitation's project is deleted");
  return invitation;
}

export async function listReceivedInvitations(holder: DatabaseHolder, userId: string, now: string) {
  const { db } = holder;
  const joinedIds = db.select({ id: scopeMembers.scopeId }).from(scopeMembers).where(eq(scopeMembers.userId, userId));
  const isOpen = and(eq(invitations.status, 'pending'), gt(invitations.expiresAt, now));
  const rows = await db
    .select()
    .from(invitations)
    .where(and(isAddressedTo(holder, userId), isOpen, notInArray(invitations.scopeId, joinedIds)))
    .orderBy(invitations.expiresAt);
  const descriptions = await Promise.all(rows.map((row) => describeInvitation(holder, row)));
  return descriptions.filter((description) => description !== undefined);
}

export async function closeInvitation(
  transaction: Transaction,
  userId: string,
  reference: InvitationReference,
  status: 'accepted' | 'declined',
): Promise<ReceivedInvitation> {
  const condition = matchesReference(transaction, userId, reference);
  const { scopeId } = await requireOpenInvitation(transaction, condition, transaction.now);
  await lockScopes(transaction, [userId, scopeId]);
  const invitation = await requireOpenInvitation(transaction, condition, transaction.now);
  await transaction.db.update(invitations).set({ status }).where(eq(invitations.id, invitation.id));
  return invitation;
}

/** A refusal rolls the transaction back, so the invitation stays usable by the person that it was meant for. */
export async function acceptInvitation(transaction: Transaction, actor: Actor, reference: InvitationReference) {
  const invitation = await closeInvitation(transaction, actor.userId, reference, 'accepted');
  const { kind, scopeId, role } = invitation;
  const isMember = and(eq(scopeMembers.scopeId, scopeId), eq(scopeMembers.userId, actor.userId));
  if ((await transaction.db.$count(scopeMembers, isMember)) > 0) {
    throw new ApiError(409, 'already_member', `user ${actor.userId} is already a member of ${kind} ${scopeId}`);
  }
  if (kind === 'team') await joinTeam(transaction, scopeId, actor);
  else await grantScopeAccess(transaction, [{ scopeId, userId: actor.userId, role }]);
  return invitation;
}
