import { getProjectAccess, isProjectActive, type Project } from '@daymark/domain';
import { useMemo } from 'react';

import { useAccount, useRecords, useServerNow } from '../../store/hooks';
import { sortByName } from '../../store/projects/sortByName';

/** The active projects by name, without those that the user may only read. */
export function useTargetProjects(): Project[] {
  const projects = useRecords('project');
  const account = useAccount();
  const now = useServerNow();
  return useMemo(
    () =>
      sortByName(projects)
        .filter(isProjectActive)
        .filter((project) => !account || getProjectAccess(project, account, account.ownerId, now).canEdit),
    [account, now, projects],
  );
}
