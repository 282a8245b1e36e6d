import { randomUUID } from 'node:crypto';

import { draftCreation, draftDeletion, type Project } from '@daymark/domain';

import {
  captureScreen,
  getButton,
  getTextbox,
  openMoreEntry,
  openTab,
  SMALL_PHONE_WITH_LARGE_TEXT,
  test,
} from '../support';
import { chooseProjectAction, getProjectRow, openProject } from '../support/organise';

test('projects', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openTab(page, 'Projects');
  await captureScreen(page, 'projects/list');

  await getProjectRow(page, 'Website launch').click();
  await captureScreen(page, 'projects/tasks');
  for (const tab of ['Comments', 'Files', 'Members']) {
    await page.getByRole('tab', { name: tab }).click();
    await captureScreen(page, `projects/${tab.toLowerCase()}`);
  }
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(page, 'Filter').click();
  await getButton(page, 'Deep work').click();
  await getButton(page, 'Work').click();
  await captureScreen(page, 'projects/filter');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'projects/filtered');
  await getButton(page, 'Remove Deep work').click();
  await getButton(page, 'Remove Work').click();
  await getButton(page, 'By deadline').click();
  await getButton(page, 'Manual order').click();
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'projects/reorder');

  await getButton(page, 'Back').click();
  await getButton(page, /^Archived/).click();
  await getProjectRow(page, 'Office move').click();
  await captureScreen(page, 'projects/archived');
  await getButton(page, 'Project actions').click();
  await captureScreen(page, 'projects/menu');
  await getButton(page, 'Rename or recolour').click();
  await captureScreen(page, 'projects/rename');
  await getButton(page, 'Save').click();
  await chooseProjectAction(page, 'Delete');
  await captureScreen(page, 'projects/delete');
});

test('projects of a new account', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.registerUser() });
  await openTab(page, 'Projects');
  await captureScreen(page, 'projects/empty');
  await getButton(page, 'New project').click();
  await getButton(page, 'Create project').click();
  await captureScreen(page, 'projects/new-invalid');
  await getTextbox(page, 'Name').fill(
    'Replace the heating, the windows and the roof of the old schoolhouse before next winter',
  );
  await getButton(page, 'Create project').click();
  await captureScreen(page, 'projects/no-tasks-long-name');

  await openMoreEntry(page, 'Categories & labels');
  await captureScreen(page, 'tags/empty');
  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Templates');
  await captureScreen(page, 'templates/empty');
});

test('projects with limited access', async ({ server, openDevice }) => {
  const memberPage = await openDevice({ user: await server.getSeededUser('rosa') });
  await openProject(memberPage, 'Hiring');
  await captureScreen(memberPage, 'projects/read-only');
  const owner = await server.getSeededUser('maya');
  const { projects } = await owner.pullRecords();
  await owner.pushChanges([draftDeletion('project', projects.find(({ name }: Project) => name === 'Hiring').id)]);
  await getButton(memberPage, 'Back to projects').waitFor();
  await captureScreen(memberPage, 'projects/gone');
  await openMoreEntry(memberPage, 'Templates');
  await getButton(memberPage, /^Client onboarding/).click();
  await captureScreen(memberPage, 'templates/read-only');

  const freePage = await openDevice({ user: await server.getSeededUser('finn') });
  await openTab(freePage, 'Projects');
  await getButton(freePage, /^Archived/).click();
  await captureScreen(freePage, 'projects/free-plan');
});

test('a long menu of projects', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await user.pushChanges(
    Array.from({ length: 40 }, (_, index) =>
      draftCreation('project', randomUUID(), { name: `Client ${index + 10}`, color: 'teal' }),
    ),
  );
  const page = await openDevice({ user });
  await openMoreEntry(page, 'Templates');
  await getButton(page, 'New template').click();
  await getButton(page, 'From a project').click();
  await captureScreen(page, 'templates/long-project-menu');
});

test('categories, labels and templates', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await openMoreEntry(page, 'Categories & labels');
  await captureScreen(page, 'tags/list');
  await getButton(page, /^Deep work/).click();
  await captureScreen(page, 'tags/category');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openMoreEntry(page, 'Templates');
  await captureScreen(page, 'templates/list');
  await getButton(page, /^Client onboarding/).click();
  await captureScreen(page, 'templates/template');
  await getButton(page, /^Kick-off call/).click();
  await captureScreen(page, 'templates/task');
  await getButton(page, 'Close').click();
  await getButton(page, 'Use template').click();
  await captureScreen(page, 'templates/use');
});

test('projects on a small phone with large text', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya'), ...SMALL_PHONE_WITH_LARGE_TEXT });
  await openTab(page, 'Projects');
  await captureScreen(page, 'projects/list-small');
  await getProjectRow(page, 'Website launch').click();
  await captureScreen(page, 'projects/tasks-small');
  await openMoreEntry(page, 'Categories & labels');
  await captureScreen(page, 'tags/list-small');
  await getButton(page, 'Back').click();
  await openMoreEntry(page, 'Templates');
  await captureScreen(page, 'templates/list-small');
  await getButton(page, 'Use Business trip').click();
  await captureScreen(page, 'templates/use-small');
});
