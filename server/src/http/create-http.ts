import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import pino from 'pino';
import type { Settings } from '../settings';
import { defaultHeaders } from './default-headers';
import { notFound, sendError } from './errors';

const BODY_LIMIT_BYTES = 1024 * 1024;
// Bounds the time to receive a request. It must cover the largest upload on a slow connection.
const REQUEST_TIMEOUT_MS = 10 * 60_000;

// A write for each line would cost a tenth of a cached reply's CPU time.
const logStream = pino.destination({ sync: true, minLength: 4096, periodicFlush: 100 });
process.once('exit', () => logStream.flushSync());

export async function createHttp(settings: Settings): Promise<FastifyInstance> {
  const http = Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      // A database error's other properties quote the row, which may be personal.
      serializers: { err: ({ name, message, stack = '' }) => ({ type: name, message, stack }) },
    },
    logController: new LogController({ disableRequestLogging: true }),
    // No log line carries a request id, so requests share one logger.
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: sendError,
  });
  await http.register(cookie, { hook: false });
  await http.register(formBody);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(defaultHeaders);
    done();
  });
  http.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, since an address can hold a one-time code or what someone searched for.
    http.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  return http;
}
