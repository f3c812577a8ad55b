import * as z from 'zod/mini';
import { CSV_MEDIA_TYPE, endpoint } from '../../api/endpoint';
import { document, id, text } from '../../api/schemas';
import type { ContentType } from '../../content/content-type';
import { entry, publishing, revision, statuses } from '../../content/entry';

export const actions = ['publish', 'unpublish', 'delete', 'undelete'] as const;
export type Action = (typeof actions)[number];

const MOST_AT_ONCE = 200;

const version = z.int32().check(z.gte(1));
const count = (most: number): z.ZodMiniType<number> =>
  z.pipe(z.coerce.number(), z.int().check(z.gte(1), z.lte(most)));

/** Which records to list, and in what order. */
const selection = z.object({
  search: z.optional(text(200)),
  /** Without it, all but the deleted. */
  status: z.optional(z.enum(statuses)),
  origin: z.optional(z.enum(['editor', 'imported', 'overridden'])),
  /** Conditions on fields, written as a query string: `tag=general&endsAt.from=now&date.before=today`. */
  where: z.optional(text(1000)),
  sort: z.optional(text(60)),
  order: z.optional(z.enum(['ASC', 'DESC'])),
});
export type Selection = z.infer<typeof selection>;

const page = z.extend(selection, {
  page: z._default(count(1e6), 1),
  perPage: z._default(count(MOST_AT_ONCE), 25),
});
export type Page = z.infer<typeof page>;

/** The console's calls for one content type. Each carries that type's access rule. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- It would repeat every schema below.
export function editingEndpoints({ name, fields, access }: ContentType) {
  const path = `/editing/${name}`;
  const contents = z.extend(publishing, { fields });
  return {
    list: endpoint({
      method: 'GET',
      path,
      summary: `Searches and lists ${name}, drafts included`,
      access,
      input: page,
      output: z.object({ items: z.array(entry), total: z.int() }),
    }),
    export: endpoint({
      method: 'GET',
      path: `${path}.csv`,
      summary: `Exports ${name} for a spreadsheet`,
      access,
      input: selection,
      output: document,
      produces: CSV_MEDIA_TYPE,
    }),
    get: endpoint({
      method: 'GET',
      path: `${path}/:id`,
      summary: `A record of ${name}, with what was imported for it`,
      access,
      input: z.object({ id }),
      output: entry,
    }),
    create: endpoint({
      method: 'POST',
      path,
      summary: `Adds a record to ${name}`,
      access,
      input: contents,
      output: entry,
    }),
    save: endpoint({
      method: 'PUT',
      path: `${path}/:id`,
      summary: `Saves a record of ${name}, unless it has changed since that version`,
      access,
      input: z.extend(contents, { id, version }),
      output: entry,
    }),
    act: endpoint({
      method: 'POST',
      path: `${path}/actions`,
      summary: `Publishes, unpublishes, deletes or brings back ${name}, all or none`,
      access,
      input: z.object({ ids: z.array(id).check(z.maxLength(MOST_AT_ONCE)), action: z.enum(actions) }),
      output: z.object({ count: z.int() }),
    }),
    history: endpoint({
      method: 'GET',
      path: `${path}/:id/history`,
      summary: `The versions of a record of ${name}, newest first`,
      access,
      input: z.object({ id }),
      output: z.object({ items: z.array(revision) }),
    }),
    restore: endpoint({
      method: 'POST',
      path: `${path}/:id/restore`,
      summary: `Makes an earlier version of a record of ${name} the current one`,
      access,
      input: z.object({ id, version }),
      output: entry,
    }),
  };
}
