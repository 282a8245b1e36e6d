import { deviceZoneConverter, moveDeadlineToDate, type PinReason, type Task } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDeadline, formatDuration } from '../../format';
import { useToday } from '../../store/hooks';
import { useCanEditTask } from '../../store/tasks/useCanEditTask';
import { spacing } from '../../theme';

interface MoveRowProps {
  task: Task;
  /** The new date, or `undefined` while the task stays. */
  date: string | undefined;
  pinReason: PinReason | null;
  onToggle: () => void;
  onChangeDate: () => void;
}

const PIN_LABELS: Record<PinReason, string> = {
  starred: 'Starred',
  timed: 'Has a set time',
  repeating: 'Repeats',
  shared: 'Shared project',
};

export function MoveRow({ task, date, pinReason, onToggle, onChangeDate }: MoveRowProps) {
  const today = useToday();
  const canEdit = useCanEditTask(task);
  const oldDeadlineText = task.deadline === null ? 'No deadline' : formatDeadline(task.deadline, today);
  const newDeadlineText =
    date && formatDeadline(moveDeadlineToDate(task.deadline ?? date, date, deviceZoneConverter), today);
  const sideEffects = [task.starred && 'Loses its star', task.repeat && 'Only this one moves'].filter(Boolean);

  return (
    <View style={styles.row}>
      <Checkbox
        shape="circle"
        label={`Move ${task.name}`}
        isChecked={date !== undefined}
        isDisabled={!canEdit}
        onChange={onToggle}
      />
      <View style={styles.content}>
        <View style={styles.headline}>
          <Text variant="row" numberOfLines={3} style={styles.name}>
            {task.name}
          </Text>
          <Text variant="metadataStrong" color="textSecondary">
            {task.timeNeededMin === null ? '' : formatDuration(task.timeNeededMin)}
          </Text>
        </View>
        {newDeadlineText ? (
          <View style={styles.dates}>
            <Text variant="metadata" color="textSecondary">
              {oldDeadlineText}
            </Text>
            <Icon name="arrow-forward" size={14} color="textSecondary" />
            <Chip
              label={newDeadlineText}
              aria-label={`New deadline for ${task.name}, ${newDeadlineText}`}
              icon="calendar-clear-outline"
              isSelected
              onPress={onChangeDate}
            />
            <Text variant="metadata" color="textSecondary">
              {sideEffects.join(' · ')}
            </Text>
          </View>
        ) : (
          <Text variant="metadata" color="textSecondary">
            {pinReason ? `${oldDeadlineText} · ${PIN_LABELS[pinReason]}` : oldDeadlineText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, paddingStart: 7, paddingEnd: spacing.lg, paddingTop: 2 },
  content: { flex: 1, gap: 2, paddingVertical: spacing.sm + 2 },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
