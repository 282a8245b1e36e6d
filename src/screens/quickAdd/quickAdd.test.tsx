import { draftDeletion } from '@daymark/domain';
import { buildProject } from '@daymark/domain/testing';
import { act, screen } from '@testing-library/react-native';

import { pressButton, typeInto } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

async function renderQuickAdd(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Add task');
  await screen.findByLabelText('Task');
  return { ...app, listTasks: () => app.workspace.reader.listOpenTasks() };
}

it('saves the fields of a sentence and stays open for the next task', async () => {
  const project = buildProject();
  const { listTasks } = await renderQuickAdd({ projects: [project] });

  await typeInto('Task', 'Send proposal 4 Jan 2090 ~45m +Web');
  await pressButton('Save task');

  expect(listTasks()).toMatchObject([
    { name: 'Send proposal', deadline: '2090-01-04', timeNeededMin: 45, projectId: project.id },
  ]);
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('');
});

it('keeps the words of a removed chip in the name', async () => {
  const { listTasks } = await renderQuickAdd();

  await typeInto('Task', 'Boil eggs for 7 minutes');
  await pressButton('Remove 7 min');
  await pressButton('Save task');

  expect(listTasks()).toMatchObject([{ name: 'Boil eggs for 7 minutes', timeNeededMin: null }]);
});

it('replaces a phrase with the value picked for its field', async () => {
  const { listTasks } = await renderQuickAdd();

  await typeInto('Task', 'Stretch ~7m');
  await pressButton('7 min');
  await pressButton('2 hours');
  await pressButton('Save task');

  expect(listTasks()).toMatchObject([{ name: 'Stretch', timeNeededMin: 120 }]);
});

it('refuses a name over the limit and keeps it', async () => {
  const { listTasks } = await renderQuickAdd();

  await typeInto('Task', 'x'.repeat(501));
  await pressButton('Save task');

  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('x'.repeat(501));
  expect(listTasks()).toEqual([]);
});

it.each([
  ['Add 2 tasks', [{ name: 'Buy stamps', timeNeededMin: 5 }, { name: 'Post the letter' }]],
  ['Keep as one task', [{ name: 'Buy stamps', note: '2. Post the letter' }]],
])('saves pasted lines with "%s"', async (buttonName, expectedTasks) => {
  const { listTasks } = await renderQuickAdd();

  await typeInto('Task', '1. Buy stamps ~5m\r\n\r\n2. Post the letter\r\n');
  await pressButton(buttonName);

  expect(listTasks()).toMatchObject(expectedTasks);
});

it('asks before it closes with typed text', async () => {
  await renderQuickAdd();

  await typeInto('Task', 'Half a thought');
  await pressButton('Close quick add');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Half a thought');
});

it('parses a dictated sentence and marks the task as spoken', async () => {
  const { listTasks } = await renderQuickAdd({ settings: { dictationTranscript: 'Stretch for ten minutes' } });

  await pressButton('Dictate');
  await screen.findByDisplayValue('Stretch for ten minutes');
  await pressButton('Save task');

  expect(listTasks()).toMatchObject([{ name: 'Stretch', timeNeededMin: 10, source: 'voice' }]);
});

it.each([
  [{ microphonePermission: 'denied' }, /Allow Daymark to use the microphone/],
  [{ dictationOutcome: 'no_speech' }, /didn’t hear anything/],
  [{ dictationOutcome: 'unavailable' }, /isn’t available on this phone/],
] as const)('explains a dictation that fails with %j', async (settings, expectedMessage) => {
  await renderQuickAdd({ settings });

  await pressButton('Dictate');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('after an app kill', () => {
  async function saveAfterRestart(restartApp: () => Promise<void>) {
    await restartApp();
    await pressButton('Add task');
    await pressButton('Save task');
  }

  it('restores the text, the picked values and the rejected phrases', async () => {
    const { listTasks, restartApp } = await renderQuickAdd();
    await typeInto('Task', 'Boil eggs for 7 minutes');
    await pressButton('Remove 7 min');
    await pressButton('Star');

    await saveAfterRestart(restartApp);

    expect(listTasks()).toMatchObject([{ name: 'Boil eggs for 7 minutes', timeNeededMin: null, starred: true }]);
  });

  it('drops a picked project that was deleted since', async () => {
    const project = buildProject({ name: 'Garden' });
    const { listTasks, restartApp, workspace } = await renderQuickAdd({ projects: [project] });
    await typeInto('Task', 'Buy seeds');
    await pressButton('Project, Inbox');
    await pressButton('Garden');
    await act(async () => workspace.commitChanges([draftDeletion('project', project.id)]));

    await saveAfterRestart(restartApp);

    expect(listTasks()).toMatchObject([{ name: 'Buy seeds', projectId: null }]);
  });

  it('does not restore values that were picked without text', async () => {
    const { listTasks, restartApp } = await renderQuickAdd();
    await pressButton('Star');
    await restartApp();
    await pressButton('Add task');

    await typeInto('Task', 'Buy seeds');
    await pressButton('Save task');

    expect(listTasks()).toMatchObject([{ starred: false }]);
  });

  it('does not restore a saved task', async () => {
    const { restartApp } = await renderQuickAdd();
    await typeInto('Task', 'Buy seeds');
    await pressButton('Save task');

    await restartApp();
    await pressButton('Add task');

    expect(await screen.findByLabelText('Task')).toHaveDisplayValue('');
  });

  it('restores a draft that version 1.0 stored as text alone', async () => {
    const { workspace } = await renderApp();
    workspace.preferences.setString('unsavedText:newTask:name', 'Half a thought');

    await pressButton('Add task');

    expect(await screen.findByLabelText('Task')).toHaveDisplayValue('Half a thought');
  });
});

it('forgets a picked value when it is closed without text', async () => {
  const { listTasks } = await renderQuickAdd();
  await pressButton('Star');
  await pressButton('Close quick add');

  await pressButton('Add task');
  await typeInto('Task', 'Buy seeds');
  await pressButton('Save task');

  expect(listTasks()).toMatchObject([{ starred: false }]);
});
