import { addDaysToDate, addMonthsToDate, getDayOfMonth, getWeekStartDate } from '@daymark/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { formatDate, formatLongDuration } from '../../format';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../store/hooks';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useDayLoads } from './useDayLoads';

interface MonthGridProps {
  selectedDate: string | null;
  minDate?: string;
  onSelect: (date: string) => void;
}

interface DayCellProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  isMuted: boolean;
  isDisabled: boolean;
  loadMin: number;
  capacityMin: number;
  onPress: () => void;
}

/** Six weeks hold any month, so the sheet keeps its height from month to month. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const MAX_CELL_TEXT_SCALE = 1.3;

function DayCell({ date, isSelected, isToday, isMuted, isDisabled, loadMin, capacityMin, onPress }: DayCellProps) {
  const styles = useStyles();
  const isOverCapacity = loadMin > capacityMin;
  const unselectedColor = isToday ? 'accentText' : isMuted ? 'textTertiary' : 'text';
  const labelParts = [
    formatDate(date, 'full'),
    loadMin > 0 && `${formatLongDuration(loadMin)} planned`,
    isOverCapacity && 'over your day',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        <Text
          variant={isMuted && !isSelected ? 'body' : 'bodyStrong'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      <View style={[styles.bar, loadMin > 0 && styles.track]}>
        <View
          style={[
            styles.fill,
            isOverCapacity && styles.overCapacityFill,
            { width: `${Math.min(100, (loadMin / capacityMin) * 100)}%` },
          ]}
        />
      </View>
    </Touchable>
  );
}

/** A month whose days show how much of the user's day is already planned. */
export function MonthGrid({ selectedDate, minDate = '', onSelect }: MonthGridProps) {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekday } = useServices().getLocale();
  // A past date is usually being moved to the future, so its month is not the one to open on.
  const initialDate = [selectedDate ?? minDate, today].reduce((latest, date) => (date > latest ? date : latest));
  const [monthStartDate, setMonthStartDate] = useState(addMonthsToDate(initialDate, 0, 1));
  const gridStartDate = getWeekStartDate(monthStartDate, firstWeekday);
  const gridEndDate = addDaysToDate(gridStartDate, WEEK_INDEXES.length * DAY_INDEXES.length - 1);
  const { dayLoads, dailyCapacityMin } = useDayLoads({ startDate: gridStartDate, endDate: gridEndDate });
  const changeMonth = (monthCount: number) => setMonthStartDate(addMonthsToDate(monthStartDate, monthCount));

  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="sectionTitle" style={styles.title}>
          {formatDate(monthStartDate, 'monthWithYear')}
        </Text>
        <IconButton icon="chevron-back" label="Previous month" size={20} onPress={() => changeMonth(-1)} />
        <IconButton icon="chevron-forward" label="Next month" size={20} onPress={() => changeMonth(1)} />
      </View>
      <View aria-hidden style={styles.week}>
        {DAY_INDEXES.map((dayIndex) => (
          <Text key={dayIndex} variant="metadata" color="textSecondary" isCentered style={styles.weekday}>
            {formatDate(addDaysToDate(gridStartDate, dayIndex), 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map((weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {DAY_INDEXES.map((dayIndex) => addDaysToDate(gridStartDate, weekIndex * 7 + dayIndex)).map((date) => (
            <DayCell
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isToday={date === today}
              isMuted={date < today || date.slice(0, 7) !== monthStartDate.slice(0, 7)}
              isDisabled={date < minDate}
              loadMin={date < today ? 0 : (dayLoads.get(date) ?? 0)}
              capacityMin={dailyCapacityMin}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, palette }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  title: { flex: 1 },
  // Seven 44-point targets need more than the sheet's content width on a 320-point screen.
  week: { flexDirection: 'row', marginHorizontal: -spacing.lg - spacing.xs },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 2 },
  day: { width: sizes.chip, minHeight: 34, borderRadius: radii.chip, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colors.accentTint },
  selectedDay: { backgroundColor: colors.primary },
  bar: { width: spacing.xl, height: spacing.xs, borderRadius: radii.round, overflow: 'hidden' },
  track: { backgroundColor: colors.separator },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: palette.teal.mark },
  overCapacityFill: { backgroundColor: palette.coral.mark },
  disabled: { opacity: opacities.disabled },
}));
