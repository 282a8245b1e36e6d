import { deviceZoneConverter, moveDeadlineToDate, selectTasksWithin, type Task, type TodayPlan } from '@daymark/domain';
import { useMemo } from 'react';

import { useReschedule } from '../../components/pickers/useReschedule';
import type { TaskSection } from '../../components/tasks/TaskList';
import { useToday, useWorkspace } from '../../store/hooks';
import { canEditTask } from '../../store/tasks/taskAccess';

/** With `availableMin`, the tasks without an estimate get a section of their own, because they might fit. */
export function useTodaySections(plan: TodayPlan, availableMin: number | null): TaskSection[] {
  const today = useToday();
  const workspace = useWorkspace();
  const { rescheduleTasks } = useReschedule();

  return useMemo(() => {
    const narrowTasks = (tasks: Task[]) => (availableMin === null ? tasks : selectTasksWithin(tasks, availableMin));
    const overdueTasks = narrowTasks(plan.overdue);
    const movableTasks = overdueTasks.filter((task) => canEditTask(task, workspace));
    const moveAllAction = {
      label: 'Move all to today',
      onPress: () =>
        void rescheduleTasks(movableTasks, ({ deadline }) =>
          moveDeadlineToDate(deadline ?? today, today, deviceZoneConverter),
        ),
    };

    return [
      {
        key: 'overdue',
        title: 'Overdue',
        color: 'coral',
        tasks: overdueTasks,
        action: movableTasks.length > 0 ? moveAllAction : undefined,
      },
      { key: 'dueToday', title: 'Due today', color: 'teal', tasks: narrowTasks(plan.dueToday), hidesDate: true },
      { key: 'starred', title: 'Starred', color: 'amber', tasks: narrowTasks(plan.starred) },
      {
        key: 'unestimated',
        title: 'No estimate yet',
        tasks: availableMin === null ? [] : plan.tasks.filter((task) => task.timeNeededMin === null),
      },
    ];
  }, [availableMin, plan, rescheduleTasks, today, workspace]);
}
