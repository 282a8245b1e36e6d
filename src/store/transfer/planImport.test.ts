import { draftCreation, draftDeletion, draftEdit } from '@daymark/domain';

import { createTransferFixture, importFile } from '../../testing/transferFixture';

const CSV = 'TYPE,CONTENT,INDENT\ntask,Water @outside,1\ntask,Fill can,2\nnote,Use rainwater,\ntask,Water,1';
const FREE_ACCOUNT = { trialEndsAt: '2027-01-01T00:00:00.000Z' };

describe('planImport', () => {
  it('counts what the files add', async () => {
    const { plan } = await importFile(CSV);

    expect(plan.counts).toEqual({
      project: 1,
      task: 2,
      checklistItem: 1,
      comment: 1,
      category: 1,
      label: 0,
      template: 0,
    });
  });

  it('adds nothing when the same file is imported again', async () => {
    const { importFiles } = await importFile(CSV);

    const plan = await importFiles({ 'Garden (1).csv': CSV });

    expect(plan).toMatchObject({ draftGroups: [], duplicateTaskCount: 2 });
  });

  it('adds only the new rows of a later export and keeps edits', async () => {
    const { importFiles, commitChanges, getFirstId, listTasks } = await importFile(CSV);
    commitChanges([draftEdit('task', getFirstId('task'), { name: 'Water roses' })]);

    await importFiles({ 'Garden.csv': CSV.replace('\n', '\ntask,Weed,1\n') });

    expect((await listTasks()).map((task) => task.name).sort()).toEqual(['Water', 'Water roses', 'Weed']);
  });

  it('imports a project again after it was deleted', async () => {
    const { importFiles, commitChanges, getFirstId } = await importFile(CSV);
    commitChanges([draftDeletion('project', getFirstId('project'))]);

    const plan = await importFiles({ 'Garden.csv': CSV });

    expect(plan.counts).toMatchObject({ project: 1, task: 2 });
  });

  it('gives another account different ids', async () => {
    const firstPlan = (await importFile(CSV)).plan;
    const firstIds = firstPlan.draftGroups.flat().map((draft) => draft.entityId);

    const plan = await createTransferFixture({ id: '00000000-0000-4000-8000-000000000009' }).importFiles({
      'Garden.csv': CSV,
    });

    expect(plan.draftGroups.flat().filter((draft) => firstIds.includes(draft.entityId))).toEqual([]);
  });

  it('reuses a category whose name differs only in case', async () => {
    const { importFiles, commitChanges, listTasks } = createTransferFixture();
    commitChanges([draftCreation('category', '00000000-0000-4000-8000-000000000007', { name: 'Outside' })]);

    await importFiles({ 'Garden.csv': CSV });

    expect((await listTasks())[0]?.categoryNames).toEqual(['Outside']);
  });

  it("archives projects beyond the free plan's limit, with their tasks", async () => {
    const { importFiles, listRecords } = createTransferFixture(FREE_ACCOUNT);

    const plan = await importFiles({ 'A.csv': CSV, 'B.csv': CSV, 'C.csv': CSV, 'D.csv': CSV });

    expect(plan.planLimitedProjectNames).toEqual(['D']);
    expect(listRecords('project').map(({ status }) => status)).toEqual(['active', 'active', 'active', 'archived']);
    expect(listRecords('task')).toHaveLength(8);
  });

  it('adds new rows to the Inbox when their project accepts no task', async () => {
    const { importFiles, commitChanges, getFirstId, listRecords } = createTransferFixture(FREE_ACCOUNT);
    await importFiles({ 'Garden.csv': CSV });
    commitChanges([draftEdit('project', getFirstId('project'), { status: 'archived' })]);

    await importFiles({ 'Garden.csv': `${CSV}\ntask,Weed,1` });

    expect(listRecords('task').at(-1)).toMatchObject({ name: 'Weed', projectId: null });
  });

  it('shortens a long name and keeps it whole in the note', async () => {
    const { tasks } = await importFile(`TYPE,CONTENT\ntask,${'🌱'.repeat(501)}`);

    expect(tasks).toMatchObject([{ name: `${'🌱'.repeat(499)}…`, note: '🌱'.repeat(501) }]);
  });

  it('continues a long note in comments', async () => {
    const { tasks } = await importFile(`TYPE,CONTENT,DESCRIPTION\ntask,A,${'a'.repeat(20_000)}end`);

    expect(tasks[0]?.commentBodies).toEqual(['end']);
  });
});
