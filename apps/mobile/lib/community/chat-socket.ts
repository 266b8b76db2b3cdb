import { CHAT_CLOSE_CODES } from '@veteran-fitness/core/contract';
import type { ClientFrame, Draft, RoomEvent, ServerFrame } from '@veteran-fitness/core/schemas/community';
import { SERVER_URL } from '@/lib/api/server-url';

export const HEARTBEAT_MS = 15_000;
export const SEND_TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/** Why a message was not sent, in words fit to show. */
export class ChatError extends Error {}

export const notConnected = (): ChatError =>
  new ChatError("We couldn't reach the chat. Your message is still here, so you can send it again.");

interface Listener {
  /** Events may have been missed before this. */
  onOpen(): void;
  onDrop(): void;
  onEvent(event: RoomEvent): void;
  onSignedOut(): void;
}

export interface ChatConnection {
  /** One at a time. It resolves when the server has the message, and rides out a short drop. */
  send(draft: Required<Draft>): Promise<void>;
  close(): void;
}

/** Stays connected to the room until closed. */
export function connectChat(token: string, listener: Listener): ChatConnection {
  let socket: WebSocket;
  let failures = 0;
  let heartbeat: ReturnType<typeof setInterval> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let waiting: { draft: Required<Draft>; settle: (error?: ChatError) => void } | undefined;

  function write(frame: ClientFrame): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  function receive(frame: ServerFrame): void {
    if (frame.type === 'pong') failures = 0;
    else if (frame.type === 'error') waiting?.settle(new ChatError(frame.message));
    else listener.onEvent(frame);
    if (frame.type === 'message' && frame.message.id === waiting?.draft.id) waiting.settle();
  }

  function open(): void {
    let heard = false;
    socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/chat`, ['bearer', token]);
    socket.onopen = () => {
      heard = true;
      // The id keeps the server from storing it twice.
      if (waiting) write({ type: 'message', ...waiting.draft });
      listener.onOpen();
    };
    socket.onmessage = ({ data }) => {
      heard = true;
      receive(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code !== CHAT_CLOSE_CODES.signedOut) return reopen();
      close();
      listener.onSignedOut();
    };
    // A dead connection looks just like a quiet room, until it is asked something.
    heartbeat = setInterval(() => {
      if (!heard) return reopen();
      heard = false;
      write({ type: 'ping' });
    }, HEARTBEAT_MS);
  }

  function hangUp(): void {
    clearInterval(heartbeat);
    clearTimeout(retry);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reopen(): void {
    hangUp();
    listener.onDrop();
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    // Spread out, so that a restarted server isn't met by every phone at once.
    retry = setTimeout(open, longest * (0.5 + Math.random() / 2));
  }

  function close(): void {
    hangUp();
    waiting?.settle(notConnected());
  }

  open();
  return {
    close,
    send: (draft) =>
      new Promise((resolve, reject) => {
        const timeout = setTimeout(() => {
          settle(notConnected());
          if (socket.readyState === WebSocket.OPEN) reopen();
        }, SEND_TIMEOUT_MS);
        function settle(error?: ChatError): void {
          clearTimeout(timeout);
          waiting = undefined;
          if (error) reject(error);
          else resolve();
        }
        waiting = { draft, settle };
        write({ type: 'message', ...draft });
      }),
  };
}
