import { deviceZoneConverter, getDeadlineDate } from '@daymark/domain';

import { useDayLoads } from '../../components/pickers/useDayLoads';
import { Text } from '../../components/Text';
import { formatDuration, formatRelativeDate } from '../../format';
import { useToday } from '../../store/hooks';

/** How much room the deadline's day has for a new task. */
export function CapacityHint({ deadline, timeNeededMin }: { deadline: string; timeNeededMin: number | null }) {
  const today = useToday();
  const date = getDeadlineDate(deadline, deviceZoneConverter);
  const { dayLoads, dailyCapacityMin } = useDayLoads({ startDate: date, endDate: date });
  if (date < today) return null;

  const dayName = formatRelativeDate(date, today);
  const freeMin = dailyCapacityMin - (dayLoads.get(date) ?? 0);
  const excessMin = (timeNeededMin ?? 0) - freeMin;
  return (
    <Text variant="metadata" color={excessMin > 0 ? 'danger' : 'textSecondary'}>
      {excessMin > 0
        ? `${dayName} would be ${formatDuration(excessMin)} over your day`
        : `${dayName} has ${formatDuration(freeMin)} free`}
    </Text>
  );
}
