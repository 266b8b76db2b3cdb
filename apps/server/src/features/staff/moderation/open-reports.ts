import type { Page } from '@veteran-fitness/core/schemas/common';
import type { ReportGroup } from '@veteran-fitness/core/schemas/staff';
import { and, eq, getTableColumns, inArray, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../../platform/database/connection';
import { keyset } from '../../../platform/database/paging';
import { profiles, reports } from '../../../platform/database/schema';
import { AUTHORED_TABLES } from '../../community/authored';
import type { Paging } from './lists';

async function readTargets(db: Database, ids: string[]): Promise<Map<string, ReportGroup['target']>> {
  const found = await Promise.all(
    Object.values(AUTHORED_TABLES).map((table) => db.select().from(table).where(inArray(table.id, ids))),
  );
  return new Map(found.flat().map((row) => [row.id, row]));
}

/** One group for each reported item, the one that has waited longest first. */
export async function listOpenReports(db: Database, query: Paging): Promise<Page<ReportGroup>> {
  const isOpen = eq(reports.status, 'open');
  const other = alias(reports, 'other');
  const earlier = db
    .select({ id: other.id })
    .from(other)
    .where(
      and(
        eq(other.target_id, reports.target_id),
        eq(other.status, 'open'),
        sql`(${other.created_at}, ${other.id}) < (${reports.created_at}, ${reports.id})`,
      ),
    );
  const paging = keyset([reports.created_at, reports.id], query, 'asc');
  const { items: firsts, next_cursor } = paging.page(
    await db
      .select({ ...getTableColumns(reports), author: profiles })
      .from(reports)
      .innerJoin(profiles, eq(profiles.id, reports.target_author_id))
      .where(and(isOpen, notExists(earlier), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit),
  );

  const ids = firsts.map((first) => first.target_id);
  const targets = await readTargets(db, ids);
  const all = await db
    .select({ ...getTableColumns(reports), reporter_name: profiles.display_name })
    .from(reports)
    .innerJoin(profiles, eq(profiles.id, reports.reporter_id))
    .where(and(isOpen, inArray(reports.target_id, ids)))
    .orderBy(...paging.orderBy);

  const groups = firsts.map(({ target_id: id, target_type, author }) => ({
    id,
    target_type,
    author,
    target: targets.get(id) ?? null,
    reports: all.filter((report) => report.target_id === id),
  }));
  // Another moderator may have settled one between the two reads.
  return { items: groups.filter((group) => group.reports.length > 0), next_cursor };
}
