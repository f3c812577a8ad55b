import type { Endpoint } from '@campus/core/api/endpoint';
import { toJsonSchema } from '@campus/server/http/openapi';
import type * as z from 'zod/mini';

type Schema = z.core.JSONSchema.JSONSchema;

export const lowerLimits = ['minimum', 'minLength', 'minItems'] as const;
export const upperLimits = ['maximum', 'maxLength', 'maxItems'] as const;
type Limits = Partial<Record<(typeof lowerLimits | typeof upperLimits)[number], number>>;

/** One line of the baseline: an endpoint, or a field of its request or response. */
export interface ContractEntry extends Limits {
  endpoint: string;
  /** A path such as `response.items[].title`. Absent for the endpoint itself. */
  field?: string;
  access?: string;
  flag?: string;
  produces?: string;
  required?: boolean;
  types?: string[];
  /** The allowed values of an enum that has no fallback. */
  values?: unknown[];
  /** The name of a string format, or else its pattern. */
  format?: string;
}

const listVariants = (schema: Schema): Schema[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];

function describeField(endpoint: string, field: string, schema: Schema, required: boolean): ContractEntry[] {
  const variants = listVariants(schema);
  const [primary = {}] = variants;
  const values = variants.flatMap((variant) => variant.enum ?? variant.const ?? []);
  const hasFallback = field.startsWith('response') && schema.default !== undefined;
  const entry = {
    endpoint,
    field,
    required,
    types: [...new Set(variants.flatMap(({ type }) => type ?? 'any'))],
    values: values.length > 0 && !hasFallback ? values : undefined,
    format: primary.format ?? primary.pattern,
    ...Object.fromEntries([...lowerLimits, ...upperLimits].map((limit) => [limit, primary[limit]])),
  };
  // The first variant has no suffix, so adding a variant to a union renames no field.
  const children = variants.flatMap((variant, index) =>
    describeChildren(endpoint, index === 0 ? field : `${field}(${index})`, variant),
  );
  return [entry, ...children];
}

function describeChildren(
  endpoint: string,
  parent: string,
  { items, properties = {}, required = [] }: Schema,
) {
  if (items) return describeField(endpoint, `${parent}[]`, items as Schema, true);
  return Object.entries(properties).flatMap(([name, schema]) =>
    describeField(endpoint, `${parent}.${name}`, schema as Schema, required.includes(name)),
  );
}

export function describeContract(endpoints: readonly Endpoint[]): ContractEntry[] {
  return endpoints.flatMap(({ method, path, access, flag, produces, input, output }) => {
    const endpoint = `${method} ${path}`;
    return [
      { endpoint, access, flag, produces },
      ...describeField(endpoint, 'request', toJsonSchema(input), true),
      ...describeField(endpoint, 'response', toJsonSchema(output), true),
    ];
  });
}
