import type { Access, EditorAccess } from '@campus/core/access';
import type { Endpoint, Output, ValidInput } from '@campus/core/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Editor, Viewer } from './gate';

export const JSON_MEDIA_TYPE = 'application/json; charset=utf-8';

type Caller<A extends Access> = A extends 'public'
  ? unknown
  : A extends EditorAccess
    ? { viewer: Viewer; editor: Editor }
    : { viewer: Viewer };

/** A request that has passed the gate and its endpoint's schema. */
export type Call<E extends Endpoint> = Caller<E['access']> & {
  input: ValidInput<E>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface RouteOptions {
  /** Calls a minute from one address, for a public endpoint that writes. A whole stadium may share an address. */
  limitPerAddress?: number;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  handle: (call: Call<Endpoint>) => Promise<unknown>;
}

/** Binds a handler to an endpoint. Its result passes through the output schema, so no undeclared field leaves. */
export function route<E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Output<E> | Promise<Output<E>>,
  options: RouteOptions = {},
): Route {
  return {
    ...options,
    endpoint,
    async handle(call) {
      const output = endpoint.output.parse(await handler(call as Call<E>));
      if (endpoint.produces) call.reply.type(endpoint.produces);
      return output;
    },
  };
}

/** Like `route`, for a hot path that caches its JSON. The output schema is not applied, so `handler` must match it. */
export function createSerializedRoute<E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Promise<string | Buffer>,
): Route {
  return {
    endpoint,
    async handle(call) {
      const body = await handler(call as Call<E>);
      call.reply.type(JSON_MEDIA_TYPE);
      return body;
    },
  };
}
