import type { FastifyInstance } from 'fastify';
import { deleteSession, deleteUser } from '../database/accountQueries';
import type { Services } from '../services';
import { getSession } from './authentication';

export function addAccountRoutes(
  app: FastifyInstance,
  { database, mediaStore }: Services,
): void {
  app.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(database, getSession(request).sessionId);
    return reply.status(204).send();
  });

  app.delete('/account', async (request, reply) => {
    const { userId } = getSession(request);
    await deleteUser(database, userId);
    await mediaStore.deleteOwnerDirectory(userId);
    return reply.status(204).send();
  });
}
