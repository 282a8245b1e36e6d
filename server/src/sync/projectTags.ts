import { SUCCESSOR_CREATED_AT } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import type { RecordWrite } from './recordWrite';

/** Keyed by both ids, so that each pair occurs once. */
type TagUsages = Map<string, { project_id: string; tag_id: string }>;

const USAGES_SQL = 'json_to_recordset($1) AS usage (project_id uuid, tag_id uuid)';

/** Only the acting user's own tags are linked, so that guessing another user's id reveals nothing. */
const LINK_TAGS_SQL = `
  INSERT INTO project_tags (project_id, tag_id)
  SELECT usage.project_id, tag_id FROM ${USAGES_SQL} JOIN records ON records.id = tag_id
  WHERE scope_id = $2 AND entity IN ('category', 'label')
  ON CONFLICT DO NOTHING RETURNING project_id AS "projectId"`;

/** A deleted task still uses its categories, because a member can see it and restore it. */
const UNLINK_TAGS_SQL = `
  DELETE FROM project_tags USING ${USAGES_SQL}
  WHERE project_tags.project_id = usage.project_id AND project_tags.tag_id = usage.tag_id AND NOT EXISTS (
    SELECT FROM records WHERE scope_id = usage.project_id
      AND coalesce(data -> 'categoryIds', data -> 'labelIds')::jsonb ? usage.tag_id::text
    OFFSET 0
  ) RETURNING project_tags.project_id AS "projectId"`;

function getProjectUsage(write: RecordWrite, side: 'previous' | 'next') {
  if (write.entity === 'task') return { projectId: write[side]?.projectId, tagIds: write[side]?.categoryIds };
  if (write.entity === 'project') return { projectId: write.id, tagIds: write[side]?.labelIds };
  return {};
}

/** Adds the tags that a project has through the record's `side` and not through its other side. */
function collectUsages(usages: TagUsages, write: RecordWrite, side: 'previous' | 'next'): void {
  const { projectId, tagIds = [] } = getProjectUsage(write, side);
  if (!projectId || tagIds.length === 0) return;
  const other = getProjectUsage(write, side === 'next' ? 'previous' : 'next');
  for (const tagId of tagIds) {
    if (other.projectId === projectId && other.tagIds?.includes(tagId)) continue;
    usages.set(projectId + tagId, { project_id: projectId, tag_id: tagId });
  }
}

/** Brings `project_tags` in line with stored `writes`, and returns the ids of the projects whose rows changed. */
export async function updateProjectTags(
  { client }: Transaction,
  writes: readonly RecordWrite[],
  actorId: string | null,
): Promise<string[]> {
  const addedUsages: TagUsages = new Map();
  const removedUsages: TagUsages = new Map();
  for (const write of writes) {
    // A new successor copies categories that the acting user did not choose.
    const isNewSuccessor = !write.previous && write.next?.createdAt === SUCCESSOR_CREATED_AT;
    if (!isNewSuccessor) collectUsages(addedUsages, write, 'next');
    collectUsages(removedUsages, write, 'previous');
  }

  async function runStatement(text: string, usages: TagUsages, ...values: unknown[]): Promise<string[]> {
    if (usages.size === 0) return [];
    const { rows } = await client.query<{ projectId: string }>(text, [JSON.stringify([...usages.values()]), ...values]);
    return rows.map((row) => row.projectId);
  }
  return [
    ...(await runStatement(LINK_TAGS_SQL, addedUsages, actorId)),
    ...(await runStatement(UNLINK_TAGS_SQL, removedUsages)),
  ];
}
