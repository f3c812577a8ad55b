import { ApiError, type ErrorReply, statusOfError } from '@campus/core/api/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';

type Thrown = Error & { code?: unknown; statusCode?: number };

// PostgreSQL's classes for a lost connection, a lack of resources and a shutdown, and Node's for a dead socket.
const DATABASE_DOWN = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT)|connection (terminated|error)|timeout exceeded/i;
// PostgreSQL can't store a NUL character, in text or in JSON.
const UNSTORABLE_TEXT = ['22021', '22P05'];

export const notFound = (): ApiError =>
  new ApiError('not_found', "That isn't here. It may have been removed.");

export const createUnstorableTextError = (): ApiError =>
  new ApiError('invalid_request', "The text holds a character that can't be stored.");

function asApiError(error: Thrown): ApiError {
  if (error instanceof ApiError) return error;
  const code = typeof error.code === 'string' ? error.code : error.message;
  if (error.statusCode === 413) return new ApiError('too_large', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request', error.message);
  if (UNSTORABLE_TEXT.includes(code)) return createUnstorableTextError();
  if (DATABASE_DOWN.test(code))
    return new ApiError('unavailable', 'Unavailable just now. Try again in a moment.');
  return new ApiError('internal', 'Something went wrong on our side. Try again in a moment.');
}

export function sendError(error: Thrown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = asApiError(error);
  const status = statusOfError[code];
  if (status >= 500 && !(error instanceof ApiError)) request.log.error({ err: error }, 'request failed');
  void reply.code(status).send({ code, message, fields } satisfies ErrorReply);
}
