import { deviceZoneConverter, getDeadlineDate, previewDeadlines, type RepeatRule } from '@daymark/domain';
import { View } from 'react-native';

import { formatDate } from '../../format';
import { formatRepeatRule } from '../../format/repeats';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useToday } from '../../store/hooks';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../Text';

const PREVIEW_COUNT = 3;

/** The rule in words, and its next dates. */
export function RepeatSummary({ deadline, repeat }: { deadline: string; repeat: RepeatRule }) {
  const styles = useStyles();
  const year = useToday().slice(0, 4);
  const nextDates = previewDeadlines({ deadline, repeat }, deviceZoneConverter, { maxCount: PREVIEW_COUNT })
    .map((nextDeadline) => getDeadlineDate(nextDeadline, deviceZoneConverter))
    .map(
      (date) =>
        `${formatDate(date, 'weekdayShort')} ${formatDate(date, date.startsWith(year) ? 'short' : 'shortWithYear')}`,
    );
  const lead = repeat.recurrenceMode === 'completion' ? 'If done on time' : 'Next';
  const ruleText = formatRepeatRule(repeat, deadline);
  useChangeAnnouncement(ruleText);

  return (
    <View accessible style={styles.summary}>
      <Text variant="rowStrong" color="accentText">
        {ruleText}
      </Text>
      <Text variant="metadata" color="accentText">
        {nextDates.length > 0 ? `${lead}: ${nextDates.join(' · ')}` : 'This is the last one.'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    gap: 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
}));
