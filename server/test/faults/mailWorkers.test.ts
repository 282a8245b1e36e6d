import { spawnSync } from 'node:child_process';

import { beforeEach, expect, it } from 'vitest';

import { formatEntity } from '../support/mailSources';
import type { ProductionServer } from '../support/productionServer';
import { sendRawMail } from '../support/smtp';
import { pullRecords } from '../support/sync';
import { registerUser, type TestUser } from '../support/users';
import { setUpDeployment, waitUntil } from './deployment';

/** Longer than the prefix that the fallback parses, so the fallback would attach `Full message.eml` instead. */
const LONG_MAIL = formatEntity(['Subject: Log'], 'a\r\n'.repeat(500_000));
const PARSED_FILE = { fileName: 'Full message.txt' };

const deployment = setUpDeployment();
let instance: ProductionServer;
let ada: TestUser;
beforeEach(async () => {
  instance = await deployment.startInstance();
  ada = await registerUser(instance);
});

function sendLongMail(): Promise<number> {
  return sendRawMail(instance.inboundSmtpPort, ada.emailInAddress, LONG_MAIL);
}

/** A process that has exited, but that its parent has not reaped, has the state `Z`. */
function isProcessRunning(pid: number): boolean {
  return /^[^Z]/.test(spawnSync('ps', ['-o', 'stat=', '-p', String(pid)], { encoding: 'utf8' }).stdout.trim());
}

async function killIdleWorkers(): Promise<void> {
  for (const pid of instance.listWorkerPids()) process.kill(pid, 'SIGTERM');
  await waitUntil(() => instance.listWorkerPids().length === 0);
}

it.each(['SIGTERM', 'SIGINT'] as const)('parses a mail in flight when every process receives %s', async (signal) => {
  const reply = sendLongMail();
  await waitUntil(() => instance.listWorkerPids().length > 0);

  for (const pid of [instance.pid, ...instance.listWorkerPids()]) process.kill(pid, signal);

  expect(await reply).toBe(250);
  await waitUntil(() => !instance.isRunning());
  await deployment.startInstance(instance);
  expect((await pullRecords(ada)).attachments).toMatchObject([PARSED_FILE]);
});

it('parses a mail after its idle workers were killed', async () => {
  await Promise.all([sendLongMail(), sendLongMail()]);
  await killIdleWorkers();

  expect(await sendLongMail()).toBe(250);

  expect((await pullRecords(ada)).attachments).toMatchObject([PARSED_FILE, PARSED_FILE, PARSED_FILE]);
});

it('shuts down after its idle workers were killed', async () => {
  await sendLongMail();
  await killIdleWorkers();

  void instance.stop('SIGTERM');

  await expect.poll(instance.isRunning, { timeout: 15_000 }).toBe(false);
});

it('leaves no worker when the server is killed', async () => {
  await sendLongMail();
  const workerPids = instance.listWorkerPids();

  await instance.stop('SIGKILL');

  await expect.poll(() => workerPids.map(isProcessRunning), { timeout: 15_000 }).toEqual([false]);
});
