import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { buildApp } from './app';
import { PATHS } from './paths';
import type { Feature } from './platform/http/feature';
import { UNUSED_SMTP_URL } from './testing';
import { useServer } from './testing/use-server';

const webRoot = await mkdtemp(join(tmpdir(), 'veteran-fitness-web-'));
const BUNDLE = 'console.log("app");\n'.repeat(5000);
const WEB_FILES = {
  'app/index.html': 'phone',
  'app/sw.js': 'worker',
  'app/_expo/static/js/entry-0a1b.js': BUNDLE,
  'admin/index.html': 'staff',
  'private.txt': 'private',
};
for (const [path, content] of Object.entries(WEB_FILES)) {
  await mkdir(dirname(join(webRoot, path)), { recursive: true });
  await writeFile(join(webRoot, path), content);
}
Object.assign(PATHS, { phoneApp: join(webRoot, 'app'), staffArea: join(webRoot, 'admin') });
afterAll(() => rm(webRoot, { recursive: true }));

describe('local mode', () => {
  const server = useServer();

  test('a route that declares no access stops the start', async () => {
    const careless: Feature = async (app) => void app.get('/open', async () => 'secret');
    await expect(buildApp(server.platform, [careless])).rejects.toThrow(
      'GET /open must declare config.access.',
    );
  });

  test.each([
    [{ host: 'localhost:3000', origin: 'http://localhost:3000' }, 200],
    [{ host: '[::1]:3000' }, 200],
    [{ host: 'rebound.example.test' }, 403],
    [{ host: '192.0.2.5:3000' }, 403],
    [{ origin: 'https://other.example.test' }, 403],
    [{ origin: 'null' }, 403],
    [{ 'x-forwarded-for': '192.0.2.5' }, 403],
    [{ forwarded: 'for=192.0.2.5' }, 403],
  ])('a request with %j gets %i', async (headers, status) => {
    expect((await server.app.inject({ url: '/health', headers })).statusCode).toBe(status);
  });

  test.each([
    ['broken JSON', 'application/json', '{"email":', 400],
    ['a form', 'application/x-www-form-urlencoded', 'email=a', 400],
    ['plain text', 'text/plain', 'hello', 400],
    ['a list', 'application/json', '[]', 400],
    ['no body', 'application/json', '', 400],
    ['a huge body', 'application/json', JSON.stringify({ email: 'a'.repeat(200_000) }), 413],
  ])('%s gets a plain refusal', async (_name, type, payload, status) => {
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/code',
      headers: { 'content-type': type },
      payload,
    });
    expect(reply.statusCode).toBe(status);
    expect(reply.json()).toMatchObject({
      code: expect.stringMatching(/^[a-z_]+$/),
      message: expect.stringMatching(/^[A-Z].*\.$/),
    });
  });

  test('a content type with no body is harmless', async () => {
    const member = await server.member();
    const reply = await member.request('POST', '/auth/sign-out', undefined, {
      'content-type': 'application/json',
    });
    expect(reply.status).toBe(204);
  });

  test('the OpenAPI description has bodies, replies and security', async () => {
    const { paths } = (await server.get('/openapi.json')).body;
    expect(paths['/auth/code'].post.security).toEqual([]);
    expect(paths['/profile'].put.security).toEqual([{ bearer: [] }]);
    expect(
      paths['/profile'].put.requestBody.content['application/json'].schema.properties.display_name.maxLength,
    ).toBe(30);
    expect(Object.keys(paths['/profile'].put.responses)).toEqual(['200', 'default']);
  });

  test('each web app answers for its own screens, and is checked afresh on every visit', async () => {
    expect((await server.get('/')).headers.get('location')).toBe('/app/');
    expect((await server.get('/admin')).headers.get('location')).toBe('/admin/');
    const pages = {
      '/app/': 'phone',
      '/app/routine/7?a=b.c': 'phone',
      '/app/sw.js': 'worker',
      '/admin/reports': 'staff',
    };
    for (const [path, content] of Object.entries(pages)) {
      const { body, headers } = await server.get(path);
      expect([String(body), headers.get('cache-control')]).toEqual([content, 'public, max-age=0']);
    }
  });

  test('a hashed file is compressed and cached for good', async () => {
    const { body, headers } = await server.get('/app/_expo/static/js/entry-0a1b.js', {
      'accept-encoding': 'gzip',
    });
    expect(body.length).toBe(BUNDLE.length);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each(['/app/assets/gone.js', '/app/..%2Fprivate.txt', '/app/%00.js', '/app/%E0%A4%A', '/nowhere'])(
    '%s is refused',
    async (path) => {
      const { status, body, headers } = await server.get(path);
      expect([400, 404]).toContain(status);
      expect([Object.keys(body), headers.get('cache-control')]).toEqual([['code', 'message'], 'no-store']);
    },
  );
});

describe('production', () => {
  const server = useServer({
    mode: 'production',
    env: { SMTP_URL: UNUSED_SMTP_URL, REQUESTS_PER_MINUTE: '5' },
  });
  const get = (url: string, remoteAddress: string, headers = {}) =>
    server.app.inject({ url, remoteAddress, headers });

  test('it answers under any name, with security headers', async () => {
    const { statusCode, headers } = await get('/app/', '192.0.2.1', { host: 'fitness.example.test' });
    expect(statusCode).toBe(200);
    expect(headers['content-security-policy']).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  });

  test('a network address has one count over all routes, which a forged header does not escape', async () => {
    const statuses = [];
    for (const [n, url] of ['/health', '/profile', '/nowhere', '/app/', '/health', '/profile'].entries()) {
      statuses.push((await get(url, '192.0.2.2', { 'x-forwarded-for': `198.51.100.${n}` })).statusCode);
    }
    expect(statuses).toEqual([200, 401, 404, 200, 200, 429]);

    const throughProxy = await get('/health', '127.0.0.1', { 'x-forwarded-for': '192.0.2.2' });
    expect([throughProxy.json().code, throughProxy.headers['retry-after']]).toEqual([
      'rate_limited',
      expect.any(String),
    ]);
    expect((await get('/health', '127.0.0.1', { 'x-forwarded-for': '192.0.2.3' })).statusCode).toBe(200);
  });
});
