import { runAccountRecordHook } from '../account/recordHooks';
import type { Transaction } from '../database/transaction';
import { runFileRecordHook } from '../files/recordHooks';
import { runReminderRecordHook } from '../reminders/recordHooks';
import { runSharingRecordHook } from '../sharing/recordHooks';
import { createEmbeddingWrites, findStaleProjectIds } from './projectEmbedding';
import type { RecordWrite } from './recordWrite';
import { createScope } from './scopes';
import { storeWrites } from './storeWrites';

export async function runRecordHooks(
  transaction: Transaction,
  writes: readonly RecordWrite[],
  actorId: string | null,
): Promise<void> {
  if (writes.length === 0) return;
  await runAccountRecordHook(transaction, writes, actorId);
  await runFileRecordHook(transaction, writes, actorId);
  await runReminderRecordHook(transaction, writes, actorId);
  await runSharingRecordHook(transaction, writes, actorId);
}

/** Recomputes the members, owner, plan end and tags that the projects embed. */
export async function refreshProjects(transaction: Transaction, projectIds: readonly string[]): Promise<void> {
  const writes = await createEmbeddingWrites(transaction, projectIds);
  await storeWrites(transaction, writes);
  await runRecordHooks(transaction, writes, null);
}

export interface ActorWrites {
  /** `null` for the server's own writes. */
  actorId: string | null;
  writes: readonly RecordWrite[];
}

/** Stores the writes, whose scopes the caller has locked, with everything that follows from them. */
export async function commitActorWrites(transaction: Transaction, actorWrites: readonly ActorWrites[]): Promise<void> {
  const allWrites = actorWrites.flatMap(({ writes }) => writes);
  for (const { entity, id, previous, next } of allWrites) {
    if (entity === 'project' && !previous && next) {
      await createScope(transaction, { id, kind: 'project', ownerId: next.ownerId });
    }
  }
  await storeWrites(transaction, allWrites);
  for (const { actorId, writes } of actorWrites) {
    await refreshProjects(transaction, await findStaleProjectIds(transaction, writes, actorId));
    await runRecordHooks(transaction, writes, actorId);
  }
}

export function commitWrites(
  transaction: Transaction,
  writes: readonly RecordWrite[],
  actorId: string | null,
): Promise<void> {
  return commitActorWrites(transaction, [{ actorId, writes }]);
}
