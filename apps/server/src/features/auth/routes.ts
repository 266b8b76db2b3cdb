import { normalizeIP } from '@fastify/rate-limit';
import {
  codeRequest,
  newPassword,
  passwordSignIn,
  signInReply,
  verifyRequest,
  type SignInReply,
} from '@veteran-fitness/core/schemas/account';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ACCESS_CHANGED } from '../../platform/callers';
import { tokens } from '../../platform/database/schema';
import { invalid } from '../../platform/errors';
import { noBody, type Feature } from '../../platform/http/feature';
import { signIn } from './accounts';
import { CODE_LIFE_MINUTES, redeemCode, sendCode, STAND_IN_CODE } from './codes';
import { CODES_SENT, FAILURES, takeBoth } from './limits';
import { isPassword, setPassword } from './passwords';

const WRONG = {
  code: "That code isn't right, or it has expired. Check it, or ask for a new one.",
  password: "That e-mail address and password don't match. You can sign in with a code instead.",
};

export const auth: Feature = async (app, platform) => {
  const { db, events, limiter, settings } = platform;

  // In local mode every request comes from this machine.
  const networkOf = (request: FastifyRequest): string | undefined =>
    settings.mode === 'local' ? undefined : normalizeIP(request.ip);

  /** A try is counted before it is checked, so that guesses sent all at once can't pass the limit. */
  async function attempt(
    request: FastifyRequest,
    email: string,
    proof: keyof typeof WRONG,
    isRight: () => Promise<boolean>,
  ): Promise<SignInReply> {
    const refund = await takeBoth(limiter, FAILURES, { email, network: networkOf(request) });
    // Not a 401, which would sign the app out.
    if (!(await isRight())) throw invalid(proof, WRONG[proof], `wrong_${proof}`);
    await refund();
    return signIn(db, settings.mode, email);
  }

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { body: codeRequest, response: { 202: z.object({ message: z.string() }) } },
    },
    async (request, reply) => {
      const { email } = request.body;
      if (settings.mode === 'local') {
        return reply
          .code(202)
          .send({ message: `This is a local server, so no e-mail is sent. The code is ${STAND_IN_CODE}.` });
      }
      const refund = await takeBoth(limiter, CODES_SENT, { email, network: networkOf(request) });
      await sendCode(platform, email).catch(async (error) => {
        await refund();
        throw error;
      });
      const message =
        settings.mode === 'lan'
          ? 'Your code is in the terminal that runs the server.'
          : `We sent your code by e-mail. It works for ${CODE_LIFE_MINUTES} minutes.`;
      return reply.code(202).send({ message });
    },
  );

  app.post(
    '/auth/verify',
    { config: { access: 'public' }, schema: { body: verifyRequest, response: { 200: signInReply } } },
    (request) => {
      const { email, code } = request.body;
      return attempt(request, email, 'code', () => redeemCode(platform, email, code));
    },
  );

  app.post(
    '/auth/password',
    { config: { access: 'public' }, schema: { body: passwordSignIn, response: { 200: signInReply } } },
    (request) => {
      const { email, password } = request.body;
      return attempt(request, email, 'password', () => isPassword(db, email, password));
    },
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'signed-in' }, schema: { response: { 204: noBody } } },
    async ({ caller }, reply) => {
      await db.delete(tokens).where(eq(tokens.hash, caller.token_hash));
      await events.publish(ACCESS_CHANGED, { user_id: caller.id });
      return reply.code(204).send();
    },
  );

  app.put(
    '/profile/password',
    { config: { access: 'signed-in' }, schema: { body: newPassword, response: { 204: noBody } } },
    async ({ caller, body }, reply) => {
      await setPassword(platform, caller, body.password);
      return reply.code(204).send();
    },
  );
};
