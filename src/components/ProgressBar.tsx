import type { ColorName } from '@daymark/domain';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  /** Defaults to the accent. */
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color, height = 6, style }: ProgressBarProps) {
  const { colors, palette } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[shape, { backgroundColor: colors.separator }, style]}
    >
      <View
        style={[shape, { width: `${percentage}%`, backgroundColor: color ? palette[color].mark : colors.accent }]}
      />
    </View>
  );
}
