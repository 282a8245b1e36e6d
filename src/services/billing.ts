import type { BillingPeriod, PaidPlan } from '@daymark/domain';

export interface PlanOffer {
  planId: PaidPlan;
  period: BillingPeriod;
  /** For one period; for the team plan, for one seat. */
  priceCents: number;
  /** ISO 4217 */
  currency: string;
}

export type PurchaseOutcome = 'purchased' | 'canceled' | 'declined' | 'store_unavailable';
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'store_unavailable';

export interface BillingStatus {
  planId: PaidPlan | null;
  subscriptionStatus: 'active' | 'past_due' | 'canceled' | 'none';
  /** The store's page for changing or cancelling the subscription. */
  managementUrl: string | null;
}

export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchasePlan(planId: PaidPlan, period: BillingPeriod, seatCount?: number): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
  getStatus(): Promise<BillingStatus>;
}
