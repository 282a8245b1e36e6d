import { buildTask } from '@daymark/domain/testing';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createJsonResponse } from '../../../dev/apiServer';
import { openMemoryDevice } from '../../testing/memoryDevices';
import type { SimulatedDevice } from '../../testing/simulatedDevice';
import { useTodayPlan } from '../today/useTodayPlan';
import {
  useRecord,
  useServerAction,
  useServerNow,
  useServerQuery,
  useTasksCompletedOn,
  useToday,
  WorkspaceContext,
} from '.';

function renderOnDevice<Result>(device: SimulatedDevice, useHook: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <WorkspaceContext value={device.workspace}>{children}</WorkspaceContext>
  );
  return renderHook(useHook, { wrapper });
}

const useAccountQuery = () => useServerQuery('account', (api) => api.GET('/account'));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('does not render the reader of a record when another record changes', async () => {
  const { device } = await openMemoryDevice();
  const [firstId, secondId] = [device.createTask('First'), device.createTask('Second')];
  const useFirstTask = jest.fn(() => useRecord('task', firstId));
  renderOnDevice(device, useFirstTask);

  act(() => device.editTask(secondId, { starred: true }));

  expect(useFirstTask).toHaveBeenCalledTimes(1);
});

it('lists the tasks completed within the local day', async () => {
  const { device, server } = await openMemoryDevice();
  const localTimes = ['2027-01-10T23:59', '2027-01-11T00:00', '2027-01-11T23:59', '2027-01-12T00:00'];
  const tasks = localTimes.map((name) => buildTask({ name, completedAt: new Date(name).toISOString() }));
  server.writeRecords(tasks.map((record) => ({ entity: 'task', record })));
  await device.sync();

  const { result } = renderOnDevice(device, () => useTasksCompletedOn('2027-01-11'));

  expect(result.current.map((task) => task.name)).toEqual(['2027-01-11T00:00', '2027-01-11T23:59']);
});

it('moves to the next date at midnight', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T23:59:30') });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-01-12');
});

it('selects Today again when the time zone changes within one date', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') });
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  const { device } = await openMemoryDevice();
  const { result } = renderOnDevice(device, useTodayPlan);
  const previousPlan = result.current.plan;
  getOffset.mockReturnValue(300);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current.plan).not.toBe(previousPlan);
});

it('reaches the end of a trial that the server ended within this minute', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T10:00:10Z') });
  const { device, server, session } = await openMemoryDevice();
  const { result } = renderOnDevice(device, useServerNow);
  jest.setSystemTime(new Date('2027-01-11T10:00:20Z'));
  server.registerUser(session.user, { trialEndsAt: '2027-01-11T10:00:20.000Z' });

  await act(() => device.sync());

  expect(result.current).toBe('2027-01-11T10:00:20.000Z');
});

it('serves the last response of a query while offline', async () => {
  const { device } = await openMemoryDevice();
  const onlineQuery = renderOnDevice(device, useAccountQuery);
  await waitFor(() => expect(onlineQuery.result.current.isLoading).toBe(false), { timeout: 20_000 });
  onlineQuery.unmount();
  device.setOnline(false);

  const { result } = renderOnDevice(device, useAccountQuery);
  await waitFor(() => expect(result.current.isLoading).toBe(false), { timeout: 20_000 });

  expect(result.current).toMatchObject({ data: { account: { plan: 'trial' } }, failure: { code: 'unreachable' } });
});

it('offers a retry after a query has waited 15 seconds', async () => {
  const { device, server } = await openMemoryDevice();
  server.setRoute('GET /account', () => new Promise(() => {}));
  jest.useFakeTimers();
  const { result } = renderOnDevice(device, useAccountQuery);

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(result.current.failure).toMatchObject({ code: 'timeout', canRetry: true });
});

it('words a refused action by its code', async () => {
  const { device, server } = await openMemoryDevice();
  server.setRoute('GET /account', () => createJsonResponse({ code: 'seats_full', message: 'seats is 10' }, 409));
  const messages = { seats_full: 'Every seat is taken.' };
  const { result } = renderOnDevice(device, () => useServerAction((api) => api.GET('/account'), messages));

  await act(() => result.current.runAction());

  expect(result.current.failure).toEqual({ code: 'seats_full', message: 'Every seat is taken.', canRetry: false });
});
