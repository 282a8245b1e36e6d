import { addDaysToDate } from '../dates/calendarDate';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { Task } from '../records/task';
import { type AgendaScope, selectAgendaTasks } from './agenda';
import { sumTimeNeeded } from './load';
import { sortByDeadline } from './order';

export interface TodayInput extends AgendaScope {
  /** `YYYY-MM-DD` in the user's time zone. */
  today: string;
  /** Undeleted and not completed. May omit unstarred tasks that are not due by `today`. */
  openTasks: readonly Task[];
  /** The tasks completed on `today`, by anyone. */
  completedTasks: readonly Task[];
  dailyCapacityMin: number;
}

export interface TodayPlan {
  overdue: Task[];
  dueToday: Task[];
  /** Starred tasks that are due later or have no deadline. */
  starred: Task[];
  /** The three sections, in display order. */
  tasks: Task[];
  remainingMin: number;
  /** The estimates of the tasks that the user completed today. */
  completedMin: number;
  /** Negative when the day is over capacity. */
  freeMin: number;
  unestimatedCount: number;
}

export function selectToday(input: TodayInput, zone: ZoneConverter): TodayPlan {
  const { today, userId } = input;
  // Comparing instants with the day's bounds avoids one zone conversion per task.
  const tomorrow = addDaysToDate(today, 1);
  const todayInstant = zone.toInstant({ date: today, time: '00:00' });
  const tomorrowInstant = zone.toInstant({ date: tomorrow, time: '00:00' });

  // This pass can visit every open task, so it calls no other function.
  const candidates = input.openTasks.filter(
    ({ starred, deadline, hasTime }) =>
      starred || (deadline !== null && deadline < (hasTime ? tomorrowInstant : tomorrow)),
  );
  const tasks = sortByDeadline(selectAgendaTasks(candidates, input), zone);
  const sections: Pick<TodayPlan, 'overdue' | 'dueToday' | 'starred'> = { overdue: [], dueToday: [], starred: [] };
  for (const task of tasks) {
    const { deadline, hasTime } = task;
    if (deadline === null || deadline >= (hasTime ? tomorrowInstant : tomorrow)) sections.starred.push(task);
    else if (deadline < (hasTime ? todayInstant : today)) sections.overdue.push(task);
    else sections.dueToday.push(task);
  }

  const remainingMin = sumTimeNeeded(tasks);
  const completedMin = sumTimeNeeded(input.completedTasks.filter((task) => task.completedById === userId));
  return {
    ...sections,
    tasks,
    remainingMin,
    completedMin,
    freeMin: input.dailyCapacityMin - completedMin - remainingMin,
    unestimatedCount: tasks.filter((task) => task.timeNeededMin === null).length,
  };
}

/** The tasks that are known to fit into `availableMin`. A task without an estimate is not among them. */
export function selectTasksWithin(tasks: readonly Task[], availableMin: number): Task[] {
  return tasks.filter(({ timeNeededMin }) => timeNeededMin !== null && timeNeededMin <= availableMin);
}
