import { exercise } from '@veteran-fitness/core/schemas/catalogue';
import { idParams } from '@veteran-fitness/core/schemas/common';
import {
  exerciseChanges,
  exerciseFlagChanges,
  newExercise,
  newRoutine,
  routineChanges,
  routineFlagChanges,
  staffCatalogue,
  staffRoutine,
} from '@veteran-fitness/core/schemas/staff';
import { exercises } from '../../../platform/database/schema';
import { noBody, type Feature } from '../../../platform/http/feature';
import { changeExercise, createExercise, deleteExercise, flagExercises } from './exercises';
import { changeRoutines, createRoutine, deleteRoutine, readCuratedRoutines } from './routines';

const config = { access: 'curator' } as const;

export const staffLibrary: Feature = async (app, platform) => {
  const { db } = platform;

  app.get(
    '/staff/catalogue',
    { config, schema: { response: { 200: staffCatalogue, 304: noBody } } },
    async ({ caller, headers }, reply) => {
      reply.header('etag', `W/"${caller.catalogue_version}"`);
      if (headers['if-none-match']?.includes(caller.catalogue_version)) return reply.code(304).send();
      // Routines first, so that none holds an exercise made after the exercises were read.
      const routines = await readCuratedRoutines(db);
      return { routines, exercises: await db.select().from(exercises) };
    },
  );

  app.post(
    '/staff/exercises',
    { config, schema: { body: newExercise, response: { 201: exercise } } },
    async ({ body }, reply) => reply.code(201).send(await createExercise(platform, body)),
  );

  app.patch(
    '/staff/exercises',
    { config, schema: { body: exerciseFlagChanges, response: { 204: noBody } } },
    async ({ body: { ids, ...flags } }, reply) => {
      await flagExercises(db, ids, flags);
      return reply.code(204).send();
    },
  );

  app.patch(
    '/staff/exercises/:id',
    { config, schema: { params: idParams, body: exerciseChanges, response: { 200: exercise } } },
    ({ params, body }) => changeExercise(platform, params.id, body),
  );

  app.delete(
    '/staff/exercises/:id',
    { config, schema: { params: idParams, response: { 204: noBody } } },
    async ({ params }, reply) => {
      await deleteExercise(platform, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/staff/routines',
    { config, schema: { body: newRoutine, response: { 201: staffRoutine } } },
    async ({ body }, reply) => reply.code(201).send(await createRoutine(db, body)),
  );

  app.patch(
    '/staff/routines',
    { config, schema: { body: routineFlagChanges, response: { 204: noBody } } },
    async ({ body: { ids, published } }, reply) => {
      await changeRoutines(db, ids, { published });
      return reply.code(204).send();
    },
  );

  app.patch(
    '/staff/routines/:id',
    { config, schema: { params: idParams, body: routineChanges, response: { 200: staffRoutine } } },
    async ({ params, body }) => (await changeRoutines(db, [params.id], body))[0]!,
  );

  app.delete(
    '/staff/routines/:id',
    { config, schema: { params: idParams, response: { 204: noBody } } },
    async ({ params }, reply) => {
      await deleteRoutine(db, params.id);
      return reply.code(204).send();
    },
  );
};
