import { deviceZoneConverter, getDeadlineDate, isTimedDeadline } from '@daymark/domain';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { formatDeadline, formatDuration, formatTime } from '../../src/format';
import { opacities, radii, spacing } from '../../src/theme/metrics';
import { colors, textStyles } from './theme';
import type { WatchTask } from './WatchStore';

interface TaskRowProps {
  task: WatchTask;
  today: string;
  isChecked: boolean;
  onComplete: () => void;
}

/** Compares with the watch's own date, because the list may have been downloaded on an earlier day. */
function describeDeadline(deadline: string | null, today: string) {
  if (deadline === null) return { text: '', isOverdue: false };
  const date = getDeadlineDate(deadline, deviceZoneConverter);
  if (date !== today) return { text: formatDeadline(deadline, today), isOverdue: date < today };
  return { text: isTimedDeadline(deadline) ? formatTime(deadline) : '', isOverdue: false };
}

export function TaskRow({ task, today, isChecked, onComplete }: TaskRowProps) {
  const deadline = describeDeadline(task.deadline, today);
  const duration = task.timeNeededMin === null ? '' : formatDuration(task.timeNeededMin);

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={[task.name, deadline.isOverdue && 'overdue', deadline.text, duration].filter(Boolean).join(', ')}
      disabled={isChecked}
      onPress={onComplete}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
        {isChecked && <Ionicons name="checkmark" size={16} color={colors.onAccent} />}
      </View>
      <View style={styles.texts}>
        <Text numberOfLines={3} style={[textStyles.name, isChecked && styles.checkedName]}>
          {task.name}
        </Text>
        {deadline.text || duration ? (
          <Text style={textStyles.detail}>
            <Text style={deadline.isOverdue && styles.overdue}>{deadline.text}</Text>
            {deadline.text && duration ? ' · ' : ''}
            {duration}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: 5,
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  pressed: { opacity: opacities.pressed },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
    borderColor: colors.outline,
  },
  checkedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
  texts: { flex: 1 },
  checkedName: { color: colors.textTertiary, textDecorationLine: 'line-through' },
  overdue: { color: colors.danger },
});
