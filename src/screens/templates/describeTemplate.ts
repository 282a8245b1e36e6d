import { type Template } from '@daymark/domain';

import { formatCount, formatTaskTotals } from '../../format';

/** "6 tasks · 4 h 15 min · over 15 days" */
export function describeTemplate({ tasks }: Template): string {
  if (tasks.length === 0) return 'No tasks yet';
  const lastOffsetDays = Math.max(...tasks.map((task) => task.offsetDays ?? 0));
  const parts = [formatTaskTotals(tasks), lastOffsetDays > 0 && `over ${formatCount(lastOffsetDays, 'day')}`];
  return parts.filter(Boolean).join(' · ');
}

export function describeOffset(offsetDays: number | null): string {
  if (offsetDays === null) return 'No deadline';
  return offsetDays === 0 ? 'On the start date' : `${formatCount(offsetDays, 'day')} after the start`;
}
