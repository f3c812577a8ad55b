import { type Endpoint, hasJsonBody, type Input, type Output, PATH_PARAMETER } from './endpoint';
import { ApiError, errorReply, isErrorCode, UnreachableError } from './errors';

export interface CallOptions {
  signal?: AbortSignal;
  /** The body, for an endpoint that takes a file. */
  file?: Blob;
  /** Extra request headers, such as `if-none-match`. */
  headers?: Record<string, string>;
  /** Called before the response body is read. */
  onResponse?: (response: Response) => void;
}

/** Calls an endpoint. It rejects with an `ApiError` or an `UnreachableError`. */
export type Client = <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions,
) => Promise<Output<E>>;

export interface ApiRequest {
  method: string;
  headers: Record<string, string>;
  body: string | Blob | undefined;
  signal: AbortSignal | undefined;
}

/** Sends a request. This is where a caller adds its server's address, its token and its retries. */
export type Transport = (path: string, request: ApiRequest, endpoint: Endpoint) => Promise<Response>;

type Scalar = string | number | boolean;

/** The path and query of a call. */
export function pathOf<E extends Endpoint>(endpoint: E, input: Input<E>): string {
  const rest = new Map(Object.entries(input as Record<string, Scalar | undefined>));
  const path = endpoint.path.replace(PATH_PARAMETER, (_, name: string) => {
    const value = rest.get(name) ?? '';
    rest.delete(name);
    return encodeURIComponent(value);
  });
  if (hasJsonBody(endpoint)) return path;
  const query = [...rest].flatMap(([name, value]) =>
    value == null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

function buildRequest(
  endpoint: Endpoint,
  input: object,
  { signal, file, headers = {} }: CallOptions,
): ApiRequest {
  const { method } = endpoint;
  if (hasJsonBody(endpoint))
    return {
      method,
      signal,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(input),
    };
  if (file)
    return {
      method,
      signal,
      headers: { ...headers, 'content-type': 'application/octet-stream' },
      body: file,
    };
  return { method, signal, headers, body: undefined };
}

async function readReply(endpoint: Endpoint, response: Response): Promise<unknown> {
  if (response.ok) return endpoint.produces ? response.text() : endpoint.output.parse(await response.json());
  const { code, message, fields } = errorReply.parse(await response.json());
  throw new ApiError(isErrorCode(code) ? code : 'refused', message, fields);
}

export function createClient(send: Transport): Client {
  return async <E extends Endpoint>(endpoint: E, input: Input<E>, options: CallOptions = {}) => {
    try {
      const response = await send(pathOf(endpoint, input), buildRequest(endpoint, input, options), endpoint);
      options.onResponse?.(response);
      return (await readReply(endpoint, response)) as Output<E>;
    } catch (error) {
      throw error instanceof ApiError || error instanceof UnreachableError
        ? error
        : new UnreachableError(error);
    }
  };
}
