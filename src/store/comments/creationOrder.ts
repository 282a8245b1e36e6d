import type { SyncMetadata } from '@daymark/domain';

export function compareByCreationTime(first: SyncMetadata, second: SyncMetadata): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt < second.createdAt ? -1 : 1;
}
