import {
  homeRoutines,
  listExercises,
  listRoutines,
  rankCatalogue,
  routineFit,
  withPersonalRoutines,
  type HomeRoutines,
  type ResolvedRoutine,
} from '@veteran-fitness/core/ranking';
import { catalogue as catalogueReply } from '@veteran-fitness/core/schemas/catalogue';
import {
  exerciseListQuery,
  rankedExercisePage,
  rankedRoutinePage,
  routineListQuery,
} from '@veteran-fitness/core/schemas/ranked';
import type { FastifyReply } from 'fastify';
import { noBody, type Feature } from '../../platform/http/feature';
import { currentCatalogue } from './current';
import { exercisePageJson } from './exercise-json';
import { pageFrom } from './paging';
import { routinesOwnedBy } from './queries';

/** Fastify sends a buffer as it is, so the route's response schema only describes it. */
function sendJson(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

function inHomeOrder(
  listed: ResolvedRoutine[],
  { at_your_place, elsewhere }: HomeRoutines,
): ResolvedRoutine[] {
  const chosen = new Set(listed);
  return [...at_your_place.routines, ...elsewhere.routines].filter((routine) => chosen.has(routine));
}

export const catalogue: Feature = async (app, { db }) => {
  app.get(
    '/catalogue',
    { config: { access: 'signed-in' }, schema: { response: { 200: catalogueReply, 304: noBody } } },
    async ({ caller, headers }, reply) => {
      const { json, etag } = await currentCatalogue(db, caller);
      reply.header('etag', etag);
      // The header may list several tags, with or without the weak mark.
      const unchanged = headers['if-none-match']?.includes(etag.replace('W/', ''));
      return unchanged ? reply.code(304).send() : sendJson(reply, json);
    },
  );

  app.get(
    '/exercises',
    {
      config: { access: 'member' },
      schema: { querystring: exerciseListQuery, response: { 200: rankedExercisePage } },
    },
    async ({ caller, member, query }, reply) => {
      const { prepared } = await currentCatalogue(db, caller);
      const { items, close_matches } = listExercises(rankCatalogue(prepared, member), query);
      return sendJson(reply, exercisePageJson({ ...pageFrom(items, query), close_matches }, member));
    },
  );

  app.get(
    '/routines',
    {
      config: { access: 'member' },
      schema: { querystring: routineListQuery, response: { 200: rankedRoutinePage } },
    },
    async ({ caller, member, query }) => {
      const { prepared } = await currentCatalogue(db, caller);
      const ranking = rankCatalogue(
        withPersonalRoutines(prepared, await routinesOwnedBy(db, member.id)),
        member,
      );
      const { items, close_matches } = listRoutines(ranking, query);
      const home = query.view === 'home' ? homeRoutines(ranking) : undefined;
      const page = pageFrom(home ? inHomeOrder(items, home) : items, query);
      return {
        ...page,
        items: page.items.map((routine) => ({ ...routine, fit: routineFit(routine, member) })),
        close_matches: close_matches && page.total > 0,
        notice: home?.notice?.text ?? null,
      };
    },
  );
};
