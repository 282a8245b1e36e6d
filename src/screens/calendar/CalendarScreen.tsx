import { addDaysToDate, DEFAULT_USER_PREFERENCES, getWeekStartDate } from '@daymark/domain';
import { useEffect, useRef, useState } from 'react';

import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { TaskListHandle } from '../../components/tasks/TaskList';
import { formatDate, formatDuration } from '../../format';
import { usePreference } from '../../hooks/usePreference';
import { useQuickAddDefaults } from '../../hooks/useQuickAddDefaults';
import { useServices } from '../../services/ServicesContext';
import { useHasLoaded, useToday, useUser } from '../../store/hooks';
import { DayAgenda } from './DayAgenda';
import { formatDayLoad } from './dayLoad';
import { useCalendarWeek } from './useCalendarWeek';
import { WeekAgenda } from './WeekAgenda';
import { WeekNavigator } from './WeekNavigator';
import { WeekStrip } from './WeekStrip';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

function describeLoad(plannedMin: number, capacityMin = Infinity): string | undefined {
  if (plannedMin > capacityMin) return formatDayLoad(plannedMin, capacityMin);
  return plannedMin > 0 ? `${formatDuration(plannedMin)} planned` : undefined;
}

export function CalendarScreen() {
  const today = useToday();
  const hasLoaded = useHasLoaded();
  const user = useUser() ?? DEFAULT_USER_PREFERENCES;
  const { firstWeekday } = useServices().getLocale();
  const [view, setView] = usePreference<'day' | 'week'>('calendarView', 'week');
  // `null` follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const agendaRef = useRef<TaskListHandle>(null);

  const selectedDate = chosenDate ?? today;
  const startDate = getWeekStartDate(selectedDate, firstWeekday);
  const days = useCalendarWeek(startDate);
  const selectedDay = days.find((day) => day.date === selectedDate);
  const weekPlannedMin = days.reduce((totalMin, day) => totalMin + day.plannedMin, 0);
  const selectDate = (date: string) => setChosenDate(date === today ? null : date);
  const stepWeek = (direction: 1 | -1) => selectDate(addDaysToDate(selectedDate, 7 * direction));
  const selection = { today, selectedDate, onSelectDate: selectDate, onStepWeek: stepWeek };

  useQuickAddDefaults({ deadline: selectedDate });
  useEffect(() => agendaRef.current?.scrollToSection(selectedDate), [selectedDate]);

  function renderAgenda() {
    if (!hasLoaded) return <SkeletonRows />;
    if (view === 'day' && selectedDay) return <DayAgenda key={selectedDate} day={selectedDay} />;
    return (
      <WeekAgenda
        ref={agendaRef}
        days={days}
        today={today}
        selectedDate={selectedDate}
        capacityMin={user.dailyCapacityMin}
      />
    );
  }

  return (
    <Screen
      layout="fixed"
      leading="none"
      title={formatDate(selectedDate, 'month')}
      actions={<SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      subtitle={<WeekNavigator startDate={startDate} {...selection} />}
      subtitleEnd={
        view === 'day'
          ? describeLoad(selectedDay?.plannedMin ?? 0, user.dailyCapacityMin)
          : describeLoad(weekPlannedMin)
      }
    >
      <WeekStrip days={days} user={user} {...selection} />
      {renderAgenda()}
    </Screen>
  );
}
