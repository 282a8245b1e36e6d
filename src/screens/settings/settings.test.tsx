import { buildProject, TEST_USER_ID } from '@daymark/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openMoreEntry, pressButton, typeInto } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const FREE_ACCOUNT = { trialEndsAt: '2020-01-01T00:00:00.000Z', plan: 'free' } as const;

async function pressOption(role: 'radio' | 'checkbox', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openMoreEntry('Settings');
  return app;
}

describe('Settings', () => {
  it('saves the hours in the user’s day', async () => {
    const { server, syncNow } = await renderSettings();
    await pressButton(/^Hours in my day/);

    await pressButton('30 minutes more');
    await syncNow();

    expect(server.records.getRecord('user', TEST_USER_ID)?.dailyCapacityMin).toBe(390);
  });

  it('keeps at least one working day', async () => {
    await renderSettings({ user: { workingWeekdays: [1] } });
    await pressButton(/^Hours in my day/);

    await pressOption('checkbox', 'Monday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  });

  it('warns of unsent changes before signing out', async () => {
    await renderSettings({ settings: { isOnline: false } });
    await pressButton(/^Hours in my day/);
    await pressButton('30 minutes more');
    await pressButton('Done');

    await pressButton('Sign out');

    expect(screen.getByText('1 change not synced yet')).toBeOnTheScreen();
  });

  it('announces the last week of the trial', async () => {
    await renderSettings({ account: { trialEndsAt: new Date(Date.now() + 2.5 * 86_400_000).toISOString() } });

    expect(screen.getByText('Your trial ends in 3 days')).toBeOnTheScreen();
  });
});

describe('Upgrade', () => {
  it('stays open with a message when the payment is declined', async () => {
    await renderSettings({ account: FREE_ACCOUNT, settings: { billingOutcome: 'fail' } });
    await pressButton('Upgrade');

    await pressButton(/^Continue · /);

    expect(await screen.findByText(/^The payment didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Room for more' })).toBeOnTheScreen();
  });

  it('refuses a team of fewer than 10 seats', async () => {
    await renderSettings({ account: FREE_ACCOUNT });
    await pressButton('Upgrade');
    await pressOption('radio', /^Team/);

    await typeInto('Seats', '9');
    await pressButton('Continue');

    expect(await screen.findByText(/^Choose from 10 to/)).toBeOnTheScreen();
  });
});

it('keeps no more than 3 projects after a downgrade', async () => {
  const projects = ['A', 'B', 'C', 'D'].map((name) => buildProject({ name }));
  const { server, workspace, syncNow } = await renderApp({ account: FREE_ACCOUNT });
  server.writeRecords(projects.map((record) => ({ entity: 'project', record })));
  await syncNow();

  for (const { name } of projects) await pressOption('checkbox', `Keep ${name}`);
  await pressButton('Keep 3 and archive 1');

  const archivedProjects = workspace.reader.listRecords('project').filter(({ status }) => status === 'archived');
  expect(archivedProjects).toMatchObject([{ name: 'D', isArchivedByPlanLimit: true }]);
});
