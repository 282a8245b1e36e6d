import { addDaysToDate, type CalendarDay, getDayOfMonth } from '@daymark/domain';
import { type Ref, useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { TaskList, type TaskListHandle, type TaskSection } from '../../components/tasks/TaskList';
import { formatDate, formatRelativeDate } from '../../format';
import { formatDayLoad } from './dayLoad';
import { createDaySection } from './daySection';

interface WeekAgendaProps {
  days: CalendarDay[];
  today: string;
  selectedDate: string;
  capacityMin: number;
  ref: Ref<TaskListHandle>;
}

function formatDayTitle(date: string, today: string): string {
  if (date === today || date === addDaysToDate(today, 1)) return formatRelativeDate(date, today);
  return `${formatDate(date, 'weekday')} ${getDayOfMonth(date)}`;
}

/** One card for each day that has entries, and for the selected day. */
export function WeekAgenda({ days, today, selectedDate, capacityMin, ref }: WeekAgendaProps) {
  const sections = useMemo(
    () =>
      days
        .filter((day) => day.entries.length > 0 || day.date === selectedDate)
        .map(({ date, entries, plannedMin }): TaskSection => {
          const regularColor = date === selectedDate ? 'teal' : 'slate';
          return {
            ...createDaySection(date, entries),
            title: formatDayTitle(date, today),
            color: plannedMin > capacityMin ? 'coral' : regularColor,
            detail: entries.length === 0 ? 'Nothing due' : formatDayLoad(plannedMin, capacityMin),
          };
        }),
    [days, today, selectedDate, capacityMin],
  );
  const emptyState = days.every((day) => day.entries.length === 0) ? (
    <EmptyState
      icon="calendar-clear-outline"
      title="A clear week"
      message="Give a task a deadline, and it shows up here on its day."
    />
  ) : undefined;
  return <TaskList ref={ref} sections={sections} rowOptions={{ hidesDate: true }} footer={emptyState} />;
}
