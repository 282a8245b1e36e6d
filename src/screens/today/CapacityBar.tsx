import type { Task } from '@daymark/domain';
import { View } from 'react-native';

import { formatLongDuration } from '../../format';
import { useRecords } from '../../store/hooks';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

interface CapacityBarProps {
  tasks: readonly Task[];
  completedMin: number;
  dailyCapacityMin: number;
}

interface Segment {
  key: string;
  minutes: number;
  color: string;
}

/** Beyond this, the gaps would take the bar's width, so tasks of one colour share a segment. */
const MAX_SEGMENT_COUNT = 24;

function mergeSegmentsByColor(segments: readonly Segment[]): Segment[] {
  const minutesByColor = new Map<string, number>();
  for (const { color, minutes } of segments) minutesByColor.set(color, (minutesByColor.get(color) ?? 0) + minutes);
  return [...minutesByColor].map(([color, minutes]) => ({ key: color, color, minutes }));
}

/** Completed time, one segment for each task, then the free time. Over capacity, a line marks the end of the day. */
export function CapacityBar({ tasks, completedMin, dailyCapacityMin }: CapacityBarProps) {
  const styles = useStyles();
  const { colors, palette } = useTheme();
  const projectColors = new Map(useRecords('project').map((project) => [project.id, project.color]));
  const taskSegments = tasks.flatMap(({ id, projectId, timeNeededMin }) => {
    const colorName = projectColors.get(projectId ?? '');
    const color = colorName ? palette[colorName].mark : colors.outline;
    return timeNeededMin === null ? [] : { key: id, minutes: timeNeededMin, color };
  });
  const plannedMin = taskSegments.reduce((total, { minutes }) => total + minutes, completedMin);
  const segments = [
    { key: 'completed', minutes: completedMin, color: colors.accent },
    ...(taskSegments.length > MAX_SEGMENT_COUNT ? mergeSegmentsByColor(taskSegments) : taskSegments),
    { key: 'free', minutes: dailyCapacityMin - plannedMin, color: colors.separator },
  ].filter(({ minutes }) => minutes > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLongDuration(plannedMin)} planned of ${formatLongDuration(dailyCapacityMin)}`}
      style={styles.bar}
    >
      {segments.map(({ key, minutes, color }) => (
        <View key={key} style={[styles.segment, { flexGrow: minutes, backgroundColor: color }]} />
      ))}
      {plannedMin > dailyCapacityMin && (
        <View style={[styles.capacityMark, { start: `${(dailyCapacityMin / plannedMin) * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: 10, flexDirection: 'row', gap: 3 },
  segment: { flexBasis: 0, minWidth: spacing.xs, borderRadius: spacing.xs },
  capacityMark: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
}));
