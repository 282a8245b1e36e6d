import { randomUUID } from 'node:crypto';

import { type ChangeDraft, draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import { buildRepeatRule } from '@daymark/domain/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { setUserPlan } from '../../test/support/plans';
import { createTeam } from '../../test/support/sharing';
import { addProjectMember, createProject, createRecord, createTask } from '../../test/support/sync';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';
import { readSession, registerUser } from '../../test/support/users';
import { runInTransaction, type Transaction } from '../database/transaction';
import { applyPushes } from './applyPushes';
import { parsePush, type Push } from './parsePush';

const server = setUpTestServer();

/** Versions are left out, because a group numbers the same writes in another order. */
const READ_STATE_SQL = `
  SELECT json_build_array('record', scope_id, data)::jsonb AS row FROM records
  UNION ALL SELECT jsonb_build_array('removal', scope_id, entity_id) FROM removals
  UNION ALL SELECT jsonb_build_array('job', task_identifier, key) FROM graphile_worker.jobs
  UNION ALL SELECT to_jsonb(project_tags) FROM project_tags
  UNION ALL SELECT to_jsonb(scope_members) FROM scope_members
  UNION ALL SELECT to_jsonb(sync_clients) FROM sync_clients
  ORDER BY row`;

/** A team of two, a user on trial and a free user, who share two projects with repeating tasks. */
async function createFixture() {
  const { owner, member } = await createTeam(server);
  const [guest, freeUser] = [await registerUser(server), await registerUser(server)];
  const users = [owner, member, guest, freeUser];
  const projectIds = [await createProject(owner), await createProject(guest)];
  for (const user of [member, guest, freeUser]) await addProjectMember(server, projectIds[0], user);
  for (const user of [owner, member]) await addProjectMember(server, projectIds[1], user);
  projectIds.push(await createProject(freeUser), await createProject(freeUser));
  await setUserPlan(server, freeUser, 'free');

  const categoryIds = [await createRecord(owner, 'category', { name: 'Calls' })];
  const repeating = { deadline: '2027-01-11', repeat: buildRepeatRule() };
  const taskIds = [
    await createTask(owner, { projectId: projectIds[0], categoryIds, ...repeating }),
    await createTask(member, { projectId: projectIds[0], ...repeating }),
    await createTask(guest, { projectId: projectIds[1] }),
  ];
  return {
    sessions: await Promise.all(users.map((user) => readSession(server, user))),
    teamId: owner.accountId,
    categoryIds,
    // The random ids start unused, so that several users race to create them.
    projectIds: [...projectIds, randomUUID(), randomUUID()],
    taskIds: [...taskIds, randomUUID()],
    itemIds: [await createRecord(owner, 'checklistItem', { taskId: taskIds[0], name: 'Dial' }), randomUUID()],
    templateIds: [await createRecord(member, 'template', { name: 'Launch', teamId: owner.accountId }), randomUUID()],
  };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

function createDraftArbitrary(fixture: Fixture, userId: string): fc.Arbitrary<ChangeDraft> {
  const { categoryIds, teamId } = fixture;
  const values = fc.record({
    name: fc.constantFrom('Call', 'Write'),
    isSet: fc.boolean(),
    projectId: fc.constantFrom(...fixture.projectIds),
    sharedProjectId: fc.constantFrom(null, ...fixture.projectIds.slice(0, 2)),
    taskId: fc.constantFrom(...fixture.taskIds),
    itemId: fc.constantFrom(...fixture.itemIds),
    templateId: fc.constantFrom(...fixture.templateIds),
    assigneeId: fc.constantFrom(...fixture.sessions.map((session) => session.userId)),
    newId: fc.uuid(),
  });
  return values.chain(({ name, isSet, projectId, sharedProjectId, taskId, itemId, templateId, assigneeId, newId }) =>
    fc.constantFrom(
      draftCreation('task', isSet ? newId : taskId, { name, projectId: sharedProjectId }),
      draftEdit('task', taskId, { projectId: isSet ? sharedProjectId : projectId }),
      draftEdit('task', taskId, { completedAt: isSet ? TEST_START_TIME : null }),
      draftEdit('task', taskId, { categoryIds: isSet ? categoryIds : [] }),
      draftEdit('task', taskId, { assigneeId, reminderAt: '2027-02-01T09:00:00.000Z' }),
      draftDeletion('task', taskId),
      draftCreation('checklistItem', itemId, { taskId, name }),
      draftCreation('comment', newId, { taskId, body: name }),
      draftCreation('project', projectId, { name, color: 'blue' }),
      draftEdit('project', projectId, isSet ? { status: 'archived' } : { deleted: true }),
      draftEdit('category', categoryIds[0], isSet ? { name } : { deleted: true }),
      draftCreation('template', templateId, { name, teamId: isSet ? teamId : null }),
      draftEdit('user', userId, { displayName: name }),
    ),
  );
}

function createPushArbitrary(fixture: Fixture): fc.Arbitrary<Push> {
  return fc.constantFrom(...fixture.sessions).chain((session) =>
    fc.array(createDraftArbitrary(fixture, session.userId), { minLength: 1, maxLength: 2 }).map((drafts) => {
      const changes = drafts.map((draft, index) => ({ id: index + 1, createdAt: TEST_START_TIME, ...draft }));
      return parsePush(session, { clientId: randomUUID(), changes });
    }),
  );
}

/** Applies each group in turn, and rolls back. */
async function readOutcome(transaction: Transaction, groups: Push[][]) {
  await transaction.client.query('SAVEPOINT attempt');
  const responses = [];
  for (const group of groups) responses.push(...(await applyPushes(transaction, group)));
  const { rows } = await transaction.client.query(READ_STATE_SQL);
  await transaction.client.query('ROLLBACK TO attempt');
  return { responses, rows };
}

it('gives a group the records and responses of its pushes applied one after another', async () => {
  const pushes = fc.array(createPushArbitrary(await createFixture()), { minLength: 3, maxLength: 6 });

  const property = fc.asyncProperty(pushes, (group) =>
    runInTransaction(server.dependencies, async (transaction) => {
      const groupOutcome = await readOutcome(transaction, [group]);
      const singlePushGroups = groupOutcome.responses.map(([push]) => [push]);

      expect(groupOutcome).toEqual(await readOutcome(transaction, singlePushGroups));
    }),
  );

  await fc.assert(property, { seed: 20_270_111, numRuns: 200 });
}, 120_000);
