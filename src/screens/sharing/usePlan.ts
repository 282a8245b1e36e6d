import { getEffectivePlan, type Plan } from '@daymark/domain';

import { useAccount, useServerNow } from '../../store/hooks';

/** `undefined` until the first download. */
export function usePlan(): Plan | undefined {
  const account = useAccount();
  const now = useServerNow();
  return account && getEffectivePlan(account, now);
}
