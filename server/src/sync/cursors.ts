import { randomUUID } from 'node:crypto';

import type { Pool } from 'pg';

import type { Page, ScopeVersions } from './readPage';

const MAX_UNUSED_CURSOR_COUNT = 20;

/** The versions that a session holds once it has applied `page`. */
export function getNextVersions({ cursorVersions, currentVersions, sections, hasMore }: Page): ScopeVersions {
  if (!hasMore) return currentVersions;
  const versions = Object.fromEntries(Object.entries(cursorVersions ?? {}).filter(([id]) => id in currentVersions));
  for (const { scopeId, lastVersion } of sections) versions[scopeId] = Math.max(versions[scopeId] ?? 0, lastVersion);
  return versions;
}

/** The commit does not wait for the disk, because a cursor that a crash loses causes only a reset. */
export async function storeCursor(pool: Pool, sessionId: string, versions: ScopeVersions): Promise<string> {
  const cursorId = randomUUID();
  await pool.query({
    name: 'sync_store_cursor',
    text: `INSERT INTO sync_cursors (session_id, id, versions) SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
      RETURNING set_config('synchronous_commit', 'off', true)`,
    values: [sessionId, cursorId, JSON.stringify(versions)],
  });
  return cursorId;
}

/** Using a cursor deletes the session's others. This bounds a session that keeps resetting and uses none. */
export async function deleteSurplusCursors(pool: Pool, sessionId: string): Promise<void> {
  await pool.query(
    `DELETE FROM sync_cursors WHERE session_id = $1
      AND id IN (SELECT id FROM sync_cursors WHERE session_id = $1 ORDER BY sequence_number DESC OFFSET $2)`,
    [sessionId, MAX_UNUSED_CURSOR_COUNT],
  );
}
