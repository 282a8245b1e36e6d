import type { Task } from '@daymark/domain';
import { buildProject, buildTask } from '@daymark/domain/testing';

import { RecordView } from './recordView';

const TODAY = '2027-01-11';

function createView(tasks: Task[]): RecordView {
  const view = new RecordView();
  for (const task of tasks) view.setRecord('task', task.id, task);
  return view;
}

function listCandidateNames(view: RecordView): string[] {
  return view
    .listTodayCandidates(TODAY)
    .map(({ name }) => name)
    .sort();
}

describe('listTodayCandidates', () => {
  it('lists the open tasks that are starred, overdue or due today', () => {
    const view = createView([
      buildTask({ name: 'Overdue', deadline: '2026-03-01' }),
      buildTask({ name: 'Due today', deadline: TODAY }),
      buildTask({ name: 'Starred', deadline: '2027-06-01', starred: true }),
      buildTask({ name: 'Due later', deadline: '2027-01-13' }),
      buildTask({ name: 'No deadline' }),
      buildTask({ name: 'Completed', deadline: TODAY, completedAt: '2027-01-11T09:00:00.000Z' }),
      buildTask({ name: 'Deleted', starred: true, deleted: true }),
    ]);

    expect(listCandidateNames(view)).toEqual(['Due today', 'Overdue', 'Starred']);
  });

  it('lists a task that is due today west of UTC, on the next UTC date', () => {
    const view = createView([buildTask({ name: 'Evening in Honolulu', deadline: '2027-01-12T09:30:00.000Z' })]);

    expect(listCandidateNames(view)).toEqual(['Evening in Honolulu']);
  });

  it('omits the tasks of a deleted project', () => {
    const project = buildProject({ deleted: true });
    const view = createView([buildTask({ deadline: TODAY, projectId: project.id })]);

    view.setRecord('project', project.id, project);

    expect(listCandidateNames(view)).toEqual([]);
  });

  it('removes a listed task when its deadline moves to a later date', () => {
    const task = buildTask({ deadline: TODAY });
    const view = createView([task]);
    view.listTodayCandidates(TODAY);

    view.setRecord('task', task.id, { ...task, deadline: '2027-02-01' });

    expect(listCandidateNames(view)).toEqual([]);
  });

  it('keeps the identity of the list while no task changes', () => {
    const view = createView([buildTask({ deadline: TODAY })]);

    expect(view.listTodayCandidates(TODAY)).toBe(view.listTodayCandidates(TODAY));
  });
});

describe("a project's tasks", () => {
  const projectId = buildProject().id;
  const completedAt = '2027-01-04T10:00:00.000Z';
  const tasks = [
    buildTask({ name: 'Open', projectId }),
    buildTask({ name: 'Completed', projectId, completedAt }),
    buildTask({ name: 'Deleted', projectId, deleted: true }),
    buildTask({ name: 'Completed and deleted', projectId, completedAt, deleted: true }),
    buildTask({ name: 'In the Inbox' }),
  ];

  it('are listed as open unless they are completed or deleted', () => {
    expect(createView(tasks).listOpenProjectTasks(projectId)).toMatchObject([{ name: 'Open' }]);
  });

  it('are counted as completed unless they are deleted', () => {
    expect(createView(tasks).countCompletedProjectTasks(projectId)).toBe(1);
  });

  it('keep the identity of the open list while the history loads', () => {
    const view = createView(tasks);
    const openTasks = view.listOpenProjectTasks(projectId);
    const oldTask = buildTask({ projectId, completedAt });

    view.setRecord('task', oldTask.id, oldTask);

    expect(view.listOpenProjectTasks(projectId)).toBe(openTasks);
  });
});
