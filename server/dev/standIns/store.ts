import { randomUUID } from 'node:crypto';

import type { ReceiptVerifier, VerifiedSubscription } from '../../src/billing/receiptVerifier';

export interface StoreStandIn extends ReceiptVerifier {
  /** Records `subscription` as its account's only one, and returns its receipt. */
  issueReceipt(subscription: VerifiedSubscription): string;
  findReceipt(accountId: string): string | undefined;
}

export function createStoreStandIn(): StoreStandIn {
  const receiptsByAccountId = new Map<string, string>();
  const subscriptionsByReceipt = new Map<string, VerifiedSubscription>();
  return {
    managementUrl: null,
    issueReceipt(subscription) {
      const receipt = receiptsByAccountId.get(subscription.accountId) ?? randomUUID();
      receiptsByAccountId.set(subscription.accountId, receipt);
      subscriptionsByReceipt.set(receipt, subscription);
      return receipt;
    },
    findReceipt: (accountId) => receiptsByAccountId.get(accountId),
    verifyReceipt: async (receipt) => subscriptionsByReceipt.get(receipt),
  };
}
