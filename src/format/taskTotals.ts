import { sumTimeNeeded } from '@daymark/domain';

import { formatCount, formatDuration } from './quantities';

/** "3 tasks · 1 h 30 min", or the count alone when no task has an estimate. */
export function formatTaskTotals(tasks: Parameters<typeof sumTimeNeeded>[0], noun = 'task'): string {
  const countText = formatCount(tasks.length, noun);
  const totalMin = sumTimeNeeded(tasks);
  return totalMin > 0 ? `${countText} · ${formatDuration(totalMin)}` : countText;
}
