import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { ReportFigures } from '../../store/reports/report';
import { createThemedStyles, radii, sizes, spacing, useIsLargeText } from '../../theme';
import { formatHours } from './reportFormat';

export function ReportTiles({ totals: { completed, overdue, estimatedMin, completedMin } }: { totals: ReportFigures }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const tiles = [
    { value: completed.toLocaleString(), label: 'Completed' },
    { value: overdue.toLocaleString(), label: 'Overdue', isAlert: overdue > 0 },
    { value: `${formatHours(completedMin)} h`, label: `Done, of ${formatHours(estimatedMin)} h` },
  ];
  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {tiles.map(({ value, label, isAlert }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.tile, !isLargeText && styles.column]}
        >
          <Text variant="taskTitle" color={isAlert ? 'danger' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { gap: spacing.sm, marginHorizontal: sizes.cardMargin, marginBottom: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: {
    paddingVertical: spacing.md,
    paddingStart: spacing.lg - 2,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
