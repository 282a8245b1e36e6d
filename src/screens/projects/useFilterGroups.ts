import type { ColorName, Project, Task } from '@daymark/domain';

import { useCategories, useWorkspace } from '../../store/hooks';
import { useProjectLabels } from '../../store/projects/projectHooks';
import { sortByName } from '../../store/projects/sortByName';
import { type TaskFilter, UNASSIGNED } from '../../store/projects/taskFilter';

export interface FilterGroup {
  field: 'labelId' | 'categoryId' | 'assigneeId';
  title: string;
  hint?: string;
  options: { id: string; name: string; color?: ColorName }[];
}

/** The choices that can change the list of `tasks`. A group without any is omitted. */
export function useFilterGroups(project: Project, tasks: readonly Task[], filter: TaskFilter): FilterGroup[] {
  const { userId } = useWorkspace();
  const labels = useProjectLabels();
  const categories = useCategories();
  const categoryIds = new Set([filter.categoryId, ...tasks.flatMap((task) => task.categoryIds)]);
  const members = project.members.map((member) => ({
    id: member.userId,
    name: member.userId === userId ? 'You' : member.displayName,
  }));

  const groups: FilterGroup[] = [
    { field: 'categoryId', title: 'Category', options: sortByName(categories.filter(({ id }) => categoryIds.has(id))) },
    {
      field: 'assigneeId',
      title: 'Assignee',
      options: project.shared ? [...members, { id: UNASSIGNED, name: 'Unassigned' }] : [],
    },
    {
      field: 'labelId',
      title: 'Label',
      hint: 'Adds the tasks of every other project with that label.',
      options: labels.filter(({ id }) => project.labelIds.includes(id) || id === filter.labelId),
    },
  ];
  return groups.filter((group) => group.options.length > 0);
}
