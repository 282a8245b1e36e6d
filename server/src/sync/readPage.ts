import { type EntityName, LIMITS } from '@daymark/domain';
import type { Pool } from 'pg';

const PAGE_ENTRY_LIMIT = LIMITS.pullPageRecordCount;
/** A page ends with the record that passes this size, so that long notes cannot exhaust memory. */
const PAGE_BYTE_LIMIT = 4_000_000;

/** From scope id to a version in that scope. */
export type ScopeVersions = Record<string, number>;

/** The page's records of one entity in one scope, or its removals in one scope. */
export interface PageSection {
  scopeId: string;
  /** `null` for removals. */
  entity: EntityName | null;
  lastVersion: number;
  /** JSON objects, separated by commas. */
  items: string;
}

export interface Page {
  isSessionActive: boolean;
  lastChangeId: number;
  /** `null` when the cursor is unknown. */
  cursorVersions: ScopeVersions | null;
  /** The latest version of each scope that the user may see. */
  currentVersions: ScopeVersions;
  sections: PageSection[];
  hasMore: boolean;
}

export interface PageRequest {
  userId: string;
  sessionId: string;
  clientId: string;
  cursorId: string | null;
  /** A known cursor proves that the phone no longer needs the session's others. */
  shouldDeleteOtherCursors: boolean;
}

interface PageRow extends Pick<Page, 'isSessionActive' | 'cursorVersions'> {
  lastChangeId: string | null;
  currentVersions: ScopeVersions | null;
  scopeId: string | null;
  entity: EntityName | null;
  lastVersion: string;
  items: string;
  isFull: boolean | null;
}

// One statement reads one snapshot, so memberships, versions, records and lastChangeId agree with each other.
// The lateral join yields each scope's entries in version order, so a limit keeps a prefix of every scope.
// A scope read from version 0 needs no removals, because the phone holds nothing of it.
const READ_PAGE_SQL = `
  WITH stored_cursor AS (
    SELECT versions::jsonb FROM sync_cursors WHERE session_id = $2 AND id = $4
  ), deleted_cursors AS (
    DELETE FROM sync_cursors WHERE $5 AND session_id = $2 AND id <> $4 AND EXISTS (SELECT FROM stored_cursor)
    RETURNING set_config('synchronous_commit', 'off', true)
  ), visible_scopes AS (
    SELECT scope_id,
      (SELECT version FROM scopes WHERE id = scope_id) AS version,
      coalesce(((SELECT versions FROM stored_cursor) ->> scope_id::text)::bigint, 0) AS since
    FROM scope_members WHERE user_id = $1
  ), entries AS (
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
  ), sections AS (
    SELECT scope_id, entity, max(version) AS last_version, string_agg(data::text, ',') AS items,
      sum(count(*)) OVER () >= ${PAGE_ENTRY_LIMIT} OR max(total_byte_count) >= ${PAGE_BYTE_LIMIT} AS is_full
    FROM entries WHERE total_byte_count - byte_count < ${PAGE_BYTE_LIMIT}
    GROUP BY scope_id, entity
  )
  SELECT EXISTS (SELECT FROM sessions WHERE id = $2) AS "isSessionActive",
    (SELECT last_change_id FROM sync_clients WHERE user_id = $1 AND client_id = $3) AS "lastChangeId",
    (SELECT versions FROM stored_cursor) AS "cursorVersions",
    (SELECT json_object_agg(scope_id, version) FROM visible_scopes) AS "currentVersions",
    NULL AS "scopeId", NULL AS entity, NULL AS "lastVersion", NULL AS items, NULL AS "isFull"
  UNION ALL
  SELECT NULL, NULL, NULL, NULL, scope_id, entity, last_version, items, is_full FROM sections
`;

/** Reads what the user's scopes gained after the cursor. The records stay JSON text from PostgreSQL to the response. */
export async function readPage(pool: Pool, request: PageRequest): Promise<Page> {
  const { rows } = await pool.query<PageRow>({
    name: 'sync_read_page',
    text: READ_PAGE_SQL,
    values: [request.userId, request.sessionId, request.clientId, request.cursorId, request.shouldDeleteOtherCursors],
  });
  const header = rows.find((row) => row.scopeId === null);
  return {
    isSessionActive: header?.isSessionActive ?? false,
    lastChangeId: Number(header?.lastChangeId ?? 0),
    cursorVersions: header?.cursorVersions ?? null,
    currentVersions: header?.currentVersions ?? {},
    sections: rows.flatMap(({ scopeId, entity, lastVersion, items }) =>
      scopeId === null ? [] : [{ scopeId, entity, lastVersion: Number(lastVersion), items }],
    ),
    hasMore: rows.some((row) => row.isFull),
  };
}
