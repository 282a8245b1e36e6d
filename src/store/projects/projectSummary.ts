import { findFirstByDeadline, isTaskOverdue, sumTimeNeeded, type Task, type ZoneConverter } from '@daymark/domain';

export interface ProjectSummary {
  openCount: number;
  completedCount: number;
  overdueCount: number;
  /** From 0 to 1. */
  progress: number;
  remainingMin: number;
  /** The open task that is due first. */
  nextTask: Task | undefined;
}

export function summarizeProject(tasks: readonly Task[], today: string, zone: ZoneConverter): ProjectSummary {
  const openTasks = tasks.filter((task) => task.completedAt === null);
  const completedCount = tasks.length - openTasks.length;
  return {
    openCount: openTasks.length,
    completedCount,
    overdueCount: openTasks.filter((task) => isTaskOverdue(task, today, zone)).length,
    progress: tasks.length === 0 ? 0 : completedCount / tasks.length,
    remainingMin: sumTimeNeeded(openTasks),
    nextTask: findFirstByDeadline(openTasks, zone),
  };
}
