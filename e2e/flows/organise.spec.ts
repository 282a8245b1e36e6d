import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';

import { expect, getButton, getTextbox, getVisibleText, openMoreEntry, openTab, test } from '../support';
import { addTask } from '../support/editor';
import { chooseProjectAction, getProjectRow, openProject } from '../support/organise';

test('a project is created, filled, deleted and restored with its tasks', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const page = await openDevice({ user });

  await openTab(page, 'Projects');
  await getButton(page, 'New project').click();
  await getTextbox(page, 'Name').fill('Garden');
  await getButton(page, 'Create project').click();
  await expect(getVisibleText(page, 'No tasks yet').last()).toBeVisible();
  await addTask(page, 'Order bulbs');
  await chooseProjectAction(page, 'Delete');
  await getButton(page, 'Delete project').click();
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();

  await openMoreEntry(page, 'Logbook');
  await getButton(page, 'Recently deleted').click();
  await getButton(page, 'Restore Garden').click();

  const otherPage = await openDevice({ user });
  await openProject(otherPage, 'Garden');
  await expect(getButton(otherPage, 'Order bulbs')).toBeVisible();
});

test('a project saved as a template starts again from another date', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  const projectId = randomUUID();
  await user.pushChanges([
    draftCreation('project', projectId, { name: 'Trade fair', color: 'blue' }),
    draftCreation('task', randomUUID(), { projectId, name: 'Book the stand', deadline: '2026-11-02' }),
    draftCreation('task', randomUUID(), { projectId, name: 'Print flyers', deadline: '2026-11-12' }),
  ]);
  const page = await openDevice({ user });

  await openProject(page, 'Trade fair');
  await chooseProjectAction(page, 'Save as template');
  await getButton(page, 'Create template').click();
  await getButton(page, 'Use template').click();
  await getTextbox(page, 'Name').fill('Spring fair');
  await getButton(page, /^Start date/).click();
  await getButton(page, /25 January/).click();
  await expect(getVisibleText(page, /^Thu,? 4 February$/)).toBeVisible();
  await getButton(page, 'Create project').click();

  await expect(page.getByRole('heading', { name: 'Spring fair' })).toBeVisible();
  await expect
    .poll(async () => (await user.pullRecords()).tasks.map((task: { deadline: string }) => task.deadline).sort())
    .toEqual(['2026-11-02', '2026-11-12', '2027-01-25', '2027-02-04']);
});

test('a category gathers tasks from every project, and deleting it keeps them', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });

  await openMoreEntry(page, 'Categories & labels');
  await getButton(page, 'Errands, 2 open tasks · 25 min').click();
  await expect(getButton(page, 'Return the library books')).toBeVisible();
  await getButton(page, 'Category actions').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Projects');
  await expect(getProjectRow(page, 'Home')).toHaveAccessibleName(/8 open/);
});

test('the add button gives a task the selected calendar day, and its repeat is previewed', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice({ user: await server.registerUser() });

  await openTab(page, 'Calendar');
  await getButton(page, /^Thursday,? 14/).click();
  await addTask(page, 'Workshop ~7h');
  await expect(getButton(page, /^Thursday,? 14.*1 h over your day$/)).toBeVisible();

  await addTask(page, 'Send the update every Friday');
  await getButton(page, 'Next week').click();
  await expect(getButton(page, 'Send the update, Upcoming repeat')).toBeVisible();
});

test('search finds a comment despite a typo, offline, and remembers the query', async ({ server, openDevice }) => {
  const page = await openDevice({ user: await server.getSeededUser('maya') });
  await expect(getButton(page, 'Call supplier')).toBeVisible();
  await page.context().setOffline(true);

  await openMoreEntry(page, 'Search');
  await getTextbox(page, 'Search').fill('candidtaes');
  await getButton(page, 'Interview day').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Clear search').click();

  await expect(getButton(page, 'candidtaes')).toBeVisible();
});

test('a task reopened in the Logbook returns to the Inbox', async ({ server, openDevice }) => {
  const user = await server.registerUser();
  await user.pushChanges([
    draftCreation('task', randomUUID(), { name: 'Post the parcel', completedAt: server.getNow() }),
  ]);
  const page = await openDevice({ user });

  await openMoreEntry(page, 'Logbook');
  await page.getByRole('checkbox', { name: 'Complete Post the parcel' }).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox');

  await expect(page.getByRole('checkbox', { name: 'Complete Post the parcel' })).not.toBeChecked();
});
