import type * as z from 'zod/mini';
import type { Access } from '../access';
import type { Flag } from '../flags';

/** One call of the API, declared once for the server's guard, the clients and the OpenAPI document. */
export interface Endpoint<
  A extends Access = Access,
  I extends z.ZodMiniObject = z.ZodMiniObject,
  O extends z.ZodMiniType = z.ZodMiniType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Each `:name` is filled from the input. */
  path: string;
  summary: string;
  access: A;
  /** What the path doesn't take goes in a JSON body, or in the query where there is none. */
  input: I;
  output: O;
  /** While this flag is off, the endpoint answers as if it didn't exist. */
  flag?: Flag;
  /** The reply's media type, where it is not JSON. */
  produces?: string;
  /** The request's body is a file's bytes. */
  takesFile?: boolean;
}

export type Input<E extends Endpoint> = z.input<E['input']>;
export type ValidInput<E extends Endpoint> = z.output<E['input']>;
export type Output<E extends Endpoint> = z.output<E['output']>;

/* @__NO_SIDE_EFFECTS__ */
export function endpoint<A extends Access, I extends z.ZodMiniObject, O extends z.ZodMiniType>(
  definition: Endpoint<A, I, O>,
): Endpoint<A, I, O> {
  return definition;
}

export const CSV_MEDIA_TYPE = 'text/csv; charset=utf-8';

export const PATH_PARAMETER = /:(\w+)/g;

export function hasJsonBody({ method, takesFile }: Endpoint): boolean {
  return (method === 'POST' || method === 'PUT') && !takesFile;
}
