import { type RawBuilder, sql } from 'kysely';
import { EXAMPLES_SHOWN, type ImportChanges, type Importing, type Tally } from '../../../imports/import-kind';

interface Replacement {
  table: 'sections' | 'enrollments';
  /** The primary key's columns. Joined by colons, their values are the key that a bad row reports. */
  key: string[];
  values: string[];
  /** How a row of `delta` is named to the importer. */
  name: RawBuilder<string>;
  /** Puts first the row that counts, where a key is listed twice. */
  preference?: RawBuilder<unknown>;
}

const columns = (names: string[], table?: string): RawBuilder<unknown> =>
  sql.join(names.map((name) => sql.ref(table ? `${table}.${name}` : name)));

/**
 * Brings a table in line with the temporary table `incoming`, for this source and the terms that it lists.
 * `incoming` has the key, the values and `gone`, which marks a row that the file itself withdraws.
 * Only differences are written. They stay in `delta` until the transaction ends, with each row as it `was`.
 */
export async function replaceByTerm(importing: Importing, replacement: Replacement): Promise<ImportChanges> {
  const { db, source, keptKeys } = importing;
  const { key, values, name, preference = sql`gone` } = replacement;
  const table = sql.table(replacement.table);
  const sameKey = sql`(${columns(key, replacement.table)}) = (${columns(key, 'delta')})`;

  await sql`set local work_mem = '64MB'; set local jit = off`.execute(db);
  await sql`
    create temporary table delta on commit drop as
    select ${columns(key)}, ${columns(values, 'listed')}, stored.was, case
      when stored.source is null then case when not gone then 'added' end
      when ${keptKeys.size > 0} and concat_ws(':', ${columns(key)}) = any(${[...keptKeys]}) then null
      when gone is not false then
        case when stored.source = ${source} and (gone or ${!importing.hasUnknownRow()}) then 'removed' end
      when row(${columns(values, 'listed')}) is distinct from row(${columns(values, 'stored')}) then 'changed'
      else 'unchanged'
    end as outcome
    from (select distinct on (${columns(key)}) * from incoming order by ${columns(key)}, ${preference}) listed
    full join (select *, ${table} as was from ${table} where term in (select term from incoming)) stored
      using (${columns(key)})
  `.execute(db);

  const { rows } = await sql<{
    outcome: string;
    count: number;
  }>`select outcome, count(*) from delta group by outcome`.execute(db);
  const countOf = (wanted: string): number => rows.find(({ outcome }) => outcome === wanted)?.count ?? 0;
  async function apply(
    outcome: string,
    write: (delta: RawBuilder<unknown>) => RawBuilder<unknown>,
  ): Promise<Tally> {
    const count = countOf(outcome);
    if (count === 0) return { count, examples: [] };
    const delta = sql`(select * from delta where outcome = ${outcome}) delta`;
    await write(delta).execute(db);
    const named = await sql<{ name: string }>`
      select ${name} as name from ${delta} limit ${EXAMPLES_SHOWN}
    `.execute(db);
    return { count, examples: named.rows.map((row) => row.name) };
  }

  const all = columns([...key, ...values]);
  return {
    added: await apply(
      'added',
      (delta) => sql`insert into ${table} (${all}, source) select ${all}, ${source} from ${delta}`,
    ),
    changed: await apply(
      'changed',
      (
        delta,
      ) => sql`update ${table} set (${columns(values)}, source) = (${columns(values, 'delta')}, ${source})
        from ${delta} where ${sameKey}`,
    ),
    removed: await apply('removed', (delta) => sql`delete from ${table} using ${delta} where ${sameKey}`),
    unchanged: countOf('unchanged'),
  };
}
