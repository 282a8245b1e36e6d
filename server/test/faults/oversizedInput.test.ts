import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { beforeEach, expect, it } from 'vitest';

import { createComment } from '../support/files';
import { LIMIT_CASES, LIMIT_ENVIRONMENT } from '../support/limitCases';
import { formatEntity } from '../support/mailSources';
import type { ProductionServer } from '../support/productionServer';
import { sendInboundMail, sendRawMail } from '../support/smtp';
import { createSyncClient } from '../support/sync';
import { registerUser, type TestUser } from '../support/users';
import { setUpDeployment } from './deployment';

/** A server that held one of these inputs, or an error for each of its items, would grow by more than twice this. */
const MAX_MEMORY_GROWTH_BYTES = 120_000_000;
const OVERSIZED_BYTES = 250_000_000;
const MALFORMED_ITEMS = Array<number>(950_000).fill(0);

const deployment = setUpDeployment();
let instance: ProductionServer;
let ada: TestUser;
beforeEach(async () => {
  instance = await deployment.startInstance(undefined, LIMIT_ENVIRONMENT);
  ada = await registerUser(instance);
});

async function runWithBoundedMemory<Result>(send: () => PromiseLike<Result>): Promise<Result> {
  const samples = [instance.getResidentBytes()];
  const sampling = setInterval(() => samples.push(instance.getResidentBytes()), 100);
  const result = await Promise.resolve(send()).finally(() => clearInterval(sampling));
  expect(Math.max(...samples, instance.getResidentBytes()) - (samples[0] ?? 0)).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
  return result;
}

/** A stream has no declared length, so the server learns the size only by reading. */
function createOversizedStream(): Readable {
  const megabyte = Buffer.alloc(1_000_000, `${' '.repeat(78)}\r\n`);
  return Readable.from(Array<Buffer>(OVERSIZED_BYTES / megabyte.length).fill(megabyte));
}

function sendPushBody(body: Readable | Buffer, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(`${instance.url}/sync/push`, {
    method: 'POST',
    headers: { authorization: `Bearer ${ada.token}`, 'content-type': 'application/json', ...headers },
    body,
    duplex: 'half',
  });
}

it('refuses a streamed push of 250 MB', async () => {
  const { status } = await runWithBoundedMemory(() => sendPushBody(createOversizedStream()));

  expect(status).toBe(413);
});

it('refuses a compressed push that expands to 250 MB', async () => {
  const body = gzipSync(Buffer.alloc(OVERSIZED_BYTES, ' '));

  const { status } = await runWithBoundedMemory(() => sendPushBody(body, { 'content-encoding': 'gzip' }));

  expect(status).toBe(413);
});

it('refuses a push of 950,000 malformed changes', async () => {
  const body = { clientId: randomUUID(), changes: MALFORMED_ITEMS };

  const { status } = await runWithBoundedMemory(() => ada.api.post('/sync/push').send(body));

  expect(status).toBe(413);
});

it.each([
  ['task', { name: 'Call', categoryIds: MALFORMED_ITEMS }],
  ['template', { name: 'Launch', tasks: [{ name: 'Call', checklistItemNames: MALFORMED_ITEMS }] }],
] as const)('rejects a %s with 950,000 malformed items', async (entity, payload) => {
  const change = { entity, entityId: randomUUID(), op: 'upsert', payload } as const;

  const { rejections } = await runWithBoundedMemory(() => createSyncClient(ada).push(change));

  expect(rejections).toMatchObject([{ code: 'invalid' }]);
});

it('refuses a streamed file of 250 MB', async () => {
  const form = new FormData();
  form.set('attachmentId', randomUUID());
  form.set('commentId', await createComment(ada));
  form.set('file', new Blob([Buffer.alloc(OVERSIZED_BYTES)]));
  const { body, headers } = new Response(form);
  headers.set('authorization', `Bearer ${ada.token}`);

  const response = await runWithBoundedMemory(() =>
    fetch(`${instance.url}/files`, { method: 'POST', headers, body, duplex: 'half' }),
  );

  expect(await response.json()).toMatchObject({ code: 'file_too_large' });
});

it('refuses a mail of 250 MB', async () => {
  const message = { envelope: { from: 'sam@example.com', to: ada.emailInAddress }, raw: createOversizedStream() };

  const replyCode = await runWithBoundedMemory(() => sendInboundMail(instance.inboundSmtpPort, message));

  expect(replyCode).toBe(552);
});

it('accepts a mail of 8,000,000 lines', async () => {
  const source = formatEntity(['Subject: Log'], 'a\r\n'.repeat(8_000_000));

  const replyCode = await runWithBoundedMemory(() => sendRawMail(instance.inboundSmtpPort, ada.emailInAddress, source));

  expect(replyCode).toBe(250);
});

it.each(LIMIT_CASES)('refuses $input', async ({ prepare, repeatCount, expectedRefusal }) => {
  const send = await prepare(instance, ada);

  const refusals = await runWithBoundedMemory(() => Promise.all(Array.from({ length: repeatCount }, send)));

  expect(new Set(refusals)).toEqual(new Set([expectedRefusal]));
});
