import { isDeepStrictEqual } from 'node:util';

import { type Account, getPlanEndsAt, type Project, type ProjectRole, type Tag, type User } from '@daymark/domain';

import type { Transaction } from '../database/transaction';
import { updateProjectTags } from './projectTags';
import type { RecordWrite } from './recordWrite';
import { lockScopes } from './scopes';

interface EmbeddingSource {
  project: Project;
  members: { role: ProjectRole; user: User }[];
  tags: { entity: 'category' | 'label'; tag: Tag }[];
  ownerAccount: Account | null;
}

const READ_SOURCES_SQL = `
  SELECT project.data AS project,
    (SELECT coalesce(json_agg(json_build_object('role', role, 'user', data) ORDER BY role <> 'owner', user_id), '[]')
      FROM scope_members JOIN records ON records.id = user_id WHERE scope_members.scope_id = project.id) AS members,
    (SELECT coalesce(json_agg(json_build_object('entity', entity, 'tag', data) ORDER BY tag_id), '[]')
      FROM project_tags JOIN records ON records.id = tag_id
      WHERE project_tags.project_id = project.id AND deleted_at IS NULL) AS tags,
    (SELECT data FROM scope_members JOIN records ON records.scope_id = user_id AND entity = 'account'
      WHERE scope_members.scope_id = project.id AND role = 'owner' LIMIT 1) AS "ownerAccount"
  FROM records AS project WHERE id = ANY($1) AND entity = 'project'`;

const FIND_DEPENDENT_PROJECTS_SQL = `
  SELECT project_id AS id FROM project_tags WHERE tag_id = ANY($1)
  UNION
  SELECT id FROM scope_members JOIN scopes ON id = scope_id
  WHERE kind = 'project' AND (user_id = ANY($2) OR (user_id = ANY($3) AND role = 'owner'))`;

function embedSources({ project, members, tags, ownerAccount }: EmbeddingSource): Project {
  const summarizeTags = (entity: 'category' | 'label') =>
    tags.filter((entry) => entry.entity === entity).map(({ tag: { id, name, color } }) => ({ id, name, color }));
  return {
    ...project,
    ...(ownerAccount && {
      ownerId: ownerAccount.ownerId,
      accountId: ownerAccount.id,
      ownerPlanEndsAt: getPlanEndsAt(ownerAccount),
    }),
    shared: members.length > 1 || project.isSharedWithTeam,
    memberIds: members.map(({ user }) => user.id),
    members: members.map(({ role, user }) => ({
      userId: user.id,
      displayName: user.displayName,
      email: user.email,
      role,
    })),
    categories: summarizeTags('category'),
    labels: summarizeTags('label'),
  };
}

/** Locks the projects, and returns a write for each one whose embedded fields differ from their sources. */
export async function createEmbeddingWrites(
  transaction: Transaction,
  projectIds: readonly string[],
): Promise<RecordWrite<'project'>[]> {
  if (projectIds.length === 0) return [];
  await lockScopes(transaction, projectIds);
  const { rows } = await transaction.client.query<EmbeddingSource>(READ_SOURCES_SQL, [projectIds]);
  return rows
    .map((source) => ({
      entity: 'project' as const,
      id: source.project.id,
      previous: source.project,
      next: embedSources(source),
    }))
    .filter(({ previous, next }) => !isDeepStrictEqual(previous, next));
}

/** The ids of the projects whose embedded fields the stored `writes` may have made stale. */
export async function findStaleProjectIds(
  transaction: Transaction,
  writes: readonly RecordWrite[],
  actorId: string | null,
): Promise<string[]> {
  const projectIds = await updateProjectTags(transaction, writes, actorId);
  const [tagIds, memberIds, ownerIds]: [string[], string[], string[]] = [[], [], []];
  for (const { entity, id, previous, next } of writes) {
    if (entity === 'project' && next) projectIds.push(id);
    if (!previous) continue;
    if (entity === 'category' || entity === 'label') tagIds.push(id);
    if (entity === 'user' && (previous.displayName !== next?.displayName || previous.email !== next.email)) {
      memberIds.push(id);
    }
    if (entity === 'account' && next && getPlanEndsAt(previous) !== getPlanEndsAt(next)) ownerIds.push(next.ownerId);
  }
  if (tagIds.length + memberIds.length + ownerIds.length === 0) return projectIds;

  const { rows } = await transaction.client.query<{ id: string }>(FIND_DEPENDENT_PROJECTS_SQL, [
    tagIds,
    memberIds,
    ownerIds,
  ]);
  return [...projectIds, ...rows.map((row) => row.id)];
}
