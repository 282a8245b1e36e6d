import { formatDuration } from '../../format';

/** "1 h 30 min", "1 h over your day", or `undefined` for a day without estimates. */
export function formatDayLoad(plannedMin: number, capacityMin: number): string | undefined {
  if (plannedMin > capacityMin) return `${formatDuration(plannedMin - capacityMin)} over your day`;
  return plannedMin > 0 ? formatDuration(plannedMin) : undefined;
}
