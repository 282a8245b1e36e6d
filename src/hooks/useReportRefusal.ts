import { ChangeRejection, isOverProjectLimit, type RejectionCode } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOverlay } from '../components/overlay/useOverlay';
import { useServices } from '../services/ServicesContext';
import { describeFailure } from '../store/failure';
import { useWorkspace } from '../store/hooks';
import type { Workspace } from '../store/workspace';

const UPGRADE_REASONS: Partial<Record<RejectionCode, 'project_limit' | 'sharing'>> = {
  project_limit: 'project_limit',
  plan_required: 'sharing',
};

const REJECTION_MESSAGES: Partial<Record<RejectionCode, string>> = {
  invalid: 'That can’t be saved. Check what you entered.',
  read_only: 'You can view this, but not change it.',
  not_found: 'That has been deleted or is no longer shared with you.',
};

function mustChooseProjects(workspace: Workspace): boolean {
  const account = workspace.reader.getRecord('account', workspace.accountId);
  const projects = workspace.reader.listRecords('project');
  return account !== undefined && isOverProjectLimit(projects, account, workspace.getServerNow());
}

/**
 * Returns a function that tells the user why a change was not saved. A plan limit opens Upgrade, or Choose projects
 * while a downgrade awaits that choice.
 */
export function useReportRefusal(): (error: unknown) => void {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { showToast } = useOverlay();
  const { haptics } = useServices();

  return useCallback(
    (error) => {
      haptics.playFeedback('warning');
      const code = error instanceof ChangeRejection ? error.code : undefined;
      const reason = code && UPGRADE_REASONS[code];
      if (reason === 'project_limit' && mustChooseProjects(workspace)) navigation.navigate('ChooseProjects');
      else if (reason) navigation.navigate('Upgrade', { reason });
      else showToast((code && REJECTION_MESSAGES[code]) ?? describeFailure(error).message);
    },
    [haptics, navigation, showToast, workspace],
  );
}
