import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ERROR_RESPONSES, RequestError } from '../../protocol/errors';
import { parseBearerToken } from '../../protocol/requests';
import { findSession, type Session } from '../database/accountQueries';
import type { Database } from '../database/connection';

/** Every route in the scope of `app` answers 401, before reading the body, without a valid token. */
export function requireSession(app: FastifyInstance, database: Database): void {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async request => {
    const token = parseBearerToken(request.headers.authorization);
    const session = await findSession(database, token);
    if (!session) {
      throw new RequestError(ERROR_RESPONSES.invalidAccessToken);
    }
    request.setDecorator('session', session);
  });
}

export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}
