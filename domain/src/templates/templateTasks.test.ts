import { deviceZoneConverter as zone } from '../dates/zoneConverter';
import type { Task } from '../records/task';
import { templateTaskSchema } from '../records/template';
import { getSuccessorId } from '../sync/successor';
import { buildRepeatRule, buildTask } from '../testing';
import { createTemplateTasks, expandTemplateTasks } from './templateTasks';

function listOffsets(tasks: Task[]) {
  return createTemplateTasks(tasks, () => [], zone).map(({ name, offsetDays }) => [name, offsetDays]);
}

describe('createTemplateTasks', () => {
  it('counts offsets from the earliest deadline and lists undated tasks last', () => {
    const tasks = [
      buildTask({ name: 'Retrospective' }),
      buildTask({ name: 'Launch', deadline: '2027-02-01' }),
      buildTask({ name: 'Kick-off', deadline: '2027-01-11', completedAt: '2027-01-11T12:00:00.000Z' }),
    ];

    expect(listOffsets(tasks)).toEqual([
      ['Kick-off', 0],
      ['Launch', 21],
      ['Retrospective', null],
    ]);
  });

  it('uses the local date of a timed deadline', () => {
    const tasks = [
      buildTask({ name: 'Late', deadline: zone.toInstant({ date: '2027-01-11', time: '23:30' }) }),
      buildTask({ name: 'Early', deadline: zone.toInstant({ date: '2027-01-12', time: '00:30' }) }),
    ];

    expect(listOffsets(tasks)).toEqual([
      ['Late', 0],
      ['Early', 1],
    ]);
  });

  it('ignores deleted tasks', () => {
    const tasks = [
      buildTask({ deadline: '2027-01-01', deleted: true }),
      buildTask({ name: 'Launch', deadline: '2027-02-01' }),
    ];

    expect(listOffsets(tasks)).toEqual([['Launch', 0]]);
  });

  it('includes a repeating task once', () => {
    const completed = buildTask({
      name: 'Check-in',
      deadline: '2027-01-04',
      repeat: buildRepeatRule(),
      completedAt: '2027-01-04T12:00:00.000Z',
    });
    const successor = { ...completed, id: getSuccessorId(completed.id), deadline: '2027-01-11', completedAt: null };

    expect(listOffsets([completed, successor])).toEqual([['Check-in', 0]]);
  });

  it('clamps an offset to the limit', () => {
    const tasks = [buildTask({ deadline: '2027-01-11' }), buildTask({ name: 'Renew lease', deadline: '2057-01-11' })];

    expect(listOffsets(tasks)[1]).toEqual(['Renew lease', 3650]);
  });

  it('copies the note, time needed, categories and checklist', () => {
    const task = buildTask({ name: 'Pack', note: 'Hand luggage', timeNeededMin: 30, categoryIds: ['errands'] });

    expect(createTemplateTasks([task], () => ['Passport', 'Charger'], zone)).toEqual([
      {
        name: 'Pack',
        note: 'Hand luggage',
        offsetDays: null,
        timeNeededMin: 30,
        categoryIds: ['errands'],
        checklistItemNames: ['Passport', 'Charger'],
      },
    ]);
  });
});

describe('expandTemplateTasks', () => {
  it('adds each offset to the start date, across a month end and a DST change', () => {
    const tasks = [null, 30, 0].map((offsetDays) => templateTaskSchema.parse({ name: 'Step', offsetDays }));

    const deadlines = expandTemplateTasks(tasks, '2027-02-27').map((task) => task.deadline);

    expect(deadlines).toEqual(['2027-02-27', '2027-03-29', null]);
  });
});
