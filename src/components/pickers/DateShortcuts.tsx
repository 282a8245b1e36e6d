import { addDaysToDate, getNextWeekStartDate } from '@daymark/domain';
import { View } from 'react-native';

import { useToday } from '../../store/hooks';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function DateShortcuts({ onSelect }: { onSelect: (date: string | null) => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const shortcuts: { label: string; icon: IconName; date: string | null }[] = [
    { label: 'Today', icon: 'sunny-outline', date: today },
    { label: 'Tomorrow', icon: 'arrow-forward-outline', date: addDaysToDate(today, 1) },
    { label: 'Next week', icon: 'calendar-outline', date: getNextWeekStartDate(today) },
    { label: 'None', icon: 'close-circle-outline', date: null },
  ];
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, date }) => (
        <Touchable
          key={label}
          feedback="scale"
          aria-label={label}
          onPress={() => onSelect(date)}
          style={[styles.tile, isLargeText && styles.halfWidthTile]}
        >
          <Icon name={icon} size={20} color={date === null ? 'textSecondary' : 'accentText'} />
          <Text variant="metadataStrong">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.input,
  },
  halfWidthTile: { flexBasis: '45%' },
}));
