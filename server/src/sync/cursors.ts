import type { Pool } from 'pg';

import type { Page, PageRequest } from './readPage';

const MAX_UNUSED_CURSOR_COUNT = 20;

// A session's cursors are deleted with it, so a row in the result also proves that the session has not ended.
const ACKNOWLEDGE_CURSOR_SQL = `
  WITH stored_cursor AS (
    SELECT versions::jsonb FROM sync_cursors WHERE session_id = $2 AND id = $4
  ), deleted_cursors AS (
    DELETE FROM sync_cursors WHERE session_id = $2 AND id <> $4 AND EXISTS (SELECT FROM stored_cursor)
    RETURNING set_config('synchronous_commit', 'off', true)
  )
  SELECT (SELECT last_change_id FROM sync_clients WHERE user_id = $1 AND client_id = $3) AS "lastChangeId"
  FROM stored_cursor WHERE versions = (
    SELECT jsonb_object_agg(scope_id, (SELECT version FROM scopes WHERE id = scope_id))
    FROM scope_members WHERE user_id = $1
  )`;

/**
 * Deletes the session's other cursors, which a phone that sends a known one no longer needs. Returns the empty page
 * when the cursor is up to date, for a fraction of the cost of `readPage`.
 */
export async function acknowledgeCursor(pool: Pool, request: PageRequest): Promise<Page | undefined> {
  const { userId, sessionId, clientId, cursorId } = request;
  if (cursorId === null) return undefined;
  const {
    rows: [row],
  } = await pool.query<{ lastChangeId: string | null }>({
    name: 'sync_acknowledge_cursor',
    text: ACKNOWLEDGE_CURSOR_SQL,
    values: [userId, sessionId, clientId, cursorId],
  });
  return (
    row && { cursor: cursorId, hasMore: false, isReset: false, lastChangeId: Number(row.lastChangeId), entries: [] }
  );
}

/** Using a cursor deletes the session's others. This bounds a session that keeps resetting and uses none. */
export async function deleteSurplusCursors(pool: Pool, sessionId: string): Promise<void> {
  await pool.query(
    `DELETE FROM sync_cursors WHERE session_id = $1
      AND id IN (SELECT id FROM sync_cursors WHERE session_id = $1 ORDER BY sequence_number DESC OFFSET $2)`,
    [sessionId, MAX_UNUSED_CURSOR_COUNT],
  );
}
