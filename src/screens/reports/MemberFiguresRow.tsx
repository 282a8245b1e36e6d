import { StyleSheet, View } from 'react-native';

import { Avatar, getAvatarColor } from '../../components/Avatar';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatLongDuration } from '../../format';
import { useWorkspace } from '../../store/hooks';
import type { MemberFigures } from '../../store/reports/report';
import { spacing } from '../../theme';
import { formatHours } from './reportFormat';

export function MemberFiguresRow({ figures }: { figures: MemberFigures }) {
  const { memberId, displayName, completed, overdue, estimatedMin, completedMin } = figures;
  const isCurrentUser = memberId === useWorkspace().userId;
  const name = isCurrentUser ? 'You' : displayName;
  const timeDescription = `${formatLongDuration(completedMin)} completed of ${formatLongDuration(estimatedMin)} estimated`;

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${completed} done, ${overdue} overdue, ${timeDescription}`}
      style={styles.row}
    >
      <Avatar userId={memberId} name={displayName} isCurrentUser={isCurrentUser} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="metadataStrong" color="textSecondary">
            {completed} done{overdue > 0 && ' · '}
            {overdue > 0 && <Text variant="metadataStrong" color="danger">{`${overdue} overdue`}</Text>}
          </Text>
        </View>
        <View style={styles.line}>
          <ProgressBar
            label={timeDescription}
            fraction={completedMin / estimatedMin}
            color={getAvatarColor(memberId, isCurrentUser)}
            style={styles.bar}
          />
          <Text variant="metadata" color="textSecondary" style={styles.hours}>
            {`${formatHours(completedMin)} of ${formatHours(estimatedMin)} h`}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  bar: { flexGrow: 1, minWidth: 60 },
  hours: { minWidth: 80, textAlign: 'right' },
});
