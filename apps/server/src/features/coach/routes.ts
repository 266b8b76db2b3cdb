import { COACH_FAILED, emergencyWording, libraryAnswer } from '@veteran-fitness/core/coach';
import { LIMITS } from '@veteran-fitness/core/contract';
import { candidatesFor } from '@veteran-fitness/core/generation';
import {
  coachMessage,
  coachQuestion,
  coachReply,
  type CoachQuestion,
  type CoachReply,
} from '@veteran-fitness/core/schemas/coach';
import { pageOf, pageQuery } from '@veteran-fitness/core/schemas/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../platform/errors';
import { noBody, type Feature } from '../../platform/http/feature';
import { currentCatalogue } from '../catalogue/current';
import { dailyLimit, spendingOne } from '../generation/daily-limit';
import { clearHistory, readHistory, storeExchange, type Answer } from './history';
import { conversation } from './prompt';

const QUESTIONS = dailyLimit('coach questions', LIMITS.coachQuestionsPerDay);

export const coach: Feature = async (app, { db, limiter, model, now, settings }) => {
  async function answerTo(
    { message: question, ...today }: CoachQuestion,
    { caller, member }: FastifyRequest,
  ): Promise<Answer> {
    const { prepared } = await currentCatalogue(db, caller);
    const candidates = candidatesFor(prepared, { ...member, ...today }, question);
    if (!model) return { ...libraryAnswer(candidates), source: 'library' };
    const history = await readHistory(db, member.id, { limit: LIMITS.coachContextMessages });
    const body = await model.complete(conversation(candidates, history.items, question));
    if (body === null) throw new ApiError(503, 'coach_failed', COACH_FAILED);
    // Models use Markdown's bold however they are asked not to, and the app shows text as it is.
    return { body: body.replace(/\*\*(.+?)\*\*/g, '$1'), source: 'model' };
  }

  app.get(
    '/coach',
    {
      config: { access: 'member' },
      schema: { querystring: pageQuery, response: { 200: pageOf(coachMessage) } },
    },
    ({ member, query }) => readHistory(db, member.id, query),
  );

  app.post(
    '/coach',
    { config: { access: 'member' }, schema: { body: coachQuestion, response: { 200: coachReply } } },
    (request) => {
      const { member, body } = request;
      const replyWith = async (answer: Answer): Promise<CoachReply> => {
        const shared = { user_id: member.id, created_at: now().toISOString() };
        return { reply: answer.body, messages: await storeExchange(db, shared, body.message, answer) };
      };
      // This waits for no model, can't be contradicted by one, and is never refused for the limit.
      const urgent = emergencyWording(body.message, settings.HELP_CONTACTS);
      if (urgent) return replyWith({ body: urgent, source: 'safety' });
      return spendingOne(limiter, QUESTIONS, member.id, async () => replyWith(await answerTo(body, request)));
    },
  );

  app.delete(
    '/coach',
    { config: { access: 'member' }, schema: { response: { 204: noBody } } },
    async ({ member }, reply) => {
      await clearHistory(db, member.id);
      return reply.code(204).send();
    },
  );
};
