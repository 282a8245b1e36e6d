import { buildAccount } from '../testing';
import { getPlanNotice } from './planNotice';

describe('getPlanNotice', () => {
  const trial = buildAccount({ trialEndsAt: '2027-01-31T00:00:00.000Z' });

  it.each([
    ['2027-01-23T23:59:59.999Z', null],
    ['2027-01-24T00:00:00.000Z', 'trial_ending'],
    ['2027-01-31T00:00:00.000Z', null],
  ])('announces the end of a trial only in its last week: %s gives %s', (now, expectedNotice) => {
    expect(getPlanNotice(trial, now)).toBe(expectedNotice);
  });

  it('does not announce the end of the trial to a subscriber', () => {
    const account = buildAccount({ ...trial, subscriptionPlan: 'premium', subscriptionStatus: 'active' });

    expect(getPlanNotice(account, '2027-01-30T00:00:00.000Z')).toBeNull();
  });

  it('announces a payment that is past due', () => {
    const account = buildAccount({ subscriptionPlan: 'premium', subscriptionStatus: 'past_due' });

    expect(getPlanNotice(account, '2027-06-01T00:00:00.000Z')).toBe('past_due');
  });
});
