import { deviceZoneConverter } from '@daymark/domain';
import { useEffect, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, Text, View } from 'react-native';

import { formatTaskTotals } from '../../src/format';
import { durationsMs, spacing } from '../../src/theme/metrics';
import { TaskRow } from './TaskRow';
import { colors, textStyles } from './theme';
import type { WatchState, WatchTask } from './WatchStore';

interface TodayListProps {
  state: WatchState;
  isScreenRound: boolean;
  onComplete: (task: WatchTask) => void;
}

function getSubtitle({ tasks, queue, hasSyncFailed }: WatchState): string {
  if (hasSyncFailed) return queue.length > 0 ? `Offline · ${queue.length} to send` : 'Offline';
  if (!tasks?.length) return '';
  return formatTaskTotals(tasks);
}

function EmptyList({ tasks, hasSyncFailed }: WatchState) {
  if (tasks === null && !hasSyncFailed) return <ActivityIndicator color={colors.accent} style={styles.empty} />;
  return (
    <View style={styles.empty}>
      <Text style={[textStyles.name, textStyles.centered]}>{tasks ? 'All clear' : 'No list yet'}</Text>
      <Text style={[textStyles.detail, textStyles.centered]}>
        {tasks ? 'Tap the microphone to add a task.' : 'It loads when the watch is online.'}
      </Text>
    </View>
  );
}

export function TodayList({ state, isScreenRound, onComplete }: TodayListProps) {
  const tasks = state.tasks ?? [];
  // Shown for a moment after a tick, so that the row is seen checked before the next one moves under the finger.
  const [heldTasks, setHeldTasks] = useState<{ tasks: WatchTask[] }>();
  const today = deviceZoneConverter.toWallClock(new Date().toISOString()).date;

  useEffect(() => {
    const timer = heldTasks && setTimeout(() => setHeldTasks(undefined), durationsMs.completionDelay);
    return () => clearTimeout(timer);
  }, [heldTasks]);

  function completeTask(task: WatchTask) {
    setHeldTasks({ tasks: heldTasks?.tasks ?? tasks });
    onComplete(task);
  }

  return (
    <FlatList
      data={heldTasks?.tasks ?? tasks}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[styles.content, isScreenRound && styles.roundContent]}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" style={textStyles.title}>
            Today
          </Text>
          <View aria-live="polite">
            <Text style={[textStyles.detail, textStyles.centered]}>{getSubtitle(state)}</Text>
          </View>
        </View>
      }
      ListEmptyComponent={<EmptyList {...state} />}
      renderItem={({ item }) => (
        <TaskRow
          task={item}
          today={today}
          isChecked={!tasks.some(({ id }) => id === item.id)}
          onComplete={() => completeTask(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 14, paddingHorizontal: spacing.sm },
  roundContent: { paddingHorizontal: 20 },
  header: { marginBottom: 6 },
  empty: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
