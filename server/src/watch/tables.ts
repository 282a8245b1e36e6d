import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from '../auth/tables';
import { instant } from '../database/columns';

/** A watch that displays its code and waits for a user to enter it. */
export const watchPairings = pgTable('watch_pairings', {
  codeHash: text().primaryKey(),
  secretHash: text().notNull().unique('watch_pairings_secret_hash_unique'),
  deviceName: text().notNull(),
  expiresAt: instant().notNull(),
});

export const watchDevices = pgTable('watch_devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  name: text().notNull(),
});
