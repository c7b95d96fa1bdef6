import { fastify, type FastifyInstance } from 'fastify';
import { ERROR_RESPONSES, RequestError } from '../protocol/errors';
import { MAX_JSON_BODY_BYTES } from '../protocol/limits';
import { handleError } from './errorHandler';
import type { Settings } from './settings';

/** The time that a client has to send a whole request, including a photo on a slow connection. */
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

/** Returns a Fastify instance with limits, logging and error responses, but no routes. */
export function createApp(settings: Settings): FastifyInstance {
  const app = fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
    return503OnClosing: false,
    logger: {
      level: settings.LOG_LEVEL,
      // Allow-lists: a URL is client input, and a PostgreSQL error's `detail` quotes the row.
      serializers: {
        req: ({ method, routeOptions, ip }) => ({
          method,
          route: routeOptions.url,
          ip,
        }),
        err: ({ name, code, message, stack = '' }) => ({
          type: name,
          code,
          message,
          stack,
        }),
      },
    },
  });

  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new RequestError(ERROR_RESPONSES.routeNotFound);
  });
  // A keep-alive connection that is busy when shutdown starts would otherwise delay the exit.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });
  return app;
}
