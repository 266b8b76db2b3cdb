import {
  profile as profileReply,
  profileChanges,
  situation,
  type Profile,
} from '@veteran-fitness/core/schemas/account';
import type { Caller } from '../../platform/callers';
import type { ProfileRow } from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import { noBody, type Feature } from '../../platform/http/feature';
import { parseInput } from '../../platform/http/validation';
import { deleteAccount } from './delete-account';
import { changeProfile, createProfile } from './queries';

function withAccount({ email, has_password }: Caller, row: ProfileRow): Profile {
  return { ...row, email, has_password };
}

export const profile: Feature = async (app, platform) => {
  const { db } = platform;

  app.get(
    '/profile',
    { config: { access: 'signed-in' }, schema: { response: { 200: profileReply } } },
    async ({ caller }) => {
      if (!caller.profile) throw notFound('profile');
      return withAccount(caller, caller.profile);
    },
  );

  app.put(
    '/profile',
    { config: { access: 'signed-in' }, schema: { body: profileChanges, response: { 200: profileReply } } },
    async ({ caller, body }) => {
      const changes = body.branch === '' ? { ...body, branch: null } : body;
      const saved = caller.profile
        ? await changeProfile(db, caller.id, changes)
        : await createProfile(db, caller.id, { ...changes, ...parseInput(situation, changes) });
      return withAccount(caller, saved);
    },
  );

  app.delete(
    '/profile',
    { config: { access: 'signed-in' }, schema: { response: { 204: noBody } } },
    async ({ caller }, reply) => {
      await deleteAccount(platform, caller);
      return reply.code(204).send();
    },
  );
};
