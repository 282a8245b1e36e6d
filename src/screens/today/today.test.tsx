import type { Task } from '@daymark/domain';
import { buildProject, buildTask, TEST_USER_ID } from '@daymark/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { setUpFixedDate } from '../../testing/headlessDevice';
import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

setUpFixedDate('2027-01-11T10:00:00');

const TODAY = '2027-01-11';
const MEMBER_ID = '00000000-0000-4000-8000-000000000009';

async function renderToday(options: Parameters<typeof renderApp>[0]) {
  const { workspace } = await renderApp(options);
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  await screen.findByRole('heading', { name: 'Today' });
  return { readTask: (task: Task) => workspace.reader.getRecord('task', task.id) };
}

describe('Today', () => {
  it('moves every overdue task to today', async () => {
    const tasks = [buildTask({ deadline: '2027-01-04' }), buildTask({ deadline: '2027-01-08' })];
    const { readTask } = await renderToday({ tasks });

    await pressButton('Move all to today');

    expect(tasks.map((task) => readTask(task)?.deadline)).toEqual([TODAY, TODAY]);
  });

  it('narrows to the tasks that fit the available time', async () => {
    const tasks = [
      buildTask({ name: 'Short', deadline: TODAY, timeNeededMin: 30 }),
      buildTask({ name: 'Long', deadline: TODAY, timeNeededMin: 45 }),
    ];
    await renderToday({ tasks });

    await pressButton('I have 30 minutes');

    expect(screen.getByText('Short')).toBeOnTheScreen();
    expect(screen.queryByText('Long')).not.toBeOnTheScreen();
  });

  it('estimates a task in place', async () => {
    await renderToday({ tasks: [buildTask({ deadline: TODAY })] });
    expect(screen.getByText('1 task with no estimate')).toBeOnTheScreen();

    await pressButton('Estimate Call supplier');
    await pressButton('2 h');

    expect(screen.getByText('2 h to do · 4 h free')).toBeOnTheScreen();
  });

  it('lists everyone’s shared tasks without adding them to the user’s day', async () => {
    const project = buildProject({ shared: true, memberIds: [TEST_USER_ID, MEMBER_ID] });
    const task = buildTask({ projectId: project.id, assigneeId: MEMBER_ID, deadline: TODAY, timeNeededMin: 60 });
    await renderToday({ projects: [project], tasks: [task] });
    expect(screen.queryByText('Call supplier')).not.toBeOnTheScreen();

    await pressButton('Today options');
    await pressButton('Include everyone’s tasks');

    expect(screen.getByText('Call supplier')).toBeOnTheScreen();
    expect(screen.getByText('0 min to do · 6 h free')).toBeOnTheScreen();
  });
});

describe('Fit my day', () => {
  const starredTask = buildTask({ name: 'Workshop', deadline: TODAY, timeNeededMin: 300, starred: true });
  const movableTask = buildTask({ name: 'Receipts', deadline: TODAY, timeNeededMin: 90 });

  it('moves and unstars a starred task that the user ticks instead', async () => {
    const { readTask } = await renderToday({ tasks: [starredTask, movableTask] });
    await pressButton('Fit my day');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Move Receipts' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Move Workshop' }));
    await pressButton('Move 1 task');

    expect(readTask(starredTask)).toMatchObject({ deadline: '2027-01-12', starred: false });
    expect(readTask(movableTask)?.deadline).toBe(TODAY);
  });

  it('reverts every move with one undo', async () => {
    await renderToday({ tasks: [starredTask, movableTask] });
    await pressButton('Fit my day');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Move Workshop' }));
    await pressButton('Move 2 tasks');
    expect(screen.getByText('0 min to do · 6 h free')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('6 h 30 min to do · 30 min over')).toBeOnTheScreen();
  });
});
