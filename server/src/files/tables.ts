import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** Where each undeleted attachment's content is stored. Clients never see a storage key. */
export const storedFiles = pgTable('stored_files', {
  attachmentId: uuid().primaryKey(),
  storageKey: text().notNull(),
});
