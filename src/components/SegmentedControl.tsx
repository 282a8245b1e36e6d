import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({ label, options, value, onChange, style }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="subtitle" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.chip,
    backgroundColor: colors.segmentTrack,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs + 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radii.checkbox },
  selectedSegment: { backgroundColor: colors.segmentThumb },
}));
