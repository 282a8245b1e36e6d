import { draftCreation } from '@daymark/domain';
import { buildProject } from '@daymark/domain/testing';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

/** Opens the screen with a task that was added offline to a project which another device deleted. */
async function openRejectedTask() {
  const project = buildProject();
  const app = await renderApp({ projects: [project], settings: { isOnline: false } });
  const task = { name: 'Book the venue', note: 'Ask about parking', projectId: project.id };
  await act(async () => app.workspace.commitChanges([draftCreation('task', app.services.createUuid(), task)]));
  app.server.writeRecords([{ entity: 'project', record: { ...project, deleted: true } }]);
  await act(async () => app.services.settings.setState({ isOnline: true }));
  await app.syncNow();
  await pressButton(/Couldn’t sync 1 change/);
  await screen.findByText('Project is gone');
  return { ...app, project };
}

it('shows what the user typed', async () => {
  await openRejectedTask();

  expect(screen.getByText('Ask about parking')).toBeOnTheScreen();
});

it('moves the task to the Inbox', async () => {
  const { workspace } = await openRejectedTask();

  await pressButton('Move to Inbox');

  expect(await screen.findByText('Nothing left to sort out')).toBeOnTheScreen();
  expect(workspace.reader.listProjectTasks(null)).toMatchObject([{ name: 'Book the venue' }]);
});

it('explains a retry that cannot succeed, and keeps the change', async () => {
  await openRejectedTask();

  await pressButton('Retry');

  expect(await screen.findByText('That has been deleted or is no longer shared with you.')).toBeOnTheScreen();
  expect(screen.getByText('Ask about parking')).toBeOnTheScreen();
});

it('discards the change after a confirmation', async () => {
  await openRejectedTask();

  await pressButton('Discard');
  await screen.findByText('Discard 1 change?');
  await pressButton('Discard');

  expect(await screen.findByText('Nothing left to sort out')).toBeOnTheScreen();
});
