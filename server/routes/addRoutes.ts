import type { FastifyInstance } from 'fastify';
import { checkConnection } from '../database/healthQueries';
import type { Services } from '../services';
import { addAccountRoutes } from './accountRoutes';
import { requireSession } from './authentication';
import { addMediaRoutes } from './mediaRoutes';
import { addSignInRoutes } from './signInRoutes';
import { addSyncRoutes } from './syncRoutes';

export async function addRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  app.get('/health', async () => {
    await checkConnection(services.database);
    return { status: 'ok' };
  });
  addSignInRoutes(app, services);

  await app.register(async sessionScope => {
    requireSession(sessionScope, services.database);
    addSyncRoutes(sessionScope, services);

    // These routes stream or ignore their bodies, so Fastify must not parse them.
    await sessionScope.register(rawBodyScope => {
      rawBodyScope.removeAllContentTypeParsers();
      rawBodyScope.addContentTypeParser('*', (_request, _body, done) =>
        done(null),
      );
      addAccountRoutes(rawBodyScope, services);
      addMediaRoutes(rawBodyScope, services);
    });
  });
}
