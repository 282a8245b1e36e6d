import { index, integer, pgTable, primaryKey, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

/** Identity and credentials. The display name and preferences are in the user's synced record. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** Lower case. */
  email: text().notNull().unique(),
  emailVerifiedAt: instant(),
  passwordHash: text(),
  googleSubject: text().unique('users_google_subject_unique'),
  /** The local part of the e-mail-in address, in lower case. */
  emailInToken: text().notNull().unique('users_email_in_token_unique'),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .unique('accounts_owner_id_unique')
      .references(() => users.id, { onDelete: 'cascade' }),
    trialEndsAt: instant().notNull(),
    subscriptionPlan: text({ enum: ['premium', 'team'] }),
    subscriptionStatus: text({ enum: ['active', 'past_due', 'canceled', 'none'] })
      .notNull()
      .default('none'),
    billingPeriod: text({ enum: ['monthly', 'yearly', 'none'] })
      .notNull()
      .default('none'),
    paidUntil: instant(),
    seats: integer().notNull().default(1),
    /** The account whose seat this account's owner holds. A team's owner refers to their own account. */
    teamId: uuid().references((): AnyPgColumn => accounts.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.teamId)],
);
export type AccountRow = typeof accounts.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    kind: text({ enum: ['phone', 'watch'] }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Repeats the user's account, so that authentication reads one row. */
    accountId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A user has at most one valid code for each purpose. */
export const mailedCodes = pgTable(
  'mailed_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: ['reset', 'verification'] }).notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);
