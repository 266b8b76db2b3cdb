import { idParams, pageOf, pageQuery } from '@veteran-fitness/core/schemas/common';
import { notice, pushToken } from '@veteran-fitness/core/schemas/community';
import { and, eq } from 'drizzle-orm';
import { notices as noticeRows, pushTokens } from '../../platform/database/schema';
import { noBody, type Feature } from '../../platform/http/feature';
import { listNotices } from './notices';

export const notices: Feature = async (app, { db, now }) => {
  app.get(
    '/notices',
    { config: { access: 'member' }, schema: { querystring: pageQuery, response: { 200: pageOf(notice) } } },
    ({ member, query }) => listNotices(db, member, query),
  );

  // It succeeds for one that is gone, as another of the member's devices may have got there first.
  app.delete(
    '/notices/:id',
    { config: { access: 'member' }, schema: { params: idParams, response: { 204: noBody } } },
    async ({ member, params }, reply) => {
      await db.delete(noticeRows).where(and(eq(noticeRows.id, params.id), eq(noticeRows.user_id, member.id)));
      return reply.code(204).send();
    },
  );

  app.put(
    '/push-token',
    { config: { access: 'member' }, schema: { body: pushToken, response: { 204: noBody } } },
    async ({ member, body }, reply) => {
      const latest = { token: body.token, updated_at: now().toISOString() };
      await db
        .insert(pushTokens)
        .values({ user_id: member.id, ...latest })
        .onConflictDoUpdate({ target: pushTokens.user_id, set: latest });
      return reply.code(204).send();
    },
  );
};
