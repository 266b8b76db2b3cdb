import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ProfileChanges } from '@veteran-fitness/core/schemas/account';
import WebSocket from 'ws';

export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

export type Client = ReturnType<typeof createClient>;
export type Member = Client & { id: string; email: string; token: string };

/** Calls a server over HTTP. A body is sent as JSON, unless it is FormData. */
export function createClient(url: string, token?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(String(bytes)) : bytes,
    };
  }

  /** Resolves once open. `frames` gathers what arrives. */
  async function openSocket(path = '/chat') {
    const socket = new WebSocket(url.replace('http', 'ws') + path, token ? ['bearer', token] : []);
    const frames: Reply['body'][] = [];
    socket.on('message', (data) => frames.push(JSON.parse(String(data))));
    await once(socket, 'open');
    return { socket, frames, send: (frame: unknown) => socket.send(JSON.stringify(frame)) };
  }

  return {
    url,
    request,
    openSocket,
    get: (path: string, headers?: Record<string, string>) => request('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
  };
}

export const DEFAULT_SITUATION = {
  equipment: ['bodyweight'],
  session_minutes: 10,
  location: 'home',
  goals: ['general_fitness'],
} satisfies ProfileChanges;

export const newEmail = () => `${randomUUID()}@example.test`;

/** The reply's body, or an error if the server refused. */
export function bodyOf({ status, body }: Reply) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A client with no token, and ways to sign in to a server in local mode. */
export function visitor(url: string) {
  const stranger = createClient(url);

  /** Signed in, but with no profile if the address is new. */
  async function signIn(email = newEmail(), code = '123456'): Promise<Member> {
    const { access_token, user_id } = bodyOf(await stranger.post('/auth/verify', { email, code }));
    return { ...createClient(url, access_token), id: user_id, email, token: access_token };
  }

  return {
    ...stranger,
    signIn,
    /** A new member who has finished onboarding. */
    async member({ email, ...profile }: ProfileChanges & { email?: string } = {}) {
      const member = await signIn(email);
      bodyOf(await member.put('/profile', { ...DEFAULT_SITUATION, ...profile }));
      return member;
    },
    curator: () => signIn('curator@example.test'),
    moderator: () => signIn('moderator@example.test'),
  };
}
