import { bodyOf, type Client } from '../../../testing';

const CURATOR_PATHS = /^\/staff\/(catalogue|exercises|routines)/;

/** Every staff route that the server describes, so that a new one can't escape the tests. */
export async function staffRoutes(client: Client) {
  const paths: Record<string, object> = bodyOf(await client.get('/openapi.json')).paths;
  return Object.entries(paths)
    .filter(([path]) => path.startsWith('/staff/'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => ({
        method: method.toUpperCase(),
        path,
        role: CURATOR_PATHS.test(path) ? 'curator' : 'moderator',
      })),
    );
}
