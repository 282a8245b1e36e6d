import { deviceZoneConverter, sortByDeadline } from '@daymark/domain';
import { useMemo } from 'react';

import { getAvatarColor } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { TaskList, type TaskSection } from '../../components/tasks/TaskList';
import { formatCount } from '../../format';
import { useHasLoaded, useOpenTasks, useRecords, useWorkspace } from '../../store/hooks';
import { selectDelegatedTasks } from '../../store/sharing/assignedTasks';

const ROW_OPTIONS = { hidesAssignee: true };

export function WaitingForScreen() {
  const { userId } = useWorkspace();
  const hasLoaded = useHasLoaded();
  const openTasks = useOpenTasks();
  const projects = useRecords('project');
  const sections = useMemo(
    (): TaskSection[] =>
      selectDelegatedTasks(openTasks, projects, userId).map(({ assignee, tasks }) => ({
        key: assignee.userId,
        title: assignee.displayName,
        color: getAvatarColor(assignee.userId),
        detail: formatCount(tasks.length, 'task'),
        tasks: sortByDeadline(tasks, deviceZoneConverter),
      })),
    [openTasks, projects, userId],
  );

  const taskCount = sections.reduce((count, section) => count + section.tasks.length, 0);
  const subtitle = `${formatCount(taskCount, 'task')} with ${formatCount(sections.length, 'person', 'people')}`;
  return (
    <Screen title="Waiting for" subtitle={taskCount > 0 && subtitle} layout="list">
      <TaskList
        sections={sections}
        rowOptions={ROW_OPTIONS}
        isLoading={!hasLoaded}
        empty={
          <EmptyState
            icon="hourglass-outline"
            title="Not waiting on anyone"
            message="Assign a task to someone in a shared project, and follow it here until it’s done."
          />
        }
      />
    </Screen>
  );
}
