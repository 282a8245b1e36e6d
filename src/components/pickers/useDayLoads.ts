import { deviceZoneConverter, getDayLoads, selectAgendaTasks } from '@daymark/domain';
import { useMemo } from 'react';

import { useTodayPlan } from '../../store/today/useTodayPlan';

/** The minutes planned on each date, and the minutes that the user's day holds. Today's load is that of the Today tab. */
export function useDayLoads() {
  const { input, plan } = useTodayPlan();
  const dayLoads = useMemo(() => {
    const loads = getDayLoads(selectAgendaTasks(input.openTasks, input), deviceZoneConverter);
    return loads.set(input.today, plan.remainingMin + plan.completedMin);
  }, [input, plan]);
  return { dayLoads, dailyCapacityMin: input.dailyCapacityMin };
}
