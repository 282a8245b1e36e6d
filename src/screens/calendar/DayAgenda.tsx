import { type CalendarDay, sumTimeNeeded } from '@daymark/domain';
import { useMemo } from 'react';

import { TaskList, type TaskSection } from '../../components/tasks/TaskList';
import { formatDuration } from '../../format';
import { createDaySection } from './daySection';
import { Timeline } from './Timeline';

/** The all-day tasks, above the timeline of the timed ones. */
export function DayAgenda({ day }: { day: CalendarDay }) {
  const sections = useMemo((): TaskSection[] => {
    const entries = day.entries.filter((entry) => entry.time === null);
    const totalMin = sumTimeNeeded(entries.map((entry) => entry.task));
    const detail = totalMin > 0 ? formatDuration(totalMin) : undefined;
    return [{ ...createDaySection(day.date, entries), title: 'All day', color: 'teal', detail }];
  }, [day]);
  return <TaskList sections={sections} rowOptions={{ hidesDate: true }} footer={<Timeline day={day} />} />;
}
