import { type Kysely, sql } from 'kysely';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS, type Tables } from './database';

const CHANNEL = 'campus_changed';
const RETRY_MS = 500;

export type TableName = keyof Tables;

/** Tells this process of each committed change to a watched table, whichever process made it. */
export interface Changes {
  /** A number that grows whenever one of the tables may have changed. */
  stamp: (tables: readonly TableName[]) => number;
  /** Resolves once the changes committed so far have been heard. */
  caughtUp: () => Promise<void>;
  close: () => Promise<void>;
}

/** For a migration: makes every write to the table send a signal. */
export async function watchTable(db: Kysely<unknown>, table: TableName): Promise<void> {
  await sql`
    create or replace function signal_change() returns trigger language plpgsql as
      $$ begin perform pg_notify(${sql.lit(CHANNEL)}, tg_argv[0]); return null; end $$;
    create trigger signal_change after insert or update or delete or truncate on ${sql.table(table)}
      execute function signal_change(${sql.lit(table)})
  `.execute(db);
}

export async function listenForChanges(databaseUrl: string): Promise<Changes> {
  const counts = new Map<string, number>();
  let gaps = 0;
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  function noteGap(): void {
    gaps += 1;
  }

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    client.on('notification', ({ payload: table = '' }) => {
      counts.set(table, (counts.get(table) ?? 0) + 1);
    });
    client.on('error', reconnectSoon);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function reconnectSoon(): void {
    if (closed || retry) return;
    void client.end();
    retry = setTimeout(() => {
      retry = undefined;
      connect().then(noteGap, reconnectSoon);
    }, RETRY_MS);
  }

  await connect();
  return {
    stamp: (tables) => tables.reduce((sum, table) => sum + (counts.get(table) ?? 0), gaps),
    // PostgreSQL delivers pending signals ahead of a query's reply.
    caughtUp: () => client.query('').then(() => undefined, noteGap),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
