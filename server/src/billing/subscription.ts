import { PLAN_LIMITS, seatCountSchema, type PaidPlan } from '@daymark/domain';
import { eq } from 'drizzle-orm';

import { publishAccount } from '../account/publishAccount';
import { requireExisting } from '../account/readAccount';
import { accounts, type AccountRow } from '../auth/tables';
import { addMilliseconds, MINUTE_MS } from '../clock';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError, parseInput } from '../http/errors';
import { lockRecord } from '../sync/readRecords';
import { openTeam } from './openTeam';

type Subscription = Pick<
  AccountRow,
  'subscriptionPlan' | 'subscriptionStatus' | 'billingPeriod' | 'paidUntil' | 'seats'
>;

const NO_SUBSCRIPTION: Subscription = {
  subscriptionPlan: null,
  subscriptionStatus: 'none',
  billingPeriod: 'none',
  paidUntil: null,
  seats: 1,
};

/** A phone derives the plan from its estimate of this clock, and must see an ended trial as ended at once. */
const PHONE_CLOCK_LAG_MS = 5 * MINUTE_MS;

function hasEnded({ subscriptionStatus, paidUntil }: Subscription, now: string): boolean {
  return subscriptionStatus === 'canceled' && (paidUntil === null || paidUntil <= now);
}

/** The only function that changes an account's plan. */
async function setSubscription(transaction: Transaction, accountId: string, subscription: Subscription): Promise<void> {
  const account = requireExisting(await lockRecord(transaction, 'account', accountId));
  const isTeamPlan = subscription.subscriptionPlan === 'team';
  if (isTeamPlan) parseInput(seatCountSchema, subscription.seats, 'seats');
  await transaction.db
    .update(accounts)
    .set({ ...subscription, seats: isTeamPlan ? subscription.seats : 1 })
    .where(eq(accounts.id, accountId));
  const isOpeningTeam = isTeamPlan && account.team?.id !== accountId && !hasEnded(subscription, transaction.now);
  if (isOpeningTeam) await openTeam(transaction, account);
  await publishAccount(transaction, accountId);
}

export async function setTrialEnd(transaction: Transaction, accountId: string, trialEndsAt: string): Promise<void> {
  await lockRecord(transaction, 'account', accountId);
  await transaction.db.update(accounts).set({ trialEndsAt }).where(eq(accounts.id, accountId));
  await publishAccount(transaction, accountId);
}

/** The operator's change, for customers who pay by invoice. `free` also ends the trial. */
export async function setPlan(
  transaction: Transaction,
  accountId: string,
  plan: PaidPlan | 'free',
  seats: number = PLAN_LIMITS.minTeamSeats,
): Promise<void> {
  if (plan !== 'free') {
    const subscription = { ...NO_SUBSCRIPTION, subscriptionPlan: plan, subscriptionStatus: 'active' as const, seats };
    await setSubscription(transaction, accountId, subscription);
    return;
  }
  await setSubscription(transaction, accountId, NO_SUBSCRIPTION);
  await setTrialEnd(transaction, accountId, addMilliseconds(transaction.now, -PHONE_CLOCK_LAG_MS));
}

/** Changes the plan only to what the store confirms for this account. */
export async function applyReceipt(dependencies: Dependencies, accountId: string, receipt: string): Promise<void> {
  const { receiptVerifier } = dependencies;
  if (!receiptVerifier) throw new ApiError(403, 'store_unavailable', 'This server has no receipt verifier');
  const verified = await receiptVerifier.verifyReceipt(receipt);
  if (verified?.accountId !== accountId) {
    throw new ApiError(402, 'invalid_receipt', 'receipt is not a subscription of this account');
  }
  const subscription: Subscription = {
    subscriptionPlan: verified.plan,
    subscriptionStatus: verified.status,
    billingPeriod: verified.period,
    paidUntil: verified.paidUntil,
    seats: verified.seats,
  };
  await runInTransaction(dependencies, async (transaction) => {
    const account = requireExisting(await lockRecord(transaction, 'account', accountId));
    const isInvoiced = account.subscriptionStatus === 'active' && account.billingPeriod === 'none';
    // Restoring purchases also sends the receipt of a subscription that ended before the invoiced plan began.
    if (isInvoiced && hasEnded(subscription, transaction.now)) return;
    await setSubscription(transaction, accountId, subscription);
  });
}
