import { formatDuration } from '../../format';

/** `freeMin` is negative when the day is over capacity. */
export function describeFreeTime(freeMin: number): string {
  if (freeMin === 0) return 'Day is full';
  return freeMin > 0 ? `${formatDuration(freeMin)} free` : `${formatDuration(-freeMin)} over`;
}
