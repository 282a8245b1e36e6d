import { useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { TaskList } from '../../components/tasks/TaskList';
import { useTaskSections } from '../../components/tasks/useTaskSections';
import { formatTaskTotals } from '../../format';
import { useHasLoaded, useOpenTasks, useRecords, useWorkspace } from '../../store/hooks';
import { selectAssignedTasks } from '../../store/sharing/assignedTasks';

const ROW_OPTIONS = { hidesAssignee: true };

export function AssignedScreen() {
  const { userId } = useWorkspace();
  const hasLoaded = useHasLoaded();
  const openTasks = useOpenTasks();
  const projects = useRecords('project');
  const tasks = useMemo(() => selectAssignedTasks(openTasks, projects, userId), [openTasks, projects, userId]);
  const sections = useTaskSections(tasks, 'deadline', 'teal');

  return (
    <Screen title="Assigned to me" subtitle={tasks.length > 0 && formatTaskTotals(tasks)} layout="list">
      <TaskList
        sections={sections}
        rowOptions={ROW_OPTIONS}
        isLoading={!hasLoaded}
        empty={
          <EmptyState
            icon="person-outline"
            title="Nothing assigned to you"
            message="When a task in a shared project is yours to do, it shows up here."
          />
        }
      />
    </Screen>
  );
}
