import {
  deviceZoneConverter,
  getDeadlineDate,
  getIsoWeekday,
  getUpcomingWeekdayDate,
  type RepeatRule,
  repeatRuleSchema,
  type Task,
} from '@daymark/domain';
import type { FormikErrors } from 'formik';

import { formatDate } from '../../format';
import { createValidator } from '../form/createValidator';

export interface RepeatFormValues extends Pick<RepeatRule, 'freq' | 'until' | 'timeZone'> {
  interval: string;
  weekdays: number[];
  recurrenceMode: NonNullable<RepeatRule['recurrenceMode']>;
}

export type RepeatSubject = Pick<Task, 'deadline' | 'repeat'>;

/** The date that the series steps from. A task without a deadline starts `today`. */
export function getSeriesDate({ deadline, repeat }: RepeatSubject, today: string): string {
  return getDeadlineDate(repeat?.originalDeadline ?? deadline ?? today, deviceZoneConverter);
}

export function createRepeatFormValues(task: RepeatSubject, today: string, deviceTimeZone: string): RepeatFormValues {
  const { repeat } = task;
  return {
    freq: repeat?.freq ?? 'weekly',
    interval: String(repeat?.interval ?? 1),
    weekdays: repeat?.weekdays ?? [getIsoWeekday(getSeriesDate(task, today))],
    until: repeat?.until ?? null,
    recurrenceMode: repeat?.recurrenceMode ?? 'schedule',
    timeZone: repeat?.timeZone ?? deviceTimeZone,
  };
}

export function hasWeekdayChoice({ freq, recurrenceMode }: RepeatFormValues): boolean {
  return freq === 'weekly' && recurrenceMode === 'schedule';
}

/** The rule that `values` describe, and the deadline that a repeat requires. */
export function createRepeatSelection(values: RepeatFormValues, task: RepeatSubject, today: string) {
  const weekdays = hasWeekdayChoice(values) ? values.weekdays : null;
  const firstDate = weekdays?.map((weekday) => getUpcomingWeekdayDate(today, weekday)).sort()[0] ?? today;
  const repeat: RepeatRule = { ...task.repeat, ...values, interval: Number(values.interval), weekdays };
  return { deadline: task.deadline ?? firstDate, repeat };
}

const validateRule = createValidator(repeatRuleSchema);

export function validateRepeatForm(
  values: RepeatFormValues,
  task: RepeatSubject,
  today: string,
): FormikErrors<RepeatFormValues> {
  const selection = createRepeatSelection(values, task, today);
  const seriesDate = getSeriesDate(selection, today);
  const errors = validateRule(selection.repeat);
  if (values.until === null || values.until >= seriesDate) return errors;
  return { ...errors, until: `Choose ${formatDate(seriesDate, 'long')} or later.` };
}
