import { type ChangeDraft, draftDeletion, draftEdit, type PatchesByEntity, type Task } from '@daymark/domain';
import { useMemo } from 'react';

import { formatCount } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../services/ServicesContext';
import { useWorkspace } from '../../store/hooks';
import { draftCatchUps } from '../../store/tasks/catchUpDrafts';

export function draftTaskEdits(tasks: readonly Task[], patch: PatchesByEntity['task']): ChangeDraft[] {
  return tasks.map((task) => draftEdit('task', task.id, patch));
}

/** "task" for one task and "3 tasks" for three, to follow a verb in the undo bar. */
export function describeTasks(tasks: readonly Task[]): string {
  return tasks.length === 1 ? 'task' : formatCount(tasks.length, 'task');
}

/** The actions on one task or several that need no picker. Each returns whether it was saved. */
export function useTaskActions() {
  const commit = useCommit();
  const workspace = useWorkspace();
  const { haptics } = useServices();

  return useMemo(
    () => ({
      setCompleted(tasks: readonly Task[], isCompleted: boolean): boolean {
        const changedTasks = tasks.filter((task) => (task.completedAt !== null) !== isCompleted);
        const completedAt = isCompleted ? workspace.getServerNow() : null;
        const catchUpDrafts = completedAt ? draftCatchUps(changedTasks, completedAt, workspace.reader) : [];
        const catchUp = () => commit(catchUpDrafts, { undoMessage: 'Skipped the missed dates' });
        const isSaved = commit(draftTaskEdits(changedTasks, { completedAt }), {
          undoMessage: `${isCompleted ? 'Completed' : 'Reopened'} ${describeTasks(changedTasks)}`,
          secondaryAction: catchUpDrafts.length > 0 ? { label: 'Catch up', onPress: catchUp } : undefined,
        });
        if (isSaved) haptics.playFeedback(isCompleted ? 'success' : 'selection');
        return isSaved;
      },
      setStarred(tasks: readonly Task[], starred: boolean): boolean {
        const undoMessage = `${starred ? 'Starred' : 'Unstarred'} ${describeTasks(tasks)}`;
        return commit(draftTaskEdits(tasks, { starred }), { undoMessage });
      },
      deleteTasks(tasks: readonly Task[]): boolean {
        const drafts = tasks.map((task) => draftDeletion('task', task.id));
        return commit(drafts, { undoMessage: `Deleted ${describeTasks(tasks)}` });
      },
    }),
    [commit, haptics, workspace],
  );
}
