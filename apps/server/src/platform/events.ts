import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { Connection, Database } from './database/connection';
import type { Log } from './log';

const CHANNEL = 'events';
const RECONNECTED = Symbol('reconnected');

/** Declare one as `const CHAT: Topic<ChatEvent> = { name: 'chat' }`. */
export interface Topic<Payload> {
  name: string;
  /** Only carries the type. */
  payload?: Payload;
}

type Unsubscribe = () => void;

/** Carries events to every server process, this one included. */
export interface Events {
  /** Given a transaction, it is sent on commit. Its JSON must stay under 8,000 bytes. */
  publish<Payload>(topic: Topic<Payload>, payload: Payload, transaction?: Database): Promise<void>;
  subscribe<Payload>(topic: Topic<Payload>, handle: (payload: Payload) => unknown): Unsubscribe;
  /** The database was away and is back, so events may have been missed. */
  onReconnect(handle: () => unknown): Unsubscribe;
}

export async function createEvents(connection: Connection, log: Log): Promise<Events> {
  const emitter = new EventEmitter().setMaxListeners(0);

  function on<Payload>(name: string | symbol, handle: (payload: Payload) => unknown): Unsubscribe {
    const guarded = async (payload: Payload): Promise<void> => {
      try {
        await handle(payload);
      } catch (err) {
        log.error({ err }, 'An event handler failed');
      }
    };
    emitter.on(name, guarded);
    return () => void emitter.off(name, guarded);
  }

  await connection.listen(CHANNEL, {
    onNotification(json) {
      const [name, payload] = JSON.parse(json);
      emitter.emit(name, payload);
    },
    onReconnect: () => emitter.emit(RECONNECTED),
  });

  return {
    async publish({ name }, payload, db = connection.db) {
      await db.execute(sql`SELECT pg_notify(${CHANNEL}, ${JSON.stringify([name, payload])})`);
    },
    subscribe: ({ name }, handle) => on(name, handle),
    onReconnect: (handle) => on(RECONNECTED, handle),
  };
}
