import type { Account } from '@daymark/domain';
import { TEST_ACCOUNT_ID, TEST_USER_ID } from '@daymark/domain/testing';

import { createMemoryApiServer } from '../../dev/apiServer';
import { SimulatedDevice } from './simulatedDevice';

const devices: SimulatedDevice[] = [];

afterEach(() => {
  for (const device of devices.splice(0)) device.close();
});

/** A phone that is signed in to a new in-memory server as `TEST_USER_ID`, after its first download. */
export async function openMemoryDevice(account?: Partial<Account>) {
  const server = createMemoryApiServer();
  const session = server.registerUser({ id: TEST_USER_ID, accountId: TEST_ACCOUNT_ID }, account);
  const device = new SimulatedDevice({ fetch: server.fetch });
  devices.push(device);
  await device.startSession(session);

  const listServerTaskNames = () => Array.from(server.records.iterateRecords('task'), (task) => task.name).sort();
  return { server, session, device, listServerTaskNames };
}
