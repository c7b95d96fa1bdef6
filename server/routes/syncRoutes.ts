import type { FastifyInstance } from 'fastify';
import type { PullResponse, PushResponse } from '../../protocol/api';
import {
  parsePushRequest,
  parseRequest,
  pullRequestSchema,
} from '../../protocol/requests';
import {
  selectRecordPage,
  storePushedRecords,
} from '../database/recordQueries';
import type { Services } from '../services';
import { getSession } from './authentication';

export function addSyncRoutes(
  app: FastifyInstance,
  { database }: Services,
): void {
  app.post('/sync/pull', async (request): Promise<PullResponse> => {
    const pullRequest = parseRequest(pullRequestSchema, request.body);
    return selectRecordPage(database, getSession(request).userId, pullRequest);
  });

  app.post('/sync/push', async (request): Promise<PushResponse> => {
    const pushRequest = parsePushRequest(request.body);
    const { userId } = getSession(request);
    return storePushedRecords(database, userId, pushRequest);
  });
}
