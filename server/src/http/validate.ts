import { ApiError } from '@campus/core/api/errors';
import * as z from 'zod/mini';

z.config(z.locales.en());

/** Parses what a caller sent, or refuses it with a sentence for each field at fault. */
export function validate<T>(schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, 20)
    .map(({ path, message }): [string, string] => [path.join('.'), message]);
  const sentence = faults.map((fault) => fault.filter(Boolean).join(': ')).join('; ');
  throw new ApiError('invalid_request', sentence, Object.fromEntries(faults));
}
