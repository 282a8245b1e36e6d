import { TEST_USER_ID } from '@daymark/domain/testing';

import { createMemoryApiServer } from '../../dev/apiServer';
import { UserDatabase } from '../db/userDatabase';
import { openMemoryDevice } from '../testing/memoryDevices';
import type { SimulatedDevice } from '../testing/simulatedDevice';
import { getClientIdKey } from './clientIdentity';

type PushAnswer = (changeCount: number) => Response | Promise<Response> | undefined;

/** Records each push that has changes, and lets `answerPush` answer in place of the server. */
function observePushes(device: SimulatedDevice, answerPush: PushAnswer = () => undefined) {
  const pushes: { timeMs: number; clientId: string; changeCount: number; byteCount: number }[] = [];
  const startMs = Date.now();
  device.interceptRequest = async (request, forward) => {
    if (request.method !== 'POST') return forward(request);
    const text = await request.clone().text();
    const { clientId, changes } = JSON.parse(text);
    if (changes.length === 0) return forward(request);
    const byteCount = Buffer.byteLength(text);
    pushes.push({ timeMs: Date.now() - startMs, clientId, changeCount: changes.length, byteCount });
    return answerPush(changes.length) ?? forward(request);
  };
  return pushes;
}

function createErrorResponse(status: number, headers?: Record<string, string>): Response {
  return new Response(null, { status, headers });
}

function createTasks(device: SimulatedDevice, count: number, note = ''): void {
  for (let index = 0; index < count; index += 1) device.createTask(`Task ${index}`, { note });
}

async function openLiveDevice() {
  const context = await openMemoryDevice();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  context.device.workspace.setForeground(true);
  await jest.advanceTimersByTimeAsync(1);
  return context;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('batches', () => {
  it('hold at most 500 changes', async () => {
    const { device } = await openMemoryDevice();
    const pushes = observePushes(device);
    createTasks(device, 501);

    await device.sync();

    expect(pushes.map((push) => push.changeCount)).toEqual([500, 1]);
  });

  it('hold at most 2 MB', async () => {
    const { device, listServerTaskNames } = await openMemoryDevice();
    const pushes = observePushes(device);
    createTasks(device, 40, '語'.repeat(20_000));

    await device.sync();

    expect(Math.max(...pushes.map((push) => push.byteCount))).toBeLessThanOrEqual(2_000_000);
    expect(listServerTaskNames()).toHaveLength(40);
  });

  it('halve after a 413', async () => {
    const { device } = await openMemoryDevice();
    const pushes = observePushes(device, (changeCount) => (changeCount > 2 ? createErrorResponse(413) : undefined));
    createTasks(device, 8);

    await device.sync();

    expect(pushes.map((push) => push.changeCount)).toEqual([8, 4, 2, 2, 2, 2]);
  });

  it('halve after a timeout', async () => {
    const { device } = await openLiveDevice();
    const pushes = observePushes(device, (changeCount) => (changeCount > 2 ? new Promise(() => {}) : undefined));
    createTasks(device, 4);

    await jest.advanceTimersByTimeAsync(16_001);

    expect(pushes.map((push) => push.changeCount)).toEqual([4, 2, 2]);
  });

  it('reject a single change that is too large, so that the queue moves on', async () => {
    const { device, listServerTaskNames } = await openMemoryDevice();
    const pushes = observePushes(device, () => (pushes.length <= 2 ? createErrorResponse(413) : undefined));
    createTasks(device, 2);

    await device.sync();

    expect(device.getState().rejectedChanges).toMatchObject([
      { subject: { name: 'Task 0' }, rejectionCode: 'invalid' },
    ]);
    expect(listServerTaskNames()).toEqual(['Task 1']);
  });
});

describe('retries', () => {
  it.each([403, 408, 429, 500, 503])('reject nothing after status %i', async (status) => {
    const { device } = await openMemoryDevice();
    observePushes(device, () => createErrorResponse(status));
    device.createTask('Call supplier');

    await device.sync();

    expect(device.getState()).toMatchObject({ phase: 'retrying', pendingCount: 1, rejectedChanges: [] });
  });

  it('back off exponentially up to 30 seconds', async () => {
    const { device } = await openLiveDevice();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const pushes = observePushes(device, () => createErrorResponse(503));
    device.createTask('Call supplier');

    await jest.advanceTimersByTimeAsync(62_000);

    expect(pushes.map((push) => push.timeMs / 1000)).toEqual([0, 1, 3, 7, 15, 31, 61]);
  });

  it('wait for Retry-After, even when the user edits', async () => {
    const { device } = await openLiveDevice();
    const pushes = observePushes(device, () => createErrorResponse(429, { 'Retry-After': '60' }));
    createTasks(device, 2);
    await jest.advanceTimersByTimeAsync(5000);

    device.createTask('During the back-off');
    await jest.advanceTimersByTimeAsync(56_000);

    expect(pushes.map((push) => push.timeMs / 1000)).toEqual([0, 60]);
  });

  it('start at once when the connection returns', async () => {
    const { device, listServerTaskNames } = await openLiveDevice();
    device.setOnline(false);
    device.createTask('Offline');
    await jest.advanceTimersByTimeAsync(60_000);

    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(listServerTaskNames()).toEqual(['Offline']);
  });
});

describe('long polls', () => {
  function observePullTimeouts(device: SimulatedDevice, isStalled = false) {
    const timeouts: (string | null)[] = [];
    device.interceptRequest = (request, forward) => {
      timeouts.push(new URL(request.url).searchParams.get('timeoutSeconds'));
      return isStalled ? new Promise(() => {}) : forward(request);
    };
    return timeouts;
  }

  it('repeat in the foreground', async () => {
    const timeouts = observePullTimeouts((await openLiveDevice()).device);

    await jest.advanceTimersByTimeAsync(51_000);

    expect(timeouts).toEqual(['25', '25']);
  });

  it('stop in the background', async () => {
    const { device } = await openLiveDevice();
    const timeouts = observePullTimeouts(device);

    device.workspace.setForeground(false);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(timeouts).toEqual([]);
  });

  it('time out 15 seconds after the server should have answered', async () => {
    const { device } = await openLiveDevice();
    observePullTimeouts(device, true);

    await jest.advanceTimersByTimeAsync(25_000 + 39_000);
    const phaseBeforeTimeout = device.getState().phase;
    await jest.advanceTimersByTimeAsync(1100);

    expect([phaseBeforeTimeout, device.getState().phase]).toEqual(['idle', 'retrying']);
  });

  it('do not delay overlapping requests to sync', async () => {
    const { device } = await openLiveDevice();
    const onSynced = jest.fn();

    void Promise.all([device.sync(), device.sync(), device.sync()]).then(onSynced);
    await jest.advanceTimersByTimeAsync(1);

    expect(onSynced).toHaveBeenCalledWith([true, true, true]);
  });
});

describe('backups', () => {
  it('get a new client id on another phone', async () => {
    const { device } = await openMemoryDevice();
    const pushes = observePushes(device);
    device.createTask('Before');
    await device.sync();
    await device.services.secureStorage.removeKey(getClientIdKey(TEST_USER_ID));
    await device.restart();

    device.createTask('After');
    await device.sync();

    expect(new Set(pushes.map((push) => push.clientId)).size).toBe(2);
  });

  it.each([
    ['fewer', ['After 1']],
    ['as many', ['After 1', 'After 2']],
    ['more', ['After 1', 'After 2', 'After 3']],
  ])('lose nothing when the same phone then makes %s changes as the backup lacks', async (_description, names) => {
    const { device, listServerTaskNames } = await openMemoryDevice();
    createTasks(device, 2);
    await device.sync();
    new UserDatabase(device.services.storage, TEST_USER_ID).setState('lastSentChangeId', 0);
    await device.restart();
    for (const name of names) device.createTask(name);
    await device.restart();

    await device.sync();

    expect(listServerTaskNames()).toEqual([...names, 'Task 0', 'Task 1']);
  });

  it('are not assumed when a restart follows a lost response', async () => {
    const { device } = await openMemoryDevice();
    const pushes = observePushes(device);
    device.createTask('Call supplier');
    device.loseNextResponse('/sync/push');
    await device.sync();
    await device.restart();

    await device.sync();

    expect(new Set(pushes.map((push) => push.clientId)).size).toBe(1);
  });

  it('of the server receive again a change that it accepted and forgot', async () => {
    const { device, session } = await openMemoryDevice();
    const restoredServer = createMemoryApiServer();
    const { token } = restoredServer.registerUser(session.user);
    const taskId = device.createTask('Forgotten');
    device.loseNextResponse('/sync/pull');
    await device.sync();
    device.interceptRequest = (request) =>
      restoredServer.fetch(new Request(request, { headers: { Authorization: `Bearer ${token}` } }));

    await device.sync();
    await device.sync();

    expect(restoredServer.records.getRecord('task', taskId)?.name).toBe('Forgotten');
  });
});
