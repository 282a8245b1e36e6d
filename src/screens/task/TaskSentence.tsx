import {
  countDaysBetween,
  deviceZoneConverter,
  getDeadlineDate,
  isTaskOverdue,
  isTimedDeadline,
} from '@daymark/domain';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatLongDuration, formatRelativeDate, formatTime } from '../../format';
import { useToday } from '../../store/hooks';
import { createThemedStyles, fonts, spacing } from '../../theme';
import type { TaskEditor } from './useTaskEditor';

interface ClauseProps {
  leadingText?: string;
  value: string;
  punctuation: string;
  /** Read by screen readers before the value. */
  actionLabel: string;
  isUnset?: boolean;
  isOverdue?: boolean;
  onPress: (() => void) | false;
}

function describeDate(date: string, today: string): string {
  const dateText = formatRelativeDate(date, today);
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= 1) return dateText.toLowerCase();
  // "Due Friday" would be read as the coming one.
  return dayCount < 0 && dayCount >= -6 ? `last ${dateText}` : dateText;
}

function describeDeadline(deadline: string, today: string): string {
  const date = getDeadlineDate(deadline, deviceZoneConverter);
  const dayText = describeDate(date, today);
  return isTimedDeadline(deadline) ? `${dayText} at ${formatTime(deadline)}` : dayText;
}

/** Separate views, because Android cannot colour the underline of nested text. */
function Clause({ leadingText, value, punctuation, actionLabel, isUnset, isOverdue, onPress }: ClauseProps) {
  const styles = useStyles();
  const setColor = isOverdue ? 'danger' : 'text';
  const valueText = (
    <Text variant="lead" color={isUnset ? 'textSecondary' : setColor} style={!isUnset && styles.setValue}>
      {value}
    </Text>
  );
  return (
    <>
      {leadingText !== undefined && <Text variant="lead">{leadingText}</Text>}
      <View style={styles.valueGroup}>
        {onPress ? (
          <Touchable
            aria-label={`${actionLabel}, ${value}`}
            hitSlop={spacing.sm}
            onPress={() => onPress()}
            style={styles.value}
          >
            {valueText}
            <View style={[styles.underline, isUnset && styles.unsetUnderline]} />
          </Touchable>
        ) : (
          <View style={styles.value}>{valueText}</View>
        )}
        <Text variant="lead">{punctuation}</Text>
      </View>
    </>
  );
}

/** "Due today at 10:00, takes about 1 hour, in Website launch." Each value opens its picker. */
export function TaskSentence({ editor }: { editor: TaskEditor }) {
  const { task, project, canEdit, canMove } = editor;
  const { deadline, timeNeededMin } = task;
  const styles = useStyles();
  const today = useToday();

  return (
    <View style={styles.sentence}>
      <Clause
        {...(deadline === null
          ? { value: 'No deadline', isUnset: true }
          : { leadingText: 'Due', value: describeDeadline(deadline, today) })}
        isOverdue={isTaskOverdue(task, today, deviceZoneConverter)}
        punctuation=","
        actionLabel="Change deadline"
        onPress={canEdit && editor.editDeadline}
      />
      <Clause
        {...(timeNeededMin === null
          ? { value: 'no estimate', isUnset: true }
          : { leadingText: 'takes about', value: formatLongDuration(timeNeededMin) })}
        punctuation=","
        actionLabel="Change time needed"
        onPress={canEdit && editor.editTimeNeeded}
      />
      <Clause
        leadingText="in"
        value={project?.name ?? 'Inbox'}
        punctuation="."
        actionLabel="Change project"
        onPress={canMove && editor.editProject}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 1, rowGap: spacing.xs },
  valueGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end' },
  value: { flexShrink: 1 },
  setValue: { fontFamily: fonts.semibold },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2.5, backgroundColor: colors.accent },
  unsetUnderline: { backgroundColor: colors.separator },
}));
