import type * as z from 'zod/mini';

/** Reads a reply in which null and absent mean the same. Its errors quote none of it, since they are logged. */
export function readJson<T>(body: string, schema: z.ZodMiniType<T>): T {
  let value: unknown;
  try {
    value = JSON.parse(body, (_key, entry: unknown) => entry ?? undefined);
  } catch {
    throw new Error('The reply is not JSON.');
  }
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Error(
    `The reply is missing or wrong at: ${result.error.issues.map(({ path }) => path.join('.') || 'its top').join(', ')}.`,
  );
}
