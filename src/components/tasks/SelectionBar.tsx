import type { Task } from '@daymark/domain';
import { use } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useWorkspace } from '../../store/hooks';
import { canEditTask } from '../../store/tasks/taskAccess';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../../theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { useOverlay } from '../overlay/useOverlay';
import { useToastClearance } from '../overlay/useToastClearance';
import { useReschedule } from '../pickers/useReschedule';
import { ScreenScrollContext } from '../screen/screenScroll';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useBulkActions } from './useBulkActions';
import { useTaskActions } from './useTaskActions';

interface SelectionBarProps {
  listedTasks: readonly Task[];
  selectedIds: ReadonlySet<string>;
  /** `null` ends selection mode. */
  onChangeSelection: (taskIds: readonly string[] | null) => void;
}

export function SelectionBar({ listedTasks, selectedIds, onChangeSelection }: SelectionBarProps) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const { showMenu } = useOverlay();
  const { bottomPadding } = use(ScreenScrollContext);
  const handleLayout = useToastClearance();
  const editableTasks = listedTasks.filter((task) => canEditTask(task, workspace));
  const tasks = editableTasks.filter((task) => selectedIds.has(task.id));
  const { setCompleted, setStarred, deleteTasks } = useTaskActions();
  const { moveTasks, categorizeTasks, assignTasks, duplicateTasks, canAssign } = useBulkActions(tasks);
  const { promptReschedule } = useReschedule();

  const isEmpty = tasks.length === 0;
  const areAllSelected = !isEmpty && tasks.length === editableTasks.length;
  const areAllCompleted = !isEmpty && tasks.every((task) => task.completedAt !== null);
  const areAllStarred = tasks.every((task) => task.starred);
  const title = isEmpty ? 'Select tasks' : `${tasks.length} selected`;
  const endSelection = () => onChangeSelection(null);
  useAnnouncement(title);
  useBackHandler(true, endSelection);

  /** The selection stays when the action is cancelled or refused. */
  function createHandler(runAction: () => boolean | Promise<boolean>): () => void {
    return () => void Promise.resolve(runAction()).then((isSaved) => isSaved && endSelection());
  }

  function showMoreActions(): void {
    showMenu({
      title,
      items: [
        { label: 'Categories', icon: 'pricetag-outline', onPress: createHandler(categorizeTasks) },
        {
          label: 'Assign',
          icon: 'person-outline',
          description: canAssign ? undefined : 'For tasks in one shared project',
          isDisabled: !canAssign,
          onPress: createHandler(assignTasks),
        },
        {
          label: areAllStarred ? 'Unstar' : 'Star',
          icon: 'star-outline',
          onPress: createHandler(() => setStarred(tasks, !areAllStarred)),
        },
        { label: 'Duplicate', icon: 'copy-outline', onPress: createHandler(duplicateTasks) },
      ],
    });
  }

  const actions: { label: string; icon: IconName; onPress: () => void; isDestructive?: boolean }[] = [
    { label: 'Schedule', icon: 'calendar-clear-outline', onPress: createHandler(() => promptReschedule(tasks)) },
    { label: 'Move', icon: 'albums-outline', onPress: createHandler(moveTasks) },
    {
      label: areAllCompleted ? 'Reopen' : 'Complete',
      icon: areAllCompleted ? 'arrow-undo-outline' : 'checkmark-done',
      onPress: createHandler(() => setCompleted(tasks, !areAllCompleted)),
    },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: createHandler(() => deleteTasks(tasks)) },
    { label: 'Other', icon: 'ellipsis-horizontal', onPress: showMoreActions },
  ];

  return (
    <View
      role="toolbar"
      aria-label="Selected tasks"
      onLayout={handleLayout}
      style={[styles.bar, { marginBottom: bottomPadding - spacing.sm }]}
    >
      <View style={styles.titleRow}>
        <Text variant="sectionTitle" style={styles.title}>
          {title}
        </Text>
        <Button
          label={areAllSelected ? 'Select none' : 'Select all'}
          variant="plain"
          size="small"
          onPress={() => onChangeSelection(areAllSelected ? [] : editableTasks.map((task) => task.id))}
        />
        <Button label="Done" variant="link" size="small" onPress={endSelection} />
      </View>
      <View style={[styles.actions, isEmpty && styles.disabled]}>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <Touchable key={label} aria-label={label} disabled={isEmpty} onPress={onPress} style={styles.action}>
            <Icon name={icon} color={isDestructive ? 'danger' : 'text'} />
            <Text variant="captionStrong" color={isDestructive ? 'danger' : 'text'} allowFontScaling={false}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    marginHorizontal: sizes.cardMargin,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: `0 2px 20px ${colors.shadow}`,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: spacing.lg },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row' },
  action: { flex: 1, minHeight: sizes.button, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
}));
