import { View } from 'react-native';

import { formatWeekday } from '../../format/repeats';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { useControlFill } from '../surface';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface WeekdayPickerProps {
  /** ISO weekdays. */
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const backgroundColor = useControlFill();
  const { firstWeekday } = useServices().getLocale();
  const displayedWeekdays = Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);

  return (
    <View style={styles.row}>
      {displayedWeekdays.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const toggled = isSelected ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday].sort();
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            feedback="scale"
            aria-label={formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(toggled)}
            style={[styles.day, { backgroundColor }, isSelected && styles.selectedDay]}
          >
            <Text variant="subtitle" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {formatWeekday(weekday, 'weekdayNarrow')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDay: { backgroundColor: colors.primary },
}));
