import { draftCreation, draftDeletion, draftEdit } from '@daymark/domain';
import { buildProject, buildRepeatRule, buildTask } from '@daymark/domain/testing';
import { v4 as createUuid } from 'uuid';

import type { TestServices } from '../../../dev/testServices';
import { restartProcess, setUpFixedDate, startHeadlessDevice } from '../../testing/headlessDevice';
import { waitUntilIdle } from '../../testing/waitUntilIdle';
import { getSessionStore } from '../session/sessionStore';

const NOW = '2027-01-11T09:00:00.000Z';
const REMINDER_AT = '2027-01-11T09:30:00.000Z';

setUpFixedDate(NOW);

const startDevice = () => startHeadlessDevice({ notificationPermission: 'granted' });
const getCenter = ({ notifications }: TestServices) => notifications.center.getState();
const listTriggerTimes = (services: TestServices) => getCenter(services).scheduled.map(({ triggerAt }) => triggerAt);

function advanceTo(services: TestServices, now: string) {
  jest.setSystemTime(new Date(now));
  services.notifications.deliverDueNotifications();
}

function createPush(taskId: string) {
  const notificationId = `reminder:${taskId}:${REMINDER_AT}`;
  return { kind: 'reminder' as const, taskId, notificationId, title: 'Call supplier', body: '' };
}

describe('scheduling', () => {
  it('notifies at the reminder time', async () => {
    const { services, createTask } = await startDevice();
    await createTask({ reminderAt: REMINDER_AT, timeNeededMin: 15 });

    advanceTo(services, REMINDER_AT);

    expect(getCenter(services).delivered).toMatchObject([{ title: 'Call supplier', body: '15\u00A0min · Inbox' }]);
  });

  it('schedules a reminder again after the time zone changes', async () => {
    const { services, createTask } = await startDevice();
    await createTask({ reminderAt: REMINDER_AT });
    const scheduleNotification = jest.spyOn(services.notifications, 'scheduleNotification');
    jest.spyOn(services, 'getLocale').mockReturnValue({ ...services.getLocale(), timeZone: 'Antarctica/Troll' });

    await services.backgroundTask.runTask();

    expect(scheduleNotification.mock.calls).toMatchObject([[{ triggerAt: REMINDER_AT }]]);
  });

  it('cancels the reminder of a deleted task', async () => {
    const { services, createTask, commitChanges } = await startDevice();
    const taskId = await createTask({ reminderAt: REMINDER_AT });

    await commitChanges(draftDeletion('task', taskId));

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('shows the new name of a renamed task', async () => {
    const { services, createTask, commitChanges } = await startDevice();
    const taskId = await createTask({ reminderAt: REMINDER_AT });

    await commitChanges(draftEdit('task', taskId, { name: 'Call Rosa' }));

    expect(getCenter(services).scheduled).toMatchObject([{ title: 'Call Rosa' }]);
  });

  it('does not notify when a background sync learns that another device completed the task', async () => {
    const { server, services, workspace, userId, createTask } = await startDevice();
    const taskId = await createTask({ reminderAt: REMINDER_AT });
    await workspace.requestSync();
    server.applyDrafts(userId, [draftEdit('task', taskId, { completedAt: NOW })]);

    await services.backgroundTask.runTask();
    advanceTo(services, REMINDER_AT);

    expect(getCenter(services).delivered).toEqual([]);
  });

  it('moves a weekly reminder to the next week when the task is completed a day early', async () => {
    const { services, createTask, commitChanges } = await startDevice();
    const deadline = { deadline: '2027-01-12T10:00:00.000Z', hasTime: true };
    const taskId = await createTask({ ...deadline, reminderAt: '2027-01-12T09:30:00.000Z', repeat: buildRepeatRule() });

    await commitChanges(draftEdit('task', taskId, { completedAt: NOW }));

    expect(listTriggerTimes(services)).toEqual(['2027-01-19T09:30:00.000Z']);
  });

  it('keeps a due reminder that the system has not delivered yet', async () => {
    const { services, runtime, createTask } = await startDevice();
    await createTask({ reminderAt: REMINDER_AT });
    jest.setSystemTime(new Date('2027-01-11T09:31:00.000Z'));

    await runtime.refreshDevice();

    expect(listTriggerTimes(services)).toEqual([REMINDER_AT]);
  });

  it('schedules once a denied permission is granted', async () => {
    const { services, runtime, createTask } = await startHeadlessDevice({ notificationPermission: 'denied' });
    await createTask({ reminderAt: REMINDER_AT });
    services.settings.setState({ notificationPermission: 'granted' });

    await runtime.refreshDevice();

    expect(listTriggerTimes(services)).toEqual([REMINDER_AT]);
  });

  it('stops reminding a member who is removed from a project', async () => {
    const { server, services, workspace, userId } = await startDevice();
    const project = buildProject({ shared: true, memberIds: [createUuid(), userId] });
    const task = buildTask({ projectId: project.id, assigneeId: userId, reminderAt: REMINDER_AT });
    server.writeRecords([
      { entity: 'project', record: project },
      { entity: 'task', record: task },
    ]);
    await services.backgroundTask.runTask();
    expect(listTriggerTimes(services)).toEqual([REMINDER_AT]);

    server.writeRecords([{ entity: 'project', record: { ...project, memberIds: project.memberIds.slice(0, 1) } }]);
    await services.backgroundTask.runTask();

    expect(listTriggerTimes(services)).toEqual([]);
    expect(workspace.reader.getRecord('project', project.id)).toBeUndefined();
  });

  it('removes scheduled and displayed notifications on sign-out', async () => {
    const { services, sessionStore, createTask } = await startDevice();
    await createTask({ reminderAt: REMINDER_AT });
    await services.notifications.displayNotification({ id: 'c', kind: 'update', taskId: 't', title: 'Rosa', body: '' });

    await sessionStore.signOut();

    expect(getCenter(services)).toMatchObject({ scheduled: [], displayed: [] });
  });
});

describe.each([
  { limit: 50, lastTime: '2027-01-11T09:50:00.000Z', refilledTime: '2027-01-11T10:00:00.000Z' },
  { limit: 64, lastTime: '2027-01-11T10:04:00.000Z', refilledTime: '2027-01-11T10:14:00.000Z' },
])('100 reminders with a system limit of $limit', ({ limit, lastTime, refilledTime }) => {
  async function startFullDevice() {
    const device = await startDevice();
    device.services.notifications.maxScheduledCount = limit;
    const drafts = Array.from({ length: 100 }, (_, index) => {
      const reminderAt = new Date(Date.parse(NOW) + (100 - index) * 60_000).toISOString();
      return draftCreation('task', createUuid(), { name: `Task ${index}`, reminderAt });
    });
    await device.commitChanges(...drafts);
    return device;
  }

  it('schedules the nearest', async () => {
    const { services } = await startFullDevice();

    expect(listTriggerTimes(services)).toHaveLength(limit);
    expect(listTriggerTimes(services).sort().at(-1)).toBe(lastTime);
  });

  it('refills on a sync', async () => {
    const { services } = await startFullDevice();
    advanceTo(services, '2027-01-11T09:10:00.000Z');

    await services.backgroundTask.runTask();

    expect(listTriggerTimes(services).sort().at(-1)).toBe(refilledTime);
  });

  it('refills on launch', async () => {
    const { services, workspace } = await startFullDevice();
    workspace.close();
    advanceTo(services, '2027-01-11T09:10:00.000Z');

    await getSessionStore(restartProcess(services)).restoreSession();
    await waitUntilIdle();

    expect(listTriggerTimes(services).sort().at(-1)).toBe(refilledTime);
  });
});

describe('push', () => {
  it('gives one notification when the push follows a local reminder that was dismissed', async () => {
    const { services, runtime, workspace, createTask } = await startDevice();
    const push = createPush(await createTask({ reminderAt: REMINDER_AT }));
    advanceTo(services, REMINDER_AT);
    services.notifications.dismissNotification(push.notificationId);

    await runtime.reminders.receivePush(workspace, push);

    expect(getCenter(services).delivered).toHaveLength(1);
  });

  it('gives one notification when the push precedes the local reminder', async () => {
    const { services, runtime, workspace, createTask } = await startDevice();
    const push = createPush(await createTask({ reminderAt: REMINDER_AT }));

    await runtime.reminders.receivePush(workspace, push);
    advanceTo(services, REMINDER_AT);

    expect(getCenter(services).delivered).toHaveLength(1);
  });

  it('displays a reminder that this device had not synced, once', async () => {
    const { server, services, runtime, workspace, userId } = await startDevice();
    const taskId = createUuid();
    server.applyDrafts(userId, [draftCreation('task', taskId, { name: 'Call supplier', reminderAt: REMINDER_AT })]);
    advanceTo(services, REMINDER_AT);

    await runtime.reminders.receivePush(workspace, createPush(taskId));
    await runtime.reminders.receivePush(workspace, createPush(taskId));

    expect(getCenter(services).delivered).toHaveLength(1);
  });

  it('drops the push of a task that was completed offline', async () => {
    const { services, runtime, workspace, createTask, commitChanges } = await startDevice();
    const taskId = await createTask({ reminderAt: REMINDER_AT });
    services.settings.setState({ isOnline: false });
    await commitChanges(draftEdit('task', taskId, { completedAt: NOW }));

    await runtime.reminders.receivePush(workspace, createPush(taskId));

    expect(getCenter(services).delivered).toEqual([]);
  });

  it('displays a comment without reminder actions', async () => {
    const { services, runtime, workspace } = await startDevice();

    await runtime.reminders.receivePush(workspace, { ...createPush(createUuid()), kind: 'comment' });

    expect(getCenter(services).displayed).toMatchObject([{ kind: 'update' }]);
  });
});

describe('actions', () => {
  async function startNotifiedDevice() {
    const device = await startDevice();
    const taskId = await device.createTask({ reminderAt: REMINDER_AT });
    advanceTo(device.services, REMINDER_AT);
    return { ...device, taskId, notification: getCenter(device.services).displayed[0] };
  }

  it('completes the task on Done, also when the app was closed', async () => {
    const { server, services, workspace, taskId, notification } = await startNotifiedDevice();
    workspace.close();

    await restartProcess(services).notifications.pressNotification(notification, 'complete');

    expect(server.records.getRecord('task', taskId)?.completedAt).toBe(REMINDER_AT);
  });

  it('notifies again 15 minutes after Snooze', async () => {
    const { services, notification } = await startNotifiedDevice();

    await services.notifications.pressNotification(notification, 'snooze');

    expect(listTriggerTimes(services)).toEqual(['2027-01-11T09:45:00.000Z']);
  });

  it('leaves the task’s own reminder time on Snooze', async () => {
    const { services, workspace, taskId, notification } = await startNotifiedDevice();

    await services.notifications.pressNotification(notification, 'snooze');

    expect(workspace.reader.getRecord('task', taskId)?.reminderAt).toBe(REMINDER_AT);
  });

  it('removes a displayed reminder when its task is completed in the app', async () => {
    const { services, taskId, commitChanges } = await startNotifiedDevice();

    await commitChanges(draftEdit('task', taskId, { completedAt: REMINDER_AT }));

    expect(getCenter(services).displayed).toEqual([]);
  });
});
