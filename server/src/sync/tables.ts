import type { EntityName, ProjectRole, SyncMetadata } from '@daymark/domain';
import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { sessions, users } from '../auth/tables';
import { instant } from '../database/columns';

export type ScopeKind = 'user' | 'team' | 'project';

/**
 * A scope's id is the id of its user, its team or its project. Its row is the lock that orders the scope's writes.
 * The row outlives the scope's contents, so that the id is never reused with versions that restart.
 */
export const scopes = pgTable('scopes', {
  id: uuid().primaryKey(),
  kind: text().$type<ScopeKind>().notNull(),
  version: bigint({ mode: 'number' }).notNull().default(0),
});

export const scopeMembers = pgTable(
  'scope_members',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    scopeId: uuid()
      .notNull()
      .references(() => scopes.id),
    role: text().$type<ProjectRole>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.scopeId] }), index().on(table.scopeId)],
);

/** Every synced record of every entity. Only `storeWrites` writes to it. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    scopeId: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    entity: text().$type<EntityName>().notNull(),
    /** The parent of a checklist item, a comment or an attachment. */
    taskId: uuid(),
    /** When the server received the deletion, which starts the retention period. */
    deletedAt: instant(),

    // Copies of a task's fields, so that reports aggregate without parsing `data`.
    projectId: uuid(),
    assigneeId: uuid(),
    completedAt: instant(),
    completedById: uuid(),
    deadlineDate: date(),
    deadlineAt: instant(),
    timeNeededMin: integer(),

    byteCount: integer()
      .notNull()
      .generatedAlwaysAs(sql`octet_length(data::text)`),
    /** The record as a pull sends it. `json` keeps the text, which `jsonb` would have to serialise for each pull. */
    data: json().$type<SyncMetadata>().notNull(),
  },
  (table) => [
    index().on(table.scopeId, table.version),
    index('records_task_id_index')
      .on(table.taskId)
      .where(sql`task_id is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index()
      .on(table.scopeId, table.entity)
      .where(sql`entity <> 'task'`),
    index()
      .on(table.projectId, table.completedAt)
      .where(sql`project_id is not null and deleted_at is null`),
    // Account deletion finds the user's comments in projects that they have left.
    index('records_comment_author_index')
      .on(sql`(data ->> 'authorId')`)
      .where(sql`entity = 'comment'`),
  ],
);

/** A record that left a scope by a move or by the purge. */
export const removals = pgTable(
  'removals',
  {
    scopeId: uuid().notNull(),
    entityId: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    entity: text().$type<EntityName>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scopeId, table.entityId] }), index().on(table.scopeId, table.version)],
);

/** The categories and labels that a project embeds. Only a tag's owner adds a row, by using the tag there. */
export const projectTags = pgTable(
  'project_tags',
  { projectId: uuid().notNull(), tagId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.projectId, table.tagId] }), index().on(table.tagId)],
);

export const syncClients = pgTable(
  'sync_clients',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    clientId: uuid().notNull(),
    lastChangeId: bigint({ mode: 'number' }).notNull(),
    /** The rejections that the client may not have received yet. */
    rejections: json().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] })],
);

export const syncCursors = pgTable(
  'sync_cursors',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** From scope id to the last version that the session received. */
    versions: json().$type<Record<string, number>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })],
);
