import * as z from 'zod/mini';
import type { Values } from './entry';

const blanks = [null, undefined, '', [], false];

function unwrap(schema: z.core.$ZodType): z.core.$ZodType {
  if (schema instanceof z.ZodMiniPipe) return unwrap(schema.def.in);
  const wraps = [z.ZodMiniOptional, z.ZodMiniNullable, z.ZodMiniDefault, z.ZodMiniCatch].some(
    (kind) => schema instanceof kind,
  );
  return wraps ? unwrap((schema as z.ZodMiniOptional).def.innerType) : schema;
}

/** The fields of an object's schema, in the order that it declares them. */
export function shapeOf(schema: z.core.$ZodType): z.core.$ZodShape {
  const inner = unwrap(schema);
  return inner instanceof z.ZodMiniObject ? inner.shape : {};
}

/** A form has one way to leave a field empty, and schemas have five. This gives each field the one that it takes. */
export function fillBlanks(schema: z.core.$ZodType, value: unknown): unknown {
  const inner = unwrap(schema);
  if (value == null || value === '') {
    const taken = blanks.filter((blank) => z.safeParse(schema, blank).success);
    return taken.length > 0 ? taken[0] : '';
  }
  if (inner instanceof z.ZodMiniArray && Array.isArray(value))
    return value.map((item) => fillBlanks(inner.def.element, item));
  if (!(inner instanceof z.ZodMiniObject)) return value;
  return Object.fromEntries(
    Object.entries(shapeOf(inner)).map(([name, field]) => [name, fillBlanks(field, (value as Values)[name])]),
  );
}
