import { newReport, report } from '@veteran-fitness/core/schemas/community';
import { and, eq, sql } from 'drizzle-orm';
import { reports as reportRows } from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import type { Feature } from '../../platform/http/feature';
import { AUTHORED_TABLES, visibleTo } from '../community/authored';

export const reports: Feature = async (app, { db }) => {
  app.post(
    '/reports',
    { config: { access: 'member' }, schema: { body: newReport, response: { 201: report } } },
    async ({ member, body }, reply) => {
      const table = AUTHORED_TABLES[body.target_type];
      const [target] = await db
        .select({ target_author_id: table.author_id, target_body: table.body })
        .from(table)
        .where(and(eq(table.id, body.target_id), visibleTo(member.id, table)));
      if (!target) throw notFound(body.target_type);

      const [saved] = await db
        .insert(reportRows)
        .values({ ...body, ...target, reporter_id: member.id })
        // Reporting again keeps the first copy of the text, which the author may have tidied since.
        .onConflictDoUpdate({
          target: [reportRows.target_id, reportRows.reporter_id],
          targetWhere: sql`status = 'open'`,
          set: { reason: body.reason },
        })
        .returning();
      return reply.code(201).send(saved!);
    },
  );
};
