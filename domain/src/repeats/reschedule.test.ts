import { buildRepeatRule, buildTask } from '../testing';
import { createTestZone } from '../testing/zones';
import { createNextOccurrence, createReschedulePatch } from '.';

const utc = createTestZone('UTC');
const monthlyTask = buildTask({ deadline: '2027-02-01', repeat: buildRepeatRule({ freq: 'monthly' }) });
const ONLY_THIS_OCCURRENCE = { isOnlyThisOccurrence: true };

it('writes only the deadline of a task without a reminder or repeat', () => {
  expect(createReschedulePatch(buildTask({ deadline: '2027-01-11' }), '2027-01-12T10:00:00.000Z', utc)).toEqual({
    deadline: '2027-01-12T10:00:00.000Z',
    hasTime: true,
  });
});

it('moves the reminder with the deadline', () => {
  const task = buildTask({ deadline: '2027-01-11', reminderAt: '2027-01-11T09:00:00.000Z' });

  expect(createReschedulePatch(task, '2027-01-14', utc).reminderAt).toBe('2027-01-14T09:00:00.000Z');
});

it('clears the reminder and the repeat with the deadline', () => {
  const task = { ...monthlyTask, reminderAt: '2027-02-01T09:00:00.000Z' };

  expect(createReschedulePatch(task, null, utc)).toEqual({
    deadline: null,
    hasTime: false,
    reminderAt: null,
    repeat: null,
  });
});

it('keeps the series on the 1st when only this occurrence moves', () => {
  const patch = createReschedulePatch(monthlyTask, '2027-02-03', utc, ONLY_THIS_OCCURRENCE);

  expect(createNextOccurrence({ ...monthlyTask, ...patch }, utc)?.deadline).toBe('2027-03-01');
});

it('keeps the first scheduled date when the same occurrence moves twice', () => {
  const movedTask = { ...monthlyTask, ...createReschedulePatch(monthlyTask, '2027-02-03', utc, ONLY_THIS_OCCURRENCE) };

  const patch = createReschedulePatch(movedTask, '2027-02-05', utc, ONLY_THIS_OCCURRENCE);

  expect(patch.repeat?.originalDeadline).toBe('2027-02-01');
});

it('steps from the new date when the series moves', () => {
  const patch = createReschedulePatch(monthlyTask, '2027-02-03', utc);

  expect(createNextOccurrence({ ...monthlyTask, ...patch }, utc)?.deadline).toBe('2027-03-03');
});

it('moves a rule with one weekday to the weekday of the new date', () => {
  const task = buildTask({ deadline: '2027-01-11', repeat: buildRepeatRule({ weekdays: [1] }) });

  expect(createReschedulePatch(task, '2027-01-13', utc).repeat?.weekdays).toEqual([3]);
});

it('extends until to a deadline that passes it', () => {
  const task = buildTask({ deadline: '2027-01-11', repeat: buildRepeatRule({ until: '2027-01-18' }) });

  expect(createReschedulePatch(task, '2027-01-20', utc).repeat?.until).toBe('2027-01-20');
});
