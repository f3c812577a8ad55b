import { ApiError } from '@campus/core/api/errors';
import type { FastifyRequest } from 'fastify';
import { createUnstorableTextError } from './errors';

const MAX_DEPTH = 32;
// Schema validation costs far more for each value than parsing does, and it blocks the event loop.
const MAX_VALUE_COUNT = 50_000;
// PostgreSQL rejects NUL in text, and NUL or an unpaired surrogate in JSON.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Traverses breadth-first, so that deep nesting cannot overflow the stack. */
function checkLimits(input: object): void {
  const queue: { value: unknown; depth: number }[] = [{ value: input, depth: 0 }];
  for (const { value, depth } of queue) {
    if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) throw createUnstorableTextError();
    if (typeof value !== 'object' || value === null) continue;
    if (depth === MAX_DEPTH)
      throw new ApiError('invalid_request', `The request is nested more than ${MAX_DEPTH} levels deep.`);

    const children: unknown[] = Object.values(value);
    if (queue.length + children.length > MAX_VALUE_COUNT)
      throw new ApiError('too_large', `The request holds more than ${MAX_VALUE_COUNT} values.`);
    for (const child of children) queue.push({ value: child, depth: depth + 1 });
  }
}

/** Merges the query, body and path parameters, and enforces the limits that apply to every endpoint. */
export function readRawInput({ query, body = {}, params }: FastifyRequest): object {
  if (typeof body !== 'object' || body === null || Array.isArray(body))
    throw new ApiError('invalid_request', 'The request body must be a JSON object.');
  const input = Object.assign({}, query, body, params);
  checkLimits(input);
  return input;
}
