import type { Endpoint, Output, ValidInput } from '@campus/core/api/endpoint';
import { ApiError } from '@campus/core/api/errors';
import type { Instant } from '@campus/core/campus-time';
import { LRUCache } from 'lru-cache';
import type { TableName } from '../db/changes';
import type { Hold } from '../db/hold';
import { computeEtag } from './etag';
import { type PreparedReply, prepareReply, sendPreparedReply } from './prepared-reply';
import { JSON_MEDIA_TYPE, type Route } from './route';

const INPUTS_HELD_PER_ROUTE = 200;

async function encode(
  endpoint: Endpoint,
  output: unknown,
  last: PreparedReply | undefined,
): Promise<PreparedReply> {
  const content = Buffer.from(
    endpoint.produces ? (output as string | Uint8Array) : JSON.stringify(endpoint.output.parse(output)),
  );
  const etag = computeEtag(content);
  return last?.etag === etag ? last : prepareReply(content, endpoint.produces ?? JSON_MEDIA_TYPE, etag);
}

/** A public reply that is built and compressed once, and sent with an ETag until one of its tables changes. */
export function heldRoute<E extends Endpoint<'public'>>(
  { hold }: { hold: Hold },
  endpoint: E,
  tables: readonly TableName[],
  load: (input: ValidInput<E>, now: Instant) => Output<E> | Promise<Output<E>>,
): Route {
  const holdReply = (input: ValidInput<E>): (() => Promise<PreparedReply | ApiError>) =>
    hold<PreparedReply | ApiError>({
      tables,
      async load(now, last) {
        try {
          return await encode(endpoint, await load(input, now), last instanceof ApiError ? undefined : last);
        } catch (error) {
          // "Not found" is an answer. As a failure, it would keep the last copy of a deleted record in service.
          if (error instanceof ApiError) return error;
          throw error;
        }
      },
    });
  const replies = new LRUCache<string, () => Promise<PreparedReply | ApiError>, object>({
    max: INPUTS_HELD_PER_ROUTE,
    memoMethod: (_key, _stale, { context }) => holdReply(context as ValidInput<E>),
  });

  return {
    endpoint,
    async handle({ input, request, reply }) {
      const held = await replies.memo(JSON.stringify(input), { context: input })();
      if (held instanceof ApiError) throw held;
      sendPreparedReply(request, reply, held);
    },
  };
}
