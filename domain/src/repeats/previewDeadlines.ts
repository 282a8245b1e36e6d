import { getDeadlineDate } from '../dates/deadline';
import type { ZoneConverter } from '../dates/zoneConverter';
import type { Task } from '../records/task';
import { createNextOccurrence } from './nextOccurrence';

/** Both dates are inclusive. */
type PreviewRange = { maxCount: number } | { startDate: string; endDate: string };

/** The deadlines that follow the task's own, assuming that each occurrence is completed on its deadline. */
export function previewDeadlines(
  { deadline, repeat }: Pick<Task, 'deadline' | 'repeat'>,
  zone: ZoneConverter,
  range: PreviewRange,
): string[] {
  const deadlines: string[] = [];
  const isInRange = (candidate: string) =>
    'maxCount' in range ? deadlines.length < range.maxCount : getDeadlineDate(candidate, zone) <= range.endDate;

  const startDate = 'startDate' in range ? range.startDate : undefined;
  let occurrence = createNextOccurrence({ deadline, repeat, reminderAt: null, completedAt: null }, zone, startDate);
  while (occurrence !== null && isInRange(occurrence.deadline)) {
    deadlines.push(occurrence.deadline);
    occurrence = createNextOccurrence({ ...occurrence, completedAt: null }, zone);
  }
  return deadlines;
}
