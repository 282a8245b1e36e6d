import type { Task } from '../records/task';
import { buildProject, buildRepeatRule, buildTask, TEST_USER_ID } from '../testing';
import { createTestZone } from '../testing/zones';
import { getDayLoads } from './load';
import { chooseMoveDate, getRescheduleRange, proposeReschedule, type RescheduleInput } from './reschedule';
import { selectToday } from './today';

const THURSDAY = '2027-01-14';
const zone = createTestZone('UTC');
const sharedProject = buildProject({ shared: true });

function buildDueTask(name: string, timeNeededMin: number | null, overrides: Partial<Task> = {}): Task {
  return buildTask({ name, timeNeededMin, deadline: THURSDAY, ...overrides });
}

function buildInput(openTasks: Task[]): RescheduleInput {
  const day = { today: THURSDAY, dailyCapacityMin: 360 };
  return {
    ...day,
    plan: selectToday({ ...day, openTasks, completedTasks: [], projects: [sharedProject], userId: TEST_USER_ID }, zone),
    dayLoads: getDayLoads(openTasks, getRescheduleRange(THURSDAY), zone),
    workingWeekdays: [1, 2, 3, 4, 5],
    sharedProjectIds: new Set([sharedProject.id]),
  };
}

function listMoves(openTasks: Task[]): string[] {
  return proposeReschedule(buildInput(openTasks)).map(({ task, date }) => `${task.name} ${date}`);
}

describe('proposeReschedule', () => {
  it('moves nothing on a day that is exactly full', () => {
    expect(listMoves([buildDueTask('A', 300), buildDueTask('B', 60)])).toEqual([]);
  });

  it('moves the shortest task that removes the excess', () => {
    const tasks = [buildDueTask('A', 240), buildDueTask('B', 90), buildDueTask('C', 60), buildDueTask('D', 15)];

    expect(listMoves(tasks)).toEqual(['C 2027-01-15']);
  });

  it('skips a full day and the weekend', () => {
    const tasks = [buildDueTask('A', 300), buildDueTask('B', 90), buildDueTask('C', 300, { deadline: '2027-01-15' })];

    expect(listMoves(tasks)).toEqual(['B 2027-01-18']);
  });

  it('counts its own moves against the room of a day', () => {
    const tasks = [buildDueTask('A', 300), buildDueTask('B', 250), buildDueTask('C', 350, { starred: true })];

    expect(listMoves(tasks)).toEqual(['A 2027-01-15', 'B 2027-01-18']);
  });

  it('moves a task due today before an overdue one', () => {
    const tasks = [buildDueTask('Overdue', 100, { deadline: '2027-01-12' }), buildDueTask('Due', 300)];

    expect(listMoves(tasks)).toEqual(['Due 2027-01-15']);
  });

  it.each<[string, Partial<Task>]>([
    ['starred', { starred: true }],
    ['timed', { deadline: '2027-01-14T10:00:00.000Z' }],
    ['repeating', { repeat: buildRepeatRule() }],
    ['shared', { projectId: sharedProject.id }],
  ])('never moves a %s task', (_description, overrides) => {
    expect(listMoves([buildDueTask('A', 240, overrides), buildDueTask('B', 240, overrides)])).toEqual([]);
  });

  it('leaves a task without an estimate and one that fits no day', () => {
    expect(listMoves([buildDueTask('Unestimated', null), buildDueTask('Too long', 480)])).toEqual([]);
  });
});

describe('chooseMoveDate', () => {
  it('takes the first day that has room after the other moves', () => {
    const [movedTask, task] = [buildDueTask('A', 300), buildDueTask('B', 120)] as const;

    const date = chooseMoveDate(task, [{ task: movedTask, date: '2027-01-15' }], buildInput([movedTask, task]));

    expect(date).toBe('2027-01-18');
  });

  it('takes the next working day for a task that fits no day', () => {
    const task = buildDueTask('Too long', 480);

    expect(chooseMoveDate(task, [], buildInput([task]))).toBe('2027-01-15');
  });
});
