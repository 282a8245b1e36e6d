import { DEFAULT_USER_PREFERENCES, selectToday, type TodayInput, type TodayPlan } from '@daymark/domain';
import { useMemo } from 'react';

import {
  useDeviceZone,
  useRecords,
  useTasksCompletedOn,
  useToday,
  useTodayCandidates,
  useUser,
  useWorkspace,
} from '../hooks';

/** `input.openTasks` holds only the candidates for Today. `useOpenTasks` returns every open task. */
export function useTodayPlan(): { input: TodayInput; plan: TodayPlan } {
  const { userId } = useWorkspace();
  const today = useToday();
  const zone = useDeviceZone();
  const openTasks = useTodayCandidates(today);
  const completedTasks = useTasksCompletedOn(today);
  const projects = useRecords('project');
  const { dailyCapacityMin } = useUser() ?? DEFAULT_USER_PREFERENCES;

  return useMemo(() => {
    const input = { today, userId, projects, openTasks, completedTasks, dailyCapacityMin };
    return { input, plan: selectToday(input, zone) };
  }, [completedTasks, dailyCapacityMin, openTasks, projects, today, userId, zone]);
}
