import { randomUUID } from 'node:crypto';
import { CHAT_CLOSE_CODES } from '@veteran-fitness/core/contract';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { chatMessages, profiles } from '../../platform/database/schema';
import { bodyOf, createClient, startServer, type Member } from '../../testing';
import { useServer } from '../../testing/use-server';
import { setHidden } from '../community/moderation';
import { joinChat } from '../community/testing/join-chat';
import { badTexts } from '../community/testing/writing';
import { CHAT } from './messages';
import { HEARTBEAT_MS, MAX_UNSENT_BYTES } from './room';

const server = useServer();
const history = async (member: Member, query = '') => bodyOf(await member.get(`/chat?${query}`)).items;
afterEach(() => server.app?.websocketServer.clients.forEach((socket) => socket.terminate()));

describe('messages', () => {
  test('they reach the whole room in the order sent, and page backwards through the history', async () => {
    const [ana, ben] = [await server.member({ display_name: 'Ana' }), await server.member()];
    const [sender, reader] = [await joinChat(ana), await joinChat(ben)];
    // The last makes the largest event, as JSON spends six bytes on each of its characters.
    const bodies = ['one', '💪'.repeat(500), '\u0001'.repeat(500)];
    for (const body of bodies) sender.say(body);

    const frames = await reader.received(3);
    expect(frames).toMatchObject(
      bodies.map((body) => ({ type: 'message', message: { body, author_name: 'Ana' } })),
    );
    expect(await sender.received(3)).toEqual(frames);
    const [first, second, third] = frames.map((frame) => frame.message);
    expect(await history(ben, 'limit=2')).toEqual([third, second]);
    expect(await history(ben, `limit=2&before=${third.id}`)).toEqual([second, first]);
    expect((await ben.get(`/chat?before=${randomUUID()}`)).status).toBe(404);
  });

  test('one sent again under its id is confirmed to the sender, and the room sees it once', async () => {
    const [sender, reader] = [await joinChat(await server.member()), await joinChat(await server.member())];
    const id = randomUUID();
    sender.say('Once', id);
    sender.say('Once', id);
    sender.say('Next');
    expect(await sender.received(3)).toMatchObject([
      { message: { id } },
      { message: { id } },
      { type: 'message' },
    ]);
    expect((await reader.received(2)).map((frame) => frame.message.body)).toEqual(['Once', 'Next']);
  });

  test('bad text and bad frames get a clear error, use none of the limit, and leave the socket open', async () => {
    const chat = await joinChat(await server.member());
    const cases = badTexts('Message', 500);
    for (const [text] of cases) chat.say(text!);
    for (const frame of ['{', 'null', '{"type":"hidden"}']) chat.socket.send(frame);
    chat.send({ type: 'ping' });
    chat.say('Still here');

    const notAFrame = 'A frame must be a JSON object whose type is "message" or "ping".';
    const messages = [...cases.map(([, message]) => message), 'A frame must be JSON.', notAFrame, notAFrame];
    expect(await chat.received(messages.length + 2)).toMatchObject([
      ...messages.map((message) => ({
        type: 'error',
        code: 'invalid_input',
        message: expect.stringContaining(message!),
      })),
      { type: 'pong' },
      { message: { body: 'Still here' } },
    ]);
  });

  test('a member sends five in ten seconds, over all their devices', async () => {
    const ana = await server.member();
    const [phone, tablet] = [await joinChat(ana), await joinChat(ana)];
    for (const device of [phone, tablet]) for (const body of 'abcd') device.say(body);

    const errors = () => [...phone.frames, ...tablet.frames].filter((frame) => frame.type === 'error');
    await expect.poll(() => phone.frames.length + tablet.frames.length, { timeout: 20_000 }).toBe(13);
    expect(errors()).toMatchObject(Array(3).fill({ code: 'rate_limited' }));

    server.advanceClock(10_000);
    const before = phone.frames.length;
    phone.say('Later');
    expect((await phone.received(before + 1)).at(-1).message.body).toBe('Later');
  });

  test('a hidden one leaves open chats and the history, except for its author, and can come back', async () => {
    const [ana, ben] = [await server.member(), await server.member()];
    const reader = await joinChat(ben);
    (await joinChat(ana)).say('Something rude');
    const [{ message }] = await reader.received(1);

    await setHidden(server.platform, 'message', message.id, true);
    expect((await reader.received(2))[1]).toEqual({ type: 'hidden', id: message.id });
    expect(await history(ben)).not.toContainEqual(expect.objectContaining({ id: message.id }));
    expect(await history(ana, 'limit=1')).toEqual([{ ...message, hidden: true }]);

    await setHidden(server.platform, 'message', message.id, false);
    expect((await reader.received(3))[2]).toEqual({ type: 'message', message });
  });
});

describe('access', () => {
  test('a socket needs a token and a profile', async () => {
    await expect(server.openSocket()).rejects.toThrow('401');
    await expect(createClient(server.url, 'made-up').openSocket()).rejects.toThrow('401');
    await expect((await server.signIn()).openSocket()).rejects.toThrow('403');
  });

  test('a suspension takes hold on an open socket, which can still read', async () => {
    const ana = await server.member();
    const chat = await joinChat(ana);
    await server.db.update(profiles).set({ suspended: true }).where(eq(profiles.id, ana.id));
    chat.say('Hello');
    expect(await chat.received(1)).toMatchObject([{ type: 'error', code: 'suspended' }]);
    expect(await server.db.$count(chatMessages, eq(chatMessages.author_id, ana.id))).toBe(0);

    (await joinChat(await server.member())).say('Morning');
    expect((await chat.received(2))[1].message.body).toBe('Morning');
  });

  test.each([
    ['POST', '/auth/sign-out'],
    ['DELETE', '/profile'],
  ])("%s %s closes that member's sockets, and no one else's", async (method, path) => {
    const ana = await server.member();
    const [hers, other] = [await joinChat(ana), await joinChat(await server.member())];
    await ana.request(method, path);
    expect(await hers.closed).toBe(CHAT_CLOSE_CODES.signedOut);
    other.send({ type: 'ping' });
    expect(await other.received(1)).toEqual([{ type: 'pong' }]);
  });
});

describe('bad connections', () => {
  test('a reader who stops reading is cut off, and the others miss nothing', async () => {
    const ana = await server.member();
    const stalled = await joinChat(ana);
    const serverSide = [...server.app.websocketServer.clients].at(-1)!;
    const reader = await joinChat(ana);
    stalled.socket.pause();

    // The system's own buffers take some megabytes first.
    const event = { type: 'hidden', id: 'x'.repeat(7000) } as const;
    let sent = 0;
    while (serverSide.readyState === WebSocket.OPEN && sent < 10_000) {
      expect(serverSide.bufferedAmount).toBeLessThanOrEqual(MAX_UNSENT_BYTES);
      await server.platform.events.publish(CHAT, event);
      if (++sent % 20 === 0) await reader.received(sent);
    }
    expect(serverSide.readyState).not.toBe(WebSocket.OPEN);
    expect(await reader.received(sent)).toHaveLength(sent);
  });

  test('a socket that misses a heartbeat is dropped, and one that answers stays', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const own = await startServer();
    onTestFinished(async () => {
      vi.useRealTimers();
      await own.stop();
    });
    const ana = await own.member();
    const live = await joinChat(ana);
    const silent = new WebSocket(live.socket.url, ['bearer', ana.token], { autoPong: false });
    const next = (socket: WebSocket, event: string) => new Promise((resolve) => socket.once(event, resolve));
    await next(silent, 'open');

    vi.advanceTimersByTime(HEARTBEAT_MS);
    await next(live.socket, 'ping');
    // Its answer shows that the server has read the pong sent before it.
    live.send({ type: 'ping' });
    await next(live.socket, 'message');

    vi.advanceTimersByTime(HEARTBEAT_MS);
    await Promise.all([next(silent, 'close'), next(live.socket, 'ping')]);
    expect(live.socket.readyState).toBe(WebSocket.OPEN);
  });
});
