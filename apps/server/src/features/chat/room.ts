import { CHAT_CLOSE_CODES } from '@veteran-fitness/core/contract';
import type { ServerFrame } from '@veteran-fitness/core/schemas/community';
import type { WebSocket } from 'ws';
import { ACCESS_CHANGED } from '../../platform/callers';
import type { Platform } from '../../platform/platform';
import { CHAT } from './messages';

export const HEARTBEAT_MS = 30_000;
export const MAX_UNSENT_BYTES = 256 * 1024;

export interface Seat {
  socket: WebSocket;
  memberId: string;
  token: string;
}

/** The sockets that this process holds. */
export interface Room {
  join(seat: Seat): void;
  close(): void;
}

/** A reader who falls far behind is cut off, and catches up from the history on reconnecting. */
function dropIfBehind(socket: WebSocket): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
}

export function deliver(sockets: Iterable<WebSocket>, frame: ServerFrame): void {
  const bytes = Buffer.from(JSON.stringify(frame));
  for (const socket of sockets) {
    if (socket.readyState !== socket.OPEN) continue;
    socket.send(bytes, { binary: false });
    dropIfBehind(socket);
  }
}

export function openRoom({ events, findCaller }: Platform): Room {
  const seats = new Map<WebSocket, Seat>();
  const unanswered = new WeakSet<WebSocket>();

  function checkToken({ socket, token }: Seat): void {
    findCaller(token).then(
      (caller) => caller || socket.close(CHAT_CLOSE_CODES.signedOut),
      // Reconnecting checks it again.
      () => socket.close(CHAT_CLOSE_CODES.missedEvents),
    );
  }

  const heartbeat = setInterval(() => {
    for (const socket of seats.keys()) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, HEARTBEAT_MS).unref();

  const subscriptions = [
    events.subscribe(CHAT, (event) => deliver(seats.keys(), event)),
    events.subscribe(ACCESS_CHANGED, ({ user_id }) => {
      for (const seat of seats.values()) if (seat.memberId === user_id) checkToken(seat);
    }),
    events.onReconnect(() => {
      for (const socket of seats.keys()) socket.close(CHAT_CLOSE_CODES.missedEvents);
    }),
  ];

  return {
    join(seat) {
      const { socket } = seat;
      seats.set(socket, seat);
      socket.on('close', () => seats.delete(socket));
      socket.on('pong', () => unanswered.delete(socket));
      // Each ping is answered with a pong, which would pile up unread.
      socket.on('ping', () => dropIfBehind(socket));
      // The member may have signed out between the handshake's check and now.
      checkToken(seat);
    },
    close() {
      clearInterval(heartbeat);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
