import { isIPv4 } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { forbidden } from '../errors';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];
const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;

const hostnameOf = (url: string): string => (URL.canParse(url) ? new URL(url).hostname : '');

/**
 * Local mode trusts whoever reaches it. So it must not be reachable through a tunnel, from another
 * site's page, or under a name that someone has pointed at this machine.
 */
export function refuseForeignRequests(app: FastifyInstance, mode: 'local' | 'lan'): void {
  app.addHook('onRequest', async ({ headers }) => {
    const host = hostnameOf(`http://${headers.host}`);
    const origin = headers.origin === undefined ? host : hostnameOf(headers.origin);
    const ownHost = LOOPBACK_NAMES.includes(host) || (mode === 'lan' && isIPv4(host));
    const ownOrigin = origin === host || LOOPBACK_NAMES.includes(origin);
    if (!ownHost || !ownOrigin || Object.keys(headers).some((name) => PROXY_HEADER.test(name))) {
      throw forbidden(
        'Local mode answers only at the address that it printed, and never through a proxy.',
        'local_only',
      );
    }
  });
}
