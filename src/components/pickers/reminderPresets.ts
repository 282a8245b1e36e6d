import { addDaysToDate, deviceZoneConverter, isTimedDeadline, type Task } from '@daymark/domain';

import { formatLongDuration } from '../../format';

interface ReminderPreset {
  label: string;
  reminderAt: string;
}

const LEAD_MINUTES = [10, 30, 60];
export const MORNING_TIME = '09:00';
const EVENING_TIME = '18:00';

function addMinutes(instant: string, minutes: number): string {
  const date = new Date(instant);
  date.setUTCMinutes(date.getUTCMinutes() + minutes, 0, 0);
  return date.toISOString();
}

function createInstant(date: string, time: string): string {
  return deviceZoneConverter.toInstant({ date, time });
}

function listPresetsAfterNow(now: string): ReminderPreset[] {
  const tomorrow = addDaysToDate(deviceZoneConverter.toWallClock(now).date, 1);
  return [
    { label: 'In 1 hour', reminderAt: addMinutes(now, 60) },
    { label: 'Tomorrow morning', reminderAt: createInstant(tomorrow, MORNING_TIME) },
  ];
}

function listPresetsBeforeDeadline(deadline: string): ReminderPreset[] {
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

/**
 * The presets that can still fire, or those counted from `now` when none can. A repeating task keeps its past
 * presets, because they apply to the next occurrence.
 */
export function listReminderPresets(
  { deadline, repeat }: Pick<Task, 'deadline' | 'repeat'>,
  now: string,
): ReminderPreset[] {
  const deadlinePresets = deadline === null ? [] : listPresetsBeforeDeadline(deadline);
  const usablePresets = deadlinePresets.filter(({ reminderAt }) => repeat !== null || reminderAt > now);
  return usablePresets.length > 0 ? usablePresets : listPresetsAfterNow(now);
}
