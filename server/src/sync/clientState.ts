import type { Transaction } from '../database/transaction';
import type { Rejection } from './schemas';

export interface ClientKey {
  userId: string;
  clientId: string;
}

export interface ClientState {
  lastChangeId: number;
  /** The rejections that the client may not have received yet. */
  rejections: Rejection[];
}

// The caller of each function holds the locks of the users' scopes, which keep other pushes from their clients' rows.

const READ_CLIENTS_SQL = `
  SELECT (SELECT true FROM sessions WHERE id = "sessionId") AS "isSessionActive", (
    SELECT json_build_object('lastChangeId', last_change_id, 'rejections', rejections)
    FROM sync_clients WHERE user_id = "userId" AND client_id = "clientId"
  ) AS state
  FROM json_to_recordset($1) AS request (index int, "sessionId" uuid, "userId" uuid, "clientId" uuid) ORDER BY index`;

const STORE_CLIENTS_SQL = `
  INSERT INTO sync_clients (user_id, client_id, last_change_id, rejections)
  SELECT "userId", "clientId", "lastChangeId", rejections::json
  FROM json_to_recordset($1) AS client ("userId" uuid, "clientId" uuid, "lastChangeId" bigint, rejections text)
  ON CONFLICT (user_id, client_id) DO UPDATE SET last_change_id = excluded.last_change_id, rejections = excluded.rejections`;

/** One state for each request, or `null` where its session has ended. */
export async function readClientStates(
  { client }: Transaction,
  requests: readonly (ClientKey & { sessionId: string })[],
): Promise<(ClientState | null)[]> {
  const { rows } = await client.query<{ isSessionActive: true | null; state: ClientState | null }>({
    name: 'sync_read_clients',
    text: READ_CLIENTS_SQL,
    values: [JSON.stringify(requests.map((request, index) => ({ index, ...request })))],
  });
  return rows.map(({ isSessionActive, state }) => isSessionActive && (state ?? { lastChangeId: 0, rejections: [] }));
}

export async function storeClientStates(
  { client }: Transaction,
  states: readonly (ClientKey & ClientState)[],
): Promise<void> {
  if (states.length === 0) return;
  // `rejections` is nested as text, because a message can quote a NUL, which PostgreSQL refuses to unescape.
  const rows = states.map((state) => ({ ...state, rejections: JSON.stringify(state.rejections) }));
  await client.query({ name: 'sync_store_clients', text: STORE_CLIENTS_SQL, values: [JSON.stringify(rows)] });
}
