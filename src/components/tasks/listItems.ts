import { type ColorName, sumTimeNeeded, type Task } from '@daymark/domain';
import type { ReactElement } from 'react';

import { formatDuration } from '../../format';
import type { SectionHeaderProps } from '../SectionHeader';

export interface TaskSection {
  key: string;
  tasks: readonly Task[];
  /** Without it, the card has no header. */
  title?: string;
  color?: ColorName;
  /** Defaults to the total time needed. */
  detail?: string;
  action?: SectionHeaderProps['action'];
  /** They follow the tasks, and keep a section without tasks visible. Each needs a `key`. */
  footerRows?: readonly ReactElement[];
  /** Overrides the list's row option. */
  hidesDate?: boolean;
}

export type TaskListItem = { key: string; section: TaskSection; isFirst: boolean; isLast: boolean } & (
  | { type: 'header'; header: SectionHeaderProps }
  | { type: 'task'; task: Task }
  | { type: 'footer'; element: ReactElement }
);

function describeHeader({ title = '', color, detail, action, tasks }: TaskSection): SectionHeaderProps {
  const totalMinutes = detail === undefined ? sumTimeNeeded(tasks) : 0;
  return { title, color, action, detail: totalMinutes > 0 ? formatDuration(totalMinutes) : detail };
}

/** Flattens `sections` for a virtualised list. `isFirst` and `isLast` mark the ends of each card. */
export function createListItems(sections: readonly TaskSection[]): TaskListItem[] {
  const items: TaskListItem[] = [];
  for (const section of sections) {
    const { key, tasks, footerRows = [] } = section;
    if (tasks.length === 0 && footerRows.length === 0) continue;
    const startIndex = items.length;
    if (section.title !== undefined) {
      const header = describeHeader(section);
      items.push({ type: 'header', key: `${key}/header`, section, header, isFirst: true, isLast: false });
    }
    tasks.forEach((task, index) => {
      const isLast = index === tasks.length - 1 && footerRows.length === 0;
      items.push({
        type: 'task',
        key: `${key}/${task.id}`,
        section,
        task,
        isFirst: items.length === startIndex,
        isLast,
      });
    });
    footerRows.forEach((element, index) => {
      const isFirst = items.length === startIndex;
      const isLast = index === footerRows.length - 1;
      items.push({ type: 'footer', key: `${key}/footer/${element.key}`, section, element, isFirst, isLast });
    });
  }
  return items;
}
