import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';

const CHANNEL = 'sync_updates';
const RECONNECT_DELAY_MS = 500;
/** Notifications within this interval share one NOTIFY. */
const PUBLISH_INTERVAL_MS = 20;
/** Keeps a payload under PostgreSQL's limit of 8,000 bytes. */
const MAX_USERS_PER_PAYLOAD = 200;

/** Tells waiting pulls, on every instance, that their user may have something new. */
export class SyncNotifier {
  isClosed = false;

  private readonly instanceId = randomUUID();
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly unpublishedUserIds = new Set<string>();
  private client: pg.Client | undefined;
  private publishTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Returns the function that unsubscribes. */
  subscribe(userId: string, listener: () => void): () => void {
    this.emitter.on(userId, listener);
    return () => this.emitter.off(userId, listener);
  }

  /** Call it after the commit: NOTIFY inside a transaction would serialise all commits. */
  notifyUsers(userIds: readonly string[]): void {
    for (const userId of userIds) {
      this.emitter.emit(userId);
      this.unpublishedUserIds.add(userId);
    }
    // Deferred, so that this process's own pulls reach the database first.
    this.publishTimer ??= setTimeout(() => this.publish()).unref();
  }

  /** Never rejects: a failed connection is retried until `close`. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'daymark sync listener',
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      pipeline: true,
    });
    client.on('error', (error) => this.logger.warn({ err: error }, 'Sync listener connection failed'));
    client.on('notification', ({ payload = '' }) => this.receive(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      this.logger.warn({ err: error }, 'Sync listener could not connect');
      await client.end();
      return this.scheduleReconnect();
    }
    if (this.isClosed) return client.end();

    client.once('end', () => this.scheduleReconnect());
    this.client = client;
    // Other instances' notifications were lost while there was no connection.
    this.wakeAllSubscribers();
    this.publish();
  }

  /** Also ends the waiting pulls, so that the HTTP server can close. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.publish();
    clearTimeout(this.publishTimer);
    clearTimeout(this.reconnectTimer);
    this.wakeAllSubscribers();
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  private scheduleReconnect(): void {
    this.client = undefined;
    if (!this.isClosed) this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }

  private wakeAllSubscribers(): void {
    for (const userId of this.emitter.eventNames()) this.emitter.emit(userId);
  }

  private receive(payload: string): void {
    const [senderId, ...userIds] = payload.split(',');
    if (senderId !== this.instanceId) userIds.forEach((userId) => this.emitter.emit(userId));
  }

  private publish(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    if (!this.client || this.unpublishedUserIds.size === 0) return;

    const userIds = [...this.unpublishedUserIds];
    this.unpublishedUserIds.clear();
    while (userIds.length > 0) {
      const payload = [this.instanceId, ...userIds.splice(0, MAX_USERS_PER_PAYLOAD)].join(',');
      // A lost notification delays a waiting pull until its timeout and loses no data.
      this.client
        .query('SELECT pg_notify($1, $2)', [CHANNEL, payload])
        .catch((error: unknown) => this.logger.warn({ err: error }, 'Sync notification failed'));
    }
    this.publishTimer = setTimeout(() => this.publish(), PUBLISH_INTERVAL_MS).unref();
  }
}

export async function createSyncNotifier({
  config,
  logger,
}: {
  config: Pick<Config, 'databaseUrl'>;
  logger: Logger;
}): Promise<SyncNotifier> {
  const notifier = new SyncNotifier(config.databaseUrl, logger);
  await notifier.connect();
  return notifier;
}
