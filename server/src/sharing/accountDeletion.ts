import { and, eq, notInArray, sql } from 'drizzle-orm';

import { readUser } from '../account/readAccount';
import type { Transaction } from '../database/transaction';
import { findRecords, listUserScopes, readRecords } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import { records } from '../sync/tables';
import { writeRecords } from '../sync/writeRecords';
import { releaseSeat } from '../team/membership';
import { removeProjectMember } from './members';
import { invitations } from './tables';

/** Includes the projects that the user left earlier. */
async function anonymizeComments(transaction: Transaction, userId: string, ownedScopeIds: string[]): Promise<void> {
  const condition = and(sql`${records.data} ->> 'authorId' = ${userId}`, notInArray(records.scopeId, ownedScopeIds));
  const unlockedComments = await findRecords(transaction, 'comment', condition);
  await lockScopes(
    transaction,
    unlockedComments.map((comment) => comment.scopeId),
  );
  const comments = await readRecords(
    transaction,
    'comment',
    unlockedComments.map((comment) => comment.id),
  );
  await writeRecords(
    transaction,
    comments.map((comment) => ({ entity: 'comment', record: { ...comment, authorId: null } })),
  );
}

/** Detaches a user from other people's projects and from their team, before the account is deleted. */
export async function releaseMemberships(transaction: Transaction, userId: string): Promise<void> {
  const { email, accountId } = await readUser(transaction, userId);
  const scopes = await listUserScopes(transaction, userId);
  await lockScopes(
    transaction,
    scopes.map((scope) => scope.id),
  );

  for (const project of await readRecords(
    transaction,
    'project',
    scopes.map((scope) => scope.id),
  )) {
    if (project.ownerId === userId) continue;
    await removeProjectMember(transaction, project, userId, { assigneeId: null, actorId: userId });
  }
  const ownedScopeIds = scopes.filter((scope) => scope.role === 'owner').map((scope) => scope.id);
  await anonymizeComments(transaction, userId, ownedScopeIds);
  await releaseSeat(transaction, { userId, accountId });
  await transaction.db.delete(invitations).where(eq(invitations.email, email));
}
