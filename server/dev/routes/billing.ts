import { billingPeriodSchema, emailSchema, instantSchema, paidPlanSchema, PLAN_LIMITS } from '@daymark/domain';
import { z } from 'zod';

import { readUser } from '../../src/account/readAccount';
import { findUserRowByEmail } from '../../src/auth/signIn';
import { applyReceipt, setPlan, setTrialEnd } from '../../src/billing/subscription';
import { addMilliseconds, DAY_MS } from '../../src/clock';
import { runInTransaction, type Transaction } from '../../src/database/transaction';
import { defineRoute, type Route } from '../../src/http/defineRoute';
import { ApiError } from '../../src/http/errors';
import type { StoreStandIn } from '../standIns/store';

const PERIOD_DAYS = { monthly: 30, yearly: 365 };

async function getAccountId(transaction: Transaction, email: string): Promise<string> {
  const row = await findUserRowByEmail(transaction, email);
  if (!row) throw new ApiError(404, 'not_found', `No account has the address ${email}`);
  return (await readUser(transaction, row.id)).accountId;
}

export function createBillingRoutes(store: StoreStandIn): Route[] {
  return [
    defineRoute({
      method: 'post',
      path: '/dev/billing/purchase',
      summary: 'Buy a plan in the stand-in store and apply its receipt',
      auth: 'user',
      body: z.object({
        planId: paidPlanSchema,
        period: billingPeriodSchema,
        seatCount: z.int().default(PLAN_LIMITS.minTeamSeats),
      }),
      handle({ body: { planId, period, seatCount }, session: { accountId } }, dependencies) {
        const paidUntil = addMilliseconds(dependencies.clock.now(), PERIOD_DAYS[period] * DAY_MS);
        const subscription = { accountId, plan: planId, period, seats: seatCount, paidUntil };
        return applyReceipt(dependencies, accountId, store.issueReceipt({ ...subscription, status: 'active' }));
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/billing/restore',
      summary: 'Apply the account’s receipt again, if it has one',
      auth: 'user',
      response: z.object({ isRestored: z.boolean() }),
      async handle({ session: { accountId } }, dependencies) {
        const receipt = store.findReceipt(accountId);
        if (receipt) await applyReceipt(dependencies, accountId, receipt);
        return { isRestored: receipt !== undefined };
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/billing/status',
      summary: 'Change the status of the account’s subscription in the stand-in store',
      auth: 'user',
      body: z.object({ status: z.enum(['active', 'past_due', 'canceled']) }),
      async handle({ body: { status }, session: { accountId } }, dependencies) {
        const subscription = await store.verifyReceipt(store.findReceipt(accountId) ?? '');
        if (!subscription) throw new ApiError(404, 'not_found', 'The account has no subscription in the store');
        await applyReceipt(dependencies, accountId, store.issueReceipt({ ...subscription, status }));
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/plan',
      summary: 'Set a plan, as the set-plan command does',
      auth: 'none',
      body: z.object({ email: emailSchema, plan: z.enum(['free', 'premium', 'team']), seats: z.int().optional() }),
      handle: ({ body }, dependencies) =>
        runInTransaction(dependencies, async (transaction) =>
          setPlan(transaction, await getAccountId(transaction, body.email), body.plan, body.seats),
        ),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/trial',
      summary: 'Move the end of one account’s trial',
      auth: 'none',
      body: z.object({ email: emailSchema, endsAt: instantSchema }),
      handle: ({ body }, dependencies) =>
        runInTransaction(dependencies, async (transaction) =>
          setTrialEnd(transaction, await getAccountId(transaction, body.email), body.endsAt),
        ),
    }),
  ];
}
