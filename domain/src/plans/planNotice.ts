import { getEffectivePlan, getTrialDaysLeft, PLAN_LIMITS, type PlanState } from './plan';

export type PlanNotice = 'trial_ending' | 'past_due';

/** What the account's owner must be told about their plan at `now`, if anything. */
export function getPlanNotice(account: PlanState, now: string): PlanNotice | null {
  if (account.subscriptionStatus === 'past_due') return 'past_due';
  const isTrialEnding =
    getEffectivePlan(account, now) === 'trial' && getTrialDaysLeft(account, now) <= PLAN_LIMITS.trialNoticeDays;
  return isTrialEnding ? 'trial_ending' : null;
}
