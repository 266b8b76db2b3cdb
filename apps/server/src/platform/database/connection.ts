import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

interface RawRows extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/**
 * The database or a transaction on it. Inside a transaction use only the transaction: the embedded
 * database has one connection, so the outer one would wait for ever.
 */
export type Database = PgDatabase<RawRows>;

export interface Listener {
  onNotification(payload: string): void;
  /** Notifications may have been missed. */
  onReconnect(): void;
}

export interface Connection {
  db: Database;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}
