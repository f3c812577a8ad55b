import * as z from 'zod/mini';

export const statusOfError = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  refused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusOfError;

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** A sentence for each field at fault. */
  fields: z.optional(z.record(z.string(), z.string())),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** A refusal by our own server, with a stable code and a sentence fit to show. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, message: string, fields?: Record<string, string>) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

/** No answer came from our server: no network, a time-out, or a page from a proxy or a Wi-Fi portal. */
export class UnreachableError extends Error {
  override name = 'UnreachableError';

  constructor(cause: unknown) {
    super("Can't reach the server. Check your connection and try again.", { cause });
  }
}

export const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(statusOfError, code);
export const hasCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof ApiError && error.code === code;
