import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from '../auth/tables';

/** A token belongs to a session, so signing out stops that device's pushes. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull(),
  },
  (table) => [index().on(table.token)],
);
