import { type ChangeDraft } from '@daymark/domain';
import { useCallback } from 'react';

import type { ToastAction } from '../components/overlay/overlayStore';
import { useOverlay } from '../components/overlay/useOverlay';
import { useWorkspace } from '../store/hooks';
import { useReportRefusal } from './useReportRefusal';

interface CommitOptions {
  /** Shows the undo bar. */
  undoMessage?: string;
  /** Offered in the undo bar, beside Undo. */
  secondaryAction?: ToastAction;
}

/** Returns false when nothing was saved; the user has then been told why. */
export type Commit = (drafts: readonly ChangeDraft[], options?: CommitOptions) => boolean;

export function useCommit(): Commit {
  const workspace = useWorkspace();
  const reportRefusal = useReportRefusal();
  const { showToast } = useOverlay();

  return useCallback(
    (drafts, { undoMessage, secondaryAction } = {}) => {
      function tryCommit(changeDrafts: readonly ChangeDraft[]): ChangeDraft[] | undefined {
        try {
          return workspace.commitChanges(changeDrafts).undoDrafts;
        } catch (error) {
          reportRefusal(error);
          return undefined;
        }
      }

      const undoDrafts = tryCommit(drafts);
      if (undoDrafts?.length && undoMessage) {
        const action = { label: 'Undo', onPress: () => tryCommit(undoDrafts) };
        showToast({ message: undoMessage, action, secondaryAction });
      }
      return undoDrafts !== undefined;
    },
    [reportRefusal, showToast, workspace],
  );
}
