import type { Account } from '../records/account';
import { buildAccount, TEST_ACCOUNT_ID, TEST_USER_ID } from '../testing';
import { getEffectivePlan, getPlanEndsAt, getStorageLimitBytes, getTrialDaysLeft } from './plan';

const TRIAL_ENDS_AT = '2027-01-31T00:00:00.000Z';
const PAID_UNTIL = '2027-03-01T00:00:00.000Z';

const trialAccount = buildAccount({ trialEndsAt: TRIAL_ENDS_AT });

function buildPremiumAccount(subscriptionStatus: Account['subscriptionStatus'], paidUntil = PAID_UNTIL): Account {
  return { ...trialAccount, subscriptionPlan: 'premium', subscriptionStatus, paidUntil };
}

function buildSeatHolder(planEndsAt: string | null): Account {
  return { ...trialAccount, team: { id: TEST_ACCOUNT_ID, ownerId: TEST_USER_ID, ownerName: 'Ada', planEndsAt } };
}

describe('getEffectivePlan', () => {
  it('is the trial until trialEndsAt', () => {
    expect(getEffectivePlan(trialAccount, '2027-01-30T23:59:59.999Z')).toBe('trial');
  });

  it('is free from trialEndsAt', () => {
    expect(getEffectivePlan(trialAccount, TRIAL_ENDS_AT)).toBe('free');
  });

  it('is the subscribed plan during the trial', () => {
    expect(getEffectivePlan(buildPremiumAccount('active'), '2027-01-10T00:00:00.000Z')).toBe('premium');
  });

  it('keeps the plan while a payment is past due', () => {
    expect(getEffectivePlan(buildPremiumAccount('past_due'), '2027-03-05T00:00:00.000Z')).toBe('premium');
  });

  it('keeps a canceled plan until paidUntil', () => {
    expect(getEffectivePlan(buildPremiumAccount('canceled'), '2027-02-28T23:59:59.999Z')).toBe('premium');
  });

  it('ends a canceled plan at paidUntil', () => {
    expect(getEffectivePlan(buildPremiumAccount('canceled'), PAID_UNTIL)).toBe('free');
  });

  it('gives a seat holder the team plan', () => {
    expect(getEffectivePlan(buildSeatHolder(null), '2027-06-01T00:00:00.000Z')).toBe('team');
  });

  it('returns a seat holder to their own plan when the team plan ends', () => {
    expect(getEffectivePlan(buildSeatHolder(PAID_UNTIL), PAID_UNTIL)).toBe('free');
  });
});

describe('getPlanEndsAt', () => {
  it.each([
    ['a trial', trialAccount, TRIAL_ENDS_AT],
    ['an active subscription', buildPremiumAccount('active'), null],
    ['a canceled subscription', buildPremiumAccount('canceled'), PAID_UNTIL],
    [
      'a trial that outlasts a subscription',
      buildPremiumAccount('canceled', '2027-01-20T00:00:00.000Z'),
      TRIAL_ENDS_AT,
    ],
    ['a seat in an active team', buildSeatHolder(null), null],
    ['a seat in a canceled team', buildSeatHolder(PAID_UNTIL), PAID_UNTIL],
  ])('gives the end of %s', (_description, account, expectedInstant) => {
    expect(getPlanEndsAt(account)).toBe(expectedInstant);
  });
});

describe('getTrialDaysLeft', () => {
  it.each([
    ['2026-12-31T23:59:00.000Z', 30],
    ['2027-01-01T00:00:01.000Z', 30],
    ['2027-01-30T23:00:00.000Z', 1],
    ['2027-02-05T00:00:00.000Z', 0],
  ])('rounds up, between 0 and 30: %s gives %i', (now, expectedDayCount) => {
    expect(getTrialDaysLeft(trialAccount, now)).toBe(expectedDayCount);
  });
});

describe('getStorageLimitBytes', () => {
  it.each([
    ['free', 100_000_000],
    ['trial', null],
    ['premium', null],
    ['team', null],
  ] as const)('limits only the free plan: %s gives %s', (plan, expectedLimit) => {
    expect(getStorageLimitBytes(plan)).toBe(expectedLimit);
  });
});
