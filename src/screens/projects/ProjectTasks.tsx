import type { Project, ProjectAccess } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { useOverlay } from '../../components/overlay/useOverlay';
import { TaskList, type TaskListHandle } from '../../components/tasks/TaskList';
import { type TaskOrder, useTaskSections } from '../../components/tasks/useTaskSections';
import { usePreference } from '../../hooks/usePreference';
import { useReader } from '../../store/hooks';
import {
  EMPTY_TASK_FILTER,
  matchesTaskFilter,
  selectFilteredProjectIds,
  type TaskFilter,
} from '../../store/projects/taskFilter';
import type { WorkspaceReader } from '../../store/workspace';
import { sizes, spacing } from '../../theme';
import { TaskFilterForm } from './TaskFilterForm';
import { useFilterGroups } from './useFilterGroups';

interface ProjectTasksProps {
  project: Project;
  access: ProjectAccess;
  notice: ReactNode;
  filter: TaskFilter;
  onFilterChange: (filter: TaskFilter) => void;
}

const ORDER_LABELS: Record<TaskOrder, string> = { deadline: 'By deadline', manual: 'Manual order' };

export function ProjectTasks({ project, access, notice, filter, onFilterChange }: ProjectTasksProps) {
  const navigation = useNavigation();
  const { showMenu, showSheet } = useOverlay();
  const listRef = useRef<TaskListHandle>(null);
  const [preferredOrder, setPreferredOrder] = usePreference<TaskOrder>(`projectOrder:${project.id}`, 'deadline');
  const taskLists = useReader(
    useShallow((reader: WorkspaceReader) =>
      selectFilteredProjectIds(project.id, reader.listRecords('project'), filter).map((id) =>
        reader.listProjectTasks(id),
      ),
    ),
  );
  const tasks = useMemo(() => taskLists.flat(), [taskLists]);
  const filteredTasks = useMemo(() => tasks.filter((task) => matchesTaskFilter(task, filter)), [tasks, filter]);
  const filterGroups = useFilterGroups(project, tasks, filter);

  // A manual order belongs to one project, so a list that spans several is ordered by deadline.
  const spansProjects = taskLists.length > 1;
  const order = spansProjects ? 'deadline' : preferredOrder;
  const sections = useTaskSections(filteredTasks, order, project.color);

  function showFilterSheet() {
    showSheet({
      title: 'Filter',
      render: (closeSheet) => (
        <TaskFilterForm groups={filterGroups} initialFilter={filter} onChange={onFilterChange} onDone={closeSheet} />
      ),
    });
  }

  function showOrderMenu() {
    showMenu({
      title: 'Order',
      items: (['deadline', 'manual'] as const).map((option) => ({
        label: ORDER_LABELS[option],
        isSelected: option === order,
        onPress: () => setPreferredOrder(option),
      })),
    });
  }

  function renderEmptyState() {
    if (filter.categoryId !== null || filter.assigneeId !== null) {
      const action = { label: 'Clear filters', onPress: () => onFilterChange(EMPTY_TASK_FILTER) };
      return <EmptyState icon="funnel-outline" title="No tasks match" message="Try fewer filters." action={action} />;
    }
    if (tasks.length > 0) {
      const action = { label: 'Show completed', onPress: () => onFilterChange({ ...filter, includesCompleted: true }) };
      return (
        <EmptyState
          icon="checkmark-done"
          title="All done"
          message="Every task in this project is completed."
          action={action}
        />
      );
    }
    const action = { label: 'Add a task', onPress: () => navigation.navigate('QuickAdd', { projectId: project.id }) };
    return (
      <EmptyState
        icon="list-outline"
        title="No tasks yet"
        message="Tasks in this project are listed here, by deadline."
        action={access.canAddTasks ? action : undefined}
      />
    );
  }

  const controls = (
    <View style={styles.controls}>
      <ChipRow inset={sizes.cardMargin}>
        <Chip label="Filter" icon="options-outline" onPress={showFilterSheet} />
        <Chip label={ORDER_LABELS[order]} icon="swap-vertical" isDisabled={spansProjects} onPress={showOrderMenu} />
        {order === 'manual' && access.canEdit && (
          <Chip label="Reorder" icon="reorder-three" onPress={() => listRef.current?.startSelection()} />
        )}
        {filterGroups.flatMap(({ field, options }) =>
          options
            .filter(({ id }) => id === filter[field])
            .map(({ id, name, color }) => (
              <Chip
                key={id}
                label={name}
                dotColor={color}
                isSelected
                onPress={showFilterSheet}
                onRemove={() => onFilterChange({ ...filter, [field]: null })}
              />
            )),
        )}
        {filter.includesCompleted && (
          <Chip
            label="Completed"
            isSelected
            onPress={showFilterSheet}
            onRemove={() => onFilterChange({ ...filter, includesCompleted: false })}
          />
        )}
      </ChipRow>
    </View>
  );

  return (
    <TaskList
      ref={listRef}
      sections={sections}
      rowOptions={{ hidesProject: !spansProjects }}
      isReorderable={order === 'manual'}
      empty={renderEmptyState()}
      header={
        <>
          {notice}
          {tasks.length > 0 && controls}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ controls: { marginTop: -spacing.xs, paddingBottom: spacing.sm } });
