import { CHAT_CLOSE_CODES } from '@veteran-fitness/core/contract';
import { ChatError, connectChat, HEARTBEAT_MS, SEND_TIMEOUT_MS } from './chat-socket';

let sockets;

/** A line that does only what the test tells it to. */
class FakeSocket {
  static OPEN = 1;
  readyState = 0;
  sent = [];

  constructor() {
    sockets.push(this);
  }

  send = (json) => this.sent.push(JSON.parse(json));
  close = () => (this.readyState = 3);
  opens = () => ((this.readyState = 1), this.onopen());
  hears = (frame) => this.onmessage({ data: JSON.stringify(frame) });
  drops = (code = 1006) => this.onclose({ code });
}

const DRAFT = { id: 'one', body: 'Hello' };
const listener = { onOpen: jest.fn(), onDrop: jest.fn(), onEvent: jest.fn(), onSignedOut: jest.fn() };
let chat;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  global.WebSocket = FakeSocket;
  sockets = [];
  chat = connectChat('token', listener);
  sockets[0].opens();
});
afterEach(() => chat.close());

test('it waits longer after each failure, up to 15 seconds', () => {
  for (const longest of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    const [start, tries] = [Date.now(), sockets.length];
    sockets.at(-1).drops();
    jest.runOnlyPendingTimers();
    expect(sockets).toHaveLength(tries + 1);
    expect(Date.now() - start).toBeGreaterThanOrEqual(longest / 2);
    expect(Date.now() - start).toBeLessThanOrEqual(longest);
  }
});

test('a line that stops answering is replaced, and a quiet one is kept', () => {
  jest.advanceTimersByTime(HEARTBEAT_MS);
  sockets[0].hears({ type: 'pong' });
  jest.advanceTimersByTime(HEARTBEAT_MS);
  expect(sockets).toMatchObject([{ sent: [{ type: 'ping' }, { type: 'ping' }] }]);
  jest.advanceTimersByTime(HEARTBEAT_MS + 500);
  expect(sockets).toMatchObject([{ readyState: 3 }, { readyState: 0 }]);
});

test('a message caught in a drop is sent again under the same id', async () => {
  const sending = chat.send(DRAFT);
  sockets[0].drops();
  jest.advanceTimersByTime(500);
  sockets[1].opens();
  expect(sockets[1].sent).toEqual([{ type: 'message', ...DRAFT }]);
  sockets[1].hears({ type: 'message', message: DRAFT });
  await expect(sending).resolves.toBeUndefined();
});

test('a message that is never confirmed fails, and is not sent behind the back of the member', async () => {
  const sending = chat.send(DRAFT);
  jest.advanceTimersByTime(SEND_TIMEOUT_MS + 500);
  await expect(sending).rejects.toBeInstanceOf(ChatError);
  sockets[1].opens();
  expect(sockets[1].sent).toEqual([]);
});

test('a sign-out ends it for good', () => {
  sockets[0].drops(CHAT_CLOSE_CODES.signedOut);
  expect(listener.onSignedOut).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
