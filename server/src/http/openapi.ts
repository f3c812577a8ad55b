import { type Endpoint, hasJsonBody, PATH_PARAMETER } from '@campus/core/api/endpoint';
import { errorReply } from '@campus/core/api/errors';
import * as z from 'zod/mini';

type JsonSchema = z.core.JSONSchema.BaseSchema;

// The input side of a schema is what travels: outputs are transformed only after they arrive.
export const toJsonSchema = (schema: z.ZodMiniType): JsonSchema =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
const json = (schema: object): object => ({ 'application/json': { schema } });

function describeInput(endpoint: Endpoint): object {
  const { properties = {}, required = [] } = toJsonSchema(endpoint.input);
  const pathNames = [...endpoint.path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
  const inBody = (name: string): boolean => hasJsonBody(endpoint) && !pathNames.includes(name);
  const fields = Object.entries(properties);
  const body = {
    type: 'object',
    properties: Object.fromEntries(fields.filter(([name]) => inBody(name))),
    required: required.filter(inBody),
  };
  return {
    parameters: fields
      .filter(([name]) => !inBody(name))
      .map(([name, schema]) => ({
        name,
        in: pathNames.includes(name) ? 'path' : 'query',
        required: required.includes(name),
        schema,
      })),
    ...(hasJsonBody(endpoint) && { requestBody: { content: json(body) } }),
    ...(endpoint.takesFile && { requestBody: { content: { 'application/octet-stream': {} } } }),
  };
}

function describeOperation(endpoint: Endpoint): object {
  const { summary, access, flag, produces, output } = endpoint;
  return {
    summary,
    'x-access': access,
    'x-flag': flag,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    ...describeInput(endpoint),
    responses: {
      200: { description: 'Success', content: produces ? { [produces]: {} } : json(toJsonSchema(output)) },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

export function describeApi(endpoints: readonly Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(PATH_PARAMETER, '{$1}')] ??= {})[endpoint.method.toLowerCase()] =
      describeOperation(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'University Campus', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        error: {
          description: 'A stable code and a sentence fit to show',
          content: json(toJsonSchema(errorReply)),
        },
      },
    },
  };
}
