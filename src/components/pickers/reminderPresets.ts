import { addDaysToDate, deviceZoneConverter, isTimedDeadline } from '@daymark/domain';

import { formatLongDuration } from '../../format';
import { MORNING_TIME } from './DeadlinePicker';

interface ReminderPreset {
  label: string;
  reminderAt: string;
}

const LEAD_MINUTES = [10, 30, 60];
const EVENING_TIME = '18:00';

function addMinutes(instant: string, minutes: number): string {
  const date = new Date(instant);
  date.setUTCMinutes(date.getUTCMinutes() + minutes, 0, 0);
  return date.toISOString();
}

export function listReminderPresets(deadline: string | null, now: string): ReminderPreset[] {
  const createInstant = (date: string, time: string) => deviceZoneConverter.toInstant({ date, time });
  if (deadline === null) {
    const tomorrow = addDaysToDate(deviceZoneConverter.toWallClock(now).date, 1);
    return [
      { label: 'In 1 hour', reminderAt: addMinutes(now, 60) },
      { label: 'Tomorrow morning', reminderAt: createInstant(tomorrow, MORNING_TIME) },
    ];
  }
  if (!isTimedDeadline(deadline)) {
    return [
      { label: 'That morning', reminderAt: createInstant(deadline, MORNING_TIME) },
      { label: 'The evening before', reminderAt: createInstant(addDaysToDate(deadline, -1), EVENING_TIME) },
    ];
  }
  const { date, time } = deviceZoneConverter.toWallClock(deadline);
  return [
    { label: 'At the deadline', reminderAt: deadline },
    ...LEAD_MINUTES.map((minutes) => ({
      label: `${formatLongDuration(minutes)} before`,
      reminderAt: addMinutes(deadline, -minutes),
    })),
    { label: '1 day before', reminderAt: createInstant(addDaysToDate(date, -1), time) },
  ];
}
