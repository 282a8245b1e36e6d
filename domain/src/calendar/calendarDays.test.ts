import fc from 'fast-check';

import { addDaysToDate } from '../dates/calendarDate';
import { deviceZoneConverter as zone } from '../dates/zoneConverter';
import type { Task } from '../records/task';
import { createNextOccurrence } from '../repeats/nextOccurrence';
import { buildRepeatRule, buildTask } from '../testing';
import { selectCalendarDays } from './calendarDays';

const TODAY = '2027-01-11';

function selectWeek(tasks: Task[], startDate = TODAY, today = TODAY) {
  return selectCalendarDays(tasks, { startDate, endDate: addDaysToDate(startDate, 6), today }, zone);
}

function listPreviewDates(task: Task, startDate?: string, today?: string) {
  return selectWeek([task], startDate, today)
    .filter((day) => day.entries.some((entry) => entry.isPreview))
    .map((day) => day.date);
}

describe('selectCalendarDays', () => {
  it('sums the time needed of each day', () => {
    const tasks = [
      buildTask({ deadline: '2027-01-11', timeNeededMin: 60 }),
      buildTask({ deadline: '2027-01-11', timeNeededMin: 30 }),
      buildTask({ deadline: '2027-01-13', timeNeededMin: 420 }),
      buildTask({ deadline: '2027-01-18', timeNeededMin: 15 }),
      buildTask({ timeNeededMin: 15 }),
    ];

    expect(selectWeek(tasks).map((day) => day.plannedMin)).toEqual([90, 0, 420, 0, 0, 0, 0]);
  });

  it('assigns timed deadlines at the edges of the week by their local date', () => {
    const tasks = [
      { date: '2027-01-10', time: '23:59' },
      { date: '2027-01-11', time: '00:00' },
      { date: '2027-01-17', time: '23:59' },
      { date: '2027-01-18', time: '00:00' },
    ].map((wallClock) => buildTask({ deadline: zone.toInstant(wallClock) }));

    expect(selectWeek(tasks).map((day) => day.entries.length)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it('orders a day by time, then all-day tasks by time needed', () => {
    const tasks = [
      buildTask({ name: 'No estimate', deadline: TODAY }),
      buildTask({ name: 'Short', deadline: TODAY, timeNeededMin: 5 }),
      buildTask({ name: 'Afternoon', deadline: zone.toInstant({ date: TODAY, time: '14:30' }) }),
      buildTask({ name: 'Morning', deadline: zone.toInstant({ date: TODAY, time: '10:00' }) }),
    ];

    const names = selectWeek(tasks)[0]?.entries.map((entry) => entry.task.name);

    expect(names).toEqual(['Morning', 'Afternoon', 'Short', 'No estimate']);
  });
});

describe('repeat previews', () => {
  it('count towards the load of their day', () => {
    const task = buildTask({ deadline: TODAY, timeNeededMin: 30, repeat: buildRepeatRule({ weekdays: [1, 3, 5] }) });

    expect(selectWeek([task]).map((day) => day.plannedMin)).toEqual([30, 0, 30, 0, 30, 0, 0]);
  });

  it('stop at until', () => {
    const task = buildTask({ deadline: TODAY, repeat: buildRepeatRule({ freq: 'daily', until: '2027-01-13' }) });

    expect(listPreviewDates(task)).toEqual(['2027-01-12', '2027-01-13']);
  });

  it('never appear before today', () => {
    const task = buildTask({ deadline: '2026-12-01', repeat: buildRepeatRule({ freq: 'daily' }) });

    expect(listPreviewDates(task, '2027-01-11', '2027-01-16')).toEqual(['2027-01-16', '2027-01-17']);
  });

  it('keep the wall-clock time after a DST change', () => {
    const task = buildTask({ deadline: zone.toInstant({ date: TODAY, time: '09:00' }), repeat: buildRepeatRule() });

    expect(selectWeek([task], '2027-06-07')[0]?.entries).toMatchObject([{ time: '09:00', isPreview: true }]);
  });

  it('follow the schedule when only this occurrence was moved', () => {
    const task = buildTask({ deadline: '2027-01-13', repeat: buildRepeatRule({ originalDeadline: TODAY }) });

    expect(listPreviewDates(task, '2027-01-18')).toEqual(['2027-01-18']);
  });

  it('count from today for an overdue task that repeats from completion', () => {
    const repeat = buildRepeatRule({ freq: 'daily', interval: 3, recurrenceMode: 'completion' });

    expect(listPreviewDates(buildTask({ deadline: '2027-01-04', repeat }))).toEqual(['2027-01-14', '2027-01-17']);
  });

  it('equal the occurrences that successive completions create', () => {
    const ruleArbitrary = fc.record({
      freq: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
      interval: fc.integer({ min: 1, max: 4 }),
      weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
    });

    fc.assert(
      fc.property(ruleArbitrary, fc.nat(60), fc.nat(500), (rule, deadlineOffset, weekOffset) => {
        const task = buildTask({ deadline: addDaysToDate(TODAY, deadlineOffset), repeat: buildRepeatRule(rule) });
        const startDate = addDaysToDate(TODAY, weekOffset);
        const expectedDates: string[] = [];
        let occurrence = createNextOccurrence(task, zone);
        while (occurrence && occurrence.deadline <= addDaysToDate(startDate, 6)) {
          if (occurrence.deadline >= startDate) expectedDates.push(occurrence.deadline);
          occurrence = createNextOccurrence({ ...occurrence, completedAt: null }, zone);
        }

        expect(listPreviewDates(task, startDate)).toEqual(expectedDates);
      }),
      { seed: 20270111, numRuns: 300 },
    );
  });
});
