import { draftEdit } from '@daymark/domain';
import { describe, expect, it } from 'vitest';

import { setUserPlan } from '../../test/support/plans';
import { createTeam } from '../../test/support/sharing';
import { pullRecords, pushDrafts } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { getAccount, registerUser, type TestUser } from '../../test/support/users';
import type { VerifiedSubscription } from './receiptVerifier';
import { runSetPlanCommand } from './setPlanCommand';

const server = setUpTestServer();

function issueReceipt({ accountId }: TestUser, overrides: Partial<VerifiedSubscription> = {}): string {
  const paidUntil = '2027-03-01T00:00:00.000Z';
  const subscription = { plan: 'premium', period: 'monthly', seats: 1, status: 'active', paidUntil } as const;
  return server.store.issueReceipt({ accountId, ...subscription, ...overrides });
}

function sendReceipt({ api }: TestUser, receipt: string) {
  return api.post('/billing/receipts').send({ receipt });
}

describe('receipts', () => {
  it('syncs the plan of a verified receipt', async () => {
    const user = await registerUser(server);

    await sendReceipt(user, issueReceipt(user)).expect(204);

    expect((await pullRecords(user)).accounts).toMatchObject([
      { plan: 'premium', subscriptionStatus: 'active', billingPeriod: 'monthly' },
    ]);
  });

  it('refuses a receipt that the store does not know', async () => {
    const user = await registerUser(server);

    expect(await sendReceipt(user, 'unknown')).toMatchObject({ status: 402, body: { code: 'invalid_receipt' } });
  });

  it('refuses another account’s receipt', async () => {
    const [buyer, otherUser] = await Promise.all([registerUser(server), registerUser(server)]);

    expect((await sendReceipt(otherUser, issueReceipt(buyer))).status).toBe(402);
  });

  it('refuses a team of fewer than 10 seats', async () => {
    const user = await registerUser(server);

    expect((await sendReceipt(user, issueReceipt(user, { plan: 'team', seats: 9 }))).status).toBe(400);
  });

  it('ends a canceled team plan with its paid period', async () => {
    const user = await registerUser(server);
    await sendReceipt(user, issueReceipt(user, { plan: 'team', seats: 10, status: 'canceled' })).expect(204);

    await server.setTime('2027-02-28T23:59:00Z');
    expect((await getAccount(user)).plan).toBe('team');
    await server.setTime('2027-03-01T00:00:00Z');
    expect((await getAccount(user)).plan).toBe('free');
  });

  it.each(['owner', 'member'] as const)('keeps an invoiced team’s %s in it after an ended receipt', async (role) => {
    const team = await createTeam(server);
    const ended = { plan: 'team', seats: 10, status: 'canceled', paidUntil: '2026-12-01T00:00:00.000Z' } as const;

    await sendReceipt(team[role], issueReceipt(team[role], ended)).expect(204);

    expect(await getAccount(team[role])).toMatchObject({ plan: 'team', team: { ownerId: team.owner.id } });
  });

  it('reports the subscription’s status', async () => {
    const user = await registerUser(server);
    await sendReceipt(user, issueReceipt(user, { status: 'past_due' })).expect(204);

    const response = await user.api.get('/billing/status');

    expect(response.body).toMatchObject({ planId: 'premium', subscriptionStatus: 'past_due' });
  });
});

it('rejects a plan that a client pushes', async () => {
  const user = await registerUser(server);
  const draft = { entity: 'account', entityId: user.accountId, op: 'upsert', payload: { plan: 'premium' } } as const;

  expect(await pushDrafts(user, draft)).toEqual(['read_only']);
});

it('repeats a team owner’s new name in the account record', async () => {
  const owner = await registerUser(server);
  await setUserPlan(server, owner, 'team');

  await pushDrafts(owner, draftEdit('user', owner.id, { displayName: 'Grace' }));

  expect((await getAccount(owner)).team?.ownerName).toBe('Grace');
});

describe('the set-plan command', () => {
  const setPlan = (...commandArguments: string[]) => runSetPlanCommand(server.dependencies, commandArguments);

  it('opens a team with the given seats', async () => {
    const user = await registerUser(server);

    await setPlan(user.email, 'team', '12');

    expect(await getAccount(user)).toMatchObject({ plan: 'team', seats: 12, team: { ownerId: user.id } });
  });

  it('moves a team’s owner to premium', async () => {
    const user = await registerUser(server);
    await setPlan(user.email, 'team');

    await setPlan(user.email, 'premium');

    expect(await getAccount(user)).toMatchObject({ plan: 'premium', seats: 1 });
  });

  it('ends the trial for free', async () => {
    const user = await registerUser(server);

    await setPlan(user.email, 'free');

    expect(await getAccount(user)).toMatchObject({ plan: 'free', trialEndsAt: '2027-01-11T09:55:00.000Z' });
  });

  it('names an unknown address', async () => {
    await expect(setPlan('nobody@example.com', 'free')).rejects.toThrow(
      'No account has the address nobody@example.com.',
    );
  });

  it.each(['gold', 'team 9', 'premium 10'])('prints its usage for %s', async (planArguments) => {
    await expect(setPlan('ada@example.com', ...planArguments.split(' '))).rejects.toThrow('Usage:');
  });
});
