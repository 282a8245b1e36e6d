import { addDaysToDate, type CalendarDay, selectAgendaTasks, selectCalendarDays } from '@daymark/domain';
import { useMemo } from 'react';

import { useDeviceZone, useOpenTasks, useRecords, useToday, useWorkspace } from '../../store/hooks';

/** The seven days from `startDate`, with the tasks that Today would count as the user's own. */
export function useCalendarWeek(startDate: string): CalendarDay[] {
  const { userId } = useWorkspace();
  const today = useToday();
  const zone = useDeviceZone();
  const openTasks = useOpenTasks();
  const projects = useRecords('project');
  const tasks = useMemo(() => selectAgendaTasks(openTasks, { userId, projects }), [openTasks, userId, projects]);
  return useMemo(
    () => selectCalendarDays(tasks, { startDate, endDate: addDaysToDate(startDate, 6), today }, zone),
    [tasks, startDate, today, zone],
  );
}
