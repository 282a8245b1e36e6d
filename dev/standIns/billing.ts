import type { Billing } from '../../src/services/billing';
import type { DevSettingsStore } from '../settings';

const SLOW_STORE_DELAY_MS = 5000;

/** Lets `billingOutcome` decide whether a purchase or a restore reaches `billing`, and how soon. */
export function createSwitchedBilling(settings: DevSettingsStore, billing: Billing): Billing {
  async function waitForOutcome() {
    const { billingOutcome } = settings.getState();
    if (billingOutcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS));
    return billingOutcome;
  }

  return {
    ...billing,
    async purchasePlan(planId, period, seatCount) {
      const outcome = await waitForOutcome();
      if (outcome === 'fail') return 'declined';
      if (outcome === 'cancel') return 'canceled';
      return billing.purchasePlan(planId, period, seatCount);
    },
    async restorePurchases() {
      await waitForOutcome();
      return billing.restorePurchases();
    },
  };
}

/** Remembers a purchase for `getStatus` and tells no server. */
export function createMemoryBilling(): Billing {
  let status: Awaited<ReturnType<Billing['getStatus']>> = {
    planId: null,
    subscriptionStatus: 'none',
    managementUrl: null,
  };
  return {
    getPlans: async () => [
      { planId: 'premium', period: 'monthly', priceCents: 1000, currency: 'USD' },
      { planId: 'premium', period: 'yearly', priceCents: 9600, currency: 'USD' },
      { planId: 'team', period: 'monthly', priceCents: 750, currency: 'USD' },
      { planId: 'team', period: 'yearly', priceCents: 7200, currency: 'USD' },
    ],
    async purchasePlan(planId) {
      status = { planId, subscriptionStatus: 'active', managementUrl: null };
      return 'purchased';
    },
    restorePurchases: async () => (status.planId ? 'restored' : 'nothing_to_restore'),
    getStatus: async () => status,
  };
}
