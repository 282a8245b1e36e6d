import { getTrialDaysLeft, type PaidPlan, type Plan, PLAN_LIMITS } from '@daymark/domain';

import { formatBytes, formatCount } from '../../format';
import type { PlanSummary } from '../../store/plans/usePlan';

export type UpgradeReason = 'project_limit' | 'storage' | 'sharing' | 'team';

const { freeActiveProjectCount, freeStorageBytes, minTeamSeats } = PLAN_LIMITS;

export const PLAN_NAMES: Record<Plan, string> = { trial: 'Trial', free: 'Free', premium: 'Premium', team: 'Team' };

export const PLAN_FEATURES: Record<PaidPlan | 'free', string[]> = {
  premium: ['Unlimited projects', 'Shared projects, comments and files', 'Unlimited storage'],
  team: [
    `Everything in Premium, from ${minTeamSeats} seats`,
    'Roles and team templates',
    'Team reports and priority support',
  ],
  free: [`${freeActiveProjectCount} active projects, ${formatBytes(freeStorageBytes)}, just you`],
};

const REASON_MESSAGES: Record<UpgradeReason, string> = {
  project_limit: `You’re using all ${freeActiveProjectCount} projects on the free plan. Upgrade, or archive one to make room.`,
  storage: `The free plan’s ${formatBytes(freeStorageBytes)} has no room for that file.`,
  sharing: 'Working on projects together needs Premium or Team.',
  team: 'Reports, roles and team templates come with Team.',
};

export function describeUpgradeReason(reason: UpgradeReason | undefined, { account, plan, now }: PlanSummary): string {
  if (reason) return REASON_MESSAGES[reason];
  if (plan === 'trial') return `Your trial has ${formatCount(getTrialDaysLeft(account, now), 'day')} left.`;
  return plan === 'free' ? 'Choose the plan that fits your work.' : `You’re on the ${PLAN_NAMES[plan]} plan.`;
}
