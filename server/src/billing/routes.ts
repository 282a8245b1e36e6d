import { accountSchema, paidPlanSchema } from '@daymark/domain';
import { z } from 'zod';

import { readAccount } from '../account/readAccount';
import { defineRoute, type Route } from '../http/defineRoute';
import { PLAN_OFFERS, planOfferSchema } from './offers';
import { applyReceipt } from './subscription';

export const billingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/billing/plans',
    summary: 'List the paid plans and their prices',
    auth: 'user',
    response: z.object({ offers: z.array(planOfferSchema) }),
    handle: async () => ({ offers: PLAN_OFFERS }),
  }),
  defineRoute({
    method: 'get',
    path: '/billing/status',
    summary: 'Read the account’s subscription',
    auth: 'user',
    response: z.object({
      planId: paidPlanSchema.nullable(),
      subscriptionStatus: accountSchema.shape.subscriptionStatus,
      managementUrl: z.string().nullable(),
    }),
    async handle({ session }, dependencies) {
      const { subscriptionPlan, subscriptionStatus, billingPeriod } = await readAccount(
        dependencies,
        session.accountId,
      );
      const store = billingPeriod === 'none' ? undefined : dependencies.receiptVerifier;
      return { planId: subscriptionPlan, subscriptionStatus, managementUrl: store?.managementUrl ?? null };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/billing/receipts',
    summary: 'Set the account’s subscription to the state that the store reports for a receipt',
    auth: 'user',
    body: z.object({ receipt: z.string().min(1) }),
    errors: {
      402: '`invalid_receipt`: the store does not confirm the receipt for this account',
      403: '`store_unavailable`: the server has no receipt verifier',
    },
    handle: ({ body, session }, dependencies) => applyReceipt(dependencies, session.accountId, body.receipt),
  }),
];
