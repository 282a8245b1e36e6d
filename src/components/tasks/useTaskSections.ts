import { type ColorName, compareBySortKey, type Task } from '@daymark/domain';
import { useMemo } from 'react';

import type { TaskSection } from './TaskList';
import { useServices } from '../../services/ServicesContext';
import { useDeviceZone, useToday } from '../../store/hooks';
import { sortByLatestCompletion } from '../../store/logbook/completedDays';
import { groupByDeadline } from '../../store/projects/deadlineGroups';

export type TaskOrder = 'deadline' | 'manual';

/** The open tasks by deadline or in manual order, then the completed ones. `color` tints the current section. */
export function useTaskSections(tasks: readonly Task[], order: TaskOrder, color: ColorName): TaskSection[] {
  const today = useToday();
  const zone = useDeviceZone();
  const { firstWeekday } = useServices().getLocale();

  return useMemo(() => {
    const openTasks = tasks.filter((task) => task.completedAt === null);
    const completedTasks = sortByLatestCompletion(tasks.filter((task) => task.completedAt !== null));
    const completedSection: TaskSection = {
      key: 'completed',
      title: 'Completed',
      color: 'teal',
      tasks: completedTasks,
    };
    if (order === 'manual') {
      return [{ key: 'open', title: 'To do', color, tasks: openTasks.sort(compareBySortKey) }, completedSection];
    }
    const { overdue, thisWeek, later } = groupByDeadline(openTasks, { today, firstWeekday }, zone);
    return [
      { key: 'overdue', title: 'Overdue', color: 'coral', tasks: overdue },
      { key: 'thisWeek', title: 'This week', color, tasks: thisWeek },
      { key: 'later', title: 'Later', color: 'slate', tasks: later },
      completedSection,
    ];
  }, [tasks, order, color, today, firstWeekday, zone]);
}
