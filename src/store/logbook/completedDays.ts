import type { Task, ZoneConverter } from '@daymark/domain';

export interface CompletedDay {
  date: string;
  tasks: Task[];
}

export function sortByLatestCompletion(tasks: readonly Task[]): Task[] {
  return [...tasks].sort((first, second) => ((first.completedAt ?? '') > (second.completedAt ?? '') ? -1 : 1));
}

/**
 * Groups `sortedTasks`, latest completion first, by local date. It stops at the first day boundary after
 * `minTaskCount` tasks, so that a day's total is always complete.
 */
export function groupByCompletionDate(
  sortedTasks: readonly Task[],
  minTaskCount: number,
  zone: ZoneConverter,
): CompletedDay[] {
  const days: CompletedDay[] = [];
  for (const [index, task] of sortedTasks.entries()) {
    if (task.completedAt === null) continue;
    const { date } = zone.toWallClock(task.completedAt);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.tasks.push(task);
    else if (index >= minTaskCount) break;
    else days.push({ date, tasks: [task] });
  }
  return days;
}
