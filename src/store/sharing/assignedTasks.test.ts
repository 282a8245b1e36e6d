import { buildProject, buildTask } from '@daymark/domain/testing';

import { selectAssignedTasks, selectDelegatedTasks } from './assignedTasks';

const members = ['maya', 'tariq', 'rosa'].map((userId) => ({
  userId,
  displayName: userId,
  email: `${userId}@example.com`,
  role: 'editor' as const,
}));
const activeProject = buildProject({ members });
const archivedProject = buildProject({ members, status: 'archived' });
const projects = [activeProject, archivedProject];

function buildAssignedTask(name: string, assignedById: string, assigneeId: string, projectId = activeProject.id) {
  return buildTask({ name, assignedById, assigneeId, projectId });
}

const tasks = [
  buildAssignedTask('From Rosa', 'rosa', 'maya'),
  buildAssignedTask('Self-assigned', 'maya', 'maya'),
  buildAssignedTask('To Tariq', 'maya', 'tariq'),
  buildAssignedTask('To Rosa', 'maya', 'rosa'),
  buildAssignedTask('Between others', 'rosa', 'tariq'),
  buildAssignedTask('Archived, from Rosa', 'rosa', 'maya', archivedProject.id),
  buildAssignedTask('Archived, to Rosa', 'maya', 'rosa', archivedProject.id),
];

it("selects the user's tasks in active projects", () => {
  expect(selectAssignedTasks(tasks, projects, 'maya').map((task) => task.name)).toEqual(['From Rosa', 'Self-assigned']);
});

it('groups the tasks that the user delegated by assignee', () => {
  expect(selectDelegatedTasks(tasks, projects, 'maya')).toMatchObject([
    { assignee: { userId: 'rosa' }, tasks: [{ name: 'To Rosa' }] },
    { assignee: { userId: 'tariq' }, tasks: [{ name: 'To Tariq' }] },
  ]);
});
