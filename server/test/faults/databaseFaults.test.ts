import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { syncInOrder } from '../devices/devices';
import { createTask } from '../support/sync';
import { registerUser } from '../support/users';
import { expectConvergence, setUpDeployment, waitUntil } from './deployment';
import { startLongPoll } from './longPoll';

const deployment = setUpDeployment();

const LISTENER_SESSIONS = `pg_stat_activity WHERE application_name = 'daymark sync listener' AND query <> '' AND datname = current_database()`;

it.each(['crash', 'stop'] as const)('applies each change once across a PostgreSQL %s under load', async (fault) => {
  const instance = await deployment.startInstance();
  const ada = await registerUser(instance);
  const devices = await Promise.all([1, 2, 3].map(() => deployment.openDevice(instance, ada)));
  const initialWriteCount = await deployment.countWrites(ada.id);
  const counts = { created: 0, synced: 0, failed: 0 };
  let isLoadRunning = true;
  const load = devices.map(async (device) => {
    while (isLoadRunning) {
      device.createTask(`Task ${++counts.created}`);
      counts[(await device.sync()) ? 'synced' : 'failed']++;
      await sleep(10);
    }
  });

  await waitUntil(() => counts.synced >= 20);
  await deployment.cluster[fault]();
  await waitUntil(() => counts.failed >= 3);
  await deployment.cluster.start();
  counts.synced = 0;
  await waitUntil(() => counts.synced >= 20);
  isLoadRunning = false;
  await Promise.all(load);

  await expectConvergence(...devices);
  expect(devices[0]?.listOpenTaskNames()).toHaveLength(counts.created);
  expect(await deployment.countWrites(ada.id)).toBe(initialWriteCount + counts.created);
});

it('passes live updates between instances again after PostgreSQL restarts', async () => {
  const [first, second] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  const ada = await registerUser(first);
  const tablet = await deployment.openDevice(second, ada);

  await deployment.cluster.crash();
  await deployment.cluster.start();
  await waitUntil(async () => (await deployment.countRows(LISTENER_SESSIONS)) === 2);
  const waitForTasks = await startLongPoll(tablet);
  await createTask(ada, { name: 'After restart' });

  expect(await waitForTasks()).toEqual(['After restart']);
});

it('runs jobs again after PostgreSQL crashes while every worker is running one', async () => {
  const { cluster, mail } = deployment;
  const instance = await deployment.startInstance();
  const heldMails: (() => void)[] = [];
  mail.beforeAccept = () => new Promise((accept) => heldMails.push(accept));
  await Promise.all([registerUser(instance), registerUser(instance)]);
  await waitUntil(() => heldMails.length === 2);

  await cluster.crash();
  mail.beforeAccept = async () => {};
  for (const accept of heldMails) accept();
  await cluster.start();
  const { email } = await registerUser(instance);

  await waitUntil(() => mail.recipients.length >= 3);
  expect(mail.recipients).toContain(email);
});

it('keeps pending changes and converges after a restore from an older dump', async () => {
  const instance = await deployment.startInstance();
  const ada = await registerUser(instance);
  const [phone, tablet] = [await deployment.openDevice(instance, ada), await deployment.openDevice(instance, ada)];
  const oldTaskId = phone.createTask('Before the dump');
  await syncInOrder(phone, tablet);
  const restoreDump = await deployment.cluster.dumpDatabase(deployment.databaseUrl);
  phone.createTask('After the dump');
  await syncInOrder(phone, tablet);
  phone.createTask('Pending');
  tablet.editTask(oldTaskId, { name: 'Before the dump, renamed' });

  await instance.stop();
  await restoreDump();
  await deployment.startInstance(instance);

  await expectConvergence(phone, tablet);
  expect(phone.listOpenTaskNames()).toEqual(['Before the dump, renamed', 'Pending']);
});

it('rejects only the pending edit of a task that a restore lost', async () => {
  const instance = await deployment.startInstance();
  const phone = await deployment.openDevice(instance, await registerUser(instance));
  const restoreDump = await deployment.cluster.dumpDatabase(deployment.databaseUrl);
  const lostTaskId = phone.createTask('After the dump');
  await syncInOrder(phone);
  phone.editTask(lostTaskId, { name: 'After the dump, renamed' });
  phone.createTask('Pending');

  await instance.stop();
  await restoreDump();
  await deployment.startInstance(instance);

  await syncInOrder(phone, phone);
  expect(phone.listOpenTaskNames()).toEqual(['Pending']);
  expect(phone.getState()).toMatchObject({
    pendingCount: 0,
    rejectedChanges: [{ subject: { name: 'After the dump, renamed' } }],
  });
});
