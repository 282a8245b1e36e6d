import { selectAgendaTasks, type Task } from '@daymark/domain';
import { useMemo } from 'react';

import { useOpenTasks, useRecords, useWorkspace } from '../../store/hooks';

/** The open tasks with the category, in the Inbox and in every active project. */
export function useCategoryTasks(categoryId: string): Task[] {
  const { userId } = useWorkspace();
  const openTasks = useOpenTasks();
  const projects = useRecords('project');
  return useMemo(() => {
    const tasks = openTasks.filter((task) => task.categoryIds.includes(categoryId));
    return selectAgendaTasks(tasks, { userId, projects, includesEveryone: true });
  }, [openTasks, categoryId, userId, projects]);
}
