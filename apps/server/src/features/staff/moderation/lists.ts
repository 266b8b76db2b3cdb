import type { Page } from '@veteran-fitness/core/schemas/common';
import type { Authored } from '@veteran-fitness/core/schemas/community';
import type {
  ContentQuery,
  MemberQuery,
  StaffAction,
  StaffMember,
} from '@veteran-fitness/core/schemas/staff';
import { and, eq, getTableColumns, ilike, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../../platform/database/connection';
import { keyset } from '../../../platform/database/paging';
import { accounts, profiles, staffActions } from '../../../platform/database/schema';
import { withAuthorName, type AuthoredTable } from '../../community/authored';

export type Paging = Parameters<typeof keyset>[1];

// A typed % or _ is text, not a pattern.
const holds = (column: PgColumn, typed: string): SQL =>
  ilike(column, `%${typed.replace(/[\\%_]/g, '\\$&')}%`);

/** Newest first, hidden ones too. */
export async function listContent(
  db: Database,
  table: AuthoredTable,
  query: ContentQuery,
): Promise<Page<Authored>> {
  const { q, hidden, author_id } = query;
  const paging = keyset([table.created_at, table.id], query);
  const chosen = and(
    paging.where,
    hidden === undefined ? undefined : eq(table.hidden, hidden),
    author_id ? eq(table.author_id, author_id) : undefined,
  );

  // A page of each kind of match, since with an OR between them no index could serve either.
  function matching(typed: string): SQL {
    const pageOfIds = (match: SQL) =>
      db
        .select({ id: table.id })
        .from(table)
        .where(and(chosen, match))
        .orderBy(...paging.orderBy)
        .limit(paging.limit);
    const authors = db.select({ id: profiles.id }).from(profiles).where(holds(profiles.display_name, typed));
    return inArray(
      table.id,
      pageOfIds(holds(table.body, typed)).unionAll(pageOfIds(inArray(table.author_id, authors))),
    );
  }

  const rows = await db
    .select(withAuthorName(table))
    .from(table)
    .where(q ? matching(q) : chosen)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

export async function listMembers(db: Database, query: MemberQuery): Promise<Page<StaffMember>> {
  const { q, suspended } = query;
  const paging = keyset([profiles.created_at, profiles.id], query);
  const rows = await db
    .select()
    .from(profiles)
    .where(
      and(
        paging.where,
        q ? holds(profiles.display_name, q) : undefined,
        suspended === undefined ? undefined : eq(profiles.suspended, suspended),
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

export async function listActions(db: Database, query: Paging): Promise<Page<StaffAction>> {
  const paging = keyset([staffActions.created_at, staffActions.id], query);
  const rows = await db
    .select({
      ...getTableColumns(staffActions),
      staff_email: accounts.email,
      member_name: profiles.display_name,
    })
    .from(staffActions)
    .leftJoin(accounts, eq(accounts.id, staffActions.staff_id))
    .leftJoin(profiles, eq(profiles.id, staffActions.member_id))
    .where(paging.where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows as StaffAction[]);
}
