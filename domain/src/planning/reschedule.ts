import type { CalendarRange } from '../calendar/calendarDays';
import { addDaysToDate, getIsoWeekday } from '../dates/calendarDate';
import type { Task } from '../records/task';
import type { TodayPlan } from './today';

export interface RescheduleInput {
  plan: TodayPlan;
  today: string;
  /** The minutes already planned on each date of `getRescheduleRange`. */
  dayLoads: ReadonlyMap<string, number>;
  dailyCapacityMin: number;
  workingWeekdays: readonly number[];
  sharedProjectIds: ReadonlySet<string>;
}

export interface TaskMove {
  task: Task;
  date: string;
}

export type PinReason = 'starred' | 'timed' | 'repeating' | 'shared';

const SEARCH_DAY_COUNT = 90;

/** The dates to which a proposal can move a task. */
export function getRescheduleRange(today: string): CalendarRange {
  return { today, startDate: addDaysToDate(today, 1), endDate: addDaysToDate(today, SEARCH_DAY_COUNT) };
}

/** Why `task` moves only when the user selects it, or `null` when a proposal may move it. */
export function getPinReason(task: Task, sharedProjectIds: ReadonlySet<string>): PinReason | null {
  if (task.starred) return 'starred';
  if (task.hasTime) return 'timed';
  if (task.repeat !== null) return 'repeating';
  return task.projectId !== null && sharedProjectIds.has(task.projectId) ? 'shared' : null;
}

function listNextWorkingDates({
  today,
  workingWeekdays,
}: Pick<RescheduleInput, 'today' | 'workingWeekdays'>): string[] {
  return Array.from({ length: SEARCH_DAY_COUNT }, (_, index) => addDaysToDate(today, index + 1)).filter((date) =>
    workingWeekdays.includes(getIsoWeekday(date)),
  );
}

function addMoveToLoads(dayLoads: Map<string, number>, { task, date }: TaskMove): void {
  dayLoads.set(date, (dayLoads.get(date) ?? 0) + (task.timeNeededMin ?? 0));
}

function findDateWithRoom(
  task: Task,
  dates: readonly string[],
  dayLoads: ReadonlyMap<string, number>,
  dailyCapacityMin: number,
): string | undefined {
  return dates.find((date) => (dayLoads.get(date) ?? 0) + (task.timeNeededMin ?? 0) <= dailyCapacityMin);
}

/** The first working day with room for `task` after `moves`, or the next working day when none has room. */
export function chooseMoveDate(task: Task, moves: readonly TaskMove[], input: RescheduleInput): string {
  const dayLoads = new Map(input.dayLoads);
  for (const move of moves) addMoveToLoads(dayLoads, move);
  const dates = listNextWorkingDates(input);
  return findDateWithRoom(task, dates, dayLoads, input.dailyCapacityMin) ?? dates[0] ?? addDaysToDate(input.today, 1);
}

/**
 * Proposes moves until today fits, or until no movable task is left. Overdue tasks move last. Each step takes the
 * shortest task that removes the remaining excess, or else the longest, so that few tasks and few minutes move.
 */
export function proposeReschedule(input: RescheduleInput): TaskMove[] {
  const { plan, sharedProjectIds, dailyCapacityMin } = input;
  const dates = listNextWorkingDates(input);
  const dayLoads = new Map(input.dayLoads);
  const getMinutes = (task: Task) => task.timeNeededMin ?? 0;
  const moves: TaskMove[] = [];
  let excessMin = -plan.freeMin;

  for (const section of [plan.dueToday, plan.overdue]) {
    const candidates = section
      .filter((task) => task.timeNeededMin !== null && getPinReason(task, sharedProjectIds) === null)
      .sort((first, second) => getMinutes(first) - getMinutes(second));
    while (excessMin > 0) {
      const task = candidates.find((candidate) => getMinutes(candidate) >= excessMin) ?? candidates.at(-1);
      if (!task) break;
      candidates.splice(candidates.indexOf(task), 1);
      const date = findDateWithRoom(task, dates, dayLoads, dailyCapacityMin);
      if (date === undefined) continue;
      moves.push({ task, date });
      addMoveToLoads(dayLoads, { task, date });
      excessMin -= getMinutes(task);
    }
  }
  return moves;
}
