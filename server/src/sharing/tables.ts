import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';
import { instant } from '../database/columns';
import { scopes } from '../sync/tables';

/** A row changes only under its scope's lock. A closed row stays for a while, so that its link can say why. */
export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: ['project', 'team'] }).notNull(),
    /** The id of the project or the team. */
    scopeId: uuid()
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    /** Lower case. */
    email: text().notNull(),
    role: text({ enum: ['editor', 'commenter'] }).notNull(),
    inviterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    codeHash: text().notNull().unique('invitations_code_hash_unique'),
    /** An expired invitation is still `pending`, so that its sender can resend it. */
    status: text({ enum: ['pending', 'accepted', 'declined', 'revoked', 'replaced'] }).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.scopeId, table.email)
      .where(sql`status = 'pending'`),
    index().on(table.email),
    index().on(table.inviterId),
  ],
);
export type InvitationRow = typeof invitations.$inferSelect;
