import { afterEach } from 'vitest';

import { SimulatedDevice } from '../../../src/testing/simulatedDevice';
import { createSession } from '../../src/auth/sessions';
import { runInTransaction } from '../../src/database/transaction';
import type { TestServer } from '../support/testServer';
import type { TestUser } from '../support/users';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Opens phones that run the app's real store and sync engine against `server`, on the server's clock. */
export function setUpDevices(server: TestServer) {
  const devices: SimulatedDevice[] = [];
  const getTrueTimeMs = () => Date.parse(server.dependencies.clock.now());

  afterEach(() => {
    for (const device of devices.splice(0)) device.close();
  });

  /** Skips the password hash, which would dominate a test's duration. */
  async function signInDevice(device: SimulatedDevice, { api, token, ...user }: TestUser): Promise<void> {
    const session = { kind: 'phone', userId: user.id, accountId: user.accountId } as const;
    const newToken = await runInTransaction(server.dependencies, (transaction) => createSession(transaction, session));
    await device.startSession({ token: newToken, user });
  }

  return {
    signInDevice,
    async openDevice(user: TestUser): Promise<SimulatedDevice> {
      const device = new SimulatedDevice({ apiUrl: server.url, getTrueTimeMs });
      devices.push(device);
      await signInDevice(device, user);
      return device;
    },
    advanceTime: (durationMs: number) => server.setTime(new Date(getTrueTimeMs() + durationMs).toISOString()),
  };
}

export async function syncInOrder(...devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    if (!(await device.sync())) throw new Error(`sync failed in phase ${device.getState().phase}`);
  }
}
