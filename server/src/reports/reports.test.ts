import { draftDeletion, type PatchesByEntity } from '@daymark/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTeam } from '../../test/support/sharing';
import { addProjectMember, createProject, createTask, pushDrafts } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser, type TestUser } from '../../test/support/users';
import type { Report } from './schemas';

// Berlin moves from UTC+1 to UTC+2 on Sunday 28 March 2027. So the week of 22 March starts at 23:00Z on the 21st,
// and the week of 29 March at 22:00Z on the 28th. It is now Wednesday 31 March, 12:00 in Berlin.
const NOW = '2027-03-31T10:00:00.000Z';
const server = setUpTestServer();

let maya: TestUser;
let rosa: TestUser;
let launchId: string;
let shopId: string;

/** A push records its sender as the one who completed the task. */
function addTask(sender: TestUser, projectId: string | null, fields: PatchesByEntity['task']) {
  return createTask(sender, { projectId, ...fields });
}

beforeAll(async () => {
  server.setTime(NOW);
  ({ owner: maya, member: rosa } = await createTeam(server));
  const guest = await registerUser(server);
  launchId = await createProject(maya);
  shopId = await createProject(rosa);
  await addProjectMember(server, launchId, rosa);
  await addProjectMember(server, shopId, guest);

  // The last minute of the week of 15 March, then the first and the last minute of the week of 22 March.
  await addTask(maya, launchId, { timeNeededMin: 10, completedAt: '2027-03-21T22:59:00Z' });
  await addTask(maya, launchId, { timeNeededMin: 20, completedAt: '2027-03-21T23:00:00Z' });
  await addTask(maya, launchId, { timeNeededMin: 40, completedAt: '2027-03-28T21:59:00Z' });
  // Rosa's, due on Sunday 28 March. Maya completed it as the next week began, so it was open at its week's end.
  const sundayTask = { assigneeId: rosa.id, deadline: '2027-03-28' };
  await addTask(maya, launchId, { ...sundayTask, timeNeededMin: 80, completedAt: '2027-03-28T22:00:00Z' });
  // Rosa's, overdue in all three weeks.
  await addTask(rosa, launchId, { assigneeId: rosa.id, deadline: '2027-03-16', timeNeededMin: 160 });
  // Maya's, due at 00:30 on Monday 29 March, and overdue now.
  await addTask(maya, launchId, { assigneeId: maya.id, deadline: '2027-03-28T22:30:00Z', timeNeededMin: 320 });
  // Maya's, due today and later today, so not overdue.
  await addTask(maya, launchId, { assigneeId: maya.id, deadline: '2027-03-31', timeNeededMin: 1 });
  await addTask(maya, launchId, { assigneeId: maya.id, deadline: '2027-03-31T10:01:00Z', timeNeededMin: 2 });
  // In the totals only: an unassigned overdue task, and a guest's completion.
  await addTask(rosa, shopId, { deadline: '2027-03-30', timeNeededMin: 4 });
  await addTask(guest, shopId, { timeNeededMin: 5, completedAt: NOW });

  // In no figure: the Inbox, a private project, a deleted task, a deleted project and a guest's own project.
  const deletedProjectId = await createProject(maya);
  const guestProjectId = await createProject(guest);
  await addProjectMember(server, deletedProjectId, rosa);
  await addProjectMember(server, guestProjectId, maya);
  for (const projectId of [null, await createProject(maya), deletedProjectId, guestProjectId]) {
    await addTask(maya, projectId, { completedAt: NOW });
  }
  const deletedTaskId = await addTask(maya, launchId, { completedAt: NOW });
  await pushDrafts(maya, draftDeletion('task', deletedTaskId), draftDeletion('project', deletedProjectId));
});
beforeEach(() => server.setTime(NOW));

async function getReport(viewer: TestUser, query: object = {}): Promise<Report> {
  return (
    await viewer.api
      .get('/reports')
      .query({ timeZone: 'Europe/Berlin', weekCount: 3, ...query })
      .expect(200)
  ).body;
}

describe('GET /reports', () => {
  it('totals each week across a week boundary and a DST change', async () => {
    const { weeks } = await getReport(maya);

    expect(weeks.map(({ weekStart, totals }) => ({ weekStart, ...totals }))).toEqual([
      { weekStart: '2027-03-15', completed: 1, overdue: 1, estimatedMin: 160, completedMin: 10 },
      { weekStart: '2027-03-22', completed: 2, overdue: 2, estimatedMin: 80, completedMin: 60 },
      { weekStart: '2027-03-29', completed: 2, overdue: 3, estimatedMin: 327, completedMin: 85 },
    ]);
  });

  it('counts a completion for who completed it, and overdue tasks and estimates for the assignee', async () => {
    const { weeks } = await getReport(maya);

    expect(weeks.slice(1).map((week) => week.rows)).toEqual([
      [
        { memberId: maya.id, completed: 2, overdue: 0, estimatedMin: 0, completedMin: 60 },
        { memberId: rosa.id, completed: 0, overdue: 2, estimatedMin: 80, completedMin: 0 },
      ],
      [
        { memberId: maya.id, completed: 1, overdue: 1, estimatedMin: 323, completedMin: 80 },
        { memberId: rosa.id, completed: 0, overdue: 1, estimatedMin: 0, completedMin: 0 },
      ],
    ]);
  });

  it("uses the viewer's time zone when the request names none", async () => {
    const { timeZone, weeks } = await getReport(maya, { timeZone: undefined });

    expect([timeZone, ...weeks.map((week) => week.totals.completed)]).toEqual(['UTC', 2, 2, 1]);
  });

  it('ends with an earlier week on request', async () => {
    const { weeks } = await getReport(maya, { weekStart: '2027-03-24', weekCount: 1 });

    expect(weeks).toMatchObject([{ weekStart: '2027-03-22', totals: { completed: 2, overdue: 2 } }]);
  });

  it('gives a member the totals and only their own row', async () => {
    const report = await getReport(rosa, { weekCount: 1 });

    expect(report).toMatchObject({
      members: [{ displayName: 'Rosa' }],
      weeks: [{ totals: { completed: 2 }, rows: [{ memberId: rosa.id }] }],
    });
  });

  it('filters by project', async () => {
    const { weeks } = await getReport(rosa, { weekCount: 1, projectId: shopId });

    expect(weeks[0]?.totals).toEqual({ completed: 1, overdue: 1, estimatedMin: 4, completedMin: 5 });
  });

  it('neither lists nor filters by a project that is not shared with the viewer', async () => {
    expect((await getReport(maya)).projectIds).toEqual([launchId]);
    await maya.api.get('/reports').query({ projectId: shopId }).expect(404);
  });

  it('refuses an unknown time zone', async () => {
    await maya.api.get('/reports').query({ timeZone: 'Mars/Olympus' }).expect(400);
  });
});
