import { type Change, type ChangeDraft, type ChangeRejection, idSchema } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import { type Actor, ChangeBatch } from './changeBatch';
import { commitWrites } from './commitWrites';
import { LockedRecords, type RecordRequest } from './lockedRecords';
import type { RecordWrite } from './recordWrite';

const PARENT_ID_FIELDS = ['projectId', 'taskId', 'teamId'];

/** What the changes name directly. That covers every scope that they usually write to, so one statement locks all. */
export function createInitialRequest(actor: Actor, changes: readonly ChangeDraft[]): RecordRequest {
  const ids = new Set([actor.accountId]);
  const newIds = new Set<string>();
  for (const { entityId, op, isEdit, payload } of changes) {
    (op === 'upsert' && !isEdit ? newIds : ids).add(entityId);
    for (const field of PARENT_ID_FIELDS) {
      const parentId = payload[field] ? idSchema.safeParse(payload[field]).data : undefined;
      if (parentId) ids.add(parentId);
    }
  }
  return { ids, newIds, parentTaskIds: new Set(), needsProjectList: false };
}

/** Applies `changes` in memory, loading more and starting again until the reducer has had all that it asked for. */
export async function evaluateChanges(
  stored: LockedRecords,
  actor: Actor,
  changes: readonly Change[],
  now: string,
): Promise<{ writes: RecordWrite[]; rejections: (ChangeRejection | undefined)[] }> {
  for (;;) {
    const batch = new ChangeBatch(stored, actor, now);
    const rejections = changes.map((change) => batch.apply(change));
    if (batch.isComplete) return { writes: batch.listWrites(), rejections };
    await stored.load(batch.missing);
  }
}

/**
 * Applies changes with the permissions and plan limits of `actor`, as a push does. A draft without `createdAt` has
 * the transaction's time, and each `entityId` must be a lower-case UUID. Returns the records that were written.
 *
 * @throws ChangeRejection of the first rejected change, before anything is written.
 */
export async function applyChangesAsUser(
  transaction: Transaction,
  actor: Actor,
  drafts: readonly (ChangeDraft | Change)[],
): Promise<RecordWrite[]> {
  const changes = drafts.map((draft) => ({ createdAt: transaction.now, ...draft }));
  const stored = new LockedRecords(transaction, actor.userId);
  await stored.load(createInitialRequest(actor, changes));
  const { writes, rejections } = await evaluateChanges(stored, actor, changes, transaction.now);
  const rejection = rejections.find(Boolean);
  if (rejection) throw rejection;
  await commitWrites(transaction, writes, actor.userId);
  return writes;
}
