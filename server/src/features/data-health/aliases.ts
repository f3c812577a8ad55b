import { createAliasEndpoints, type Candidate } from '@campus/core/features/data-health/contract';
import { type AliasedRecord, rankCandidates } from '@campus/core/features/data-health/rank-candidates';
import { sql } from 'kysely';
import { isLive } from '../../content/content-table';
import type { StoredContent } from '../../content/stored-content';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { validate } from '../../http/validate';
import { inChange, writeEntry } from '../editing/change-entries';
import { type Editing, startEditing } from '../editing/editing';
import { readEntry } from '../editing/read-entries';

const MAX_CANDIDATES = 8;

async function findCandidates({ db, table, content, now }: Editing, text: string): Promise<Candidate[]> {
  const { name, searchFields } = content.type;
  const { rows } = await sql<AliasedRecord>`
    select id, fields ->> ${searchFields[0]} as name, fields -> 'aliases' as aliases
    from ${table} where ${isLive(name, now)} order by name
  `.execute(db);
  return rankCandidates(text, rows).slice(0, MAX_CANDIDATES);
}

async function addAlias(editing: Editing, id: string, text: string): Promise<void> {
  const entry = await readEntry(editing, id, { lock: true });
  const aliases = [...new Set(entry.fields.aliases as string[]).add(text)];
  await writeEntry(editing, entry, {
    ...entry,
    fields: validate(editing.content.type.fields, { ...entry.fields, aliases }),
  });
}

export function createAliasRoutes(context: Context, content: StoredContent): Route[] {
  const endpoints = createAliasEndpoints(content.type);
  return [
    route(endpoints.suggest, async ({ editor, input }) => ({
      items: await findCandidates(startEditing(context, content, editor), input.text),
    })),
    route(endpoints.add, async ({ editor, input }) => {
      await inChange(startEditing(context, content, editor), (editing) =>
        addAlias(editing, input.id, input.text),
      );
      return {};
    }),
  ];
}
