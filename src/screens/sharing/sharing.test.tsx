import { buildProject, buildTask, TEST_ACCOUNT_ID, TEST_USER_ID } from '@daymark/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

import { createJsonResponse } from '../../../dev/apiServer';
import { openMoreEntry, pressButton, pressTab, typeInto } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

const ROSA_ID = '00000000-0000-4000-8000-00000000000a';
const TARIQ_ID = '00000000-0000-4000-8000-00000000000b';
const TEAM = { id: TEST_ACCOUNT_ID, ownerId: TEST_USER_ID, ownerName: 'Ada', planEndsAt: null };

const project = buildProject({
  shared: true,
  memberIds: [TEST_USER_ID, ROSA_ID, TARIQ_ID],
  members: [
    { userId: TEST_USER_ID, displayName: 'Ada', email: 'ada@example.com', role: 'owner' },
    { userId: ROSA_ID, displayName: 'Rosa', email: 'rosa@example.com', role: 'editor' },
    { userId: TARIQ_ID, displayName: 'Tariq', email: 'tariq@example.com', role: 'editor' },
  ],
});

async function openProject() {
  await pressTab('Projects');
  await pressButton(/^Website launch,/);
}

it('opens Upgrade instead of the invitation form on the free plan', async () => {
  await renderApp({ projects: [project], account: { plan: 'free', trialEndsAt: '2020-01-01T00:00:00.000Z' } });
  await openProject();

  await pressButton('Share project');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

it('keeps the typed address when the invitation fails', async () => {
  const { server } = await renderApp({ projects: [project] });
  server.setRoute('POST /projects/:id/invitations', () => createJsonResponse({ code: 'internal', message: '' }, 500));
  await openProject();
  await pressButton('Share project');

  await typeInto('E-mail', 'june@example.com');
  await pressButton('Send invitation');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('june@example.com')).toBeOnTheScreen();
});

it("gives a removed member's open tasks to the chosen member", async () => {
  const tasks = [buildTask({ projectId: project.id, assigneeId: ROSA_ID })];
  const { server } = await renderApp({ projects: [project], tasks });
  const assigneeIds: (string | null)[] = [];
  server.setRoute('DELETE /projects/:id/members/:id', ({ request }) => {
    assigneeIds.push(new URL(request.url).searchParams.get('assigneeId'));
    return new Response(null, { status: 204 });
  });
  await openProject();
  await pressTab('Members');
  await pressButton(/^Rosa, /);
  await pressButton('Remove from project');

  await pressButton('Tariq');
  await pressButton('Remove');

  await waitFor(() => expect(assigneeIds).toEqual([TARIQ_ID]));
});

describe('a message to support', () => {
  async function openSupport() {
    await openMoreEntry('Team');
    await pressButton('Priority support');
  }

  async function typeMessage() {
    const app = await renderApp({ account: { plan: 'team', team: TEAM } });
    app.server.setRoute('GET /team', () =>
      createJsonResponse({ ...TEAM, seats: 10, usedSeats: 1, members: [], invitations: [] }),
    );
    await openSupport();
    await typeInto('Message', 'Our invoice is wrong');
    return app;
  }

  it('is discarded only after a question', async () => {
    await typeMessage();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Our invoice is wrong')).toBeOnTheScreen();
  });

  it('is restored after an app kill', async () => {
    const { restartApp } = await typeMessage();

    await restartApp();
    await openSupport();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Our invoice is wrong');
  });

  it('is not restored after it was sent', async () => {
    const { server } = await typeMessage();
    server.setRoute('POST /team/support', () => new Response(null, { status: 204 }));
    await typeInto('Subject', 'Invoice');
    await pressButton(/^Send/);

    await pressButton('Priority support');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });
});
