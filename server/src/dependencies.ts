import type { JWTVerifyGetKey } from 'jose';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createSessionCache, type SessionCache } from './auth/sessions';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { Clock } from './clock';
import type { Config } from './config';
import { createDatabase, createPool, type Database } from './database/connection';
import type { FileStorage } from './files/fileStorage';
import type { MailWorkerEntry } from './inboundMail/workerPool';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './reminders/pushSender';
import { createSyncNotifier, type SyncNotifier } from './sync/notifier';
import { PushQueue } from './sync/pushQueue';

/** What differs between production, development and tests. An entry point passes these in. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  fileStorage: FileStorage;
  googleKeySet: JWTVerifyGetKey;
  mailWorkerEntry: MailWorkerEntry;
  /** Without one, no receipt is accepted. */
  receiptVerifier?: ReceiptVerifier;
  /** Without one, devices learn of reminders only by sync. */
  pushSender?: PushSender;
}

export interface Dependencies extends Adapters {
  config: Config;
  pool: Pool;
  db: Database;
  sessionCache: SessionCache;
  syncNotifier: SyncNotifier;
  pushQueue: PushQueue;
}

/** What writing records needs. An operator's command has only these, so that it needs only `DATABASE_URL`. */
export type DatabaseDependencies = Pick<Dependencies, 'pool' | 'clock' | 'syncNotifier' | 'pushSender'>;

export async function openDependencies(config: Config, adapters: Adapters): Promise<Dependencies> {
  const pool = createPool(config, adapters.logger);
  const syncNotifier = await createSyncNotifier({ config, logger: adapters.logger });
  const pushQueue = new PushQueue({ ...adapters, pool, syncNotifier });
  const sessionCache = createSessionCache();
  return { ...adapters, config, pool, db: createDatabase(pool), sessionCache, syncNotifier, pushQueue };
}

export async function closeDependencies({ syncNotifier, pool }: DatabaseDependencies): Promise<void> {
  await syncNotifier.close();
  await pool.end();
}
