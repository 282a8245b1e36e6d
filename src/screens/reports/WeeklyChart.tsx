import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../format';
import { spacing, useIsLargeText, useTheme } from '../../theme';

export interface WeeklyBar {
  weekStart: string;
  value: number;
  /** Drawn as an outline around the bar. */
  target?: number;
  valueLabel: string;
  /** The bar's figures in words, for screen readers. */
  description: string;
}

interface WeeklyChartProps {
  bars: WeeklyBar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const BAR_WIDTH = 22;
const BAR_RADIUS = 7;
const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 3;
const OUTLINE_WIDTH = 1.5;

/** Large text does not fit eight columns, so the weeks then wrap into rows of four on the same scale. */
export function WeeklyChart({ bars, selectedIndex, onSelect }: WeeklyChartProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const maxValue = Math.max(1, ...bars.flatMap(({ value, target = 0 }) => [value, target]));
  const getHeight = (value: number) => Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);

  return (
    <View style={styles.chart}>
      {bars.map(({ weekStart, value, target, valueLabel, description }, index) => {
        const isSelected = index === selectedIndex;
        const barHeight = getHeight(value);
        const targetHeight = target ? getHeight(target) : 0;
        const height = Math.max(barHeight, targetHeight);
        const labelColor = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={weekStart}
            aria-label={`Week of ${formatDate(weekStart, 'long')}: ${description}`}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.column, isLargeText ? styles.quarterWidth : styles.equalWidth]}
          >
            <Text variant="captionStrong" color={labelColor}>
              {valueLabel}
            </Text>
            <Svg width={BAR_WIDTH} height={height}>
              <Rect
                y={height - barHeight}
                width={BAR_WIDTH}
                height={barHeight}
                rx={Math.min(BAR_RADIUS, barHeight / 2)}
                fill={isSelected ? colors.accent : colors.separator}
              />
              {targetHeight > 0 && (
                <Rect
                  x={OUTLINE_WIDTH / 2}
                  y={height - targetHeight + OUTLINE_WIDTH / 2}
                  width={BAR_WIDTH - OUTLINE_WIDTH}
                  height={targetHeight - OUTLINE_WIDTH}
                  rx={Math.min(BAR_RADIUS, targetHeight / 2) - OUTLINE_WIDTH / 2}
                  fill="none"
                  stroke={isSelected ? colors.accentText : colors.outline}
                  strokeWidth={OUTLINE_WIDTH}
                />
              )}
            </Svg>
            <Text variant="caption" color={labelColor} numberOfLines={1}>
              {formatDate(weekStart, 'numeric')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  column: {
    minHeight: MAX_BAR_HEIGHT + 40,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  equalWidth: { flex: 1 },
  quarterWidth: { width: '25%' },
});
