import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RejectedChange, Upload } from '../workspace';
import { useWorkspace } from './useWorkspace';

export function useSyncStatus() {
  return useStore(
    useWorkspace().store,
    useShallow(({ isOnline, phase, pendingCount, rejectedChanges, hasLoaded, hasLoadedHistory }) => ({
      isOnline,
      phase,
      pendingCount,
      rejectedCount: rejectedChanges.length,
      hasLoaded,
      hasLoadedHistory,
    })),
  );
}

/** Unlike `useSyncStatus`, this does not render again on each push and pull. */
export function useHasLoaded(): boolean {
  return useStore(useWorkspace().store, (state) => state.hasLoaded);
}

export function useIsOnline(): boolean {
  return useStore(useWorkspace().store, (state) => state.isOnline);
}

export function useRejectedChanges(): readonly RejectedChange[] {
  return useStore(useWorkspace().store, (state) => state.rejectedChanges);
}

export function useHasRejectedChange(taskId: string): boolean {
  return useStore(useWorkspace().store, (state) =>
    state.rejectedChanges.some((change) => change.subject.taskId === taskId),
  );
}

/** The files of `commentId`, or of every comment, that have no attachment record yet. */
export function useUploads(commentId?: string): readonly Upload[] {
  const { store, reader } = useWorkspace();
  return useStore(
    store,
    useShallow(({ uploads }) =>
      uploads.filter(
        (upload) =>
          (commentId === undefined || upload.commentId === commentId) &&
          !reader.getRecord('attachment', upload.attachmentId),
      ),
    ),
  );
}
