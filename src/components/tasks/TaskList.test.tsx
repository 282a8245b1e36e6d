import { draftCreation, draftEdit, type Project, type Task } from '@daymark/domain';
import { buildProject, buildRepeatRule, buildTask, TEST_USER_ID } from '@daymark/domain/testing';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { setUpFixedDate } from '../../testing/headlessDevice';
import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import * as taskMetadata from './useTaskMetadata';

setUpFixedDate('2027-01-11T10:00:00');

const OWNER_ID = '00000000-0000-4000-8000-000000000009';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

function runRowAction(taskName: string, actionName: string): void {
  fireEvent(getButton(taskName), 'accessibilityAction', { nativeEvent: { actionName } });
}

function buildTasks(): [Task, Task, Task] {
  return [
    buildTask({ name: 'First', sortKey: 'a0' }),
    buildTask({ name: 'Second', sortKey: 'a1' }),
    buildTask({ name: 'Third', sortKey: 'a2' }),
  ];
}

function buildCommentOnlyProject(): Project {
  return buildProject({
    shared: true,
    ownerId: OWNER_ID,
    memberIds: [OWNER_ID, TEST_USER_ID],
    members: [
      { userId: OWNER_ID, displayName: 'Rosa', email: 'rosa@example.com', role: 'owner' },
      { userId: TEST_USER_ID, displayName: 'Ada', email: 'ada@example.com', role: 'commenter' },
    ],
  });
}

describe('a row', () => {
  it('describes its metadata to a screen reader', async () => {
    const task = buildTask({ deadline: '2027-01-08', timeNeededMin: 90, starred: true, source: 'email' });
    const drafts = [draftCreation('checklistItem', createUuid(), { taskId: task.id, name: 'Find the number' })];

    await renderApp({ tasks: [task], drafts });

    expect(getButton('Call supplier')).toHaveAccessibilityValue({
      text: '1 hour 30 minutes, Starred, Overdue, Friday, By e-mail, 0 of 1 steps done',
    });
  });

  it('is the only one to render when its task is edited', async () => {
    const tasks = buildTasks();
    const { workspace, syncNow } = await renderApp({ tasks });
    const metadataSpy = jest.spyOn(taskMetadata, 'useTaskMetadata');

    act(() => void workspace.commitChanges([draftEdit('task', tasks[1].id, { name: 'Renamed' })]));
    await syncNow();

    expect(new Set(metadataSpy.mock.calls.map(([task]) => task.name))).toEqual(new Set(['Renamed']));
    metadataSpy.mockRestore();
  });

  it('is marked when the server refused a change to its task', async () => {
    const task = buildTask();
    const project = buildProject();
    const { server, workspace, syncNow } = await renderApp({ tasks: [task], projects: [project] });

    act(() => {
      workspace.commitChanges([draftEdit('task', task.id, { projectId: project.id })]);
      server.applyDrafts(TEST_USER_ID, [draftEdit('project', project.id, { deleted: true })]);
    });
    await syncNow();

    expect(within(getButton('Call supplier')).getByText('Not synced')).toBeOnTheScreen();
  });

  it('cannot be completed or swiped in a read-only project', async () => {
    const project = buildCommentOnlyProject();
    await renderApp({ projects: [project], tasks: [buildTask({ projectId: project.id, starred: true })] });

    fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

    expect(await screen.findByRole('checkbox', { name: 'Complete Call supplier' })).toBeDisabled();
    expect(getButton('Call supplier').props.accessibilityActions).toBeUndefined();
  });

  it('moves down with one change', async () => {
    const tasks = buildTasks();
    const { workspace } = await renderApp({ tasks, settings: { isOnline: false } });

    runRowAction('First', 'moveDown');

    expect(workspace.reader.getRecord('task', tasks[0].id)?.sortKey).toBe('a1V');
    expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
  });
});

describe('completing a task', () => {
  it('saves at once and keeps the ticked row on screen before removing it', async () => {
    const task = buildTask();
    const { workspace } = await renderApp({ tasks: [task] });

    fireEvent.press(getCheckbox('Complete Call supplier'));

    expect(workspace.reader.listOpenTasks()).toEqual([]);
    expect(getCheckbox('Complete Call supplier')).toBeChecked();
    await waitFor(() => expect(screen.queryByText('Call supplier')).not.toBeOnTheScreen());
  });

  it('offers to catch up when the next occurrence is already past', async () => {
    const task = buildTask({ deadline: '2026-12-22', repeat: buildRepeatRule() });
    const { workspace } = await renderApp({ tasks: [task] });

    fireEvent.press(getCheckbox('Complete Call supplier'));
    await pressButton('Catch up');

    expect(workspace.reader.listOpenTasks().map(({ deadline }) => deadline)).toEqual(['2027-01-12']);
  });
});

describe('a selection', () => {
  function selectFirstTwoTasks(): void {
    fireEvent(getButton('First'), 'longPress');
    fireEvent.press(getCheckbox('Select Second'));
  }

  it('is deleted and restored with one undo', async () => {
    const { workspace } = await renderApp({ tasks: buildTasks() });
    selectFirstTwoTasks();

    await pressButton('Delete');
    expect(workspace.reader.listOpenTasks().map(({ name }) => name)).toEqual(['Third']);
    await pressButton('Undo');

    expect(workspace.reader.listOpenTasks()).toHaveLength(3);
  });

  it('moves to a project', async () => {
    const project = buildProject();
    const { workspace } = await renderApp({ tasks: buildTasks(), projects: [project] });
    selectFirstTwoTasks();

    await pressButton('Move');
    await pressButton('Website launch');

    expect(workspace.reader.listProjectTasks(project.id)).toHaveLength(2);
  });

  it('stays when a picker is dismissed', async () => {
    await renderApp({ tasks: buildTasks() });
    selectFirstTwoTasks();

    await pressButton('Move');
    await pressButton('Dismiss');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});
