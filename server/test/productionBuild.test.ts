import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { beforeAll, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../dev/database';
import { buildProductionServer, startProductionServer } from './support/productionServer';
import { startSmtpSink } from './support/smtpSink';
import { createSyncClient } from './support/sync';
import { getAccount, registerUser } from './support/users';

const mailRecipients: string[] = [];
let url: string;
let environment: Parameters<typeof startProductionServer>[0];

beforeAll(async () => {
  buildProductionServer();
  const database = await createTemporaryDatabase();
  const smtpSink = await startSmtpSink((recipient) => void mailRecipients.push(recipient));
  environment = {
    DATABASE_URL: database.databaseUrl,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'daymark@example.com',
    INBOUND_MAIL_DOMAIN: 'in.example.com',
    FILE_STORAGE_DIRECTORY: await mkdtemp(join(tmpdir(), 'daymark-files-')),
  };
  const server = await startProductionServer(environment);
  url = server.url;

  return async () => {
    await server.stop();
    await Promise.all([smtpSink.close(), database.drop(), rm(environment.FILE_STORAGE_DIRECTORY, { recursive: true })]);
  };
});

/** Runs an operator's command with `DATABASE_URL` as its only variable. */
function runEntryPoint(name: string, ...commandArguments: string[]) {
  const env = { DATABASE_URL: environment.DATABASE_URL };
  return promisify(execFile)(process.execPath, [`dist/${name}.js`, ...commandArguments], { env });
}

it.each(['main', 'mailWorker', 'migrate', 'setPlan'])(
  'bundles no stand-in, test login or test code into %s',
  async (name) => {
    const { sources } = JSON.parse(await readFile(`dist/${name}.js.map`, 'utf8')) as { sources: string[] };

    expect(sources).toContain(`../src/${name}.ts`);
    expect(sources.filter((path) => /\/(dev|test|testing)\/|\.test\./.test(path))).toEqual([]);
  },
);

it('has no dev route', async () => {
  const response = await supertest(url).post('/dev/clock').send({ now: '2030-01-01T00:00:00Z' });

  expect(response.status).toBe(404);
});

it('grants no plan for a client’s receipt', async () => {
  const user = await registerUser({ url });

  const response = await user.api.post('/billing/receipts').send({ receipt: 'premium' });

  expect(response.body.code).toBe('store_unavailable');
  expect((await getAccount(user)).plan).toBe('trial');
});

it('sends mail over SMTP', async () => {
  const { email } = await registerUser({ url });

  await expect.poll(() => mailRecipients, { timeout: 20_000 }).toContain(email);
});

it('wakes a waiting pull with the plan that set-plan sets', async () => {
  const user = await registerUser({ url });
  const device = createSyncClient(user);
  await device.pull();
  const waitingPull = device.pull(25);

  await runEntryPoint('setPlan', user.email, 'premium');

  expect((await waitingPull).records.accounts).toMatchObject([{ plan: 'premium' }]);
});

it('finds the migrations from the bundle', async () => {
  expect((await runEntryPoint('migrate')).stdout).toBe('The database is up to date.\n');
});

it('names the variable to change when a port is in use', async () => {
  const env = { ...environment, HOST: '127.0.0.1', PORT: '0', INBOUND_SMTP_PORT: new URL(url).port };

  await expect(promisify(execFile)(process.execPath, ['dist/main.js'], { env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^listen EADDRINUSE.* INBOUND_SMTP_PORT\.\n$/),
  });
});
