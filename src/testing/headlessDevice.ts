import { type ChangeDraft, draftCreation, type PatchesByEntity } from '@daymark/domain';
import { v4 as createUuid } from 'uuid';

import { createMemoryApiServer } from '../../dev/apiServer';
import type { DevSettings } from '../../dev/settings';
import { createTestServices, type TestServices } from '../../dev/testServices';
import { getDeviceRuntime } from '../store/device/DeviceRuntime';
import { getSessionStore } from '../store/session/sessionStore';
import { waitUntilIdle } from './waitUntilIdle';

/** A signed-in phone with no screen, as during a background task. */
export async function startHeadlessDevice(settings: Partial<DevSettings> = {}) {
  const server = createMemoryApiServer();
  const session = server.registerUser();
  const services = createTestServices({ fetch: server.fetch, settings });
  const runtime = getDeviceRuntime(services);
  const sessionStore = getSessionStore(services);
  const workspace = await sessionStore.startSession(session);
  await workspace.requestSync();

  /** Waits for the updates that the change itself requests, and requests none. */
  async function commitChanges(...drafts: ChangeDraft[]) {
    workspace.commitChanges(drafts);
    await waitUntilIdle();
  }

  return {
    server,
    services,
    runtime,
    sessionStore,
    workspace,
    userId: session.user.id,
    commitChanges,
    async createTask(fields: PatchesByEntity['task'] = {}) {
      const taskId = createUuid();
      await commitChanges(draftCreation('task', taskId, { name: 'Call supplier', ...fields }));
      return taskId;
    },
  };
}

/** The same storage and system state in a new process, in which nothing has been opened yet. */
export function restartProcess(services: TestServices): TestServices {
  const restartedServices = { ...services };
  getDeviceRuntime(restartedServices);
  return restartedServices;
}

/** Fixes `Date` for each test of a file, and leaves the timers real. */
export function setUpFixedDate(now: string): void {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date(now),
      doNotFake: [
        'setTimeout',
        'clearTimeout',
        'setInterval',
        'clearInterval',
        'setImmediate',
        'clearImmediate',
        'requestAnimationFrame',
        'cancelAnimationFrame',
        'nextTick',
        'queueMicrotask',
        'performance',
      ],
    });
  });
  afterEach(() => jest.useRealTimers());
}
