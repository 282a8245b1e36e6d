import { deviceZoneConverter, selectToday } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { SyncStatusLabel } from '../../components/SyncStatusLabel';
import { TaskList, type TaskListHandle } from '../../components/tasks/TaskList';
import { Text } from '../../components/Text';
import { formatCount, formatDate, formatDuration } from '../../format';
import { usePreference } from '../../hooks/usePreference';
import { useQuickAddDefaults } from '../../hooks/useQuickAddDefaults';
import { useHasLoaded } from '../../store/hooks';
import { useTodayPlan } from '../../store/today/useTodayPlan';
import { spacing } from '../../theme';
import { NotificationsBanner } from '../deviceSettings/NotificationsBanner';
import { PlanBanner } from '../upgrade/PlanBanner';
import { AvailableTimeFilter } from './AvailableTimeFilter';
import { CapacityBar } from './CapacityBar';
import { describeFreeTime } from './describeFreeTime';
import { TodayEmptyState } from './TodayEmptyState';
import { useTodaySections } from './useTodaySections';

export function TodayScreen() {
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const hasLoaded = useHasLoaded();
  const listRef = useRef<TaskListHandle>(null);
  const [availableMin, setAvailableMin] = useState<number | null>(null);
  const [includesEveryone, setIncludesEveryone] = usePreference('todayIncludesEveryone', false);

  // Other members' tasks can be listed, but never count against the user's day.
  const { input, plan } = useTodayPlan();
  const listedPlan = useMemo(
    () => (includesEveryone ? selectToday({ ...input, includesEveryone }, deviceZoneConverter) : plan),
    [includesEveryone, input, plan],
  );
  const hasTasks = listedPlan.tasks.length > 0;
  const canReschedule = plan.freeMin < 0 && plan.remainingMin > 0;
  const sections = useTodaySections(listedPlan, availableMin);
  useQuickAddDefaults({ deadline: input.today });

  const openFitMyDay = () => navigation.navigate('FitMyDay');

  function showOptions(): void {
    showMenu({
      title: 'Today',
      items: [
        {
          label: 'Select tasks',
          icon: 'checkmark-circle-outline',
          isDisabled: !hasTasks,
          onPress: () => listRef.current?.startSelection(),
        },
        { label: 'Fit my day', icon: 'color-wand-outline', isDisabled: plan.tasks.length === 0, onPress: openFitMyDay },
        input.projects.some((project) => project.shared) && {
          label: 'Include everyone’s tasks',
          description: 'From your shared projects',
          icon: 'people-outline',
          isSelected: includesEveryone,
          onPress: () => setIncludesEveryone(!includesEveryone),
        },
      ],
    });
  }

  return (
    <Screen
      layout="list"
      leading="none"
      title="Today"
      subtitle={formatDate(input.today, 'longWithWeekday')}
      subtitleEnd={hasLoaded && `${formatDuration(plan.remainingMin)} to do · ${describeFreeTime(plan.freeMin)}`}
      actions={
        <>
          <IconButton icon="search-outline" label="Search" onPress={() => navigation.navigate('Search')} />
          <IconButton icon="ellipsis-horizontal" label="Today options" onPress={showOptions} />
        </>
      }
      headerContent={
        <>
          <CapacityBar tasks={plan.tasks} completedMin={plan.completedMin} dailyCapacityMin={input.dailyCapacityMin} />
          <View style={styles.notes}>
            {plan.unestimatedCount > 0 && (
              <Text variant="metadata" color="textSecondary" style={styles.note}>
                {formatCount(plan.unestimatedCount, 'task')} with no estimate
              </Text>
            )}
            <SyncStatusLabel style={styles.note} />
          </View>
        </>
      }
    >
      <TaskList
        ref={listRef}
        sections={sections}
        isLoading={!hasLoaded}
        rowOptions={{ offersEstimate: true }}
        header={
          <>
            <PlanBanner />
            <NotificationsBanner />
            {canReschedule && (
              <Banner
                tone="warning"
                icon="hourglass-outline"
                message={`${formatDuration(-plan.freeMin)} over your day`}
                action={{ label: 'Fit my day', onPress: openFitMyDay }}
              />
            )}
            {(hasTasks || availableMin !== null) && (
              <AvailableTimeFilter availableMin={availableMin} onChange={setAvailableMin} />
            )}
          </>
        }
        empty={
          <TodayEmptyState
            availableMin={hasTasks ? availableMin : null}
            onClearFilter={() => setAvailableMin(null)}
            hasCompletedTasks={input.completedTasks.some((task) => task.completedById === input.userId)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  note: { paddingTop: spacing.sm },
});
