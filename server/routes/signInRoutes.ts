import type { FastifyInstance } from 'fastify';
import type { RefreshResponse, VerifyResponse } from '../../protocol/api';
import { ERROR_RESPONSES, RequestError } from '../../protocol/errors';
import {
  codeRequestSchema,
  parseRequest,
  refreshRequestSchema,
  verifyRequestSchema,
} from '../../protocol/requests';
import { insertAccessToken, insertSession } from '../database/accountQueries';
import {
  consumeCodeAttempt,
  deleteCode,
  deleteCodeRequest,
  insertCodeRequest,
  replaceCode,
} from '../database/codeQueries';
import {
  generateCode,
  generateToken,
  hashCode,
  isMatchingCode,
} from '../secrets';
import type { Services } from '../services';

export function addSignInRoutes(
  app: FastifyInstance,
  { database, mailer }: Services,
): void {
  app.post('/auth/code', async (request, reply) => {
    const { email } = parseRequest(codeRequestSchema, request.body);
    const codeRequestId = await insertCodeRequest(database, email, request.ip);
    if (codeRequestId === undefined) {
      throw new RequestError(ERROR_RESPONSES.tooManyCodes);
    }

    const code = generateCode();
    const hashedCode = await hashCode(code);
    try {
      await mailer.sendCode(email, code);
    } catch (error) {
      // An SMTP outage must not use up the hourly limits.
      if (error instanceof RequestError && error.body.code === 'unavailable') {
        await deleteCodeRequest(database, codeRequestId);
      }
      throw error;
    }
    // Stored last, so that a request that was not counted grants no new attempts.
    await replaceCode(database, email, hashedCode);
    return reply.status(204).send();
  });

  app.post('/auth/verify', async (request): Promise<VerifyResponse> => {
    const { email, code } = parseRequest(verifyRequestSchema, request.body);
    const hashedCode = await consumeCodeAttempt(database, email);
    if (!hashedCode) {
      throw new RequestError(ERROR_RESPONSES.codeExpired);
    }
    if (!(await isMatchingCode(code, hashedCode))) {
      throw new RequestError(ERROR_RESPONSES.codeIncorrect);
    }

    return database.runTransaction(async transaction => {
      if (!(await deleteCode(transaction, email, hashedCode))) {
        throw new RequestError(ERROR_RESPONSES.codeExpired);
      }
      const tokens = { token: generateToken(), refreshToken: generateToken() };
      const userId = await insertSession(
        transaction,
        email,
        tokens.refreshToken,
      );
      await insertAccessToken(transaction, tokens);
      return { ...tokens, userId };
    });
  });

  app.post('/auth/refresh', async (request): Promise<RefreshResponse> => {
    const { refreshToken } = parseRequest(refreshRequestSchema, request.body);
    const token = generateToken();
    if (!(await insertAccessToken(database, { token, refreshToken }))) {
      throw new RequestError(ERROR_RESPONSES.invalidRefreshToken);
    }
    return { token };
  });
}
