import { useEffect, useEffectEvent, useState } from 'react';

import type { PlanOffer } from '../../services/billing';
import { useAsyncAction, useIsOnline } from '../hooks';
import { useBilling } from './useBilling';

/** Loads the prices on mount and when the connection changes. They are never cached, so none shown is out of date. */
export function usePlanOffers() {
  const billing = useBilling();
  const isOnline = useIsOnline();
  const [offers, setOffers] = useState<PlanOffer[]>([]);
  const { runAction, isRunning, failure } = useAsyncAction(async () => setOffers(await billing.getPlans()));
  const loadOffers = useEffectEvent(runAction);

  useEffect(() => {
    void loadOffers();
  }, [isOnline]);

  return { offers, isLoading: isRunning, failure, reload: runAction };
}
