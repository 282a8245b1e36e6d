import { buildProject, buildTask, TEST_USER_ID } from '../testing';
import { getDefaultReminderAt, getReminderNotificationId, getReminderRecipientIds } from './reminderRules';

const REMINDER_AT = '2027-01-11T09:30:00.000Z';

describe('getReminderRecipientIds', () => {
  const project = buildProject({ memberIds: ['ada', 'ben', 'cleo'] });
  const task = buildTask({ projectId: project.id, reminderAt: REMINDER_AT, reminderOwnerId: 'ada', assigneeId: 'ben' });

  it('returns the user who set the reminder and the assignee', () => {
    expect(getReminderRecipientIds(task, project)).toEqual(['ada', 'ben']);
  });

  it('returns a user with both roles once', () => {
    expect(getReminderRecipientIds({ ...task, assigneeId: 'ada' }, project)).toEqual(['ada']);
  });

  it('omits a member who was removed from the project', () => {
    expect(getReminderRecipientIds(task, { ...project, memberIds: ['ada', 'cleo'] })).toEqual(['ada']);
  });

  it('returns the owner of an Inbox task', () => {
    expect(getReminderRecipientIds(buildTask({ reminderAt: REMINDER_AT }), null)).toEqual([TEST_USER_ID]);
  });

  it.each([{ completedAt: REMINDER_AT }, { deleted: true }, { reminderAt: null }])(
    'returns nobody for a task with %j',
    (overrides) => {
      expect(getReminderRecipientIds({ ...task, ...overrides }, project)).toEqual([]);
    },
  );

  it.each([{ deleted: true }, { status: 'archived' as const }])('returns nobody in a project with %j', (overrides) => {
    expect(getReminderRecipientIds(task, { ...project, ...overrides })).toEqual([]);
  });
});

describe('getReminderNotificationId', () => {
  it('identifies the task and the time', () => {
    expect(getReminderNotificationId({ id: 'task-1', reminderAt: REMINDER_AT })).toBe(
      'reminder:task-1:2027-01-11T09:30:00.000Z',
    );
  });
});

describe('getDefaultReminderAt', () => {
  const deadline = '2027-01-12T15:00:00.000Z';
  const options = { isDefaultReminderEnabled: true, now: '2027-01-11T10:00:00.000Z' };

  it('reminds at a timed deadline', () => {
    expect(getDefaultReminderAt(deadline, options)).toBe('2027-01-12T15:00:00.000Z');
  });

  it('reminds when an all-day deadline gains a time', () => {
    const previousTask = { deadline: '2027-01-12', reminderAt: null };

    expect(getDefaultReminderAt(deadline, { ...options, previousTask })).toBe('2027-01-12T15:00:00.000Z');
  });

  it.each(['2027-01-12', '2027-01-11T09:00:00.000Z', null])('sets none for the deadline %s', (otherDeadline) => {
    expect(getDefaultReminderAt(otherDeadline, options)).toBeNull();
  });

  it('sets none when the setting is off', () => {
    expect(getDefaultReminderAt(deadline, { ...options, isDefaultReminderEnabled: false })).toBeNull();
  });

  it('does not restore a reminder that the user removed', () => {
    const previousTask = { deadline: '2027-01-12T09:00:00.000Z', reminderAt: null };

    expect(getDefaultReminderAt(deadline, { ...options, previousTask })).toBeNull();
  });
});
