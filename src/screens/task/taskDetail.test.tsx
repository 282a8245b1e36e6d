import { draftCreation, draftEdit } from '@daymark/domain';
import { buildProject, buildRepeatRule, TEST_USER_ID } from '@daymark/domain/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { pressButton, typeInto } from '../../testing/interactions';
import { renderTaskDetail } from '../../testing/renderTaskDetail';

describe('typed text', () => {
  it('is saved after a pause', async () => {
    const { readTask } = await renderTaskDetail();

    await typeInto('Task name', ' Call the printer ');

    await waitFor(() => expect(readTask()?.name).toBe('Call the printer'), { timeout: 10_000 });
  });

  it('is saved when the screen closes', async () => {
    const { readTask } = await renderTaskDetail();

    await typeInto('Note', 'Ask about delivery');
    await pressButton('Close');

    expect(readTask()?.note).toBe('Ask about delivery');
  });

  it('is saved when the app goes to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener);
    addEventListener.mockClear();
    const { readTask } = await renderTaskDetail();

    await typeInto('Note', 'Ask about delivery');
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(readTask()?.note).toBe('Ask about delivery');
  });

  it('stays in the input when an edit arrives from another device', async () => {
    const { server, task, syncNow } = await renderTaskDetail();

    await typeInto('Note', 'Typed here');
    server.applyDrafts(TEST_USER_ID, [draftEdit('task', task.id, { name: 'Renamed there', note: 'Typed there' })]);
    await syncNow();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed here');
    expect(screen.getByLabelText('Task name')).toHaveDisplayValue('Renamed there');
  });

  it('is there again, with its error, when it was too long to save', async () => {
    const { openTask } = await renderTaskDetail();

    await typeInto('Task name', 'x'.repeat(501));
    await pressButton('Close');
    await openTask();

    expect(screen.getByLabelText('Task name')).toHaveDisplayValue('x'.repeat(501));
    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('can be copied after the task leaves the phone', async () => {
    const { server, task, syncNow } = await renderTaskDetail();

    await typeInto('Comment', 'Nearly finished');
    server.purgeRecord('task', task.id);
    await syncNow();

    expect(await screen.findByLabelText('What you typed')).toHaveDisplayValue('Nearly finished');
  });

  it('reaches the next occurrence when the task is completed straight away', async () => {
    const { workspace, syncNow } = await renderTaskDetail({ deadline: '2090-01-02', repeat: buildRepeatRule() });

    await typeInto('Task name', 'Weekly review');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Completed' }));
    await syncNow();

    expect(workspace.reader.listOpenTasks()).toMatchObject([{ name: 'Weekly review', deadline: '2090-01-09' }]);
  });
});

describe('fields', () => {
  it('refuses a custom time needed over 24 hours', async () => {
    const { readTask } = await renderTaskDetail();

    await pressButton('Custom');
    await typeInto('Hours', '25');
    await pressButton('Set time needed');

    expect(await screen.findByText('Choose between 1 minute and 24 hours.')).toBeOnTheScreen();
    expect(readTask()?.timeNeededMin).toBeNull();
  });

  it('adds the default reminder when the deadline gains a time', async () => {
    const { readTask } = await renderTaskDetail({ deadline: '2090-01-02' });

    await pressButton(/^Deadline,/);
    await pressButton('Add a time');
    await pressButton('Done');

    expect(readTask()?.reminderAt).toBe(new Date('2090-01-02T09:00').toISOString());
  });

  it('creates a category inside the picker', async () => {
    await renderTaskDetail();

    await pressButton('Categories, None');
    await typeInto('Find or create a category', 'Errands');
    await pressButton('Create “Errands”');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Categories, Errands' })).toBeOnTheScreen();
  });

  it('moves the task to a project', async () => {
    const project = buildProject();
    const { readTask } = await renderTaskDetail({}, { projects: [project] });

    await pressButton('Change project, Inbox');
    await pressButton('Website launch');

    expect(readTask()?.projectId).toBe(project.id);
  });

  it('duplicates the task with its checklist unticked', async () => {
    const id = createUuid();
    const drafts = [draftCreation('checklistItem', createUuid(), { taskId: id, name: 'Passport', isChecked: true })];
    const { workspace } = await renderTaskDetail({ id }, { drafts });

    await pressButton('More actions');
    await pressButton('Duplicate');

    expect(workspace.reader.listOpenTasks()).toHaveLength(2);
    expect(screen.getByRole('checkbox', { name: 'Passport' })).not.toBeChecked();
  });
});

describe('repeats', () => {
  it('keeps the series when only this one is rescheduled', async () => {
    const { readTask } = await renderTaskDetail({
      deadline: '2090-02-01',
      repeat: buildRepeatRule({ freq: 'monthly' }),
    });

    await pressButton(/^Deadline,/);
    await pressButton('Tomorrow');
    await pressButton('Only this one');
    await pressButton('Skip this one');

    expect(readTask()?.deadline).toBe('2090-03-01');
  });

  it('moves an overdue repeat to its current occurrence', async () => {
    await renderTaskDetail({ deadline: '2020-01-01', repeat: buildRepeatRule({ freq: 'daily' }) });

    await pressButton('Catch up');

    expect(screen.getByRole('button', { name: 'Deadline, Today' })).toBeOnTheScreen();
  });

  it('refuses an interval over 99', async () => {
    const { readTask } = await renderTaskDetail();

    await pressButton('Repeat, Never');
    await act(async () => await typeInto('Interval', '100'));
    await pressButton('Done');

    expect(screen.getByText('Choose a number from 1 to 99.')).toBeOnTheScreen();
    expect(readTask()?.repeat).toBeNull();
  });
});

it('lets a comment-only member comment but not edit, and says why', async () => {
  const ownerId = createUuid();
  const members = [{ userId: TEST_USER_ID, displayName: 'Ada', email: 'ada@example.com', role: 'commenter' as const }];
  const project = buildProject({ ownerId, shared: true, memberIds: [ownerId, TEST_USER_ID], members });

  await renderTaskDetail({ projectId: project.id }, { projects: [project] });

  expect(screen.getByText('You can read and comment here, but not change tasks.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Completed' })).toBeDisabled();
  expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
});
