import { randomUUID } from 'node:crypto';
import { request } from 'node:http';

import { beforeEach, expect, it } from 'vitest';

import { countStoredFiles, createComment, uploadFile } from '../support/files';
import type { ProductionServer } from '../support/productionServer';
import { sendInboundMail } from '../support/smtp';
import { pullRecords } from '../support/sync';
import { getAccount, registerUser, type TestUser } from '../support/users';
import { expectConvergence, setUpDeployment, waitUntil } from './deployment';

const deployment = setUpDeployment();
let instance: ProductionServer;
let ada: TestUser;
beforeEach(async () => {
  instance = await deployment.startInstance();
  ada = await registerUser(instance);
  await deployment.waitForDueJobs();
});

async function openDevicesWithPendingTasks() {
  const [phone, tablet] = [await deployment.openDevice(instance, ada), await deployment.openDevice(instance, ada)];
  for (const name of ['Book room', 'Call supplier']) phone.createTask(name);
  return { phone, tablet, initialWriteCount: await deployment.countWrites(ada.id) };
}

it('applies a push once when the server is killed inside its transaction', async () => {
  const { phone, tablet, initialWriteCount } = await openDevicesWithPendingTasks();

  expect(await deployment.killDuringWrite(instance, () => phone.sync())).toBe(false);
  await deployment.startInstance(instance);

  await expectConvergence(phone, tablet);
  expect(tablet.listOpenTaskNames()).toEqual(['Book room', 'Call supplier']);
  expect(await deployment.countWrites(ada.id)).toBe(initialWriteCount + 2);
});

it('applies a push once when the server is killed after its commit and the response is lost', async () => {
  const { phone, tablet, initialWriteCount } = await openDevicesWithPendingTasks();
  phone.loseNextResponse('/sync/push');

  expect(await phone.sync()).toBe(false);
  await instance.stop('SIGKILL');
  await deployment.startInstance(instance);

  await expectConvergence(phone, tablet);
  expect(tablet.listOpenTaskNames()).toEqual(['Book room', 'Call supplier']);
  expect(await deployment.countWrites(ada.id)).toBe(initialWriteCount + 2);
});

it('stores and counts a file once when the server is killed in the middle of its upload', async () => {
  const [attachmentId, commentId] = [randomUUID(), await createComment(ada)];
  const content = Buffer.alloc(2_000_000, 'contract');
  const form = new FormData();
  form.set('attachmentId', attachmentId);
  form.set('commentId', commentId);
  form.set('file', new Blob([content]), 'contract.txt');
  const encodedForm = new Response(form);
  const headers = {
    authorization: `Bearer ${ada.token}`,
    'content-type': encodedForm.headers.get('content-type') ?? '',
  };
  const partialUpload = request(`${instance.url}/files`, { method: 'POST', headers }).on('error', () => {});
  partialUpload.write(Buffer.from(await encodedForm.arrayBuffer(), 0, 1_000_000));
  await waitUntil(() => countStoredFiles(deployment));

  await instance.stop('SIGKILL');
  await deployment.startInstance(instance);
  await uploadFile(ada, commentId, { attachmentId, content }).expect(201);
  // The partial file's expiry job is due a day later.
  await deployment.pool.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
      FROM graphile_worker.jobs WHERE task_identifier = 'delete_files'`,
  );

  await waitUntil(async () => (await countStoredFiles(deployment)) === 1);
  expect((await ada.api.get(`/files/${attachmentId}`).expect(200)).text).toBe(content.toString());
  expect((await pullRecords(ada)).attachments).toMatchObject([{ id: attachmentId, sizeBytes: 2_000_000 }]);
  expect((await getAccount(ada)).storageBytes).toBeLessThan(2_100_000);
});

it('creates one task when the server is killed while it receives a mail, and the sender retries', async () => {
  const message = {
    to: ada.emailInAddress,
    subject: 'Call supplier',
    messageId: '<order-17@example.com>',
    attachments: [{ filename: 'order.txt', content: '17 chairs' }],
  };
  const sendFirstAttempt = () => sendInboundMail(instance.inboundSmtpPort, message).catch(() => 'disconnected');

  expect(await deployment.killDuringWrite(instance, sendFirstAttempt)).toBe('disconnected');
  const { inboundSmtpPort } = await deployment.startInstance(instance);
  expect(await sendInboundMail(inboundSmtpPort, message)).toBe(250);

  expect(await pullRecords(ada)).toMatchObject({
    tasks: [{ name: 'Call supplier' }],
    attachments: [{ fileName: 'order.txt' }],
  });
});

it('sends a mail again when the server is killed before the mail server accepts it', async () => {
  const { mail } = deployment;
  mail.recipients.length = 0;
  mail.beforeAccept = () => instance.stop('SIGKILL');
  await ada.api
    .post('/auth/reset')
    .send({ email: ada.email })
    .catch(() => undefined);
  await waitUntil(() => !instance.isRunning());

  await deployment.startInstance(instance);

  await waitUntil(() => mail.recipients.length === 2);
  expect(mail.recipients).toEqual([ada.email, ada.email]);
});
