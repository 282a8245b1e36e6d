import type { Task } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type AccessibilityActionInfo, View, type ViewStyle } from 'react-native';

import { formatDuration, formatLongDuration } from '../../format';
import { useRecord, useWorkspace } from '../../store/hooks';
import { useCanEditTask } from '../../store/tasks/useCanEditTask';
import { createThemedStyles, sizes, spacing, useIsLargeText } from '../../theme';
import { Avatar } from '../Avatar';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TaskMetadata } from './TaskMetadata';
import { useTaskActions } from './useTaskActions';
import { type MetadataOptions, useTaskMetadata } from './useTaskMetadata';

export interface TaskRowOptions extends MetadataOptions {
  hidesAssignee?: boolean;
}

export interface RowAction extends AccessibilityActionInfo {
  run: () => void;
}

interface TaskRowProps extends TaskRowOptions {
  task: Task;
  /** Replaces the name inside its `Text`, to highlight parts of it. */
  nameContent?: ReactNode;
  /** Below the metadata. */
  extraContent?: ReactNode;
  /** A control at the end of the row. */
  accessory?: ReactNode;
  /** Called in addition to opening the task. */
  onOpen?: () => void;
  /** Called after a tap on the checkbox was saved. */
  onCompletionChange?: () => void;
  onLongPress?: () => void;
  /** While present, a tap anywhere on the row selects it. */
  selection?: { isSelected: boolean; onToggle: () => void };
  /** Offered to screen readers in place of gestures. */
  actions?: RowAction[];
  style?: ViewStyle;
}

export function TaskRow(props: TaskRowProps) {
  const { task, nameContent, extraContent, accessory, selection, actions, hidesAssignee } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useWorkspace();
  const { setCompleted } = useTaskActions();
  const isLargeText = useIsLargeText();
  const canEdit = useCanEditTask(task);
  const project = useRecord('project', task.projectId);
  const { items, isOverdue } = useTaskMetadata(task, project, props);
  const isCompleted = task.completedAt !== null;
  const assignee = project?.members.find((member) => member.userId === task.assigneeId);
  // Outside a project, nearly every row is the user's own.
  const isAssigneeVisible = !hidesAssignee && (props.hidesProject || assignee?.userId !== userId);

  const descriptions = [
    task.timeNeededMin !== null && formatLongDuration(task.timeNeededMin),
    task.starred && 'Starred',
    ...items.map((item) => item.description ?? item.text),
    assignee && `Assigned to ${assignee.displayName}`,
  ];

  function openTask(): void {
    props.onOpen?.();
    navigation.navigate('TaskDetail', { taskId: task.id });
  }

  return (
    <View style={[styles.row, selection?.isSelected && styles.selectedRow, props.style]}>
      {selection ? (
        <Checkbox
          shape="circle"
          label={`Select ${task.name}`}
          isChecked={selection.isSelected}
          isDisabled={!canEdit}
          onChange={selection.onToggle}
          style={styles.checkbox}
        />
      ) : (
        <Checkbox
          label={`Complete ${task.name}`}
          isChecked={isCompleted}
          isOverdue={isOverdue}
          isDisabled={!canEdit}
          onChange={(isChecked) => setCompleted([task], isChecked) && props.onCompletionChange?.()}
          style={styles.checkbox}
        />
      )}
      <Touchable
        aria-label={task.name}
        aria-valuetext={descriptions.filter(Boolean).join(', ')}
        accessibilityActions={actions?.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => actions?.find(({ name }) => name === event.nativeEvent.actionName)?.run()}
        disabled={selection !== undefined && !canEdit}
        onPress={selection?.onToggle ?? openTask}
        onLongPress={props.onLongPress}
        style={[styles.content, !!accessory && styles.contentBeforeAccessory]}
      >
        <View style={isLargeText ? styles.stackedHeadline : styles.headline}>
          <Text
            variant="row"
            color={isCompleted ? 'textTertiary' : 'text'}
            numberOfLines={isLargeText ? 6 : 3}
            style={[styles.name, isCompleted && styles.completedName]}
          >
            {nameContent ?? task.name}
          </Text>
          <View style={styles.summary}>
            {task.starred && <Icon name="star" size={15} color="star" />}
            {task.timeNeededMin !== null && (
              <Text variant="metadataStrong" color="textSecondary" style={styles.duration}>
                {formatDuration(task.timeNeededMin)}
              </Text>
            )}
            {assignee && isAssigneeVisible && (
              <View style={styles.avatar}>
                <Avatar
                  userId={assignee.userId}
                  name={assignee.displayName}
                  isCurrentUser={assignee.userId === userId}
                />
              </View>
            )}
          </View>
        </View>
        <TaskMetadata items={items} />
        {extraContent}
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', backgroundColor: colors.card },
  selectedRow: { backgroundColor: colors.accentTint },
  checkbox: { marginStart: 7, marginTop: 1 },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget + 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm + 2,
    paddingStart: 5,
    paddingEnd: spacing.lg,
  },
  contentBeforeAccessory: { paddingEnd: 0 },
  headline: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: spacing.sm },
  stackedHeadline: { alignItems: 'flex-start' },
  name: { flexShrink: 1 },
  completedName: { textDecorationLine: 'line-through' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  duration: { paddingVertical: 2 },
  avatar: { marginVertical: -2 },
}));
