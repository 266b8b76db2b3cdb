import type { Page } from '@veteran-fitness/core/schemas/common';
import type { Authored } from '@veteran-fitness/core/schemas/community';
import type {
  ContentQuery,
  MemberQuery,
  StaffAction,
  StaffMember,
} from '@veteran-fitness/core/schemas/staff';
import { and, eq, getTableColumns, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { keyset } from '../../../platform/database/paging';
import { accounts, profiles, staffActions } from '../../../platform/database/schema';
import { withAuthorName, type AuthoredTable } from '../../community/authored';

export type Paging = Parameters<typeof keyset>[1];

// Not LIKE, in which a typed % or _ would be a pattern.
const holds = (text: SQLWrapper, typed: string): SQL => sql`strpos(lower(${text}), lower(${typed})) > 0`;

/** Newest first, hidden ones too. */
export async function listContent(
  db: Database,
  table: AuthoredTable,
  query: ContentQuery,
): Promise<Page<Authored>> {
  const { q, hidden, author_id } = query;
  const columns = withAuthorName(table);
  const paging = keyset([table.created_at, table.id], query);
  const rows = await db
    .select(columns)
    .from(table)
    .where(
      and(
        paging.where,
        q ? or(holds(table.body, q), holds(columns.author_name, q)) : undefined,
        hidden === undefined ? undefined : eq(table.hidden, hidden),
        author_id ? eq(table.author_id, author_id) : undefined,
      ),
    )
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
