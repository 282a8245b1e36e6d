import { billingPeriodSchema, paidPlanSchema } from '@daymark/domain';
import { z } from 'zod';

export const planOfferSchema = z.object({
  planId: paidPlanSchema,
  period: billingPeriodSchema,
  priceCents: z.int().describe('For one period; for the team plan, for one seat'),
  currency: z.string().describe('ISO 4217'),
});

export const PLAN_OFFERS: z.infer<typeof planOfferSchema>[] = [
  { planId: 'premium', period: 'monthly', priceCents: 1000, currency: 'USD' },
  { planId: 'premium', period: 'yearly', priceCents: 9600, currency: 'USD' },
  { planId: 'team', period: 'monthly', priceCents: 750, currency: 'USD' },
  { planId: 'team', period: 'yearly', priceCents: 7200, currency: 'USD' },
];
