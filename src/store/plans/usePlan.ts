import {
  type Account,
  getEffectivePlan,
  isOverProjectLimit,
  type Plan,
  type Project,
  selectOwnedActiveProjects,
} from '@daymark/domain';

import { useAccount, useRecords, useServerNow } from '../hooks';
import { selectRestorableProjects } from './projectSelection';

export interface PlanSummary {
  account: Account;
  plan: Plan;
  now: string;
  activeProjects: Project[];
  mustChooseProjects: boolean;
  /** The projects that the free plan archived, once the plan has room for them again. */
  restorableProjects: Project[];
}

/** `undefined` until the first download. */
export function usePlan(): PlanSummary | undefined {
  const account = useAccount();
  const projects = useRecords('project');
  const now = useServerNow();
  if (!account) return undefined;

  const plan = getEffectivePlan(account, now);
  return {
    account,
    plan,
    now,
    activeProjects: selectOwnedActiveProjects(projects, account.ownerId),
    mustChooseProjects: isOverProjectLimit(projects, account, now),
    restorableProjects: plan === 'free' ? [] : selectRestorableProjects(projects, account.ownerId),
  };
}
