import {
  DEFAULT_USER_PREFERENCES,
  deviceZoneConverter,
  getDayLoads,
  selectAgendaTasks,
  selectToday,
} from '@daymark/domain';
import { useMemo } from 'react';

import { useOpenTasks, useRecords, useTasksCompletedOn, useToday, useUser, useWorkspace } from '../../store/hooks';

/** The minutes planned on each date, and the minutes that the user's day holds. Today's load is that of the Today tab. */
export function useDayLoads() {
  const { userId } = useWorkspace();
  const today = useToday();
  const openTasks = useOpenTasks();
  const completedTasks = useTasksCompletedOn(today);
  const projects = useRecords('project');
  const { dailyCapacityMin } = useUser() ?? DEFAULT_USER_PREFERENCES;

  const dayLoads = useMemo(() => {
    const input = { today, userId, projects, openTasks, completedTasks, dailyCapacityMin };
    const loads = getDayLoads(selectAgendaTasks(openTasks, input), deviceZoneConverter);
    return loads.set(today, dailyCapacityMin - selectToday(input, deviceZoneConverter).freeMin);
  }, [completedTasks, dailyCapacityMin, openTasks, projects, today, userId]);
  return { dayLoads, dailyCapacityMin };
}
