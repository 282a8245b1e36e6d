import { type CalendarDay, deviceZoneConverter, getMinuteOfDay, layOutTimeline } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatClockTime } from '../../format';
import { useNow } from '../../store/hooks';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';
import { TimelineBlockView } from './TimelineBlockView';

/** The hours that are always drawn. Earlier and later tasks extend the range. */
const FIRST_HOUR = 8;
const END_HOUR = 19;

/** The shortest block, half an hour, holds two lines of text and is a full touch target. */
const REGULAR_METRICS = { hourHeight: 96, labelWidth: 72 };
const LARGE_TEXT_METRICS = { hourHeight: 152, labelWidth: 100 };

export function Timeline({ day }: { day: CalendarDay }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const wallClock = deviceZoneConverter.toWallClock(useNow());
  const { hourHeight, labelWidth } = useIsLargeText() ? LARGE_TEXT_METRICS : REGULAR_METRICS;

  const blocks = layOutTimeline(day.entries);
  const firstHour = Math.min(FIRST_HOUR, ...blocks.map((block) => Math.floor(block.startMin / 60)));
  const endHour = Math.max(END_HOUR, ...blocks.map((block) => Math.ceil(block.endMin / 60)));
  const hourTimes = Array.from(
    { length: endHour - firstHour },
    (_, index) => `${String(firstHour + index).padStart(2, '0')}:00`,
  );
  const getOffset = (minuteOfDay: number) => (minuteOfDay / 60 - firstHour) * hourHeight;
  const nowMin = getMinuteOfDay(wallClock.time);
  const isNowVisible = wallClock.date === day.date && nowMin >= firstHour * 60 && nowMin < endHour * 60;

  function addTaskAt(time: string) {
    navigation.navigate('QuickAdd', { deadline: deviceZoneConverter.toInstant({ date: day.date, time }) });
  }

  return (
    <Card>
      <View style={styles.timeline}>
        {hourTimes.map((time) => (
          <Touchable
            key={time}
            aria-label={`Add a task at ${formatClockTime(time)}`}
            onPress={() => addTaskAt(time)}
            style={[styles.hour, { height: hourHeight }]}
          >
            <View style={[styles.hourLabel, { width: labelWidth }]}>
              <Text variant="metadata" color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {formatClockTime(time)}
              </Text>
            </View>
            <View style={styles.hourLine} />
          </Touchable>
        ))}
        <View style={[styles.blocks, { start: labelWidth }]}>
          {blocks.map((block) => (
            <TimelineBlockView
              key={`${block.entry.task.id}:${block.entry.isPreview}`}
              block={block}
              top={getOffset(block.startMin)}
              height={getOffset(block.endMin) - getOffset(block.startMin)}
            />
          ))}
          {isNowVisible && (
            <View style={[styles.nowLine, { top: getOffset(nowMin) }]}>
              <View style={styles.nowDot} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { marginTop: spacing.xl, marginEnd: spacing.md },
  hour: { flexDirection: 'row' },
  hourLabel: {
    height: spacing.xxl,
    marginTop: -spacing.lg,
    justifyContent: 'center',
    alignItems: 'flex-end',
    paddingEnd: spacing.sm,
  },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.separator },
  blocks: { position: 'absolute', top: 0, bottom: 0, end: 0, pointerEvents: 'box-none' },
  nowLine: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: { width: 8, height: 8, marginStart: -spacing.xs, borderRadius: radii.round, backgroundColor: colors.danger },
}));
