import type { Task } from '@daymark/domain';
import { memo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../services/ServicesContext';
import { useRecord } from '../../store/hooks';
import { useCanEditTask } from '../../store/tasks/useCanEditTask';
import { spacing } from '../../theme';
import { CardSlice } from '../Card';
import { useReschedule } from '../pickers/useReschedule';
import { DragHandle, MOVE_DOWN_ACTION, MOVE_UP_ACTION } from '../reorder/DragHandle';
import type { DragController } from '../reorder/useDragReorder';
import { CollapsingRow } from './CollapsingRow';
import { EstimateButton } from './EstimateButton';
import { type SwipeAction, SwipeableRow } from './SwipeableRow';
import type { TaskListStore } from './taskListStore';
import { type RowAction, TaskRow, type TaskRowOptions } from './TaskRow';
import { useTaskActions } from './useTaskActions';

export interface ListRowOptions extends TaskRowOptions {
  /** Adds an "Estimate" button to a task without time needed. */
  offersEstimate?: boolean;
}

/** Every prop is a primitive or keeps its identity, so that an edit renders only the edited row. */
interface TaskListRowProps extends ListRowOptions {
  task: Task;
  isFirst: boolean;
  isLast: boolean;
  isDeparting: boolean;
  listStore: TaskListStore;
  onCompletionChange: (taskId: string) => void;
  /** The row's index in the list, while it can be dragged. */
  dragIndex?: number;
  dragController: DragController;
  /** Present when the list has a manual order. */
  onStep?: (taskId: string, direction: -1 | 1) => void;
}

function useSwipeActions(task: Task): { leadingAction: SwipeAction; trailingActions: SwipeAction[] } {
  const { setStarred, deleteTasks } = useTaskActions();
  const { promptReschedule } = useReschedule();
  return {
    leadingAction: {
      name: 'schedule',
      label: 'Schedule',
      icon: 'calendar-clear',
      color: 'amber',
      run: () => void promptReschedule([task]),
    },
    trailingActions: [
      {
        name: 'star',
        label: task.starred ? 'Unstar' : 'Star',
        icon: task.starred ? 'star-outline' : 'star',
        color: 'blue',
        run: () => setStarred([task], !task.starred),
      },
      { name: 'delete', label: 'Delete', icon: 'trash', color: 'coral', run: () => deleteTasks([task]) },
    ],
  };
}

export const TaskListRow = memo(function TaskListRow(props: TaskListRowProps) {
  const { isFirst, isLast, isDeparting, listStore, dragIndex, dragController, onStep } = props;
  const { haptics } = useServices();
  // The list holds an older copy while the row animates out.
  const task = useRecord('task', props.task.id) ?? props.task;
  const canEdit = useCanEditTask(task);
  const isSelected = useStore(listStore, (state) => state.selectedIds?.has(task.id));
  const isSelecting = isSelected !== undefined;
  const swipeActions = useSwipeActions(task);

  function toggleSelection(): void {
    haptics.playFeedback('selection');
    listStore.getState().toggleSelection(task.id);
  }

  const actions: RowAction[] = [
    swipeActions.leadingAction,
    ...swipeActions.trailingActions,
    { name: 'select', label: 'Select', run: toggleSelection },
  ];
  if (onStep) {
    actions.push(
      { ...MOVE_UP_ACTION, run: () => onStep(task.id, -1) },
      { ...MOVE_DOWN_ACTION, run: () => onStep(task.id, 1) },
    );
  }

  function renderAccessory() {
    if (!canEdit || task.completedAt !== null) return null;
    if (dragIndex !== undefined) {
      const stepTask = (direction: -1 | 1) => onStep?.(task.id, direction);
      return <DragHandle label={task.name} index={dragIndex} controller={dragController} onStep={stepTask} />;
    }
    return props.offersEstimate && !isSelecting && task.timeNeededMin === null ? <EstimateButton task={task} /> : null;
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <CollapsingRow key={task.id} isCollapsing={isDeparting}>
        <SwipeableRow taskId={task.id} listStore={listStore} isDisabled={!canEdit || isSelecting} {...swipeActions}>
          <TaskRow
            task={task}
            hidesDate={props.hidesDate}
            hidesProject={props.hidesProject}
            hidesAssignee={props.hidesAssignee}
            selection={isSelecting ? { isSelected, onToggle: toggleSelection } : undefined}
            accessory={renderAccessory()}
            actions={canEdit ? actions : undefined}
            onLongPress={canEdit ? toggleSelection : undefined}
            onCompletionChange={() => props.onCompletionChange(task.id)}
            style={{ paddingTop: isFirst ? spacing.xs : 0, paddingBottom: isLast ? spacing.xs : 0 }}
          />
        </SwipeableRow>
      </CollapsingRow>
    </CardSlice>
  );
});
