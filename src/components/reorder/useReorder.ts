import type { ManuallyOrdered } from '@daymark/domain';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useCommit } from '../../hooks/useCommit';
import { draftReorder, type OrderedEntity } from '../../store/tasks/manualOrder';

/** Returns a function that saves a move within `sortedRecords` and announces the new position. */
export function useReorder(entity: OrderedEntity) {
  const commit = useCommit();
  return useCallback(
    (sortedRecords: readonly ManuallyOrdered[], fromIndex: number, toIndex: number) => {
      const drafts = draftReorder(entity, sortedRecords, fromIndex, toIndex);
      if (drafts.length > 0 && commit(drafts)) {
        AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${sortedRecords.length}`);
      }
    },
    [commit, entity],
  );
}
