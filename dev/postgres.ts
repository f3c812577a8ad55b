import { userInfo } from 'node:os';
import { SetupError } from '@campus/server/settings';
import pg from 'pg';

const MISSING_DATABASE = '3D000';

/** The address of a database on the server that DATABASE_URL names, or else on localhost as the system's user. */
export function databaseUrl(name: string): string {
  const url = new URL(
    process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost`,
  );
  url.pathname = name;
  return url.href;
}

export async function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

function explain({ message, code }: NodeJS.ErrnoException): never {
  throw new SetupError(
    [
      `Can't use PostgreSQL at ${new URL(databaseUrl('postgres')).host || 'localhost'}: ${message || code}`,
      'Start PostgreSQL 15 or later, and then do one of these:',
      '  let your user create databases:  sudo -u postgres createuser --createdb "$USER"',
      '  or name a role that can:         export DATABASE_URL=postgres://user:password@localhost/campus_dev',
    ].join('\n'),
  );
}

/** Creates or drops a database. */
export async function administer(statement: string): Promise<void> {
  await queryOnce(databaseUrl('postgres'), statement).catch(explain);
}

export async function ensureDatabase(url: string): Promise<void> {
  await queryOnce(url, 'select').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== MISSING_DATABASE) explain(error);
    return administer(
      `create database ${pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)))}`,
    );
  });
}
