import type { SyncMetadata } from '../records/fields';

/** Writes each field of `patch` unless a later change wrote it. On a tie the patch wins, as the later arrival. */
export function mergePatch<Stored extends SyncMetadata>(
  record: Stored,
  patch: Partial<Stored>,
  changedAt: string,
): Stored {
  const merged = { ...record, fieldUpdatedAt: { ...record.fieldUpdatedAt } };
  for (const [field, value] of Object.entries(patch)) {
    if (value === undefined || changedAt < (record.fieldUpdatedAt[field] ?? record.createdAt)) continue;
    Object.assign(merged, { [field]: value });
    Object.assign(merged.fieldUpdatedAt, { [field]: changedAt });
    if (changedAt > merged.updatedAt) merged.updatedAt = changedAt;
  }
  return merged;
}

export function createSyncMetadata(id: string, scopeId: string, createdAt: string): SyncMetadata {
  return { id, scopeId, createdAt, updatedAt: createdAt, fieldUpdatedAt: {}, deleted: false };
}
