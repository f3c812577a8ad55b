import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, sql } from 'kysely';
import pg from 'pg';

/** Each feature adds its own tables, by merging into this interface beside its migrations. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** For prepared statements on hot paths, which Kysely doesn't offer. */
  pool: pg.Pool;
}

export interface Transaction {
  db: Db;
  /** The same connection, for `COPY`. */
  client: pg.PoolClient;
}

// By default pg returns counts as strings, and dates as midnight in the process's zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export const CONNECT_TIMEOUT_MS = 10_000;

function queryBuilder(pool: PostgresPool): Db {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A cut connection already fails its query and leaves the pool. Unheard, its event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return { pool, db: queryBuilder(pool) };
}

/** A transaction that can also `COPY`. */
export async function inTransaction<T>(
  pool: pg.Pool,
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  return queryBuilder({ connect: () => Promise.resolve(client), end: () => Promise.resolve() })
    .transaction()
    .execute((db) => work({ db, client }));
}

/** Waits for the advisory lock called `name`, and holds it until `transaction` ends. */
export async function acquireLock(transaction: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(transaction);
}
