import {
  chooseMoveDate,
  DEFAULT_USER_PREFERENCES,
  deviceZoneConverter,
  getDeadlineDate,
  getRescheduleRange,
  proposeReschedule,
  type RescheduleInput,
  type Task,
  type TaskMove,
} from '@daymark/domain';
import { useState } from 'react';

import { useDayLoads } from '../../components/pickers/useDayLoads';
import { useUser } from '../../store/hooks';
import { useTodayPlan } from '../../store/today/useTodayPlan';

/** The proposal is computed once. After that it follows the user's edits, and drops a task that leaves Today. */
export function useRescheduleProposal() {
  const { input: todayInput, plan } = useTodayPlan();
  const { dayLoads, dailyCapacityMin } = useDayLoads(getRescheduleRange(todayInput.today));
  const { workingWeekdays } = useUser() ?? DEFAULT_USER_PREFERENCES;
  const sharedProjectIds = new Set(todayInput.projects.filter(({ shared }) => shared).map(({ id }) => id));
  const { today } = todayInput;
  const input: RescheduleInput = { plan, today, dayLoads, dailyCapacityMin, workingWeekdays, sharedProjectIds };

  const [proposedDates] = useState(() => new Map(proposeReschedule(input).map(({ task, date }) => [task.id, date])));
  const [dates, setDates] = useState<ReadonlyMap<string, string | undefined>>(proposedDates);
  const moves = plan.tasks.flatMap((task): TaskMove[] => {
    const date = dates.get(task.id);
    return date === undefined ? [] : [{ task, date }];
  });

  function setDate(task: Task, date: string | undefined): void {
    setDates((current) => new Map(current).set(task.id, date));
  }

  function toggleTask(task: Task): void {
    const currentDate = task.deadline && getDeadlineDate(task.deadline, deviceZoneConverter);
    // A starred task that is due later leaves Today without a new deadline.
    const targetDate = currentDate && currentDate > today ? currentDate : chooseMoveDate(task, moves, input);
    setDate(task, dates.get(task.id) === undefined ? targetDate : undefined);
  }

  return { input, proposedDates, dates, moves, setDate, toggleTask };
}
