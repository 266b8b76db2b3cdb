import { sessionProblem, totalsOn, utcDateOf } from '@veteran-fitness/core/progress';
import { idParams, pageOf } from '@veteran-fitness/core/schemas/common';
import {
  newSession,
  progress,
  progressQuery,
  savedSession,
  session,
  sessionsQuery,
} from '@veteran-fitness/core/schemas/sessions';
import { invalid } from '../../platform/errors';
import { noBody, type Feature } from '../../platform/http/feature';
import { historyAround } from './history';
import { deleteSession, listSessions, saveSession } from './queries';

export const sessions: Feature = async (app, { db, now }) => {
  const config = { access: 'member' } as const;

  app.post(
    '/sessions',
    {
      config,
      schema: {
        description: 'Logs a session. Sending a `client_id` again succeeds and changes nothing.',
        body: newSession,
        response: { 200: savedSession },
      },
    },
    async ({ member, body }) => {
      const problem = sessionProblem(body, now());
      if (problem) throw invalid(problem.field, problem.message);
      return saveSession(db, member.id, body);
    },
  );

  app.get(
    '/sessions',
    {
      config,
      schema: {
        description: 'Newest first. `from` and `to` are local dates, and both are included.',
        querystring: sessionsQuery,
        response: { 200: pageOf(session) },
      },
    },
    ({ member, query }) => listSessions(db, member.id, query),
  );

  app.delete(
    '/sessions/:id',
    { config, schema: { params: idParams, response: { 204: noBody } } },
    async ({ member, params }, reply) => {
      await deleteSession(db, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/progress',
    {
      config,
      schema: {
        description: "`today` is the device's date. Without it, the UTC date is used.",
        querystring: progressQuery,
        response: { 200: progress },
      },
    },
    async ({ member, query: { today = utcDateOf(now()) } }) => {
      const history = await historyAround(db, member.id, today);
      return { ...totalsOn(history, today), history };
    },
  );
};
