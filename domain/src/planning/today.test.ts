import type { Task } from '../records/task';
import { buildProject, buildRepeatRule, buildTask, TEST_USER_ID } from '../testing';
import { createTestZone } from '../testing/zones';
import { getDayLoads } from './load';
import { selectTasksWithin, selectToday, type TodayInput } from './today';

const OTHER_USER_ID = '00000000-0000-4000-8000-000000000009';

function selectPlan(openTasks: Task[], overrides: Partial<TodayInput> = {}, timeZone = 'UTC') {
  const input = { today: '2027-01-11', userId: TEST_USER_ID, projects: [], completedTasks: [], dailyCapacityMin: 360 };
  return selectToday({ ...input, openTasks, ...overrides }, createTestZone(timeZone));
}

const listNames = (tasks: Task[]) => tasks.map((task) => task.name);

describe('selectToday', () => {
  it('keeps the manual order of otherwise equal tasks', () => {
    const plan = selectPlan([
      buildTask({ name: 'Second step', deadline: '2027-01-11', sortKey: 'a1' }),
      buildTask({ name: 'First step', deadline: '2027-01-11', sortKey: 'a0' }),
    ]);

    expect(listNames(plan.tasks)).toEqual(['First step', 'Second step']);
  });

  it('puts each task in one section and omits later ones', () => {
    const plan = selectPlan([
      buildTask({ name: 'Late', deadline: '2027-01-10', starred: true }),
      buildTask({ name: 'Due', deadline: '2027-01-11' }),
      buildTask({ name: 'Starred', deadline: '2027-01-29', starred: true }),
      buildTask({ name: 'Later', deadline: '2027-01-12' }),
      buildTask({ name: 'Undated' }),
    ]);

    expect([plan.overdue, plan.dueToday, plan.starred].map(listNames)).toEqual([['Late'], ['Due'], ['Starred']]);
  });

  it.each(['Europe/Moscow', 'America/Los_Angeles'])('keeps an all-day 8 June on 8 June in %s', (timeZone) => {
    const plan = selectPlan([buildTask({ deadline: '2027-06-08' })], { today: '2027-06-08' }, timeZone);

    expect(plan.dueToday).toHaveLength(1);
  });

  it('omits an all-day 20 July at 20:00 on 19 July in New York', () => {
    const today = createTestZone('America/New_York').toWallClock('2027-07-20T00:00:00.000Z').date;

    const plan = selectPlan([buildTask({ deadline: '2027-07-20' })], { today }, 'America/New_York');

    expect(plan.tasks).toEqual([]);
  });

  it('divides timed tasks at local midnight', () => {
    const tasks = [
      buildTask({ name: 'Yesterday 23:59', deadline: '2027-01-11T04:59:00.000Z' }),
      buildTask({ name: 'Today 00:00', deadline: '2027-01-11T05:00:00.000Z' }),
      buildTask({ name: 'Today 23:59', deadline: '2027-01-12T04:59:00.000Z' }),
      buildTask({ name: 'Tomorrow 00:00', deadline: '2027-01-12T05:00:00.000Z' }),
    ];

    const plan = selectPlan(tasks, {}, 'America/New_York');

    expect([plan.overdue, plan.dueToday].map(listNames)).toEqual([['Yesterday 23:59'], ['Today 00:00', 'Today 23:59']]);
  });

  it('orders by deadline, timed before all-day, then by time needed', () => {
    const plan = selectPlan([
      buildTask({ name: 'No deadline', starred: true, timeNeededMin: 5 }),
      buildTask({ name: 'No estimate', deadline: '2027-01-11' }),
      buildTask({ name: 'Long', deadline: '2027-01-11', timeNeededMin: 120 }),
      buildTask({ name: 'Short', deadline: '2027-01-11', timeNeededMin: 15 }),
      buildTask({ name: 'Timed', deadline: '2027-01-11T22:00:00.000Z', timeNeededMin: 480 }),
      buildTask({ name: 'Overdue', deadline: '2027-01-08' }),
    ]);

    expect(listNames(plan.tasks)).toEqual(['Overdue', 'Timed', 'Short', 'Long', 'No estimate', 'No deadline']);
  });

  it('omits the tasks of an archived project', () => {
    const project = buildProject({ status: 'archived' });

    const plan = selectPlan([buildTask({ projectId: project.id, starred: true })], { projects: [project] });

    expect(plan.tasks).toEqual([]);
  });

  describe('in a shared project', () => {
    const project = buildProject({ shared: true });
    const fields = { projectId: project.id, starred: true };
    const tasks = [
      buildTask({ ...fields, name: 'Assigned to me', createdById: OTHER_USER_ID, assigneeId: TEST_USER_ID }),
      buildTask({ ...fields, name: 'Created by me' }),
      buildTask({ ...fields, name: 'Delegated', assigneeId: OTHER_USER_ID }),
      buildTask({ ...fields, name: 'Created by another', createdById: OTHER_USER_ID }),
    ];

    it('takes only the tasks of the user', () => {
      const plan = selectPlan(tasks, { projects: [project] });

      expect(listNames(plan.tasks).sort()).toEqual(['Assigned to me', 'Created by me']);
    });

    it('takes every task with includesEveryone', () => {
      expect(selectPlan(tasks, { projects: [project], includesEveryone: true }).tasks).toHaveLength(4);
    });
  });

  it('subtracts open time and the time that the user completed from the capacity', () => {
    const openTasks = [buildTask({ starred: true, timeNeededMin: 230 }), buildTask({ starred: true })];
    const completedTasks = [
      buildTask({ timeNeededMin: 45, completedById: TEST_USER_ID }),
      buildTask({ timeNeededMin: 60, completedById: OTHER_USER_ID }),
    ];

    const plan = selectPlan(openTasks, { completedTasks });

    expect(plan).toMatchObject({ remainingMin: 230, completedMin: 45, freeMin: 85, unestimatedCount: 1 });
  });
});

describe('selectTasksWithin', () => {
  it('keeps the estimated tasks up to the limit', () => {
    const tasks = [15, 30, 31, null].map((timeNeededMin) => buildTask({ timeNeededMin }));

    expect(selectTasksWithin(tasks, 30).map((task) => task.timeNeededMin)).toEqual([15, 30]);
  });
});

describe('getDayLoads', () => {
  const range = { today: '2027-01-11', startDate: '2027-01-12', endDate: '2027-01-12' };

  it('adds a timed task to its local date', () => {
    const tasks = [
      buildTask({ deadline: '2027-01-12', timeNeededMin: 30 }),
      buildTask({ deadline: '2027-01-11T20:00:00.000Z', timeNeededMin: 60 }),
      buildTask({ timeNeededMin: 15 }),
    ];

    expect([...getDayLoads(tasks, range, createTestZone('Asia/Tokyo'))]).toEqual([['2027-01-12', 90]]);
  });

  it('counts a future occurrence of a repeating task', () => {
    const task = buildTask({ deadline: '2027-01-11', timeNeededMin: 45, repeat: buildRepeatRule({ freq: 'daily' }) });

    expect([...getDayLoads([task], range, createTestZone('UTC'))]).toEqual([['2027-01-12', 45]]);
  });
});
