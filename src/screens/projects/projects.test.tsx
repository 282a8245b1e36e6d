import { draftCreation, type Project, templateTaskSchema } from '@daymark/domain';
import { buildProject, buildTask, TEST_USER_ID } from '@daymark/domain/testing';
import { screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';

import { openMoreEntry, pressButton, pressTab, typeInto } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import { renderTaskDetail } from '../../testing/renderTaskDetail';

const FREE_ACCOUNT = { plan: 'free', trialEndsAt: '2020-01-01T00:00:00.000Z' } as const;
const LIMIT_MESSAGE = /You’re using all 3 projects on the free plan/;

function draftTemplate(name: string) {
  return draftCreation('template', createUuid(), {
    name,
    tasks: [templateTaskSchema.parse({ name: 'Pack', offsetDays: 2 })],
  });
}

async function openProject(name: string) {
  await pressTab('Projects');
  await pressButton(new RegExp(`^${name},`));
}

describe('the free plan’s project limit', () => {
  async function renderAtLimit(...otherProjects: Project[]) {
    const projects = [...['Thesis', 'Allotment', 'Flat hunt'].map((name) => buildProject({ name })), ...otherProjects];
    const { workspace } = await renderApp({ account: FREE_ACCOUNT, projects, drafts: [draftTemplate('Trip')] });
    return () => workspace.reader.listRecords('project').filter((project) => project.status === 'active').length;
  }

  it('opens Upgrade instead of using a template', async () => {
    const countActiveProjects = await renderAtLimit();

    await openMoreEntry('Templates');
    await pressButton('Use Trip');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(countActiveProjects()).toBe(3);
  });

  it('opens Upgrade instead of duplicating a task in a project that an import archived', async () => {
    const project = buildProject({ status: 'archived', isArchivedByPlanLimit: true });
    await renderTaskDetail({ projectId: project.id }, { account: FREE_ACCOUNT, projects: [project] });

    await pressButton('More actions');
    await pressButton('Duplicate');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it('opens Upgrade instead of unarchiving', async () => {
    const countActiveProjects = await renderAtLimit(buildProject({ name: 'Driving test', status: 'archived' }));

    await pressTab('Projects');
    await pressButton(/^Archived/);
    await pressButton(/^Driving test,/);
    await pressButton('Unarchive');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(countActiveProjects()).toBe(3);
  });

  it('opens Upgrade instead of restoring a deleted project', async () => {
    const deletion = { deleted: true, fieldUpdatedAt: { deleted: new Date().toISOString() } };
    const countActiveProjects = await renderAtLimit(buildProject({ name: 'Driving test', ...deletion }));

    await openMoreEntry('Logbook');
    await pressButton('Recently deleted');
    await pressButton('Restore Driving test');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(countActiveProjects()).toBe(3);
  });
});

describe('New project', () => {
  async function openNewProject() {
    await pressTab('Projects');
    await pressButton('New project');
  }

  async function typeProjectName(name: string) {
    const app = await renderApp();
    await openNewProject();
    await typeInto('Name', name);
    return app;
  }

  it('restores a typed name after an app kill', async () => {
    const { restartApp } = await typeProjectName('Garden');

    await restartApp();
    await openNewProject();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Garden');
  });

  it('does not restore the name of a created project', async () => {
    const { restartApp } = await typeProjectName('Garden');
    await pressButton('Create project');

    await restartApp();
    await openNewProject();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  it('explains a name over the limit', async () => {
    await typeProjectName('x'.repeat(101));

    await pressButton('Create project');

    expect(await screen.findByText('Use 100 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps a typed name when the user declines to discard it', async () => {
    await typeProjectName('Garden');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Garden');
  });
});

describe('Project', () => {
  it('lists the tasks of every project with the chosen label', async () => {
    const labelId = createUuid();
    const website = buildProject({ name: 'Website', labelIds: [labelId] });
    const hiring = buildProject({ name: 'Hiring', labelIds: [labelId] });
    await renderApp({
      projects: [website, hiring],
      tasks: [buildTask({ projectId: website.id }), buildTask({ name: 'Call references', projectId: hiring.id })],
      drafts: [draftCreation('label', labelId, { name: 'Work' })],
    });
    await openProject('Website');

    await pressButton('Filter');
    await pressButton('Work');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Call references' })).toBeOnTheScreen();
  });

  it('is back after its deletion is undone', async () => {
    await renderApp({ projects: [buildProject({ name: 'Website' })] });
    await openProject('Website');
    await pressButton('Project actions');
    await pressButton('Delete');
    await pressButton('Delete project');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Website,/ })).toBeOnTheScreen();
  });

  it('tells a comment-only member why tasks cannot be completed', async () => {
    const member = { userId: TEST_USER_ID, displayName: 'Ada', email: 'ada@example.com', role: 'commenter' } as const;
    const project = buildProject({ name: 'Hiring', ownerId: createUuid(), shared: true, members: [member] });
    await renderApp({ projects: [project], tasks: [buildTask({ name: 'Call references', projectId: project.id })] });

    await openProject('Hiring');

    expect(screen.getByText('You can read and comment here, but not change tasks.')).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { name: 'Complete Call references' })).toBeDisabled();
  });
});

describe('Template', () => {
  async function openTemplateTask() {
    await openMoreEntry('Templates');
    await pressButton(/^Trip,/);
    await pressButton('Pack');
  }

  async function editTemplateTask() {
    const app = await renderApp({ drafts: [draftTemplate('Trip')] });
    await openTemplateTask();
    return app;
  }

  it('restores a typed note after an app kill', async () => {
    const { restartApp } = await editTemplateTask();
    await typeInto('Note', 'Take the small suitcase');

    await restartApp();
    await openTemplateTask();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Take the small suitcase');
  });

  it('does not restore a discarded note', async () => {
    await editTemplateTask();
    await typeInto('Note', 'Take the small suitcase');
    await pressButton('Close');
    await pressButton('Discard');

    await pressButton('Pack');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });

  it('starts the next task empty after one is saved', async () => {
    await editTemplateTask();
    await pressButton('Close');
    await pressButton('Add a task');
    await typeInto('Name', 'Book a taxi');
    await pressButton('Save task');

    await pressButton('Add a task');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  it('saves an offset and one checklist item for each line', async () => {
    const { workspace } = await editTemplateTask();

    await typeInto('Days after the start', '13');
    await typeInto('Checklist', 'Passport\n\n Charger ');
    await pressButton('Save task');

    expect(workspace.reader.listRecords('template')[0]?.tasks).toMatchObject([
      { name: 'Pack', offsetDays: 13, checklistItemNames: ['Passport', 'Charger'] },
    ]);
  });

  it('explains an offset that is not a number', async () => {
    await editTemplateTask();

    await typeInto('Days after the start', 'soon');
    await pressButton('Save task');

    expect(await screen.findByText('Choose between 0 and 3650 days.')).toBeOnTheScreen();
  });
});

describe('Categories & labels', () => {
  it('refuses a second category with the same name', async () => {
    await renderApp({ drafts: [draftCreation('category', createUuid(), { name: 'Calls' })] });
    await openMoreEntry('Categories & labels');

    await pressButton('New category');
    await typeInto('Name', ' calls ');
    await pressButton('Create category');

    expect(await screen.findByText('You already have a category with this name.')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('finds a task that arrives while the query is on screen', async () => {
    const { server, syncNow } = await renderApp();
    await openMoreEntry('Search');
    await typeInto('Search', 'plumb');
    await screen.findByText('No results');

    server.applyDrafts(TEST_USER_ID, [draftCreation('task', createUuid(), { name: 'Call the plumber' })]);
    await syncNow();

    expect(await screen.findByRole('button', { name: 'Call the plumber' })).toBeOnTheScreen();
  });
});
