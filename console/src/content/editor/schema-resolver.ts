import { fillBlanks } from '@campus/core/content/fill-blanks';
import { get, type Resolver, set } from 'react-hook-form';
import * as z from 'zod/mini';

const { localeError } = z.locales.en();

/** Validates a form with the schema that the server will use. */
export function schemaResolver(schema: z.ZodMiniType<object>): Resolver {
  return (values) => {
    const { data, error } = schema.safeParse(fillBlanks(schema, values), {
      error: (issue) => (issue.input === '' ? 'Required' : localeError(issue)),
    });
    if (data) return { values: { ...values, ...data }, errors: {} };
    const errors = {};
    for (const { path, code, message } of error.issues) {
      const name = path.join('.') || 'record';
      if (!get(errors, name)) set(errors, name, { type: code, message });
    }
    return { values: {}, errors };
  };
}
