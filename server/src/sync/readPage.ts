import { randomUUID } from 'node:crypto';

import { type EntityName, LIMITS } from '@daymark/domain';
import type { Pool } from 'pg';

import { createUnauthorizedError } from '../auth/sessions';

const PAGE_ENTRY_LIMIT = LIMITS.pullPageRecordCount;
/** A page ends with the record that passes this size, so that long notes cannot exhaust memory. */
const PAGE_BYTE_LIMIT = 4_000_000;

export interface PageRequest {
  userId: string;
  sessionId: string;
  clientId: string;
  cursorId: string | null;
}

interface PageEntry {
  /** `null` for a removal. */
  entity: EntityName | null;
  json: string;
}

interface PageHeader {
  /** The request's own cursor when nothing is new. */
  cursor: string;
  hasMore: boolean;
  isReset: boolean;
  lastChangeId: number;
}

export interface Page extends PageHeader {
  entries: PageEntry[];
}

// One statement reads one snapshot, so memberships, versions, records and lastChangeId agree with each other.
// The lateral join yields each scope's entries in version order, so a limit keeps a prefix of every scope.
// A scope read from version 0 needs no removals, because the phone holds nothing of it.
// The commit does not wait for the disk, because a cursor that a crash loses causes only a reset.
const READ_PAGE_SQL = `
  WITH stored_cursor AS (
    SELECT (SELECT versions::jsonb FROM sync_cursors WHERE session_id = $2 AND id = $4) AS versions
  ), visible_scopes AS (
    SELECT scope_id,
      (SELECT version FROM scopes WHERE id = scope_id) AS version,
      coalesce(((SELECT versions FROM stored_cursor) ->> scope_id::text)::bigint, 0) AS since
    FROM scope_members WHERE user_id = $1 AND EXISTS (SELECT FROM sessions WHERE id = $2)
  ), candidates AS (
    SELECT scope_id, entry.*, sum(byte_count) OVER (ROWS UNBOUNDED PRECEDING) AS total_byte_count
    FROM visible_scopes CROSS JOIN LATERAL (
      (SELECT version, entity, byte_count, data FROM records
        WHERE scope_id = visible_scopes.scope_id AND version > since ORDER BY version LIMIT ${PAGE_ENTRY_LIMIT})
      UNION ALL
      (SELECT version, NULL, 0, json_build_object('entity', entity, 'entityId', entity_id, 'scopeId', scope_id)
        FROM removals WHERE scope_id = visible_scopes.scope_id AND version > since AND since > 0
        ORDER BY version LIMIT ${PAGE_ENTRY_LIMIT})
      ORDER BY version
    ) AS entry
    WHERE visible_scopes.version > since
    LIMIT ${PAGE_ENTRY_LIMIT}
  ), entries AS (
    SELECT * FROM candidates WHERE total_byte_count - byte_count < ${PAGE_BYTE_LIMIT}
  ), page AS (
    SELECT count(*) = ${PAGE_ENTRY_LIMIT} OR coalesce(max(total_byte_count), 0) >= ${PAGE_BYTE_LIMIT} AS is_full FROM entries
  ), next_cursor AS (
    SELECT CASE WHEN is_full THEN (SELECT jsonb_object_agg(scope_id, since) FROM visible_scopes)
        || (SELECT jsonb_object_agg(scope_id, version)
          FROM (SELECT scope_id, max(version) AS version FROM entries GROUP BY scope_id) AS latest)
      ELSE (SELECT jsonb_object_agg(scope_id, version) FROM visible_scopes) END AS versions
    FROM page
  ), inserted_cursor AS (
    INSERT INTO sync_cursors (session_id, id, versions)
    SELECT id, $5, next_cursor.versions FROM sessions, stored_cursor, next_cursor
    WHERE id = $2 AND next_cursor.versions IS DISTINCT FROM stored_cursor.versions FOR KEY SHARE OF sessions
    RETURNING set_config('synchronous_commit', 'off', true)
  )
  SELECT entity, data::text AS json FROM entries
  UNION ALL
  SELECT NULL, json_build_object('entity', 'scope', 'entityId', scope_id, 'scopeId', scope_id)::text
  FROM stored_cursor, next_cursor, jsonb_object_keys(stored_cursor.versions) AS scope_id
  WHERE NOT next_cursor.versions ? scope_id
  UNION ALL
  SELECT 'header', json_build_object(
    'cursor', CASE WHEN next_cursor.versions = stored_cursor.versions THEN $4 ELSE $5 END,
    'hasMore', is_full,
    'isReset', stored_cursor.versions IS NULL,
    'lastChangeId', coalesce((SELECT last_change_id FROM sync_clients WHERE user_id = $1 AND client_id = $3), 0)
  )::text
  FROM stored_cursor, next_cursor, page WHERE next_cursor.versions IS NOT NULL
`;

/**
 * Reads what the user's scopes gained and lost after the cursor, and stores the cursor that follows the page. The
 * records stay JSON text from PostgreSQL to the response.
 *
 * @throws ApiError 401 when the session has ended.
 */
export async function readPage(pool: Pool, { userId, sessionId, clientId, cursorId }: PageRequest): Promise<Page> {
  const { rows } = await pool.query<PageEntry | { entity: 'header'; json: string }>({
    name: 'sync_read_page',
    text: READ_PAGE_SQL,
    values: [userId, sessionId, clientId, cursorId, randomUUID()],
  });
  const headerRow = rows.find((row) => row.entity === 'header');
  if (!headerRow) throw createUnauthorizedError();
  const header = JSON.parse(headerRow.json) as PageHeader;
  return { entries: rows.filter((row) => row.entity !== 'header'), ...header };
}
