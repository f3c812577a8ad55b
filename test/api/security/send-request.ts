import { type Endpoint, hasJsonBody, PATH_PARAMETER } from '@campus/core/api/endpoint';
import type { TestCampus } from '../../support/campus';

export const getEndpointName = ({ method, path }: Endpoint) => `${method} ${path}`;

const formatParameter = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Sends `input` without the typed client's checks. A missing path parameter gets a placeholder. */
export function sendRequest(
  campus: TestCampus,
  endpoint: Endpoint,
  headers: Record<string, string>,
  input: Record<string, unknown> = {},
  body = JSON.stringify(input),
) {
  // URLSearchParams replaces unpaired surrogates, on which encodeURIComponent would throw.
  const parameters = new URLSearchParams(
    Object.entries(input).map(([name, value]) => [name, formatParameter(value)]),
  );
  const path = endpoint.path.replace(PATH_PARAMETER, (_, name) =>
    encodeURIComponent(parameters.get(name) ?? 'placeholder'),
  );
  const url = hasJsonBody(endpoint) ? path : `${path}?${parameters}`;
  const { method } = endpoint;
  if (method === 'GET' || method === 'DELETE') return campus.http.inject({ method, url, headers });

  const contentType = endpoint.takesFile ? 'application/octet-stream' : 'application/json';
  return campus.http.inject({ method, url, body, headers: { ...headers, 'content-type': contentType } });
}
