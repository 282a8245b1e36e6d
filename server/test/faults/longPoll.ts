import { setTimeout as sleep } from 'node:timers/promises';

import type { SimulatedDevice } from '../../../src/testing/simulatedDevice';

/** Lets the request start waiting. If it has not, its first read finds the edit, and the test proves less. */
const HEAD_START_MS = 500;

/**
 * Sends one long poll with the device's session, and returns the function that awaits the names of its tasks.
 * A pull that times out does not read again, so it returns a task only if a notification woke it.
 */
export async function startLongPoll({ workspace: { api } }: SimulatedDevice): Promise<() => Promise<string[]>> {
  const pull = async (since?: string) =>
    (await api.GET('/sync/pull', { params: { query: { clientId: crypto.randomUUID(), since, timeoutSeconds: 25 } } }))
      .data;
  const page = pull((await pull())?.cursor);
  await sleep(HEAD_START_MS);
  return async () => (await page)?.records.tasks.map(({ name }) => name) ?? [];
}
