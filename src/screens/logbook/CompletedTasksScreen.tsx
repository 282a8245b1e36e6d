import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { TaskList, type TaskSection } from '../../components/tasks/TaskList';
import { formatCount, formatRelativeDate } from '../../format';
import { useCompletedTasks, useDeviceZone, useSyncStatus, useToday } from '../../store/hooks';
import { groupByCompletionDate, sortByLatestCompletion } from '../../store/logbook/completedDays';
import { sizes } from '../../theme';

const PAGE_SIZE = 200;

export function CompletedTasksScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const zone = useDeviceZone();
  const completedTasks = useCompletedTasks();
  const { hasLoaded, hasLoadedHistory } = useSyncStatus();
  const [minTaskCount, setMinTaskCount] = useState(PAGE_SIZE);

  const sortedTasks = useMemo(() => sortByLatestCompletion(completedTasks), [completedTasks]);
  const sections = useMemo(
    () =>
      groupByCompletionDate(sortedTasks, minTaskCount, zone).map(({ date, tasks }): TaskSection => ({
        key: date,
        title: formatRelativeDate(date, today),
        color: date === today ? 'teal' : 'slate',
        tasks,
      })),
    [sortedTasks, minTaskCount, today, zone],
  );
  const visibleCount = sections.reduce((count, section) => count + section.tasks.length, 0);

  return (
    <Screen
      title="Logbook"
      subtitle={completedTasks.length > 0 && `${formatCount(completedTasks.length, 'task')} completed`}
      layout="list"
      actions={
        <IconButton
          icon="trash-outline"
          label="Recently deleted"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      }
    >
      <TaskList
        sections={sections}
        rowOptions={{ hidesDate: true }}
        isLoading={!hasLoaded || !hasLoadedHistory}
        empty={
          <EmptyState
            icon="checkmark-done"
            title="Nothing completed yet"
            message="Tasks that you tick off are kept here, day by day."
          />
        }
        footer={
          visibleCount < sortedTasks.length && (
            <Button
              label="Show earlier days"
              variant="secondary"
              style={styles.moreButton}
              onPress={() => setMinTaskCount(visibleCount + PAGE_SIZE)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ moreButton: { marginHorizontal: sizes.cardMargin } });
