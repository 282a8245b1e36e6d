import { buildProject, buildTask } from '@daymark/domain/testing';

import {
  EMPTY_TASK_FILTER,
  matchesTaskFilter,
  selectFilteredProjectIds,
  type TaskFilter,
  UNASSIGNED,
} from './taskFilter';

describe('matchesTaskFilter', () => {
  const tasks = [
    buildTask({ name: 'Call', categoryIds: ['calls'], assigneeId: 'rosa' }),
    buildTask({ name: 'Plain' }),
    buildTask({ name: 'Done', categoryIds: ['calls'], completedAt: '2027-01-11T10:00:00.000Z' }),
  ];

  it.each<[Partial<TaskFilter>, string[]]>([
    [{}, ['Call', 'Plain']],
    [{ categoryId: 'calls' }, ['Call']],
    [{ categoryId: 'calls', includesCompleted: true }, ['Call', 'Done']],
    [{ assigneeId: 'rosa' }, ['Call']],
    [{ assigneeId: UNASSIGNED }, ['Plain']],
  ])('with %j keeps %j', (filter, expectedNames) => {
    const matches = tasks.filter((task) => matchesTaskFilter(task, { ...EMPTY_TASK_FILTER, ...filter }));

    expect(matches.map((task) => task.name)).toEqual(expectedNames);
  });
});

describe('selectFilteredProjectIds', () => {
  it('widens to the active projects with the label', () => {
    const projects = [
      buildProject({ id: 'website', labelIds: ['work'] }),
      buildProject({ id: 'hiring', labelIds: ['work'] }),
      buildProject({ id: 'office', labelIds: ['work'], status: 'archived' }),
      buildProject({ id: 'home' }),
    ];

    expect(selectFilteredProjectIds('website', projects, { ...EMPTY_TASK_FILTER, labelId: 'work' })).toEqual([
      'website',
      'hiring',
    ]);
  });
});
