import { getTrialDaysLeft } from '@daymark/domain';

import { formatCount, formatInstantDate } from '../../format';
import type { PlanSummary } from '../../store/plans/usePlan';

/** The line under the plan's name. The free plan has none. */
export function describeSubscription({ account, plan, now }: PlanSummary): string | undefined {
  const { team, subscriptionStatus, billingPeriod, paidUntil } = account;
  if (plan === 'free') return undefined;
  if (plan === 'trial') return `${formatCount(getTrialDaysLeft(account, now), 'day')} left`;
  if (plan === 'team' && team && team.id !== account.id) return `Your seat is paid for by ${team.ownerName}`;
  if (subscriptionStatus === 'past_due') return 'Payment overdue';
  if (paidUntil === null) return 'Paid by invoice';
  if (subscriptionStatus === 'canceled') return `Cancelled · ends ${formatInstantDate(paidUntil, 'shortWithYear')}`;
  return `Renews ${billingPeriod} · next on ${formatInstantDate(paidUntil, 'shortWithYear')}`;
}
