import { ChangeRejection, getProjectAccess, type Task } from '@daymark/domain';

import { useCommit } from '../../hooks/useCommit';
import { useReportRefusal } from '../../hooks/useReportRefusal';
import { useServices } from '../../services/ServicesContext';
import { useWorkspace } from '../../store/hooks';
import { draftTaskDuplicate } from '../../store/tasks/taskDuplication';

/** The returned function gives the id of the first copy, or `undefined` after it has reported a refusal. */
export function useTaskDuplication(): (tasks: readonly Task[], undoMessage?: string) => string | undefined {
  const workspace = useWorkspace();
  const { reader } = workspace;
  const { createUuid } = useServices();
  const commit = useCommit();
  const reportRefusal = useReportRefusal();

  /** `authorizeChange` accepts any new task in a project that an import archived, because it cannot identify a copy. */
  function isBlockedByPlan({ projectId }: Task): boolean {
    const project = projectId === null ? undefined : reader.getRecord('project', projectId);
    const account = reader.getRecord('account', workspace.accountId);
    if (!project || !account) return false;
    const { canEdit, canAddTasks } = getProjectAccess(project, account, workspace.userId, workspace.getServerNow());
    return canEdit && !canAddTasks;
  }

  return (tasks, undoMessage) => {
    const blockedTask = tasks.find(isBlockedByPlan);
    if (blockedTask) {
      reportRefusal(new ChangeRejection('project_limit', `project ${blockedTask.projectId} is archived on plan free`));
      return undefined;
    }
    const drafts = tasks.flatMap((task) =>
      draftTaskDuplicate(task, reader.listTaskChildren('checklistItem', task.id), createUuid),
    );
    return commit(drafts, { undoMessage }) ? drafts[0]?.entityId : undefined;
  };
}
