import type { CalendarEntry } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatClockTime, formatDuration } from '../../format';
import { createThemedStyles, radii, spacing } from '../../theme';

/** A future occurrence of a repeating task. It cannot be completed yet, so it has no checkbox. */
export function PreviewRow({ entry: { task, time } }: { entry: CalendarEntry }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const description = time === null ? 'Upcoming repeat' : `${formatClockTime(time)} · Upcoming repeat`;
  return (
    <Touchable
      aria-label={`${task.name}, ${description}`}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.row}
    >
      <View style={styles.box}>
        <Icon name="repeat" size={15} color="textTertiary" />
      </View>
      <View style={styles.texts}>
        <Text variant="row" color="textSecondary" numberOfLines={2}>
          {task.name}
        </Text>
        <Text variant="metadata" color="textTertiary">
          {description}
        </Text>
      </View>
      {task.timeNeededMin !== null && (
        <Text variant="metadataStrong" color="textTertiary" style={styles.duration}>
          {formatDuration(task.timeNeededMin)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md + 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.checkbox,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  texts: { flex: 1, gap: 2, paddingTop: 2 },
  duration: { paddingTop: spacing.xs },
}));
