import { addDaysToDate, countDaysBetween } from '../dates/calendarDate';
import { getDeadlineDate } from '../dates/deadline';
import type { ZoneConverter } from '../dates/zoneConverter';
import { LIMITS } from '../records/limits';
import type { Task } from '../records/task';
import type { TemplateTask } from '../records/template';
import { getSuccessorId } from '../sync/successor';

export interface ExpandedTemplateTask extends TemplateTask {
  /** An all-day deadline, or `null` for a task without an offset. */
  deadline: string | null;
}

/** Stable. Tasks without an offset come last. */
export function sortTemplateTasks(tasks: readonly TemplateTask[]): TemplateTask[] {
  const getOrder = ({ offsetDays }: TemplateTask) => offsetDays ?? LIMITS.templateOffsetDays + 1;
  return [...tasks].sort((first, second) => getOrder(first) - getOrder(second));
}

/** Completed tasks are part of the plan, but a repeating task counts once, as its latest occurrence. */
function selectLatestOccurrences(projectTasks: readonly Task[]): Task[] {
  const tasks = projectTasks.filter((task) => !task.deleted);
  const taskIds = new Set(tasks.map((task) => task.id));
  return tasks.filter((task) => task.repeat === null || !taskIds.has(getSuccessorId(task.id)));
}

/** The tasks of a template made from a project. Offsets count from the project's earliest deadline. */
export function createTemplateTasks(
  projectTasks: readonly Task[],
  listChecklistItemNames: (taskId: string) => string[],
  zone: ZoneConverter,
): TemplateTask[] {
  const tasks = selectLatestOccurrences(projectTasks);
  const [earliestDate] = tasks.flatMap(({ deadline }) => (deadline ? [getDeadlineDate(deadline, zone)] : [])).sort();

  function getOffsetDays(deadline: string | null): number | null {
    if (deadline === null || earliestDate === undefined) return null;
    return Math.min(countDaysBetween(earliestDate, getDeadlineDate(deadline, zone)), LIMITS.templateOffsetDays);
  }

  return sortTemplateTasks(
    tasks.map(({ id, name, note, deadline, timeNeededMin, categoryIds }) => ({
      name,
      note,
      offsetDays: getOffsetDays(deadline),
      timeNeededMin,
      categoryIds,
      checklistItemNames: listChecklistItemNames(id),
    })),
  );
}

/** Gives each task its deadline for a project that starts on `startDate`. */
export function expandTemplateTasks(tasks: readonly TemplateTask[], startDate: string): ExpandedTemplateTask[] {
  return sortTemplateTasks(tasks).map((task) => ({
    ...task,
    deadline: task.offsetDays === null ? null : addDaysToDate(startDate, task.offsetDays),
  }));
}
