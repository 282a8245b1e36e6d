import { type ColorName, deviceZoneConverter, isTaskOverdue, type Project, type Task } from '@daymark/domain';

import { formatCount, formatDeadline, formatTime } from '../../format';
import { useTaskHasUnreadComments } from '../../store/comments/unreadComments';
import { useHasRejectedChange, useRecords, useTaskChildren, useToday } from '../../store/hooks';
import type { ColorRole } from '../../theme';
import type { IconName } from '../Icon';

export interface MetadataOptions {
  hidesProject?: boolean;
  /** Shows only the time of a deadline, under a header that names the day. */
  hidesDate?: boolean;
}

export interface MetadataItem {
  key: string;
  icon?: IconName;
  text?: string;
  /** For screen readers, where `text` alone is unclear. */
  description?: string;
  dotColor?: ColorName;
  paletteColor?: ColorName;
  color?: ColorRole;
  /** A name, which is truncated when the line is too long. */
  isTruncatable?: boolean;
  /** Announced by screen readers but not drawn, which keeps the metadata on one line. */
  isHidden?: boolean;
}

const SOURCE_ITEMS: Partial<Record<Task['source'], MetadataItem>> = {
  email: { key: 'source', icon: 'mail-outline', text: 'By e-mail' },
  voice: { key: 'source', icon: 'mic-outline', text: 'Dictated' },
  watch: { key: 'source', icon: 'watch-outline', text: 'From watch' },
};

function describeDeadline(task: Task, today: string, isOverdue: boolean, hidesDate = false): MetadataItem | undefined {
  if (task.deadline === null || (hidesDate && !task.hasTime)) return undefined;
  const text = hidesDate ? formatTime(task.deadline) : formatDeadline(task.deadline, today);
  if (isOverdue)
    return { key: 'deadline', icon: 'alert-circle', text, description: `Overdue, ${text}`, color: 'danger' };
  return {
    key: 'deadline',
    icon: task.hasTime ? 'time-outline' : 'calendar-clear-outline',
    text,
    description: `Due ${text}`,
  };
}

/** Draws the first category, with a count of the others. */
function useCategoryItems(task: Task, project: Project | undefined, isHidden: boolean): MetadataItem[] {
  const ownCategories = useRecords('category');
  const categories = task.categoryIds.flatMap((categoryId) => {
    const hasId = ({ id }: { id: string }) => id === categoryId;
    return ownCategories.find(hasId) ?? project?.categories.find(hasId) ?? [];
  });
  const [firstCategory, ...otherCategories] = categories;
  if (!firstCategory) return [];
  const { name, color } = firstCategory;
  const firstItem: MetadataItem = {
    key: 'category',
    icon: 'pricetag',
    text: name,
    paletteColor: color,
    isTruncatable: true,
    isHidden,
  };
  if (otherCategories.length === 0) return [firstItem];
  const description = otherCategories.map((category) => category.name).join(', ');
  return [firstItem, { key: 'otherCategories', text: `+${otherCategories.length}`, description, isHidden }];
}

function useChildItems(taskId: string): (MetadataItem | false)[] {
  const checklistItems = useTaskChildren('checklistItem', taskId);
  const checkedCount = checklistItems.filter((item) => item.isChecked).length;
  // A comment without text only carries files.
  const commentCount = useTaskChildren('comment', taskId).filter((comment) => comment.body !== '').length;
  const hasUnreadComments = useTaskHasUnreadComments(taskId);
  const fileCount = useTaskChildren('attachment', taskId).length;
  return [
    checklistItems.length > 0 && {
      key: 'checklist',
      icon: 'checkbox-outline',
      text: `${checkedCount}/${checklistItems.length}`,
      description: `${checkedCount} of ${checklistItems.length} steps done`,
    },
    hasUnreadComments && {
      key: 'unread',
      icon: 'chatbubble',
      text: 'New',
      description: 'Unread comments',
      color: 'accentText',
    },
    commentCount > 0 &&
      !hasUnreadComments && {
        key: 'comments',
        icon: 'chatbubble-outline',
        text: String(commentCount),
        description: formatCount(commentCount, 'comment'),
      },
    fileCount > 0 && {
      key: 'files',
      icon: 'attach',
      text: String(fileCount),
      description: formatCount(fileCount, 'file'),
      isHidden: commentCount > 0,
    },
  ];
}

/** What a row shows under a task's name. A property without a value has no item, and a project takes precedence over categories. */
export function useTaskMetadata(
  task: Task,
  project: Project | undefined,
  { hidesProject, hidesDate }: MetadataOptions,
) {
  const today = useToday();
  const isOverdue = isTaskOverdue(task, today, deviceZoneConverter);
  const isProjectVisible = !hidesProject && project !== undefined;
  const candidates: (MetadataItem | false | undefined)[] = [
    useHasRejectedChange(task.id) && { key: 'rejected', icon: 'cloud-offline', text: 'Not synced', color: 'danger' },
    describeDeadline(task, today, isOverdue, hidesDate),
    task.repeat !== null && { key: 'repeat', icon: 'repeat', description: 'Repeats' },
    isProjectVisible && { key: 'project', dotColor: project.color, text: project.name, isTruncatable: true },
    ...useCategoryItems(task, project, isProjectVisible),
    task.projectId === null && SOURCE_ITEMS[task.source],
    ...useChildItems(task.id),
  ];
  return { isOverdue, items: candidates.filter((item) => !!item) };
}
