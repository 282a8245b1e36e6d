import { MILLISECONDS_PER_DAY } from '../dates/calendarDate';
import type { Account, Plan } from '../records/account';

export const PLAN_LIMITS = {
  trialDays: 30,
  trialNoticeDays: 7,
  freeActiveProjectCount: 3,
  freeStorageBytes: 100_000_000,
  minTeamSeats: 10,
  maxTeamSeats: 10_000,
} as const;

export type PlanState = Pick<Account, 'trialEndsAt' | 'subscriptionPlan' | 'subscriptionStatus' | 'paidUntil' | 'team'>;

function isSubscriptionCurrent({ subscriptionStatus, paidUntil }: PlanState, now: string): boolean {
  if (subscriptionStatus === 'canceled') return paidUntil !== null && now < paidUntil;
  return subscriptionStatus !== 'none';
}

/** Derived from `now`, so a trial or a cancelled subscription ends without a job and while offline. */
export function getEffectivePlan(account: PlanState, now: string): Plan {
  const { team, subscriptionPlan } = account;
  if (team !== null && (team.planEndsAt === null || now < team.planEndsAt)) return 'team';
  if (subscriptionPlan !== null && isSubscriptionCurrent(account, now)) return subscriptionPlan;
  return now < account.trialEndsAt ? 'trial' : 'free';
}

/** The instant from which the account is on the free plan, or `null` while no end is scheduled. */
export function getPlanEndsAt(account: PlanState): string | null {
  const { team, subscriptionStatus, paidUntil, trialEndsAt } = account;
  if (subscriptionStatus === 'active' || subscriptionStatus === 'past_due' || team?.planEndsAt === null) return null;
  const endInstants = [team?.planEndsAt, subscriptionStatus === 'canceled' ? paidUntil : null];
  return endInstants.reduce<string>((latest, instant) => (instant && instant > latest ? instant : latest), trialEndsAt);
}

export function getTrialDaysLeft({ trialEndsAt }: PlanState, now: string): number {
  const dayCount = Math.ceil((Date.parse(trialEndsAt) - Date.parse(now)) / MILLISECONDS_PER_DAY);
  return Math.min(PLAN_LIMITS.trialDays, Math.max(0, dayCount));
}

/** `null` is unlimited. */
export function getStorageLimitBytes(plan: Plan): number | null {
  return plan === 'free' ? PLAN_LIMITS.freeStorageBytes : null;
}
