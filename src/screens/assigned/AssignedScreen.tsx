import { deviceZoneConverter, sumTimeNeeded } from '@daymark/domain';
import { useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { TaskList, type TaskSection } from '../../components/tasks/TaskList';
import { formatCount, formatDuration } from '../../format';
import { useServices } from '../../services/ServicesContext';
import { useHasLoaded, useOpenTasks, useRecords, useToday, useWorkspace } from '../../store/hooks';
import { groupByDeadline } from '../../store/projects/deadlineGroups';
import { selectAssignedTasks } from '../../store/sharing/assignedTasks';

const ROW_OPTIONS = { hidesAssignee: true };

export function AssignedScreen() {
  const { userId } = useWorkspace();
  const { firstWeekday } = useServices().getLocale();
  const today = useToday();
  const hasLoaded = useHasLoaded();
  const openTasks = useOpenTasks();
  const projects = useRecords('project');
  const tasks = useMemo(() => selectAssignedTasks(openTasks, projects, userId), [openTasks, projects, userId]);
  const sections = useMemo((): TaskSection[] => {
    const groups = groupByDeadline(tasks, { today, firstWeekday }, deviceZoneConverter);
    return [
      { key: 'overdue', title: 'Overdue', color: 'coral', tasks: groups.overdue },
      { key: 'thisWeek', title: 'This week', color: 'teal', tasks: groups.thisWeek },
      { key: 'later', title: 'Later', color: 'slate', tasks: groups.later },
    ];
  }, [tasks, today, firstWeekday]);

  const totalMin = sumTimeNeeded(tasks);
  const subtitleParts = [
    tasks.length > 0 && formatCount(tasks.length, 'task'),
    totalMin > 0 && formatDuration(totalMin),
  ];
  return (
    <Screen title="Assigned to me" subtitle={subtitleParts.filter(Boolean).join(' · ')} layout="list">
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
