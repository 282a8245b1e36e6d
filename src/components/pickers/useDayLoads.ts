import { deviceZoneConverter, getDayLoads, selectAgendaTasks } from '@daymark/domain';
import { useMemo } from 'react';

import { useOpenTasks } from '../../store/hooks';
import { useTodayPlan } from '../../store/today/useTodayPlan';

/**
 * The minutes planned on each date from `startDate` to `endDate`, and the minutes that the user's day holds. Today's
 * load is that of the Today tab.
 */
export function useDayLoads({ startDate, endDate }: { startDate: string; endDate: string }) {
  const { input, plan } = useTodayPlan();
  const openTasks = useOpenTasks();
  const dayLoads = useMemo(() => {
    const { today } = input;
    const loads = getDayLoads(selectAgendaTasks(openTasks, input), { today, startDate, endDate }, deviceZoneConverter);
    return loads.set(today, plan.remainingMin + plan.completedMin);
  }, [input, plan, openTasks, startDate, endDate]);
  return { dayLoads, dailyCapacityMin: input.dailyCapacityMin };
}
