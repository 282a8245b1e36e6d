import { useState } from 'react';

import { useOverlay } from '../../components/overlay/useOverlay';
import { formatCount } from '../../format';
import { useReportRefusal } from '../../hooks/useReportRefusal';
import { useServices } from '../../services/ServicesContext';
import { useWorkspace } from '../../store/hooks';
import type { RejectedGroup } from '../../store/rejectedChanges/groupRejectedChanges';
import {
  discardRejectedGroup,
  moveRejectedGroupToInbox,
  retryRejectedGroup,
} from '../../store/rejectedChanges/resolveRejectedChanges';

export type RejectedGroupActions = ReturnType<typeof useRejectedGroupActions>;

export function useRejectedGroupActions() {
  const workspace = useWorkspace();
  const { createUuid } = useServices();
  const { confirm, showToast } = useOverlay();
  const reportRefusal = useReportRefusal();
  const [isRunning, setIsRunning] = useState(false);

  async function runResolution(resolve: () => Promise<void>, successMessage: string): Promise<void> {
    setIsRunning(true);
    try {
      await resolve();
      showToast(successMessage);
    } catch (error) {
      reportRefusal(error);
    } finally {
      setIsRunning(false);
    }
  }

  return {
    isRunning,
    retryGroup: (group: RejectedGroup) => runResolution(() => retryRejectedGroup(workspace, group), 'Sending again'),
    moveToInbox: (group: RejectedGroup) =>
      runResolution(() => moveRejectedGroupToInbox(workspace, group, createUuid), 'Moved to Inbox'),
    async discardGroup(group: RejectedGroup) {
      const isConfirmed = await confirm({
        title: `Discard ${formatCount(group.changes.length, 'change')}?`,
        message: 'This phone has the only copy, so this can’t be undone.',
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (isConfirmed) await runResolution(() => discardRejectedGroup(workspace, group), 'Discarded');
    },
  };
}
