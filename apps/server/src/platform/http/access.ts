import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller, FindCaller } from '../callers';
import type { ProfileRow } from '../database/schema';
import { ApiError, forbidden } from '../errors';

/**
 * Who may call a route, declared as `config: { access: 'member' }`. A route without it fails at start.
 * `member` has a profile, `unsuspended` is a member who may post, and staff must be unsuspended too.
 */
export type Access = 'public' | 'signed-in' | 'member' | 'unsuspended' | 'curator' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
    /** The caller's profile, on routes for members and staff. */
    member: ProfileRow;
  }
}

/** A browser can't set a header on a WebSocket, so there the token comes as the subprotocols `bearer, <token>`. */
export function tokenOf({ headers, ws }: FastifyRequest): string {
  const offered = ws ? headers['sec-websocket-protocol']?.match(/^bearer\s*,\s*(\S+)$/) : undefined;
  return (offered ?? headers.authorization?.match(/^Bearer +(\S+)$/i))?.[1] ?? '';
}

/** Throws the 401 or 403 unless the caller has that access. An open socket uses it to check again. */
export function authorize(caller: Caller | undefined, access: Exclude<Access, 'public'>): asserts caller {
  if (!caller) throw new ApiError(401, 'unauthorized', 'Please sign in again.');
  if (access === 'signed-in') return;
  const { profile } = caller;
  const forStaff = access === 'curator' || access === 'moderator';
  if (forStaff && profile?.role !== access) throw forbidden(`Only a ${access} can do that.`);
  if (!profile) throw forbidden('Finish setting up your profile first.', 'profile_required');
  if (access !== 'member' && profile.suspended) {
    throw forbidden(
      "Your account is suspended, so you can't do that. You can still train and read.",
      'suspended',
    );
  }
}

export function denyByDefault(app: FastifyInstance, findCaller: FindCaller): void {
  app.decorateRequest('caller');
  app.decorateRequest('member');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} must declare config.access.`);
  });

  // Before the body is read, so a stranger can't make the server parse or store anything.
  app.addHook('preParsing', async (request) => {
    const access = request.routeOptions.config.access!;
    if (access === 'public' || request.is404) return;
    const token = tokenOf(request);
    const caller = token ? await findCaller(token) : undefined;
    authorize(caller, access);
    request.caller = caller;
    if (caller.profile) request.member = caller.profile;
  });
}
