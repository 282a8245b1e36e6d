import { draftEdit, type Task } from '@daymark/domain';

import { useCommit } from '../../hooks/useCommit';
import { useWorkspace } from '../../store/hooks';
import { getProjectName } from '../../store/projects/projectName';
import { usePickers } from '../pickers/usePickers';
import { describeTasks, draftTaskEdits } from './useTaskActions';
import { useTaskDuplication } from './useTaskDuplication';

/** The value that `getValue` gives for every task, or `undefined` when they differ. */
function findCommonValue<Value>(tasks: readonly Task[], getValue: (task: Task) => Value): Value | undefined {
  const values = [...new Set(tasks.map(getValue))];
  return values.length === 1 ? values[0] : undefined;
}

/** Each action changes all of `tasks` with one undo, and gives whether it was saved. */
export function useBulkActions(tasks: readonly Task[]) {
  const commit = useCommit();
  const pickers = usePickers();
  const { reader } = useWorkspace();
  const createCopies = useTaskDuplication();
  const commonProjectId = findCommonValue(tasks, (task) => task.projectId);
  const commonProject = commonProjectId ? reader.getRecord('project', commonProjectId) : undefined;

  async function moveTasks(): Promise<boolean> {
    const projectId = await pickers.pickProject(commonProjectId);
    if (projectId === undefined) return false;
    const projectName = getProjectName(reader, projectId);
    return commit(draftTaskEdits(tasks, { projectId }), { undoMessage: `Moved to ${projectName}` });
  }

  /** The picker edits the categories that all tasks share. Each task keeps its others. */
  async function categorizeTasks(): Promise<boolean> {
    const commonIds = tasks[0]?.categoryIds.filter((id) => tasks.every((task) => task.categoryIds.includes(id))) ?? [];
    const pickedIds = await pickers.pickCategories(commonIds);
    if (pickedIds === undefined) return false;
    const drafts = tasks.map((task) => {
      const keptIds = task.categoryIds.filter((id) => !commonIds.includes(id));
      return draftEdit('task', task.id, { categoryIds: [...new Set([...keptIds, ...pickedIds])] });
    });
    return commit(drafts, { undoMessage: `Categorised ${describeTasks(tasks)}` });
  }

  async function assignTasks(): Promise<boolean> {
    const currentId = findCommonValue(tasks, (task) => task.assigneeId);
    const assigneeId = await pickers.pickAssignee(commonProject?.members ?? [], currentId);
    if (assigneeId === undefined) return false;
    const undoMessage = `${assigneeId ? 'Assigned' : 'Unassigned'} ${describeTasks(tasks)}`;
    return commit(draftTaskEdits(tasks, { assigneeId }), { undoMessage });
  }

  function duplicateTasks(): boolean {
    return createCopies(tasks, `Duplicated ${describeTasks(tasks)}`) !== undefined;
  }

  return { moveTasks, categorizeTasks, assignTasks, duplicateTasks, canAssign: commonProject?.shared === true };
}
