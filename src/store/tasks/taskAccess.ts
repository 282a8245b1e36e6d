import { getProjectAccess, type Task } from '@daymark/domain';

import type { Workspace } from '../workspace';

export function canEditTask(task: Task, workspace: Workspace): boolean {
  const { reader, userId, accountId } = workspace;
  const project = task.projectId === null ? undefined : reader.getRecord('project', task.projectId);
  const account = reader.getRecord('account', accountId);
  if (!project || !account || project.ownerId === userId) return true;
  return getProjectAccess(project, account, userId, workspace.getServerNow()).canEdit;
}
