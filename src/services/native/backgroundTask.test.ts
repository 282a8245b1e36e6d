import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function runDefinedTask() {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];
  return executeTask({ data: undefined, error: null, executionInfo: { eventId: 'event-1', taskName } });
}

it('registers the task that it defined, with the interval in minutes', () => {
  backgroundTask.setHandler(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.calls[0][0], { minimumInterval: 15 });
});

it('reports success when the handler resolves', async () => {
  backgroundTask.setHandler(async () => {});

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when the handler rejects', async () => {
  backgroundTask.setHandler(() => Promise.reject(new Error('The keychain is locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
