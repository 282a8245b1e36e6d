import { MIN_BLOCK_DURATION_MIN, type TimelineBlock } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatClockTime, formatDuration } from '../../format';
import { useRecord } from '../../store/hooks';
import { radii, spacing, useTheme } from '../../theme';

interface TimelineBlockViewProps {
  block: TimelineBlock;
  top: number;
  height: number;
}

export function TimelineBlockView({ block, top, height }: TimelineBlockViewProps) {
  const { entry, startMin, endMin, columnIndex, columnCount } = block;
  const { task, time, isPreview } = entry;
  const navigation = useNavigation();
  const { colors, palette } = useTheme();
  const project = useRecord('project', task.projectId);
  const swatch = palette[project?.color ?? 'slate'];
  const details = [
    time !== null && formatClockTime(time),
    task.timeNeededMin !== null && formatDuration(task.timeNeededMin),
    isPreview ? 'Upcoming repeat' : project?.name,
  ].filter(Boolean);
  const lineCount = endMin - startMin >= 2 * MIN_BLOCK_DURATION_MIN ? 2 : 1;
  const fill = isPreview
    ? [styles.preview, { borderColor: swatch.mark, backgroundColor: colors.card }]
    : { backgroundColor: swatch.tint };

  return (
    <Touchable
      aria-label={[task.name, ...details].join(', ')}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={[
        styles.target,
        { top, height, start: `${(100 * columnIndex) / columnCount}%`, width: `${100 / columnCount}%` },
      ]}
    >
      <View style={[styles.block, fill]}>
        <Text variant="subtitle" numberOfLines={lineCount} style={{ color: swatch.text }}>
          {task.name}
        </Text>
        <Text variant="metadata" numberOfLines={lineCount} style={{ color: swatch.text }}>
          {details.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', paddingEnd: spacing.xs, paddingTop: 2, paddingBottom: 1 },
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.checkbox,
    paddingHorizontal: spacing.sm + 2,
    paddingTop: 3,
  },
  preview: { borderWidth: 1.5, borderStyle: 'dashed' },
});
