import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, opacities, radii, sizes } from '../theme';
import { Touchable } from './Touchable';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 18;

export function Switch({ label, value, onValueChange, isDisabled }: SwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 46, height: 28, padding: 2, borderRadius: radii.round, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.switchThumb },
  disabled: { opacity: opacities.disabled },
}));
