import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Card } from './Card';

const LINE_WIDTHS = ['72%', '54%', '80%', '46%', '64%'] as const;

/** A card of placeholder rows for a first load. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Card>
      <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.rows}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.box} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md + 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  box: { width: 26, height: 26, borderRadius: radii.checkbox, backgroundColor: colors.separator },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  line: { height: 14, borderRadius: radii.round, backgroundColor: colors.separator },
  shortLine: { width: '28%', height: 10, opacity: 0.6 },
}));
