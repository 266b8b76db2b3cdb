import {
  LOCATIONS,
  ROLES,
  type Equipment,
  type Goal,
  type SessionLength,
} from '@veteran-fitness/core/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, instantNow, primaryId, searchIndex } from './columns';

export const accounts = pgTable('accounts', {
  id: primaryId(),
  email: text().notNull().unique(),
  password_hash: text(),
  created_at: instantNow(),
});

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    created_at: instantNow(),
  },
  (table) => [index().on(table.user_id)],
);

/** The latest code sent to an address, which may have no account yet. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  code_hash: text().notNull(),
  tries: integer().notNull().default(0),
  expires_at: instant().notNull(),
});

export const profiles = pgTable(
  'profiles',
  {
    id: uuid()
      .primaryKey()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    display_name: text().notNull(),
    branch: text(),
    equipment: text().array().$type<Equipment[]>().notNull(),
    session_minutes: integer().$type<SessionLength>().notNull(),
    location: text({ enum: LOCATIONS }).notNull(),
    goals: text().array().$type<Goal[]>().notNull(),
    role: text({ enum: ROLES }).notNull().default('member'),
    notify_milestones: boolean().notNull().default(true),
    notify_replies: boolean().notNull().default(true),
    suspended: boolean().notNull().default(false),
    created_at: instantNow(),
  },
  (table) => [
    index().on(table.created_at, table.id),
    index('profiles_suspended')
      .on(table.created_at, table.id)
      .where(sql`suspended`),
    searchIndex(table.display_name),
  ],
);

/** A column whose row goes when the member deletes their account. */
export const memberId = () => uuid().references(() => profiles.id, { onDelete: 'cascade' });

export type ProfileRow = typeof profiles.$inferSelect;
