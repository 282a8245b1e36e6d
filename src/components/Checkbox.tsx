import { type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, opacities, radii, sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  size?: number;
  /** A circle selects a row, so that it is not mistaken for completing it. */
  shape?: 'square' | 'circle';
  isOverdue?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_SIZE = 26;
const PULSE_SCALE = 1.2;

/** The box is centred in a 44-point target. */
export function Checkbox(props: CheckboxProps) {
  const { label, isChecked, onChange, size = DEFAULT_SIZE, shape = 'square', isOverdue, isDisabled, style } = props;
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const borderRadius = shape === 'circle' ? radii.round : (size / DEFAULT_SIZE) * radii.checkbox;

  function handlePress() {
    const timing = { duration: durationsMs.pulse / 2 };
    if (!isChecked) scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <Animated.View
        style={[
          styles.box,
          { width: size, height: size, borderRadius },
          isOverdue && styles.overdueBox,
          isChecked && styles.checkedBox,
          pulseStyle,
        ]}
      >
        {isChecked && <Icon name="checkmark" size={size * 0.7} color="onAccent" />}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  box: { borderWidth: 2, borderColor: colors.outline, alignItems: 'center', justifyContent: 'center' },
  overdueBox: { borderColor: colors.danger },
  checkedBox: { borderColor: colors.accentOutline, backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
}));
