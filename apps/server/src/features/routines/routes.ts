import { findExercise } from '@veteran-fitness/core/ranking';
import { newPersonalRoutine, routine } from '@veteran-fitness/core/schemas/catalogue';
import { idParams, pageOf, pageQuery } from '@veteran-fitness/core/schemas/common';
import { invalid } from '../../platform/errors';
import { noBody, type Feature } from '../../platform/http/feature';
import { currentCatalogue } from '../catalogue/current';
import { deleteOwnRoutine, pageOfOwnRoutines, saveOwnRoutine } from './queries';

export const personalRoutines: Feature = async (app, { db }) => {
  app.get(
    '/routines/mine',
    { config: { access: 'member' }, schema: { querystring: pageQuery, response: { 200: pageOf(routine) } } },
    ({ member, query }) => pageOfOwnRoutines(db, member.id, query),
  );

  app.post(
    '/routines',
    { config: { access: 'member' }, schema: { body: newPersonalRoutine, response: { 201: routine } } },
    async ({ caller, member, body }, reply) => {
      const { prepared } = await currentCatalogue(db, caller);
      const items = body.items.map((item) => ({ ...item, exercise_id: item.exercise_id.toLowerCase() }));
      const unknown = items.findIndex((item) => !findExercise(prepared, item.exercise_id));
      if (unknown !== -1) {
        throw invalid(
          `items.${unknown}.exercise_id`,
          `Exercise ${unknown + 1} of this routine is not in the library.`,
        );
      }
      return reply.code(201).send(await saveOwnRoutine(db, member.id, { ...body, items }));
    },
  );

  app.delete(
    '/routines/:id',
    { config: { access: 'member' }, schema: { params: idParams, response: { 204: noBody } } },
    async ({ member, params }, reply) => {
      await deleteOwnRoutine(db, member.id, params.id);
      return reply.code(204).send();
    },
  );
};
