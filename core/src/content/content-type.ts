import type * as z from 'zod/mini';
import type { EditorAccess } from '../access';

/** A kind of record that editors keep. Its schema validates imports, the console's form and the server's save. */
export interface ContentType<Name extends string = string, Fields extends object = object> {
  /** Also the name of its table, in camel case. */
  name: Name;
  access: EditorAccess;
  fields: z.ZodMiniType<Fields>;
  /** The fields that the console searches. The first names a record in lists and messages. */
  searchFields: readonly [string, ...string[]];
  /** By field name, for structured values that exports and history should show in their import syntax. */
  formatters?: Record<string, (value: never) => string>;
}

type FieldName<Fields> = keyof NoInfer<Fields> & string;

/* @__NO_SIDE_EFFECTS__ */
export function contentType<const Name extends string, Fields extends object>(
  definition: Omit<ContentType<Name, Fields>, 'searchFields'> & {
    searchFields: readonly [FieldName<Fields>, ...FieldName<Fields>[]];
  },
): ContentType<Name, Fields> {
  return definition;
}
