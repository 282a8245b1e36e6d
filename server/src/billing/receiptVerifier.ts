import type { BillingPeriod, PaidPlan } from '@daymark/domain';

/** The current state of a subscription, as its store reports it. */
export interface VerifiedSubscription {
  /** The account for which the subscription was bought. */
  accountId: string;
  plan: PaidPlan;
  period: BillingPeriod;
  seats: number;
  status: 'active' | 'past_due' | 'canceled';
  paidUntil: string;
}

export interface ReceiptVerifier {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string | null;
  /** `undefined` when the store does not recognise `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedSubscription | undefined>;
}
