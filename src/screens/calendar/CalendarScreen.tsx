import { addDaysToDate, DEFAULT_USER_PREFERENCES, getWeekStartDate } from '@daymark/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/screen/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SyncStatusLabel } from '../../components/SyncStatusLabel';
import type { TaskListHandle } from '../../components/tasks/TaskList';
import { formatDate } from '../../format';
import { usePreference } from '../../hooks/usePreference';
import { useQuickAddDefaults } from '../../hooks/useQuickAddDefaults';
import { useServices } from '../../services/ServicesContext';
import { useHasLoaded, useToday, useUser } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { DayAgenda } from './DayAgenda';
import { formatDayLoad } from './dayLoad';
import { useCalendarWeek } from './useCalendarWeek';
import { type CalendarView, ViewSwitch } from './ViewSwitch';
import { WeekAgenda } from './WeekAgenda';
import { WeekNavigator } from './WeekNavigator';
import { WeekStrip } from './WeekStrip';

export function CalendarScreen() {
  const today = useToday();
  const hasLoaded = useHasLoaded();
  const user = useUser() ?? DEFAULT_USER_PREFERENCES;
  const { firstWeekday } = useServices().getLocale();
  const [view, setView] = usePreference<CalendarView>('calendarView', 'week');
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

  function describeLoad(): string | undefined {
    const plannedMin = view === 'day' ? (selectedDay?.plannedMin ?? 0) : weekPlannedMin;
    const capacityMin = view === 'day' ? user.dailyCapacityMin : Infinity;
    const loadText = formatDayLoad(plannedMin, capacityMin);
    // In another week, the navigator's Today button takes the room of the last word.
    const hasRoom = plannedMin <= capacityMin && days.some((day) => day.date === today);
    return loadText && hasRoom ? `${loadText} planned` : loadText;
  }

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
      actions={<ViewSwitch view={view} onChange={setView} />}
      subtitle={<WeekNavigator startDate={startDate} {...selection} />}
      subtitleEnd={describeLoad()}
    >
      <SyncStatusLabel style={styles.syncStatus} />
      <WeekStrip days={days} user={user} {...selection} />
      {renderAgenda()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  syncStatus: { flexShrink: 0, marginHorizontal: sizes.pageInset, marginTop: -spacing.sm, marginBottom: spacing.md },
});
