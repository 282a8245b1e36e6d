import {
  addDaysToDate,
  type CalendarDay,
  deviceZoneConverter,
  selectAgendaTasks,
  selectCalendarDays,
} from '@daymark/domain';
import { useMemo } from 'react';

import { useOpenTasks, useRecords, useToday, useWorkspace } from '../../store/hooks';

/** The seven days from `startDate`, with the tasks that Today would count as the user's own. */
export function useCalendarWeek(startDate: string): CalendarDay[] {
  const { userId } = useWorkspace();
  const today = useToday();
  const openTasks = useOpenTasks();
  const projects = useRecords('project');
  const tasks = useMemo(() => selectAgendaTasks(openTasks, { userId, projects }), [openTasks, userId, projects]);
  return useMemo(
    () => selectCalendarDays(tasks, { startDate, endDate: addDaysToDate(startDate, 6), today }, deviceZoneConverter),
    [tasks, startDate, today],
  );
}
