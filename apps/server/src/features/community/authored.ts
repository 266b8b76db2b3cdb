import type { ReportTarget } from '@veteran-fitness/core/contract';
import type { Draft } from '@veteran-fitness/core/schemas/community';
import { and, eq, getTableColumns, not, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { chatMessages, comments, posts, profiles } from '../../platform/database/schema';
import { ApiError } from '../../platform/errors';

/** Where members' words are kept. */
export const AUTHORED_TABLES = {
  post: posts,
  comment: comments,
  message: chatMessages,
} satisfies Record<ReportTarget, unknown>;

export type AuthoredTable = (typeof AUTHORED_TABLES)[ReportTarget];

/** Hidden content is gone for everyone but its author. */
export function visibleTo(viewerId: string, table: AuthoredTable): SQL {
  return or(not(table.hidden), eq(table.author_id, viewerId))!;
}

/** The table's columns and the author's present name, for `select` or `returning`. */
export function withAuthorName<Table extends AuthoredTable>(
  table: Table,
): Table['_']['columns'] & { author_name: SQL<string> } {
  return {
    ...getTableColumns(table),
    // Spelled out, as Drizzle drops the table's name from columns in a one-table query.
    author_name: sql<string>`(SELECT display_name FROM ${profiles} author WHERE author.id = ${table}.author_id)`,
  };
}

/** After an insert found its id taken: refuses unless the row is this same draft, sent before. */
export async function checkResent(
  db: Database,
  table: AuthoredTable,
  authorId: string,
  draft: Draft,
): Promise<void> {
  const same = and(eq(table.id, draft.id!), eq(table.author_id, authorId), eq(table.body, draft.body));
  if ((await db.$count(table, same)) === 0) {
    throw new ApiError(409, 'conflict', 'That id is already in use. Send it again with a new one.');
  }
}
