import type { EntityName, EntityRecord, RejectionCode, User } from '@daymark/domain';
import { v4 as createUuid } from 'uuid';

import { RecordTable } from '../../src/sync/recordTable';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

export interface Rejection {
  changeId: number;
  status: number;
  code: RejectionCode;
  message: string;
}

/** The records that a cursor's holder has received, by `getRecordKey`. */
export type Snapshot = Map<string, EntityRecord>;

export interface Session {
  token: string;
  userId: string;
  snapshotsByCursor: Map<string, Snapshot>;
}

export function getRecordKey(entity: EntityName, id: string): string {
  return `${entity}:${id}`;
}

/** Everything that the in-memory server stores. */
export class ServerState {
  readonly records = new RecordTable();
  readonly sessions = new Map<string, Session>();
  readonly passwordsByUserId = new Map<string, string>();
  readonly resetCodesByEmail = new Map<string, string>();
  readonly fileContents = new Map<string, ArrayBuffer>();
  /** Each is called once, at the next write. */
  readonly waitingPulls = new Set<() => void>();
  private readonly clients = new Map<string, { lastChangeId: number; rejections: Rejection[] }>();

  constructor(readonly getNow: () => string) {}

  getClient(userId: string, clientId: string) {
    const key = `${userId} ${clientId}`;
    const client = this.clients.get(key) ?? { lastChangeId: 0, rejections: [] };
    this.clients.set(key, client);
    return client;
  }

  findUser(email: string): User | undefined {
    return Array.from(this.records.iterateRecords('user')).find((user) => user.email === email);
  }

  getUser(userId: string): User {
    const user = this.records.getRecord('user', userId);
    if (!user) throw new HttpError(401, 'unauthorized');
    return user;
  }

  canSeeScope(user: User, scopeId: string): boolean {
    if (scopeId === user.id || scopeId === this.records.getRecord('account', user.accountId)?.team?.id) return true;
    return this.records.getRecord('project', scopeId)?.memberIds.includes(user.id) ?? false;
  }

  createSession(userId: string): string {
    const token = createUuid();
    this.sessions.set(token, { token, userId, snapshotsByCursor: new Map() });
    return token;
  }

  endSessions(userId: string): void {
    for (const session of this.sessions.values()) if (session.userId === userId) this.sessions.delete(session.token);
    this.wakePulls();
  }

  writeRecords(entries: readonly EntityRecord[]): void {
    this.records.setEntries(entries);
    this.wakePulls();
  }

  wakePulls(): void {
    for (const wakePull of this.waitingPulls) wakePull();
  }
}

export interface RouteContext {
  request: Request;
  state: ServerState;
  /** Throws a 401 `HttpError` when the request has no valid token. */
  requireSession: () => Session;
}

export type RouteHandler = (context: RouteContext) => Response | Promise<Response>;

/** Keys are a method and a path, such as `GET /files/:id`. */
export type RouteHandlers = Record<string, RouteHandler>;

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}
