import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Pool } from 'pg';
import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from 'vitest';

import { SimulatedDevice } from '../../../src/testing/simulatedDevice';
import { createTemporaryDatabase } from '../../dev/database';
import type { Environment } from '../../src/config';
import { syncInOrder } from '../devices/devices';
import { buildProductionServer, type ProductionServer, startProductionServer } from '../support/productionServer';
import { startSmtpSink } from '../support/smtpSink';
import { TEST_PASSWORD, type TestUser } from '../support/users';
import { type Cluster, startCluster } from './cluster';

export function waitUntil(isSatisfied: () => unknown): Promise<unknown> {
  return vi.waitUntil(isSatisfied, { timeout: 60_000, interval: 25 });
}

/** Syncs each device twice, so that each has seen the others' changes, and expects one view with nothing queued. */
export async function expectConvergence(...devices: SimulatedDevice[]): Promise<void> {
  await syncInOrder(...devices, ...devices);
  for (const device of devices) {
    expect(device.getState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
    expect(device.listEntries()).toEqual(devices[0]?.listEntries());
  }
}

async function createDeployment(cluster: Cluster) {
  const { databaseUrl } = await createTemporaryDatabase(cluster.url);
  const fileDirectory = await mkdtemp(join(tmpdir(), 'daymark-files-'));
  const mail = { recipients: [] as string[], beforeAccept: async () => {} };
  const smtpSink = await startSmtpSink(async (recipient) => {
    mail.recipients.push(recipient);
    await mail.beforeAccept();
  });
  // Idle connections are closed at once, so that they neither break in a crash nor block a restore.
  const pool = new Pool({ connectionString: databaseUrl, maxUses: 1 });
  const instances: ProductionServer[] = [];
  const devices: SimulatedDevice[] = [];

  /** Pass a stopped instance to start its replacement at the same address. */
  async function startInstance(previous?: ProductionServer, environment: Environment = {}): Promise<ProductionServer> {
    const instance = await startProductionServer({
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpSink.url,
      FILE_STORAGE_DIRECTORY: fileDirectory,
      PORT: String(previous?.port ?? 0),
      ...environment,
    });
    instances.push(instance);
    return instance;
  }

  async function countRows(fromClause: string, ...values: unknown[]): Promise<number> {
    return (await pool.query(`SELECT count(*)::int FROM ${fromClause}`, values)).rows[0].count;
  }

  return {
    cluster,
    databaseUrl,
    fileDirectory,
    mail,
    pool,
    countRows,
    startInstance,
    waitForDueJobs: () => waitUntil(async () => (await countRows('graphile_worker.jobs WHERE run_at <= now()')) === 0),

    async openDevice({ url }: ProductionServer, { email }: TestUser): Promise<SimulatedDevice> {
      const device = await SimulatedDevice.signIn({ apiUrl: url }, { email, password: TEST_PASSWORD });
      devices.push(device);
      return device;
    },

    /** Each write takes one version of its scope, so this also counts a write that changed nothing. */
    async countWrites(scopeId: string): Promise<number> {
      return (await pool.query('SELECT version::int FROM scopes WHERE id = $1', [scopeId])).rows[0].version;
    },

    /** Runs `action`, kills `instance` once its transaction has reached the write of records, and awaits `action`. */
    async killDuringWrite<Result>(instance: ProductionServer, action: () => Promise<Result>): Promise<Result> {
      const lockHolder = await pool.connect();
      try {
        await lockHolder.query('BEGIN; LOCK TABLE records IN SHARE MODE');
        const result = action();
        await waitUntil(() => countRows(`pg_locks WHERE relation = 'records'::regclass AND NOT granted`));
        await instance.stop('SIGKILL');
        return await result;
      } finally {
        lockHolder.release();
      }
    },

    async close(): Promise<void> {
      for (const device of devices) device.close();
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      await Promise.all([pool.end(), smtpSink.close(), rm(fileDirectory, { recursive: true })]);
    },
  };
}

type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** One cluster for the calling file, and for each test a new database on which it starts production servers. */
export function setUpDeployment(): Deployment {
  const deployment = {} as Deployment;
  let cluster: Cluster;
  beforeAll(async () => {
    buildProductionServer();
    cluster = await startCluster();
  });
  beforeEach(async () => {
    Object.assign(deployment, await createDeployment(cluster));
  });
  afterEach(() => deployment.close?.());
  afterAll(() => cluster?.remove());
  return deployment;
}
