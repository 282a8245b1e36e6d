import { randomUUID } from 'node:crypto';

import { draftCreation, draftEdit } from '@daymark/domain';
import { expect, it, vi } from 'vitest';

import { createTeam } from '../../test/support/sharing';
import { addProjectMember, createProject, pushDrafts } from '../../test/support/sync';
import { setUpTestServer } from '../../test/support/testServer';
import { registerUser } from '../../test/support/users';
import { runInTransaction } from '../database/transaction';
import { lockScopes } from './scopes';

const server = setUpTestServer();

it('accepts concurrent pushes that each add a task to one shared project and rewrite all the others', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => registerUser(server)));
  const projectIds = await Promise.all(users.map((user) => createProject(user)));
  for (const [index, projectId] of projectIds.entries()) {
    for (const user of users.filter((_user, userIndex) => userIndex !== index)) {
      await addProjectMember(server, projectId, user);
    }
  }

  const rejectionCodes = await Promise.all(
    users.map((user, index) =>
      pushDrafts(
        user,
        draftCreation('task', randomUUID(), { name: 'Call', projectId: projectIds[index] }),
        draftEdit('user', user.id, { displayName: 'Renamed' }),
      ),
    ),
  );

  expect(rejectionCodes.flat()).toEqual([]);
});

it('leaves a project free for a seat holder whose scope the team owner’s rename waits for', async () => {
  const { owner, member } = await createTeam(server);
  const projectId = await createProject(owner);
  const { pool } = server.dependencies;
  const blockedSql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  const { renaming, lockedCount } = await runInTransaction(server.dependencies, async (transaction) => {
    await lockScopes(transaction, [member.id]);
    const renaming = pushDrafts(owner, draftEdit('user', owner.id, { displayName: 'Renamed' }));
    await vi.waitUntil(async () => (await pool.query(blockedSql)).rowCount, { timeout: 8000 });
    const lockSql = 'SELECT FROM scopes WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED';
    return { renaming, lockedCount: (await transaction.client.query(lockSql, [projectId])).rowCount };
  });
  await renaming;

  expect(lockedCount).toBe(1);
});
