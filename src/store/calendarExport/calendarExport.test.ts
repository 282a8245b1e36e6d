import { draftDeletion, draftEdit } from '@daymark/domain';
import { buildRepeatRule } from '@daymark/domain/testing';

import type { DeviceCalendar } from '../../services/calendar';
import { restartProcess, setUpFixedDate, startHeadlessDevice } from '../../testing/headlessDevice';
import { waitUntilIdle } from '../../testing/waitUntilIdle';

const NOW = '2027-01-11T09:00:00.000Z';
const ALL_DAY = { deadline: '2027-01-11', hasTime: false };

setUpFixedDate(NOW);
afterEach(() => jest.restoreAllMocks());

async function startExportingDevice() {
  const device = await startHeadlessDevice();
  await device.runtime.calendarExport.enableExport();
  return { ...device, calendar: device.services.calendar, exporter: device.runtime.calendarExport };
}

async function deleteAppCalendars(calendar: DeviceCalendar) {
  for (const calendarId of await calendar.listAppCalendarIds()) await calendar.deleteCalendar(calendarId);
}

it('follows a deadline that is set, cleared and set again, and the task’s deletion', async () => {
  const { calendar, createTask, commitChanges } = await startExportingDevice();
  const taskId = await createTask();
  const eventCounts = [calendar.listEvents().length];

  for (const draft of [
    draftEdit('task', taskId, ALL_DAY),
    draftEdit('task', taskId, { deadline: null, hasTime: false }),
    draftEdit('task', taskId, ALL_DAY),
    draftDeletion('task', taskId),
  ]) {
    await commitChanges(draft);
    eventCounts.push(calendar.listEvents().length);
  }

  expect(eventCounts).toEqual([0, 1, 0, 1, 0]);
});

it('has one event after a weekly task is completed twice and export is switched off and on', async () => {
  const { calendar, exporter, workspace, createTask, commitChanges } = await startExportingDevice();
  await createTask({ ...ALL_DAY, repeat: buildRepeatRule() });
  const completeOpenTask = () =>
    commitChanges(draftEdit('task', workspace.reader.listOpenTasks()[0].id, { completedAt: NOW }));
  await completeOpenTask();
  await completeOpenTask();

  exporter.disableExport();
  await waitUntilIdle();
  await exporter.enableExport();
  await waitUntilIdle();

  expect(calendar.listEvents()).toMatchObject([{ isAllDay: true, date: '2027-01-25' }]);
});

it('makes a timed event as long as the time needed', async () => {
  const { calendar, createTask } = await startExportingDevice();

  await createTask({ deadline: '2027-01-11T15:00:00.000Z', hasTime: true, timeNeededMin: 45 });

  expect(calendar.listEvents()).toMatchObject([
    { title: 'Call supplier', startAt: '2027-01-11T15:00:00.000Z', endAt: '2027-01-11T15:45:00.000Z' },
  ]);
});

it('stays off when the permission is denied', async () => {
  const { runtime } = await startHeadlessDevice({ calendarPermission: 'denied' });

  await runtime.calendarExport.enableExport();
  await waitUntilIdle();

  expect(runtime.calendarExport.store.getState().isEnabled).toBe(false);
});

it('removes the events when export is switched off', async () => {
  const { calendar, exporter, createTask } = await startExportingDevice();
  await createTask(ALL_DAY);

  exporter.disableExport();
  await waitUntilIdle();

  expect(calendar.listEvents()).toEqual([]);
});

it('removes the events on sign-out', async () => {
  const { calendar, sessionStore, createTask } = await startExportingDevice();
  await createTask(ALL_DAY);

  await sessionStore.signOut();

  expect(calendar.listEvents()).toEqual([]);
});

it('writes no unchanged event after a restart', async () => {
  const { services, calendar, workspace, createTask } = await startExportingDevice();
  await createTask(ALL_DAY);
  workspace.close();
  const saveEvent = jest.spyOn(calendar, 'saveEvent');

  await restartProcess(services).backgroundTask.runTask();

  expect(saveEvent).not.toHaveBeenCalled();
});

it('restores the calendar after the user deletes it', async () => {
  const { calendar, runtime, createTask } = await startExportingDevice();
  await createTask(ALL_DAY);
  await deleteAppCalendars(calendar);

  await runtime.refreshDevice();

  expect(calendar.listEvents()).toHaveLength(1);
});

it('leaves no duplicate when an event is created but its id is lost', async () => {
  const { calendar, runtime, createTask } = await startExportingDevice();
  const { saveEvent } = calendar;
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(calendar, 'saveEvent').mockImplementationOnce(async (...args) => {
    await saveEvent(...args);
    throw new Error('The process was killed');
  });
  await createTask(ALL_DAY);

  await runtime.refreshDevice();

  expect(calendar.listEvents()).toHaveLength(1);
});

describe('after another device of the same calendar account starts exporting', () => {
  async function startReplacedDevice() {
    const device = await startExportingDevice();
    await device.createTask(ALL_DAY);
    await deleteAppCalendars(device.calendar);
    return { ...device, otherCalendarId: await device.calendar.createCalendar() };
  }

  it('keeps the other device’s calendar on an update', async () => {
    const { calendar, exporter, otherCalendarId } = await startReplacedDevice();

    await exporter.updateEvents();

    expect(await calendar.listAppCalendarIds()).toEqual([otherCalendarId]);
  });

  it('keeps the other device’s calendar on sign-out', async () => {
    const { calendar, sessionStore, otherCalendarId } = await startReplacedDevice();

    await sessionStore.signOut();

    expect(await calendar.listAppCalendarIds()).toEqual([otherCalendarId]);
  });

  it('exports again when it is switched off and on', async () => {
    const { calendar, exporter } = await startReplacedDevice();
    exporter.disableExport();
    await waitUntilIdle();

    await exporter.enableExport();
    await waitUntilIdle();

    expect(calendar.listEvents()).toHaveLength(1);
  });
});
