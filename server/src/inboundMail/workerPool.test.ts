import { expect, it, onTestFinished } from 'vitest';

import { setUpTestServer } from '../../test/support/testServer';
import { createMailWorkerPool } from './workerPool';

const server = setUpTestServer();

function readMessages(messageCount: number) {
  const { mailWorkerEntry, logger } = server.dependencies;
  const workerPool = createMailWorkerPool(mailWorkerEntry, logger.child({}, { level: 'silent' }));
  onTestFinished(workerPool.close);
  const readMessage = () => workerPool.readMailTask(Buffer.from('Subject: Call\r\n\r\n'), '');
  return { workerPool, results: Promise.allSettled(Array.from({ length: messageCount }, readMessage)) };
}

it('fails a message while 2 are being parsed and 50 are queued', async () => {
  const { results } = readMessages(53);

  expect((await results).findIndex(({ status }) => status === 'rejected')).toBe(52);
});

it('refuses its running and queued messages with 451 when it closes', async () => {
  const { workerPool, results } = readMessages(3);

  await workerPool.close();

  expect(await results).toMatchObject(Array(3).fill({ reason: { responseCode: 451 } }));
});
