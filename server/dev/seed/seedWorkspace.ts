import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { Transaction } from '../../src/database/transaction';
import type { Dependencies } from '../../src/dependencies';
import { attachFile } from '../../src/files/attachFile';
import { stageFile } from '../../src/files/stagedFile';
import { applyChangesAsUser } from '../../src/sync/applyChanges';
import { grantScopeAccess } from '../../src/sync/membership';
import { SEED_USER_KEYS, type SeedUserKey, type SeedWorkspace } from './definitions';
import type { SeedUsers } from './seedUsers';
import { createWorkspaceChanges, type SeedChange } from './workspaceChanges';

/** Writes `workspace` through the same rules as a push, so the data is what its users could have entered. */
export async function seedWorkspace(
  transaction: Transaction<Dependencies>,
  workspace: SeedWorkspace,
  seedUsers: SeedUsers,
): Promise<void> {
  const owner = seedUsers[workspace.owner];
  const { setupChanges, projects, taskChanges } = createWorkspaceChanges(workspace, {
    now: transaction.now,
    timeZone: owner.timeZone,
    teamId: owner.accountId,
    getUserId: (userKey) => seedUsers[userKey].id,
  });

  async function applyChangesBy(author: SeedUserKey, seedChanges: SeedChange[]) {
    const changes = seedChanges.filter((seedChange) => seedChange.author === author).map(({ change }) => change);
    const { id: userId, accountId } = seedUsers[author];
    if (changes.length > 0) await applyChangesAsUser(transaction, { userId, accountId }, changes);
  }

  await applyChangesBy(workspace.owner, setupChanges);
  const grants = projects.flatMap(({ id: scopeId, definition }) =>
    SEED_USER_KEYS.flatMap((userKey) => {
      const role = definition.members?.[userKey];
      return role ? [{ scopeId, userId: seedUsers[userKey].id, role }] : [];
    }),
  );
  if (grants.length > 0) await grantScopeAccess(transaction, grants);
  // The owner creates every task, so the owner's changes come before the members' comments and completions.
  for (const author of new Set([workspace.owner, ...SEED_USER_KEYS])) await applyChangesBy(author, taskChanges);

  for (const { author, change, file } of taskChanges) {
    if (!file) continue;
    const stagedFile = await stageFile(transaction.dependencies, Readable.from([Buffer.from(file.content)]));
    const target = { userId: seedUsers[author].id, attachmentId: randomUUID(), commentId: change.entityId };
    await attachFile(transaction, { ...target, fileName: file.fileName, mime: file.mime, stagedFile });
  }
}
