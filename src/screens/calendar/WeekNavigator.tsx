import { addDaysToDate } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { usePickers } from '../../components/pickers/usePickers';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../format';
import { sizes, spacing } from '../../theme';

interface WeekNavigatorProps {
  startDate: string;
  selectedDate: string;
  today: string;
  onSelectDate: (date: string) => void;
  onStepWeek: (direction: 1 | -1) => void;
}

export function WeekNavigator({ startDate, selectedDate, today, onSelectDate, onStepWeek }: WeekNavigatorProps) {
  const { pickDate } = usePickers();
  const endDate = addDaysToDate(startDate, 6);
  const isCurrentYear = endDate.slice(0, 4) === today.slice(0, 4);
  const rangeText = `${formatDate(startDate, 'short')} – ${formatDate(endDate, isCurrentYear ? 'short' : 'shortWithYear')}`;

  async function chooseDate() {
    const date = await pickDate(selectedDate, { title: 'Go to date' });
    if (date) onSelectDate(date);
  }

  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        size={17}
        color="textSecondary"
        onPress={() => onStepWeek(-1)}
      />
      <Touchable aria-label={`${rangeText}, go to date`} onPress={() => void chooseDate()} style={styles.range}>
        <Text variant="subtitle" color="textSecondary">
          {rangeText}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        size={17}
        color="textSecondary"
        onPress={() => onStepWeek(1)}
      />
      {(today < startDate || today > endDate) && (
        <Button
          label="Today"
          aria-label="Go to today"
          variant="link"
          size="small"
          onPress={() => onSelectDate(today)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let 44-point targets sit on a subtitle's line.
  navigator: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginStart: -spacing.lg,
    marginVertical: -spacing.sm,
  },
  range: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center', marginHorizontal: -spacing.xs },
});
