import { isTimedDeadline, type Task } from '@daymark/domain';

import type { CalendarEvent } from '../../services/calendar';
import { createTaskLink } from '../capture/links';

const DEFAULT_DURATION_MIN = 30;

export function createCalendarEvent({ id, name, timeNeededMin }: Task, deadline: string): CalendarEvent {
  const details = { title: name, notes: `Open in Daymark: ${createTaskLink(id)}` };
  if (!isTimedDeadline(deadline)) return { ...details, isAllDay: true, date: deadline };
  const endAt = new Date(Date.parse(deadline) + (timeNeededMin ?? DEFAULT_DURATION_MIN) * 60_000).toISOString();
  return { ...details, isAllDay: false, startAt: deadline, endAt };
}
