import { type ChangeDraft, draftEdit, getEffectiveSortKey, type ManuallyOrdered } from '@daymark/domain';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

export type OrderedEntity = 'task' | 'checklistItem';

/** `undefined` when the neighbours have the same key, as after two concurrent moves, or a malformed one. */
function findKeyBetween(previous: ManuallyOrdered | undefined, next: ManuallyOrdered | undefined): string | undefined {
  const previousKey = previous ? getEffectiveSortKey(previous) : null;
  const nextKey = next ? getEffectiveSortKey(next) : null;
  if (previousKey !== null && previousKey === nextKey) return undefined;
  try {
    return generateKeyBetween(previousKey, nextKey);
  } catch {
    return undefined;
  }
}

/** The key that appends a record to `sortedRecords`. */
export function createSortKeyAfter(sortedRecords: readonly ManuallyOrdered[]): string {
  const lastRecord = sortedRecords.at(-1);
  return findKeyBetween(lastRecord, undefined) ?? `${lastRecord?.sortKey}V`;
}

/** The key of one of several records created at `now`, which lists them at the top in the order of `index`. */
export function createBatchSortKey(id: string, index: number, now: string): string {
  return getEffectiveSortKey({ id, sortKey: '', createdAt: new Date(Date.parse(now) - index).toISOString() });
}

/** One change, unless no key fits between the new neighbours; then every record gets a new key. */
export function draftReorder(
  entity: OrderedEntity,
  sortedRecords: readonly ManuallyOrdered[],
  fromIndex: number,
  toIndex: number,
): ChangeDraft[] {
  const movedRecord = sortedRecords[fromIndex];
  if (!movedRecord || fromIndex === toIndex || toIndex < 0 || toIndex >= sortedRecords.length) return [];
  const reordered = sortedRecords.filter((record) => record !== movedRecord);
  reordered.splice(toIndex, 0, movedRecord);

  const sortKey = findKeyBetween(reordered[toIndex - 1], reordered[toIndex + 1]);
  if (sortKey !== undefined) return [draftEdit(entity, movedRecord.id, { sortKey })];
  const sortKeys = generateNKeysBetween(null, null, reordered.length);
  return reordered.map((record, index) => draftEdit(entity, record.id, { sortKey: sortKeys[index] }));
}
