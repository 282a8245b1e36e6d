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

export function summarizeProject(
  openTasks: readonly Task[],
  completedCount: number,
  today: string,
  zone: ZoneConverter,
): ProjectSummary {
  return {
    openCount: openTasks.length,
    completedCount,
    overdueCount: openTasks.filter((task) => isTaskOverdue(task, today, zone)).length,
    progress: completedCount === 0 ? 0 : completedCount / (completedCount + openTasks.length),
    remainingMin: sumTimeNeeded(openTasks),
    nextTask: findFirstByDeadline(openTasks, zone),
  };
}
