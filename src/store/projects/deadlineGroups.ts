import {
  addDaysToDate,
  getDeadlineDate,
  getWeekStartDate,
  sortByDeadline,
  type Task,
  type ZoneConverter,
} from '@daymark/domain';

export interface DeadlineGroups {
  overdue: Task[];
  thisWeek: Task[];
  /** Ends with the tasks that have no deadline. */
  later: Task[];
}

export function groupByDeadline(
  openTasks: readonly Task[],
  { today, firstWeekday }: { today: string; firstWeekday: number },
  zone: ZoneConverter,
): DeadlineGroups {
  const weekEndDate = addDaysToDate(getWeekStartDate(today, firstWeekday), 6);
  const groups: DeadlineGroups = { overdue: [], thisWeek: [], later: [] };
  for (const task of sortByDeadline(openTasks, zone)) {
    const date = task.deadline === null ? null : getDeadlineDate(task.deadline, zone);
    if (date === null || date > weekEndDate) groups.later.push(task);
    else if (date < today) groups.overdue.push(task);
    else groups.thisWeek.push(task);
  }
  return groups;
}
