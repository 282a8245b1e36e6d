import { deviceZoneConverter, getDeadlineDate, type Task } from '@daymark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Icon, type IconName } from '../../components/Icon';
import { Separator } from '../../components/Separator';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDeadline, formatTime } from '../../format';
import { formatRepeatRule, formatTimeZone } from '../../format/repeats';
import { useServices } from '../../services/ServicesContext';
import { useCategories, useToday, useWorkspace } from '../../store/hooks';
import { sizes, spacing, useIsLargeText } from '../../theme';
import type { TaskEditor } from './useTaskEditor';

interface FieldRowProps {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  placeholder: string;
  /** Drawn in place of `value`, which screen readers still read. */
  children?: ReactNode;
  isDisabled: boolean;
  onPress: () => void;
}

function FieldRow({ icon, label, value, placeholder, children, isDisabled, onPress }: FieldRowProps) {
  const valueText = value || placeholder;
  const isStacked = useIsLargeText();
  return (
    <Touchable aria-label={`${label}, ${valueText}`} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={21} color="textSecondary" />
      <View style={[styles.texts, isStacked && styles.stackedTexts]}>
        <Text variant="rowRegular">{label}</Text>
        <View style={[styles.value, !isStacked && styles.trailingValue]}>
          {(value && children) || (
            <Text
              variant={value ? 'rowStrong' : 'rowRegular'}
              color={value ? 'text' : 'textTertiary'}
              style={[styles.valueText, !isStacked && styles.trailingText]}
            >
              {valueText}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** Only the time when the reminder is on the deadline's day. */
function describeReminder({ reminderAt, deadline }: Task, today: string): string | undefined {
  if (reminderAt === null) return undefined;
  const reminderDate = getDeadlineDate(reminderAt, deviceZoneConverter);
  const isOnDeadlineDate = deadline !== null && getDeadlineDate(deadline, deviceZoneConverter) === reminderDate;
  return isOnDeadlineDate ? formatTime(reminderAt) : formatDeadline(reminderAt, today);
}

function describeRepeat({ repeat, deadline }: Task, deviceTimeZone: string): string | undefined {
  if (repeat === null || deadline === null) return undefined;
  const zoneText = repeat.timeZone === deviceTimeZone ? '' : `\n${formatTimeZone(repeat.timeZone)} time`;
  return formatRepeatRule(repeat, deadline) + zoneText;
}

export function TaskFieldRows({ editor }: { editor: TaskEditor }) {
  const { task, project, skipAction } = editor;
  const { userId } = useWorkspace();
  const { timeZone } = useServices().getLocale();
  const today = useToday();
  const categories = useCategories().filter((category) => task.categoryIds.includes(category.id));
  const assignee = project?.members.find((member) => member.userId === task.assigneeId);
  const assigneeName = assignee?.userId === userId ? 'You' : assignee?.displayName;
  const sharedProps = { placeholder: 'None', isDisabled: !editor.canEdit };

  return (
    <View>
      <FieldRow
        {...sharedProps}
        icon="calendar-clear-outline"
        label="Deadline"
        value={task.deadline && formatDeadline(task.deadline, today)}
        onPress={editor.editDeadline}
      />
      <Separator />
      <FieldRow
        {...sharedProps}
        icon="notifications-outline"
        label="Reminder"
        value={describeReminder(task, today)}
        onPress={editor.editReminder}
      />
      <Separator />
      <FieldRow
        {...sharedProps}
        icon="repeat"
        label="Repeat"
        value={describeRepeat(task, timeZone)}
        placeholder="Never"
        onPress={editor.editRepeat}
      />
      {skipAction && (
        <View style={styles.repeatActions}>
          <Chip icon="play-skip-forward-outline" label="Skip this one" onPress={skipAction.apply} />
        </View>
      )}
      <Separator />
      <FieldRow
        {...sharedProps}
        icon="pricetag-outline"
        label="Categories"
        value={categories.map((category) => category.name).join(', ')}
        onPress={editor.editCategories}
      >
        {categories.map(({ id, name, color }) => (
          <Badge key={id} label={name} color={color} />
        ))}
      </FieldRow>
      {project?.shared && (
        <>
          <Separator />
          <FieldRow
            {...sharedProps}
            icon="person-outline"
            label="Assignee"
            value={assigneeName}
            placeholder="Nobody"
            onPress={editor.editAssignee}
          >
            {assignee && (
              <Avatar userId={assignee.userId} name={assignee.displayName} isCurrentUser={assignee.userId === userId} />
            )}
            <Text variant="rowStrong" style={styles.valueText}>
              {assigneeName}
            </Text>
          </FieldRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget + spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, paddingVertical: spacing.sm },
  stackedTexts: { flexDirection: 'column', alignItems: 'stretch' },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs + 2 },
  trailingValue: { flex: 1, justifyContent: 'flex-end' },
  valueText: { flexShrink: 1 },
  trailingText: { textAlign: 'right' },
  repeatActions: { alignItems: 'flex-end', marginTop: -spacing.xs, paddingBottom: spacing.sm },
});
