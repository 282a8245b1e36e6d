import { TASK_CHILD_ENTITIES } from '@daymark/domain';

import { isOldCompletion } from '../db/recordStorage';
import type { PendingChange } from './changeQueue';

const DETAIL_ENTITIES: ReadonlySet<string> = new Set(TASK_CHILD_ENTITIES);

function isOutsideCurrentTier({ entity, isEdit, payload }: PendingChange): boolean {
  return entity === 'task' ? !isEdit && isOldCompletion(payload.completedAt) : DETAIL_ENTITIES.has(entity);
}

/**
 * Omits the changes whose records, once synced, would load after the first frame: a task's children, and imported
 * history that was not edited since.
 */
export function selectFirstFrameChanges(changes: readonly PendingChange[]): PendingChange[] {
  const currentRecordIds = new Set<string>();
  for (const change of changes) if (!isOutsideCurrentTier(change)) currentRecordIds.add(change.entityId);
  return changes.filter((change) => currentRecordIds.has(change.entityId));
}
