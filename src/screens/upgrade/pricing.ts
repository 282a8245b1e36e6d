import type { BillingPeriod, PaidPlan } from '@daymark/domain';

import type { PlanOffer } from '../../services/billing';

const MONTH_COUNTS: Record<BillingPeriod, number> = { monthly: 1, yearly: 12 };

export function findOffer(offers: readonly PlanOffer[], plan: PaidPlan, period: BillingPeriod): PlanOffer | undefined {
  return offers.find((offer) => offer.planId === plan && offer.period === period);
}

function formatPrice(priceCents: number, currency: string): string {
  const minimumFractionDigits = priceCents % 100 === 0 ? 0 : 2;
  return (priceCents / 100).toLocaleString(undefined, { style: 'currency', currency, minimumFractionDigits });
}

export function formatMonthlyPrice({ priceCents, period, currency }: PlanOffer): string {
  return formatPrice(Math.round(priceCents / MONTH_COUNTS[period]), currency);
}

/** "$96 a year" */
export function formatTotalPrice({ planId, period, priceCents, currency }: PlanOffer, seatCount: number): string {
  const totalCents = planId === 'team' ? priceCents * seatCount : priceCents;
  return `${formatPrice(totalCents, currency)} a ${period === 'yearly' ? 'year' : 'month'}`;
}

/** Rounded down, so that the saving is never overstated. 0 while a price is unknown. */
export function getYearlySavingPercent(offers: readonly PlanOffer[], plan: PaidPlan): number {
  const monthlyOffer = findOffer(offers, plan, 'monthly');
  const yearlyOffer = findOffer(offers, plan, 'yearly');
  if (!monthlyOffer || !yearlyOffer) return 0;
  const fullPriceCents = monthlyOffer.priceCents * MONTH_COUNTS.yearly;
  return Math.floor((100 * (fullPriceCents - yearlyOffer.priceCents)) / fullPriceCents);
}
