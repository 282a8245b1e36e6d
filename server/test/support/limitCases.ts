import { randomUUID } from 'node:crypto';

import { draftCreation } from '@daymark/domain';
import type { Test } from 'supertest';

import { createComment, uploadFile } from './files';
import { formatEntity, formatFiles } from './mailSources';
import type { ProductionServer } from './productionServer';
import { sendInboundMail, sendRawMail } from './smtp';
import { createProject, pushDrafts } from './sync';
import { logIn, TEST_PASSWORD, type TestUser } from './users';

/** An input beyond one limit. The fault tests bound the memory of its refusal, and a benchmark measures the time. */
interface LimitCase {
  input: string;
  expectedRefusal: string | number;
  /** How many concurrent refusals the memory test sends. */
  repeatCount: number;
  /** Uses up a rate limit, or builds the input. Returns the function that sends it and resolves to the refusal. */
  prepare(server: ProductionServer, user: TestUser): Promise<() => Promise<unknown>>;
}

/** Restores the production default, which the test servers raise. */
export const LIMIT_ENVIRONMENT = { AUTH_REQUESTS_PER_MINUTE: '100' };

const LONG_TEXT = '🌱'.repeat(490_000);

async function repeatConcurrently(count: number, send: () => PromiseLike<unknown>): Promise<void> {
  await Promise.all(Array.from({ length: count }, send));
}

function defineTextCase(input: string, payload: { name: string; note?: string }): LimitCase {
  const draft = draftCreation('task', randomUUID(), payload);
  const prepare: LimitCase['prepare'] = async (_server, user) => async () => (await pushDrafts(user, draft))[0];
  return { input, expectedRefusal: 'invalid', repeatCount: 3, prepare };
}

function defineMailCase(input: string, formatSource: () => string): LimitCase {
  const prepare: LimitCase['prepare'] = async ({ inboundSmtpPort }, { emailInAddress }) => {
    const source = Buffer.from(formatSource());
    return () => sendRawMail(inboundSmtpPort, emailInAddress, source);
  };
  return { input, expectedRefusal: 552, repeatCount: 1, prepare };
}

/** The refusal is the name of the limit, so that the limit for each IP address cannot pass for another. */
function defineRateCase(
  input: string,
  { limitName, maxCount }: { limitName: string; maxCount: number },
  sendRequest: (server: ProductionServer, user: TestUser, projectId: string) => Test,
): LimitCase {
  const prepare: LimitCase['prepare'] = async (server, user) => {
    const projectId = await createProject(user);
    await repeatConcurrently(maxCount, () => sendRequest(server, user, projectId));
    return async () => {
      const { body } = await sendRequest(server, user, projectId).expect(429).expect('retry-after', /^\d+$/);
      return body.message.split(' ')[0];
    };
  };
  return { input, expectedRefusal: limitName, repeatCount: 80, prepare };
}

export const LIMIT_CASES: LimitCase[] = [
  {
    input: 'a push of 501 changes',
    expectedRefusal: 413,
    repeatCount: 20,
    async prepare(_server, { api }) {
      const draft = draftCreation('task', randomUUID(), { name: 'Call supplier' });
      const changes = Array.from({ length: 501 }, (_, index) => ({ ...draft, id: index + 1 }));
      return async () => (await api.post('/sync/push').send({ clientId: randomUUID(), changes })).status;
    },
  },
  defineTextCase('a note of 2 MB', { name: 'Call supplier', note: LONG_TEXT }),
  defineTextCase('a name of 2 MB', { name: LONG_TEXT }),
  {
    input: 'a file of 110 MB',
    expectedRefusal: 'file_too_large',
    repeatCount: 1,
    async prepare(_server, user) {
      const [commentId, content] = [await createComment(user), Buffer.alloc(110_000_000)];
      return async () => (await uploadFile(user, commentId, { content })).body.code;
    },
  },
  defineMailCase('a mail of 26 MB', () => formatEntity([], `${'a'.repeat(98)}\r\n`.repeat(260_000))),
  defineMailCase('a mail of 500 files, 24 MB', () => formatFiles(500, `${'A'.repeat(76)}\r\n`.repeat(600))),
  {
    input: 'the 101st mail in an hour',
    expectedRefusal: 451,
    repeatCount: 20,
    async prepare({ inboundSmtpPort }, { emailInAddress: to }) {
      for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
        await repeatConcurrently(20, () => sendInboundMail(inboundSmtpPort, { to, subject: 'Hello' }));
      }
      const raw = Buffer.alloc(24_000_000, 'a');
      return () => sendInboundMail(inboundSmtpPort, { envelope: { from: 'sam@example.com', to }, raw });
    },
  },
  defineRateCase('the 201st invitation in a day', { limitName: 'invitations', maxCount: 200 }, (_, { api }, id) =>
    api.post(`/projects/${id}/invitations`).send({ email: 'grace@example.com' }),
  ),
  defineRateCase('the 11th failed sign-in', { limitName: 'sign_in_failures', maxCount: 10 }, (server, { email }) =>
    logIn(server, email, 'incorrect'),
  ),
  defineRateCase('the 11th failed reset', { limitName: 'reset_failures', maxCount: 10 }, (_, { api, email }) =>
    api.post('/auth/reset/confirm').send({ email, code: '00000000', password: TEST_PASSWORD }),
  ),
  defineRateCase('the 11th failed pairing', { limitName: 'watch_pairing', maxCount: 10 }, (_, { api }) =>
    api.post('/watch/devices').send({ code: '000000' }),
  ),
  defineRateCase('the 101st request of an IP address', { limitName: 'auth_requests', maxCount: 100 }, (_, { api }) =>
    api.post('/watch/pairings').send({}),
  ),
];
