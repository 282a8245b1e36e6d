import { idSchema, seatCountSchema, supportRequestSchema } from '@daymark/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { publishAccount } from '../account/publishAccount';
import { readUser } from '../account/readAccount';
import { accounts } from '../auth/tables';
import { runInTransaction } from '../database/transaction';
import { defineRoute, type Route } from '../http/defineRoute';
import { ApiError } from '../http/errors';
import { consumeRateLimit } from '../http/rateLimit';
import { enqueueMail } from '../mail/jobs';
import type { DatabaseHolder } from '../sharing/authorization';
import { enqueueRemovalMail } from '../sharing/removalMail';
import { listSentInvitations } from '../sharing/sentInvitations';
import { removeTeamMember } from './membership';
import { teamSchema } from './schemas';
import {
  assertTeamOwner,
  countUsedSeats,
  listSeatHolders,
  lockOwnedTeam,
  readAccountRow,
  requireTeamId,
} from './seats';

const SUPPORT_RATE_LIMIT = { name: 'support_requests', maxCount: 20, windowSeconds: 3600 };
const TEAM_OWNER_ERRORS = { 402: '`plan_required`', 403: '`owner_required`: the caller only holds a seat' };

/** The team in which the account holds a seat, also after its plan has ended. */
async function requireSeat(holder: DatabaseHolder, accountId: string): Promise<string> {
  const { teamId } = await readAccountRow(holder, accountId);
  if (teamId === null) throw new ApiError(402, 'plan_required', `account ${accountId} has no team`);
  return teamId;
}

export const teamRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/team',
    summary: "Read the caller's team",
    auth: 'user',
    response: teamSchema,
    errors: { 402: '`plan_required`' },
    async handle({ session }, dependencies) {
      const now = dependencies.clock.now();
      const { id, ownerId, seats } = await readAccountRow(
        dependencies,
        await requireSeat(dependencies, session.accountId),
      );
      const seatHolders = await listSeatHolders(dependencies, id);
      return {
        id,
        ownerId,
        seats,
        usedSeats: await countUsedSeats(dependencies, id, now),
        members: seatHolders.map((user) => ({ userId: user.id, displayName: user.displayName, email: user.email })),
        invitations: ownerId === session.userId ? await listSentInvitations(dependencies, id, now) : [],
      };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/team/members/:userId',
    summary: 'Remove a member from the team, or leave it',
    auth: 'user',
    params: z.object({ userId: idSchema }),
    errors: { ...TEAM_OWNER_ERRORS, 404: '`not_found`', 409: '`is_owner`' },
    handle: ({ params, session }, dependencies) =>
      runInTransaction(dependencies, async (transaction) => {
        if (params.userId !== session.userId) await lockOwnedTeam(transaction, session);
        await removeTeamMember(transaction, await requireSeat(transaction, session.accountId), params.userId);
        await enqueueRemovalMail(transaction, { userId: params.userId, removerId: session.userId });
      }),
  }),
  defineRoute({
    method: 'put',
    path: '/team/seats',
    summary: 'Change the number of seats of an invoiced team',
    auth: 'user',
    body: z.object({ seats: seatCountSchema }),
    errors: {
      ...TEAM_OWNER_ERRORS,
      409: '`seats_in_use`: fewer than the seats in use; `store_billed`: buy the new count in the store',
    },
    handle: ({ body: { seats }, session }, dependencies) =>
      runInTransaction(dependencies, async (transaction) => {
        await requireTeamId(transaction, session.userId, transaction.now);
        const team = await lockOwnedTeam(transaction, session);
        if (team.billingPeriod !== 'none') {
          throw new ApiError(409, 'store_billed', 'the seats of a store subscription change only with a receipt');
        }
        const usedSeats = await countUsedSeats(transaction, team.id, transaction.now);
        if (seats < usedSeats) {
          throw new ApiError(409, 'seats_in_use', `seats must be at least ${usedSeats}, received ${seats}`);
        }
        await transaction.db.update(accounts).set({ seats }).where(eq(accounts.id, team.id));
        await publishAccount(transaction, team.id);
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/team/support',
    summary: 'Send a priority request to support',
    auth: 'user',
    body: supportRequestSchema,
    errors: { ...TEAM_OWNER_ERRORS, 409: '`support_unavailable`: `SUPPORT_EMAIL` is not set', 429: '`rate_limited`' },
    async handle({ body, session }, dependencies) {
      await requireTeamId(dependencies, session.userId, dependencies.clock.now());
      const team = await readAccountRow(dependencies, session.accountId);
      assertTeamOwner(team);
      const { supportEmail } = dependencies.config;
      if (!supportEmail) throw new ApiError(409, 'support_unavailable', 'SUPPORT_EMAIL is not set');
      await consumeRateLimit(dependencies, SUPPORT_RATE_LIMIT, session.userId);

      const { displayName, email } = await readUser(dependencies, session.userId);
      await runInTransaction(dependencies, (transaction) =>
        enqueueMail(transaction, {
          to: supportEmail,
          replyTo: email,
          subject: `[Priority] ${body.subject}`,
          heading: body.subject,
          paragraphs: [body.message],
          footnote: `From ${displayName} <${email}>, owner of team ${team.id} with ${team.seats} seats.`,
        }),
      );
    },
  }),
];
