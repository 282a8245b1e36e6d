import { type CalendarDay, getDayOfMonth, getIsoWeekday, type User } from '@daymark/domain';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../format';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';
import { formatDayLoad } from './dayLoad';

interface WeekStripProps {
  days: CalendarDay[];
  today: string;
  selectedDate: string;
  user: Pick<User, 'dailyCapacityMin' | 'workingWeekdays'>;
  onSelectDate: (date: string) => void;
  onStepWeek: (direction: 1 | -1) => void;
}

/** Seven columns leave no room for more. */
const MAX_TEXT_SCALE = 1.2;

/** The days of one week, each with its load against the user's hours. A horizontal fling changes the week. */
export function WeekStrip({ days, today, selectedDate, user, onSelectDate, onStepWeek }: WeekStripProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const flingGesture = Gesture.Exclusive(
    Gesture.Fling()
      .direction(Directions.LEFT)
      .runOnJS(true)
      .onStart(() => onStepWeek(1)),
    Gesture.Fling()
      .direction(Directions.RIGHT)
      .runOnJS(true)
      .onStart(() => onStepWeek(-1)),
  );

  function renderDay({ date, entries, plannedMin }: CalendarDay) {
    const isSelected = date === selectedDate;
    const isWorkingDay = user.workingWeekdays.includes(getIsoWeekday(date));
    const unselectedColor = date === today ? 'accentText' : isWorkingDay ? 'text' : 'textTertiary';
    const loadPercentage = Math.min(100, (100 * plannedMin) / user.dailyCapacityMin);
    const loadText =
      formatDayLoad(plannedMin, user.dailyCapacityMin) ?? (entries.length > 0 ? 'no estimates' : 'nothing due');
    return (
      <Touchable
        key={date}
        aria-label={`${formatDate(date, 'full')}${date === today ? ', today' : ''}, ${loadText}`}
        aria-selected={isSelected}
        onPress={() => onSelectDate(date)}
        style={styles.day}
      >
        <Text variant="metadata" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {formatDate(date, isLargeText ? 'weekdayNarrow' : 'weekdayShort')}
        </Text>
        <View style={[styles.number, date === today && styles.todayNumber, isSelected && styles.selectedNumber]}>
          <Text
            variant="rowStrong"
            color={isSelected ? 'onPrimary' : unselectedColor}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {getDayOfMonth(date)}
          </Text>
        </View>
        <View style={styles.track}>
          {entries.length > 0 && (
            <View
              style={[
                styles.load,
                plannedMin > user.dailyCapacityMin && styles.overload,
                { width: `${loadPercentage}%` },
              ]}
            />
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <Card>
      <GestureDetector gesture={flingGesture}>
        <View collapsable={false} style={styles.days}>
          {days.map(renderDay)}
        </View>
      </GestureDetector>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, palette }) => ({
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm + 2, paddingBottom: spacing.md },
  number: { width: 36, height: 36, borderRadius: radii.chip, alignItems: 'center', justifyContent: 'center' },
  todayNumber: { backgroundColor: colors.accentTint },
  selectedNumber: { backgroundColor: colors.primary },
  track: { width: 30, height: 6, borderRadius: radii.round, backgroundColor: colors.separator },
  load: { minWidth: 4, height: 6, borderRadius: radii.round, backgroundColor: palette.teal.mark },
  overload: { backgroundColor: palette.coral.mark },
}));
