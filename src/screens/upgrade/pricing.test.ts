import type { PlanOffer } from '../../services/billing';
import { formatMonthlyPrice, formatTotalPrice, getYearlySavingPercent } from './pricing';

const monthlyOffer: PlanOffer = { planId: 'team', period: 'monthly', priceCents: 750, currency: 'USD' };
const yearlyOffer: PlanOffer = { ...monthlyOffer, period: 'yearly', priceCents: 7200 };

it('spreads a yearly price over 12 months', () => {
  expect(formatMonthlyPrice(yearlyOffer)).toMatch(/^\D*6\D*$/);
});

it('multiplies a team price by the seats', () => {
  expect(formatTotalPrice(monthlyOffer, 11)).toMatch(/82[.,]50.* a month$/);
});

it('gives the saving of yearly billing', () => {
  expect(getYearlySavingPercent([monthlyOffer, yearlyOffer], 'team')).toBe(20);
});

it('gives no saving while a price is unknown', () => {
  expect(getYearlySavingPercent([yearlyOffer], 'team')).toBe(0);
});
