import type { Project, Task } from '@daymark/domain';
import { buildProject, buildTask, TEST_USER_ID } from '@daymark/domain/testing';

import { selectRecentlyDeleted } from './recentlyDeleted';

function markDeleted(date: string) {
  return { deleted: true, fieldUpdatedAt: { deleted: `${date}T10:00:00.000Z` } };
}

function listItems(tasks: Task[], projects: Project[] = []) {
  return selectRecentlyDeleted(tasks, projects, TEST_USER_ID, '2027-01-31T12:00:00.000Z').map((item) => [
    item.record.name,
    item.daysLeft,
  ]);
}

describe('selectRecentlyDeleted', () => {
  it('lists tasks and projects with their days left, latest first', () => {
    const task = buildTask({ name: 'Call supplier', ...markDeleted('2027-01-31') });
    const project = buildProject({ name: 'Hiring', ...markDeleted('2027-01-02') });

    expect(listItems([task], [project])).toEqual([
      ['Call supplier', 30],
      ['Hiring', 1],
    ]);
  });

  it('omits a task deleted 30 days ago', () => {
    expect(listItems([buildTask(markDeleted('2027-01-01'))])).toEqual([]);
  });

  it('omits a successor that reopening removed', () => {
    expect(listItems([buildTask({ deleted: true })])).toEqual([]);
  });

  it('omits a task while its project is deleted', () => {
    const project = buildProject({ name: 'Hiring', ...markDeleted('2027-01-31') });

    expect(listItems([buildTask({ projectId: project.id, ...markDeleted('2027-01-30') })], [project])).toEqual([
      ['Hiring', 30],
    ]);
  });

  it('omits a project that another user owns', () => {
    expect(listItems([], [buildProject({ ownerId: 'another-user', ...markDeleted('2027-01-31') })])).toEqual([]);
  });
});
