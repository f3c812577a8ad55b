import fc from 'fast-check';
import type * as z from 'zod/mini';

type Schema = z.core.JSONSchema.JSONSchema;

const edgeStrings = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  '\\',
  "'",
  '"',
  ':*&|!(',
  '../..',
  '__proto__',
  'constructor',
  '=1+1',
  '<b>',
  '😀',
  'a=b&c.from=x',
  '-1',
  '1e400',
  'x'.repeat(3000),
];
const edgeNumbers = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308, 5e-324];

const stringsByFormat: Record<string, string[]> = {
  date: ['2027-03-08', '2027-03-09', '0000-01-01', '0001-01-01', '9999-12-31'],
  'date-time': [
    '2027-03-08T15:00:00Z',
    '2027-03-09T15:00:00Z',
    '0000-01-01T00:00:00+14:00',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59-12:00',
  ],
  uuid: ['00000000-0000-4000-8000-000000000000'],
};
// No candidate is a URL, so that no handler can be made to fetch one.
const patternCandidates = [
  '09:00',
  '23:59',
  '1.0.0',
  '#1A56B0',
  '12345678',
  'a'.repeat(43),
  `${'9'.repeat(23)}Z_a`,
  '2027-03-08T15:00:00.000Z_a',
];

const invalidValue = fc.oneof(
  fc.constantFrom<unknown>(...edgeStrings, ...edgeNumbers, null, true, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary({ format = '', pattern, maxLength = 200 }: Schema, knownIds: string[]) {
  if (!pattern)
    return fc.oneof(fc.constantFrom(...knownIds), fc.string({ minLength: 1, maxLength, unit: 'grapheme' }));
  const candidates = [...(stringsByFormat[format] ?? patternCandidates), ...knownIds];
  const matches = candidates.filter((candidate) => new RegExp(pattern).test(candidate));
  return matches.length > 0 ? fc.constantFrom(...matches) : fc.constant('');
}

function createValidArbitrary(schema: Schema, knownIds: string[]): fc.Arbitrary<unknown> {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map((variant) => createValidArbitrary(variant, knownIds)));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object':
      return createInputArbitrary(schema, knownIds);
    case 'array':
      return fc.array(createFieldArbitrary((schema.items ?? {}) as Schema, knownIds), { maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, knownIds);
    case 'integer':
    case 'number':
      return fc.constantFrom(1, schema.minimum ?? -1e308, schema.maximum ?? 1e308);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.constant(1);
  }
}

function createFieldArbitrary(schema: Schema, knownIds: string[]) {
  return fc.oneof(
    { weight: 5, arbitrary: createValidArbitrary(schema, knownIds) },
    { weight: 1, arbitrary: invalidValue },
  );
}

/** Objects whose fields are mostly valid boundary values, so that many pass validation and reach the handler. */
export function createInputArbitrary(
  schema: Schema,
  knownIds: string[],
): fc.Arbitrary<Record<string, unknown>> {
  const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
    name,
    createFieldArbitrary(field as Schema, knownIds),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}
