import { beforeEach, expect, it } from 'vitest';

import { createComment, uploadFile } from '../support/files';
import type { ProductionServer } from '../support/productionServer';
import { openMailTransaction } from '../support/smtp';
import { createTask, pullRecords } from '../support/sync';
import { createAuthenticatedApi, logIn, registerUser } from '../support/users';
import { expectConvergence, setUpDeployment, waitUntil } from './deployment';
import { startLongPoll } from './longPoll';

const deployment = setUpDeployment();
let first: ProductionServer;
let second: ProductionServer;
beforeEach(async () => {
  [first, second] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
});

it('wakes a pull on one instance for a push to the other', async () => {
  const ada = await registerUser(first);
  const waitForTasks = await startLongPoll(await deployment.openDevice(second, ada));

  await createTask(ada, { name: 'Call supplier' });

  expect(await waitForTasks()).toEqual(['Call supplier']);
});

it('applies a push once when both instances receive it', async () => {
  const ada = await registerUser(first);
  const [phone, tablet] = [await deployment.openDevice(first, ada), await deployment.openDevice(second, ada)];
  const initialWriteCount = await deployment.countWrites(ada.id);
  phone.interceptRequest = async (request, forward) => {
    if (request.method !== 'POST') return forward(request);
    const copy = new Request(`${second.url}/sync/push`, request.clone());
    return (await Promise.all([forward(request), forward(copy)]))[1];
  };

  for (let index = 0; index < 10; index++) {
    for (const device of [phone, tablet]) device.createTask(`Task ${index}`);
    await Promise.all([phone.sync(), tablet.sync()]);
  }

  await expectConvergence(phone, tablet);
  expect(await deployment.countWrites(ada.id)).toBe(initialWriteCount + 20);
});

it('runs each job once', async () => {
  const users = await Promise.all(
    [first, second, first, second, first, second].map((instance) => registerUser(instance)),
  );

  await deployment.waitForDueJobs();

  expect(deployment.mail.recipients.sort()).toEqual(users.map(({ email }) => email).sort());
});

it('serves a file from one instance that the other stored', async () => {
  const ada = await registerUser(first);
  const { body } = await uploadFile(ada, await createComment(ada), { content: Buffer.from('Agreed') });

  const { text } = await createAuthenticatedApi(second.url, ada.token).get(`/files/${body.attachment.id}`);

  expect(text).toBe('Agreed');
});

it('counts failed sign-ins across both instances', async () => {
  const { email } = await registerUser(first);
  await Promise.all(Array.from({ length: 10 }, () => logIn(first, email, 'incorrect')));

  expect((await logIn(second, email)).status).toBe(429);
});

it('delivers a mail that is in transit when its instance shuts down', async () => {
  const ada = await registerUser(first);
  const { socket, readReplyCode } = await openMailTransaction(second.inboundSmtpPort, ada.emailInAddress);
  const stopped = second.stop('SIGTERM');
  await waitUntil(() =>
    fetch(`${second.url}/health`).then(
      () => false,
      () => true,
    ),
  );

  socket.write('Subject: Call supplier\r\n\r\n.\r\n');
  const replyCode = await readReplyCode();
  socket.end();
  await stopped;

  expect(replyCode).toBe(250);
  expect((await pullRecords(ada)).tasks).toMatchObject([{ name: 'Call supplier' }]);
});

it('answers a waiting pull when its instance shuts down', async () => {
  const waitForTasks = await startLongPoll(await deployment.openDevice(second, await registerUser(first)));

  await second.stop('SIGTERM');

  expect(await waitForTasks()).toEqual([]);
});
