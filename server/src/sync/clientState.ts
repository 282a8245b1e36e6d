import type { Transaction } from '../database/transaction';
import type { Rejection } from './schemas';

export interface ClientState {
  lastChangeId: number;
  /** The rejections that the client may not have received yet. */
  rejections: Rejection[];
}

// The last SELECT reads the row as it was before this statement.
const ADVANCE_CLIENT_SQL = `
  WITH advanced AS (
    INSERT INTO sync_clients (user_id, client_id, last_change_id) SELECT id, $2, $3 FROM users WHERE id = $1
    ON CONFLICT (user_id, client_id) DO UPDATE SET last_change_id = $3 WHERE sync_clients.last_change_id < $3
  )
  SELECT last_change_id AS "lastChangeId", rejections FROM sync_clients WHERE user_id = $1 AND client_id = $2`;

/** Raises the client's `lastChangeId` and returns its previous state. The caller holds the lock of the user's scope. */
export async function advanceClient(
  { client }: Transaction,
  userId: string,
  clientId: string,
  lastChangeId: number,
): Promise<ClientState> {
  const { rows } = await client.query<{ lastChangeId: string; rejections: Rejection[] }>({
    name: 'sync_advance_client',
    text: ADVANCE_CLIENT_SQL,
    values: [userId, clientId, lastChangeId],
  });
  return { lastChangeId: Number(rows[0]?.lastChangeId ?? 0), rejections: rows[0]?.rejections ?? [] };
}

export async function storeRejections(
  { client }: Transaction,
  userId: string,
  clientId: string,
  rejections: Rejection[],
): Promise<void> {
  await client.query('UPDATE sync_clients SET rejections = $3 WHERE user_id = $1 AND client_id = $2', [
    userId,
    clientId,
    JSON.stringify(rejections),
  ]);
}
