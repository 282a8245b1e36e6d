import type { Transaction } from '../database/transaction';
import { grantScopeAccess } from '../sync/membership';
import { patchRecord } from '../sync/writeRecords';
import { listSeatHolders, lockTeam, requireTeamId } from '../team/seats';
import { lockOwnedProject } from './authorization';
import { reassignOpenTasks } from './members';

/** Adds every seat holder as an editor, now and whenever one joins. A current member keeps their role. */
export async function shareProjectWithTeam(transaction: Transaction, userId: string, projectId: string): Promise<void> {
  await lockOwnedProject(transaction, userId, projectId);
  const teamId = await requireTeamId(transaction, userId, transaction.now);
  // The team's lock orders this with a concurrent join, so that the new member gets the project either way.
  await lockTeam(transaction, teamId);
  const project = await patchRecord(transaction, 'project', projectId, { isSharedWithTeam: true });
  const newMembers = (await listSeatHolders(transaction, teamId)).filter(({ id }) => !project?.memberIds.includes(id));
  await grantScopeAccess(
    transaction,
    newMembers.map(({ id }) => ({ scopeId: projectId, userId: id, role: 'editor' })),
  );
}

/** Current members stay, because removing one means deciding who takes their tasks. */
export async function stopSharingWithTeam(transaction: Transaction, userId: string, projectId: string): Promise<void> {
  const project = await lockOwnedProject(transaction, userId, projectId);
  await patchRecord(transaction, 'project', projectId, { isSharedWithTeam: false });
  if (project.members.length === 1) {
    await reassignOpenTasks(transaction, projectId, undefined, { assigneeId: null, actorId: userId });
  }
}
